import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PLOT_HEIGHT, formatTick, scaleOf } from './axis.js'

const ticksFor = (...values) => scaleOf([{ values }]).ticks.map(formatTick)

test('an axis holds zero and every value in round steps', () => {
  assert.deepEqual(ticksFor(3_543_159, 0), ['₱0', '₱10k', '₱20k', '₱30k', '₱40k'])
  assert.deepEqual(ticksFor(-200_000, null, 700_000), ['−₱2.5k', '₱0', '₱2.5k', '₱5k', '₱7.5k'])
})

test('a series with nothing in it still has an axis', () => {
  assert.deepEqual(ticksFor(null, 0), ['₱0', '₱1'])
  assert.equal(scaleOf([{ values: [] }]).yOf(0), PLOT_HEIGHT)
})
