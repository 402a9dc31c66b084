import assert from 'node:assert/strict'
import { test } from 'node:test'
import { monthlyInterest, readRate } from './rate.js'

test('a rate is read as people type it', () => {
  const typed = { 3: '3', ' 3.50 % ': '3.5', '.5': '0.5', '1,5': '1.5', '03': '3', '1.4583% a month': '1.4583', '2%/mo': '2', '30.0': '30' }
  for (const [text, value] of Object.entries(typed)) assert.deepEqual(readRate(text), { value })
})

test('a rate that is unclear or out of range is refused with the reason', () => {
  const refused = { '': /Enter the monthly/, '-3': /Use digits/, '24% a year': /a month/, 36: /yearly/, '1,500': /point/, 1.45833: /four/ }
  for (const [text, reason] of Object.entries(refused)) assert.match(readRate(text).problem, reason)
})

test('interest is exact and rounds half up', () => {
  assert.equal(monthlyInterest(12_500_000, '0.75'), 93_750)
  assert.equal(monthlyInterest(50, '1'), 1)
  assert.equal(monthlyInterest(49, '1'), 0)
  assert.equal(monthlyInterest(99_999_999_999, '29.9999'), 29_999_900_000)
})
