import assert from 'node:assert/strict'
import { test } from 'node:test'
import { debtEntity, openDebt, pesos } from '../../../test/support/debtBook.js'
import { capsPassed } from './caps.js'
import { remainingDues } from './dues.js'
import { instalmentCount, trueCost } from './instalments.js'
import { termsOf } from './terms.js'

function addOnLoan (addOnPct, months) {
  const originalAmount = pesos(100_000 * (1 + addOnPct / 100 * months))
  return debtEntity({ amountReceived: pesos(100_000), originalAmount, minPayment: Math.round(originalAmount / months), interestIncluded: true })
}

test("a 1.20% add-on rate over 12 to 36 months spans BPI's published 25.03% to 25.74% a year", () => {
  const yearly = [12, 18, 24, 30, 36].map(months => trueCost(addOnLoan(1.2, months)).monthlyPct * 12)
  assert.deepEqual([Math.min(...yearly).toFixed(2), Math.max(...yearly).toFixed(2)], ['25.03', '25.74'])
})

test('2.95% add-on over three months is 4.36% on the diminishing balance', () => {
  const { cost, monthlyPct } = trueCost(addOnLoan(2.95, 3))
  assert.deepEqual([cost, monthlyPct.toFixed(2)], [pesos(8850), '4.36'])
})

test('a 15-day loan that pays out 4,000 of 5,000 costs 1.25² − 1 a month', () => {
  const schedule = { every: 'once', dueOn: '2027-01-21' }
  const loan = debtEntity({ originalAmount: pesos(5000), amountReceived: pesos(4000), borrowedOn: '2027-01-06', schedule })
  assert.deepEqual([trueCost(loan).cost, trueCost(loan).monthlyPct.toFixed(2)], [pesos(1000), '56.25'])
  assert.equal(trueCost({ ...loan, borrowedOn: undefined }), null)
})

test('a loan with no fees costs its own rate, and one that never ends has no figure', () => {
  const loan = debtEntity({ monthlyRatePct: '3', amountReceived: pesos(10_000) })
  assert.deepEqual([trueCost(loan).cost, trueCost(loan).monthlyPct.toFixed(2)], [pesos(2065.58), '3.00'])
  assert.equal(trueCost({ ...loan, monthlyRatePct: '30' }), null)
})

test('a daily loan that never ends has no count, and one that its short first period saves has one', () => {
  const countOf = fields => instalmentCount(openDebt({ type: 'bank_loan', ...fields }).debt)
  assert.equal(countOf({ monthlyRatePct: '3', schedule: { every: 'day', amount: pesos(5) } }), null)
  assert.equal(countOf({ schedule: { every: 'day', amount: pesos(0.5) } }), null)
  // ₱1,000 is all of a month's interest on ₱10,000, but the first due bears only 14 days of it.
  assert.deepEqual(countOf({ monthlyRatePct: '10', borrowedOn: '2027-01-06' }), { paid: 0, total: 32 })
})

test('instalments count those paid before the debt was added, and a penalty takes none back', () => {
  const book = openDebt({ originalAmount: pesos(6000), openingBalance: pesos(4000), interestIncluded: true })
  assert.deepEqual(instalmentCount(book.debt), { paid: 2, total: 6 })
  assert.deepEqual(instalmentCount(book.pay().debt), { paid: 3, total: 6 })
  assert.deepEqual(instalmentCount(book.charge('penalty', pesos(500)).debt), { paid: 3, total: 6 })
  assert.equal(instalmentCount(openDebt({ type: 'bank_card' }).debt), null)
})

test('the true cost and the count of instalments are what the ledger comes to, on every schedule', () => {
  const schedules = [{ every: 'day', amount: pesos(100) }, { every: 'week', weekday: 6, amount: pesos(250) }, { every: 'halfMonth', secondDay: 5, amount: pesos(600) }]
  for (const schedule of [undefined, ...schedules, { every: 'once', dueOn: '2027-02-20' }]) {
    const book = openDebt({ type: 'bank_loan', monthlyRatePct: '3', amountReceived: pesos(9500), borrowedOn: '2027-01-06', schedule })
    const counts = []
    while (book.debt.balance > 0) counts.push(instalmentCount(book.on(book.debt.nextDue.day).pay().debt))
    assert.equal(trueCost(book.debt.record).repaid, book.debt.totals.paid)
    if (counts.length > 1) assert.deepEqual(counts, counts.map((_, index) => ({ paid: index + 1, total: counts.length })))
  }
})

test('₱5,000 repaid by ₱3,000 in 7 days and again a month later costs 29 to 30% a month', () => {
  const amounts = { originalAmount: pesos(6000), amountReceived: pesos(5000), minPayment: pesos(3000) }
  const { monthlyPct } = trueCost(debtEntity({ ...amounts, dueDay: 13, borrowedOn: '2027-01-06' }))
  assert.ok(monthlyPct > 29 && monthlyPct < 30, `${monthlyPct}`)
})

test('a penalty after a double payment leaves 2 of 12 paid', () => {
  const book = openDebt({ originalAmount: pesos(12_000), interestIncluded: true }).pay({ amount: pesos(2000) })
  assert.deepEqual(instalmentCount(book.charge('penalty', pesos(500)).debt), { paid: 2, total: 12 })
})

test("a small app loan names the ceilings that it passes, and a large or long one or a bank's does not", () => {
  const schedule = { every: 'once', dueOn: '2027-02-06' }
  const small = { type: 'online_app', amountReceived: pesos(5000), borrowedOn: '2027-01-06', minPayment: 0, schedule }
  const capsOn = (day, fields) => capsPassed(openDebt({ ...small, originalAmount: pesos(5600), ...fields }).on(day).debt)
  assert.deepEqual(capsOn('2027-01-06', { late: { percentAMonth: '5' } }), [])
  assert.deepEqual(capsOn('2027-01-06', { originalAmount: pesos(5700) }), ['cost'])
  assert.deepEqual(capsOn('2027-06-01', { late: { amountADay: pesos(50) } }), ['penalty', 'total'])

  const dear = { originalAmount: pesos(20_000) }
  const exempt = [{ amountReceived: pesos(10_001) }, { schedule: { every: 'once', dueOn: '2027-05-07' } }, { type: 'bank_loan' }]
  assert.deepEqual(exempt.flatMap(fields => capsOn('2027-01-06', { ...dear, ...fields })), [])
})

test('a pay-later account has no count of instalments, with or without a statement day', () => {
  const { debt } = openDebt({ type: 'online_app', kind: 'payLater', interestIncluded: true })
  assert.equal(instalmentCount(debt), null)
})

test("a list's small last due stays on its own date, and is not counted as paid", () => {
  const list = [1200, 34_000, 2100].map((amount, index) => ({ day: `2027-0${index + 2}-10`, amount: pesos(amount) }))
  const book = openDebt({ originalAmount: pesos(37_300), monthlyRatePct: '0', schedule: { every: 'list', list } })
  assert.deepEqual(remainingDues(book.debt).map(({ day, amount }) => ({ day, amount })), list)
  assert.deepEqual(instalmentCount(book.debt), { paid: 0, total: 3 })
})

test('after new terms, the count is of the payments made and those now left', () => {
  const agree = (book, terms) =>
    book.edit({ ...terms, earlierTerms: [{ ...termsOf(book.debt.record), replacedOn: book.debt.today }] })

  const loan = openDebt({ originalAmount: pesos(12_000), openingBalance: pesos(10_000), interestIncluded: true })
  agree(loan.on('2027-01-20').pay().on('2027-02-01'), { minPayment: pesos(3000) })
  assert.deepEqual(instalmentCount(loan.debt), { paid: 3, total: 6 })
  assert.deepEqual(instalmentCount(loan.pay().pay().pay().debt), { paid: 6, total: 6 })

  const missed = openDebt({ interestIncluded: true, schedule: { every: 'once', dueOn: '2027-01-10' } })
  agree(missed.on('2027-01-25'), { schedule: undefined })
  assert.deepEqual(instalmentCount(missed.debt), { paid: 0, total: 10 })
})
