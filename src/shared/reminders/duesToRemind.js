import { occurrencesIn } from '../budget/occurrences.js'
import { duesBetween } from '../debts/dues.js'
import { promisesOwedBy } from '../payday/promises.js'

/**
 * The uncovered dues of debts and bills in `range` that have their reminder on, and every promise still to be kept,
 * as `{ kind, id, date }`. `logs` are the debts' logs by debt id.
 */
export function duesToRemind (range, { debts, book, logs = new Map() }) {
  const debtDues = debts
    .filter(({ status, reminderOn }) => status === 'active' && reminderOn)
    .flatMap(debt => duesBetween(debt, range.start, range.end))
    .filter(({ left, fromPay }) => left > 0 && !fromPay)
    .map(({ debtId, day }) => ({ kind: 'debt', id: debtId, date: day }))

  const promises = debts
    .filter(({ status }) => status === 'active')
    .flatMap(debt => promisesOwedBy(range.end, debt, logs.get(debt.id)))
    .filter(({ promisedFor }) => promisedFor >= range.start)
    .map(({ debtId, promisedFor }) => ({ kind: 'promise', id: debtId, date: promisedFor }))

  const lines = book.lines.filter(({ id, reminderOn }) => reminderOn || book.revisions.has(id))
  const billDues = occurrencesIn({ ...book, lines }, range)
    .filter(({ terms, paid }) => terms.reminderOn && !paid)
    .map(({ lineId, date }) => ({ kind: 'bill', id: lineId, date }))

  return [...debtDues, ...promises, ...billDues]
}
