// Removing and restoring posts, which also settles their reports, and taking that back. The caller holds the threads' locks.
import { rowsOf, run, sql, when } from '../../db/statements.js'
import { announcePost, recountReplies } from '../forum/posts.js'
import { EVERYONE, announce, followersAnnouncement } from '../realtime/events.js'
import { closeReviewNotices } from './log.js'
import { pinAgain } from './pins.js'
import { announceQueue } from './queue.js'

const MOST_ANNOUNCED_SINGLY = 20

/** What undoing a decision on these posts puts back. */
export const statesOf = posts => posts.map(post => ({
  id: post.id,
  status: post.status,
  hidden_reason: post.hidden_reason,
  cleared_revision: post.cleared_revision,
  reported_at: post.reported_at,
  decision_id: post.decision_id,
  pinned: post.number === 0 && post.pinned
}))

const CHANGED_COLUMNS = sql`p.id, p.number, p.thread_id, p.thread_seq, p.author_id, p.status, p.reported_at`

async function finish (tx, posts) {
  await recountReplies(tx, posts.map(post => post.thread_seq))
  if (posts.length > MOST_ANNOUNCED_SINGLY) return announce(tx, EVERYONE, { event: 'forum.changed' })
  for (const post of posts) {
    await announcePost(tx, post, post.status === 'visible' ? 'changed' : 'hidden')
    if (post.status === 'visible' && post.number > 0) await run(tx, sql`select ${followersAnnouncement(post)}`)
    await announceQueue(tx, post, post.reported_at ? 'opened' : 'resolved')
  }
}

/**
 * A post that its author deleted stays deleted, whatever is decided. One that is kept cannot be hidden by reports again,
 * unless it was kept `unread`.
 */
export async function decide (tx, actionId, posts, { remove, reason, unread }) {
  const ids = posts.map(post => post.id)
  await run(tx, sql`
    update forum_reports set status = ${remove ? 'upheld' : 'dismissed'}, decision_id = ${actionId}
    where post_id = any(${ids}::text[]) and status = 'open'`)
  await closeReviewNotices(tx, ids)
  const kept = sql`hidden_reason = null ${when(!unread, sql`, cleared_revision = revision`)}`
  const outcome = remove ? sql`hidden_reason = ${reason}` : kept
  await finish(tx, await rowsOf(tx, sql`
    update forum_posts p
    set status = case when status = 'deleted' then status else ${remove ? 'removed' : 'visible'} end,
      reported_at = null, decision_id = ${actionId}, ${outcome}
    where id = any(${ids}::text[]) returning ${CHANGED_COLUMNS}`))
}

/** Leaves alone a post that was decided again, and keeps what its author or new reports did since. */
export async function undoDecision (tx, actionId, states) {
  const posts = await rowsOf(tx, sql`
    update forum_posts p
    set status = case when p.status in ('deleted', 'under_review') then p.status else earlier.status end,
      hidden_reason = earlier.hidden_reason, cleared_revision = earlier.cleared_revision,
      reported_at = least(earlier.reported_at, p.reported_at), decision_id = earlier.decision_id
    from jsonb_populate_recordset(null::forum_posts, ${JSON.stringify(states)}::text::jsonb) earlier
    where p.id = earlier.id and p.decision_id = ${actionId} returning ${CHANGED_COLUMNS}`)
  await run(tx, sql`
    update forum_reports set status = 'open', decision_id = null
    where post_id = any(${posts.map(post => post.id)}::text[]) and decision_id = ${actionId}`)
  const wasPinned = post => post.status === 'visible' && states.some(({ id, pinned }) => id === post.id && pinned)
  for (const thread of posts.filter(wasPinned)) await pinAgain(tx, thread)
  await finish(tx, posts)
}
