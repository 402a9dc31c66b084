import { eq } from 'drizzle-orm'
import { recordKey } from '../../shared/records/merge.js'
import { checkRecord } from '../../shared/records/validate.js'
import { findChildRows, findRows, saveRows } from '../db/recordRows.js'
import { users } from '../db/schema/users.js'
import { signInEnded } from '../errors.js'
import { SyncBatch, parentOf } from './syncBatch.js'

function withTheirParents (records) {
  const named = [...records, ...records.map(parentOf).filter(Boolean)]
  return [...new Map(named.map(entry => [recordKey(entry), entry])).values()]
}

async function deleteDescendants (tx, userId, batch) {
  const parentKeys = batch.takeNewlyDeletedKeys()
  if (parentKeys.length === 0) return
  batch.deleteChildren(parentKeys, await findChildRows(tx, userId, parentKeys))
  await deleteDescendants(tx, userId, batch)
}

const rejection = (candidate, message) =>
  ({ id: typeof candidate?.id === 'string' ? candidate.id : null, outcome: 'rejected', message })

/** Stores a push in one transaction. Resolves to `{ results, epoch }`, with a result for each candidate in its order. */
export function pushRecords (db, userId, candidates) {
  const checks = candidates.map(checkRecord)
  const valid = checks.map(check => check.record).filter(Boolean)

  return db.transaction(async tx => {
    // One writer a user at a time: positions then become visible in order, and a reader skips none.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
    if (!user) throw signInEnded()

    const storedRows = await findRows(tx, userId, withTheirParents(valid))
    const batch = new SyncBatch({ storedRows, recordCount: user.recordCount, now: Date.now() })
    const results = checks.map(({ record, problem }, index) =>
      record ? { id: record.id, ...batch.merge(record) } : rejection(candidates[index], problem))
    await deleteDescendants(tx, userId, batch)

    const { changedRows, recordCount } = batch
    if (changedRows.length > 0) {
      await saveRows(tx, userId, changedRows, user.syncCounter)
      await tx.update(users).set({ syncCounter: user.syncCounter + changedRows.length, recordCount }).where(eq(users.id, userId))
    }
    return { results, epoch: user.syncEpoch }
  })
}
