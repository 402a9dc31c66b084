// The steps that add estimated charges. Each returns `{ amount, estimate, correction }`, or nothing if none falls.
import { MAX_CENTAVOS } from '../../money.js'
import { percentOf } from '../rate.js'
import { aheadWith, hasNothingComing, sumWhere } from '../state.js'
import { DAYS_A_MONTH } from '../terms.js'
import { keepDuesWithinBalance } from './arrears.js'

/** Adds an estimate, or the borrower's correction of it. A corrected run has its whole amount on its first day. */
function charge (state, event, estimate) {
  const correction = state.schedule.correctionOf(event)
  const corrected = correction?.until && correction.day !== event.day ? 0 : correction?.amount
  const amount = Math.min(corrected ?? estimate, Math.max(0, MAX_CENTAVOS - state.balance))
  state.balance += amount
  return { amount, estimate, correction }
}

function chargeLate (state, event, estimate) {
  state.day = event.day
  if (!estimate) return undefined
  const late = charge(state, event, estimate)
  state.lateCharges += late.amount
  state.lateCharged += late.amount
  return late
}

function lateChargeADay ({ terms: { late }, balance, lateCharges, arrears }) {
  const base = late.of === 'balance' ? balance - lateCharges : arrears
  if (late.percentADay) return percentOf(base, late.percentADay)
  if (late.percentAMonth) return percentOf(base, late.percentAMonth, 1, DAYS_A_MONTH)
  return late.amountADay ?? 0
}

export const chargeLateFee = (state, event) => chargeLate(state, event, state.terms.late.fee)

/** Nothing else happens in the event's `days`, so each of them costs the same. */
export const chargeLateDays = (state, event) => chargeLate(state, event, lateChargeADay(state) * event.days)

/** What was paid ahead with a due still bears its interest. Late charges, unbilled purchases and parts bear none. */
function interestBase (state, dueOn) {
  const owed = state.balance - state.lateCharges
  if (hasNothingComing(state)) return owed
  const interestFree = sumWhere(state.unbilled, purchase => purchase.isPart || purchase.day > state.day)
  return Math.max(0, owed + aheadWith(state, dueOn).bearing - interestFree)
}

export function chargeInterest (state, event) {
  const { day, terms, share, dueOn, waivedWhileMet } = event
  state.day = day
  if (state.balance <= 0 || (waivedWhileMet && state.arrears === 0)) return undefined

  const estimate = percentOf(interestBase(state, dueOn), terms.monthlyRatePct, share[0], share[1])
  const interest = charge(state, event, estimate)
  state.interestCharged += interest.amount
  keepDuesWithinBalance(state)
  return interest
}
