// The steps that add estimated charges.
import { daysBetween } from '../../calendar.js'
import { MAX_CENTAVOS } from '../../money.js'
import { percentOf } from '../rate.js'
import { aheadWith, hasNothingComing, sumWhere } from '../state.js'
import { DAYS_A_MONTH } from '../terms.js'
import { keepDuesWithinBalance } from './dues.js'

/** Adds an estimate, or the borrower's correction of it. A corrected run has its whole amount on its first day. */
function charge (state, kind, estimate, correction) {
  const corrected = correction && (correction.until && correction.day !== state.day ? 0 : correction.amount)
  const amount = Math.min(corrected ?? estimate, Math.max(0, MAX_CENTAVOS - state.balance))
  state.balance += amount
  return { kind, amount, estimate, correction, balance: state.balance }
}

function lateChargeADay ({ terms: { late }, balance, lateCharges, arrears }) {
  const base = late.of === 'balance' ? balance - lateCharges : arrears
  if (late.percentADay) return percentOf(base, late.percentADay)
  if (late.percentAMonth) return percentOf(base, late.percentAMonth, 1, DAYS_A_MONTH)
  return late.amountADay ?? 0
}

/** The late fee and late charges of the days up to `day`. Nothing else happens in them, so each day costs the same. */
export function chargeLate (state, { day }) {
  const { correctionOf, record: { trackedSince } } = state.schedule
  const wasJustMissed = state.unpaid.at(-1).day === state.day && state.day >= trackedSince
  const feeDue = wasJustMissed ? state.terms.late.fee ?? 0 : 0
  const dailyDue = lateChargeADay(state) * daysBetween(state.day > trackedSince ? state.day : trackedSince, day)

  state.day = day
  const fee = charge(state, 'lateFee', feeDue, feeDue > 0 ? correctionOf('lateFee', day) : undefined)
  const daily = charge(state, 'lateCharge', dailyDue, correctionOf('lateCharge', day))
  state.lateCharges += fee.amount + daily.amount
  state.lateCharged += fee.amount + daily.amount
  return [fee, daily]
}

/** What was paid ahead with a due still bears its interest. Late charges, unbilled purchases and parts to come bear none. */
function interestBase (state, dueOn) {
  const owed = state.balance - state.lateCharges
  if (hasNothingComing(state)) return owed
  const interestFree = sumWhere(state.unbilled, purchase => purchase.isPart || purchase.day > state.day)
  return Math.max(0, owed + (aheadWith(state, dueOn)?.bearing ?? 0) - interestFree)
}

export function chargeInterest (state, { day, terms, share, isMonthly, dueOn, waivedWhileMet }) {
  state.position++
  state.day = day
  if (state.balance <= 0 || (waivedWhileMet && state.arrears === 0)) return undefined

  const estimate = percentOf(interestBase(state, dueOn), terms.monthlyRatePct, share[0], share[1])
  const interest = charge(state, 'interest', estimate, state.schedule.correctionOf('interest', day, isMonthly))
  state.interestCharged += interest.amount
  keepDuesWithinBalance(state)
  return interest
}
