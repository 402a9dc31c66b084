// Reads and writes the records table a batch at a time. A row is `{ record, parentKey, resetWriteIds, isNew }`.
// Each batch travels as one JSON value: a parameter for each cell would cost more than the write itself.
import { and, eq, inArray, sql } from 'drizzle-orm'
import { records } from './schema/records.js'

const ROWS_A_PAGE = 500
const BYTES_A_PAGE = 1_000_000

const COLUMNS = sql.raw('collection, id, position, updated_at, write_id, deleted, data, parent_key, reset_write_ids')

const toRow = stored => ({
  record: {
    collection: stored.collection,
    id: stored.id,
    updatedAt: stored.updated_at,
    writeId: stored.write_id,
    deleted: stored.deleted,
    data: JSON.parse(stored.data)
  },
  position: Number(stored.position),
  resetWriteIds: stored.reset_write_ids
})

const toStored = ({ record, parentKey, resetWriteIds }, position) => ({
  collection: record.collection,
  id: record.id,
  position,
  updated_at: record.updatedAt,
  write_id: record.writeId,
  deleted: record.deleted,
  data: JSON.stringify(record.data),
  parent_key: parentKey,
  reset_write_ids: resetWriteIds
})

const selectRows = async (db, query) => (await db.execute(query)).rows.map(toRow)

/** The rows that exist among `wanted`, a list of `{ collection, id }`. The limit makes each one an index lookup. */
export const findRows = (db, userId, wanted) => selectRows(db, sql`
  select found.* from json_to_recordset(${JSON.stringify(wanted, ['collection', 'id'])}::text::json) as wanted (collection text, id text),
  lateral (
    select ${COLUMNS} from ${records}
    where user_id = ${userId} and collection = wanted.collection and id = wanted.id limit 1
  ) as found`)

export const findChildRows = (db, userId, parentKeys) => selectRows(db, sql`
  select ${COLUMNS} from ${records} where ${and(eq(records.userId, userId), inArray(records.parentKey, parentKeys))}`)

/** The next page of rows written after `position`, oldest first. Long records make a shorter page. */
export const findRowsAfter = (db, userId, position) => selectRows(db, sql`
  select ${COLUMNS} from (
    select *, sum(octet_length(data)) over (order by position) - octet_length(data) as bytes_before
    from (select * from ${records} where user_id = ${userId} and position > ${position} order by position limit ${ROWS_A_PAGE}) as page
  ) as measured
  where bytes_before < ${BYTES_A_PAGE} order by position`)

const REPLACING = sql.raw(`
  on conflict (user_id, collection, id) do update set
    position = excluded.position, updated_at = excluded.updated_at, write_id = excluded.write_id, deleted = excluded.deleted,
    data = excluded.data, parent_key = excluded.parent_key, reset_write_ids = excluded.reset_write_ids`)

/** Stores `rows` at the positions that follow `lastPosition`. A batch of only new rows skips the search for conflicts. */
export async function saveRows (db, userId, rows, lastPosition) {
  const batch = JSON.stringify(rows.map((row, index) => toStored(row, lastPosition + index + 1)))
  await db.execute(sql`
    insert into ${records} (user_id, ${COLUMNS})
    select ${userId}, ${COLUMNS} from json_populate_recordset(null::records, ${batch}::text::json)
    ${REPLACING.if(!rows.every(row => row.isNew))}`)
}
