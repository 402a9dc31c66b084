import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { users } from '../../src/backend/db/schema/users.js'
import { preparePowerCut } from '../support/powerCut.js'
import { debtRecord, paymentRecord, pullAll, push, stampAt, tombstoneOf } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const newMember = () => server.signIn(randomUUID())
const outcomesOf = results => results.map(result => result.outcome)
const stored = async member => (await pullAll(member)).records
const setUser = (member, values) => server.db.update(users).set(values).where(eq(users.id, member.user.id))

test('a pull gives what was pushed, and then only what is new', async () => {
  const member = await newMember()
  const debt = debtRecord('d', { fieldOfANewerApp: [1, { a: 2 }] })
  assert.deepEqual(await push(member, debt), [{ id: 'd', outcome: 'saved' }])
  const first = await pullAll(member)
  assert.deepEqual(first.records, [debt])
  assert.deepEqual((await pullAll(member, first.cursor)).records, [])

  const payment = paymentRecord('p', 'd')
  await push(member, payment)
  assert.deepEqual((await pullAll(member, first.cursor)).records, [payment])
})

test('the latest stamp wins, writeId breaks a tie, and a retry writes nothing', async () => {
  const member = await newMember()
  const winner = debtRecord('d', { minPayment: 2 }, { writeId: 'b' })
  const tied = { ...debtRecord('d'), updatedAt: winner.updatedAt, writeId: 'a' }
  const older = debtRecord('d', {}, { updatedAt: stampAt(-1000) })
  assert.deepEqual(outcomesOf(await push(member, older, winner, tied, older)), ['saved', 'saved', 'stale', 'stale'])

  const { records, cursor } = await pullAll(member)
  assert.deepEqual(records, [winner])
  assert.deepEqual(await push(member, winner, older), [
    { id: 'd', outcome: 'saved', record: winner },
    { id: 'd', outcome: 'stale', record: winner }
  ])
  assert.equal((await pullAll(member, cursor)).cursor, cursor)
})

test('a stamp from the future is reset, and its retry cannot win again', async () => {
  const member = await newMember()
  const ahead = debtRecord('d', { minPayment: 90_000 }, { updatedAt: stampAt(3 * 365 * 86_400_000) })
  const [{ record }] = await push(member, ahead)
  assert.ok(record.updatedAt <= stampAt(0))
  assert.deepEqual(await push(member, ahead), [{ id: 'd', outcome: 'saved', record }])

  const later = debtRecord('d', { minPayment: 120_000 }, { updatedAt: stampAt(10) })
  await push(member, later)
  assert.deepEqual(await push(member, ahead), [{ id: 'd', outcome: 'stale', record: later }])
})

test('a deleted debt stays deleted, with its stored, simultaneous and late payments', async () => {
  const member = await newMember()
  const debt = debtRecord('d')
  await push(member, debt, paymentRecord('stored', 'd'), debtRecord('other'), paymentRecord('kept', 'other'))
  await push(member, paymentRecord('simultaneous', 'd'), tombstoneOf(debt, { updatedAt: stampAt(-60_000), data: debt.data }))
  const results = await push(member, paymentRecord('late', 'd'), debtRecord('d', {}, { updatedAt: stampAt(60_000) }))
  assert.deepEqual(results.map(({ outcome, record }) => [outcome, record.deleted]), [['stale', true], ['stale', true]])

  const records = await stored(member)
  assert.deepEqual(records.filter(record => !record.deleted).map(record => record.id), ['other', 'kept'])
  assert.deepEqual(records.filter(record => record.deleted).map(record => record.data), [{}, {}, {}, {}])
})

test('a rejected record gets its reason and blocks nothing', async () => {
  const member = await newMember()
  const results = await push(member,
    debtRecord('bad', { dueDay: 32 }), null, { ...debtRecord('role'), collection: 'users' }, debtRecord('nul\0'), debtRecord('good'))
  assert.deepEqual(outcomesOf(results), ['rejected', 'rejected', 'rejected', 'rejected', 'saved'])
  assert.match(results[0].message, /dueDay/)
  assert.equal((await stored(member)).length, 1)
})

test('text comes back as it was sent, whatever it holds', async () => {
  const member = await newMember()
  const awkward = 'ñ ₱ \0 \ud83d \\u0000 \'"; drop table records; --'
  const records = [paymentRecord('{a,"b"}\\', 'd', { note: awkward }), paymentRecord('p', awkward)]
  await push(member, ...records)
  assert.deepEqual(await stored(member), records)
})

test('pages end at 500 records or about a megabyte, and skip nothing', async () => {
  const member = await newMember()
  const payments = Array.from({ length: 501 }, (_, index) => paymentRecord(`p${index}`, 'd'))
  assert.equal((await member.call('POST', '/sync', { records: payments })).status, 413)
  await push(member, ...payments.slice(0, 500))
  await push(member, payments[500])
  const small = await pullAll(member)
  assert.deepEqual([small.records, small.pages], [payments, 2])

  for (let index = 0; index < 8; index++) await push(member, debtRecord(`long${index}`, { extra: 'x'.repeat(127_000) }))
  const long = await pullAll(member, small.cursor)
  assert.deepEqual([long.records.length, long.pages], [8, 2])
})

test('a full account refuses new records, and still takes edits and deletes', async () => {
  const member = await newMember()
  await push(member, debtRecord('old', {}, { updatedAt: stampAt(-1000) }))
  await setUser(member, { recordCount: 200_000 })
  const results = await push(member, debtRecord('new'), debtRecord('old'), tombstoneOf(debtRecord('old')), debtRecord('new'))
  assert.deepEqual(outcomesOf(results), ['rejected', 'saved', 'saved', 'saved'])
  assert.match(results[0].message, /200,000 records/)
})

test('a cursor that is foreign, or ahead of the database, is answered from the start', async () => {
  const member = await newMember()
  await push(member, debtRecord('a'))
  const { epoch } = await pullAll(member)
  for (const since of [`${randomUUID()}:1`, 'nonsense']) assert.equal((await pullAll(member, since)).records.length, 1)

  const afterLoss = await pullAll(member, `${epoch}:9`)
  assert.equal(afterLoss.records.length, 1)
  assert.notEqual(afterLoss.epoch, epoch)
})

test('a cursor alone shows a power cut, also once more has been written than was lost', async () => {
  const member = await newMember()
  await push(member, debtRecord('kept'))
  const early = await pullAll(member)
  const cutPower = await preparePowerCut(server, member)
  await push(member, debtRecord('lost'))
  const late = await pullAll(member)
  await cutPower()
  await push(member, debtRecord('a'))
  await push(member, debtRecord('b'))

  assert.equal((await pullAll(member, early.cursor)).epoch, early.epoch)
  const noticed = await pullAll(member, late.cursor)
  assert.notEqual(noticed.epoch, late.epoch)
  assert.equal(noticed.records.length, 3)
})

test('a record over 128 kB is refused, counted in bytes', async () => {
  const member = await newMember()
  const padded = (id, extra) => debtRecord(id, { extra })
  const results = await push(member, padded('a', 'x'.repeat(197_000)), padded('b', '₱'.repeat(43_000)), padded('c', '₱'.repeat(42_000)))
  assert.deepEqual(outcomesOf(results), ['rejected', 'rejected', 'saved'])
  assert.match(results[0].message, /128 kB/)
})

test('an account of 100 MB takes only what does not make it larger, tombstones included', async () => {
  const member = await newMember()
  const earlier = { updatedAt: stampAt(-1000) }
  await push(member, debtRecord('long', { extra: 'x'.repeat(5000) }, earlier), debtRecord('short', {}, earlier))
  await setUser(member, { recordBytes: 100_000_000 })
  const results = await push(member,
    debtRecord('new'), tombstoneOf(debtRecord('never')), debtRecord('short', { extra: 'x' }), debtRecord('short'),
    tombstoneOf(debtRecord('long')), debtRecord('new'))
  assert.deepEqual(outcomesOf(results), ['rejected', 'rejected', 'rejected', 'saved', 'saved', 'saved'])
  assert.match(results[0].message, /100 MB/)
})

test('the running count of bytes is what counting them afresh gives', async () => {
  const member = await newMember()
  const bytesHeld = async () => (await server.db.select().from(users).where(eq(users.id, member.user.id)))[0].recordBytes
  await push(member, debtRecord('d'), paymentRecord('p', 'd', { note: '₱ ñ 🙂' }), debtRecord('ñ', {}, { versions: {} }))
  await push(member, tombstoneOf(debtRecord('d')), paymentRecord('late', 'd'))
  const running = await bytesHeld()
  await setUser(member, { recordBytes: null })
  await push(member, debtRecord('ñ', {}, { versions: {}, updatedAt: stampAt(1000) }))
  assert.equal(await bytesHeld(), running)
})

test('versions that make no sense are refused', async () => {
  const member = await newMember()
  const senseless = ['text', [], { set: 7 }, { fields: { dueDay: 'soon' } }, { set: `${stampAt(60_000)} later` }, { textEdits: { a: 'one' } }]
  const results = await push(member, ...senseless.map(versions => debtRecord('d', {}, { versions })))
  assert.deepEqual(outcomesOf(results), senseless.map(() => 'rejected'))
})
