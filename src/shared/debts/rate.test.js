import assert from 'node:assert/strict'
import { test } from 'node:test'
import { percentOf } from './rate.js'

test('a percentage is exact and rounds half up', () => {
  assert.equal(percentOf(12_500_000, '0.75'), 93_750)
  assert.equal(percentOf(50, '1'), 1)
  assert.equal(percentOf(49, '1'), 0)
  assert.equal(percentOf(99_999_999_999, '29.9999'), 29_999_900_000)
})

test('a share of a month is rounded once, not first by the month', () => {
  assert.equal(percentOf(150, '1', 1, 4), 0)
  assert.equal(percentOf(800_000, '2', 12, 26), 7385)
})
