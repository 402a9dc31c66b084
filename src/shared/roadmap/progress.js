import { progressOf } from '../debts/debt.js'
import { sumBy } from '../money.js'

/** Progress over several debts, worked out as for one. */
export function overallProgress (debts) {
  const owed = sumBy(debts, debt => debt.balance)
  const totalOf = name => sumBy(debts, debt => debt.totals[name])
  return {
    owed,
    percent: progressOf(owed, sumBy(debts, debt => debt.originalAmount)),
    paid: totalOf('paid'),
    charges: totalOf('charges'),
    purchases: totalOf('purchases'),
    cleared: debts.filter(debt => debt.balance === 0).length
  }
}
