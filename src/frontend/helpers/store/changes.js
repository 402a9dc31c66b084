// Turns the changes of one action into stamped, checked entries. Nothing here alters the store.
import { recordKey } from '../../../shared/records/merge.js'
import { checkRecord } from '../../../shared/records/validate.js'
import { childrenOf, isFinalTombstone, isOrphan } from './family.js'

// Automatic writes are stamped from the first instant of 1970, so any real one is later, even on a clock that was reset.
const FIRST_REAL_STAMP_MS = 60_000
const ALREADY_DELETED = 'This was deleted, perhaps on another phone, so it cannot be changed.'

export const isAutomatic = entry => Date.parse(entry.updatedAt) < FIRST_REAL_STAMP_MS

function stamp (previous, automatic, now) {
  const earliest = automatic ? 0 : Math.max(now, FIRST_REAL_STAMP_MS)
  return new Date(previous ? Math.max(earliest, Date.parse(previous.updatedAt) + 1) : earliest).toISOString()
}

// Through JSON, so that memory holds exactly what storage and the server will: no undefined, no shared objects.
function mergeData (previous, { id, updatedAt, ...fields }) {
  return JSON.parse(JSON.stringify({ ...previous?.data, ...fields }))
}

/** The entries that `changes` make, one for each record touched. It throws if any of them cannot be saved. */
export function planChanges ({ memory, now, newId }, changes) {
  const planned = new Map()
  const find = target => planned.get(recordKey(target)) ?? memory.find(target)

  function plan ({ collection, id, data = {}, deleted = false, automatic = false }) {
    const previous = find({ collection, id })
    if (automatic && previous && !isAutomatic(previous)) return
    if (deleted && isFinalTombstone(previous)) return
    if (isFinalTombstone(previous)) throw new Error(ALREADY_DELETED)

    const { record, problem } = checkRecord({
      collection,
      id,
      updatedAt: stamp(previous, automatic, now()),
      writeId: newId(),
      deleted,
      data: deleted ? {} : mergeData(previous, data)
    })
    if (problem) throw new Error(problem)
    if (isOrphan(find, record)) throw new Error(ALREADY_DELETED)

    planned.set(recordKey(record), { ...record, unsent: true })
    if (deleted && !automatic) childrenOf(memory, record).forEach(child => plan({ ...child, deleted: true }))
  }

  changes.forEach(plan)
  return [...planned.values()]
}
