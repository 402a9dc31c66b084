// Whom to pay with the money that there is until the next payday.
import { cashFlowOf, paidIn } from '../budget/cashFlow.js'
import { cached, remembered } from '../cached.js'
import { openDebts } from '../debts/debt.js'
import { needUntil, upcomingDues } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { nextPayday } from '../periods.js'
import { compareNames, compareText } from '../text.js'
import { promisesOwedBy, totalPromised } from './promises.js'
import { splitCash } from './shares.js'
import { waitingCostOf } from './waitingCost.js'

/**
 * @typedef {object} PlanRow A debt with something to pay before payday.
 * @property {object} debt
 * @property {number} need What is overdue and its dues before payday, or what was promised if that is more.
 * @property {string} dueOn The day of its oldest unpaid due or promise.
 * @property {object[]} promises Those still to be met before payday.
 * @property {number} paid So far in this period.
 * @property {number} share What the plan gives it from now on.
 */

/**
 * @typedef {object} PaydayPlan
 * @property {object} period
 * @property {string} payday
 * @property {PlanRow[]} rows Those that must be kept up first, then by the earliest due.
 * @property {object[]} settled `{ debt, paid }` for each debt that was paid in this period and needs no more.
 * @property {number} need
 * @property {number} cash
 * @property {boolean} isCashKnown False with no income in the budget and no figure typed. Each row then gets its need.
 * @property {boolean} isCashTyped
 * @property {number} assumedIncome Takings behind the cash that have not been recorded.
 * @property {number} gap What the cash lacks. Zero when it reaches.
 * @property {number} spare What is left when every need is met.
 * @property {number} unshared The cash less the shares. Negative when typed shares are more than the cash.
 * @property {number} livingGap What the period's income lacks for savings and expenses alone.
 * @property {number} paid So far in this period, to all lenders.
 * @property {'fairShares'|'fewestCharges'} method
 * @property {boolean} byHand
 */

const knownNeedsOf = cached(() => new Map())
const duesUntil = (debt, lastDay) => remembered(knownNeedsOf(debt), lastDay, () => needUntil(debt, lastDay))

function rowOf (debt, period, logs) {
  const promises = promisesOwedBy(period.end, debt, logs.get(debt.id))
  const dues = duesUntil(debt, period.end)
  const days = [dues > 0 && (debt.overdueSince ?? debt.nextDue?.day), promises[0]?.promisedFor].filter(Boolean)
  return {
    debt,
    need: Math.max(dues, Math.min(totalPromised(promises), debt.balance)),
    dueOn: days.sort()[0] ?? debt.today,
    promises,
    paid: paidIn(debt, period)
  }
}

const byUrgency = (left, right) =>
  Number(Boolean(right.debt.mustKeepUp)) - Number(Boolean(left.debt.mustKeepUp)) ||
  compareText(left.dueOn, right.dueOn) ||
  compareNames(left.debt.lenderName, right.debt.lenderName)

const rowsFor = (period, { debts, logs }) =>
  openDebts(debts).map(debt => rowOf(debt, period, logs)).filter(({ need }) => need > 0).sort(byUrgency)

/** Splits `cash` among the rows, each asking for `amountOf(row, index)`. */
function split (cash, rows, { method, payday }, amountOf = row => row.need) {
  const needs = rows.map((row, index) => {
    const amount = amountOf(row, index)
    const wholeCost = method === 'fewestCharges' ? waitingCostOf(row.debt, payday) : undefined
    // Asking for part of its need, a debt keeps its cost for each peso.
    const waitingCost = wholeCost === undefined ? undefined : wholeCost * (amount / row.need)
    return { amount, dueOn: row.dueOn, mustKeepUp: row.debt.mustKeepUp, waitingCost }
  })
  return splitCash(cash, needs, method)
}

/**
 * Splitting afresh after each payment would offer a lender who has had their share another one. So saved shares
 * stand, and only the cash that has since come or gone is split among them.
 */
function sharesOf (cash, rows, saved, setting) {
  const savedShares = new Map(saved.shares?.map(({ debtId, amount }) => [debtId, amount]))
  const unpaid = rows.map(({ debt, need, paid }) => Math.max(0, Math.min(need, (savedShares.get(debt.id) ?? 0) - paid)))
  if (saved.byHand) return unpaid
  if (rows.some(({ debt }) => !savedShares.has(debt.id))) return split(cash, rows, setting)

  const more = cash - sumBy(unpaid, share => share)
  if (more <= 0) return split(cash, rows, setting, (row, index) => unpaid[index])
  return split(more, rows, setting, (row, index) => row.need - unpaid[index]).map((share, index) => share + unpaid[index])
}

/** The {@link PaydayPlan} of the present `budget`. `logs` are the debts' logs by id, and `saved` its `paydayPlans` record. */
export function paydayPlanFor (budget, { debts, logs, saved = {} }) {
  const { period } = budget
  const setting = { method: saved.method ?? 'fairShares', payday: nextPayday(period) }
  const { paid, left } = cashFlowOf(budget, debts)
  const isCashTyped = saved.cash !== undefined
  const cash = Math.max(0, isCashTyped ? saved.cash - paid : left)

  const rows = rowsFor(period, { debts, logs })
  const need = sumBy(rows, row => row.need)
  const isCashKnown = isCashTyped || budget.hasIncome
  const shares = sharesOf(isCashKnown ? cash : need, rows, saved, setting)
  const settled = debts
    .filter(debt => !rows.some(row => row.debt === debt))
    .map(debt => ({ debt, paid: paidIn(debt, period) }))
    .filter(row => row.paid > 0)
  return {
    period,
    ...setting,
    rows: rows.map((row, index) => ({ ...row, share: shares[index] })),
    settled,
    need,
    cash,
    isCashKnown,
    isCashTyped,
    assumedIncome: isCashTyped ? 0 : sumBy(budget.occurrences, ({ assumed, amount }) => (assumed ? amount : 0)),
    gap: isCashKnown ? Math.max(0, need - cash) : 0,
    spare: Math.max(0, cash - need),
    unshared: isCashKnown ? cash - sumBy(shares, share => share) : 0,
    livingGap: budget.hasIncome ? Math.max(0, -budget.capacity) : 0,
    paid,
    byHand: Boolean(saved.byHand)
  }
}

/**
 * The payment that records `amount` for a row. It names the period's last due, or what goes past the first would count
 * as extra. A last due may hold interest that is still to come, and paying early saves that.
 */
export const paymentOf = ({ debt }, amount, { period }) =>
  ({ amount: Math.min(amount, debt.balance), dueOn: [...upcomingDues(debt, period.end)].at(-1)?.day })

/**
 * What the next payday could give a row towards the part of its need that has to wait. It is that debt's share of the
 * next period's capacity, so that promises made to every lender still fit in it together.
 */
export function affordableNextPayday (row, plan, nextBudget, sources) {
  const payingNow = debt => plan.rows.find(other => other.debt.id === debt.id)?.share ?? 0
  const rows = rowsFor(nextBudget.period, sources).map(next => ({ ...next, need: Math.max(0, next.need - payingNow(next.debt)) }))
  const shares = split(Math.max(0, nextBudget.capacity), rows, { method: 'fairShares' })
  return Math.min(row.need - row.share, shares[rows.findIndex(({ debt }) => debt.id === row.debt.id)] ?? 0)
}
