// Two phones that change one thing before either hears of the other.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { UNDO_MS } from '../../src/frontend/helpers/store/outbox.js'
import { openTestPhone, openTestPhones, syncAll } from '../support/phone.js'
import { debtRecord, paymentRecord, pullAll, push } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const record = (collection, id, data) => ({ collection, id, data })
const BILL = record('budgetLines', 'meralco', { category: 'household', label: 'Meralco', amount: 185_000, date: '2027-01-10', repeat: 'month' })
const ITEM = record('groceryItems', 'bigas', { planId: 'cutoff:2026-12-30', name: 'Bigas', category: 'pantry', quantity: 1000, bought: true })
const PROFILE = record('profile', 'me', { payFrequency: 'monthly', fullName: 'Ana', onboarded: true })
const LETTER = record('drafts', 'letter', { templateKey: 'dispute', title: 'Letter', body: 'Dear Sir' })
const DEBT_DELETION = [{ collection: 'debts', id: 'debt', deleted: true }]

async function twoPhonesWith (...records) {
  const phones = await openTestPhones(server, {}, {})
  phones[0].store.commit(records)
  await syncAll(phones)
  return phones
}

const THIS_MONTH = { lineId: 'meralco', on: '2027-01-10' }
const CHANGES = {
  'a bill\'s amount and its paid mark': [BILL, { collection: 'budgetExceptions', id: 'meralco:2027-01-10' }, { ...THIS_MONTH, amount: 264_000 }, { ...THIS_MONTH, paid: true }],
  'a debt\'s minimum and its reminder': [debtRecord('debt', { reminderOn: false }), debtRecord('debt'), { minPayment: 77_700 }, { reminderOn: true }],
  'an item\'s price paid and its quantity': [ITEM, ITEM, { paid: 5500 }, { quantity: 3000 }],
  'the address and the reminder time': [PROFILE, PROFILE, { address: 'Cebu' }, { reminderTime: '06:30' }],
  'a letter\'s title and its text': [LETTER, LETTER, { title: 'To Tala' }, { body: 'Dear Sir\n\nOne more thing.' }]
}

for (const [name, [start, { collection, id }, ...changes]] of Object.entries(CHANGES)) {
  test(`${name} both stay, whichever phone syncs first`, async () => {
    for (const first of [0, 1]) {
      const phones = await twoPhonesWith(start)
      phones.forEach((phone, index) => phone.save({ collection, id, data: changes[index] }))
      await syncAll([phones[first], phones[1 - first]])
      for (const { store } of phones) {
        const [kept, ...others] = store.list(collection)
        assert.deepEqual([kept, others], [{ ...kept, ...changes[0], ...changes[1] }, []])
      }
    }
  })
}

const bodiesOn = ({ store }) => store.list('drafts').map(({ body }) => body).sort()

test('both texts of a letter are kept, also when the other phone\'s lands between a pull and a push', async () => {
  for (const [typesLast, lands] of [[0, 'before'], [1, 'before'], [0, 'between'], [1, 'between']]) {
    const phones = await twoPhonesWith(LETTER)
    for (const index of [1 - typesLast, typesLast]) {
      for (const body of ['Half typed', `From phone ${index}`]) phones[index].save({ ...LETTER, data: { body } })
    }
    if (lands === 'before') await phones[1].sync()
    await phones[0].sync({ afterAnswer: () => phones[1].sync() })
    await syncAll(phones)
    for (const phone of phones) assert.deepEqual(bodiesOn(phone), ['From phone 0', 'From phone 1'])
  }
})

test('a letter edited in turns makes no copy, even with answers lost', async () => {
  const phones = await twoPhonesWith(LETTER)
  for (const [turn, phone] of [...phones, ...phones].entries()) {
    await phone.sync()
    phone.save({ ...LETTER, data: { body: `Turn ${turn}` } })
    await phone.syncLosingAnswer()
  }
  await syncAll(phones)
  assert.deepEqual(phones.map(bodiesOn), [['Turn 3'], ['Turn 3']])
})

test('typing on in an open editor keeps the text that arrived under it', async () => {
  const phones = await twoPhonesWith(LETTER)
  phones[1].save({ ...LETTER, data: { body: 'Theirs' } })
  await syncAll(phones)
  phones[0].store.commit([{ ...LETTER, data: { body: 'Mine' }, typedOver: 'Dear Sir' }])
  await syncAll(phones)
  assert.deepEqual(bodiesOn(phones[1]), ['Mine', 'Theirs'])
})

test('an undone delete is never sent, so a payment and an edit made elsewhere stay', async () => {
  for (const syncsMeanwhile of [false, true]) {
    const phones = await twoPhonesWith(debtRecord('debt'), paymentRecord('earlier', 'debt'))
    const [deleter, payer] = phones
    const { undo } = deleter.store.commit(DEBT_DELETION)
    payer.store.commit([paymentRecord('payment', 'debt', { amount: 500_000 }), record('payments', 'earlier', { note: 'GCash' })])
    await payer.sync()
    if (syncsMeanwhile) await deleter.sync({ whileUndoable: true })
    undo()
    await syncAll(phones)

    assert.deepEqual((await pullAll(phones.member)).records.filter(({ deleted }) => deleted), [])
    for (const { store } of phones) {
      assert.deepEqual([store.list('debts').length, store.get('payments', 'payment').amount, store.get('payments', 'earlier').note], [1, 500_000, 'GCash'])
    }
  }
})

test('a delete that is not undone is sent once Undo has gone, also after reopening', async () => {
  const phones = await twoPhonesWith(debtRecord('debt'))
  phones[0].store.commit(DEBT_DELETION)
  await phones[0].store.flush()
  const reopened = await openTestPhone(server, phones.member, { disk: phones[0].disk, clockErrorMs: UNDO_MS })
  await reopened.sync({ whileUndoable: true })
  await phones[1].sync()
  assert.deepEqual(phones[1].store.list('debts'), [])
})

test('undoing an edit leaves what another phone changed meanwhile', async () => {
  const phones = await twoPhonesWith(PROFILE)
  const { undo } = phones[0].save({ ...PROFILE, data: { fullName: 'Typo' } })
  phones[1].save({ ...PROFILE, data: { address: 'Cebu' } })
  await syncAll(phones)
  undo()
  await syncAll(phones)
  const { fullName, address } = phones[1].store.get('profile', 'me')
  assert.deepEqual([fullName, address], ['Ana', 'Cebu'])
})

test('undoing the first change to a bill or to the profile keeps another phone\'s', async () => {
  const phones = await twoPhonesWith(BILL)
  const thisMonth = fields => record('budgetExceptions', 'meralco:2027-01-10', { ...THIS_MONTH, ...fields })
  phones[1].store.commit([thisMonth({ paid: true }), PROFILE])
  phones[0].store.commit([thisMonth({ amount: 264_000 }), record('profile', 'me', { address: 'Typo' })]).undo()
  await syncAll(phones)
  for (const { store } of phones) {
    const [{ paid, amount }] = store.list('budgetExceptions')
    const { fullName, address } = store.get('profile', 'me')
    assert.deepEqual([paid, amount, fullName, address], [true, undefined, 'Ana', undefined])
  }
})

test('saving a form unchanged sends nothing', async () => {
  const [phone] = await twoPhonesWith(PROFILE)
  phone.save(PROFILE)
  assert.equal(phone.store.status.get().waiting, 0)
})

test('a choice made before the first sync does not wipe the profile', async () => {
  const phones = await openTestPhones(server, {})
  await push(phones.member, { ...debtRecord('me', {}, { updatedAt: '2020-01-01T00:00:00.000Z' }), ...PROFILE })
  phones[0].save({ ...PROFILE, data: { payFrequency: 'weekly' } })
  await phones[0].sync()
  assert.deepEqual((await pullAll(phones.member)).records[0].data, { ...PROFILE.data, payFrequency: 'weekly' })
})

test('another account\'s records are taken over whole, beside what is there', async () => {
  const [former] = await twoPhonesWith(debtRecord('debt'), PROFILE)
  former.store.setValue('debtOrder', 'balance')
  const phones = await twoPhonesWith(record('profile', 'me', { address: 'Cebu' }))
  await phones[0].store.absorb(former.store)
  await syncAll(phones)
  const { fullName, address } = phones[1].store.get('profile', 'me')
  assert.deepEqual([fullName, address, phones[1].store.list('debts').length, phones[0].store.getValue('debtOrder')], ['Ana', 'Cebu', 1, 'balance'])

  phones[1].disk.writesLeft = 0
  await assert.rejects(phones[1].store.absorb(former.store), /could not store/)
})
