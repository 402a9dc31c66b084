import { sharedRead } from '../../db/sharedRead.js'
import { rowsOf, sql } from '../../db/statements.js'

// More would leave the database's other connections idle while one of them works.
const MOST_VIEWERS = 8

/** In a shared query, these stand for what each viewer asked for. */
export const ASKED = { threadId: sql`asked.thread_id`, at: sql`asked.at` }

/**
 * Makes one query serve several viewers, each with the rows that `select(viewer, common)` gives for them alone.
 * The result is called as `read(db, viewer, { common, asked })`. Viewers share a query when `common` is equal, and
 * `asked` has each one's own values for {@link ASKED}.
 */
export function sharedPage (select) {
  const read = sharedRead((db, askers, { isModerator, common }) => {
    // As a subquery a list tells the planner nothing, so it keeps one plan for any number of viewers.
    const each = (field, type) => sql`(select ${askers.map(asker => asker[field])}::${type}[])`
    return rowsOf(db, sql`
      select (select json_agg(page) from (${select({ id: sql`asked.viewer_id`, isModerator }, common)}) page) as page
      from unnest(${each('viewerId', sql`uuid`)}, ${each('threadId', sql`text`)}, ${each('at', sql`int`)})
        with ordinality asked (viewer_id, thread_id, at, place)
      order by asked.place`)
  }, MOST_VIEWERS)

  return async (db, { id, isModerator }, { common, asked }) => {
    const { page } = await read(db, { ...asked, viewerId: id }, { isModerator, common })
    return page ?? []
  }
}
