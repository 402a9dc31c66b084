import { eq } from 'drizzle-orm'
import { recordKey } from '../../shared/records/merge.js'
import { checkRecord } from '../../shared/records/validate.js'
import { recordRowsOf } from '../db/recordRows.js'
import { SyncBatch, parentOf, rejection } from './syncBatch.js'
import { afterCheckingHistory, markPush, writeCursor } from './syncHistory.js'

function withTheirParents (records) {
  const named = [...records, ...records.map(parentOf).filter(Boolean)]
  return [...new Map(named.map(entry => [recordKey(entry), entry])).values()]
}

async function deleteDescendants (stored, batch) {
  const parentKeys = batch.takeNewlyDeletedKeys()
  if (parentKeys.length === 0) return
  batch.deleteChildren(parentKeys, await stored.findChildren(parentKeys))
  await deleteDescendants(stored, batch)
}

async function lockOwner (tx, { owners, ownerGone }, ownerId) {
  // One writer an owner at a time: positions then become visible in order, and a reader skips none.
  const [owner] = await tx.select().from(owners).where(eq(owners.id, ownerId)).for('no key update')
  if (!owner) throw ownerGone()
  return owner
}

/** Stores what the batch changed, and resolves to the owner's row as it then is. */
async function saveBatch (tx, scope, owner, { changedRows, recordCount, recordBytes }) {
  if (changedRows.length === 0) return owner
  await recordRowsOf(tx, scope.records, owner.id).save(changedRows, owner.syncCounter)
  const syncCounter = owner.syncCounter + changedRows.length
  const changes = { syncCounter, syncMark: await markPush(tx, scope, owner.id, syncCounter), recordCount, recordBytes }
  await tx.update(scope.owners).set(changes).where(eq(scope.owners.id, owner.id))
  return { ...owner, ...changes }
}

const idOf = candidate => (typeof candidate?.id === 'string' ? candidate.id : null)

function checkRecordFor (scope, candidate) {
  const check = checkRecord(candidate)
  return check.record && !scope.holds(check.record) ? { problem: 'This kind of record does not belong at this address.' } : check
}

const refusingNone = () => () => undefined

/**
 * Stores a push in one transaction. Resolves to `{ results, epoch, latest, caughtUp }`, with a result for each
 * candidate in its order. `caughtUp` says that since the cursor `seen` nothing has changed but what the results tell.
 * `prepareRefusals(validRecords)` resolves to a function that gives the result for a record which the caller may not write.
 */
export function pushRecords (db, scope, ownerId, { records: candidates, seen }, prepareRefusals = refusingNone) {
  const checks = candidates.map(candidate => checkRecordFor(scope, candidate))
  const valid = checks.map(check => check.record).filter(Boolean)

  return db.transaction(async tx => {
    const owner = await afterCheckingHistory(tx, scope, await lockOwner(tx, scope, ownerId), [seen])
    const stored = recordRowsOf(tx, scope.records, ownerId)
    const batch = new SyncBatch({
      storedRows: await stored.find(withTheirParents(valid)),
      recordCount: owner.recordCount,
      recordBytes: owner.recordBytes ?? await stored.countBytes(),
      now: Date.now()
    })
    const refusalOf = await prepareRefusals(valid)
    const results = checks.map(({ record, problem, fieldProblems }, index) => ({
      id: idOf(candidates[index]),
      ...(record ? refusalOf(record) ?? batch.merge(record) : rejection(problem, fieldProblems))
    }))
    if (batch.textCopies.length > 0) batch.keepTextCopies(await stored.find(batch.textCopies))
    await deleteDescendants(stored, batch)

    const saved = await saveBatch(tx, scope, owner, batch)
    const caughtUp = seen === writeCursor(owner) && !batch.hasUntoldChanges
    return { results, epoch: saved.syncEpoch, latest: writeCursor(saved), caughtUp }
  })
}
