import { progressOf } from '../debts/debt.js'
import { sumBy } from '../money.js'

/** A debt archived with something still owed was set aside, not paid, so it is no part of progress. */
export const countedDebts = debts => debts.filter(debt => debt.status !== 'archived' || debt.balance === 0)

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
