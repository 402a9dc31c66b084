// Turns the threads that a list chose into their summaries.
import { sharedRead } from '../../db/sharedRead.js'
import { rowsOf, sql } from '../../db/statements.js'
import { MOST_SHARING_A_QUERY, PAGE_AND_ONE } from '../paging.js'
import { joinAuthor, joinFollow, markColumns, summaryColumns, threadColumns } from './columns.js'
import { describeSummaryWith } from './describe.js'
import { blocksAnyone } from './visibility.js'

/** What a summary needs of a thread and its opening post, so that neither is looked up twice. */
export const LISTED_COLUMNS = sql`t.*, p.id, p.status, p.author_id, p.created_at, p.title, p.body`

const selectListed = (columns, chosen, moreJoins = sql``) => sql`
  select ${columns}, t.position
  from (select * from (${chosen}) candidates order by position desc limit ${PAGE_AND_ONE}) t
    cross join lateral (select t.*) p ${joinAuthor} ${moreJoins}
  order by t.position desc, t.seq desc`

/** Summaries of the threads that `chosen` selects as LISTED_COLUMNS and a `position`, highest position first. */
export const selectSummaries = (viewer, chosen) => selectListed(summaryColumns(viewer), chosen, joinFollow(viewer))

const READER = { id: sql`reader.id` }
const ANY_OF_THE_GROUP = { id: sql`alike.ids[1]` }

const MARKS_OF_EACH = sql`(
  select json_agg(marks order by reader.place)
  from unnest(alike.ids) with ordinality reader (id, place) ${joinFollow(READER)},
    lateral (select ${markColumns(READER)}) marks) as marks`

/**
 * The same summaries, for members who ask for one list at the same moment. Those who block nobody see the same threads,
 * so they form a group whose threads are found once. `choose(viewer, list)` gives `chosen`.
 *
 * The result is called as `read(db, viewerId, list)` and gives `{ rows, describe }`. A `list` that depends on more of
 * the viewer than their blocks must name them.
 */
export const sharedSummaries = choose => sharedRead(async (db, viewerIds, list) => {
  const page = selectListed(sql`${threadColumns(ANY_OF_THE_GROUP)}, ${MARKS_OF_EACH}`, choose(ANY_OF_THE_GROUP, list))
  // As a subquery the ids tell the planner nothing, so it keeps one plan for any number of them.
  const groups = await rowsOf(db, sql`
    select to_json(alike.ids) as ids, (select coalesce(json_agg(page), '[]') from (${page}) page) as rows
    from (
      select array_agg(id) as ids from unnest((select ${viewerIds}::uuid[])) reader (id)
      group by case when ${blocksAnyone(READER)} then id end
    ) alike`)

  return viewerIds.map(viewerId => {
    const { ids, rows } = groups.find(group => group.ids.includes(viewerId))
    const place = ids.indexOf(viewerId)
    return { rows, describe: row => describeSummaryWith(row, row.marks[place]) }
  })
}, MOST_SHARING_A_QUERY)
