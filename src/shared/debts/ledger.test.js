import assert from 'node:assert/strict'
import { test } from 'node:test'
import { debtEntity, openDebt, pesos } from '../../../test/support/debtBook.js'
import { MAX_CENTAVOS } from '../money.js'
import { estimateChange } from './changes.js'
import { balanceOn, deriveDebt, progressOf } from './debt.js'
import { balanceThatMayHold } from './paying.js'

const interestOf = ({ entries }) => entries.filter(({ kind }) => kind === 'interest').map(({ day, amount }) => [day, amount])

test('editing and deleting a payment moves the balance with it', () => {
  const book = openDebt({ originalAmount: pesos(5000) })
  assert.equal(book.pay({ id: 'p', amount: pesos(1000) }).debt.balance, pesos(4000))
  assert.equal(book.pay({ id: 'p', amount: pesos(400) }).debt.balance, pesos(4600))
  assert.equal(book.commit([{ collection: 'payments', id: 'p', deleted: true }]).debt.balance, pesos(5000))
})

test('interest falls on each due day after the debt was added, on what was owed before that due was paid', () => {
  const book = openDebt({ monthlyRatePct: '3', trackedSince: '2027-01-20' }).pay()
  book.on('2027-02-05').pay().on('2027-03-20')
  assert.deepEqual(interestOf(book.debt), [['2027-02-20', pesos(270)], ['2027-03-20', pesos(248.10)]])
  assert.equal(balanceOn(book.debt, '2027-02-19'), pesos(8000))
  assert.equal(balanceOn(book.debt, '2027-02-20'), pesos(8270))
  assert.equal(balanceOn(book.debt, '2027-01-19'), 0)
})

test('a corrected interest replaces the estimate, and later months build on it', () => {
  const book = openDebt({ monthlyRatePct: '3' }).on('2027-02-20')
  book.commit([estimateChange(book.debt, book.debt.entries[1], 0)])
  assert.deepEqual(interestOf(book.debt), [['2027-01-20', 0], ['2027-02-20', pesos(300)]])
  assert.equal(book.debt.sources.interestOverrides[0].id, 'debt:2027-01-20')
})

test('a later charge reopens a paid debt, and the payment that cleared it earns no interest', () => {
  const book = openDebt({ monthlyRatePct: '3' }).pay({ amount: pesos(10_000) })
  assert.deepEqual([book.debt.status, book.debt.progress, book.debt.paidOffOn], ['paid', 100, '2027-01-06'])
  book.on('2027-01-10').charge('purchase', pesos(100)).on('2027-01-20')
  assert.deepEqual([book.debt.status, book.debt.balance], ['active', pesos(103)])
})

test('a statement absorbs interest and whatever was recorded before it, whichever syncs first', () => {
  const record = debtEntity({ monthlyRatePct: '3' })
  const payments = [{ id: 'p', amount: pesos(1000), paidOn: '2027-01-20', updatedAt: '2027-01-20T01:00:00.000Z' }]
  const statements = [{ id: 's', balance: pesos(9000), day: '2027-01-20', recordedAt: '2027-01-20T02:00:00.000Z' }]
  assert.equal(deriveDebt(record, { statements }, '2027-01-21').balance, pesos(9000))
  assert.equal(deriveDebt(record, { payments, statements }, '2027-01-21').balance, pesos(9000))
})

test('a statement does not absorb an entry dated after it, and an edit keeps an absorbed payment absorbed', () => {
  const book = openDebt().on('2027-01-25').pay({ id: 'early', paidOn: '2027-01-10' }).charge('fee', pesos(50))
  book.match(pesos(9100), { day: '2027-01-22' })
  assert.equal(book.debt.balance, pesos(9150))
  book.on('2027-02-01').pay({ id: 'early', paidOn: '2027-01-10', amount: pesos(900) })
  assert.equal(book.debt.balance, pesos(9150))
})

test('a balance holds a payment of an earlier date that is recorded later, unless the borrower says it does not', () => {
  for (const [paidOn, kind] of [['2027-01-02', 'opening'], ['2027-01-10', 'statement']]) {
    const book = openDebt().on('2027-01-15')
    if (kind === 'statement') book.match(pesos(10_000))
    assert.equal(balanceThatMayHold(book.debt, paidOn).kind, kind)
    assert.equal(balanceThatMayHold(book.debt, '2027-01-15'), undefined)
    assert.equal(book.preview({ amount: pesos(1000), paidOn }).isHeld, true)
    assert.equal(book.pay({ id: 'p', paidOn }).debt.balance, pesos(10_000))
    assert.equal(book.debt.nextDue.day, '2027-02-20')
    assert.equal(book.pay({ id: 'p', alreadyCounted: false }).debt.balance, pesos(9000))
  }
})

test('an overpayment is measured on its own date, and two phones that overpay together keep both payments', () => {
  const book = openDebt({ monthlyRatePct: '3' }).on('2027-01-21')
  const excess = payment => book.preview(payment).excess
  assert.equal(excess({ amount: pesos(12_000), paidOn: '2027-01-21' }), pesos(1700))
  assert.equal(excess({ amount: pesos(10_300), paidOn: '2027-01-21' }), 0)
  assert.equal(excess({ amount: pesos(10_300), paidOn: '2027-01-19' }), pesos(300))

  const both = openDebt().pay({ amount: pesos(6000) }).pay({ amount: pesos(6000) }).debt
  assert.deepEqual([both.balance, both.overpaid, both.payments.length], [0, pesos(2000), 2])
})

test('interest left to run for centuries stops at the largest amount', () => {
  const { debt } = openDebt({ monthlyRatePct: '30', schedule: { every: 'once', dueOn: '2999-01-20' } }).on('2047-01-01')
  assert.deepEqual([debt.balance, debt.nextDue.left], [MAX_CENTAVOS, MAX_CENTAVOS])
})

test('progress is rounded down and held to 0–100', () => {
  assert.deepEqual([progressOf(1, 1_000_000), progressOf(0, 0), progressOf(200, 100), progressOf(71, 100)], [99, 100, 0, 29])
})

test('noting a payment that a balance already holds adds no interest', () => {
  for (const [paidOn, kind] of [['2027-01-02', 'opening'], ['2027-01-10', 'statement']]) {
    const book = openDebt({ monthlyRatePct: '3' }).on('2027-01-15')
    if (kind === 'statement') book.match(pesos(10_000))
    book.on('2027-01-25').pay({ paidOn, amount: pesos(3000), dues: [], alreadyCounted: true })
    assert.deepEqual([book.debt.balance, book.debt.nextDue.day], [pesos(10_300), '2027-02-20'])
  }
})

test('the totals lead from the original amount to the balance', () => {
  const book = openDebt({ openingBalance: pesos(8000), monthlyRatePct: '3' })
  book.pay({ amount: pesos(500), paidOn: '2026-12-20', alreadyCounted: true, dues: [] })
  book.on('2027-01-21').pay().charge('purchase', pesos(300)).charge('discount', pesos(40)).match(pesos(7600))
  assert.deepEqual(book.debt.totals, {
    beforeAdded: pesos(-1500), paid: pesos(1500), moved: 0, charges: pesos(240), purchases: pesos(300), discounts: pesos(40), corrections: pesos(100)
  })
  assert.equal(book.debt.balance, pesos(10_000 - 1500 - 1500 + 240 + 300 - 40 + 100))
})
