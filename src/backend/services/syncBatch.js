import { COLLECTIONS } from '../../shared/records/collections.js'
import { MAX_CLOCK_LEAD_MS, isFinalTombstone, isLive, recordKey, supersedes } from '../../shared/records/merge.js'

const MAX_RECORDS_AN_ACCOUNT = 200_000
const RESET_WRITES_REMEMBERED = 20
const PARENT_COLLECTIONS = new Set(Object.values(COLLECTIONS).map(({ parent }) => parent?.collection))

const couldBeAnId = id => id !== undefined && id.isWellFormed() && !id.includes('\0')

/** `{ collection, id }` of the record whose final deletion takes this one with it, if there is one. */
export function parentOf ({ collection, data }) {
  const { parent } = COLLECTIONS[collection]
  if (!parent || !COLLECTIONS[parent.collection].deleteIsFinal || !couldBeAnId(data[parent.field])) return undefined
  return { collection: parent.collection, id: data[parent.field] }
}

/** One push, merged in memory with the stored rows that it touches. */
export class SyncBatch {
  #rows = new Map()
  #changed = new Map()
  #newlyDeletedKeys = []
  #now

  constructor ({ storedRows, recordCount, now }) {
    for (const row of storedRows) this.#rows.set(recordKey(row.record), row)
    this.recordCount = recordCount
    this.#now = now
  }

  get changedRows () {
    return [...this.#changed.values()]
  }

  /** Merges a valid record, and returns `{ outcome, record?, message? }`. */
  merge (pushed) {
    const row = this.#rows.get(recordKey(pushed))
    const current = row?.record
    if (row?.resetWriteIds?.includes(pushed.writeId)) {
      return { outcome: current.writeId === pushed.writeId ? 'saved' : 'stale', record: current }
    }

    const isAhead = Date.parse(pushed.updatedAt) > this.#now + MAX_CLOCK_LEAD_MS
    const incoming = isAhead ? { ...pushed, updatedAt: this.#stampAfter(current) } : pushed
    if (!supersedes(incoming, current)) {
      const isRetry = current.writeId === pushed.writeId && current.updatedAt === pushed.updatedAt
      return { outcome: isRetry ? 'saved' : 'stale', record: current }
    }

    const parent = parentOf(incoming)
    const parentKey = parent && recordKey(parent)
    if (isFinalTombstone(this.#rows.get(parentKey)?.record)) {
      return { outcome: 'stale', record: this.#deleteOrphan(incoming) }
    }
    if (isLive(incoming) && !isLive(current) && this.recordCount >= MAX_RECORDS_AN_ACCOUNT) {
      return { outcome: 'rejected', message: 'This account is full: it holds 200,000 records. Delete some old ones to make room.' }
    }

    this.#put(incoming, { parentKey, resetWriteId: isAhead && pushed.writeId })
    return { outcome: 'saved', record: isAhead ? incoming : undefined }
  }

  /** The keys of the parents finally deleted since the last call. Their children are still to be deleted. */
  takeNewlyDeletedKeys () {
    return this.#newlyDeletedKeys.splice(0)
  }

  /** Deletes the children of `parentKeys`: the stored ones given, and those that came earlier in this push. */
  deleteChildren (parentKeys, storedChildRows) {
    const untouched = storedChildRows.filter(row => !this.#changed.has(recordKey(row.record)))
    for (const row of untouched) this.#rows.set(recordKey(row.record), row)
    const pushed = this.changedRows.filter(row => parentKeys.includes(row.parentKey))
    for (const { record } of [...untouched, ...pushed]) this.#deleteOrphan(record)
  }

  #stampAfter (record) {
    return new Date(Math.max(this.#now, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString()
  }

  #deleteOrphan (record) {
    const tombstone = { ...record, updatedAt: this.#stampAfter(record), writeId: 'parent-deleted', deleted: true, data: {} }
    this.#put(tombstone, {})
    return tombstone
  }

  #put (record, { parentKey, resetWriteId }) {
    const key = recordKey(record)
    const before = this.#rows.get(key)
    const resetWriteIds = resetWriteId
      ? [...before?.resetWriteIds ?? [], resetWriteId].slice(-RESET_WRITES_REMEMBERED)
      : before?.resetWriteIds
    const row = { record, parentKey, resetWriteIds, isNew: !before }
    this.#rows.set(key, row)
    this.#changed.set(key, row)
    this.recordCount += Number(isLive(record)) - Number(isLive(before?.record))
    if (isFinalTombstone(record) && PARENT_COLLECTIONS.has(record.collection)) this.#newlyDeletedKeys.push(key)
  }
}
