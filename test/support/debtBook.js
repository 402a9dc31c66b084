// One debt and its records, changed through the same rules as the forms use, on a day that the test moves.
import assert from 'node:assert/strict'
import { entryChange } from '../../src/shared/debts/changes.js'
import { debtAfter, deriveDebt } from '../../src/shared/debts/debt.js'
import { offeredAmount, paymentChanges } from '../../src/shared/debts/paying.js'
import { debtCollections } from '../../src/shared/debts/records.js'
import { findProblems } from '../../src/shared/records/fields.js'
import { newPlanChanges } from '../../src/shared/roadmap/plan.js'
import { debtData } from './debtData.js'

export const pesos = amount => Math.round(amount * 100)

export const debtEntity = fields => ({ id: 'debt', ...debtData(fields) })

export function openDebt (fields) {
  const record = debtEntity(fields)
  assert.equal(findProblems(debtCollections.debts.schema, record), null)
  let ids = 0
  const newId = () => `entry-${++ids}`

  const book = {
    debt: deriveDebt(record, {}, record.trackedSince),
    now: () => Date.parse(book.debt.today),
    on (today) {
      book.debt = deriveDebt(book.debt.record, book.debt.sources, today)
      return book
    },
    edit (data) {
      book.debt = deriveDebt({ ...book.debt.record, ...data }, book.debt.sources, book.debt.today)
      return book
    },
    commit (changes) {
      for (const { collection, data } of changes) if (data) assert.equal(findProblems(debtCollections[collection].schema, data), null)
      book.debt = debtAfter(book.debt, changes)
      return book
    },
    /** With no arguments, this is Pay and then Save. */
    pay ({ dues = book.debt.nextDue ? [book.debt.nextDue] : [], ...payment } = {}) {
      const defaults = { id: newId(), amount: offeredAmount(book.debt, dues), paidOn: book.debt.today }
      return book.commit(paymentChanges(book.debt, { ...defaults, ...payment }, dues, book.now()))
    },
    add: (collection, entry) => book.commit([entryChange(book.debt, collection, { id: newId(), day: book.debt.today, ...entry }, book.now())]),
    charge: (kind, amount, more) => book.add('adjustments', { kind, amount, ...more }),
    match: (balance, more) => book.add('statements', { balance, ...more })
  }
  return book
}

/** A plan saved over these books' debts, as the app reads it back. */
export function savePlan (books, { strategy = 'snowball', extraMonthly = 0 } = {}) {
  const [record, ...positions] = newPlanChanges(books.map(book => book.debt), { strategy, extraMonthly }, { id: 'plan', now: books[0].now() + 60_000 })
  return { ...record.data, positions: positions.map(({ data }) => data) }
}
