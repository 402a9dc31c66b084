import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addLine, copyItems, editPlan, itemRemoval, stapleChange } from '../../src/shared/grocery/listChanges.js'
import { planIdOf, tripDate } from '../../src/shared/grocery/plans.js'
import { finishTrip, moveToNextTime, reopenTrip } from '../../src/shared/grocery/tripChanges.js'
import { nextPeriod, periodOf, previousPeriod } from '../../src/shared/periods.js'
import { openShopper } from '../support/groceries.js'

const TODAY = '2027-01-20'
const NOW = periodOf('cutoff', TODAY)
const NEXT = nextPeriod(NOW)
const TRIP = { shoppingDate: TODAY, carryOver: true }

/** ₱110 paid for the rice, with ₱180 of other things still to buy. */
async function midTrip () {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, '2 kg bigas 52\n1/2 kilo baboy @320\nkamatis ₱20')
  shopper.ticks(NOW, 'bigas', { paid: 5500 })
  return shopper
}

test('the grocery line is the price paid plus the estimate for the rest', async () => {
  assert.equal((await midTrip()).line(NOW), 29_000)
})

test("a plan's shopping date is today or its first day, and it counts only in the period that holds it", async () => {
  const shopper = await openShopper(TODAY)
  const january = periodOf('month', TODAY)
  shopper.types(january, 'bigas ₱300')
  shopper.types(nextPeriod(january), 'bigas ₱200')
  const byCutoff = () => ['2027-01-01', '2027-01-15', '2027-01-30', '2027-02-15'].map(day => shopper.line(periodOf('cutoff', day)))
  assert.deepEqual(shopper.summaries().map(plan => plan.shoppingDate), [TODAY, '2027-02-01'])
  assert.deepEqual(byCutoff(), [0, 30_000, 20_000, 0])
  shopper.does(editPlan, january, { shoppingDate: '2027-01-02' })
  assert.deepEqual(byCutoff(), [30_000, 0, 20_000, 0])
})

test('a finished trip counts its bought items, and what is carried over counts only in the next plan', async () => {
  const shopper = await midTrip()
  const { undo } = shopper.does(finishTrip, NOW, TRIP)
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT), shopper.names(NEXT)], [11_000, 18_000, ['baboy', 'kamatis']])
  undo()
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT)], [29_000, 0])
})

test('a receipt total counts in place of the items, and what is left behind counts nowhere', async () => {
  const shopper = await midTrip()
  shopper.does(finishTrip, NOW, { ...TRIP, carryOver: false, receiptTotal: 12_345 })
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT)], [12_345, 0])
})

test('a trip on a tab is one purchase on that debt and nothing in the budget, until it is reopened or the debt is deleted', async () => {
  const shopper = await midTrip()
  shopper.opensTab()
  const finishOnTab = () => shopper.does(finishTrip, NOW, { ...TRIP, debt: shopper.debt() })
  finishOnTab()
  finishOnTab()
  assert.deepEqual([shopper.debt().balance, shopper.line(NOW)], [61_000, 0])
  shopper.does(reopenTrip, NOW)
  assert.deepEqual([shopper.debt().balance, shopper.line(NOW)], [50_000, 11_000])
  finishOnTab()
  shopper.store.commit([{ collection: 'debts', id: 'tab', deleted: true }])
  assert.equal(shopper.line(NOW), 11_000)
})

test('baon stays in its period’s budget whatever the trip: it is not carried over, replaced by a receipt or put on a tab', async () => {
  const shopper = await midTrip()
  shopper.opensTab()
  shopper.types(NOW, 'baon 50 x 10 days\npamasahe 20 x 10 days')
  shopper.ticks(NOW, 'pamasahe')
  shopper.does(finishTrip, NOW, { ...TRIP, receiptTotal: 12_000 })
  assert.deepEqual([shopper.line(NOW), shopper.names(NEXT)], [82_000, ['baboy', 'kamatis']])
  shopper.does(finishTrip, NOW, { ...TRIP, debt: shopper.debt() })
  assert.deepEqual([shopper.line(NOW), shopper.debt().balance], [70_000, 61_000])
})

test('a trip is dated the day it ends, unless its date was chosen or its period is over', async () => {
  const shopper = await midTrip()
  const dateOn = today => tripDate({ ...shopper.store.get('groceryPlans', planIdOf(NOW)), period: NOW }, today)
  assert.deepEqual([dateOn('2027-01-27'), dateOn('2027-02-02')], ['2027-01-27', TODAY])
  shopper.does(finishTrip, NOW, { ...TRIP, shoppingDate: '2027-01-18' })
  shopper.does(reopenTrip, NOW)
  assert.equal(dateOn('2027-01-27'), '2027-01-18')
})

test('what an old trip carries over goes to today’s list, and changes no past budget', async () => {
  const shopper = await openShopper(TODAY)
  const last = previousPeriod(NOW)
  const older = previousPeriod(last)
  shopper.types(older, 'kamatis ₱20')
  shopper.does(finishTrip, older, { shoppingDate: older.start, carryOver: true })
  assert.deepEqual([older, last, NOW].map(shopper.line), [0, 0, 2000])
})

test('an item moved on skips a trip that is already finished', async () => {
  const shopper = await midTrip()
  shopper.does(finishTrip, NEXT, { shoppingDate: NEXT.start })
  shopper.does(moveToNextTime, NOW, [shopper.item(NOW, 'baboy')])
  assert.equal(shopper.line(nextPeriod(NEXT)), 16_000)
})

test('copying the last list takes the prices paid as estimates, unticked, and adds nothing twice', async () => {
  const shopper = await midTrip()
  shopper.types(NEXT, 'KAMATIS ₱30')
  shopper.does(copyItems, NEXT, shopper.items(NOW))
  shopper.does(copyItems, NEXT, shopper.items(NOW))
  assert.deepEqual(shopper.items(NEXT).map(({ name, price, bought, paid }) => [name, price, bought, paid]),
    [['baboy', 32_000, false, undefined], ['bigas', 5500, false, undefined], ['KAMATIS', 3000, false, undefined]])
})

test('a staple joins a new plan once, at the price last paid, and stays off after it is deleted', async () => {
  const shopper = await midTrip()
  shopper.store.commit([stapleChange(shopper.item(NOW, 'bigas'))])
  shopper.ticks(NOW, 'bigas', { paid: 5800 })
  shopper.types(NEXT, 'asin')
  assert.deepEqual([shopper.names(NEXT), shopper.item(NEXT, 'bigas').price], [['bigas', 'asin'], 5800])
  shopper.store.commit([itemRemoval(shopper.item(NEXT, 'bigas'))])
  shopper.types(NEXT, 'suka')
  assert.deepEqual(shopper.names(NEXT), ['asin', 'suka'])
})

test('a staple that is also carried over is on the next list once', async () => {
  for (const nextIsStarted of [false, true]) {
    const shopper = await midTrip()
    shopper.store.commit([stapleChange(shopper.item(NOW, 'baboy'))])
    if (nextIsStarted) shopper.does(editPlan, NEXT, { limit: 100_000 })
    shopper.does(finishTrip, NOW, TRIP)
    assert.deepEqual(shopper.names(NEXT), ['baboy', 'kamatis'])
  }
})

test('a plan can be started again after its first item is undone', async () => {
  const shopper = await openShopper(TODAY)
  shopper.does(editPlan, NOW, { limit: 100 }).undo()
  shopper.types(NOW, 'bigas ₱300').undo()
  shopper.types(NOW, 'itlog ₱50')
  assert.deepEqual(shopper.summaries().map(({ shoppingDate, total }) => [shoppingDate, total]), [[TODAY, 5000]])
})

test('adding a waiting item again raises its quantity; at another price or once bought it is a new line', async () => {
  const shopper = await midTrip()
  const pork = { name: 'Baboy', category: 'food', quantity: 1000, unit: 'kg', price: 32_000 }
  shopper.does(addLine, NOW, pork)
  assert.deepEqual([shopper.items(NOW).length, shopper.item(NOW, 'baboy').quantity], [3, 1500])
  shopper.does(addLine, NOW, { ...pork, price: 28_000 })
  shopper.does(addLine, NOW, { ...pork, name: 'bigas', price: 5200 })
  assert.equal(shopper.items(NOW).length, 5)
})
