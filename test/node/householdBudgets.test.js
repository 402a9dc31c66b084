import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { users } from '../../src/backend/db/schema/users.js'
import { eraseDueAccounts } from '../../src/backend/services/erasure.js'
import { readKnownLists, readPlanningKind } from '../../src/frontend/helpers/groceries.js'
import { chooseBook, openBookOf } from '../../src/frontend/helpers/groceryBooks.js'
import { bringWaitingItems, furnishHousehold } from '../../src/frontend/helpers/household/bringing.js'
import { addDays } from '../../src/shared/calendar.js'
import { carryOver, resize, stapleChange } from '../../src/shared/grocery/listChanges.js'
import { priceTrend } from '../../src/shared/grocery/priceHistory.js'
import { deleteItem, deleteTrip, saveTrip, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { isShared } from '../../src/shared/household/records.js'
import { TAB_OPENING_BALANCE } from '../support/groceries.js'
import {
  PAID_10_AND_25, TODAY, join, leave, membershipOf, openMemberPhone, openMemberPhones, remove, startHousehold
} from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const daysAgo = count => addDays(TODAY, -count)
const acting = ({ store }) => ({ store, today: TODAY, newId: randomUUID })
const NOTHING_WAITING = { waiting: 0, parked: 0, setAside: 0, storageRefused: false }

/** Ana started it, and Ben has been in it for 90 days. */
async function couple (bensChoices) {
  const [ana, ben] = await openMemberPhones(server, 2)
  ana.on().isPaid({ payCycles: PAID_10_AND_25 })
  ben.on().isPaid({ payFrequency: 'weekly' })
  await startHousehold(ana.account)
  await join(ana.account, ben.account, { today: daysAgo(90), ...bensChoices })
  await syncAll([ana, ben])
  return [ana, ben]
}

/** Trips by both, baon, and something never bought, on a past list and on the present one. */
async function shopForMonths (ana, ben) {
  for (const day of [daysAgo(50), TODAY]) {
    ana.on(day).types('bigas 500\nitlog 200\nsabon 30\nbaon ni Jun 50 per day')
    await syncAll([ana, ben])
    ana.on(day).ticks('bigas')
    ben.on(day).ticks('itlog')
    ben.on(day).finishes({ changed: { receiptTotal: 21_000 } })
  }
  await syncAll([ana, ben])
}

test('members with different paydays see one list, and each budget counts what its owner chose', async () => {
  const [ana, ben] = await couple()
  ana.on().types('bigas 500\nitlog 200\nsabon 30')
  openBookOf(ana.store).chooseKind('month')
  await syncAll([ana, ben])
  ben.on().opensTab()
  ben.on().ticks('itlog')
  ana.on().ticks('bigas')
  await syncAll([ana, ben])
  assert.deepEqual(ben.on().list().period, ana.on().list().period)
  assert.equal(readPlanningKind(ben.store, TODAY), 'month')
  assert.deepEqual([ana.budget(), ben.budget()], [73_000, 20_000])
  assert.deepEqual([ana.on().item('itlog').otherMember.name, ben.on().item('sabon').otherMember.name], ['Tatay', 'Nanay'])

  ben.on().finishes({ debt: ben.on().debt() })
  await syncAll([ana, ben])
  assert.deepEqual([ana.budget(), ben.budget(), ben.on().debt().balance], [73_000, 0, TAB_OPENING_BALANCE + 20_000])

  await ben.account.ok('PATCH', '/household/membership', { counts: 'all' })
  await ben.sync()
  assert.equal(ben.budget(), 53_000)
})

test('a phone refuses to change another member\'s trip', async () => {
  const [ana, ben] = await couple()
  ana.on().types('bigas 500')
  ana.on().ticks('bigas')
  await syncAll([ana, ben])
  const [item, { id }] = [ben.on().item('bigas'), ben.on().lastTrip()]
  for (const action of [[unbuyItem, item], [deleteItem, item], [deleteTrip, id], [saveTrip, id, { changed: { receiptTotal: 1 } }]]) {
    assert.throws(() => ben.on().does(...action), /Only the member who made this trip/)
  }
})

test('starting shares the list and the staples, but no earlier trip, and changes no day of the budget', async () => {
  const [ana, ben] = await openMemberPhones(server, 2)
  ana.on().isPaid({ payCycles: PAID_10_AND_25 })
  for (const day of [daysAgo(50), TODAY]) {
    ana.on(day).types('gin 120\nbigas 500\nbaon ni Jun 50 per day')
    ana.on(day).ticks('gin')
  }
  ana.store.commit([stapleChange(ana.on().item('bigas'))])
  const before = ana.budgetByDay()
  await startHousehold(ana.account)
  await ana.sync()
  furnishHousehold(acting(ana))
  await join(ana.account, ben.account)
  await syncAll([ana, ben])

  assert.deepEqual(ana.budgetByDay(), before)
  assert.deepEqual(ben.on().names(), ['bigas', 'baon ni Jun'])
  assert.equal(ben.store.list('householdStaples').length, 1)
  assert.doesNotMatch(JSON.stringify(ben.store.contents()), /"gin"/)
  chooseBook(ana.store, { isShared: false })
  assert.deepEqual(ana.on().names(), ['gin'])
})

test('joining changes no past day of the budget, and one\'s own list moves only when asked', async () => {
  const [ana, ben] = await couple()
  await shopForMonths(ana, ben)
  const cora = await openMemberPhone(server)
  for (const day of [daysAgo(50), TODAY]) cora.on(day).types('sabon 30\nkape 80')
  const before = cora.budgetByDay(daysAgo(1))
  await join(ana.account, cora.account, { name: 'Ate', counts: 'all' })
  await syncAll([cora, ana])
  assert.deepEqual(cora.budgetByDay(daysAgo(1)), before)
  assert.ok(!ana.on().names().includes('kape'))

  bringWaitingItems(acting(cora))
  await syncAll([cora, ana])
  assert.deepEqual(ana.on().list().waiting.map(item => item.name).sort(), ['kape', 'sabon'])
  await leave(cora.account)
  await cora.sync()
  assert.deepEqual(cora.budgetByDay(daysAgo(1)), before)
})

test('an item moved to the shared list keeps its larger amount, and its price where the household had none', async () => {
  const [ana, ben] = await couple()
  ana.on().types('1 kg bigas @52\n4 lata sardinas\n12 itlog @9\nkamatis ₱20')
  await syncAll([ana, ben])
  chooseBook(ben.store, { isShared: false })
  ben.on().types('10 kg bigas @50\n2 lata sardinas @25\n6 itlog @8\n3 kamatis @10')
  bringWaitingItems(acting(ben))
  await syncAll([ben, ana])
  assert.deepEqual([ana.on().list().waiting.length, ana.budget()], [4, 52_000 + 10_000 + 10_800 + 3000])
})

for (const counts of ['all', 'own']) {
  test(`removal changes no day of anyone's budget, also on a new phone, for a member who counts ${counts}`, async () => {
    const [ana, ben] = await couple({ counts })
    chooseBook(ben.store, { isShared: false })
    ben.on(daysAgo(50)).types('itlog 7\nbaon ni Jun 50 per day')
    chooseBook(ben.store, { isShared: true })
    await shopForMonths(ana, ben)
    const before = [ana.budgetByDay(), ben.budgetByDay()]

    await remove(ana.account, ben.account)
    const newPhone = await openMemberPhone(server, ben.account)
    await syncAll([ana, ben])
    assert.deepEqual([ana.budgetByDay(), ben.budgetByDay()], before)
    assert.deepEqual(newPhone.budgetByDay(), before[1])
    await ben.restart()
    assert.deepEqual(ben.store.contents().entries.filter(isShared), [])
  })
}

test('when the starter leaves, the next member is in charge, and the lists keep their days', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  ana.on(daysAgo(50)).types('asin 15')
  await shopForMonths(ana, ben)
  const before = [ana.budgetByDay(), ben.budgetByDay()]
  await leave(ana.account)
  await syncAll([ana, ben])
  assert.deepEqual([ana.budgetByDay(), ben.budgetByDay()], before)
  const { isStarter, payCycles } = await membershipOf(ben.account)
  assert.deepEqual({ isStarter, payCycles }, { isStarter: true, payCycles: PAID_10_AND_25 })

  const { period, waiting } = ana.on(daysAgo(50)).list()
  ana.on().does(context => carryOver(context, period, waiting))
  assert.equal(ana.budgetByDay()[TODAY], before[0][TODAY] + 1500, 'a kept item can be carried over like any other')
})

test('erasing a member takes their name and leaves the others\' budgets', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  await shopForMonths(ana, ben)
  const before = ben.budgetByDay()
  await server.db.update(users).set({ deletionRequestedAt: new Date(0) }).where(eq(users.id, ana.account.user.id))
  await eraseDueAccounts(server.db, 'secret')
  await ben.sync()
  for (const phone of [ben, await openMemberPhone(server, ben.account)]) {
    assert.deepEqual(phone.budgetByDay(), before)
    assert.doesNotMatch(JSON.stringify(phone.store.contents()), /Nanay/)
    assert.deepEqual(phone.on().item('bigas').otherMember, {})
  }
})

test('what someone did offline before hearing of their removal is kept as their own, tab and all', async () => {
  const [ana, ben] = await couple()
  ana.on().types('bigas 500\nitlog 200\nsabon 30')
  await syncAll([ana, ben])
  ben.on().opensTab()
  ben.on().ticks('bigas')
  await syncAll([ben, ana])
  await remove(ana.account, ben.account)
  const { undo } = ben.on().types('kape 80')
  ben.on().ticks('itlog')
  ben.on().finishes({ debt: ben.on().debt() })
  await syncAll([ben, ana])
  undo()

  for (const phone of [ben, await openMemberPhone(server, ben.account)]) {
    const rows = phone.on().lists().flatMap(list => list.items).map(({ name, bought }) => [name, bought])
    assert.deepEqual(rows.sort(), [['bigas', true], ['itlog', true], ['kape', false]])
    assert.deepEqual([phone.budget(), phone.on().debt().balance], [8000, TAB_OPENING_BALANCE + 70_000])
    assert.deepEqual(phone.store.status.get(), NOTHING_WAITING)
  }
  assert.deepEqual(ana.on().list().waiting.map(item => item.name).sort(), ['itlog', 'sabon'])
})

test('a phone that missed a move to another household sends that one nothing of the first', async () => {
  const [ana, ben] = await couple()
  const cora = await openMemberPhone(server)
  ben.on().types('kape 80')
  await remove(ana.account, ben.account)
  await startHousehold(cora.account)
  await join(cora.account, ben.account)
  await syncAll([ben, cora])
  assert.deepEqual([cora.store.list('householdItems'), ben.store.list('groceryItems').length], [[], 1])
})

test('leaving and joining again counts no trip twice', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  ben.on().types('itlog 200')
  ben.on().ticks('itlog')
  await ben.sync()
  for (const step of [() => leave(ben.account), () => join(ana.account, ben.account, { counts: 'all' }), () => leave(ben.account)]) {
    await step()
    await ben.sync()
    assert.equal(ben.budget(), 20_000)
  }
})

test('joining again shows each price once, so that a rise still shows', async () => {
  const [ana, ben] = await couple()
  for (const [day, pesos] of [[daysAgo(50), 50], [TODAY, 54]]) {
    ben.on(day).types(`1 kg bigas @${pesos}`)
    ben.on(day).ticks('bigas')
  }
  await ben.sync()
  await leave(ben.account)
  await join(ana.account, ben.account)
  await ben.sync()
  const { all, change } = priceTrend({ name: 'bigas' }, readKnownLists(ben.store))
  assert.deepEqual([all.length, change], [2, 400])
})

test('joining again counts what is still to buy once, and keeps what was added or bought meanwhile', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  ana.on().types('bigas 500\nitlog 200\nsabon 30')
  await ana.sync()
  await leave(ben.account)
  await ben.sync()
  ben.on().types('regalo 1000')
  ana.on().ticks('itlog')

  for (const step of [() => join(ana.account, ben.account, { counts: 'all' }), () => leave(ben.account)]) {
    await step()
    await syncAll([ana, ben])
    assert.deepEqual([ana.budget(), ben.budget()], [73_000, 173_000])
  }
})

const wants = kilos => shopper => shopper.does(() => resize('groceryItems', shopper.item('bigas'), kilos * 1000))
const buysThreeKilos = shopper => shopper.ticks('bigas', { quantity: 3000, rest: 7000 })
const carriesItOver = shopper => shopper.does(carryOver, [shopper.item('bigas')])

// What happens to 10 kg of rice while Ben is away, and the kilos that Ana's and his budgets count once he is back.
const WHILE_AWAY = [
  ['the household wanted more', [['ana', wants(12)]], [12, 12]],
  ['the household wanted less', [['ana', wants(4)]], [4, 4]],
  ['the household bought part', [['ana', buysThreeKilos]], [10, 10]],
  ['they wanted more', [['ben', wants(12)]], [10, 12]],
  ['they wanted less', [['ben', wants(4)]], [10, 10]],
  ['both wanted more', [['ana', wants(12)], ['ben', wants(15)]], [12, 15]],
  ['they bought part', [['ben', buysThreeKilos]], [10, 13]],
  ['both carried it over', [['ana', wants(12)], ['ana', carriesItOver], ['ben', carriesItOver]], [12, 12]]
]

for (const [story, steps, kilos] of WHILE_AWAY) {
  test(`joining again counts an item once, when ${story} meanwhile`, async () => {
    const [ana, ben] = await couple({ counts: 'all' })
    ben.on().isPaid({ payCycles: PAID_10_AND_25 })
    ana.on().types('10 kg bigas 50/kg')
    await ana.sync()
    await leave(ben.account)
    for (const [name, step] of steps) {
      await syncAll([ana, ben])
      step({ ana, ben }[name].on())
    }
    await syncAll([ana, ben])
    const bensOther = await openMemberPhone(server, ben.account)

    await join(ana.account, ben.account, { counts: 'all' })
    await syncAll([ben, bensOther, ana])
    assert.deepEqual([ana.budget(), ben.budget()], kilos.map(count => count * 5000))
    assert.equal(bensOther.budget(), ben.budget())
  })
}

test('joining another household leaves what was kept from the first', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  const [cora] = await couple()
  for (const starter of [ana, cora]) starter.on().types('bigas 500')
  await syncAll([ana, cora])
  await leave(ben.account)
  await join(cora.account, ben.account, { name: 'Kuya' })
  await ben.sync()
  assert.equal(ben.budget(), 50_000)
})

test('joining again counts each day\'s baon once', async () => {
  const [ana, ben] = await couple({ counts: 'all' })
  ana.on().types('baon ni Jun 50 per day')
  await syncAll([ana, ben])
  const before = ben.budgetByDay()
  await leave(ben.account)
  await join(ana.account, ben.account, { counts: 'all' })
  await ben.sync()
  assert.deepEqual(ben.budgetByDay(), before)
})

test('the starter\'s new paydays reach the household only for lists to come, and without how they earn', async () => {
  const [ana, ben] = await couple()
  ana.on().isPaid({ payCycles: [{ every: 'week', weekday: 6, varies: true }] })
  await syncAll([ana, ben])
  const [first, { from, ...second }] = openBookOf(ben.store).payCycles()
  assert.deepEqual([first, second], [...PAID_10_AND_25, { every: 'week', weekday: 6 }])
  assert.ok(from > TODAY)
})
