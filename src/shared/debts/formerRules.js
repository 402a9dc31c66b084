// How entries with no `rules` reach the dues, so that they keep the balance that they were stored with.
import { cached } from '../cached.js'
import { addDays, monthOf } from '../calendar.js'
import { nextUncoveredDue } from './forecast.js'
import { followsCurrentRules } from './records.js'
import { aheadWith } from './state.js'
import { bearsInterest, isMonthly, termsHistory } from './terms.js'

const formerPaymentsIn = cached(recorded =>
  recorded.filter(({ kind, record }) => kind === 'payment' && !followsCurrentRules(record)).map(({ record }) => record))

/** A coming due is open until its instalment is paid, even if extensions left it nothing to ask. */
function oldestOpenDay (state) {
  if (state.unpaid.length > 0) return state.unpaid[0].day
  const uncovered = nextUncoveredDue(state)?.day
  if (!uncovered) return undefined
  const isOpen = ({ day, instalment, extended }) => !extended && aheadWith(state, day).paid < instalment
  return state.schedule.slots.firstFrom(addDays(state.day, 1), slot => isOpen(slot) || slot.day === uncovered).day
}

/** The due of a payment that names none. */
export function dueMeantFormerly (state, paidOn) {
  const { slots, record } = state.schedule
  if (paidOn >= record.trackedSince) return oldestOpenDay(state)
  return slots.firstFrom(isMonthly(state.terms) ? `${monthOf(paidOn)}-01` : paidOn, slots.stays)?.day
}

/** For each payment that went out of turn, the older dues that later payments name. */
const olderDuesPaidLater = cached(recorded => {
  const older = new Map()
  const namedLater = []
  let earliest
  for (const payment of formerPaymentsIn(recorded).filter(({ dueOn }) => dueOn).reverse()) {
    if (earliest < payment.dueOn) older.set(payment, namedLater.filter(day => day < payment.dueOn))
    else earliest = payment.dueOn
    namedLater.push(payment.dueOn)
  }
  return older
})

/** A payment leaves the oldest open due alone when a later one of the `recorded` entries is for that. */
export function leavesOlderDue (state, payment, recorded) {
  const paidLater = olderDuesPaidLater(recorded).get(payment)
  return paidLater !== undefined && paidLater.map(state.schedule.slots.dayNamed).includes(oldestOpenDay(state))
}

/** Covering a due would send a later payment that names none on to the next due, where it would bear interest. */
export function statementCoversDues (statement, debt, recorded) {
  if (followsCurrentRules(statement) || followsCurrentRules(debt) || !termsHistory(debt).some(bearsInterest)) return true
  return !formerPaymentsIn(recorded).some(({ dueOn, paidOn }) => !dueOn && paidOn >= debt.trackedSince)
}
