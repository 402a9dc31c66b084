// Records with no `rules`, as version 1.0 stored them.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { debtEntity, openDebt, pesos } from '../../../test/support/debtBook.js'
import { deriveDebt } from './debt.js'
import { minimumsIn } from './dues.js'

// Each line is a generated history, entered through 1.0's form rules, with what 1.0's engine made of it on three days.
const HISTORIES = readFileSync(new URL('../../../test/samples/debtHistories.jsonl', import.meta.url), 'utf8')
  .trim().split('\n').map(line => JSON.parse(line))

test('debts stored by 1.0 keep their balance and status, and no more of them is overdue', () => {
  assert.equal(HISTORIES.length, 400)
  for (const [index, { record, sources, figures, overdue }] of HISTORIES.entries()) {
    const debts = figures.map(([day]) => deriveDebt(record, sources, day))
    assert.deepEqual(debts.map(({ today, balance, status }) => [today, balance, status]), figures, `line ${index + 1}`)
    // A last due now asks for its small remainder too, and so for the whole balance.
    const { overdueAmount, balance } = debts[0]
    assert.ok(overdueAmount <= overdue || overdueAmount === balance, `line ${index + 1}`)
  }
})

test('a payment filed past an older unpaid due now covers that one', () => {
  const payments = [{ id: 'p', amount: pesos(1000), paidOn: '2027-02-25', dueOn: '2027-02-20' }]
  const debt = deriveDebt(debtEntity({ rules: undefined }), { payments }, '2027-02-25')
  assert.deepEqual([debt.balance, debt.overdueSince], [pesos(9000), '2027-02-20'])
})

test("a fee on a one-off due raises it, and counts in the due's period only when it is dated there", () => {
  const schedule = { every: 'once', dueOn: '2027-02-05' }
  const book = openDebt({ rules: undefined, originalAmount: pesos(5600), minPayment: 0, schedule })
  const minimums = () => minimumsIn(book.debt, { start: '2027-01-30', end: '2027-02-14' }).map(due => due.amount)
  book.on('2027-02-08').charge('fee', pesos(200))
  assert.deepEqual([minimums(), book.debt.overdueAmount], [[pesos(5800)], pesos(5800)])
  book.on('2027-02-15').charge('fee', pesos(300)).pay()
  assert.deepEqual([minimums(), book.debt.status], [[pesos(5800)], 'paid'])
})
