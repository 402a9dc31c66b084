import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { say } from './words.js'
import { manilaDayOf } from '../../test/support/manila.js'
import { addDays, addMonths, dayInMonth, dayOf, daysBetween, formatDay, isDay, monthsBetween, weekdayOf } from './calendar.js'
import { dayReaderFor } from './typedDays.js'

test('a due day past the end of a month falls on its last day', () => {
  const dues = [0, 1, 2, 3, 13].map(count => dayInMonth(addMonths('2027-01', count), 31))
  assert.deepEqual(dues, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2028-02-29'])
})

test('half past midnight in Manila is already the new day', () => {
  process.env.TZ = 'Asia/Manila'
  assert.equal(dayOf('2027-03-15T16:30:00Z'), '2027-03-16')
  process.env.TZ = 'America/Los_Angeles'
  assert.equal(manilaDayOf('2027-03-15T16:30:00Z'), '2027-03-16')
})

test('a day reads the same in every zone', () => {
  for (const zone of ['Asia/Manila', 'Asia/Dubai', 'America/Los_Angeles']) {
    process.env.TZ = zone
    assert.equal(formatDay('2027-04-01'), 'Apr 1, 2027')
    assert.equal(weekdayOf('2027-04-04'), 7)
  }
})

test('adding days or months and counting them agree', () => {
  fc.assert(fc.property(fc.integer({ min: -1000, max: 5000 }), count => {
    assert.ok(isDay(addDays('2027-01-06', count)))
    assert.equal(daysBetween('2027-01-06', addDays('2027-01-06', count)), count)
    assert.equal(monthsBetween('2027-01', addMonths('2027-01', count)), count)
  }), { seed: 1 })
})

test('a date is read in its usual spellings and refused when it could be two', () => {
  const readDay = dayReaderFor([])
  for (const text of ['2027-01-15', '2027/1/15', 'Jan 15, 2027', '15 january 2027', '15-Jan-2027', '1/15/2027', '15.01.2027']) {
    assert.deepEqual(readDay(text), { value: '2027-01-15' }, text)
  }
  assert.match(say(readDay('01/02/2027').problem), /could be Jan 2, 2027 or Feb 1, 2027/)
  assert.match(say(readDay('2027-02-30').problem), /not a date/)
})
