// A position is where a debt stands on one day, as plain data: all that a roadmap needs, and what a saved plan freezes.
import { cached } from '../cached.js'
import { addDays, addMonths, dayInMonth, monthOf } from '../calendar.js'
import { usualDueOn } from '../debts/dueCalendar.js'
import { frequencyOf, instalmentOf, monthlyDayAfter, scheduledDaysIn, termsOf } from '../debts/terms.js'

/** A schedule's due days after `day`, without end. */
export function * dueDaysAfter (terms, day) {
  for (let month = monthOf(day); ; month = addMonths(month, 1)) {
    for (const dueDay of scheduledDaysIn(month, terms)) if (dueDay > day) yield dueDay
  }
}

/** Not capped at the balance: what a last due leaves of its instalment is free for other debts. */
function leftOn ({ day, instalment }, { ledger: { book }, balance, overdueAmount }) {
  const fallen = book.fallen.get(day)
  if (fallen && fallen.left < balance - overdueAmount) return fallen.left
  return instalment === Infinity ? balance : Math.max(0, instalment - (fallen ?? book.paidAhead(day)).paid)
}

/** The next uncovered due. With none, whatever the plan sends goes on the due day. */
function firstDueOf (debt) {
  const { today, unpaidDues } = debt
  for (const slot of debt.ledger.schedule.slotsFrom(today)) {
    const left = leftOn(slot, debt)
    if (slot.day === today ? unpaidDues.at(-1)?.day === today : left > 0) return { day: slot.day, left }
  }
  const paidToday = debt.payments.some(({ day }) => day === today)
  return { day: monthlyDayAfter(paidToday ? today : addDays(today, -1), debt.dueDay), left: 0 }
}

/** What was put on a tab after today's due had fallen waits for the next one. */
function dueForTheRest ({ ledger, balance, overdueAmount }, firstDue) {
  const rest = balance - overdueAmount - firstDue.left
  const next = ledger.schedule.slotsFrom(addDays(firstDue.day, 1)).next().value
  return rest > 0 && next ? [{ day: next.day, left: rest }] : []
}

/** Later dues that are not as the terms say, since they were paid early, moved, or replaced by new terms. */
function unusualDuesOf (debt, terms, firstDue) {
  if (debt.dueInFull) return dueForTheRest(debt, firstDue)
  const { schedule, book } = debt.ledger
  const moved = debt.sources.adjustments.flatMap(({ kind, dueOn, movedTo }) => (kind === 'extension' ? [dueOn, movedTo] : []))
  const days = new Set([...book.ahead.keys(), ...moved, ...scheduledDaysIn(monthOf(firstDue.day), terms)])
  return [...days].filter(day => day > firstDue.day).flatMap(day => {
    const slot = schedule.slotsFrom(day).next().value
    const left = slot?.day === day ? leftOn(slot, debt) : 0
    return left === usualDueOn(day, terms) ? [] : [{ day, left }]
  })
}

/** The next interest day, and the early payments on which interest is still to fall. */
function comingInterestOf ({ today, firstDueOn = today, monthlyRatePct, ledger: { schedule, book } }) {
  if (Number(monthlyRatePct) === 0) return {}
  const lastUnusual = [today, firstDueOn, ...book.ahead.keys()].sort().at(-1)
  const events = [...schedule.eventsBetween(addDays(today, 1), dayInMonth(addMonths(monthOf(lastUnusual), 2), 31))].filter(event => event.ratePct)
  const paidEarly = events.map(({ day, dueOn }) => ({ day, amount: book.paidAhead(dueOn).interestBase }))
  return { interestFrom: events[0]?.day, paidEarly: paidEarly.filter(({ amount }) => amount > 0) }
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
    firstDue,
    unusualDues: unusualDuesOf(debt, terms, firstDue),
    ...comingInterestOf(debt)
  }
})
