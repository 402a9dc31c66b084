// Whom to pay with the money that there is until the next payday.
import { cashFlowOf, paidIn } from '../budget/cashFlow.js'
import { upcomingDues } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { nextPayday } from '../periods.js'
import { promisedPartOf, rowsFor, split } from './needs.js'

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
 * @property {string} [staleCashOn] The day on which the cash was typed, if income has come since.
 * @property {number} assumedIncome Takings behind the cash that have not been recorded.
 * @property {number} gap What the cash lacks. Zero when it reaches.
 * @property {number} spare What is left when every need is met.
 * @property {number} unshared The cash less the shares. Negative when typed shares are more than the cash.
 * @property {number} livingGap What the period's income lacks for savings and expenses alone.
 * @property {string} today
 * @property {number} paidToday To all lenders.
 * @property {'fairShares'|'fewestCharges'} method
 * @property {boolean} byHand
 */

const totalOf = shares => sumBy(shares, share => share)

/** The part of a need that the borrower is most bound to: all of one that must be kept up, else what was promised. */
const firmPartOf = row => (row.debt.mustKeepUp ? row.need : promisedPartOf(row))

/** Splits `cash` over the `first` amounts, and what they leave over the rest of each row's `whole` amount. */
function splitInTwoRounds (cash, rows, setting, { first, whole }) {
  const given = split(cash, rows, setting, (row, index) => first[index])
  const more = split(cash - totalOf(given), rows, setting, (row, index) => Math.max(0, whole[index] - given[index]))
  return given.map((share, index) => share + more[index])
}

/**
 * Each row's share of the whole period, with what it was already paid. Once the plan is being followed, splitting only
 * what is left would offer a lender who has had their share another one.
 */
function periodSharesOf (cash, rows, saved, setting) {
  const savedShares = new Map(saved.shares?.map(({ debtId, amount }) => [debtId, amount]))
  const doSavedStand = saved.byHand || rows.every(({ debt }) => savedShares.has(debt.id))
  if (doSavedStand) return rows.map(({ debt }) => savedShares.get(debt.id) ?? 0)

  const beforePaying = split(cash + sumBy(rows, row => row.paid), rows, setting, row => row.need + row.paid)
  const isFollowed = savedShares.size > 0 || rows.some(({ paid }, index) => paid > 0 && paid === beforePaying[index])
  return isFollowed ? beforePaying : split(cash, rows, setting).map((share, index) => share + rows[index].paid)
}

/** What is unpaid of each share. Cash that has since come is split on top, and promises are the last to lose any. */
function sharesOf (cash, rows, saved, setting) {
  const periodShares = periodSharesOf(cash, rows, saved, setting)
  const unpaid = rows.map(({ need, paid }, index) => Math.max(0, Math.min(need, periodShares[index] - paid)))
  if (saved.byHand || cash === totalOf(unpaid)) return unpaid
  if (cash > totalOf(unpaid)) return splitInTwoRounds(cash, rows, setting, { first: unpaid, whole: rows.map(row => row.need) })

  const first = rows.map((row, index) => Math.min(unpaid[index], firmPartOf(row)))
  return splitInTwoRounds(cash, rows, setting, { first, whole: unpaid })
}

const hasEarnedSince = (day, { occurrences, today }) =>
  occurrences.some(({ category, date, amount }) => category === 'income' && amount > 0 && date > day && date <= today)

/** The {@link PaydayPlan} of the present `budget`. `logs` are the debts' logs by id, and `saved` its `paydayPlans` record. */
export function paydayPlanFor (budget, { debts, logs, saved = {} }) {
  const { period, today } = budget
  const setting = { method: saved.method ?? 'fairShares', payday: nextPayday(period) }
  const paidSince = start => sumBy(debts, debt => paidIn(debt, { start, end: period.end }))
  const isCashTyped = saved.cash !== undefined
  const cashOn = saved.cashOn ?? period.start
  const cash = Math.max(0, isCashTyped ? saved.cash - paidSince(cashOn) : cashFlowOf(budget, debts).left)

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
    staleCashOn: isCashTyped && hasEarnedSince(cashOn, budget) ? cashOn : undefined,
    assumedIncome: isCashTyped ? 0 : sumBy(budget.occurrences, ({ assumed, amount }) => (assumed ? amount : 0)),
    gap: isCashKnown ? Math.max(0, need - cash) : 0,
    spare: Math.max(0, cash - need),
    unshared: isCashKnown ? cash - totalOf(shares) : 0,
    livingGap: budget.hasIncome ? Math.max(0, -budget.capacity) : 0,
    today,
    paidToday: paidSince(today),
    byHand: Boolean(saved.byHand)
  }
}

/**
 * The payment that records `amount` for a row. It names the period's last due, or what goes past the first would count
 * as extra. A last due may hold interest that is still to come, and paying early saves that.
 */
export const paymentOf = ({ debt }, amount, { period }) =>
  ({ amount: Math.min(amount, debt.balance), dueOn: [...upcomingDues(debt, period.end)].at(-1)?.day })

/** The shares with promises met before the rest, which give way. Debts that must be kept up still come first. */
export function sharesWithPromisesFirst (plan) {
  const { cash, rows } = plan
  return splitInTwoRounds(cash, rows, plan, { first: rows.map(firmPartOf), whole: rows.map(row => row.share) })
}

/** Whether the plan would break a promise that its cash could keep. */
export function couldKeepMorePromises (plan) {
  const isBrokenBy = (row, share) => share < promisedPartOf(row)
  if (plan.byHand || !plan.rows.some(row => isBrokenBy(row, row.share))) return false
  const shares = sharesWithPromisesFirst(plan)
  return plan.rows.some((row, index) => isBrokenBy(row, row.share) && !isBrokenBy(row, shares[index]))
}
