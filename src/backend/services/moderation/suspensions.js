import { rowOf, rowsOf, run, sql } from '../../db/statements.js'
import { lockMember } from '../forum/members.js'
import { findPost } from '../forum/posts.js'
import { accountDeleted, alreadySuspended, moderatorSuspension, notAvailable, notSuspended } from '../forum/refusals.js'
import { announceAccountChange } from '../realtime/events.js'
import { decide, statesOf } from './decisions.js'
import { logAction } from './log.js'

/** Locks a member and every thread that they posted in, always in one order. */
export async function lockMemberAndThreads (tx, userId) {
  await lockMember(tx, userId)
  await run(tx, sql`
    select from forum_threads where seq in (select thread_seq from forum_posts where author_id = ${userId})
    order by seq for no key update`)
}

export async function setSuspension (tx, userId, reason) {
  await run(tx, sql`update forum_profiles set suspension_reason = ${reason} where user_id = ${userId}`)
  await announceAccountChange(tx, userId)
}

async function lockAuthor (tx, target) {
  const post = await findPost(tx, target)
  if (!post) throw notAvailable(target.targetType)
  await lockMemberAndThreads(tx, post.author_id)
  const author = await rowOf(tx, sql`
    select is_moderator, suspension_reason from users join forum_profiles on user_id = id where id = ${post.author_id}`)
  if (!author) throw accountDeleted()
  return { post, author, subject: `suspension:${post.author_id}` }
}

export async function suspendAuthor (tx, moderator, target, { reason, hidePosts }) {
  const { post, author, subject } = await lockAuthor(tx, target)
  if (author.is_moderator) throw moderatorSuspension()
  const posts = hidePosts
    ? await rowsOf(tx, sql`
      select p.*, t.pinned from forum_posts p join forum_threads t on t.seq = p.thread_seq
      where p.author_id = ${post.author_id} and p.status in ('visible', 'under_review')`)
    : []
  if (author.suspension_reason && posts.length === 0) throw alreadySuspended()

  const before = { suspension: author.suspension_reason, posts: statesOf(posts) }
  const actionId = await logAction(tx, moderator, { action: 'suspend', subject, post, reason, before })
  await setSuspension(tx, post.author_id, reason)
  await decide(tx, actionId, posts, { remove: true, reason })
  return actionId
}

export async function unsuspendAuthor (tx, moderator, target) {
  const { post, author, subject } = await lockAuthor(tx, target)
  if (!author.suspension_reason) throw notSuspended()
  await setSuspension(tx, post.author_id, null)
  return logAction(tx, moderator, { action: 'unsuspend', subject, post, before: { suspension: author.suspension_reason } })
}
