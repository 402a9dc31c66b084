import assert from 'node:assert/strict'
import { join as joinPath } from 'node:path'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { users } from '../../src/backend/db/schema/users.js'
import { rowsOf, sql } from '../../src/backend/db/statements.js'
import { restoreBackup, writeBackup } from '../../src/backend/services/backups.js'
import { eraseDueAccounts } from '../../src/backend/services/erasure.js'
import {
  PAID_10_AND_25, inviteTo, join, leave, membershipOf, openMemberPhone, openMemberPhones, remove, requestWith, startHousehold
} from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

/** Makes a backup, and resolves to the function that restores it. */
async function backUp () {
  const file = joinPath(scratchFolder(), 'backup.gz')
  await writeBackup(server.db, file)
  return () => restoreBackup(server.db, file)
}

async function setUpHouse (ana, ben) {
  ana.on().isPaid({ payCycles: PAID_10_AND_25 })
  await startHousehold(ana.account)
  const membership = await join(ana.account, ben.account)
  await ana.sync()
  ana.on().types('bigas 500\nitlog 200\nsabon 30')
  await syncAll([ana, ben])
  ben.on().ticks('bigas')
  await syncAll([ben, ana])
  return membership
}

async function assertBudgets (phones, amounts) {
  await syncAll(phones)
  for (const [index, phone] of phones.entries()) {
    assert.equal(phone.budget(), amounts[index])
    assert.equal(phone.store.status.get().parked, 0)
    assert.equal((await openMemberPhone(server, phone.account)).budget(), amounts[index], 'also on a new phone')
  }
}

for (const hasHeard of [true, false]) {
  test(`a restore lets no removed member back in, and loses no trip, if their phone ${hasHeard ? 'knew' : 'did not know'}`, async () => {
    const [ana, ben] = await openMemberPhones(server, 2)
    const { id } = await setUpHouse(ana, ben)
    const code = await inviteTo(ana.account)
    const restore = await backUp()
    ben.on().ticks('itlog')
    ben.on().finishes({ changed: { receiptTotal: 71_000 } })
    await syncAll([ben, ana])
    await remove(ana.account, ben.account)
    if (hasHeard) await ben.sync()

    await restore()
    assert.equal(await ben.account.statusOf('GET', `/household/members/${id}/sync`), 403)
    assert.equal(await ben.account.statusOf('POST', '/household/requests', requestWith(code)), 404)
    await assertBudgets([ana, ben], [74_000, 71_000])
  })
}

test('members send a restored server what it lost', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  await setUpHouse(ana, ben)
  const restore = await backUp()
  ben.on().ticks('itlog')
  ana.on().types('kape 80')
  ana.on().ticks('kape')
  await syncAll([ben, ana])
  await restore()
  await assertBudgets([ana, ben], [81_000, 70_000])
})

test('when a restore loses the whole household, each phone keeps what its budget counted', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  const restore = await backUp()
  await setUpHouse(ana, ben)
  await restore()
  assert.equal(await membershipOf(ana.account), null)
  await assertBudgets([ana, ben], [73_000, 50_000])
})

test('a household goes with its last member, and no restore brings it back', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  await setUpHouse(ana, ben)
  const tripId = ben.on().lastTrip().id
  const restore = await backUp()
  await leave(ben.account)
  await server.db.update(users).set({ deletionRequestedAt: new Date(0) }).where(eq(users.id, ana.account.user.id))
  await eraseDueAccounts(server.db, 'secret')

  const findTrip = () => rowsOf(server.db, sql`select id from household_records where id = ${tripId}`)
  assert.deepEqual(await findTrip(), [])
  await restore()
  assert.deepEqual(await findTrip(), [])
})
