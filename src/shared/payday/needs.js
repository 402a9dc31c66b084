// What each debt needs before a payday.
import { paidIn } from '../budget/cashFlow.js'
import { cachedByDetail } from '../cached.js'
import { openDebts } from '../debts/debt.js'
import { needUntil } from '../debts/dues.js'
import { compareNames, compareText } from '../text.js'
import { promisesOwedBy, totalPromised } from './promises.js'
import { splitCash } from './shares.js'
import { waitingCostOf } from './waitingCost.js'

const unpaidUntil = cachedByDetail((debt, lastDay) =>
  ({ amount: needUntil(debt, lastDay), dueOn: debt.overdueSince ?? debt.nextDue?.day }))

function rowOf (debt, period, log, dues) {
  const promises = promisesOwedBy(period.end, debt, log)
  const days = [dues.amount > 0 && dues.dueOn, promises[0]?.promisedFor].filter(Boolean)
  return {
    debt,
    need: Math.max(dues.amount, Math.min(totalPromised(promises), debt.balance)),
    dueOn: days.sort()[0] ?? debt.today,
    promises,
    paid: paidIn(debt, period)
  }
}

const byUrgency = (left, right) =>
  Number(Boolean(right.debt.mustKeepUp)) - Number(Boolean(left.debt.mustKeepUp)) ||
  compareText(left.dueOn, right.dueOn) ||
  compareNames(left.debt.lenderName, right.debt.lenderName)

/**
 * A period's plan rows, with no shares yet. `duesUntil(debt, lastDay)` gives the `amount` that a debt asks for by
 * then, and `dueOn`, the day of the oldest part of it.
 */
export function rowsFor (period, { debts, logs }, duesUntil = unpaidUntil) {
  return openDebts(debts)
    .map(debt => rowOf(debt, period, logs.get(debt.id), duesUntil(debt, period.end)))
    .filter(({ need }) => need > 0)
    .sort(byUrgency)
}

export const promisedPartOf = ({ need, promises }) => Math.min(need, totalPromised(promises))

/** Splits `cash` among the rows, each asking for `amountOf(row, index)`. */
export function split (cash, rows, { method, payday }, amountOf = row => row.need) {
  const needs = rows.map((row, index) => {
    const amount = amountOf(row, index)
    const wholeCost = method === 'fewestCharges' ? waitingCostOf(row.debt, payday) : undefined
    // Asking for part of its need, a debt keeps its cost for each peso.
    const waitingCost = wholeCost === undefined ? undefined : wholeCost * (amount / row.need)
    return { amount, dueOn: row.dueOn, mustKeepUp: row.debt.mustKeepUp, waitingCost }
  })
  return splitCash(cash, needs, method)
}
