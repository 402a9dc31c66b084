import { cached, remembered } from '../cached.js'
import { addDays } from '../calendar.js'
import { minimumsIn } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { compareNames, compareText } from '../text.js'
import { occurrencesIn } from './occurrences.js'
import { EXPENSE_CATEGORIES } from './records.js'

const EARLIEST_DAY = '1900-01-01'
const LONGEST_MONTH = 31

const amountOf = ({ amount }) => amount

/** The figures that a period's occurrences, grocery line and minimums come to. A negative room is a shortfall. */
export function totalsOf (occurrences, groceries, minimums) {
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
    hasIncome: income > 0,
    minimumsExceedCapacity: minimums > 0 && capacity < minimums
  }
}

const knownMinimumsOf = cached(() => new Map())

/** Kept with the derived debt, so that a change to a line or a grocery list walks no debt's dues again. */
function minimumOf (debt, period) {
  return remembered(knownMinimumsOf(debt), `${period.start}/${period.end}`, () => {
    const dues = minimumsIn(debt, period)
    return { debt, dues, amount: sumBy(dues, amountOf), left: sumBy(dues, due => due.left) }
  })
}

/** Each debt with a minimum in the period, paid or not, as `{ debt, dues, amount, left }`, soonest first. */
function minimumsByDebt (period, debts) {
  return debts
    .map(debt => minimumOf(debt, period))
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => compareText(left.dues[0].day, right.dues[0].day) || compareNames(left.debt.lenderName, right.debt.lenderName))
}

/**
 * The next recurring income after a week or cutoff. Pay that comes less often than the periods, as after a
 * change of pay frequency, leaves some of them with none, and adding it again would count it twice.
 */
function nextPayAfter ({ kind, end }, book) {
  if (kind === 'month') return undefined
  return occurrencesIn(book, { start: addDays(end, 1), end: addDays(end, LONGEST_MONTH) })
    .find(({ category, terms }) => category === 'income' && terms.repeat !== 'once' && terms.repeat !== kind)
}

/** The budget of any `{ start, end }`, from the budget's lines, the derived debts and the grocery line. */
export function budgetFor (period, { book, debts, groceryLineOf }) {
  const occurrences = occurrencesIn(book, period)
  const groceryLine = groceryLineOf(period)
  const debtMinimums = minimumsByDebt(period, debts)
  const totals = totalsOf(occurrences, groceryLine.amount, sumBy(debtMinimums, amountOf))
  return {
    period,
    occurrences,
    groceryLine,
    debtMinimums,
    hasData: occurrences.length + groceryLine.plans.length + debtMinimums.length > 0,
    nextPay: totals.hasIncome ? undefined : nextPayAfter(period, book),
    ...totals
  }
}

/** Everything that savings lines have put aside up to and including `today`. */
export function savedUpTo (today, book) {
  const lines = book.lines.filter(({ id, category }) => category === 'savings' || book.revisions.has(id))
  const occurrences = occurrencesIn({ ...book, lines }, { start: EARLIEST_DAY, end: today })
  return totalsOf(occurrences, 0, 0).savings
}
