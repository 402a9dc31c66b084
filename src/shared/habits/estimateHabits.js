// Five factors of 0 to 20 points. Each rounds down, so 20 means that it is fully met.
import { addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, formatDay, monthOf } from '../calendar.js'
import { countedDebts } from '../debts/debt.js'
import { duesBetween } from '../debts/dues.js'
import { formatMoney, sumBy } from '../money.js'
import { countOf } from '../text.js'

export const FACTOR_POINTS = 20
const ON_TIME_MONTHS = 6
const NEW_DEBT_DAYS = 90

const pointsFor = (part, whole) => Math.max(0, Math.min(FACTOR_POINTS, Math.floor(part * FACTOR_POINTS / whole)))
const measured = (points, reason) => ({ points, hasData: true, reason })
const unmeasured = reason => ({ points: 0, hasData: false, reason })

function paymentConsistency ({ debts, today }) {
  const since = dayInMonth(addMonths(monthOf(today), -ON_TIME_MONTHS), dayOfMonth(today))
  const passed = debts.flatMap(debt => duesBetween(debt, since, addDays(today, -1)))
  if (passed.length === 0) return unmeasured('This fills in once a due date has passed.')
  const met = passed.filter(due => due.onTime).length
  return measured(pointsFor(met, passed.length), `You paid ${met} of ${countOf(passed.length, 'due')} on time in the last ${ON_TIME_MONTHS} months.`)
}

function budgetCapacity ({ month }) {
  if (!month.hasIncome) return unmeasured('Add your income in Budget to fill this in.')
  const covers = month.capacity >= month.minimums
  return measured(
    covers ? FACTOR_POINTS : 0,
    `A month’s income after savings and expenses is ${formatMoney(month.capacity)}, against minimums of ${formatMoney(month.minimums)}.`
  )
}

function balanceProgress ({ debts }) {
  const counted = countedDebts(debts)
  const original = sumBy(counted, debt => debt.originalAmount)
  if (original === 0) return unmeasured('Add a debt to fill this in.')
  const balance = sumBy(counted, debt => debt.balance)
  return measured(pointsFor(original - balance, original), `You owe ${formatMoney(balance)} on debts that began at ${formatMoney(original)}.`)
}

function savingsBuffer ({ month, saved }) {
  if (month.expenses === 0) return unmeasured('Add your expenses in Budget to fill this in.')
  return measured(
    pointsFor(saved, month.expenses),
    `Your savings lines add up to ${formatMoney(saved)} so far, against a month’s expenses of ${formatMoney(month.expenses)}.`
  )
}

const startOf = debt => debt.borrowedOn ?? debt.trackedSince

function debtBehavior ({ debts, today }) {
  if (debts.length === 0) return unmeasured('Add a debt to fill this in.')
  const newest = debts.reduce((latest, debt) => (startOf(debt) > startOf(latest) ? debt : latest))
  const event = newest.borrowedOn ? 'borrowed' : 'added'
  return measured(
    pointsFor(daysBetween(startOf(newest), today), NEW_DEBT_DAYS),
    `Your newest debt was ${event} on ${formatDay(startOf(newest))}, and this bar fills over ${NEW_DEBT_DAYS} days with no new one.`
  )
}

const FACTORS = [
  { name: 'Payment consistency', measure: paymentConsistency },
  { name: 'Budget capacity', measure: budgetCapacity },
  { name: 'Balance progress', measure: balanceProgress },
  { name: 'Savings buffer', measure: savingsBuffer },
  { name: 'Debt behavior', measure: debtBehavior }
]

/**
 * `{ total, factors }` from derived `debts`, a `month`'s budget totals and the centavos `saved` so far.
 * The total is null while no factor has data.
 */
export function estimateHabits (facts) {
  const factors = FACTORS.map(({ name, measure }) => ({ name, ...measure(facts) }))
  return { factors, total: factors.some(({ hasData }) => hasData) ? sumBy(factors, ({ points }) => points) : null }
}
