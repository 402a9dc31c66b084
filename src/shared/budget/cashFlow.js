import { cachedByDetail } from '../cached.js'
import { cashPaidIn } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { rangeKey } from '../periods.js'

/** What was handed to one lender in a period. It is kept with the derived debt, whose payments may run to thousands. */
export const paidIn = cachedByDetail(cashPaidIn, rangeKey)

/**
 * What really went to lenders in a budget's period: `paid` as recorded, `countedAsPaid` for dues from before their debt
 * was added, and what is `left` of capacity after both.
 */
export function cashFlowOf ({ period, capacity, debtMinimums }, debts) {
  const paid = sumBy(debts, debt => paidIn(debt, period))
  const countedAsPaid = sumBy(debtMinimums, ({ debt, beforeAdded }) => {
    if (beforeAdded === 0) return 0
    // Such a due may have had its payment recorded afterwards, and must not count twice.
    const recorded = debt.payments.filter(({ day }) => day >= period.start && day < debt.trackedSince)
    return Math.max(0, beforeAdded - sumBy(recorded, ({ amount }) => amount))
  })
  return { paid, countedAsPaid, left: capacity - paid - countedAsPaid }
}
