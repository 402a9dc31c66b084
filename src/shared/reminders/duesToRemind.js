import { occurrencesIn } from '../budget/occurrences.js'
import { cachedByDetail } from '../cached.js'
import { openDebts } from '../debts/debt.js'
import { duesBetween } from '../debts/dues.js'
import { promisesOwedBy } from '../payday/promises.js'
import { rangeKey } from '../periods.js'

// Reminders are planned again after every save, and only a debt that changed needs its dues worked out again.
const debtDuesIn = cachedByDetail((debt, { start, end }) => {
  const uncovered = duesBetween(debt, start, end).filter(({ left, fromPay }) => left > 0 && !fromPay)
  return uncovered.map(({ debtId, day }) => ({ kind: 'debt', id: debtId, date: day }))
}, rangeKey)

/**
 * The uncovered dues of debts and bills in `range` that have their reminder on, and every promise still to be kept,
 * as `{ kind, id, date }`. `logs` are the debts' logs by debt id.
 */
export function duesToRemind (range, { debts, book, logs = new Map() }) {
  const open = openDebts(debts)
  const debtDues = open.filter(({ reminderOn }) => reminderOn).flatMap(debt => debtDuesIn(debt, range))

  const promises = open
    .flatMap(debt => promisesOwedBy(range.end, debt, logs.get(debt.id)))
    .filter(({ promisedFor }) => promisedFor >= range.start)
    .map(({ debtId, promisedFor }) => ({ kind: 'promise', id: debtId, date: promisedFor }))

  const lines = book.lines.filter(({ id, reminderOn }) => reminderOn || book.revisions.has(id))
  const billDues = occurrencesIn({ ...book, lines }, range)
    .filter(({ terms, paid }) => terms.reminderOn && !paid)
    .map(({ lineId, date }) => ({ kind: 'bill', id: lineId, date }))

  return [...debtDues, ...promises, ...billDues]
}
