import { occurrencesIn } from '../budget/occurrences.js'
import { duesBetween } from '../debts/dues.js'

/** The uncovered dues of debts and bills in `range` that have their reminder on, as `{ kind, id, date }`. */
export function duesToRemind (range, { debts, book }) {
  const debtDues = debts
    .filter(({ status, reminderOn }) => status === 'active' && reminderOn)
    .flatMap(debt => duesBetween(debt, range.start, range.end))
    .filter(({ left }) => left > 0)
    .map(({ debtId, day }) => ({ kind: 'debt', id: debtId, date: day }))

  const lines = book.lines.filter(({ id, reminderOn }) => reminderOn || book.revisions.has(id))
  const billDues = occurrencesIn({ ...book, lines }, range)
    .filter(({ terms, paid }) => terms.reminderOn && !paid)
    .map(({ lineId, date }) => ({ kind: 'bill', id: lineId, date }))

  return [...debtDues, ...billDues]
}
