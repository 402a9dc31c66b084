import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { supersedes } from './merge.js'

const write = (collection, second, writeId, deleted = false) =>
  ({ collection, id: 'one', updatedAt: new Date(second * 1000).toISOString(), writeId, deleted })

const merged = writes => writes.reduce((current, incoming) => (supersedes(incoming, current) ? incoming : current), undefined)

test('the later stamp wins, the writeId breaks a tie, and a repeat changes nothing', () => {
  assert.ok(supersedes(write('drafts', 2, 'a'), write('drafts', 1, 'z')))
  assert.ok(supersedes(write('drafts', 1, 'b'), write('drafts', 1, 'a')))
  assert.ok(!supersedes(write('drafts', 1, 'a'), write('drafts', 1, 'a')))
})

test('a later edit brings back a draft, but never a debt', () => {
  assert.equal(merged([write('drafts', 1, 'a', true), write('drafts', 2, 'b')]).deleted, false)
  assert.equal(merged([write('debts', 1, 'a', true), write('debts', 2, 'b')]).deleted, true)
})

test('the order in which writes arrive never changes the winner', () => fc.assert(fc.property(
  fc.constantFrom('debts', 'drafts'),
  fc.array(fc.record({ second: fc.nat(3), deleted: fc.boolean(), place: fc.nat() }), { minLength: 1 }),
  (collection, drawn) => {
    const writes = drawn.map(({ second, deleted, place }, index) => ({ ...write(collection, second, `${index}`, deleted), place }))
    assert.equal(merged([...writes].sort((left, right) => left.place - right.place)), merged(writes))
  }
), { seed: 5 }))
