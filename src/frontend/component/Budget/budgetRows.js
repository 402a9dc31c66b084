import { msg, t } from '@lingui/core/macro'
import { EXPENSE_CATEGORIES } from '../../../shared/budget/records.js'
import { groupBy } from '../../../shared/groups.js'
import { formatMoney } from '../../../shared/money.js'
import { PERIOD_WORDS } from './periodWords.js'

const heading = (id, title, total, more) => ({ type: 'heading', id, title, total, ...more })

/** A row for each occurrence, but one for all the days of a daily line. */
function lineRows (occurrences, day) {
  const rows = groupBy(occurrences, ({ key, lineId, terms }) => (terms.repeat === 'day' ? lineId : key))
  return [...rows].map(([id, days]) =>
    (days[0].terms.repeat === 'day' ? { type: 'daily', id, days, day } : { type: 'line', id, occurrence: days[0] }))
}

const minimumRows = ({ period, debtMinimums }, isAhead) =>
  debtMinimums.map(minimum => ({ type: 'minimum', id: `${period.start}:${minimum.debt.id}`, minimum, isAhead }))

function lateChargesNote ({ newLateCharges }) {
  const amount = formatMoney(newLateCharges)
  return newLateCharges > 0 ? { note: t`Not counting ${amount} in new late charges` } : {}
}

// A due just after payday needs money set aside before it, so the next period's minimums are named too.
function rowsAhead (next) {
  if (next.debtMinimums.length === 0) return []
  const title = PERIOD_WORDS[next.period.kind].dueNext
  return [heading('ahead', title, next.dues, { note: msg`Not counted above` }), ...minimumRows(next, true)]
}

/** A budget as one flat list of headings and rows, so that a long one draws only what is in view. New lines start on `day`. */
export function budgetRows (budget, next, day) {
  const linesIn = categories => lineRows(budget.occurrences.filter(({ category }) => categories.includes(category)), day)
  const adding = (category, label) => ({ add: { label, params: { category, day } } })

  return [
    heading('income', msg`Income`, budget.income, adding('income', msg`Add to Income`)),
    ...linesIn(['income']),
    heading('savings', msg`Savings`, budget.savings, adding('savings', msg`Add to Savings`)),
    ...linesIn(['savings']),
    heading('expenses', msg`Expenses`, budget.expenses, adding('household', msg`Add to Expenses`)),
    { type: 'groceries', id: 'groceries', groceryLine: budget.groceryLine, day },
    ...linesIn(EXPENSE_CATEGORIES),
    heading('minimums', msg`Debt minimums`, budget.minimums, lateChargesNote(budget)),
    ...budget.debtArrears.map(arrears => ({
      type: 'arrears',
      id: `arrears:${arrears.debt.id}`,
      arrears,
      since: budget.period.start
    })),
    ...minimumRows(budget),
    ...(budget.isPresent && budget.minimumsExceedCapacity ? [{ type: 'plan', id: 'plan' }] : []),
    ...rowsAhead(next)
  ]
}
