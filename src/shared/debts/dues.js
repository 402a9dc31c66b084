// Dues as the rest of the app reads them.
import { daysBetween } from '../calendar.js'
import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'
import { advance, comingDues, keptUp } from './forecast.js'
import { chargedSoFar, payableNow } from './state.js'

/**
 * @typedef {object} Due
 * @property {string} debtId
 * @property {string} day
 * @property {string} scheduledOn The day that the terms give it.
 * @property {number} amount
 * @property {number} paid
 * @property {number} left
 * @property {'covered'|'overdue'|'partlyPaid'|'upcoming'} state
 * @property {number} daysOverdue
 * @property {boolean} [onTime] Left out while it is still to come, and when something other than payments covered it.
 * @property {boolean} fromPay It is deducted from pay, so it needs no cash and no reminder.
 * @property {boolean} isEstimate Its amount is our percentage of the balance, not the lender's own figure.
 * @property {boolean} wasExtended The rest of it went to a later day.
 * @property {number} interest For a coming due, what falls since the due before.
 */

function stateOf (day, paid, left, today) {
  if (left === 0) return 'covered'
  if (day < today) return 'overdue'
  return paid > 0 ? 'partlyPaid' : 'upcoming'
}

/** @returns {Due} */
function describeDue ({ day, amount, paid, left, slot }, { id, today }, interest = 0) {
  const state = stateOf(day, paid, left, today)
  return {
    debtId: id,
    day,
    scheduledOn: slot.scheduledOn,
    amount,
    paid,
    left,
    state,
    daysOverdue: state === 'overdue' ? daysBetween(day, today) : 0,
    onTime: state === 'covered' || undefined,
    fromPay: slot.fromPay,
    isEstimate: slot.stated === undefined && slot.terms.schedule?.percent !== undefined,
    wasExtended: false,
    interest
  }
}

/** A due that has fallen, as the ledger left it. */
function describePastDue ({ day, slot, amount, paid, wasExtended = false }, left, debt) {
  const due = describeDue({ day, slot, amount, paid: Math.min(paid, amount), left }, debt)
  if (wasExtended || paid < amount) due.onTime = undefined
  if (due.state === 'overdue' || debt.lateDays.has(day)) due.onTime = false
  due.wasExtended = wasExtended
  return due
}

export const unpaidDuesOf = debt =>
  debt.state.unpaid.map(({ day, left }) => describePastDue(debt.fallenDues.get(day), left, debt))

/** The dues that have fallen, today's included, or those of them from one day to another. */
export function pastDues (debt, from = '', to = debt.today) {
  const unpaid = new Map(debt.unpaidDues.map(due => [due.day, due]))
  return [...debt.fallenDues.values()]
    .filter(({ day, amount }) => day >= from && day <= to && (amount > 0 || unpaid.has(day)))
    .map(due => unpaid.get(due.day) ?? describePastDue(due, 0, debt))
}

/** The dues after today, if what is overdue is paid today and each due on its day. */
export const upcomingDues = (debt, until) =>
  comingDues(debt.state, until, (due, interest) => describeDue(due, debt, interest))

/** Every due from today on that has something left. */
export const remainingDues = debt =>
  [...debt.unpaidDues.filter(({ day }) => day === debt.today), ...upcomingDues(debt)].filter(({ left }) => left > 0)

/** The first `count` dues with something left, oldest first. */
export function uncoveredDues (debt, count) {
  const dues = debt.unpaidDues.slice(0, count)
  if (dues.length === count) return dues
  for (const due of upcomingDues(debt)) {
    if (due.left > 0 && dues.push(due) === count) break
  }
  return dues
}

/** A debt's dues from one day to another, both included. Archiving drops the unpaid dues from that day on. */
export function duesBetween (debt, from, to) {
  const dues = from > debt.today ? [] : pastDues(debt, from, to)
  if (to > debt.today) {
    for (const due of upcomingDues(debt, to)) if (due.day >= from) dues.push(due)
  }
  return debt.archivedOn ? dues.filter(({ day, paid }) => day < debt.archivedOn || paid > 0) : dues
}

/** The due of one day, even if the borrower set it to nothing and so no list of dues has it. */
export function dueOfDay (debt, day) {
  const [due] = duesBetween(debt, day, day)
  if (due) return due
  const slot = debt.state.schedule.slots.firstFrom(day)
  const isSkipped = slot?.day === day && slot.stated === 0
  return isSkipped ? describeDue({ day, amount: 0, paid: 0, left: 0, slot }, debt) : undefined
}

/** A due that is always the whole balance grows with later charges. Only those dated in its period count there. */
function withChargesIn (period, due, { state, entries }) {
  if (due.day !== state.wholeDueOn) return due
  const charges = entries.filter(({ kind, postedOn }) => kind !== 'opening' && postedOn > due.day && postedOn <= period.end)
  return { ...due, amount: due.amount + sumBy(charges, ({ change }) => Math.max(0, change)) }
}

/** The dues that a period's room counts. In the period in which a debt was added, its earlier dues count too, as paid. */
export function minimumsIn (debt, period) {
  const dues = duesBetween(debt, period.start, period.end).map(due => withChargesIn(period, due, debt))
  if (!periodHolds(period, debt.trackedSince)) return dues

  const { slots } = debt.state.schedule
  const earlier = []
  for (const slot of slots.from(period.start)) {
    if (slot.day >= slots.firstDay) break
    // What a tab paid in full came to before it was added is not known.
    const instalment = Number.isFinite(slot.instalment) ? slot.instalment : 0
    const amount = Math.min(instalment, Math.max(debt.originalAmount, debt.openingBalance))
    const due = describeDue({ day: slot.day, amount, paid: amount, left: 0, slot }, debt)
    if (amount > 0) earlier.push({ ...due, onTime: undefined })
  }
  return [...earlier, ...dues]
}

/** What is overdue and what falls due up to a day, without what comes out of pay. */
export function needUntil (debt, lastDay) {
  return payableNow(debt.state) + sumBy(upcomingDues(debt, lastDay), ({ left, fromPay }) => (fromPay ? 0 : left))
}

/** How much more is charged by `payday` if nothing is paid until then. It is unknown when the late charges are. */
export function costOfWaiting ({ state }, payday) {
  if (!state.terms.late) return undefined
  return chargedSoFar(advance(state, payday)) - chargedSoFar(advance(keptUp(state), payday))
}

/** What the borrower handed over in a period: not what came out of pay, nor what another loan paid. */
export const cashPaidIn = (debt, period) =>
  sumBy(debt.payments, ({ day, amount, fromPay, paidBy }) => (periodHolds(period, day) && !fromPay && !paidBy ? amount : 0))
