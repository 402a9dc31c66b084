import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { roadmapAlone } from '../roadmap/roadmap.js'
import { duesBetween, uncoveredDues } from './dues.js'

test("check 2: paying each due with the form's defaults follows the projection to the centavo", () => {
  const book = openDebt({ monthlyRatePct: '3' })
  for (let month = 1; month <= 12; month++) {
    const projected = roadmapAlone(book.debt)
    assert.deepEqual([projected.courses[0].payments.length, projected.interest + book.debt.totals.charges], [13 - month, pesos(2065.58)])
    book.on(book.debt.nextDue.day).pay()
  }
  assert.deepEqual(book.debt.payments.map(({ amount }) => amount), [...Array(11).fill(pesos(1000)), pesos(1065.58)])
  assert.deepEqual([book.on('2030-01-01').debt.balance, book.debt.overpaid, book.debt.status], [0, 0, 'paid'])
})

test('interest still to fall on a due paid early is known ahead', () => {
  const { debt } = openDebt({ monthlyRatePct: '3' }).pay()
  assert.deepEqual([debt.balance, ...duesBetween(debt, '2027-01-01', '2027-02-28').map(due => due.interest)], [pesos(9000), pesos(300), pesos(279)])
})

const amount = fc.integer({ min: 1, max: pesos(3000) })
const anyDebt = fc.record({
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3', '30'),
  dueDay: fc.integer({ min: 1, max: 31 }),
  schedule: fc.constantFrom(
    undefined,
    { every: 'halfMonth', amount: pesos(500), secondDay: 30 },
    { every: 'halfMonth', inFull: true, secondDay: 30 },
    { every: 'week', amount: pesos(250), weekday: 3 },
    { every: 'day', amount: pesos(40) },
    { every: 'once', dueOn: '2027-02-10' })
})
const anyLife = fc.array(fc.record({
  wait: fc.integer({ min: 0, max: 25 }),
  action: fc.constantFrom('pay', 'payAhead', 'penalty', 'discount', 'statement', 'extension'),
  amount
}), { maxLength: 12 })

function live (fields, life) {
  const book = openDebt(fields)
  for (const { wait, action, amount } of life) {
    const { balance, nextDue, today } = book.on(addDays(book.debt.today, wait)).debt
    const within = Math.min(amount, balance)
    if (action === 'penalty') book.charge('penalty', amount)
    if (action === 'statement') book.match(amount * 3)
    if (within === 0) continue
    if (action === 'pay') book.pay({ amount: within })
    if (action === 'payAhead') book.pay({ amount: within, dues: uncoveredDues(book.debt, 3).slice(-1) })
    if (action === 'discount') book.charge('discount', within)
    if (action === 'extension' && nextDue) {
      book.charge('extension', amount, { dueOn: nextDue.day, movedTo: addDays(nextDue.day > today ? nextDue.day : today, 7) })
    }
  }
  return book
}

test('paying the balance shown, on any day, leaves the debt paid for good', () => {
  fc.assert(fc.property(anyDebt, anyLife, fc.integer({ min: 0, max: 40 }), (fields, life, wait) => {
    const book = live(fields, life)
    book.on(addDays(book.debt.today, wait))
    if (book.debt.balance > 0) book.pay({ amount: book.debt.balance })
    for (const later of [0, 1, 400]) {
      const { balance, overpaid, status, nextDue } = book.on(addDays(book.debt.today, later)).debt
      assert.deepEqual([balance, overpaid, status, nextDue], [0, 0, 'paid', undefined])
    }
  }), { seed: 3, numRuns: 300 })
})

test('dues stay within the balance, and the order in which records arrive changes nothing', () => {
  fc.assert(fc.property(anyDebt, anyLife, (fields, life) => {
    const book = live(fields, life)
    const { balance, entries, unpaidDues, sources, today } = book.debt
    assert.ok(sumBy(unpaidDues, due => due.left) <= balance)
    Object.values(sources).forEach(records => records.reverse())
    assert.deepEqual(book.on(today).debt.entries, entries)
  }), { seed: 4, numRuns: 200 })
})
