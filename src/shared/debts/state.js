// A debt's state, and the sums that several steps read from it.
import { sumBy } from '../money.js'
import { termsOn } from './terms.js'

/**
 * @typedef {object} State Where a debt stands. Once handed out it never changes, so any forecast may start from it.
 * @property {import('./schedule.js').Schedule} schedule
 * @property {number} position How many of the schedule's events have happened.
 * @property {string} day
 * @property {object} terms Those of that day.
 * @property {number} balance All that is owed, late charges included. It is below 0 when overpaid.
 * @property {number} lateCharges Those still unpaid.
 * @property {{ day: string, left: number, asksAll: boolean }[]} unpaid Fallen dues with something left, oldest first.
 * @property {number} arrears The sum of what is left of them.
 * @property {{ day: string, paid: number, bearing: number }[]} ahead What was paid with each coming due, and how much of
 *   that still bears the due's interest.
 * @property {{ day: string, amount: number, isPart: boolean }[]} unbilled Purchases and parts, by their due.
 * @property {{ day: string, amount: number, asksAll: boolean }[]} extended What extensions moved to a coming day.
 * @property {string} [wholeDueOn] A fallen due that is always the whole balance.
 * @property {boolean} paysEachDue Each due is paid as it falls, as a list of coming dues supposes.
 * @property {number} interestCharged So far. `lateCharged` and `deducted` (from pay) are running sums too.
 * @property {number} interestSinceDue What was charged since the last due that asked for something.
 * @property {object} [lastDue] The latest due as it fell:
 *   `{ day, amount, paid, left, instalment, fromPay, interest, slot }`.
 * @property {object} [outcome] What the latest step charged or covered, for the history.
 */
export function openingState (schedule) {
  const { record, eve } = schedule
  return {
    schedule,
    position: 0,
    day: eve,
    terms: termsOn(record, eve),
    balance: record.openingBalance,
    lateCharges: 0,
    unpaid: [],
    arrears: 0,
    ahead: [],
    unbilled: [],
    extended: [],
    wholeDueOn: undefined,
    paysEachDue: false,
    interestCharged: 0,
    interestSinceDue: 0,
    lateCharged: 0,
    deducted: 0,
    lastDue: undefined,
    outcome: undefined
  }
}

/** Written out, because a spread of so many fields takes several times as long, and a roadmap makes thousands. */
export const copyOf = state => ({
  schedule: state.schedule,
  position: state.position,
  day: state.day,
  terms: state.terms,
  balance: state.balance,
  lateCharges: state.lateCharges,
  unpaid: state.unpaid,
  arrears: state.arrears,
  ahead: state.ahead,
  unbilled: state.unbilled,
  extended: state.extended,
  wholeDueOn: state.wholeDueOn,
  paysEachDue: state.paysEachDue,
  interestCharged: state.interestCharged,
  interestSinceDue: state.interestSinceDue,
  lateCharged: state.lateCharged,
  deducted: state.deducted,
  lastDue: state.lastDue,
  outcome: state.outcome
})

export const notYetDue = state => Math.max(0, state.balance - state.lateCharges - state.arrears)
export const aheadWith = (state, day) => state.ahead.find(early => early.day === day)
export const sumWhere = (items, counts) => sumBy(items.filter(counts), item => item.amount)

/** Most debts on most days have nothing set against a coming due, which spares the steps their sums. */
export const hasNothingComing = state => state.ahead.length + state.unbilled.length + state.extended.length === 0
