import { EXPENSE_CATEGORIES } from '../../../shared/budget/records.js'

const heading = (title, total, newLine) => ({ type: 'heading', id: title, title, total, newLine })

const minimumRows = ({ period, debtMinimums }, isAhead) =>
  debtMinimums.map(minimum => ({ type: 'minimum', id: `${period.start}:${minimum.debt.id}`, minimum, isAhead }))

// A due just after payday needs money set aside before it, so the next period's minimums are named too.
function rowsAhead (next) {
  if (next.debtMinimums.length === 0) return []
  return [{ ...heading(`Due next ${next.period.kind}`, next.minimums), note: 'Not counted above' }, ...minimumRows(next, true)]
}

/** A budget as one flat list of headings and rows, so that a long one draws only what is in view. New lines start on `day`. */
export function budgetRows (budget, next, day) {
  const linesIn = categories => budget.occurrences
    .filter(({ category }) => categories.includes(category))
    .map(occurrence => ({ type: 'line', id: occurrence.key, occurrence }))

  return [
    heading('Income', budget.income, { category: 'income', day }),
    ...linesIn(['income']),
    heading('Savings', budget.savings, { category: 'savings', day }),
    ...linesIn(['savings']),
    heading('Expenses', budget.expenses, { category: 'household', day }),
    { type: 'groceries', id: 'groceries', groceryLine: budget.groceryLine, day },
    ...linesIn(EXPENSE_CATEGORIES),
    heading('Debt minimums', budget.minimums),
    ...minimumRows(budget),
    ...rowsAhead(next)
  ]
}
