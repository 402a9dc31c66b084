import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { register } from 'node:module'
import { test } from 'node:test'
import fc from 'fast-check'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { createDisk } from '../support/phone.js'
import { device, resetDevice } from '../support/realAsyncStorage.js'
import { debtRecord, paymentRecord } from '../support/records.js'
import { readSample, readSampleRows } from '../support/samples.js'

register('../support/replaceModules.js', import.meta.url, {
  data: { '@react-native-async-storage/async-storage': import.meta.resolve('../support/realAsyncStorage.js') }
})
const { openAccountStorage } = await import('../../src/frontend/platform/accountStorage.js')

const openStore = (storage = openAccountStorage('ana')) => openRecordStore({ storage, newId: randomUUID })
const payments = count => Array.from({ length: count }, (_, index) => paymentRecord(`${index}`, 'debt'))
const sortedContents = store => [store.contents().entries, store.contents().values].map(rows => rows.map(row => JSON.stringify(row)).sort())
const everythingStored = () => JSON.stringify([...device.manifest, ...device.files])

const asLooseRows = file => readSampleRows(file).map(([key, text]) => [`ana/${key}`, text])
const asOnePage = file => [['ana/page:1', readSample(file)]]
const LAYOUTS = [['1.0', 'phoneStore.tsv', asLooseRows], ['1.1', 'phonePage-1.1.tsv', asOnePage]]

for (const [version, file, asStored] of LAYOUTS) {
  test(`a store from version ${version} opens whole, and a deleted record then leaves nothing behind`, async () => {
    resetDevice(asStored(file))
    const store = await openStore()
    assert.deepEqual(sortedContents(store), sortedContents(await openStore(createDisk(readSampleRows(file)).open())))
    assert.equal(store.status.get().waiting, 1)

    store.commit([{ collection: 'debts', id: 'card', data: { dueDay: 3 } }, { collection: 'drafts', id: 'letter', deleted: true }])
    await store.flush()
    assert.deepEqual(sortedContents(await openStore()), sortedContents(store))
    assert.doesNotMatch(everythingStored(), /I can pay/)
  })
}

test('on iOS one save writes one page, however large the account', async () => {
  for (const count of [200, 5000]) {
    resetDevice()
    const store = await openStore()
    store.commit([debtRecord('debt'), ...payments(count)])
    await store.flush()

    device.charactersWritten = 0
    store.commit([{ collection: 'payments', id: '7', data: { amount: 1 } }])
    await store.flush()
    assert.ok(device.charactersWritten < 70_000, `${device.charactersWritten} characters for ${count} records`)
    assert.equal((await openStore()).list('payments').length, count)
  }
})

test('a damaged line costs no other row of its page', async () => {
  resetDevice()
  const store = await openStore()
  store.commit([debtRecord('debt'), ...payments(3)])
  await store.flush()
  device.files.forEach((text, key) => device.files.set(key, text.replace('"id":"1"', '"id"')))
  assert.deepEqual((await openStore()).list('payments').map(({ id }) => id), ['0', '2'])
})

test('erasing an account leaves the others', async () => {
  resetDevice()
  for (const name of ['ana', 'anabel']) {
    const store = await openStore(openAccountStorage(name))
    store.commit([debtRecord(name)])
    await store.flush()
  }
  await openAccountStorage('ana').erase()
  assert.deepEqual([...device.manifest.keys()], ['anabel/page:1'])
})

const KEYS = ['a', 'b', 'c', 'd', 'value:with\ta\nbreak']
const batches = fc.array(fc.record({
  sizes: fc.dictionary(fc.constantFrom(...KEYS), fc.constantFrom(10, 12_000, 25_000, 40_000), { minKeys: 1 }),
  callsLeft: fc.constantFrom(Infinity, Infinity, 0, 1, 2),
  reopens: fc.boolean()
}), { maxLength: 12 })

test('rows that grow and move are each there once, old or new, wherever the app is killed', () => fc.assert(
  fc.asyncProperty(batches, async plan => {
    const rowOf = (key, turn, size) => JSON.stringify({ key, turn, padding: 'x'.repeat(size) })
    resetDevice(KEYS.map(key => [`ana/${key}`, rowOf(key, -1, 0)]))
    const leastTurn = new Map(KEYS.map(key => [key, -1]))
    let storage = openAccountStorage('ana')
    await storage.load()

    for (const [turn, { sizes, callsLeft, reopens }] of plan.entries()) {
      device.callsLeft = callsLeft
      const writes = Object.entries(sizes).map(([key, size]) => ({ key, text: rowOf(key, turn, size) }))
      await storage.write(writes).then(() => writes.forEach(({ key }) => leastTurn.set(key, turn)), () => {})

      const reopened = openAccountStorage('ana')
      const rows = (await reopened.load()).map(text => JSON.parse(text))
      assert.deepEqual(rows.map(({ key }) => key).sort(), KEYS)
      for (const row of rows) assert.ok(row.turn >= leastTurn.get(row.key))
      if (reopens) storage = reopened
    }
  }),
  { seed: 13, numRuns: 150 }
))
