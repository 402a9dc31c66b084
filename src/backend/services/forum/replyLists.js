import { rowOf, rowsOf, sql, when } from '../../db/statements.js'
import { PAGE_AND_ONE, PAGE_SIZE, isPosition, pageOf, readCursor, writeCursor } from '../paging.js'
import { joinAuthor, replyColumns } from './columns.js'
import { describeReply } from './describe.js'
import { notAvailable } from './refusals.js'
import { notBlocked, openTo } from './visibility.js'

const isDirection = value => value === 'after' || value === 'before'

// A moderator's own blocks never keep from them what they have to judge.
const NEEDS_JUDGING = sql`or p.reported_at is not null or p.status <> 'visible'`

const readable = viewer => sql`
  p.number > 0 and ${openTo(sql`p`, viewer)} and (${notBlocked(sql`p`, viewer)} ${when(viewer.isModerator, NEEDS_JUDGING)})`

export async function findReply (db, viewer, id) {
  const row = await rowOf(db, sql`
    select ${replyColumns(viewer)}
    from forum_posts p join forum_posts opening on opening.id = p.thread_id
      join forum_threads t on t.seq = p.thread_seq ${joinAuthor}
    where p.id = ${id} and ${readable(viewer)} and ${openTo(sql`opening`, viewer)}`)
  return row ? describeReply(row) : null
}

export async function readReply (db, viewer, id) {
  const reply = await findReply(db, viewer, id)
  if (!reply) throw notAvailable('reply')
  return reply
}

/** Up to a page and one replies beyond `number`, nearest first. A thread without any gives one empty row. */
export function selectBeyond (viewer, threadId, direction, number) {
  const [beyond, order] = direction === 'after' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`]
  return sql`
    select ${replyColumns(viewer)}
    from forum_posts opening join forum_threads t on t.seq = opening.thread_seq
      left join lateral (
        select * from forum_posts p where p.thread_seq = t.seq and p.number ${beyond} ${number} and ${readable(viewer)}
        order by p.number ${order} limit ${PAGE_AND_ONE}
      ) p on true ${joinAuthor}
    where opening.id = ${threadId} and opening.number = 0 and ${openTo(sql`opening`, viewer)}
    order by p.number ${order}`
}

const isReply = row => row.id !== null

/** The page that the rows of selectBeyond make, going forward from `number`. */
export const pageAfter = (rows, number) => ({
  ...pageOf(rows.filter(isReply), describeReply, row => ['after', row.number]),
  previousCursor: number > 0 ? writeCursor(['before', number + 1]) : null
})

const pageBefore = (rows, number) => ({
  items: rows.filter(isReply).slice(0, PAGE_SIZE).reverse().map(describeReply),
  nextCursor: writeCursor(['after', Math.max(number - 1, 0)]),
  previousCursor: rows.length > PAGE_SIZE ? writeCursor(['before', rows[PAGE_SIZE - 1].number]) : null
})

export async function listReplies (db, viewer, { threadId, from = 1, cursor }) {
  const [direction = 'after', number = Math.max(from - 1, 0)] = readCursor(cursor, isDirection, isPosition)
  const rows = await rowsOf(db, selectBeyond(viewer, threadId, direction, number))
  if (rows.length === 0) throw notAvailable('thread')
  return direction === 'after' ? pageAfter(rows, number) : pageBefore(rows, number)
}
