import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'
import { arrearsByDebt, lateChargesSince, minimumsByDebt } from './debtsInBudget.js'
import { occurrencesIn } from './occurrences.js'
import { EXPENSE_CATEGORIES } from './records.js'

const EARLIEST_DAY = '1900-01-01'
const LONGEST_MONTH = 31

const amountOf = ({ amount }) => amount

/** The figures that a period's occurrences, grocery line and minimums come to. A negative room is a shortfall. */
export function totalsOf (occurrences, groceries, minimums = 0) {
  const totalIn = categories => sumBy(occurrences.filter(({ category }) => categories.includes(category)), amountOf)
  const income = totalIn(['income'])
  const savings = totalIn(['savings'])
  const expenses = totalIn(EXPENSE_CATEGORIES) + groceries
  const capacity = income - savings - expenses
  return {
    income,
    savings,
    groceries,
    expenses,
    minimums,
    capacity,
    room: capacity - minimums,
    // A week of days with no takings is still a week whose income is known.
    hasIncome: occurrences.some(({ category }) => category === 'income'),
    minimumsExceedCapacity: minimums > 0 && capacity < minimums
  }
}

/**
 * The first repeating income in the month from `day`. Pay that comes less often than the periods leaves some of them
 * with none, and adding it again would count it twice.
 */
function firstPayFrom (day, book) {
  return occurrencesIn(book, { start: day, end: addDays(day, LONGEST_MONTH) })
    .find(({ category, terms }) => category === 'income' && terms.repeat !== 'once')
}

export const hasPayFrom = (day, book) => firstPayFrom(day, book) !== undefined

/**
 * @typedef {object} Budget A period's totals, as `totalsOf` gives them, and what they are made of.
 * @property {object} period
 * @property {string} today
 * @property {boolean} isPresent Whether the period holds today.
 * @property {object[]} occurrences
 * @property {object} groceryLine
 * @property {object[]} debtMinimums Each debt's own dues in the period.
 * @property {object[]} debtArrears What each debt had overdue when the period began. Only the present one has any.
 * @property {number} dues The sum of `debtMinimums`. With the arrears, that is `minimums`.
 * @property {number} newLateCharges Those of the present period so far. They are no part of its minimums.
 * @property {boolean} hasData
 * @property {object} [nextPay] The next pay, when none falls in the period.
 */

/** The {@link Budget} of a period, from the budget's lines, the derived debts and the grocery line. */
export function budgetFor (period, { book, debts, groceryLineOf, today }) {
  const isPresent = periodHolds(period, today)
  const occurrences = occurrencesIn(book, period)
  const groceryLine = groceryLineOf(period)
  const debtMinimums = minimumsByDebt(period, debts)
  const debtArrears = isPresent ? arrearsByDebt(period.start, debts) : []
  const dues = sumBy(debtMinimums, amountOf)
  const totals = totalsOf(occurrences, groceryLine.amount, dues + sumBy(debtArrears, amountOf))
  const wasPaidIn = debt => debt.payments.some(({ day }) => periodHolds(period, day))
  return {
    period,
    today,
    isPresent,
    occurrences,
    groceryLine,
    debtMinimums,
    debtArrears,
    dues,
    newLateCharges: isPresent ? lateChargesSince(period.start, debts) : 0,
    hasData: occurrences.length + groceryLine.plans.length > 0 || totals.minimums > 0 || debts.some(wasPaidIn),
    nextPay: totals.hasIncome ? undefined : firstPayFrom(addDays(period.end, 1), book),
    ...totals
  }
}

/** Everything that savings lines have put aside up to and including `today`. */
export function savedUpTo (today, book) {
  const lines = book.lines.filter(({ id, category }) => category === 'savings' || book.revisions.has(id))
  const occurrences = occurrencesIn({ ...book, lines }, { start: EARLIEST_DAY, end: today })
  return totalsOf(occurrences, 0).savings
}
