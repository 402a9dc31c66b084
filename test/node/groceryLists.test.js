import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ownBookOf } from '../../src/frontend/helpers/groceryBooks.js'
import { addLine, carryOver, copyItems, dropItems, setLimit, stapleChange } from '../../src/shared/grocery/listChanges.js'
import { listToCarryFrom } from '../../src/shared/grocery/lists.js'
import { lineContextFor, rememberItems } from '../../src/shared/grocery/memory.js'
import { listPeriodOf } from '../../src/shared/grocery/plans.js'
import { writeList } from '../../src/shared/grocery/sharedList.js'
import { standingOf } from '../../src/shared/grocery/standing.js'
import { deleteItem } from '../../src/shared/grocery/tripChanges.js'
import { readLine } from '../../src/shared/grocery/typing/readLine.js'
import { nextPeriod, periodOf, previousPeriod } from '../../src/shared/periods.js'
import { openShopper } from '../support/groceries.js'

const TODAY = '2027-01-20'
const NOW = periodOf('cutoff', TODAY)
const NEXT = nextPeriod(NOW)
const WEEK = periodOf('week', TODAY)

/** ₱110 paid for the rice, with ₱180 of other things still to buy. */
async function midTrip () {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, '2 kg bigas 52\n1/2 kilo baboy @320\nkamatis ₱20')
  shopper.ticks(NOW, 'bigas', { paid: 5500 })
  return shopper
}

const amounts = (shopper, period) => shopper.items(period).map(({ name, quantity }) => [name, quantity])
const keepAsStaple = (shopper, name) => shopper.store.commit([stapleChange(shopper.item(NOW, name))])

test('the grocery line is the price paid plus the estimate for the rest', async () => {
  assert.equal((await midTrip()).line(NOW), 29_000)
})

test('a trip counts on its day, and what is unbought on today or on the list’s nearest day', async () => {
  const shopper = await openShopper('2027-01-10')
  const january = periodOf('month', TODAY)
  shopper.types(january, 'bigas ₱300\nmanok ₱200')
  shopper.types(nextPeriod(january), 'asin ₱10')
  shopper.ticks(january, 'bigas')
  const byCutoffOn = today => {
    shopper.today = today
    return [previousPeriod(NOW), NOW, NEXT, nextPeriod(NEXT)].map(shopper.line)
  }
  assert.deepEqual(byCutoffOn('2027-01-10'), [50_000, 0, 1000, 0])
  assert.deepEqual(byCutoffOn(TODAY), [30_000, 20_000, 1000, 0])
  assert.deepEqual(byCutoffOn('2027-02-20'), [30_000, 0, 20_000, 1000])
})

test('carrying over is offered once the period has ended, until the items are carried or dropped', async () => {
  const shopper = await midTrip()
  const offeredOn = period => listToCarryFrom(shopper.list(period), shopper.lists(), shopper.today)?.id
  assert.deepEqual([NOW, NEXT].map(offeredOn), [undefined, undefined])
  shopper.today = NEXT.start
  assert.deepEqual([NOW, NEXT].map(offeredOn), ['cutoff:2027-01-15', 'cutoff:2027-01-15'])

  const { undo } = shopper.does(carryOver, NOW, shopper.list(NOW).waiting)
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT), offeredOn(NEXT)], [11_000, 18_000, undefined])
  undo()
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT)], [29_000, 0])
  shopper.store.commit(dropItems(shopper.list(NOW).waiting))
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT), offeredOn(NEXT)], [11_000, 0, undefined])
})

test('what an old list carries over goes to today’s', async () => {
  const shopper = await openShopper(TODAY)
  const last = previousPeriod(NOW)
  const older = previousPeriod(last)
  shopper.types(older, 'kamatis ₱20')
  shopper.does(carryOver, older, shopper.list(older).waiting)
  assert.deepEqual([older, last, NOW].map(shopper.line), [0, 0, 2000])
})

test('an item carried over to a list that has it leaves one row, of the larger amount', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, '5 kg bigas @50\n1/2 kilo baboy @320')
  shopper.types(NEXT, '2 kg BIGAS @52\n1 kg baboy @300')
  shopper.does(carryOver, NOW, shopper.list(NOW).waiting)
  assert.deepEqual(amounts(shopper, NEXT), [['baboy', 1000], ['BIGAS', 5000]])
  assert.deepEqual([shopper.line(NOW), shopper.line(NEXT)], [0, 56_000])
})

test('a list that is sent out and pasted back adds nothing, but for what was ticked meanwhile', async () => {
  const shopper = await midTrip()
  shopper.types(NOW, 'baon 50 x 10 days')
  const sent = writeList(NOW, shopper.items(NOW))
  shopper.ticks(NOW, 'kamatis')
  shopper.types(NOW, sent)
  assert.deepEqual([shopper.names(NOW), shopper.line(NOW), shopper.list(NOW).spent], [['baboy', 'bigas', 'kamatis', 'baon'], 79_000, 13_000])

  for (let times = 0; times < 2; times++) shopper.types(NOW, sent.replace('☐ baboy', '☑ baboy'))
  assert.deepEqual([shopper.names(NOW).length, shopper.line(NOW), shopper.list(NOW).spent], [4, 79_000, 29_000])
})

test('a pasted line takes the place of its waiting row and keeps its price, but asks again for what was bought', async () => {
  const shopper = await midTrip()
  shopper.types(NOW, '1 kg Baboy\n3 kg bigas @50')
  assert.deepEqual(amounts(shopper, NOW).sort(), [['baboy', 1000], ['bigas', 2000], ['bigas', 3000], ['kamatis', 1000]])
  assert.equal(shopper.line(NOW), 11_000 + 32_000 + 15_000 + 2000)
})

test('copying the last list takes the prices paid as estimates, unticked, and adds nothing twice', async () => {
  const shopper = await midTrip()
  shopper.types(NEXT, 'KAMATIS ₱30')
  for (let times = 0; times < 2; times++) shopper.does(copyItems, NEXT, shopper.items(NOW))
  assert.deepEqual(shopper.items(NEXT).map(({ name, price, bought }) => [name, price, bought]),
    [['baboy', 32_000, false], ['bigas', 5500, false], ['KAMATIS', 3000, false]])
})

test('what was bought on several trips is copied as one line', async () => {
  const shopper = await openShopper(TODAY)
  for (const text of ['1 kg tilapya @150\nkamatis ₱20', '1/2 kg tilapya @160\nkamatis ₱30']) {
    shopper.types(NOW, text)
    for (const { name } of shopper.list(NOW).waiting) shopper.buysWaiting(NOW, name)
    shopper.finishes(NOW)
  }
  shopper.does(copyItems, NEXT, shopper.list(NOW).items)
  assert.deepEqual([amounts(shopper, NEXT), shopper.line(NEXT)], [[['kamatis', 1000], ['tilapya', 1500]], 5000 + 24_000])
})

test('baon follows the new period’s school days when it is copied, a staple, or typed by its name alone', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, 'baon 50 x 11 days')
  shopper.does(copyItems, NEXT, shopper.items(NOW))
  assert.deepEqual([amounts(shopper, NEXT), shopper.line(NEXT)], [[['baon', 10_000]], 50_000])

  const march = periodOf('month', '2027-03-01')
  const context = lineContextFor(shopper.list(march), rememberItems(shopper.lists()))
  assert.equal(readLine('baon', context).item.quantity, 23_000)

  keepAsStaple(shopper, 'baon')
  const short = periodOf('cutoff', '2027-02-15')
  shopper.does(setLimit, short, 100_000)
  assert.deepEqual(amounts(shopper, short), [['baon', 10_000]])
})

test('with a week’s list inside a cutoff’s, baon counts once a day and staples join only one of them', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, 'baon 50 x 11 days\n5 kg bigas @50')
  for (const name of ['baon', 'bigas']) keepAsStaple(shopper, name)
  shopper.types(WEEK, 'kamatis ₱20')
  assert.deepEqual([shopper.names(WEEK), shopper.line(NOW)], [['kamatis'], 55_000 + 25_000 + 2000])

  ownBookOf(shopper.store).chooseKind('week')
  shopper.types(nextPeriod(WEEK), 'asin ₱10')
  assert.deepEqual(shopper.names(nextPeriod(WEEK)), ['asin'])

  shopper.types(WEEK, 'baon 60 x 5 days\nbaon ni Ana 20 x 5 days')
  assert.equal(shopper.line(NOW), 6 * 5000 + 5 * 6000 + 5 * 2000 + 25_000 + 3000)
})

test('a month’s baon is shared between the budget periods that hold its school days', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(periodOf('month', TODAY), 'baon 50 x 21 days')
  assert.deepEqual([previousPeriod(NOW), NOW, NEXT].map(shopper.line), [50_000, 55_000, 0])
})

test('a staple joins a new list once, at the price last paid, and stays off after it is deleted', async () => {
  const shopper = await midTrip()
  keepAsStaple(shopper, 'bigas')
  shopper.ticks(NOW, 'bigas', { paid: 5800 })
  shopper.types(NEXT, 'asin')
  assert.deepEqual([shopper.names(NEXT), shopper.item(NEXT, 'bigas').price], [['bigas', 'asin'], 5800])
  shopper.does(deleteItem, NEXT, shopper.item(NEXT, 'bigas'))
  shopper.types(NEXT, 'suka')
  assert.deepEqual(shopper.names(NEXT), ['asin', 'suka'])
})

test('a staple that is also carried over is on the next list once', async () => {
  for (const nextIsStarted of [false, true]) {
    const shopper = await midTrip()
    keepAsStaple(shopper, 'baboy')
    if (nextIsStarted) shopper.does(setLimit, NEXT, 100_000)
    shopper.does(carryOver, NOW, shopper.list(NOW).waiting)
    assert.deepEqual(shopper.names(NEXT), ['baboy', 'kamatis'])
  }
})

test('a list can be started again after its first item is undone', async () => {
  const shopper = await openShopper(TODAY)
  shopper.does(setLimit, NOW, 100).undo()
  shopper.types(NOW, 'bigas ₱300').undo()
  shopper.types(NOW, 'itlog ₱50')
  assert.deepEqual(shopper.lists().map(({ limit, total }) => [limit, total]), [[undefined, 5000]])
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

test('after a change of paydays, earlier lists stay and a later one moves to the period that holds its first day', async () => {
  const shopper = await midTrip()
  shopper.types(previousPeriod(NOW), 'asin ₱10')
  shopper.types(NEXT, 'manok ₱200')
  shopper.does(setLimit, NEXT, 90_000)
  const payCycles = [{ every: 'halfMonth', days: [15, 30] }, { every: 'halfMonth', days: [10, 25], from: '2027-01-25' }]
  shopper.isPaid({ payCycles })
  const moved = listPeriodOf(payCycles, 'cutoff', NEXT.start)
  shopper.types(moved, 'suka ₱30')

  assert.deepEqual(shopper.lists().map(({ period, total, limit }) => [period.start, period.end, total, limit]), [
    ['2026-12-30', '2027-01-14', 1000, undefined],
    ['2027-01-15', '2027-01-24', 29_000, undefined],
    ['2027-01-25', '2027-02-09', 23_000, 90_000]
  ])
})

test('no figure of a list repeats another, and what is left is shared between the remaining days', () => {
  const figures = (list, today = TODAY) => {
    const { planned, spent, left, aDay, overLimit } = standingOf({ period: NOW, ...list }, today)
    return JSON.parse(JSON.stringify({ planned, spent, left, aDay, overLimit }))
  }
  assert.deepEqual(figures({ total: 50_000, spent: 0 }), { planned: 50_000, aDay: 5000 })
  assert.deepEqual(figures({ total: 50_000, spent: 20_001 }), { planned: 50_000, spent: 20_001, left: 29_999, aDay: 2999 })
  assert.deepEqual(figures({ total: 50_000, spent: 50_000 }), { spent: 50_000 })
  assert.deepEqual(figures({ total: 50_000, spent: 50_000, limit: 80_000 }), { spent: 50_000, left: 30_000, aDay: 3000 })
  assert.deepEqual(figures({ total: 50_000, spent: 45_000, limit: 40_000 }), { planned: 50_000, spent: 45_000, overLimit: 10_000 })
  for (const day of [NOW.end, NEXT.start]) assert.deepEqual(figures({ total: 50_000, spent: 0 }, day), { planned: 50_000 })
})
