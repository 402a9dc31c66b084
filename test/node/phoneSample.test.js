// The sample is a phone's store as version 1.0 left it: a key, a tab and a row on each line. Never regenerate it.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { LEDGER_COLLECTIONS, deriveDebt } from '../../src/shared/debts/debt.js'
import { createDisk, openTestPhones } from '../support/phone.js'
import { pullAll } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const rows = readFileSync(new URL('../samples/phoneStore.tsv', import.meta.url), 'utf8').trim().split(/\r?\n/).map(line => line.split('\t'))
const savedRecords = rows.map(([, text]) => JSON.parse(text)).filter(row => row.collection)

test('a phone\'s store from version 1.0 opens whole, gives the same balance, and syncs', async t => {
  const server = await startTestServer()
  t.after(server.stop)
  const phones = await openTestPhones(server, { disk: createDisk(rows) })
  const [{ store, sync }] = phones

  assert.equal(new Set(savedRecords.map(({ collection }) => collection)).size, 16)
  for (const { collection, id, updatedAt, deleted, data } of savedRecords) {
    assert.deepEqual(store.get(collection, id), deleted ? undefined : { ...data, id, updatedAt })
  }
  assert.deepEqual(store.status.get(), { waiting: 1, parked: 1, setAside: 0, storageRefused: false })
  assert.equal(store.getValue('debtOrder'), 'balance')

  // A statement of ₱9,500, then ₱200 of interest, a ₱300 penalty and a ₱1,000 payment.
  const ledger = Object.fromEntries(LEDGER_COLLECTIONS.map(collection => [collection, store.list(collection)]))
  assert.equal(deriveDebt(store.get('debts', 'card'), ledger, '2027-01-06').balance, 900_000)

  await sync()
  assert.deepEqual(store.outbox.parked(), [])
  assert.equal((await pullAll(phones.member)).records.length, savedRecords.length)
})
