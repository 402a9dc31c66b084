import { randomUUID } from 'node:crypto'
import { LIMITS } from '../../../shared/forum/constants.js'
import { rowOf, run, sql } from '../../db/statements.js'
import { Refusal } from '../../errors.js'
import { announcement } from '../realtime/events.js'
import { editPost, notAvailable, postOnce, threadLocked, wordsOfPost } from './posts.js'
import { readReply } from './replyLists.js'

const replyTarget = targetId => ({ targetType: 'reply', targetId })

async function checkReply (tx, user, { threadId, quoteId }) {
  const thread = await rowOf(tx, sql`
    select thread_seq as seq,
      (select count(*)::int from forum_posts where author_id = ${user.id} and number > 0 and created_at > now() - interval '1 hour') as this_hour,
      (select thread_id = opening.id and number > 0 from forum_posts where id = ${quoteId}) as has_quoted
    from forum_posts opening where id = ${threadId} and number = 0 and status = 'visible'`)
  if (!thread) throw notAvailable('thread')
  if (thread.this_hour >= LIMITS.repliesPerHour) throw new Refusal(429, `You can post at most ${LIMITS.repliesPerHour} replies an hour. Try again later.`)
  if (quoteId && !thread.has_quoted) throw new Refusal(400, 'The quoted reply is not in this thread.')
  return thread
}

export async function createReply (db, user, { id = randomUUID(), threadId, body, quoteId, helpCard = false }) {
  const { words } = wordsOfPost({ body })
  await postOnce(db, user, { id, threadId }, async tx => {
    const { seq } = await checkReply(tx, user, { threadId, quoteId })
    // One statement, so that a busy thread's lock is held only from here to the commit.
    const saved = await rowOf(tx, sql`
      with thread as (
        update forum_threads
        set activity_seq = nextval('forum_post_order'), last_activity_at = clock_timestamp(),
          last_number = last_number + 1, reply_count = reply_count + 1
        where seq = ${seq} and not locked returning *
      ), reply as (
        insert into forum_posts (id, seq, thread_id, thread_seq, number, created_at, author_id, body, words, quote_id, help_card)
        select ${id}, activity_seq, ${threadId}, seq, last_number, last_activity_at, ${user.id}, ${body}, ${words}, ${quoteId}, ${helpCard} from thread
      ), follow as (
        insert into forum_follows (user_id, thread_seq, posted, last_read) select ${user.id}, seq, true, last_number from thread
        on conflict (user_id, thread_seq) do update set posted = true where not forum_follows.posted
      )
      select ${announcement({ watching: threadId }, { event: 'reply.created', threadId, replyId: id })} from thread`)
    if (!saved) throw threadLocked()
  })
  return readReply(db, user, id)
}

export async function editReply (db, user, id, { body, helpCard }) {
  await editPost(db, user, replyTarget(id), { body }, (tx, post) =>
    run(tx, sql`update forum_posts set help_card = ${helpCard ?? post.help_card} where id = ${id}`))
  return readReply(db, user, id)
}
