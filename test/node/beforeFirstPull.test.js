// A new phone can be used before the account's records reach it, and must wipe nothing that it has not seen.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { changePaydays, readPayCycles } from '../../src/frontend/helpers/paydays.js'
import { SYNC_VALUES } from '../../src/frontend/helpers/store/values.js'
import { addLine } from '../../src/shared/budget/lineChanges.js'
import { addDays, dayOf, weekdayOf } from '../../src/shared/calendar.js'
import { setLimit } from '../../src/shared/grocery/listChanges.js'
import { listPeriodOf } from '../../src/shared/grocery/plans.js'
import { previousPeriod } from '../../src/shared/periods.js'
import { TAB_OPENING_BALANCE, shopperOn } from '../support/groceries.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { debtRecord } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const TODAY = dayOf(Date.now())
const NEXT_PAYDAY = addDays(TODAY, 3)
const WEEKLY = { every: 'week', weekday: weekdayOf(NEXT_PAYDAY) }
const TENTH_AND_25TH = { every: 'halfMonth', days: [10, 25] }
const HISTORY = [{ every: 'month', days: [5] }, { ...TENTH_AND_25TH, from: '2020-03-10' }]
const PAY = { category: 'income', label: 'Sweldo', amount: 1_300_000, date: '2020-03-10', repeat: 'cutoff' }

const profile = data => ({ collection: 'profile', id: 'me', data })
const paydayPlan = data => ({ collection: 'paydayPlans', id: '2027-01-01', data })
const groceryPlan = limit => ({ collection: 'groceryPlans', id: 'month:2027-01-01', data: { periodKind: 'month', start: '2027-01-01', limit } })
const staple = quantity => ({ collection: 'groceryStaples', id: 'bigas', data: { name: 'Bigas', category: 'food', quantity } })

/** A phone that has synced these changes, and one that has never synced. */
async function oldAndNewPhone (...changes) {
  const phones = await openTestPhones(server, {}, {})
  await phones[0].sync()
  phones[0].store.commit(changes)
  await phones[0].sync()
  return phones
}

const withHistory = () => oldAndNewPhone(profile({ payCycles: HISTORY }), ...addLine('pay', PAY))

async function assertPaydays (phones, payCycles) {
  await syncAll(phones.toReversed())
  for (const { store } of phones) assert.deepEqual(readPayCycles(store), payCycles)
}

async function assertHeld (phones, { collection, id, data }) {
  await syncAll(phones)
  for (const { store } of phones) {
    const { updatedAt, ...held } = store.get(collection, id) ?? {}
    assert.deepEqual(held, { id, ...data })
    assert.equal(store.status.get().waiting, 0)
  }
}

test('paydays chosen before the first pull show at once, and then follow the account\'s from the next payday', async () => {
  const [first, second] = await withHistory()
  changePaydays(second.store, WEEKLY, { today: TODAY })
  await second.store.flush()
  await second.restart()
  assert.deepEqual(readPayCycles(second.store), [WEEKLY])

  await assertPaydays([first, second], [...HISTORY, { ...WEEKLY, from: NEXT_PAYDAY }])
  const moves = first.store.list('budgetRevisions').map(({ on, terms }) => [on, terms.repeat, terms.amount])
  assert.deepEqual(moves, [[NEXT_PAYDAY, 'week', 600_000]])
})

test('choosing the paydays that the account has, or is about to have, changes nothing', async () => {
  const payCycles = [...HISTORY, { ...WEEKLY, from: addDays(NEXT_PAYDAY, 7) }]
  for (const cycle of [TENTH_AND_25TH, WEEKLY]) {
    const phones = await oldAndNewPhone(profile({ payCycles }))
    changePaydays(phones[1].store, cycle, { today: TODAY })
    await assertPaydays(phones, payCycles)
  }
})

test('a new account takes them as its first paydays', async () => {
  const phones = await oldAndNewPhone()
  changePaydays(phones[1].store, WEEKLY, { today: TODAY })
  await assertPaydays(phones, [WEEKLY])
})

test('they can be undone, before or after the records arrive', async () => {
  for (const hasArrived of [false, true]) {
    const phones = await withHistory()
    const { undo } = changePaydays(phones[1].store, WEEKLY, { today: TODAY })
    if (hasArrived) await phones[1].sync()
    undo()
    await assertPaydays(phones, HISTORY)
    assert.deepEqual(phones[0].store.list('budgetRevisions'), [])
  }
})

test('undoing a change made before the first pull takes nothing of the account\'s with it', async () => {
  const cases = [
    [profile({ fullName: 'Ana Reyes' }), profile({ fullName: 'Ana' })],
    [paydayPlan({ cash: 500_000, cashOn: TODAY }), paydayPlan({ cash: 100, cashOn: TODAY })],
    [groceryPlan(300_000), groceryPlan(100)],
    [staple(10_000), staple(1000)]
  ]
  for (const [stored, undone] of cases) {
    const phones = await oldAndNewPhone(stored)
    phones[1].save(undone).undo()
    await assertHeld(phones, stored)
  }
})

test('a value typed before the first pull stands, but a list does not replace the account\'s', async () => {
  const typedShares = { shares: [{ debtId: 'card', amount: 200_000 }], byHand: true }
  const phones = await oldAndNewPhone(paydayPlan({ cash: 500_000, cashOn: TODAY, ...typedShares }))
  phones[1].save(paydayPlan({ cash: 400_000, cashOn: TODAY }))
  phones[1].save(paydayPlan({ shares: [{ debtId: 'store', amount: 400_000 }] }))
  await assertHeld(phones, paydayPlan({ cash: 400_000, cashOn: TODAY, ...typedShares }))
})

test('a first pull of several pages sends a new debt meanwhile, and nothing that could wipe a later page\'s record', async () => {
  const debts = Array.from({ length: 200 }, (_, index) => debtRecord(`debt-${index}`))
  const phones = await oldAndNewPhone(...debts, profile({ fullName: 'Ana Reyes' }))
  phones[1].save(profile({ fullName: 'Ana' })).undo()
  phones[1].save(profile({ address: 'Tondo' }))
  phones[1].save(debtRecord('new'))

  const calls = []
  await phones[1].sync({ afterAnswer: (method, { more }) => calls.push([method, more]) })
  assert.deepEqual(calls.slice(0, 2), [['get', true], ['post', undefined]])
  await assertHeld(phones, profile({ fullName: 'Ana Reyes', address: 'Tondo' }))
})

test('a synced phone that must pull again from the start is not taken for a new one', async () => {
  const [phone] = await withHistory()
  phone.disk.rows.set('debts/damaged', '{')
  await phone.restart()
  assert.equal(phone.store.getValue(SYNC_VALUES.cursor), undefined)

  const cycle = { ...WEEKLY, from: NEXT_PAYDAY }
  changePaydays(phone.store, cycle, { today: TODAY })
  phone.save(staple(1000))
  assert.deepEqual(phone.store.get('profile', 'me').payCycles, [...HISTORY, cycle])
  assert.ok(phone.store.outbox.due().some(({ id }) => id === 'bigas'))
})

for (const [kind, cycle] of [['month', { every: 'month', days: [15] }], ['cutoff', TENTH_AND_25TH], ['week', { every: 'week', weekday: 5 }]]) {
  test(`a ${kind}'s list made before the first pull joins the present one of the account's paydays, not a past one`, async () => {
    const phones = await oldAndNewPhone(profile({ payCycles: [cycle] }))
    const [old, fresh] = phones.map(({ store }) => shopperOn(store, '2027-01-29'))
    const [present, guessed] = [old, fresh].map(({ store, today }) => listPeriodOf(readPayCycles(store), kind, today))
    old.types(present, 'asin ₱10')
    await phones[0].sync()

    fresh.opensTab()
    fresh.types(guessed, 'kape ₱80\nbigas ₱500')
    fresh.does(setLimit, guessed, 300_000)
    fresh.ticks(guessed, 'bigas')
    fresh.finishes(guessed, { debt: fresh.debt() })
    await syncAll(phones.toReversed())

    for (const shopper of [old, fresh]) {
      assert.deepEqual(shopper.lists().map(({ total, limit }) => [total, limit]), [[59_000, 300_000]])
      assert.deepEqual([shopper.line(previousPeriod(present)), shopper.line(present)], [0, 9000])
      assert.equal(shopper.debt().balance, TAB_OPENING_BALANCE + 50_000)
    }
  })
}
