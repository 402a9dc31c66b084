// The dues that a debt's terms give, before anything moves or changes one.
import { monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { byDay, latestOf } from './days.js'
import {
  firstPayableDay, frequencyOf, instalmentOf, listedDuesOf, repeats, scheduledDaysIn, termsApplyOn, termsHistory
} from './terms.js'

/**
 * @typedef {object} Slot A due before it falls, when its amount still depends on what will be owed.
 * @property {'due'} kind
 * @property {string} day
 * @property {string} scheduledOn The day that the terms give it, which differs once its date is changed.
 * @property {object} terms
 * @property {number} count How many dues of the terms it stands for: 0 if it only takes in an extended one.
 * @property {number} instalment
 * @property {boolean} asksAll It asks for all that is billed.
 * @property {number} [stated] Its amount, where the borrower or a statement gave one.
 * @property {boolean} fromPay
 * @property {{ to: string, fee: number }} [extended] Where it was moved before it fell.
 */
export function slotOf (day, terms, instalment, asksAll = instalment === Infinity) {
  return { kind: 'due', day, scheduledOn: day, terms, count: 1, instalment, asksAll, fromPay: terms.fromPay === true }
}

/** A last date that had already passed when it was entered is due at once, not overdue. */
function listedSlots (history, firstDay) {
  let previous
  return history.flatMap(terms => {
    const dues = listedDuesOf(terms)
    const last = dues.pop()
    const isSameEnd = last && previous?.agreed === last.day
    if (!isSameEnd) previous = last && { agreed: last.day, day: latestOf([last.day, firstDay, terms.since]) }
    const slots = dues.map(({ day, amount }) => slotOf(day, terms, amount))
    if (last) slots.push(slotOf(previous.day, terms, last.amount, true))
    return slots.filter(({ day }) => termsApplyOn(terms, day))
  })
}

const isMonthly = terms => frequencyOf(terms) === 'month'

function repeatingSlotsIn (month, repeating, firstPayable) {
  const slots = []
  repeating.forEach(terms => {
    // A new due day starts next month when this month's due has already fallen.
    if (slots.some(slot => isMonthly(slot.terms)) && isMonthly(terms)) return
    const instalment = instalmentOf(terms)
    scheduledDaysIn(month, terms).forEach(day => {
      if (termsApplyOn(terms, day)) slots.push(slotOf(day, terms, instalment))
    })
  })
  return slots[0]?.day < firstPayable ? slots.filter(({ day }) => day >= firstPayable) : slots
}

/** `listed` are the slots of lists and one-off loans. `agreedIn(month)` gives those and the repeating ones, in order. */
export function agreedSlotsOf (record, firstDay) {
  const history = termsHistory(record)
  const repeating = history.filter(repeats)
  const firstPayable = firstPayableDay(record)
  const listed = listedSlots(history, firstDay)
  const listedByMonth = groupBy(listed, slot => monthOf(slot.day))

  function agreedIn (month) {
    const slots = repeatingSlotsIn(month, repeating, firstPayable)
    return listedByMonth.has(month) ? [...slots, ...listedByMonth.get(month)].sort(byDay) : slots
  }

  return { listed, agreedIn }
}
