// Extensions, changed dues and recorded deductions name a due by its day, so they follow when an edit moves that day.
import { addDays, daysBetween } from '../calendar.js'
import { dueChange, entryChange } from './changes.js'
import { DAYS_TO_NOTE_DEDUCTION } from './paying.js'
import { paysFee } from './posting.js'
import { agreedSlotsOf } from './schedule/agreedSlots.js'

const agreedDuesOf = ({ record, state }) => agreedSlotsOf(record, state.schedule.slots.firstDay)

/** Gives a function from a due's day to the new days that may stand for it, nearest first: none if it is still a due. */
function successorsOf (debt, edited) {
  const [before, after] = [debt, edited].map(agreedDuesOf)
  const isNew = day => !before.on(day) && day >= edited.state.schedule.slots.firstDay
  return (dueOn, near = dueOn) => {
    if (!before.on(dueOn) || after.on(dueOn)) return []
    const distanceTo = day => Math.abs(daysBetween(day, near))
    const days = [...after.listed, ...after.around(near)].map(({ day }) => day)
    return days.filter(isNew).sort((left, right) => distanceTo(left) - distanceTo(right))
  }
}

/** The payments that stand in for the deduction of the due that they name. */
const recordedDeductions = ({ payments }) =>
  payments.filter(({ record, fromPay, covers }) => fromPay && record?.dueOn && !paysFee(record) && covers.dues.length === 1)

/** The changes that keep the entries of `debt` with their dues once it is `edited`. */
export function namedDueChanges (debt, edited, now) {
  const newDaysFor = successorsOf(debt, edited)
  const changes = []

  for (const { id, dueOn, movedTo } of debt.sources.adjustments.filter(({ kind }) => kind === 'extension')) {
    const newDay = newDaysFor(dueOn).find(day => day < movedTo)
    if (newDay) changes.push(entryChange(debt, 'adjustments', { id, dueOn: newDay }, now))
  }
  for (const { id, dueOn, amount, movedTo, notDeducted } of debt.sources.dueChanges) {
    const [scheduledOn] = newDaysFor(dueOn)
    if (!scheduledOn) continue
    changes.push({ collection: 'dueChanges', id, deleted: true })
    changes.push(dueChange(debt, { scheduledOn }, { amount, movedTo, notDeducted }))
  }
  for (const { key: id, day: paidOn, dueOn } of recordedDeductions(debt)) {
    const newDay = newDaysFor(dueOn, paidOn).find(day => day >= addDays(paidOn, -DAYS_TO_NOTE_DEDUCTION))
    if (!newDay) continue
    changes.push(entryChange(debt, 'payments', { id, dueOn: newDay, paidOn: newDay < paidOn ? newDay : paidOn }, now))
  }
  return changes
}
