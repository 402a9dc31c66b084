// Phrases that several of the forum's and the moderators' screens say.
import { plural, t } from '@lingui/core/macro'
import { formatTimeAgo } from '../../../shared/calendar.js'
import { DEFAULT_REASON, EARLIER_ACCOUNT_REASON, REPORT_REASONS } from '../../../shared/forum/constants.js'
import { say } from '../../../shared/words.js'

const KNOWN_REASONS = [...REPORT_REASONS, DEFAULT_REASON, EARLIER_ACCOUNT_REASON]

export const timeAgo = time => formatTimeAgo(time, Date.now())

/** An erased account has no avatar. */
export const nameOf = author => (author?.avatarKey ? author.pseudonym : t`deleted user`)

export const repliesLine = count => (count > 0 ? plural(count, { 1: '# reply', other: '# replies' }) : t`No replies yet`)

/** A preset reason in the reader's language, and anyone's own words as they are. */
export const sayReason = stored => say(KNOWN_REASONS.find(known => known.message === stored) ?? stored)

export function reasonLine (stored) {
  const reason = sayReason(stored || DEFAULT_REASON.message)
  return t`Reason: ${reason}`
}

/** Short facts side by side, each whole by itself. */
export const factsLine = (...facts) => facts.filter(Boolean).join(' · ')
