import { isAutomatic } from '../../../shared/records/stamps.js'
import { isNewerFromAnotherTab, isValueRow, readRow, rowKey } from './rows.js'

/** A record that the borrower has just made here is the only one that no other tab can have a newer copy of. */
const mayBeOutdated = (entry, replacedWriteId) => replacedWriteId !== undefined || !entry.unsent || isAutomatic(entry)

function toWrite ({ key, row, replacedWriteId }) {
  const write = { key, text: row && JSON.stringify(row), replacedWriteId }
  if (row && !isValueRow(row) && mayBeOutdated(row, replacedWriteId)) {
    write.yieldsTo = storedText => isNewerFromAnotherTab(readRow(storedText), row, replacedWriteId)
  }
  return write
}

/** Carries rows from memory to storage, one batch at a time. What storage refuses is kept and goes with the next batch. */
export function createWriteQueue (storage, onOutcome) {
  const pending = new Map()
  let lastBatch = Promise.resolve()
  let isScheduled = false
  let isClosed = false

  async function writePending () {
    isScheduled = false
    const batch = [...pending.values()]
    const isValue = ({ row }) => Boolean(row) && isValueRow(row)
    try {
      // Values go last, since the cursor is one: it must never be ahead of the stored records.
      for (const part of [batch.filter(item => !isValue(item)), batch.filter(isValue)]) {
        if (part.length > 0) await storage.write(part.map(toWrite))
        part.forEach(settle)
      }
      onOutcome({ refused: false })
    } catch {
      onOutcome({ refused: true })
    }
  }

  function settle (written) {
    const latest = pending.get(written.key)
    if (latest === written) pending.delete(written.key)
    else if (latest) latest.replacedWriteId = written.row?.writeId
  }

  /** Resolves once everything queued so far has been offered to storage. */
  function flush () {
    if (!isClosed && !isScheduled && pending.size > 0) {
      isScheduled = true
      lastBatch = lastBatch.then(writePending)
    }
    return lastBatch
  }

  function enqueue (key, row, replacedWriteId) {
    const earlier = pending.get(key)
    pending.set(key, { key, row, replacedWriteId: earlier ? earlier.replacedWriteId : replacedWriteId })
    flush()
  }

  /** Writes what is queued and nothing after it, so that a late answer cannot refill an erased account. */
  function close () {
    flush()
    isClosed = true
    return lastBatch
  }

  return {
    flush,
    close,
    put: (row, replacedWriteId) => enqueue(rowKey(row), row, replacedWriteId),
    remove: entry => enqueue(rowKey(entry), null, entry.writeId)
  }
}
