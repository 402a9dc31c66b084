import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { say } from '../words.js'
import { checkRecord } from './validate.js'

const DATA = { debtId: 'debt', amount: 100, paidOn: '2027-01-06' }
const PAYMENT = { collection: 'payments', id: 'one', updatedAt: '2027-01-06T00:00:00.000Z', writeId: 'write', deleted: false, data: DATA }

test('a record keeps its six fields, with its stamp in one spelling', () => {
  assert.deepEqual(checkRecord({ ...PAYMENT, updatedAt: '2027-01-06T08:00:00+08:00', isModerator: true }), { record: PAYMENT })
})

test('a tombstone carries no data', () => {
  assert.deepEqual(checkRecord({ ...PAYMENT, deleted: true }).record.data, {})
})

test('each refusal names its cause', () => {
  const cases = [
    [{ collection: 'constructor' }, /kind of record/],
    [{ id: 'a\u0000' }, /needs an id/],
    [{ writeId: '' }, /writeId/],
    [{ updatedAt: 'January 6' }, /ISO/],
    [{ deleted: 'no' }, /true or false/],
    [{ data: [] }, /no data/],
    [{ data: { ...DATA, amount: '100' } }, /^amount:/],
    [{ data: { ...DATA, extra: 'x'.repeat(200_000) } }, /too large/],
    [{ data: { ...DATA, extra: JSON.parse('['.repeat(9) + ']'.repeat(9)) } }, /too deeply/]
  ]
  for (const [fields, cause] of cases) assert.match(say(checkRecord({ ...PAYMENT, ...fields }).problem), cause)
})

test('any JSON in any field gets a record or a problem, and never throws', () => fc.assert(fc.property(
  fc.constantFrom(...Object.keys(PAYMENT), ...Object.keys(DATA)),
  fc.jsonValue(),
  (field, value) => {
    const { record, problem } = checkRecord(field in DATA ? { ...PAYMENT, data: { ...DATA, [field]: value } } : { ...PAYMENT, [field]: value })
    assert.notEqual(Boolean(record), Boolean(problem))
  }
), { seed: 3, numRuns: 500 }))

test('null in a known field is a field left out', () => {
  const payment = { debtId: 'debt', amount: 100, paidOn: '2027-01-15' }
  const check = data => checkRecord({ collection: 'payments', id: 'one', updatedAt: '2027-01-15T00:00:00Z', writeId: 'w', data })
  assert.deepEqual(check({ ...payment, note: null, later: null }).record.data, { ...payment, later: null })
  assert.equal(check({ ...payment, amount: null }).problem, 'amount: Fill this in.')
})
