import Budget from './Budget.jsx'
import BudgetLineForm from './BudgetLineForm.jsx'
import CashFlow from './CashFlow.jsx'
import LivingCostsForm from './LivingCostsForm.jsx'

export const budgetScreens = [
  { name: 'Budget', path: 'budget', getComponent: () => Budget },
  { name: 'BudgetLineForm', path: 'budget-line', getComponent: () => BudgetLineForm },
  { name: 'LivingCostsForm', path: 'living-costs', getComponent: () => LivingCostsForm },
  { name: 'CashFlow', path: 'cash-flow', getComponent: () => CashFlow }
]
