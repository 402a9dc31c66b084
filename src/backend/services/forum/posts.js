// What threads and replies have in common.
import { inTransaction, isDuplicate, rowOf, run, sql } from '../../db/statements.js'
import { Refusal } from '../../errors.js'
import { EVERYONE, announce } from '../realtime/events.js'
import { targetOf } from './describe.js'
import { lockPoster } from './members.js'
import { searchableWords } from './searchWords.js'

export const notAvailable = targetType => new Refusal(404, `This ${targetType} is not available. It may have been deleted or hidden.`)

export const threadLocked = () => new Refusal(409, 'This thread is locked.')
const idTaken = () => new Refusal(409, 'Another post has this id.')

/** A post's row in any state, with its thread's, or undefined. */
export async function findPost (db, { targetType, targetId }) {
  const post = await rowOf(db, sql`
    select p.*, t.category, t.lender_id, t.pinned, t.locked, opening.status as thread_status
    from forum_posts p join forum_threads t on t.seq = p.thread_seq join forum_posts opening on opening.id = p.thread_id
    where p.id = ${targetId}`)
  return post && targetOf(post).targetType === targetType ? post : undefined
}

/** Locks the post's thread, then reads the post as it is after any write that held the lock. */
export async function lockPost (tx, target) {
  await run(tx, sql`
    select from forum_threads where seq = (select thread_seq from forum_posts where id = ${target.targetId}) for no key update`)
  const post = await findPost(tx, target)
  if (!post) throw notAvailable(target.targetType)
  return post
}

export const isPublic = post => post?.status === 'visible' && post.thread_status === 'visible'

export async function lockOwnPost (tx, user, target) {
  const post = await lockPost(tx, target)
  const isMine = post.author_id === user.id
  if (post.status === 'deleted' || !(isMine || isPublic(post))) throw notAvailable(target.targetType)
  if (!isMine) throw new Refusal(403, `Only its author can change this ${target.targetType}.`)
  return post
}

/** Tells open screens that a post changed, or that it is gone. */
export function announcePost (tx, post, change) {
  const threadId = post.thread_id
  if (post.number > 0) return announce(tx, { watching: threadId }, { event: `reply.${change}`, threadId, replyId: post.id })
  return announce(tx, change === 'hidden' ? EVERYONE : { watching: threadId }, { event: `thread.${change}`, threadId })
}

export const recountReplies = (tx, threadSeqs) => run(tx, sql`
  update forum_threads t
  set reply_count = (select count(*) from forum_posts where thread_seq = t.seq and number > 0 and status = 'visible')
  where seq = any(${threadSeqs}::int[])`)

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

/** Rewrites my post. `alsoChange(tx, post)` saves what is particular to its kind. */
export const editPost = (db, user, target, changes, alsoChange) => inTransaction(db, async tx => {
  await lockPoster(tx, user)
  const post = await lockOwnPost(tx, user, target)
  if (!isPublic(post)) throw new Refusal(409, `This ${target.targetType} is hidden, so it cannot be edited.`)
  if (post.locked) throw threadLocked()

  const { title = post.title, body = post.body } = changes
  if (title !== post.title || body !== post.body) {
    const { titleWords, words } = wordsOfPost({ title, body })
    await run(tx, sql`
      update forum_posts
      set title = ${title}, body = ${body}, title_words = ${titleWords}, words = ${words}, edited_at = now(), revision = revision + 1
      where id = ${post.id}`)
  }
  await alsoChange(tx, post)
  await announcePost(tx, post, 'changed')
})

/** The row stays, without its text: it still counts towards the day's limit, and a late retry cannot post it again. */
export const deletePost = (db, user, target) => inTransaction(db, async tx => {
  const post = await lockOwnPost(tx, user, target)
  await run(tx, sql`
    update forum_posts set status = 'deleted', title = null, title_words = null, body = '', words = '', hidden_reason = null
    where id = ${post.id}`)
  await recountReplies(tx, [post.thread_seq])
  await announcePost(tx, post, 'hidden')
})
