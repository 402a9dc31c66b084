import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { roadmapAlone } from '../roadmap/roadmap.js'
import { duesBetween } from './dues.js'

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
