// The SEC's ceilings for small loans from lending and financing companies (MC 3 of 2022 and MC 14 of 2025).
// Passing one is only a reason to read the page of Help about them: we cannot tell whether they bind this lender.
import { trueCost } from './instalments.js'
import { DAYS_A_MONTH, listedDuesOf, thirtiethsBetween } from './terms.js'

const LARGEST_LOAN = 1_000_000
const LONGEST_MONTHS = 4
const RATE_CAP_PCT = 6
const PENALTY_CAP_PCT = 5
const CAPS_START = '2022-03-03'

const costCapPct = borrowedOn => (borrowedOn >= '2026-04-01' ? 12 : 15)

/** A month of the daily late charges, as a percentage of what is or would be overdue. */
function monthlyPenaltyPct ({ late = {}, nextDue, overdueAmount, lateCharges }) {
  if (late.percentAMonth) return Number(late.percentAMonth)
  if (late.percentADay) return Number(late.percentADay) * DAYS_A_MONTH
  const missed = overdueAmount - lateCharges || nextDue?.amount
  return late.amountADay && missed ? late.amountADay * DAYS_A_MONTH * 100 / missed : 0
}

function lastAgreedDay (debt, cost) {
  return cost?.endsOn ?? listedDuesOf(debt).at(-1)?.day ?? trueCost({ ...debt.record, amountReceived: 1 })?.endsOn
}

/** Which ceilings a small app loan passes: its 'rate', its true 'cost', its late 'penalty', or the 'total' charged. */
export function capsPassed (debt) {
  const borrowed = debt.amountReceived ?? debt.originalAmount
  const borrowedOn = debt.borrowedOn ?? debt.trackedSince
  const isAppLoan = debt.type === 'online_app' && debt.kind !== 'payLater'
  if (!isAppLoan || borrowed > LARGEST_LOAN || borrowedOn < CAPS_START) return []

  const cost = trueCost(debt.record)
  const endsOn = lastAgreedDay(debt, cost)
  if (!endsOn || thirtiethsBetween(borrowedOn, endsOn) > LONGEST_MONTHS * DAYS_A_MONTH) return []

  const { charges, corrections } = debt.totals
  const passed = {
    rate: Number(debt.monthlyRatePct) > RATE_CAP_PCT,
    cost: Number(cost?.monthlyPct.toFixed(2)) > costCapPct(borrowedOn),
    penalty: monthlyPenaltyPct(debt) > PENALTY_CAP_PCT,
    total: Math.max(debt.originalAmount, debt.openingBalance) - borrowed + charges + Math.max(0, corrections) > borrowed
  }
  return Object.keys(passed).filter(cap => passed[cap])
}
