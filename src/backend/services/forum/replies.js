import { randomUUID } from 'node:crypto'
import { LIMITS } from '../../../shared/forum/constants.js'
import { rowOf, run, sql, when } from '../../db/statements.js'
import { applyScreening, screenPost } from '../moderation/screening.js'
import { announcement, followersAnnouncement } from '../realtime/events.js'
import { editPost, postOnce, wordsOfPost } from './posts.js'
import { notAvailable, quoteElsewhere, threadLocked, tooManyReplies } from './refusals.js'
import { readReply } from './replyLists.js'

const replyTarget = targetId => ({ targetType: 'reply', targetId })

async function checkReply (tx, user, { threadId, quoteId }) {
  const thread = await rowOf(tx, sql`
    select thread_seq as seq,
      (select count(*)::int from forum_posts
        where author_id = ${user.id} and number > 0 and created_at > now() - interval '1 hour') as this_hour,
      (select thread_id = opening.id and number > 0 from forum_posts where id = ${quoteId}) as has_quoted
    from forum_posts opening where id = ${threadId} and number = 0 and status = 'visible'`)
  if (!thread) throw notAvailable('thread')
  if (thread.this_hour >= LIMITS.repliesPerHour) throw tooManyReplies()
  if (quoteId && !thread.has_quoted) throw quoteElsewhere()
  return thread
}

// A held reply leaves its thread's place and count as they were, and so takes the `seq` of the activity before it.
const MOVES_THREAD_UP = sql`,
  activity_seq = nextval('forum_post_order'), last_activity_at = clock_timestamp(), reply_count = reply_count + 1`

export async function createReply (db, user, { id = randomUUID(), threadId, body, quoteId, helpCard = false }) {
  const { words } = wordsOfPost({ body })
  await postOnce(db, user, { id, threadId }, async tx => {
    const { seq } = await checkReply(tx, user, { threadId, quoteId })
    const screening = await screenPost(tx, user, { body })
    const announcements = sql`
      ${announcement({ watching: threadId }, { event: 'reply.created', threadId, replyId: id })},
      ${followersAnnouncement({ thread_seq: seq, thread_id: threadId, author_id: user.id })}`
    // One statement, so that a busy thread's lock is held only from here to the commit.
    const saved = await rowOf(tx, sql`
      with thread as (
        update forum_threads set last_number = last_number + 1 ${when(!screening.isHeld, MOVES_THREAD_UP)}
        where seq = ${seq} and not locked returning *
      ), reply as (
        insert into forum_posts
          (id, seq, thread_id, thread_seq, number, created_at, author_id, body, words, quote_id, help_card, status)
        select ${id}, activity_seq, ${threadId}, seq, last_number,
          ${screening.isHeld ? sql`clock_timestamp()` : sql`last_activity_at`},
          ${user.id}, ${body}, ${words}, ${quoteId}, ${helpCard}, ${screening.status}
        from thread
      ), follow as (
        insert into forum_follows (user_id, thread_seq, posted, last_read)
        select ${user.id}, seq, true, last_number from thread
        on conflict (user_id, thread_seq) do update set posted = true where not forum_follows.posted
      )
      select ${when(!screening.isHeld, sql`${announcements},`)} last_number from thread`)
    if (!saved) throw threadLocked()
    await applyScreening(tx, { id, number: saved.last_number, author_id: user.id }, screening)
  })
  return readReply(db, user, id)
}

export async function editReply (db, user, id, { body, helpCard }) {
  await editPost(db, user, replyTarget(id), { body }, (tx, post) =>
    run(tx, sql`update forum_posts set help_card = ${helpCard ?? post.help_card} where id = ${id}`))
  return readReply(db, user, id)
}
