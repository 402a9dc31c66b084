// The dues to which a statement's minimum, or the borrower, gave another amount or date.
import { daysBetween } from '../../calendar.js'
import { byRecording } from '../timeline.js'
import { emptySlotOn } from './slot.js'

// A statement's minimum belongs to a due of the terms when one is this near its date.
const NEAR_DAYS = 15

/** The agreed day of the due that a statement's minimum is for, or else the day that the statement gives. */
function dueOfMinimum ({ day, minimumDueOn }, agreed) {
  const around = agreed.around(minimumDueOn ?? day).map(slot => slot.day)
  if (!minimumDueOn) return around.find(due => due > day)

  const distanceTo = due => Math.abs(daysBetween(due, minimumDueOn))
  const near = around.filter(due => due >= day && distanceTo(due) <= NEAR_DAYS)
  return near.sort((left, right) => distanceTo(left) - distanceTo(right))[0] ?? minimumDueOn
}

function minimumsAsChanges (statements, agreed) {
  return statements.filter(({ minimum }) => minimum !== undefined).map(statement => {
    const { minimum: amount, minimumDueOn: movedTo } = statement
    return { ...statement, dueOn: dueOfMinimum(statement, agreed), amount, movedTo }
  }).filter(({ dueOn }) => dueOn)
}

/** `changed` has each changed Slot by its agreed day. `dayOfMinimum(statement)` is when that minimum now falls. */
export function changedSlotsOf (record, { statements, dueChanges }, agreed) {
  const minimums = minimumsAsChanges(statements, agreed)
  const changed = new Map()
  for (const change of [...minimums, ...dueChanges].sort(byRecording)) {
    const { dueOn, amount, movedTo, notDeducted } = change
    // A statement may ask for a minimum on a day of its own. Any other change lapses with its due.
    const slot = changed.get(dueOn) ?? agreed.on(dueOn) ?? (minimums.includes(change) && emptySlotOn(record, dueOn))
    if (!slot) continue
    const fromPay = slot.terms.fromPay === true && !notDeducted
    changed.set(dueOn, { ...slot, day: movedTo ?? slot.day, stated: amount ?? slot.stated, fromPay })
  }

  const dayOfMinimum = statement => changed.get(minimums.find(({ id }) => id === statement.id)?.dueOn)?.day
  return { changed, dayOfMinimum }
}
