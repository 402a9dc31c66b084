import { createHash } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { BLANK_ENTRY } from '../../../shared/lenders/entry.js'
import { companyKey } from '../../../shared/lenders/names.js'
import { inTransaction, rowsOf, run, sql } from '../../db/statements.js'
import { fieldsOf, writeLender } from './entries.js'
import { STARTING_ENTRIES } from './startingEntries.js'

// Made from the name in the list, so that an entry is still recognised after a moderator renames it.
const idOf = entry => createHash('sha256').update(companyKey(entry.name)).digest('hex').slice(0, 32)

function planStep (entry, row, source) {
  if (row && row.source !== source) return { outcome: 'keep', entry, source: row.source }
  const present = row ? fieldsOf(row) : { ...BLANK_ENTRY, name: entry.name }
  const changes = Object.keys(present).filter(field => field in entry && !isDeepStrictEqual(present[field], entry[field]))
  const step = { id: row?.id ?? idOf(entry), entry: { ...present, ...entry }, changes }
  if (!row) return { ...step, outcome: 'add' }
  return { ...step, outcome: changes.length > 0 ? 'change' : 'same' }
}

/**
 * Adds the entries, and updates those that the same source wrote. It leaves alone what a moderator
 * edited or removed. Resolves to a step for each entry: `{ outcome, entry, changes?, source? }`.
 */
export const importLenders = (db, entries, { source, dryRun = false }) => inTransaction(db, async tx => {
  await run(tx, sql`lock table lenders in share row exclusive mode`)
  const rows = await rowsOf(tx, sql`select * from lenders`)
  const byId = new Map(rows.map(row => [row.id, row]))
  const byKey = new Map(rows.map(row => [row.company_key, row]))
  const steps = entries.map(entry => planStep(entry, byKey.get(companyKey(entry.name)) ?? byId.get(idOf(entry)), source))
  for (const { outcome, id, entry } of dryRun ? [] : steps) {
    if (outcome === 'add' || outcome === 'change') await writeLender(tx, id, entry, source)
  }
  return steps
})

export const addStartingLenders = db => importLenders(db, STARTING_ENTRIES, { source: 'starting' })
