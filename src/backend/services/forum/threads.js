import { randomUUID } from 'node:crypto'
import { LIMITS } from '../../../shared/forum/constants.js'
import { inTransaction, rowOf, run, sql } from '../../db/statements.js'
import { lenderExists } from '../lenders/entries.js'
import { applyScreening, screenPost } from '../moderation/screening.js'
import { MANILA_MIDNIGHT } from './members.js'
import { announcePost, editPost, findPost, isPublic, lockOwnPost, postOnce, wordsOfPost } from './posts.js'
import { lenderGone, notAvailable, tooManyThreads } from './refusals.js'
import { readThread } from './threadViews.js'

const threadTarget = targetId => ({ targetType: 'thread', targetId })

async function checkLender (tx, lenderEntryId) {
  if (lenderEntryId && !await lenderExists(tx, lenderEntryId)) throw lenderGone()
}

export async function createThread (db, user, { id = randomUUID(), category, title, body, lenderEntryId }) {
  const { titleWords, words } = wordsOfPost({ title, body })
  await postOnce(db, user, { id, threadId: id }, async tx => {
    const { today } = await rowOf(tx, sql`
      select count(*)::int as today from forum_posts
      where author_id = ${user.id} and number = 0 and created_at >= ${MANILA_MIDNIGHT}`)
    if (today >= LIMITS.threadsPerDay) throw tooManyThreads()
    await checkLender(tx, lenderEntryId)
    const screening = await screenPost(tx, user, { title, body })
    await run(tx, sql`
      with thread as (
        insert into forum_threads (seq, activity_seq, category, lender_id)
        select seq, seq, ${category}, ${lenderEntryId} from nextval('forum_post_order') seq returning seq
      ), follow as (
        insert into forum_follows (user_id, thread_seq, posted, last_read) select ${user.id}, seq, true, 0 from thread
      )
      insert into forum_posts (id, seq, thread_id, thread_seq, number, author_id, title, body, title_words, words, status)
      select ${id}, seq, ${id}, seq, 0, ${user.id}, ${title}, ${body}, ${titleWords}, ${words}, ${screening.status}
      from thread`)
    await applyScreening(tx, { id, number: 0, author_id: user.id }, screening)
  })
  return readThread(db, user, id)
}

export async function editThread (db, user, id, { category, title, body, lenderEntryId }) {
  await editPost(db, user, threadTarget(id), { title, body }, async (tx, post) => {
    const lenderId = lenderEntryId === undefined ? post.lender_id : lenderEntryId
    if (lenderId !== post.lender_id) await checkLender(tx, lenderId)
    await run(tx, sql`update forum_threads set category = ${category ?? post.category}, lender_id = ${lenderId} where seq = ${post.thread_seq}`)
  })
  return readThread(db, user, id)
}

/** Marks a reply as the answer to my thread, or with null takes the mark back. */
export const acceptAnswer = (db, user, id, replyId) => inTransaction(db, async tx => {
  const thread = await lockOwnPost(tx, user, threadTarget(id))
  if (replyId) {
    const reply = await findPost(tx, { targetType: 'reply', targetId: replyId })
    if (!isPublic(reply) || reply.thread_id !== id) throw notAvailable('reply')
  }
  await run(tx, sql`update forum_threads set accepted_reply_id = ${replyId} where seq = ${thread.thread_seq}`)
  await announcePost(tx, thread, 'changed')
})
