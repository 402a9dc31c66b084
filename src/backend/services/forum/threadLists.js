import { literal, sql, when } from '../../db/statements.js'
import { LARGEST_POSITION, PAGE_AND_ONE, isPosition, pageOf, readCursor } from '../paging.js'
import { joinOpening } from './columns.js'
import { LISTED_COLUMNS, sharedSummaries } from './summaries.js'
import { notBlocked, openTo, shownTo } from './visibility.js'

export const VIEWS = ['latest', 'newest', 'unanswered', 'mine', 'saved']

// Bounds the work for a cursor that is days old. Past it, a thread that moved is found at the top on refreshing.
const MOST_MOVED_THREADS = literal(2000)

/** The threads `t`, with opening posts `p`, that the filters leave. More conditions can follow with "and". */
export function filteredThreads (viewer, { view, category, lenderEntryId }, { ownHidden = false } = {}) {
  const followed = how =>
    sql`and t.seq = any(array(select thread_seq from forum_follows where user_id = ${viewer.id} and ${how}))`
  const visible = ownHidden
    ? sql`${openTo(sql`p`, { id: viewer.id })} and ${notBlocked(sql`p`, viewer)}`
    : shownTo(sql`p`, viewer)
  return sql`
    from forum_threads t ${joinOpening}
    where ${visible}
      ${when(category, sql`and t.category = ${category}`)}
      ${when(lenderEntryId, sql`and t.lender_id = ${lenderEntryId}`)}
      ${when(view === 'unanswered', sql`and t.reply_count = 0`)}
      ${when(view === 'mine', followed(sql`posted`))}
      ${when(view === 'saved', followed(sql`saved`))}`
}

/** These lists are each member's own, so naming the owner keeps anyone else from sharing them. */
const ownerOf = ({ view }, viewer) => (view === 'mine' || view === 'saved' ? viewer.id : undefined)

const topBy = (key, threads) =>
  sql`(select ${LISTED_COLUMNS}, ${key} as position ${threads} order by ${key} desc limit ${PAGE_AND_ONE})`

const readByAge = sharedSummaries((viewer, { filters, before }) =>
  topBy(sql`t.seq`, sql`${filteredThreads(viewer, filters)} and t.seq < ${before}`))

async function listByAge (db, viewer, filters, cursor) {
  const [before = LARGEST_POSITION] = readCursor(cursor, isPosition)
  const { rows, describe } = await readByAge(db, viewer.id, { filters, before })
  return pageOf(rows, describe, row => [row.position])
}

/** Threads that got a reply after `asOf`, each at the position that it had then. */
const movedSince = (threads, asOf, before) => sql`
  select moved.*, earlier.seq as position
  from (select ${LISTED_COLUMNS} ${threads} and t.activity_seq > ${asOf} and t.seq < ${before}
    order by t.activity_seq limit ${MOST_MOVED_THREADS}) moved,
    lateral (select seq from forum_posts where thread_seq = moved.seq and seq <= ${asOf}
      order by number desc limit 1) earlier
  where earlier.seq < ${before}`

const readByActivity = sharedSummaries((viewer, { filters, keys }) => {
  const threads = filteredThreads(viewer, filters, { ownHidden: filters.view === 'mine' })
  const pinsFirst = filters.view === 'latest'
  // As subqueries the keys tell the planner nothing, so it keeps one plan instead of making one for each page.
  const [asOf, before] = keys.map(key => sql`(select ${key}::int)`)
  const inOrder = pinsFirst ? sql`${threads} and not t.pinned` : threads
  const pins = sql`union all select ${LISTED_COLUMNS}, ${literal(LARGEST_POSITION)} ${threads} and t.pinned`
  return keys.length > 0
    ? sql`${topBy(sql`t.activity_seq`, sql`${inOrder} and t.activity_seq < ${before}`)} union all ${movedSince(inOrder, asOf, before)}`
    : sql`${topBy(sql`t.activity_seq`, inOrder)} ${when(pinsFirst, pins)}`
})

/** The cursor carries the newest activity that the first page saw, and later pages keep the order of that moment. */
async function listByActivity (db, viewer, filters, cursor) {
  const keys = readCursor(cursor, isPosition, isPosition)
  const { rows, describe } = await readByActivity(db, viewer.id, { filters, keys, owner: ownerOf(filters, viewer) })
  const newest = rows.find(row => row.position < LARGEST_POSITION)
  return pageOf(rows, describe, row => [keys[0] ?? newest.position, row.position])
}

export function listThreads (db, viewer, { cursor, ...filters }) {
  const list = filters.view === 'newest' || filters.view === 'unanswered' ? listByAge : listByActivity
  return list(db, viewer, filters, cursor)
}
