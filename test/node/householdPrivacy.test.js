import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { saveTrip } from '../../src/shared/grocery/tripChanges.js'
import { listen, signInModerator, threadTarget } from '../support/forum.js'
import { PAID_10_AND_25, TODAY, askToJoin, join, openMemberPhones, remove, startHousehold } from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { debtRecord, pullAll, push, record, stampAt, tombstoneOf } from '../support/records.js'
import { makeExamples, nameOfRoute, requestFor, signedInRoutes } from '../support/routeExamples.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const BUDGET_LINE = { category: 'income', label: 'Secret Sweldo', amount: 900_000, date: TODAY, repeat: 'once' }

const syncPathOf = ({ id }) => `/household/members/${id}/sync`
const listenToHousehold = ({ account }) => listen(server, account, undefined, { address: '/ws/household' })

/** Every answer that `account` can get, trying each of `ids` wherever an address takes one. Leaving comes last. */
async function walkEveryRoute (account, inputs, ids) {
  const isLeaving = route => /\/account\/deletion|\/auth\/sign-out|DELETE \/household\/membership/.test(nameOfRoute(route))
  const answers = []
  for (const route of [...signedInRoutes.filter(route => !isLeaving(route)), ...signedInRoutes.filter(isLeaving)]) {
    for (const id of route.path.includes(':id') ? ids : ['']) {
      answers.push(await account.call(...requestFor(route, { input: inputs[nameOfRoute(route)], id })))
    }
  }
  return answers
}

test('no route or event tells a member, a former member, an asker or a stranger anything private of another', async () => {
  const phones = await openMemberPhones(server, 7)
  const [borrower, member, former, asker, stranger, ...bystanders] = phones
  const everyone = [borrower, member, former, asker, stranger]
  const { inputs } = await makeExamples(server, ...bystanders.map(phone => phone.account))
  const sockets = new Map()
  for (const phone of everyone) sockets.set(phone, [await listenToHousehold(phone), await listen(server, phone.account)])

  borrower.on().isPaid({ payCycles: PAID_10_AND_25, fullName: 'Secret Fullname' })
  const stays = [
    await startHousehold(borrower.account, { name: 'Inay' }),
    await join(borrower.account, member.account),
    await join(borrower.account, former.account, { name: 'Kuya', counts: 'all' }),
    await askToJoin(borrower.account, asker.account, { name: 'Ate' })
  ]
  await borrower.sync()
  borrower.on().opensTab('secret-debt')
  borrower.save({ collection: 'budgetLines', id: 'secret-line', data: BUDGET_LINE })
  borrower.on().types('bigas 500')
  borrower.on().ticks('bigas')
  borrower.on().finishes({ debt: borrower.on().debt('secret-debt') })
  await syncAll(everyone)
  await remove(borrower.account, former.account)
  await sockets.get(former)[0].settle()
  const outsiders = [former, asker, stranger]
  const eventCounts = () => outsiders.map(phone => sockets.get(phone)[0].events.length)
  const [countsBefore, heardByMember] = [eventCounts(), sockets.get(member)[0].events.length]
  borrower.on().types('pagkatapos 10')
  await borrower.sync()
  await sockets.get(member)[0].hear('household.changed', heardByMember + 1)
  for (const phone of outsiders) await sockets.get(phone)[0].settle()
  assert.deepEqual(eventCounts(), countsBefore, 'only members hear of a change')
  await syncAll(everyone)

  const ids = [...stays.map(stay => stay.id), borrower.account.user.id, 'secret-debt']
  for (const phone of [...outsiders, member]) {
    const [householdEvents, forumEvents] = sockets.get(phone).map(socket => socket.events)
    for (const event of householdEvents) assert.deepEqual(event, { event: 'household.changed' })
    const told = JSON.stringify([await walkEveryRoute(phone.account, inputs, ids), forumEvents, phone.store.contents()])
    const accountsOfOthers = everyone.filter(other => other !== phone).map(({ account }) => account.user)
    const secrets = [
      ...accountsOfOthers.flatMap(({ id, displayName, googleSubject }) => [id, displayName, googleSubject]),
      `"${borrower.account.pseudonym}"`, 'Aling Nena', 'Secret', 'secret-', 'adjustments', 'groceryTripId', 'debtId'
    ]
    for (const secret of secrets) assert.ok(!told.includes(secret), secret)
    assert.equal(told.includes('pagkatapos'), phone === member)
    assert.equal(told.includes('Inay'), phone === member)
    assert.equal(told.includes('bigas'), phone === member || phone === former)
  }
})

async function couple () {
  const [ana, ben] = await openMemberPhones(server, 2)
  ana.on().isPaid({ payCycles: PAID_10_AND_25 })
  ana.stay = await startHousehold(ana.account)
  ben.stay = await join(ana.account, ben.account)
  await ana.sync()
  ana.on().types('bigas 500')
  ana.on().ticks('bigas')
  ana.on().finishes()
  await ana.sync()
  const asBen = {
    read: async () => ({ ...await ben.account.get(syncPathOf(ben.stay)), ...await ben.account.get('/household'), serverTime: null }),
    write: async (...records) => (await ben.account.ok('POST', syncPathOf(ben.stay), { records })).results.map(result => result.outcome)
  }
  return { ana, ben, asBen }
}

test('moving a trip onto a tab, or changing what one\'s budget counts, changes no byte that another member gets', async () => {
  const { ana, ben, asBen } = await couple()
  const readAll = async () => [await asBen.read(), (await pullAll(ben.account)).householdStamp]
  const before = await readAll()
  ana.on().opensTab()
  ana.on().does(saveTrip, ana.on().lastTrip().id, { debt: ana.on().debt() })
  await ana.account.ok('PATCH', '/household/membership', { counts: 'own' })
  await ana.sync()
  assert.equal(ana.on().lastTrip().onDebt, 50_000)
  assert.deepEqual(await readAll(), before)
})

test('the server takes no private record or unknown field into a household, and no shared one into an account', async () => {
  const { ben, asBen } = await couple()
  const settings = record('householdSettings', 'lists', { periodKind: 'week' })
  const cleared = { fields: { debtId: `${settings.updatedAt} ${settings.writeId}` } }
  const smuggled = [debtRecord('debt'), { ...settings, data: { debtId: 'tab' } }, { ...settings, versions: cleared }]
  assert.deepEqual(await asBen.write(...smuggled, settings), ['rejected', 'rejected', 'rejected', 'saved'])
  assert.equal((await push(ben.account, settings))[0].outcome, 'rejected')
  assert.deepEqual((await pullAll(ben.account)).records, [], 'so a phone with version 1.0 meets none')
})

test('the server lets nobody change, add to, delete or forge another member\'s trip', async () => {
  const { ana, ben, asBen } = await couple()
  const before = await asBen.read()
  const [trip, purchase] = ['householdTrips', 'householdPurchases'].map(name => before.records.find(each => each.collection === name))
  const later = { updatedAt: stampAt(1000) }
  const changed = (original, data, id = original.id) => record(original.collection, id, { ...original.data, ...data }, later)
  const asHisOwn = { madeBy: ben.stay.id }
  const outcomes = await asBen.write(
    changed(trip, { receiptTotal: 1 }), changed(trip, asHisOwn), tombstoneOf(trip, later), changed(trip, { madeBy: ana.stay.id }, 'new'),
    changed(purchase, { paid: 1 }), tombstoneOf(purchase, later), changed(purchase, asHisOwn, 'new'),
    tombstoneOf({ ...purchase, id: `${trip.id}:next` }, later)
  )
  assert.ok(!outcomes.includes('saved'), String(outcomes))
  assert.deepEqual(await asBen.read(), before)
})

test('a suspension from the forum does not stop a household\'s events', async () => {
  const { ana, ben } = await couple()
  const earlier = await listenToHousehold(ben)
  await (await signInModerator(server)).act('suspend', threadTarget(await ben.account.ask()), { reason: 'Spam' })
  const later = await listenToHousehold(ben)
  ana.on().types('kape 80')
  await ana.sync()
  for (const socket of [earlier, later]) assert.ok(await socket.hear('household.changed'))
})
