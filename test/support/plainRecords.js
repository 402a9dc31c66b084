import assert from 'node:assert/strict'
import { groupBy } from '../../src/shared/groups.js'
import { COLLECTIONS } from '../../src/shared/records/collections.js'
import { findProblems } from '../../src/shared/records/fields.js'

/** Records kept in memory. Changes are merged and checked as the store does. */
export function plainRecords () {
  const records = Object.fromEntries(Object.keys(COLLECTIONS).map(collection => [collection, new Map()]))
  const list = collection => [...records[collection]].map(([id, data]) => ({ id, ...data }))
  const byLine = collection => groupBy(list(collection), ({ lineId }) => lineId)
  return {
    list,
    book: () => ({ lines: list('budgetLines'), revisions: byLine('budgetRevisions'), exceptions: byLine('budgetExceptions') }),
    commit (changes) {
      for (const { collection, id, data, deleted } of changes) {
        const merged = JSON.parse(JSON.stringify({ ...records[collection].get(id), ...data }))
        if (deleted) records[collection].delete(id)
        else records[collection].set(id, merged)
        assert.equal(findProblems(COLLECTIONS[collection].schema, merged), null)
      }
    }
  }
}
