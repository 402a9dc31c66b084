// Searching, filtering and sorting the list of debts.
import { compareNames, compareText, nameKey } from '../text.js'
import { kindOf } from './kinds.js'

const NO_DUE = '9999'

const SHOWN = {
  current: debt => debt.status !== 'archived',
  overdue: debt => debt.status === 'active' && debt.overdueAmount > 0,
  paid: debt => debt.status === 'paid',
  archived: debt => debt.status === 'archived'
}

// What is overdue comes first, also when it is only late charges.
const dayToPay = debt => debt.overdueSince ?? (debt.overdueAmount > 0 ? debt.today : debt.nextDue?.day) ?? NO_DUE

const byName = (left, right) => compareNames(left.lenderName, right.lenderName)

const ORDERS = {
  due: (left, right) => compareText(dayToPay(left), dayToPay(right)),
  largest: (left, right) => right.balance - left.balance,
  smallest: (left, right) => left.balance - right.balance,
  rate: (left, right) => Number(right.monthlyRatePct) - Number(left.monthlyRatePct),
  name: byName
}

/** Paid debts come last in every order. `kind` is a kind of debt, or 'any'. */
export function listDebts (debts, { search, show, kind, order }) {
  const wanted = nameKey(search)
  return debts
    .filter(debt => SHOWN[show](debt) && (kind === 'any' || kind === kindOf(debt)))
    .filter(debt => nameKey(debt.lenderName).includes(wanted))
    .sort((left, right) => (left.balance === 0) - (right.balance === 0) || ORDERS[order](left, right) || byName(left, right))
}
