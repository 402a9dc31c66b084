// Each sample is a phone's store as a released version left it.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readPayCycles } from '../../src/frontend/helpers/paydays.js'
import { hasPulledOnce } from '../../src/frontend/helpers/store/values.js'
import { isShared } from '../../src/shared/household/records.js'
import { periodOf } from '../../src/shared/periods.js'
import { shopperOn } from '../support/groceries.js'
import { createDisk, openTestPhone } from '../support/phone.js'
import { pullAll } from '../support/records.js'
import { entriesIn, readSampleRows, startOnSamples } from '../support/samples.js'

const SAVED_ON = '2027-01-06'

const SAMPLES = [
  {
    version: '1.0',
    file: 'phoneStore.tsv',
    databases: [],
    collections: 16,
    parked: 1,
    figures: {
      // A statement of ₱9,500, then ₱200 of interest, a ₱300 penalty and a ₱1,000 payment.
      balances: { card: 900_000 },
      payday: '2026-12-30',
      groceries: 6038 // 1.15 kg at ₱52.50
    }
  },
  {
    version: '1.1',
    file: 'phonePage-1.1.tsv',
    databases: ['database-1.1.sql'],
    collections: 25,
    parked: 0,
    figures: {
      balances: {
        app: 313_000, // ₱3,000, a ₱100 late fee and three days at ₱10
        card: 1_030_000, // its statement
        payLater: 180_000, // one purchase
        loan: 506_000, // ₱6,000 and 1%, less ₱1,000 deducted from pay
        fiveSix: 220_000, // ₱2,400 less a day's ₱200
        tab: 59_600, // ₱500 and a ₱96 trip
        family: 150_000, // ₱2,000 less the unsent ₱500
        other: 150_000
      },
      payday: '2026-12-25',
      groceries: 14_400 // another member's ₱104 trip, and ₱40 still to buy
    }
  }
]

function figuresOf (store) {
  const borrower = shopperOn(store, SAVED_ON)
  const period = periodOf(readPayCycles(store), SAVED_ON)
  const balances = Object.fromEntries(store.list('debts').map(({ id }) => [id, borrower.debt(id).balance]))
  return { balances, payday: period.start, groceries: borrower.line(period) }
}

for (const { version, file, databases, collections, parked, figures } of SAMPLES) {
  test(`a phone's store from version ${version} opens whole, gives the same figures, and syncs`, async t => {
    const rows = readSampleRows(file)
    const saved = entriesIn(rows)
    const server = await startOnSamples(t, ...databases)
    const ana = await server.signIn('ana')
    const { store, sync } = await openTestPhone(server, ana, { disk: createDisk(rows) })

    assert.equal(new Set(saved.map(({ collection }) => collection)).size, collections)
    for (const { collection, id, updatedAt, deleted, data } of saved) {
      assert.deepEqual(store.get(collection, id), deleted ? undefined : { ...data, id, updatedAt })
    }
    assert.deepEqual(store.status.get(), { waiting: 1, parked, setAside: 0, storageRefused: false })
    assert.equal(store.getValue('debtOrder'), 'balance')
    assert.ok(hasPulledOnce(store), 'it is not taken for a new phone')
    assert.deepEqual(figuresOf(store), figures)

    await sync()
    assert.deepEqual(store.outbox.parked(), [])
    assert.deepEqual(figuresOf(store), figures)
    assert.equal((await pullAll(ana)).records.length, saved.filter(entry => !isShared(entry)).length)
  })
}
