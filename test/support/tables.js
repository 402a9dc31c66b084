import { readAllTables } from '../../src/backend/db/wholeDatabase.js'

/** The names of the tables in which any cell holds one of `needles`. */
export const tablesHolding = (db, ...needles) => db.transaction(async tx => {
  const found = new Set()
  for await (const { table, rows } of readAllTables(tx)) {
    if (needles.some(needle => rows.toLowerCase().includes(needle.toLowerCase()))) found.add(table)
  }
  return [...found]
})
