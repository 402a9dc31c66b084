import assert from 'node:assert/strict'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { restoreBackup, writeBackup } from '../../src/backend/services/backups.js'
import { openTestPhone, openTestPhones, syncAll } from '../support/phone.js'
import { preparePowerCut } from '../support/powerCut.js'
import { debtRecord, paymentRecord, pullAll, push } from '../support/records.js'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const paymentIds = ({ store }) => store.list('payments').map(({ id }) => id).sort()

test('an app closed after any one write of a sync loses nothing', async () => {
  for (let writes = 0; writes < 7; writes++) {
    const phones = await openTestPhones(server, {})
    const [phone] = phones
    await push(phones.member, debtRecord('debt'), paymentRecord('theirs', 'debt'))
    phone.save(paymentRecord('mine', 'debt'))
    await phone.store.flush()

    phone.disk.writesLeft = writes
    await phone.sync()
    phone.disk.writesLeft = Infinity
    await phone.restart()
    await phone.sync()

    assert.deepEqual(paymentIds(phone), ['mine', 'theirs'])
    assert.equal((await pullAll(phones.member)).records.length, 3)
    assert.equal(phone.store.status.get().waiting, 0)
  }
})

test('with storage full, a change shows, is reported and synced, and is stored once there is room', async () => {
  const phones = await openTestPhones(server, {})
  const [phone] = phones
  phone.disk.writesLeft = 0
  phone.store.commit([debtRecord('debt'), paymentRecord('payment', 'debt')])
  await phone.sync()
  assert.deepEqual(phone.store.status.get(), { waiting: 0, parked: 0, setAside: 0, storageRefused: true })
  assert.equal((await pullAll(phones.member)).records.length, 2)

  phone.disk.writesLeft = Infinity
  await phone.store.flush()
  assert.equal(phone.store.status.get().storageRefused, false)
  await phone.restart()
  assert.deepEqual(paymentIds(phone), ['payment'])
})

test('one corrupt stored record costs no other, and comes back from the server', async () => {
  const damages = [text => text.slice(0, 40), () => 'null', text => text.replace('50000', '"fifty"'), text => text.replace('"data"', '"dat"')]
  for (const damage of damages) {
    const [phone] = await openTestPhones(server, {})
    phone.store.commit([debtRecord('debt'), paymentRecord('damaged', 'debt')])
    await phone.sync()
    phone.save(paymentRecord('waiting', 'debt'))
    await phone.store.flush()

    phone.disk.rows.set('payments/damaged', damage(phone.disk.rows.get('payments/damaged')))
    await phone.restart()
    assert.deepEqual(paymentIds(phone), ['waiting'])
    await phone.sync()
    await phone.restart()
    assert.deepEqual(paymentIds(phone), ['damaged', 'waiting'])
  }
})

test('a server restored from an older backup is refilled by its phones', async () => {
  const backup = join(scratchFolder(), 'backup')
  const phones = await openTestPhones(server, {}, {})
  const [first, second] = phones
  first.store.commit([debtRecord('debt'), paymentRecord('kept', 'debt'), paymentRecord('deleted', 'debt')])
  await syncAll(phones)
  await writeBackup(server.db, backup)

  first.store.commit([debtRecord('debt', { minPayment: 1 }), { collection: 'payments', id: 'deleted', deleted: true }])
  second.save(paymentRecord('later', 'debt'))
  await first.sync()
  await second.sync()
  await restoreBackup(server.db, backup)

  await syncAll(phones)
  const newPhone = await openTestPhone(server, phones.member)
  await newPhone.sync()
  for (const phone of [...phones, newPhone]) {
    assert.deepEqual([phone.store.get('debts', 'debt').minPayment, paymentIds(phone)], [1, ['kept', 'later']])
  }
})

test('a power cut that loses two synced payments is noticed, though another phone pushes three first', async () => {
  // The first phone may have lost its signal right after its push was answered.
  for (const pullsAfterPush of [true, false]) {
    const phones = await openTestPhones(server, {}, {})
    const [first, second] = phones
    first.save(debtRecord('debt'))
    await syncAll(phones)
    const cutPower = await preparePowerCut(server, phones.member)

    first.store.commit([paymentRecord('a1', 'debt'), paymentRecord('a2', 'debt')])
    let calls = 0
    async function afterAnswer () {
      calls += 1
      if (calls === 1) await push(phones.member, debtRecord('unheard'))
      if (calls === 3 && !pullsAfterPush) throw new Error('No signal.')
    }
    await first.sync({ afterAnswer }).catch(error => assert.match(error.message, /No signal/))
    assert.equal(first.store.status.get().waiting, 0)
    await first.store.flush()
    await first.restart()
    await cutPower()

    second.store.commit(['b1', 'b2', 'b3'].map(id => paymentRecord(id, 'debt')))
    await syncAll([second, first])
    for (const phone of phones) assert.deepEqual(paymentIds(phone), ['a1', 'a2', 'b1', 'b2', 'b3'])
  }
})

test('a power cut between two pages of a push loses neither', async () => {
  const phones = await openTestPhones(server, {})
  const [phone] = phones
  const powerCuts = [await preparePowerCut(server, phones.member)]
  phone.store.commit([debtRecord('debt'), paymentRecord('payment', 'debt')])
  await phone.sync({ pageSize: 1, afterAnswer: method => method === 'post' && powerCuts.pop()?.() })
  await phone.sync()
  assert.equal((await pullAll(phones.member)).records.length, 2)
})
