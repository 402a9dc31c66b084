// Copies every table out and back in. It reads the catalogue, so a new table needs no change here.
// A batch is `{ table, rows }`, its rows the JSON text that PostgreSQL wrote.
import { sql } from 'drizzle-orm'

// A row can be as large as a request, so both are bounded: memory then stays level whatever the tables hold.
const ROWS_A_FETCH = 25
const CHARACTERS_A_BATCH = 250_000

export class UnknownBatch extends Error {}

const rowsOf = async (db, query) => (await db.execute(query)).rows
const quotedList = names => sql.join(names.map(sql.identifier), sql`, `)

/** Map(table → the columns that can be written). */
async function writableColumns (tx) {
  const tables = await rowsOf(tx, sql`
    select table_name, json_agg(column_name) as columns from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
      and table_name in (select tablename from pg_tables where schemaname = 'public')
    group by table_name order by table_name`)
  return new Map(tables.map(({ table_name: table, columns }) => [table, columns]))
}

async function * readTable (tx, table, columns) {
  await tx.execute(sql`
    declare copied no scroll cursor for
    select to_jsonb(picked)::text as json from (select ${quotedList(columns)} from ${sql.identifier(table)}) as picked`)
  const fetchSome = () => rowsOf(tx, sql.raw(`fetch ${ROWS_A_FETCH} from copied`))
  for (let rows = await fetchSome(); rows.length > 0; rows = await fetchSome()) {
    yield * rows.map(row => row.json)
  }
  await tx.execute(sql`close copied`)
}

export async function * readAllTables (tx) {
  for (const [table, columns] of await writableColumns(tx)) {
    let rows = ''
    for await (const row of readTable(tx, table, columns)) {
      rows += rows ? `,${row}` : row
      if (rows.length < CHARACTERS_A_BATCH) continue
      yield { table, rows: `[${rows}]` }
      rows = ''
    }
    if (rows) yield { table, rows: `[${rows}]` }
  }
}

/** Rows then load in any order, and are all checked when the keys return. */
async function withoutForeignKeys (tx, load) {
  const keys = await rowsOf(tx, sql`
    select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = 'public'::regnamespace`)
  for (const { table, name } of keys) {
    await tx.execute(sql`alter table ${sql.identifier(table)} drop constraint ${sql.identifier(name)}`)
  }
  await load()
  for (const { table, name, definition } of keys) {
    await tx.execute(sql`alter table ${sql.identifier(table)} add constraint ${sql.identifier(name)} ${sql.raw(definition)}`)
  }
}

async function advanceSequences (tx) {
  const numbered = await rowsOf(tx, sql`
    select table_name as table, column_name as column from information_schema.columns
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`)
  for (const { table, column } of numbered) {
    await tx.execute(sql`
      select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)})) from ${sql.identifier(table)}`)
  }
}

export async function replaceAllTables (tx, batches) {
  const columnsByTable = await writableColumns(tx)
  await tx.execute(sql`truncate ${quotedList([...columnsByTable.keys()])}`)
  await withoutForeignKeys(tx, async () => {
    for await (const { table, rows } of batches) {
      if (!columnsByTable.has(table) || typeof rows !== 'string') throw new UnknownBatch()
      const columns = quotedList(columnsByTable.get(table))
      await tx.execute(sql`
        insert into ${sql.identifier(table)} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${sql.identifier(table)}, ${rows}::text::json)`)
    }
  })
  await advanceSequences(tx)
}
