import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { entryChange } from '../../src/shared/debts/changes.js'
import { deriveDebt } from '../../src/shared/debts/debt.js'
import { activateCatalogue } from '../../src/shared/words.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { debtRecord, paymentRecord, pullAll, push, stampAt } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const TODAY = '2027-01-06'
const THREE_YEARS_MS = 3 * 365 * 86_400_000

const server = await startTestServer()
after(server.stop)

const debtOn = ({ store }) => deriveDebt(store.get('debts', 'debt'), { payments: store.list('payments'), statements: store.list('statements') }, TODAY)
const setMinimum = (phone, minPayment) => phone.save({ collection: 'debts', id: 'debt', data: { minPayment } })
const minimumsOn = phones => phones.map(({ store }) => store.get('debts', 'debt').minPayment)

async function twoPhonesWithDebt (debt, firstOptions = {}) {
  const phones = await openTestPhones(server, firstOptions, {})
  await push(phones.member, debtRecord('debt', debt, { updatedAt: stampAt(-60_000) }))
  await syncAll(phones)
  return phones
}

test('a payment made offline is absorbed by a statement matched later on another phone', async () => {
  const phones = await twoPhonesWithDebt()
  const [first, second] = phones
  first.store.commit([entryChange(debtOn(first), 'payments', { id: 'payment', amount: 100_000, paidOn: TODAY }, first.store.now())])
  second.store.commit([entryChange(debtOn(second), 'statements', { id: 'statement', balance: 900_000, day: TODAY }, second.store.now() + 60_000)])
  await syncAll([second, first])
  assert.deepEqual(phones.map(phone => debtOn(phone).balance), [900_000, 900_000])
})

test('two offline payments, each pushed twice, are both kept once', async () => {
  const phones = await twoPhonesWithDebt({ originalAmount: 500_000, openingBalance: 500_000 })
  for (const [index, phone] of phones.entries()) {
    phone.save(paymentRecord(`payment-${index}`, 'debt'))
    await push(phones.member, ...phone.store.outbox.unsent())
    await phone.syncLosingAnswer()
  }
  await syncAll(phones)
  assert.deepEqual(phones.map(phone => [phone.store.list('payments').length, debtOn(phone).balance]), [[2, 400_000], [2, 400_000]])
})

test('a phone three years ahead does not outrank a later edit, even when it retries', async () => {
  const phones = await openTestPhones(server, { clockErrorMs: THREE_YEARS_MS }, {})
  const [ahead, other] = phones
  ahead.save(debtRecord('debt', { minPayment: 90_000 }))
  await ahead.syncLosingAnswer()
  await other.sync()
  setMinimum(other, 120_000)
  await other.sync()
  await syncAll(phones)
  assert.deepEqual(minimumsOn(phones), [120_000, 120_000])
  assert.ok(Math.abs(ahead.store.now() - Date.now()) < 60_000)
})

test('a phone three years behind still gets its edit through, also after reopening', async () => {
  const phones = await twoPhonesWithDebt({}, { clockErrorMs: -THREE_YEARS_MS })
  const [behind] = phones
  await push(phones.member, debtRecord('debt', { minPayment: 1 }, { updatedAt: stampAt(-30_000) }))
  await behind.restart()
  setMinimum(behind, 2)
  await syncAll(phones)
  assert.deepEqual(minimumsOn(phones), [2, 2])
})

test('an edit made while an older pull or its own push is under way stays, and is sent', async () => {
  for (const during of ['get', 'post']) {
    const phones = await twoPhonesWithDebt()
    const [phone, other] = phones
    setMinimum(other, 1)
    await other.sync()
    setMinimum(phone, 2)
    const edits = [3]
    await phone.sync({ afterAnswer: method => method === during && edits.length > 0 && setMinimum(phone, edits.pop()) })
    assert.equal(minimumsOn(phones)[0], 3)
    await syncAll(phones)
    assert.deepEqual(minimumsOn(phones), [3, 3])
  }
})

test('a deleted debt beats a later edit and takes a payment made elsewhere', async () => {
  const phones = await twoPhonesWithDebt()
  const [first, second] = phones
  first.store.commit([{ collection: 'debts', id: 'debt', deleted: true }])
  setMinimum(second, 1)
  second.save(paymentRecord('payment', 'debt'))
  await syncAll([second, first])
  assert.deepEqual(phones.map(({ store }) => [store.list('debts'), store.list('payments')]), [[[], []], [[], []]])
})

test('an undone delete keeps every child, also when sent one record at a time', async () => {
  const phones = await twoPhonesWithDebt()
  const [first] = phones
  first.save({ collection: 'statements', id: 'statement', data: { debtId: 'debt', balance: 1, day: TODAY } })
  await syncAll(phones)
  first.store.commit([{ collection: 'debts', id: 'debt', deleted: true }]).undo()
  await first.sync({ pageSize: 1 })
  await syncAll(phones)
  for (const { store } of phones) assert.deepEqual(store.list('statements').map(({ debtId }) => debtId), [store.list('debts')[0].id])
})

test('skipping onboarding on one phone keeps the choices made earlier on another', async () => {
  const phones = await openTestPhones(server, {}, {})
  phones[0].save({ collection: 'profile', id: 'me', data: { payFrequency: 'weekly', onboarded: true } })
  phones[1].store.commit([{ collection: 'profile', id: 'me', data: { onboarded: true }, automatic: true }])
  await syncAll([phones[1], phones[0]])
  assert.deepEqual(phones.map(({ store }) => store.get('profile', 'me').payFrequency), ['weekly', 'weekly'])
})

test('more records and more text than one request holds go in pages', async () => {
  const phones = await openTestPhones(server, {}, {})
  const letter = index => ({ collection: 'drafts', id: `${index}`, data: { templateKey: 'dispute', title: 'Letter', body: '₱'.repeat(20_000) } })
  phones[0].store.commit([
    debtRecord('debt'),
    ...Array.from({ length: 1200 }, (_, index) => paymentRecord(`${index}`, 'debt')),
    ...Array.from({ length: 30 }, (_, index) => letter(index))
  ])
  await syncAll(phones)
  assert.deepEqual([phones[1].store.list('payments').length, phones[1].store.list('drafts').length], [1200, 30])
})

test('a refused record is parked, blocks nothing, and gives way to the server\'s copy when discarded', async () => {
  const [phone] = await twoPhonesWithDebt()
  // As an older version of the app, with looser rules, might have left it.
  const loose = { ...debtRecord('debt', { dueDay: 40 }), unsent: true }
  phone.disk.rows.set('debts/debt', JSON.stringify(loose))
  await phone.restart()
  phone.save(paymentRecord('payment', 'debt'))
  await phone.sync()
  await phone.restart()

  const [parked] = phone.store.outbox.parked()
  assert.match(parked.parked, /dueDay/)
  assert.deepEqual(phone.store.status.get(), { waiting: 0, parked: 1, setAside: 0, storageRefused: false })

  phone.store.outbox.discard(parked)
  await phone.sync()
  assert.deepEqual([phone.store.get('debts', 'debt').dueDay, phone.store.list('payments').length, phone.store.outbox.parked()], [15, 1, []])
})

test('a refused record\'s reasons are in the phone\'s language, where its catalogue has them', async t => {
  const [phone] = await twoPhonesWithDebt()
  phone.disk.rows.set('debts/debt', JSON.stringify({ ...debtRecord('debt', { dueDay: 40, minPayment: -1 }), unsent: true }))
  await phone.restart()
  // The server shares this process, so the language changes only once it has answered.
  t.after(() => activateCatalogue('en', {}))
  const speakFilipino = () => activateCatalogue('fil', { 'field.wholeNumber': 'Mula {least} hanggang {most}.' })
  await phone.sync({ afterAnswer: method => method === 'post' && speakFilipino() })

  const [{ parked }] = phone.store.outbox.parked()
  assert.match(parked, /dueDay: Mula 1 hanggang 31\./)
  assert.match(parked, /minPayment: Enter an amount/)
})

test('a field from a newer version survives an edit here', async () => {
  const phones = await twoPhonesWithDebt({ fromNewerVersion: { kept: true } })
  setMinimum(phones[0], 1)
  await phones[0].sync()
  const { records: [{ data }] } = await pullAll(phones.member)
  assert.deepEqual([data.minPayment, data.fromNewerVersion], [1, { kept: true }])
})
