import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createDisk, openTestPhones } from '../support/phone.js'
import { debtRecord, paymentRecord, push, stampAt } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const FOREIGN = [
  debtRecord('quarterly', { schedule: { every: 'quarter' } }),
  { ...debtRecord('rebate'), collection: 'adjustments', data: { debtId: 'debt', kind: 'not_yet_invented', amount: 900, day: '2027-01-06' } },
  { ...debtRecord('future'), collection: 'notYetInvented' },
  paymentRecord('dollars', 'debt', { minFormat: 2 })
]

const shownIds = ({ store }) => ['debts', 'adjustments', 'payments'].flatMap(collection => store.list(collection).map(({ id }) => id))

// This server would refuse them, so they are added to its answer as a newer one would send them.
const syncWithNewerServer = (phone, records) => phone.sync({ afterAnswer: (_, answer) => answer.records.push(...records) })

test('records that this version cannot understand are kept, counted nowhere and not editable', async () => {
  const phones = await openTestPhones(server, {})
  const [phone] = phones
  await push(phones.member, debtRecord('debt'))
  await syncWithNewerServer(phone, FOREIGN)
  assert.deepEqual(shownIds(phone), ['debt'])

  await phone.restart()
  assert.deepEqual([shownIds(phone), phone.store.status.get().setAside], [['debt'], 4])
  assert.deepEqual(phone.store.setAside().map(({ data }) => data), FOREIGN.map(({ data }) => data))
  assert.throws(() => phone.save(debtRecord('quarterly')), /Update Ahon/)
})

test('a record is set aside when it changes into one, and returns when it changes back', async () => {
  const [phone] = await openTestPhones(server, {})
  const versions = [debtRecord('quarterly'), FOREIGN[0], debtRecord('quarterly', {}, { updatedAt: stampAt(1000) })]
  const counts = []
  for (const version of versions) {
    await syncWithNewerServer(phone, [version])
    counts.push([shownIds(phone).length, phone.store.status.get().setAside])
  }
  assert.deepEqual(counts, [[1, 0], [0, 1], [1, 0]])
})

test('opening sets aside what version 1.0 stored unchecked, and takes in what an update now understands', async () => {
  const rows = [...FOREIGN, { ...debtRecord('debt'), setAside: true }].map(row => [row.id, JSON.stringify(row)])
  const [phone] = await openTestPhones(server, { disk: createDisk(rows) })
  assert.deepEqual([shownIds(phone), phone.store.status.get().setAside], [['debt'], 4])
})
