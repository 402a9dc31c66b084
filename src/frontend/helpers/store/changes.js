// Turns the changes of one action into stamped, checked entries. Nothing here alters the store.
import { isFinalTombstone, recordKey } from '../../../shared/records/merge.js'
import { isAutomatic, nextStamp } from '../../../shared/records/stamps.js'
import { checkRecord } from '../../../shared/records/validate.js'
import { childrenOf, isOrphan } from './family.js'

const ALREADY_DELETED = 'This was deleted, perhaps on another phone, so it cannot be changed.'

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
      updatedAt: nextStamp(previous, automatic, now()),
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
