import { rowsOf, sql } from '../../db/statements.js'
import { findPost, lockThreadsOf } from '../forum/posts.js'
import { alreadyReviewed, notAvailable } from '../forum/refusals.js'
import { decide, statesOf } from './decisions.js'
import { logAction } from './log.js'
import { HIDDEN_BY_SAME_REPORTERS } from './queue.js'

const othersHiddenWith = (tx, postId) =>
  rowsOf(tx, sql`select other.* from forum_posts p, lateral (select other.* ${HIDDEN_BY_SAME_REPORTERS}) other where p.id = ${postId}`)

/** Restores a post that reports hid, and every other that the same reporters hid. Nothing says who they are. */
export async function restoreAll (tx, moderator, target) {
  const lockedIds = [target.targetId, ...(await othersHiddenWith(tx, target.targetId)).map(({ id }) => id)]
  await lockThreadsOf(tx, lockedIds)
  const post = await findPost(tx, target)
  if (!post) throw notAvailable(target.targetType)
  if (post.status !== 'under_review') throw alreadyReviewed()

  const others = (await othersHiddenWith(tx, post.id)).filter(({ id }) => lockedIds.includes(id))
  const before = { posts: statesOf([post, ...others]) }
  const actionId = await logAction(tx, moderator, { action: 'restore_all', subject: `post:${post.id}`, post, before })
  await decide(tx, actionId, [post], { remove: false })
  await decide(tx, actionId, others, { remove: false, unread: true })
  return actionId
}
