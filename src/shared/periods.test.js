import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { PAY_CYCLES } from '../../test/support/payCycles.js'
import { addDays } from './calendar.js'
import { cyclesOfKind, formatPeriod, nextPeriod, paydaysAround, periodHolds, periodOf, previousPeriod } from './periods.js'

function bounds (cycles, day) {
  const { start, end } = periodOf(cycles, day)
  return [start, end]
}

test('cutoffs run from payday to payday, and February pays on its last day', () => {
  assert.deepEqual(bounds('cutoff', '2027-01-06'), ['2026-12-30', '2027-01-14'])
  assert.deepEqual(bounds('cutoff', '2027-01-29'), ['2027-01-15', '2027-01-29'])
  assert.deepEqual(bounds('cutoff', '2027-02-27'), ['2027-02-15', '2027-02-27'])
  assert.deepEqual(bounds('cutoff', '2028-03-01'), ['2028-02-29', '2028-03-14'])
})

test('a period starts on the borrower’s own payday', () => {
  const on = (name, day) => bounds([PAY_CYCLES[name]], day)
  assert.deepEqual(on('on the 10th and 25th', '2027-01-06'), ['2026-12-25', '2027-01-09'])
  assert.deepEqual(on('on Saturdays', '2027-01-06'), ['2027-01-02', '2027-01-08'])
  assert.deepEqual(on('every two weeks', '2027-01-06'), ['2026-12-25', '2027-01-07'])
  assert.deepEqual(on('on the 31st', '2027-03-01'), ['2027-02-28', '2027-03-30'])
  assert.equal(formatPeriod(periodOf([PAY_CYCLES['on the 31st']], '2027-03-01')), 'Feb 28 – Mar 30')
  assert.equal(formatPeriod(periodOf('month', '2027-03-09')), 'Mar 2027')
})

test('a new cycle ends the running period the day before, and leaves earlier ones and other kinds of list alone', () => {
  const cycles = [PAY_CYCLES['on the 15th and 30th'], { ...PAY_CYCLES['on the 10th and 25th'], from: '2027-01-25' }]
  assert.deepEqual(bounds(cycles, '2027-01-06'), ['2026-12-30', '2027-01-14'])
  assert.deepEqual(bounds(cycles, '2027-01-20'), ['2027-01-15', '2027-01-24'])
  assert.deepEqual(bounds(cycles, '2027-01-30'), ['2027-01-25', '2027-02-09'])
  assert.deepEqual(bounds(cyclesOfKind(cycles, 'cutoff'), '2027-01-30'), ['2027-01-25', '2027-02-09'])
  assert.deepEqual(bounds(cyclesOfKind(cycles, 'week'), '2027-01-30'), ['2027-01-25', '2027-01-31'])
})

test('periods tile every day, through any changes of cycle', () => {
  const anyCycle = fc.constantFrom(...Object.values(PAY_CYCLES))
  fc.assert(fc.property(anyCycle, fc.array(fc.tuple(anyCycle, fc.nat(90)), { maxLength: 4 }), (first, changes) => {
    const cycles = [first]
    for (const [cycle, wait] of changes) {
      const [, from] = paydaysAround(cycle, addDays(cycles.at(-1).from ?? '2027-11-01', wait))
      cycles.push({ ...cycle, from })
    }
    let period = periodOf(cycles, '2027-10-01')
    for (let day = period.start; day < '2029-04-01'; day = addDays(day, 1)) {
      if (!periodHolds(period, day)) {
        assert.deepEqual(previousPeriod(nextPeriod(period)), period)
        period = nextPeriod(period)
        assert.equal(period.start, day)
      }
      assert.deepEqual(periodOf(cycles, day), period)
    }
  }), { seed: 1, numRuns: 40 })
})
