import { dayInMonth, monthOf } from '../calendar.js'
import { say } from '../words.js'

// Category, label, pesos, how it repeats, its first day of the month, and whether it is a bill.
const LINES = [
  ['income', 'Sweldo', 14_500, 'cutoff', 15],
  ['savings', /* i18n */ { id: 'sample.emergencyFund', message: 'Emergency fund' }, 500, 'cutoff', 15],
  ['household', /* i18n */ { id: 'sample.rent', message: 'Rent' }, 5000, 'month', 3, true],
  ['household', /* i18n */ { id: 'sample.fare', message: 'Fare to work' }, 1100, 'cutoff', 15],
  ['recurring', /* i18n */ { id: 'sample.electricity', message: 'Electricity' }, 1850, 'month', 22, true],
  ['recurring', /* i18n */ { id: 'sample.water', message: 'Water' }, 420, 'month', 18, true],
  ['recurring', /* i18n */ { id: 'sample.load', message: 'Load and data' }, 300, 'cutoff', 15]
]

/** The data of the household's budget lines, from the month that holds `since`. */
export const sampleBudgetLines = since => LINES.map(([category, label, pesos, repeat, day, isBill]) =>
  ({ category, label: say(label), amount: pesos * 100, repeat, date: dayInMonth(monthOf(since), day), ...(isBill && { isBill }) }))
