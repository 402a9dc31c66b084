// A position is where a debt stands on one day, as plain data: all that a roadmap needs, and what a saved plan freezes.
import { cached } from '../cached.js'
import { addDays, addMonths, monthOf } from '../calendar.js'
import { usualDueOn } from '../debts/dueCalendar.js'
import { remainingDues } from '../debts/dues.js'
import { frequencyOf, instalmentOf, monthlyDayAfter, scheduledDaysIn, termsOf } from '../debts/terms.js'

/** A schedule's due days after `day`, without end. */
export function * dueDaysAfter (terms, day) {
  for (let month = monthOf(day); ; month = addMonths(month, 1)) {
    for (const dueDay of scheduledDaysIn(month, terms)) if (dueDay > day) yield dueDay
  }
}

function firstDueOf (debt) {
  const [{ day, left } = { day: monthlyDayAfter(addDays(debt.today, -1), debt.dueDay), left: 0 }] = remainingDues(debt)
  return { day, left }
}

/** Where a loan of `balance` stood on the `day` it was taken, with nothing to pay before `payableFrom`. */
export function openingPosition (terms, balance, day, payableFrom) {
  const eve = addDays(payableFrom, -1)
  const firstDay = frequencyOf(terms) === 'once' ? terms.schedule.dueOn : dueDaysAfter(terms, eve).next().value
  const firstDue = { day: firstDay, left: usualDueOn(firstDay, terms) }
  const interestFrom = monthlyDayAfter(eve > day ? eve : day, terms.dueDay)
  return { debtId: 'loan', day, balance, overdue: 0, ...termsOf(terms), firstDue, interestFrom }
}

export const positionOf = cached(debt => {
  const { schedule, ...monthly } = termsOf(debt)
  // With no instalment there are no dues, so whatever the plan sends goes monthly.
  const terms = schedule && instalmentOf(debt) > 0 ? { ...monthly, schedule } : monthly
  const firstDue = firstDueOf(debt)
  return {
    debtId: debt.id,
    day: debt.today,
    balance: debt.balance,
    overdue: debt.overdueAmount,
    ...terms,
    firstDue
  }
})
