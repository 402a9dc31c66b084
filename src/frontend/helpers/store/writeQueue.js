import { isAutomatic } from '../../../shared/records/stamps.js'
import { copyIdOf, reconcile } from './otherTabs.js'
import { isMarked, isValueRow, readRow, rowKey } from './rows.js'
import { isSeenValue } from './values.js'

/** A record that the borrower has just made here is the only one that no other tab can have a newer copy of. */
const mayBeOutdated = (entry, replacedCopyId) => replacedCopyId !== undefined || !entry.unsent || isAutomatic(entry)

// The cursor is a value, and must never be ahead of the stored records.
const goesLast = ({ row }) => Boolean(row) && isValueRow(row) && !isSeenValue(row.name)

/**
 * `{ key, text }`, with what a storage that tabs share needs: the copy that it replaces, `textOver(storedText)` to
 * settle a crossing with another tab, and whether it `isFetched`, which is new here and as the server has it.
 */
function toWrite ({ key, row, replacedCopyId }) {
  const write = { key, text: row && JSON.stringify(row), replacedCopyId }
  if (row && !isValueRow(row) && mayBeOutdated(row, replacedCopyId)) {
    write.isFetched = replacedCopyId === undefined && !isMarked(row)
    write.textOver = storedText => {
      const kept = reconcile(readRow(storedText), row, replacedCopyId)
      return kept === row ? write.text : JSON.stringify(kept)
    }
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
    try {
      for (const part of [batch.filter(item => !goesLast(item)), batch.filter(goesLast)]) {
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
    else if (latest) latest.replacedCopyId = written.row && !isValueRow(written.row) ? copyIdOf(written.row) : undefined
  }

  /** Resolves once everything queued so far has been offered to storage. */
  function flush () {
    if (!isClosed && !isScheduled && pending.size > 0) {
      isScheduled = true
      lastBatch = lastBatch.then(writePending)
    }
    return lastBatch
  }

  function enqueue (key, row, replacedCopyId) {
    const earlier = pending.get(key)
    pending.set(key, { key, row, replacedCopyId: earlier ? earlier.replacedCopyId : replacedCopyId })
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
    put: (row, replacedCopyId) => enqueue(rowKey(row), row, replacedCopyId),
    remove: entry => enqueue(rowKey(entry), null, copyIdOf(entry))
  }
}
