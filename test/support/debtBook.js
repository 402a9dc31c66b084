// One debt and its records, changed through the same rules as the forms use, on a day that the test moves.
import assert from 'node:assert/strict'
import { entryChange, extensionChanges, statementChange, storedEntry } from '../../src/shared/debts/changes.js'
import { debtAfter, deriveDebt } from '../../src/shared/debts/debt.js'
import { offeredAmount, paymentChanges, previewPayment } from '../../src/shared/debts/paying.js'
import { CURRENT_RULES, debtCollections } from '../../src/shared/debts/records.js'
import { findProblems } from '../../src/shared/records/fields.js'
import { newPlanChanges } from '../../src/shared/roadmap/plan.js'
import { debtData } from './debtData.js'

export const pesos = amount => Math.round(amount * 100)

export const debtEntity = fields => ({ id: 'debt', rules: CURRENT_RULES, ...debtData(fields) })

export const openDebt = fields => openRecord(debtEntity(fields))

export function openRecord (record) {
  assert.equal(findProblems(debtCollections.debts.schema, record), null)
  let ids = 0
  const newId = () => `entry-${++ids}`
  const dated = entry => ({ id: newId(), day: book.debt.today, ...entry })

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
      book.debt = debtAfter(book.debt, changes)
      for (const { collection, id, deleted } of changes) {
        const stored = collection === 'debts' ? book.debt.record : storedEntry(book.debt, collection, id)
        if (!deleted) assert.equal(findProblems(debtCollections[collection].schema, stored), null)
      }
      return book
    },
    /** With no arguments, this is Pay and then Save. `dues` are those of a row that is being paid. */
    pay ({ dues, ...payment } = {}) {
      const offered = offeredAmount(book.debt, dues ?? [book.debt.nextDue].filter(Boolean))
      const defaults = { id: newId(), amount: offered, paidOn: book.debt.today, dueOn: dues?.at(-1)?.day }
      const isEdit = storedEntry(book.debt, 'payments', payment.id)
      return book.commit(paymentChanges(book.debt, isEdit ? payment : { ...defaults, ...payment }, book.now()))
    },
    preview: payment => previewPayment(book.debt, { id: newId(), paidOn: book.debt.today, ...payment }, book.now()),
    add: (collection, entry) => book.commit([entryChange(book.debt, collection, dated(entry), book.now())]),
    charge: (kind, amount, more) => book.add('adjustments', { kind, amount, ...more }),
    match: (balance, more) => book.commit([statementChange(book.debt, dated({ balance, ...more }), book.now())]),
    extend: extension => book.commit(extensionChanges(book.debt, dated({ amount: 0, ...extension }), book.now()))
  }
  return book
}

/** A plan saved over these books' debts, as the app reads it back. */
export function savePlan (books, { strategy = 'snowball', extraMonthly = 0 } = {}) {
  const [record, ...courses] = newPlanChanges(books.map(book => book.debt), { strategy, extraMonthly }, { id: 'plan', now: books[0].now() + 60_000 })
  return { ...record.data, courses: courses.map(({ data }) => data) }
}
