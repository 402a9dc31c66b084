// Where extensions take a debt's dues.
import { groupBy } from '../../groups.js'
import { followsCurrentRules } from '../records.js'
import { oneOffDayOf, termsOn } from '../terms.js'
import { byRecording } from '../timeline.js'
import { emptySlotOn } from './slot.js'

/** An extension agreed once its due had fallen moves the due only then, so whatever was late stays late. */
export const movesFallenDue = (extension, { trackedSince }) => followsCurrentRules(extension) &&
  extension.day >= trackedSince && extension.day >= extension.dueOn && extension.day < extension.movedTo

/**
 * `follow(day)` takes a due through the extensions that were agreed before it fell, to `{ to, fee }`. `arrivals` has a
 * Slot for each day on which an extended due ends up. `slotOn(day)` finds a due as it was before any extension.
 */
export function extensionsOf (record, { adjustments }, slotOn) {
  const extensions = adjustments.filter(({ kind }) => kind === 'extension').sort(byRecording)
  const beforeFalling = groupBy(extensions.filter(extension => !movesFallenDue(extension, record)), ({ dueOn }) => dueOn)

  function follow (day, after) {
    const next = beforeFalling.get(day)?.find(extension => !after || byRecording(after, extension) < 0)
    if (!next) return { to: day, fee: 0 }
    const { to, fee } = follow(next.movedTo, next)
    return { to, fee: fee + next.amount }
  }

  const arrivals = new Map()
  for (const extension of extensions) {
    const { to } = follow(extension.movedTo, extension)
    const due = slotOn(extension.dueOn)
    // An extension lapses with its due, as when new terms replace that.
    const isReplaced = due && oneOffDayOf(due.terms) && !oneOffDayOf(termsOn(record, to))
    if ((due || movesFallenDue(extension, record)) && !isReplaced) arrivals.set(to, emptySlotOn(record, to))
  }
  return { follow, arrivals, movesAny: beforeFalling.size > 0 }
}
