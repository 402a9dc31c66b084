// A position is where a debt stands on one day, as plain data: all that a roadmap needs, and what a saved plan freezes.
import { cached } from '../cached.js'
import { addMonths, dayInMonth, monthOf } from '../calendar.js'
import { upcomingDues } from '../debts/dues.js'
import { monthlyInterest } from '../debts/rate.js'
import { instalmentOf, instalmentsPerMonth, scheduledDaysIn } from '../debts/terms.js'

/** How many dues the first `months` months of a projection hold. */
export function duesWithin (terms, months) {
  const [dues, perMonths] = instalmentsPerMonth(terms)
  return Math.ceil(months * dues / perMonths)
}

/** A schedule's due days after `day`, without end. */
export function * dueDaysAfter (terms, day) {
  for (let month = monthOf(day); ; month = addMonths(month, 1)) {
    for (const dueDay of scheduledDaysIn(month, terms).sort()) if (dueDay > day) yield dueDay
  }
}

/** The next uncovered due, and the interest that falls until the end of the month that it starts. */
function readFirstMonth (debt) {
  const count = debt.dueInFull ? 1 : duesWithin(debt, 1)
  const dues = debt.unpaidDues.filter(due => due.day >= debt.today)
  let interest = 0
  for (const due of upcomingDues(debt)) {
    if (dues.length >= count) break
    interest += due.interest
    if (due.left > 0) dues.push(due)
  }
  return { due: dues[0], interest }
}

function firstDueOf (debt) {
  const { due, interest } = readFirstMonth(debt)
  if (due) {
    // A last due asks for less than the instalment, and the difference is free for other debts.
    const unused = debt.dueInFull ? 0 : Math.max(0, instalmentOf(debt) - due.amount)
    return { day: due.day, left: due.left + unused, interest }
  }
  const thisMonth = dayInMonth(monthOf(debt.today), debt.dueDay)
  return {
    day: thisMonth > debt.today ? thisMonth : dayInMonth(addMonths(monthOf(debt.today), 1), debt.dueDay),
    left: 0,
    interest: monthlyInterest(debt.balance - debt.overdueAmount, debt.monthlyRatePct)
  }
}

export const positionOf = cached(debt => ({
  debtId: debt.id,
  day: debt.today,
  balance: debt.balance,
  overdue: debt.overdueAmount,
  monthlyRatePct: debt.monthlyRatePct,
  minPayment: debt.minPayment,
  dueDay: debt.dueDay,
  // With no instalment there are no dues, so whatever the plan sends goes monthly.
  ...(debt.schedule && instalmentOf(debt) > 0 && { schedule: debt.schedule }),
  firstDue: firstDueOf(debt)
}))
