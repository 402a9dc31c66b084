import { openDebts } from '../debts/debt.js'
import { sumBy } from '../money.js'
import { splitCash } from '../payday/shares.js'

const needOf = ({ minPayment, nextDue, balance, mustKeepUp, today }) =>
  ({ amount: Math.min(balance, Math.max(minPayment, nextDue?.left ?? 0)), dueOn: nextDue?.day ?? today, mustKeepUp })

/**
 * The most that a month's `capacity` can offer one lender: what the others' minimums leave, or else its fair share.
 * With no debt chosen, all of it.
 */
export function mostToOffer (debt, debts, capacity) {
  const cash = Math.max(0, capacity)
  if (!debt) return cash
  const others = openDebts(debts).filter(other => other.id !== debt.id && !other.fromPay).map(needOf)
  const [share] = splitCash(cash, [needOf(debt), ...others])
  return Math.min(debt.balance, Math.max(share, cash - sumBy(others, need => need.amount)))
}
