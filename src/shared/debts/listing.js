// Searching, filtering and sorting the list of debts.
import { compareNames, compareText, nameKey } from '../text.js'

const NO_DUE = '9999'

const SHOWN = {
  current: debt => debt.status !== 'archived',
  overdue: debt => debt.status === 'active' && debt.overdueAmount > 0,
  paid: debt => debt.status === 'paid',
  archived: debt => debt.status === 'archived'
}

const byName = (left, right) => compareNames(left.lenderName, right.lenderName)

const ORDERS = {
  due: (left, right) => compareText(left.nextDue?.day ?? NO_DUE, right.nextDue?.day ?? NO_DUE),
  largest: (left, right) => right.balance - left.balance,
  smallest: (left, right) => left.balance - right.balance,
  rate: (left, right) => Number(right.monthlyRatePct) - Number(left.monthlyRatePct),
  name: byName
}

/** Paid debts come last in every order. `type` is one of a debt's types, or 'any'. */
export function listDebts (debts, { search, show, type, order }) {
  const wanted = nameKey(search)
  return debts
    .filter(debt => SHOWN[show](debt) && (type === 'any' || type === debt.type))
    .filter(debt => nameKey(debt.lenderName).includes(wanted))
    .sort((left, right) => (left.balance === 0) - (right.balance === 0) || ORDERS[order](left, right) || byName(left, right))
}
