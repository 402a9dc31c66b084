import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { totalOwed } from './debt.js'
import { duesBetween } from './dues.js'
import { listDebts } from './listing.js'

const debts = [
  openDebt({ lenderName: 'Aling Niña', type: 'store_credit', originalAmount: pesos(500), dueDay: 28 }),
  openDebt({ lenderName: 'Cash App', dueDay: 10 }),
  openDebt({ lenderName: 'Cleared' }).pay({ amount: pesos(10_000) }),
  openDebt({ lenderName: 'Old', dueDay: 8, archivedOn: '2027-01-09' })
].map(book => book.on('2027-01-15').debt)

const names = view => listDebts(debts, { search: '', show: 'current', kind: 'any', order: 'due', ...view }).map(debt => debt.lenderName)

test('paid debts come last in every order', () => {
  assert.deepEqual(names(), ['Cash App', 'Aling Niña', 'Cleared'])
  assert.deepEqual(names({ order: 'smallest' }), ['Aling Niña', 'Cash App', 'Cleared'])
})

test('search ignores case, accents and spaces, and filters narrow the list', () => {
  assert.deepEqual([names({ search: ' NINA' }), names({ search: 'cashapp' })], [['Aling Niña'], ['Cash App']])
  assert.deepEqual([names({ show: 'overdue' }), names({ show: 'archived' }), names({ kind: 'tab' })], [['Cash App'], ['Old'], ['Aling Niña']])
})

test('an archived debt leaves the total and the dues to come, and keeps its past dues', () => {
  assert.equal(totalOwed(debts), pesos(10_500))
  assert.deepEqual(duesBetween(debts[3], '2027-01-01', '2027-12-31').map(due => due.day), ['2027-01-08'])
})
