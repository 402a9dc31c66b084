// A debt's state, and the sums that several steps read from it.
import { addDays } from '../calendar.js'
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
 */
export function openingState (schedule) {
  const { record, slots } = schedule
  const eve = addDays(slots.firstDay, -1)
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
    lateCharged: 0,
    deducted: 0
  }
}

/**
 * A run is a caller's own copy of a state, to step. Copies share their lists, so a step replaces a list to change it.
 * The fields are written out because a spread doubles a roadmap's time.
 */
export const startRun = state => ({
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
  lateCharged: state.lateCharged,
  deducted: state.deducted
})

/** The dues that have fallen and the late charges: all that should have been paid by the end of the state's day. */
export const payableNow = state => state.arrears + state.lateCharges
export const chargedSoFar = state => state.interestCharged + state.lateCharged

const NOTHING_AHEAD = { paid: 0, bearing: 0 }
export const aheadWith = (state, day) => state.ahead.find(early => early.day === day) ?? NOTHING_AHEAD

export const sumWhere = (items, counts) => sumBy(items.filter(counts), item => item.amount)

/** Most debts on most days have nothing set against a coming due, which spares the steps their sums. */
export const hasNothingComing = state => state.ahead.length + state.unbilled.length + state.extended.length === 0

/** The slot that fell on the state's own day, if one did. */
export function slotOfDay ({ schedule, position, day }) {
  const latest = schedule.eventAt(position - 1)
  return latest?.kind === 'due' && latest.day === day ? latest : undefined
}
