import { sharedRead } from '../../db/sharedRead.js'
import { literal, rowOf, rowsOf, sql } from '../../db/statements.js'
import { MOST_SHARING_A_QUERY } from '../paging.js'
import { bodyColumns, joinAuthor, joinFollow, summaryColumns } from './columns.js'
import { describeThread } from './describe.js'
import { notAvailable } from './refusals.js'
import { findReply, pageAfter, selectBeyond } from './replyLists.js'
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

const selectView = (viewer, threadId, at) => sql`
  select thread.*, skipped,
    (select json_agg(reply order by number)
      from (${selectBeyond(viewer, threadId, 'after', sql`skipped`)}) reply) as replies
  from (${selectThread(viewer, threadId)}) thread,
    lateral (select coalesce(${at}, first_unread) as goal) wanted,
    lateral (select case when goal > ${NEAR_THE_START} then goal - ${SHOWN_BEFORE} - 1 else 0 end as skipped) start`

/** Views that are asked for at the same moment share a query, which works out each for its own viewer. */
const readView = sharedRead((db, askers, { isModerator }) => {
  const view = selectView({ id: sql`asked.viewer_id`, isModerator }, sql`asked.thread_id`, sql`asked.at`)
  // As a subquery a list tells the planner nothing, so it keeps one plan for any number of viewers.
  const each = (field, type) => sql`(select ${askers.map(asker => asker[field])}::${type}[])`
  return rowsOf(db, sql`
    select (select to_json(found) from (${view}) found) as row
    from unnest(${each('viewerId', sql`uuid`)}, ${each('threadId', sql`text`)}, ${each('at', sql`int`)})
      with ordinality asked (viewer_id, thread_id, at, place)
    order by asked.place`)
}, MOST_SHARING_A_QUERY)

/** A thread with its replies from just before the one numbered `at`, or else the first unread, in one trip to the database. */
export async function viewThread (db, viewer, threadId, at) {
  const { row } = await readView(db, { viewerId: viewer.id, threadId, at }, { isModerator: viewer.isModerator })
  return { thread: await threadOf(db, viewer, row), replies: pageAfter(row.replies, row.skipped) }
}
