// Dues as the rest of the app reads them: `{ debtId, day, amount, paid, left, state, daysOverdue, onTime, interest }`.
import { daysBetween } from '../calendar.js'
import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'
import { dueFrom } from './dueBook.js'

function stateOf ({ day, left, paid }, today) {
  if (left === 0) return 'covered'
  if (day < today) return 'overdue'
  return paid > 0 ? 'partlyPaid' : 'upcoming'
}

export function describeDue (due, { id, today }, interest = 0) {
  const { day, amount, left, coveredOn } = due
  const state = stateOf(due, today)
  const daysOverdue = state === 'overdue' ? daysBetween(day, today) : 0
  const onTime = left === 0 && coveredOn <= day
  return { debtId: id, day, amount, paid: Math.min(due.paid, amount), left, state, daysOverdue, onTime, interest }
}

/** The dues after today, if each is paid as it falls. `interest` is what falls since the due before. */
export function * upcomingDues (debt) {
  const { schedule, book } = debt.ledger
  const paidAheadUntil = [...book.ahead.keys()].sort().at(-1) ?? ''
  let owed = debt.balance - sumBy(debt.unpaidDues, due => due.left)
  let interest = 0
  for (const event of schedule.eventsAfter(debt.today)) {
    if (owed <= 0 && event.day > paidAheadUntil) return
    if (event.ratePct) {
      const charge = book.interestOn(owed, event)
      interest += charge
      owed += charge
      continue
    }
    const due = dueFrom(event, owed, book.paidAhead(event.day))
    if (due.amount > 0) yield describeDue(due, debt, interest)
    owed -= due.left
    interest = 0
  }
}

/** A debt's dues from one day to another, both included. Archiving drops the unpaid dues from that day on. */
export function duesBetween (debt, from, to) {
  const dues = debt.pastDues.filter(({ day }) => day >= from && day <= to)
  if (to > debt.today) {
    for (const due of upcomingDues(debt)) {
      if (due.day > to) break
      if (due.day >= from) dues.push(due)
    }
  }
  return debt.archivedOn ? dues.filter(({ day, paid }) => day < debt.archivedOn || paid > 0) : dues
}

/** A one-off due grows with later charges. Only those dated in its period count there, so a past period never changes. */
function withRisesIn (period, due, { ledger }) {
  const rises = ledger.book.fallen.get(due.day)?.rises
  if (!rises) return due
  return { ...due, amount: due.amount + sumBy(rises, ({ day, amount }) => (day <= period.end ? amount : 0)) }
}

/** The dues that a period's room counts. In the period in which a debt was added, its earlier dues count too. */
export function minimumsIn (debt, period) {
  const dues = duesBetween(debt, period.start, period.end).map(due => withRisesIn(period, due, debt))
  if (!periodHolds(period, debt.trackedSince)) return dues

  const earlier = []
  for (const { day, instalment } of debt.ledger.schedule.slotsFrom(period.start)) {
    if (day >= debt.trackedSince) break
    // What a tab paid in full came to before it was added is not known.
    const amount = Number.isFinite(instalment) ? Math.min(instalment, Math.max(debt.originalAmount, debt.openingBalance)) : 0
    if (amount > 0) earlier.push(describeDue({ day, amount, paid: amount, left: 0 }, debt))
  }
  return [...earlier, ...dues]
}

/** The first `count` dues with something left, oldest first. */
export function uncoveredDues (debt, count) {
  const dues = debt.unpaidDues.slice(0, count)
  for (const due of upcomingDues(debt)) {
    if (dues.length >= count) break
    if (due.left > 0) dues.push(due)
  }
  return dues
}
