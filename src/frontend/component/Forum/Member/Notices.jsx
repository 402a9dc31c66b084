import { msg, t } from '@lingui/core/macro'
import { memo } from 'react'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useNoticeActions, useNotices } from '../../../hooks/useNotices.js'
import { Button, Notice, goTo } from '../../Common/index.js'
import { sayFailure } from '../feedback.js'
import { reasonLine } from '../forumWords.js'

const REMOVED = { thread: msg`A moderator removed your thread.`, reply: msg`A moderator removed your reply.` }
const WAITING = { thread: msg`Your thread is under review.`, reply: msg`Your reply is under review.` }

export function SuspensionNotice ({ suspension }) {
  const lines = [reasonLine(suspension.reason), t`You can still read, and the rest of the app works as before.`]
  return <Notice tone='warning' title={t`You are suspended from posting.`}>{lines.join('\n')}</Notice>
}

/** A notice's title, and the line that says why. */
function describe ({ action, targetType, reason }) {
  if (action === 'suspend') return [t`A moderator suspended you from posting.`, reasonLine(reason)]
  if (action === 'hold') {
    return [WAITING[targetType], t`A moderator reads a new member’s links and offers before they show.`]
  }
  if (action === 'review') {
    return [WAITING[targetType], t`Members reported it, so it is hidden until a moderator has read it.`]
  }
  return [REMOVED[targetType], reasonLine(reason)]
}

/** Tells a member what was done to them or their posts, and why. One at a time, so that they never bury the threads. */
export const Notices = memo(function Notices () {
  const { items: [notice] } = useNotices()
  const { suspension } = useForumProfile()
  const { dismiss } = useNoticeActions()
  if (!notice) return suspension ? <SuspensionNotice suspension={suspension} /> : null

  const [title, why] = describe(notice)
  const { action, threadId, excerpt } = notice
  const actions = (
    <>
      {/* A hidden thread is not in the list under this notice. */}
      {action !== 'suspend' && Boolean(threadId) && (
        <Button kind='quiet' onPress={() => goTo('Thread', { threadId })}>{t`Open thread`}</Button>
      )}
      <Button kind='quiet' onPress={() => dismiss(notice).catch(sayFailure)}>{t`Got it`}</Button>
    </>
  )
  return <Notice tone='warning' title={title} actions={actions}>{why}{excerpt ? `\n“${excerpt}”` : ''}</Notice>
})
