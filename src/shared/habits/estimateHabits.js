// Five factors of 0 to 20 points. Each rounds down, so 20 means that it is fully met.
import { addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf } from '../calendar.js'
import { countedDebts, overallProgress } from '../debts/debt.js'
import { duesBetween } from '../debts/dues.js'
import { sumBy } from '../money.js'

export const FACTOR_POINTS = 20
const ON_TIME_MONTHS = 6
const NEW_DEBT_DAYS = 90

const pointsFor = (part, whole) => Math.max(0, Math.min(FACTOR_POINTS, Math.floor(part * FACTOR_POINTS / whole)))
const measured = (points, facts) => ({ points, facts })
const UNMEASURED = { points: 0 }

function paymentConsistency ({ debts, today }) {
  const since = dayInMonth(addMonths(monthOf(today), -ON_TIME_MONTHS), dayOfMonth(today))
  // A due that a statement covered was neither on time nor late.
  const passed = debts
    .flatMap(debt => duesBetween(debt, since, addDays(today, -1)))
    .filter(({ onTime, left }) => onTime !== undefined || left > 0)
  if (passed.length === 0) return UNMEASURED
  const met = passed.filter(due => due.onTime).length
  return measured(pointsFor(met, passed.length), { met, passed: passed.length })
}

function budgetCapacity ({ month, dues, arrears }) {
  const { hasIncome, hasExpenses, windfall = 0 } = month
  if (!hasIncome || !hasExpenses) return UNMEASURED
  const capacity = month.capacity + windfall
  return measured(capacity >= dues + arrears ? FACTOR_POINTS : 0, { capacity, dues, arrears })
}

function balanceProgress ({ debts }) {
  if (countedDebts(debts).length === 0) return UNMEASURED
  const percent = overallProgress(debts)
  return measured(pointsFor(percent, 100), { percent })
}

function savingsBuffer ({ month: { expenses }, saved }) {
  return expenses === 0 ? UNMEASURED : measured(pointsFor(saved, expenses), { saved, expenses })
}

const startOf = debt => debt.borrowedOn ?? debt.trackedSince

function debtBehavior ({ debts, today }) {
  if (debts.length === 0) return UNMEASURED
  const newest = debts.reduce((latest, debt) => (startOf(debt) > startOf(latest) ? debt : latest))
  const since = startOf(newest)
  return measured(pointsFor(daysBetween(since, today), NEW_DEBT_DAYS), { since, isBorrowedDay: Boolean(newest.borrowedOn) })
}

const FACTORS = { paymentConsistency, budgetCapacity, balanceProgress, savingsBuffer, debtBehavior }

/**
 * `{ total, factors }` from derived `debts`, a `month`'s budget, its `dues` and `arrears`, and what was `saved` so far.
 * A factor is `{ code, points, facts }`, with no facts while it lacks data. The total is null while all of them do.
 */
export function estimateHabits (sources) {
  const factors = Object.entries(FACTORS).map(([code, measure]) => ({ code, ...measure(sources) }))
  return { factors, total: factors.some(({ facts }) => facts) ? sumBy(factors, ({ points }) => points) : null }
}
