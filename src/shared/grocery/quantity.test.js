import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { periodOf } from '../periods.js'
import { schoolDaysIn } from './baon.js'
import { asPaid, costOf, resized } from './pricing.js'
import { formatQuantity, readQuantity, stepQuantity } from './quantity.js'
import { MAX_QUANTITY } from './units.js'

test('quantities are read as people type them', () => {
  const typed = ['2', ' 1.15 ', '1,5', '1,500', '1/2', '1 / 4', '1 3/4', '2½', '1/3']
  assert.deepEqual(typed.map(text => readQuantity(text).value), [2000, 1150, 1500, 1_500_000, 500, 250, 1750, 2500, 333])
  for (const text of ['', '0', '-1', '1/0', '0/0', '1.2345', 'two', '100000']) assert.ok(readQuantity(text).problem, text)
})

test('a written quantity reads back the same', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: MAX_QUANTITY }), quantity =>
    readQuantity(formatQuantity(quantity)).value === quantity), { seed: 1 })
})

test('plus and minus step by what suits the unit, and never reach zero', () => {
  const around = (quantity, unit) => [-1, 1].map(direction => stepQuantity({ quantity, unit }, direction))
  assert.deepEqual(around(1150, 'kg'), [1000, 1250])
  assert.deepEqual(around(2000, 'kg'), [1750, 3000])
  assert.deepEqual(around(3000, 'kg'), [2000, 4000])
  assert.deepEqual(around(250_000, 'g'), [200_000, 300_000])
  assert.deepEqual(around(1000, 'lata'), [1000, 2000])
})

test('a line price grows with its quantity: 3 for ₱100 makes 6 for ₱200', () => {
  const apples = { quantity: 3000, price: 10_000, priceFor: 'line' }
  assert.equal(costOf({ ...apples, ...resized(apples, 6000) }), 20_000)
})

test('a total paid is counted to the centavo, whatever the weight', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 50_000 }), fc.nat(500_000), fc.constantFrom('kg', 'g', undefined), (quantity, paid, unit) => {
    const item = { quantity: 1000, unit, price: 5250 }
    return costOf({ ...item, ...asPaid(item, { paid, paidFor: 'line', quantity }), bought: true }) === paid
  }), { seed: 2 })
})

test('school days are the weekdays of the period', () => {
  assert.deepEqual(['week', 'cutoff', 'month'].map(kind => schoolDaysIn(periodOf(kind, '2027-01-20'))), [5000, 11_000, 21_000])
})
