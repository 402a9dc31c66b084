import { EXPENSE_CATEGORIES } from '../../../shared/budget/records.js'

const heading = (title, total, newCategory) => ({ type: 'heading', id: title, title, total, newCategory })

/** A budget as one flat list of headings and rows, so that a long one draws only what is in view. */
export function budgetRows (budget) {
  const linesIn = categories => budget.occurrences
    .filter(({ category }) => categories.includes(category))
    .map(occurrence => ({ type: 'line', id: occurrence.key, occurrence }))

  return [
    heading('Income', budget.income, 'income'),
    ...linesIn(['income']),
    heading('Savings', budget.savings, 'savings'),
    ...linesIn(['savings']),
    heading('Expenses', budget.expenses, 'household'),
    { type: 'groceries', id: 'groceries', groceryLine: budget.groceryLine },
    ...linesIn(EXPENSE_CATEGORIES),
    heading('Debt minimums', budget.minimums),
    ...budget.debtMinimums.map(minimum => ({ type: 'minimum', id: `minimum:${minimum.debt.id}`, minimum })),
    { type: 'nextMinimums', id: 'nextMinimums', period: budget.period }
  ]
}
