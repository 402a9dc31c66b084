// What threads and replies have in common.
import { inTransaction, isDuplicate, rowOf, run, sql } from '../../db/statements.js'
import { closeReviewNotices } from '../moderation/log.js'
import { applyScreening, screenPost, withdrawFlag } from '../moderation/screening.js'
import { EVERYONE, announce } from '../realtime/events.js'
import { targetOf } from './describe.js'
import { lockPoster } from './members.js'
import { hiddenFromEditing, idTaken, notAvailable, notTheAuthor, threadLocked } from './refusals.js'
import { searchableWords } from './searchWords.js'

/** A post's row in any state, with its thread's, or undefined. */
export async function findPost (db, { targetType, targetId }) {
  const post = await rowOf(db, sql`
    select p.*, t.category, t.lender_id, t.pinned, t.locked, opening.status as thread_status
    from forum_posts p join forum_threads t on t.seq = p.thread_seq join forum_posts opening on opening.id = p.thread_id
    where p.id = ${targetId}`)
  return post && targetOf(post).targetType === targetType ? post : undefined
}

/** Always in one order, so that two callers cannot wait for each other. */
export const lockThreadsOf = (tx, postIds) => run(tx, sql`
  select from forum_threads where seq in (select thread_seq from forum_posts where id = any(${postIds}::text[]))
  order by seq for no key update`)

/** Locks the post's thread, then reads the post as it is after any write that held the lock. */
export async function lockPost (tx, target) {
  await lockThreadsOf(tx, [target.targetId])
  const post = await findPost(tx, target)
  if (!post) throw notAvailable(target.targetType)
  return post
}

export const isPublic = post => post?.status === 'visible' && post.thread_status === 'visible'

export async function lockOwnPost (tx, user, target) {
  const post = await lockPost(tx, target)
  const isMine = post.author_id === user.id
  if (post.status === 'deleted' || !(isMine || isPublic(post))) throw notAvailable(target.targetType)
  if (!isMine) throw notTheAuthor()
  return post
}

/** Tells open screens that a post changed, or that it is gone. Anyone may have a hidden post's words among search results. */
export function announcePost (tx, post, change) {
  const threadId = post.thread_id
  const to = change === 'hidden' ? EVERYONE : { watching: threadId }
  if (post.number > 0) return announce(tx, to, { event: `reply.${change}`, threadId, replyId: post.id })
  return announce(tx, to, { event: `thread.${change}`, threadId })
}

/** Follows a change of any post's status. A thread that is out of sight also gives up its pin. */
export const recountReplies = (tx, threadSeqs) => run(tx, sql`
  update forum_threads t
  set reply_count = (select count(*) from forum_posts where thread_seq = t.seq and number > 0 and status = 'visible'),
    pinned = pinned and (select status = 'visible' from forum_posts where thread_seq = t.seq and number = 0)
  where seq = any(${threadSeqs}::int[])`)

/** Hides a post that members could see, until a moderator has decided. */
export async function hideForReview (tx, post) {
  await run(tx, sql`update forum_posts set status = 'under_review' where id = ${post.id}`)
  await recountReplies(tx, [post.thread_seq])
  await announcePost(tx, post, 'hidden')
}

/** The columns that search reads, as `{ titleWords, words }`. */
export const wordsOfPost = ({ title, body }) => ({
  titleWords: title ? searchableWords(title) : null,
  words: searchableWords(title ? `${title} ${body}` : body)
})

/**
 * Runs `insert(tx)` under the member's lock, unless this is a retry of a post that was saved.
 * `threadId` is the post's own id for a thread.
 */
export async function postOnce (db, user, { id, threadId }, insert) {
  try {
    await inTransaction(db, async tx => {
      await lockPoster(tx, user)
      const earlier = await rowOf(tx, sql`select author_id, thread_id from forum_posts where id = ${id}`)
      if (!earlier) return insert(tx)
      if (earlier.author_id !== user.id || earlier.thread_id !== threadId) throw idTaken()
    })
  } catch (error) {
    throw isDuplicate(error) ? idTaken() : error
  }
}

/** New words are screened like a new post's, or an offer could be slipped in afterwards. */
async function rewrite (tx, user, post, { title, body }) {
  const { titleWords, words } = wordsOfPost({ title, body })
  await run(tx, sql`
    update forum_posts
    set title = ${title}, body = ${body}, title_words = ${titleWords}, words = ${words}, edited_at = now(),
      revision = revision + 1
    where id = ${post.id}`)
  const screening = await screenPost(tx, user, { title, body })
  if (!screening.concern) await withdrawFlag(tx, post)
  await applyScreening(tx, post, screening)
  if (screening.isHeld) await hideForReview(tx, post)
}

/** Rewrites my post. `alsoChange(tx, post)` saves what is particular to its kind. */
export const editPost = (db, user, target, changes, alsoChange) => inTransaction(db, async tx => {
  await lockPoster(tx, user)
  const post = await lockOwnPost(tx, user, target)
  if (!isPublic(post)) throw hiddenFromEditing()
  if (post.locked) throw threadLocked()

  const { title = post.title, body = post.body } = changes
  if (title !== post.title || body !== post.body) await rewrite(tx, user, post, { title, body })
  await alsoChange(tx, post)
  await announcePost(tx, post, 'changed')
})

/** The row stays, without its text: it still counts towards the day's limit, and a late retry cannot post it again. */
export const deletePost = (db, user, target) => inTransaction(db, async tx => {
  const post = await lockOwnPost(tx, user, target)
  await run(tx, sql`
    update forum_posts set status = 'deleted', title = null, title_words = null, body = '', words = '', hidden_reason = null
    where id = ${post.id}`)
  await withdrawFlag(tx, post)
  await closeReviewNotices(tx, [post.id])
  await recountReplies(tx, [post.thread_seq])
  await announcePost(tx, post, 'hidden')
})
