// A borrower with several debts, who reads the roadmap and pays through the same rules as the screens use.
import assert from 'node:assert/strict'
import { debtAfter, deriveDebt } from '../../src/shared/debts/debt.js'
import { previewPayment } from '../../src/shared/debts/paying.js'
import { CURRENT_RULES } from '../../src/shared/debts/records.js'
import { COLLECTIONS } from '../../src/shared/records/collections.js'
import { findProblems } from '../../src/shared/records/fields.js'
import { nextPayments, paymentFor } from '../../src/shared/roadmap/nextPayments.js'
import { newPlanChanges, withCeiling } from '../../src/shared/roadmap/plan.js'
import { MINIMUMS_ONLY } from '../../src/shared/roadmap/roadmap.js'
import { liveRoadmapOf, standingOf } from '../../src/shared/roadmap/standing.js'
import { debtData } from './debtData.js'

function assertStorable (changes) {
  for (const { collection, data } of changes) assert.equal(findProblems(COLLECTIONS[collection].schema, data), null)
}

/** `fieldsById` are the debts, added on January 6, 2027. With a `capacity` the budget has income. */
export function borrowerWith (fieldsById, capacity) {
  let ticks = 0
  const budget = { capacity: capacity ?? 0, hasIncome: capacity !== undefined, hasExpenses: true }
  const borrower = {
    today: '2027-01-06',
    debts: [],
    saved: undefined,
    now: () => Date.parse(borrower.today) + ++ticks * 1000,
    debt: id => borrower.debts.find(debt => debt.id === id),
    get standing () { return standingOf({ debts: borrower.debts, saved: borrower.saved, today: borrower.today, ...budget }) },
    get roadmap () { return liveRoadmapOf(borrower.standing) },
    get rows () { return nextPayments(borrower.roadmap) },
    row: id => borrower.rows.find(row => row.debt.id === id),
    on (today) {
      borrower.today = today
      borrower.debts = borrower.debts.map(debt => deriveDebt(debt.record, debt.sources, today))
      return borrower
    },
    commit (changes) {
      assertStorable(changes)
      for (const change of changes) {
        const { collection, id, data } = change
        if (collection === 'debts') borrower.debts = [...borrower.debts, deriveDebt({ id, ...data }, {}, borrower.today)]
        else borrower.debts = borrower.debts.map(debt => (debt.id === data.debtId ? debtAfter(debt, [change]) : debt))
      }
      return borrower
    },
    add (id, fields) {
      const data = debtData({ rules: CURRENT_RULES, lenderName: id, trackedSince: borrower.today, ...fields })
      return borrower.commit([{ collection: 'debts', id, data }])
    },
    pay (id, amount, options) {
      const payment = { id: `payment-${ticks}`, amount, paidOn: borrower.today, ...options }
      const { changes, excess } = previewPayment(borrower.debt(id), payment, borrower.now())
      assert.ok(!(excess > 0), 'exceeds balance')
      return borrower.commit(changes)
    },
    /** Taps a row of "What to pay", and saves. */
    payRow (row) {
      const { debtId, amount, ...options } = paymentFor(row)
      return borrower.pay(debtId, amount, options)
    },
    savePlan (settings) {
      const choice = withCeiling({ ...MINIMUMS_ONLY, ...settings }, budget)
      const changes = newPlanChanges(borrower.debts, choice, { id: 'plan', now: borrower.now() })
      assertStorable(changes)
      const [record, ...courses] = changes.map(change => change.data)
      borrower.saved = { ...record, courses }
      return borrower
    }
  }
  for (const [id, fields] of Object.entries(fieldsById)) borrower.add(id, fields)
  return borrower
}
