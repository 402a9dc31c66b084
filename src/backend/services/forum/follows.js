// The threads that a member wrote, answered or saved, and how far they have read each.
import { rowOf, run, sql } from '../../db/statements.js'
import { joinOpening } from './columns.js'
import { notAvailable } from './refusals.js'
import { openTo, shownTo, unreadReplies } from './visibility.js'

const threadSeqOf = threadId => sql`(select thread_seq from forum_posts where id = ${threadId} and number = 0)`

export async function saveThread (db, user, threadId) {
  const saved = await rowOf(db, sql`
    insert into forum_follows (user_id, thread_seq, saved, last_read)
    select ${user.id}, t.seq, true, t.last_number from forum_posts p join forum_threads t on t.seq = p.thread_seq
    where p.id = ${threadId} and p.number = 0 and ${openTo(sql`p`, user)}
    on conflict (user_id, thread_seq) do update set saved = true returning saved`)
  if (!saved) throw notAvailable('thread')
}

export const unsaveThread = (db, user, threadId) => run(db, sql`
  with forgotten as (
    delete from forum_follows where user_id = ${user.id} and thread_seq = ${threadSeqOf(threadId)} and not posted
  )
  update forum_follows set saved = false where user_id = ${user.id} and thread_seq = ${threadSeqOf(threadId)} and posted`)

export const markRead = (db, user, threadId, number) => run(db, sql`
  update forum_follows f set last_read = least(${number}, t.last_number) from forum_threads t
  where f.user_id = ${user.id} and f.thread_seq = ${threadSeqOf(threadId)} and t.seq = f.thread_seq
    and f.last_read < ${number}`)

export async function countUnreadThreads (db, user) {
  const { count } = await rowOf(db, sql`
    select count(*)::int from forum_follows f join forum_threads t on t.seq = f.thread_seq ${joinOpening}
    where f.user_id = ${user.id} and f.last_read < t.last_number and ${shownTo(sql`p`, user)}
      and (select true ${unreadReplies(user)} limit 1)`)
  return count
}
