import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { addDays } from './calendar.js'
import { PERIOD_KINDS, nextPeriod, periodHolds, periodOf, previousPeriod } from './periods.js'

test('cutoffs run from payday to payday, and February pays on its last day', () => {
  const bounds = day => Object.values(periodOf('cutoff', day)).slice(1)
  assert.deepEqual(bounds('2027-01-06'), ['2026-12-30', '2027-01-14'])
  assert.deepEqual(bounds('2027-01-29'), ['2027-01-15', '2027-01-29'])
  assert.deepEqual(bounds('2027-02-27'), ['2027-02-15', '2027-02-27'])
  assert.deepEqual(bounds('2028-03-01'), ['2028-02-29', '2028-03-14'])
})

test('periods of every kind tile each day of several years', () => {
  fc.assert(fc.property(fc.constantFrom(...PERIOD_KINDS), fc.nat(9000), (kind, offset) => {
    let period = periodOf(kind, addDays('2020-01-01', offset))
    for (let day = period.start, left = 4 * 366; left > 0; day = addDays(day, 1), left--) {
      if (!periodHolds(period, day)) {
        assert.deepEqual(previousPeriod(nextPeriod(period)), period)
        period = nextPeriod(period)
        assert.equal(period.start, day)
      }
      assert.deepEqual(periodOf(kind, day), period)
    }
  }), { seed: 1, numRuns: 15 })
})
