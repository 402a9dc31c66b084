import { literal, rowOf, sql } from '../../db/statements.js'
import { bodyColumns, joinAuthor, joinFollow, summaryColumns } from './columns.js'
import { describeThread } from './describe.js'
import { notAvailable } from './refusals.js'
import { findReply, pageAfter, selectBeyond } from './replyLists.js'
import { ASKED, sharedPage } from './sharedPages.js'
import { openTo, shownTo, unreadReplies } from './visibility.js'

const SHOWN_BEFORE = literal(2)
const NEAR_THE_START = literal(6)

const selectThread = (viewer, id) => sql`
  select ${summaryColumns(viewer)}, ${bodyColumns(viewer)}, t.accepted_reply_id,
    (select min(unread.number) ${unreadReplies(viewer)}) as first_unread,
    (select number from forum_posts reply where thread_seq = t.seq and ${shownTo(sql`reply`, viewer)}
      order by number desc limit 1) as last_shown
  from forum_posts p join forum_threads t on t.seq = p.thread_seq ${joinAuthor} ${joinFollow(viewer)}
  where p.id = ${id} and p.number = 0 and ${openTo(sql`p`, viewer)} limit 1`

async function threadOf (db, viewer, row) {
  if (!row) throw notAvailable('thread')
  return describeThread(row, row.solved ? await findReply(db, viewer, row.accepted_reply_id) : null)
}

export const readThread = async (db, viewer, id) => threadOf(db, viewer, await rowOf(db, selectThread(viewer, id)))

const readView = sharedPage(viewer => sql`
  select thread.*, skipped,
    (select json_agg(reply order by number)
      from (${selectBeyond(viewer, ASKED.threadId, 'after', sql`skipped`)}) reply) as replies
  from (${selectThread(viewer, ASKED.threadId)}) thread,
    lateral (select coalesce(${ASKED.at}, first_unread) as goal) wanted,
    lateral (select case when goal > ${NEAR_THE_START} then goal - ${SHOWN_BEFORE} - 1 else 0 end as skipped) start`)

/** A thread with its replies from just before the one numbered `at`, or else the first unread, in one trip to the database. */
export async function viewThread (db, viewer, threadId, at) {
  const [row] = await readView(db, viewer, { asked: { threadId, at } })
  return { thread: await threadOf(db, viewer, row), replies: pageAfter(row.replies, row.skipped) }
}
