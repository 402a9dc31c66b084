// The dues that a debt's terms give, before anything moves or changes one.
import { addMonths, monthOf } from '../../calendar.js'
import { groupBy } from '../../groups.js'
import { latestOf } from '../days.js'
import {
  firstPayableDay, instalmentOf, isMonthly, listedDuesOf, repeats, scheduledDaysIn, termsApplyOn, termsHistory
} from '../terms.js'
import { addSlot, slotOf, withSlots } from './slot.js'

/** A last date that had already passed when it was first entered is due at once, not overdue. */
function listedSlots (history, firstDay) {
  const slots = []
  let agreedEnd
  let endsOn
  for (const terms of history) {
    const dues = listedDuesOf(terms)
    const last = dues.pop()
    if (last && last.day !== agreedEnd) endsOn = latestOf([last.day, firstDay, terms.since])
    agreedEnd = last?.day
    for (const { day, amount } of dues) slots.push(slotOf(day, terms, amount))
    if (last) slots.push(slotOf(endsOn, terms, last.amount, true))
  }
  return slots.filter(({ day, terms }) => termsApplyOn(terms, day))
}

function repeatingSlotsIn (month, repeating, firstPayable) {
  const slots = []
  repeating.forEach(terms => {
    // A new due day starts next month when this month's due has already fallen.
    if (slots.some(slot => isMonthly(slot.terms)) && isMonthly(terms)) return
    const instalment = instalmentOf(terms)
    scheduledDaysIn(month, terms).forEach(day => {
      if (day >= firstPayable && termsApplyOn(terms, day)) addSlot(slots, slotOf(day, terms, instalment))
    })
  })
  return slots
}

/**
 * `listed` are the slots of lists and one-off loans. `inMonth(month)`, `on(day)` and `around(day)`, which takes in the
 * months on either side, find the repeating ones too.
 */
export function agreedSlotsOf (record, firstDay) {
  const history = termsHistory(record)
  const repeating = history.filter(repeats)
  const firstPayable = firstPayableDay(record)
  const listed = listedSlots(history, firstDay)
  const listedByMonth = groupBy(listed, slot => monthOf(slot.day))

  const inMonth = month => withSlots(repeatingSlotsIn(month, repeating, firstPayable), listedByMonth.get(month))
  const on = day => inMonth(monthOf(day)).find(slot => slot.day === day)
  const around = day => [-1, 0, 1].flatMap(count => inMonth(addMonths(monthOf(day), count)))
  return { listed, inMonth, on, around }
}
