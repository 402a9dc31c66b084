import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { copyOfLosingText } from './bothTexts.js'
import { stampChanges } from './edit.js'
import { mergeRecords } from './merge.js'
import { checkRecord } from './validate.js'

const whole = (collection, minute, writeId, data) =>
  ({ collection, id: 'one', updatedAt: new Date(minute * 60_000).toISOString(), writeId, deleted: !data, data: data ?? {} })

const create = (...write) => stampChanges(undefined, whole(...write))

/** The record after the phone named by the first letter of `writeId` has changed `fields`. */
function edit (record, minute, writeId, fields) {
  const data = JSON.parse(JSON.stringify({ ...record.data, ...fields }))
  return stampChanges(record, whole(record.collection, minute, writeId, data), () => writeId[0])
}

const merged = (...records) => records.reduce(mergeRecords, undefined)

function assertMergesTo (left, right, data) {
  assert.deepEqual(merged(left, right).data, data)
  assert.deepEqual(merged(right, left), merged(left, right))
}

const PROFILE = create('profile', 1, 'a', { fullName: 'Ana', address: 'Cebu', contact: '1' })
const LETTER = create('drafts', 1, 'a1', { templateKey: 'dispute', title: 'Letter', body: 'Dear' })

test('changes to different fields both stay, and a cleared field stays cleared', () => assertMergesTo(
  edit(PROFILE, 2, 'b', { address: 'Davao', contact: undefined }),
  edit(PROFILE, 3, 'c', { reminderTime: '07:00' }),
  { fullName: 'Ana', address: 'Davao', reminderTime: '07:00' }
))

test('for one field the later stamp wins, and the writeId breaks a tie', () => {
  const named = (minute, writeId) => edit(PROFILE, minute, writeId, { fullName: writeId })
  assertMergesTo(named(3, 'b'), named(2, 'z'), { ...PROFILE.data, fullName: 'b' })
  assertMergesTo(named(2, 'b'), named(2, 'z'), { ...PROFILE.data, fullName: 'z' })
})

test('two phones that create one record keep each other\'s fields', () =>
  assertMergesTo(PROFILE, create('profile', 2, 'b', { reminderTime: '07:00' }), { ...PROFILE.data, reminderTime: '07:00' }))

test('a whole record replaces every older field, and no newer one', () => assertMergesTo(
  edit(PROFILE, 3, 'c', { address: 'Davao' }),
  whole('profile', 2, 'b', { fullName: 'Ben' }),
  { fullName: 'Ben', address: 'Davao' }
))

test('a pulled record that a program stamps anew counts as whole', () => {
  const restamped = { ...edit(PROFILE, 2, 'b', { address: 'Davao' }), ...whole('profile', 3, 'c', { fullName: 'Ben' }) }
  assert.deepEqual(checkRecord(restamped).record, whole('profile', 3, 'c', { fullName: 'Ben' }))
})

test('a debt\'s terms move as one', () => {
  const debt = create('debts', 1, 'a', { lenderName: 'Tala', minPayment: 100, dueDay: 1 })
  assertMergesTo(
    edit(debt, 2, 'b', { minPayment: 200, schedule: { every: 'day' }, lenderName: 'Tala PH' }),
    edit(debt, 3, 'c', { dueDay: 9 }),
    { lenderName: 'Tala PH', minPayment: 100, dueDay: 9 }
  )
})

test('a later edit brings back a draft, but never a debt', () => {
  assert.deepEqual(merged(whole('drafts', 2, 'b'), edit(LETTER, 3, 'c', { title: 'Back' })).data, { ...LETTER.data, title: 'Back' })
  assert.equal(merged(whole('debts', 1, 'a'), whole('debts', 2, 'b', {})).deleted, true)
})

test('a record deleted and made again has none of its old fields', () =>
  assertMergesTo(PROFILE, edit(whole('profile', 2, 'b'), 3, 'c', { fullName: 'Ben' }), { fullName: 'Ben' }))

test('automatic values that the borrower has seen beat another phone\'s guess, and lose to its real edit', () => {
  const seen = edit(create('groceryItems', 0, 'a', { name: 'Bigas', quantity: 2 }), 5, 'b', { bought: true })
  const guess = create('groceryItems', 0, 'z', { name: 'bigas', quantity: 3, store: 'Palengke' })
  assertMergesTo(seen, guess, { name: 'Bigas', quantity: 2, bought: true })
  assert.equal(merged(seen, edit(guess, 4, 'y', { name: 'Malagkit' })).data.name, 'Malagkit')
})

test('a text is copied only when neither edit followed the other', () => {
  const first = edit(LETTER, 2, 'a2', { body: 'Dear Sir' })
  const following = edit(edit(first, 3, 'b1', { body: 'Dear Sir, I' }), 4, 'a3', { body: 'Dear Sir, I owe' })
  const rival = edit(LETTER, 5, 'c1', { body: 'Dear Madam' })
  const retitled = edit(LETTER, 6, 'c2', { title: 'To Tala' })
  for (const other of [LETTER, following, retitled, first]) assert.equal(copyOfLosingText(first, other), undefined)

  const copy = copyOfLosingText(following, rival)
  assert.deepEqual(copy.data, { ...following.data, copyOf: 'one' })
  assert.deepEqual(copyOfLosingText(rival, following), copy)
})

const FIELDS = ['lenderName', 'minPayment', 'dueDay', 'schedule', 'reminderOn', 'ofANewerVersion']
const writes = fc.array(fc.record({
  kind: fc.constantFrom('edit', 'edit', 'edit', 'merge', 'create', 'whole'),
  from: fc.nat(),
  other: fc.nat(),
  wait: fc.integer({ min: 1, max: 3 }),
  fields: fc.dictionary(fc.constantFrom(...FIELDS), fc.option(fc.nat(3), { nil: undefined }), { minKeys: 1 })
}), { minLength: 2, maxLength: 10 })

/** Copies of one debt, each made from earlier ones as phones would. */
function copiesMadeBy (plan) {
  const copies = [create('debts', 1, 'first', { lenderName: 0 })]
  for (const [index, { kind, from, other, wait, fields }] of plan.entries()) {
    const base = copies[from % copies.length]
    const data = { ...JSON.parse(JSON.stringify(fields)), note: index }
    const make = {
      edit: () => edit(base, Date.parse(base.updatedAt) / 60_000 + wait, `w${index}`, { ...fields, note: index }),
      merge: () => mergeRecords(base, copies[other % copies.length]),
      create: () => create('debts', wait, `w${index}`, data),
      whole: () => whole('debts', wait, `w${index}`, data)
    }
    copies.push(make[kind]())
  }
  return copies
}

test('neither the order nor the grouping of merges changes the result, and a repeat changes nothing', () => fc.assert(
  fc.property(writes, fc.nat(), (plan, cut) => {
    const copies = copiesMadeBy(plan)
    const result = merged(...copies)
    const split = 1 + cut % (copies.length - 1)
    assert.deepEqual(merged(...[...copies].reverse()), result)
    assert.deepEqual(mergeRecords(merged(...copies.slice(split)), merged(...copies.slice(0, split))), result)
    for (const copy of copies) assert.equal(mergeRecords(result, copy), result)
  }),
  { seed: 5, numRuns: 1000 }
))
