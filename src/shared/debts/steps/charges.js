// The steps that add estimated charges.
import { daysBetween } from '../../calendar.js'
import { MAX_CENTAVOS } from '../../money.js'
import { percentOf } from '../rate.js'
import { aheadWith, hasNothingComing, sumWhere } from '../state.js'
import { DAYS_A_MONTH } from '../terms.js'
import { keepDuesWithinBalance } from './dues.js'

/** Adds an estimate, or the borrower's correction of it. A corrected run has its whole amount on its first day. */
function charge (state, estimate, correction, day) {
  const corrected = correction && (correction.until && correction.day !== day ? 0 : correction.amount)
  const amount = Math.min(corrected ?? estimate, Math.max(0, MAX_CENTAVOS - state.balance))
  state.balance += amount
  return { amount, estimate, correction }
}

function lateChargeADay ({ terms: { late }, balance, lateCharges, arrears }) {
  const base = late.of === 'balance' ? balance - lateCharges : arrears
  if (late.percentADay) return percentOf(base, late.percentADay)
  if (late.percentAMonth) return percentOf(base, late.percentAMonth, 1, DAYS_A_MONTH)
  return late.amountADay ?? 0
}

/** The late charges of the days up to `day`. Nothing else happens in them, so each day costs the same. */
export function chargeLate (state, { day }) {
  const { correctionOf, record } = state.schedule
  const wasJustMissed = state.unpaid[state.unpaid.length - 1].day === state.day
  const days = daysBetween(state.day > record.trackedSince ? state.day : record.trackedSince, day)
  const feeDue = wasJustMissed && state.day >= record.trackedSince ? state.terms.late.fee ?? 0 : 0
  const dailyDue = lateChargeADay(state) * days

  const lateFee = charge(state, feeDue, feeDue ? correctionOf('lateFee', day) : undefined, day)
  const lateCharge = charge(state, dailyDue, correctionOf('lateCharge', day), day)
  state.day = day
  state.lateCharges += lateFee.amount + lateCharge.amount
  state.lateCharged += lateFee.amount + lateCharge.amount
  state.outcome = { lateFee, lateCharge }
}

/** What was paid ahead with a due still bears its interest. Unbilled purchases and parts to come bear none. */
function baseShift (state, day, dueOn) {
  const interestFree = sumWhere(state.unbilled, purchase => purchase.isPart || purchase.day > day)
  return (aheadWith(state, dueOn)?.bearing ?? 0) - interestFree
}

export function chargeInterest (state, { day, terms, share, isMonthly, dueOn, waivedWhileMet }) {
  state.position++
  state.day = day
  if (state.balance <= 0 || (waivedWhileMet && state.arrears === 0)) return

  const shift = hasNothingComing(state) ? 0 : baseShift(state, day, dueOn)
  const base = Math.max(0, state.balance - state.lateCharges + shift)
  const estimate = percentOf(base, terms.monthlyRatePct, share[0], share[1])
  state.outcome = charge(state, estimate, state.schedule.correctionOf('interest', day, isMonthly), day)
  state.interestCharged += state.outcome.amount
  state.interestSinceDue += state.outcome.amount
  if (state.wholeDueOn) keepDuesWithinBalance(state)
}
