import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { createDisk } from '../support/phone.js'
import { debtRecord, paymentRecord } from '../support/records.js'

const openStore = (disk = createDisk()) => openRecordStore({ storage: disk.open(), newId: randomUUID })
const editDebt = data => [{ collection: 'debts', id: 'debt', data }]
const deletion = (collection, id) => [{ collection, id, deleted: true }]
const profile = (data, automatic) => [{ collection: 'profile', id: 'me', data, automatic }]
const idsOf = entities => entities.map(({ id }) => id).sort()

test('a commit shows at once and is there after reopening', async () => {
  const disk = createDisk()
  const store = await openStore(disk)
  store.commit([debtRecord('debt'), paymentRecord('payment', 'debt')])
  store.setValue('sort', 'balance')
  assert.equal(store.get('payments', 'payment').amount, 50_000)

  await store.flush()
  const reopened = await openStore(disk)
  assert.deepEqual(reopened.list('payments'), store.list('payments'))
  assert.equal(reopened.getValue('sort'), 'balance')
  assert.equal(reopened.status.get().waiting, 2)
})

test('one invalid change saves none of its action', async () => {
  const store = await openStore()
  assert.throws(() => store.commit([debtRecord('debt'), paymentRecord('payment', 'debt', { amount: 1.5 })]), /amount: Enter an amount/)
  assert.ok(store.isEmpty())
})

test('an edit keeps fields that it does not name, and removes those set to undefined', async () => {
  const store = await openStore()
  store.commit([debtRecord('debt', { fromNewerVersion: 7, borrowedOn: '2027-01-01' })])
  store.commit(editDebt({ minPayment: 900, borrowedOn: undefined }))
  const debt = store.get('debts', 'debt')
  assert.deepEqual([debt.minPayment, debt.fromNewerVersion, 'borrowedOn' in debt], [900, 7, false])
})

test('each write is stamped after the last, even when the clock runs backwards', async () => {
  let time = Date.parse('2027-01-06')
  const store = await openRecordStore({ storage: createDisk().open(), newId: randomUUID, clock: () => time })
  store.commit([debtRecord('debt')])
  time -= 3_600_000
  store.commit(editDebt({ dueDay: 1 }))
  assert.equal(store.get('debts', 'debt').updatedAt, '2027-01-06T00:00:00.001Z')
})

test('a change leaves other entities, groups and collections identical', async () => {
  const store = await openStore()
  store.commit([debtRecord('a'), debtRecord('b'), paymentRecord('to-a', 'a'), paymentRecord('to-b', 'b')])
  const [debts, groups] = [store.list('debts'), store.groups('payments', 'debtId')]
  store.commit([paymentRecord('more', 'a')])
  assert.equal(store.list('debts'), debts)
  assert.equal(store.groups('payments', 'debtId').get('b'), groups.get('b'))
  assert.deepEqual(idsOf(groups.get('a')), ['to-a'])
  assert.deepEqual(idsOf(store.groups('payments', 'debtId').get('a')), ['more', 'to-a'])
})

test('groups always agree with the list', () => fc.assert(fc.asyncProperty(
  fc.array(fc.array(fc.tuple(fc.constantFrom('1', '2', '3', '4'), fc.constantFrom('a', 'b', null)), { maxLength: 4 })),
  async commits => {
    const store = await openStore()
    for (const changes of commits) {
      store.groups('drafts', 'debtId')
      store.commit(changes.map(([id, debtId]) =>
        ({ collection: 'drafts', id, deleted: !debtId, data: { templateKey: 'dispute', title: id, body: '', debtId } })))
      for (const debtId of ['a', 'b']) {
        const expected = store.list('drafts').filter(draft => draft.debtId === debtId)
        assert.deepEqual(new Set(store.groups('drafts', 'debtId').get(debtId)), new Set(expected))
      }
    }
  }
), { seed: 11 }))

test('a deleted debt takes its children, and takes no later edit or payment', async () => {
  const store = await openStore()
  store.commit([debtRecord('debt'), paymentRecord('payment', 'debt')])
  store.commit(deletion('debts', 'debt'))
  assert.ok(store.wasDeleted('payments', 'payment'))
  assert.throws(() => store.commit([debtRecord('debt')]), /was deleted/)
  assert.throws(() => store.commit([paymentRecord('late', 'debt')]), /was deleted/)
})

test('undo after the deletion has left brings a debt back under a new id, with its children and its letter', async () => {
  const store = await openStore()
  store.commit([
    debtRecord('debt'),
    paymentRecord('payment', 'debt'),
    { collection: 'interestOverrides', id: 'debt:2027-01-15', data: { debtId: 'debt', day: '2027-01-15', amount: 0 } },
    { collection: 'drafts', id: 'letter', data: { templateKey: 'dispute', title: 'Letter', body: '', debtId: 'debt' } }
  ])
  const { undo } = store.commit(deletion('debts', 'debt'))
  store.outbox.offer(store.outbox.unsent())
  undo()
  undo()

  const [{ id }, ...others] = store.list('debts')
  assert.deepEqual(others, [])
  assert.notEqual(id, 'debt')
  assert.deepEqual(store.list('payments').map(({ debtId, amount }) => [debtId, amount]), [[id, 50_000]])
  assert.deepEqual(idsOf(store.list('interestOverrides')), [`${id}:2027-01-15`])
  assert.equal(store.get('drafts', 'letter').debtId, id)
})

test('undo reverses an edit and an addition made together', async () => {
  const store = await openStore()
  store.commit([debtRecord('debt')])
  store.commit([...editDebt({ dueDay: 1, borrowedOn: '2027-01-01' }), paymentRecord('payment', 'debt')]).undo()
  const { id, updatedAt, ...data } = store.get('debts', 'debt')
  assert.deepEqual(data, debtRecord('debt').data)
  assert.deepEqual(store.list('payments'), [])
})

test('an automatic write yields to a real one, and can be made again after its undo', async () => {
  const store = await openStore()
  store.commit(profile({ payFrequency: 'weekly' }, true)).undo()
  store.commit(profile({ payFrequency: 'monthly' }, true))
  assert.equal(store.get('profile', 'me').payFrequency, 'monthly')

  store.commit(profile({ payFrequency: 'semimonthly' }))
  store.commit(profile({ payFrequency: 'weekly' }, true))
  assert.equal(store.get('profile', 'me').payFrequency, 'semimonthly')
})
