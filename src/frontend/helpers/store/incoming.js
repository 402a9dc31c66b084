// What the server's answers do to the phone's entries. Each function returns the entries to keep.
import { isFinalTombstone, supersedes } from '../../../shared/records/merge.js'
import { childrenOf, isOrphan } from './family.js'
import { isMarked, withoutMarks } from './rows.js'

function replaces (record, held) {
  if (!held) return true
  const isSameWrite = held.writeId === record.writeId
  if (isMarked(held)) return isSameWrite || supersedes(record, held)
  return !isSameWrite || held.updatedAt !== record.updatedAt
}

export const entriesFromPull = (memory, records) => records.filter(record => replaces(record, memory.find(record)))

/** `results` are in the order of `pushed`. An entry edited since the push keeps its mark. */
export function entriesFromPush (memory, pushed, results) {
  return pushed.flatMap((sent, index) => {
    const { outcome, record, message } = results[index]
    const held = memory.find(sent)
    if (held?.writeId !== sent.writeId) return record && supersedes(record, held) ? [record] : []
    if (outcome === 'rejected') return [{ ...withoutMarks(held), parked: message }]
    return [record ?? withoutMarks(held)]
  })
}

/** Records left without their parent by `arrived`: a payment made here while another phone deleted its debt, or the reverse. */
export const orphansAfter = (memory, arrived) => arrived.flatMap(entry => {
  if (isFinalTombstone(entry)) return childrenOf(memory, entry)
  return isOrphan(memory.find, entry) ? [{ collection: entry.collection, id: entry.id }] : []
})
