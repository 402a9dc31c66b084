import { sumBy } from '../money.js'
import { paidByMonth } from '../roadmap/counted.js'

/** The dues already paid for this calendar month or a later one. They have used up that much of its limit. */
export const duesPaidIn = (month, debts) => sumBy(debts, debt => paidByMonth(debt).get(month)?.dues ?? 0)
