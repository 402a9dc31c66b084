import assert from 'node:assert/strict'
import { join as joinPath } from 'node:path'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { installation } from '../../src/backend/db/schema/installation.js'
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

/** The outcomes of an edit, an addition and a deletion of another's purchase, each stamped just after it was made. */
async function backdateChanges ({ account, store }) {
  const { versions, ...purchase } = store.contents().entries.find(({ collection }) => collection === 'householdPurchases')
  const backdated = { ...purchase, updatedAt: new Date(Date.parse(purchase.updatedAt) + 1).toISOString() }
  const records = [
    { ...backdated, writeId: 'a', data: { ...purchase.data, paid: 1 } },
    { ...backdated, writeId: 'b', id: `${purchase.data.tripId}:more` },
    { ...backdated, writeId: 'c', deleted: true }
  ]
  const { results } = await account.ok('POST', `/household/members/${(await membershipOf(account)).id}/sync`, { records })
  return results.map(({ outcome }) => outcome)
}

test('a restore opens no trip of a member who left before the backup', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  await setUpHouse(ana, ben)
  await leave(ben.account)
  const restore = await backUp()
  await restore()
  assert.deepEqual(await backdateChanges(ana), ['stale', 'rejected', 'stale'])
  await assertBudgets([ana, ben], [73_000, 50_000])
})

test('the trips of a member who left after the backup close again 30 days after the restore', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  await setUpHouse(ana, ben)
  const restore = await backUp()
  await leave(ben.account)
  await restore()

  const trip = { ...ana.store.contents().entries.find(({ collection }) => collection === 'householdTrips'), versions: undefined }
  const path = `/household/members/${(await membershipOf(ana.account)).id}/sync`
  for (const [days, outcome] of [[29, 'saved'], [31, 'rejected']]) {
    await server.db.update(installation).set({ restoredAt: new Date(Date.now() - days * 86_400_000) })
    const records = [{ ...trip, id: `sent-after-${days}`, updatedAt: '2020-01-01T00:00:00.000Z' }]
    assert.equal((await ana.account.ok('POST', path, { records })).results[0].outcome, outcome)
  }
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
