import { DEFAULT_REASON } from '../../../shared/forum/constants.js'
import { inTransaction, run, sql } from '../../db/statements.js'
import { announcePost, lockPost } from '../forum/posts.js'
import {
  alreadyDone, alreadyReviewed, hiddenFromPinning, notAvailable, threadsOnly, tooManyPinned
} from '../forum/refusals.js'
import { decide, statesOf } from './decisions.js'
import { logAction } from './log.js'
import { hasRoomToPin } from './pins.js'
import { restoreAll } from './restoreAll.js'
import { suspendAuthor, unsuspendAuthor } from './suspensions.js'

/** An action that removes or restores a post, as long as `isDue(post)`. */
const decision = (action, { remove, isDue }) => async (tx, moderator, target, details) => {
  const post = await lockPost(tx, target)
  if (!isDue(post)) throw alreadyReviewed()
  const reason = remove ? details.reason : null
  const before = { posts: statesOf([post]) }
  const actionId = await logAction(tx, moderator, { action, subject: `post:${post.id}`, post, reason, before })
  await decide(tx, actionId, [post], { remove, reason })
  return actionId
}

/** Pins, locks or frees a thread: `flags` is `{ pinned }` or `{ locked }`. */
export async function setThreadFlags (tx, thread, flags) {
  if (flags.pinned && thread.status !== 'visible') throw hiddenFromPinning()
  if (flags.pinned && !await hasRoomToPin(tx)) throw tooManyPinned()
  const { pinned, locked } = { ...thread, ...flags }
  await run(tx, sql`update forum_threads set pinned = ${pinned}, locked = ${locked} where seq = ${thread.thread_seq}`)
  await announcePost(tx, thread, 'changed')
}

const threadFlag = (action, flag, value) => async (tx, moderator, target) => {
  if (target.targetType !== 'thread') throw threadsOnly()
  const post = await lockPost(tx, target)
  if (post.status === 'deleted') throw notAvailable('thread')
  if (post[flag] === value) throw alreadyDone()
  await setThreadFlags(tx, post, { [flag]: value })
  return logAction(tx, moderator, { action, subject: `${flag}:${post.id}`, post, before: { flags: { [flag]: !value } } })
}

export const RESOLUTIONS = {
  upheld: decision('uphold', { remove: true, isDue: post => post.reported_at }),
  dismissed: decision('dismiss', { remove: false, isDue: post => post.reported_at })
}

export const ACTIONS = {
  hide: decision('hide', { remove: true, isDue: post => ['visible', 'under_review'].includes(post.status) }),
  restore: decision('restore', { remove: false, isDue: post => ['removed', 'under_review'].includes(post.status) }),
  restore_all: restoreAll,
  pin: threadFlag('pin', 'pinned', true),
  unpin: threadFlag('unpin', 'pinned', false),
  lock: threadFlag('lock', 'locked', true),
  unlock: threadFlag('unlock', 'locked', false),
  suspend: suspendAuthor,
  unsuspend: unsuspendAuthor
}

/** Carries out one of ACTIONS or RESOLUTIONS, and resolves to its id in the log. */
export const moderate = (db, moderator, act, { targetType, targetId, reason, hidePosts }) =>
  inTransaction(db, tx =>
    act(tx, moderator, { targetType, targetId }, { reason: reason || DEFAULT_REASON.message, hidePosts }))
