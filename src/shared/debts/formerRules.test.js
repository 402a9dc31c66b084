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

// Each expected charge below is what 1.0 made of the same records.
function interestOn (day, fields, sources) {
  const { entries } = deriveDebt(debtEntity({ rules: undefined, monthlyRatePct: '3', ...fields }), sources, '2027-04-01')
  return entries.find(entry => entry.kind === 'interest' && entry.day === day).amount
}
const recorded = (id, day, fields) => ({ id, day, paidOn: day, recordedAt: `${day}T00:00:00.000Z`, ...fields })

test('a payment that names no due, after a lower statement, is still for the due that was unpaid', () => {
  const statements = [recorded('s', '2027-01-25', { balance: pesos(9000) })]
  const payments = [recorded('p', '2027-02-01', { amount: pesos(1000) })]
  assert.equal(interestOn('2027-02-20', {}, { statements, payments }), pesos(240))
})

test('a lower statement covers the fallen dues where no balance depends on it', () => {
  const statements = [recorded('s', '2027-01-25', { balance: pesos(9000) })]
  assert.equal(deriveDebt(debtEntity({ rules: undefined, monthlyRatePct: '3' }), { statements }, '2027-02-01').overdueAmount, 0)
})

test('a payment from before the debt was added follows its due through an extension', () => {
  const payments = [recorded('p', '2027-01-02', { amount: pesos(500) })]
  const adjustments = [recorded('x', '2027-01-21', { kind: 'extension', amount: 0, dueOn: '2027-01-20', movedTo: '2027-02-04' })]
  assert.equal(interestOn('2027-01-20', {}, { payments, adjustments }), pesos(300))
})

test("an extension's paid fee keeps its interest when new terms then leave no due", () => {
  const once = { monthlyRatePct: '3', minPayment: 0, dueDay: 20, schedule: { every: 'once', dueOn: '2027-01-20' } }
  const terms = { minPayment: 0, earlierTerms: [{ ...once, replacedOn: '2027-01-22' }] }
  const adjustments = [recorded('x', '2027-01-19', { kind: 'extension', amount: pesos(200), dueOn: '2027-01-20', movedTo: '2027-03-05' })]
  const payments = [recorded('x:fee', '2027-01-19', { amount: pesos(200), dueOn: '2027-03-05' })]
  assert.equal(interestOn('2027-01-20', terms, { payments, adjustments }), pesos(306))
})

const extension = (id, day, dueOn, movedTo) => recorded(id, day, { kind: 'extension', amount: 0, dueOn, movedTo })

test('a part payment stays with its due when that is extended past the next one', () => {
  const payments = [recorded('p', '2027-01-18', { amount: pesos(500), dueOn: '2027-01-20' })]
  const adjustments = [extension('x', '2027-01-26', '2027-01-20', '2027-02-25')]
  assert.equal(interestOn('2027-01-20', {}, { payments, adjustments }), pesos(300))
})

test('a payment that names no due takes the next one, even when extensions have moved all that is owed past it', () => {
  const payments = [recorded('p', '2027-02-10', { amount: pesos(500) })]
  const adjustments = [extension('x', '2027-03-01', '2027-01-20', '2027-02-20'), extension('y', '2027-03-02', '2027-02-20', '2027-03-21')]
  assert.equal(interestOn('2027-02-20', { originalAmount: pesos(1500) }, { payments, adjustments }), pesos(31.35))
})

test('a payment stays with its due when the older one has a later payment of its own', () => {
  const payments = [
    recorded('feb', '2027-01-22', { amount: pesos(1000), dueOn: '2027-02-20' }),
    recorded('jan', '2027-01-28', { amount: pesos(1000), dueOn: '2027-01-20' })
  ]
  assert.equal(interestOn('2027-02-20', {}, { payments }), pesos(279))
  assert.equal(deriveDebt(debtEntity({ rules: undefined }), { payments }, '2027-02-25').overdueAmount, 0)
})
