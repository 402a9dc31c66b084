import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { buildSampleHousehold } from '../sample/household.js'
import { COLLECTIONS } from './collections.js'
import { findProblems } from './fields.js'
import { quickCheckOf } from './quickCheck.js'

const VALUES = [
  undefined, null, 0, 1, -1, 1.5, true, '', 'once', 'weekly', '2027-01-15', 'x'.repeat(600), [], [{}], {},
  NaN, '2027-01-15T08:00:00Z', '2027-01-15T08:00:00+08:00', '08:30', { every: 'day' }, { every: 'week' }, { every: 'week', weekday: 3 }
]

test('the quick check agrees with the whole schema, whichever field is changed', () => {
  const records = buildSampleHousehold({ today: '2027-01-06' })
  const verdicts = new Set()
  fc.assert(fc.property(fc.constantFrom(...records), fc.nat(), fc.constantFrom(...VALUES), (record, pick, value) => {
    const { schema } = COLLECTIONS[record.collection]
    const fields = Object.keys(schema.fields)
    const data = { ...record.data, [fields[pick % fields.length]]: value }
    const fits = quickCheckOf(schema)(data)
    verdicts.add(fits)
    assert.equal(fits, findProblems(schema, data) === null)
  }), { seed: 7, numRuns: 10_000 })
  assert.equal(verdicts.size, 2)
})
