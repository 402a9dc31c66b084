// What records from elsewhere do to the phone's entries. Each function returns the entries to keep.
import { NOT_YOUR_TRIP } from '../../../shared/household/records.js'
import { copyOfLosingText } from '../../../shared/records/bothTexts.js'
import { isFinalTombstone, mergeRecords, withoutWiping } from '../../../shared/records/merge.js'
import { sayFieldProblems } from '../../../shared/records/problems.js'
import { isSameCopy } from '../../../shared/records/versions.js'
import { say } from '../../../shared/words.js'
import { refusalIn } from '../apiClient.js'
import { childrenOf, isOrphan } from './family.js'
import { asUnsent, isMarked, setAsideIfForeign, withoutMarks } from './rows.js'

/** Merges `record` with an entry that has changes of its own. A text that loses is kept as a copy. */
function mergeWithChanges (memory, held, record) {
  const copy = copyOfLosingText(record, held)
  const copies = copy && !memory.find(copy) ? [asUnsent(copy)] : []
  const merged = mergeRecords(record, held)
  if (merged === held) return copies
  if (merged === record) return [...copies, record]
  return [...copies, { ...held, versions: undefined, ...merged }]
}

/** The phone made `held` with no sight of the account's `record`, so it cannot have meant to take anything out of it. */
function mergeWithBlind (held, record) {
  const merged = mergeRecords(withoutWiping(held, record), record)
  return merged === record ? record : asUnsent(merged)
}

export const entriesFromPull = (memory, records) => records.flatMap(record => {
  const held = memory.find(record)
  if (held?.blind) return mergeWithBlind(held, record)
  if (held && isMarked(held)) return mergeWithChanges(memory, held, record)
  return isSameCopy(held, record) ? [] : record
}).map(setAsideIfForeign)

function reasonIn (result) {
  if (!result.problems?.length) return say(refusalIn(result))
  return sayFieldProblems(result.problems.map(problem => [problem.field, refusalIn(problem)]))
}

/** `results` are in the order of `pushed`. An entry edited since the push keeps its mark. */
export const entriesFromPush = (memory, pushed, results) => pushed.flatMap((sent, index) => {
  const result = results[index]
  const held = memory.find(sent)
  if (!held) return []
  if (!isSameCopy(held, sent)) return result.record ? entriesFromPull(memory, [result.record]) : []
  // After a restore, another member's trip is for their own phone to send again.
  const isRefused = result.outcome === 'rejected' && !(held.resent && result.code === NOT_YOUR_TRIP.id)
  if (isRefused) return { ...sent, setAside: held.setAside, parked: reasonIn(result) }
  return result.record || held.setAside ? setAsideIfForeign(result.record ?? sent) : sent
})

/** Records of another account of the same person, all still to be sent. */
export const entriesTakenOver = (memory, entries) => entries.map(withoutMarks).flatMap(record => {
  const held = memory.find(record)
  return held ? mergeWithChanges(memory, held, record) : record
}).map(entry => setAsideIfForeign(asUnsent(entry)))

/**
 * Records left without their parent by `arrived`: a payment made here while another phone deleted its debt, or the
 * reverse. A deletion that is not sent yet may be undone, so its late children are left for the server to delete.
 */
export function orphansAfter (memory, arrived) {
  const findSent = target => (memory.find(target)?.unsent ? undefined : memory.find(target))
  return arrived.flatMap(entry => {
    if (isFinalTombstone(entry)) return entry.unsent ? [] : childrenOf(memory, entry)
    return !entry.setAside && isOrphan(findSent, entry) ? [{ collection: entry.collection, id: entry.id }] : []
  })
}
