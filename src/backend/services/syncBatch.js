import { copyOfLosingText } from '../../shared/records/bothTexts.js'
import { COLLECTIONS } from '../../shared/records/collections.js'
import { MAX_BYTES_AN_ACCOUNT, MAX_RECORDS_AN_ACCOUNT } from '../../shared/records/limits.js'
import { isFinalTombstone, isLive, mergeRecords, recordKey } from '../../shared/records/merge.js'
import { checkRecord } from '../../shared/records/validate.js'
import { say } from '../../shared/words.js'
import { bytesOf } from '../db/recordRows.js'
import { timeAfter, withClockCorrected } from './syncClocks.js'

const PARENT_COLLECTIONS = new Set(Object.values(COLLECTIONS).map(({ parent }) => parent?.collection))

const TOO_MANY_RECORDS = /* i18n */ {
  id: 'sync.tooManyRecords',
  message: 'This account is full: it holds 200,000 records. Delete some old ones to make room.'
}
const TOO_MANY_BYTES = /* i18n */ {
  id: 'sync.tooManyBytes',
  message: 'This account is full: it holds 100 MB. Delete some old letters or records to make room.'
}

/** PostgreSQL refuses to look up any other text. */
export const couldBeAnId = id => id !== undefined && id.isWellFormed() && !id.includes('\0')

const reasonOf = problem => ({ message: say(problem), code: problem.id, values: problem.values })

/** The result for a refused record. Its codes let the phone say it in its own language. */
export const rejection = (problem, fieldProblems) => ({
  outcome: 'rejected',
  ...reasonOf(problem),
  problems: fieldProblems?.map(([field, message]) => ({ field, ...reasonOf(message) }))
})

/** `{ collection, id }` of the record whose final deletion takes this one with it, if there is one. */
export function parentOf ({ collection, data }) {
  const { parent } = COLLECTIONS[collection]
  if (!parent || !COLLECTIONS[parent.collection].deleteIsFinal || !couldBeAnId(data[parent.field])) return undefined
  return { collection: parent.collection, id: data[parent.field] }
}

/** One push, merged in memory with the stored rows that it touches. */
export class SyncBatch {
  /** The texts that lost a merge, each as a record still to be kept. */
  textCopies = []
  /** Whether a record changed that no result tells of. */
  hasUntoldChanges = false

  #rows = new Map()
  #changed = new Map()
  #newlyDeletedKeys = []
  #now

  constructor ({ storedRows, recordCount, recordBytes, now }) {
    this.#learn(storedRows)
    this.recordCount = recordCount
    this.recordBytes = recordBytes
    this.#now = now
  }

  get changedRows () {
    return [...this.#changed.values()]
  }

  /** Merges a valid record, and returns `{ outcome, record?, message?, code?, problems? }`. */
  merge (pushed) {
    const before = this.#rows.get(recordKey(pushed))
    const current = before?.record
    const { record: incoming, resetWriteIds } = withClockCorrected(pushed, before, this.#now)
    const merged = mergeRecords(current, incoming)
    const textCopy = copyOfLosingText(current, incoming)

    const parent = parentOf(merged)
    const parentKey = parent && recordKey(parent)
    const isOrphan = isFinalTombstone(this.#rows.get(parentKey)?.record)
    const record = isOrphan ? this.#tombstoneOf(merged) : merged
    const row = { record, bytes: bytesOf(record), parentKey: isOrphan ? undefined : parentKey, resetWriteIds }

    const isBlend = record === merged && merged !== current && merged !== incoming
    const lackOfRoom = this.#findLackOfRoom(before, row, textCopy)
    if (lackOfRoom) return rejection(lackOfRoom)
    const { problem, fieldProblems } = isBlend ? checkRecord(merged) : {}
    if (problem) return rejection(problem, fieldProblems)

    if (textCopy) this.textCopies.push(textCopy)
    if (record === current) return { outcome: current.writeId === pushed.writeId ? 'saved' : 'stale', record }
    this.#put(row)
    return { outcome: isOrphan ? 'stale' : 'saved', record: record === pushed ? undefined : record }
  }

  /** Adds the `textCopies` that are not among `storedRows`, which a phone may have made, edited or deleted already. */
  keepTextCopies (storedRows) {
    this.#learn(storedRows)
    for (const record of this.textCopies) {
      if (!this.#rows.has(recordKey(record))) this.#putUntold(record)
    }
  }

  /** The keys of the parents finally deleted since the last call. Their children are still to be deleted. */
  takeNewlyDeletedKeys () {
    return this.#newlyDeletedKeys.splice(0)
  }

  /** Deletes the children of `parentKeys`: the stored ones given, and those that came earlier in this push. */
  deleteChildren (parentKeys, storedChildRows) {
    const untouched = this.#learn(storedChildRows)
    const pushed = this.changedRows.filter(row => parentKeys.includes(row.parentKey))
    for (const { record } of [...untouched, ...pushed]) this.#putUntold(this.#tombstoneOf(record))
  }

  /** Takes in the stored rows that this push has not changed, and returns them. */
  #learn (storedRows) {
    const untouched = storedRows.filter(row => !this.#changed.has(recordKey(row.record)))
    for (const row of untouched) this.#rows.set(recordKey(row.record), row)
    return untouched
  }

  #findLackOfRoom (before, { record, bytes }, textCopy) {
    if (record.deleted && before) return undefined
    const addsRecord = Boolean(textCopy) || (isLive(record) && !isLive(before?.record))
    if (addsRecord && this.recordCount >= MAX_RECORDS_AN_ACCOUNT) return TOO_MANY_RECORDS
    const growth = bytes - (before?.bytes ?? 0) + (textCopy ? bytesOf(textCopy) : 0)
    return growth > 0 && this.recordBytes + growth > MAX_BYTES_AN_ACCOUNT ? TOO_MANY_BYTES : undefined
  }

  #tombstoneOf (record) {
    const updatedAt = new Date(timeAfter(record, this.#now)).toISOString()
    return { collection: record.collection, id: record.id, updatedAt, writeId: 'parent-deleted', deleted: true, data: {} }
  }

  #putUntold (record) {
    this.#put({ record, bytes: bytesOf(record), resetWriteIds: this.#rows.get(recordKey(record))?.resetWriteIds })
    this.hasUntoldChanges = true
  }

  #put (row) {
    const { record } = row
    const key = recordKey(record)
    const before = this.#rows.get(key)
    row.isNew = !before
    this.#rows.set(key, row)
    this.#changed.set(key, row)
    this.recordCount += Number(isLive(record)) - Number(isLive(before?.record))
    this.recordBytes += row.bytes - (before?.bytes ?? 0)
    if (isFinalTombstone(record) && PARENT_COLLECTIONS.has(record.collection)) this.#newlyDeletedKeys.push(key)
  }
}
