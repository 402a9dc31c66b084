import { dayInMonth, monthOf } from '../calendar.js'

// Category, label, pesos, how it repeats, its first day of the month, and whether it is a bill.
const LINES = [
  ['income', 'Sweldo', 14_500, 'cutoff', 15],
  ['savings', 'Emergency fund', 500, 'cutoff', 15],
  ['household', 'Rent', 5000, 'month', 3, true],
  ['household', 'Fare to work', 1100, 'cutoff', 15],
  ['recurring', 'Electricity', 1850, 'month', 22, true],
  ['recurring', 'Water', 420, 'month', 18, true],
  ['recurring', 'Load and data', 300, 'cutoff', 15]
]

/** The data of the household's budget lines, from the month that holds `since`. */
export const sampleBudgetLines = since => LINES.map(([category, label, pesos, repeat, day, isBill]) =>
  ({ category, label, amount: pesos * 100, repeat, date: dayInMonth(monthOf(since), day), ...(isBill && { isBill }) }))
