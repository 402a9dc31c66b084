import assert from 'node:assert/strict'
import { test } from 'node:test'
import { groceryLineFor } from '../../src/shared/grocery/budgetLine.js'
import { buyUnplanned, itemChange, itemRemoval } from '../../src/shared/grocery/listChanges.js'
import { asPaid, offeredPrice } from '../../src/shared/grocery/pricing.js'
import { groceryCollections } from '../../src/shared/grocery/records.js'
import { deleteItem, deleteTrip, saveTrip, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { tripDayProblem } from '../../src/shared/grocery/trips.js'
import { periodOf, previousPeriod } from '../../src/shared/periods.js'
import { say } from '../../src/shared/words.js'
import { TAB_OPENING_BALANCE, linesIn, openShopper } from '../support/groceries.js'

const TODAY = '2027-01-20'
const NOW = periodOf('cutoff', TODAY)

const owed = shopper => shopper.debt().balance - TAB_OPENING_BALANCE
const purchasesOnTab = shopper => shopper.store.list('adjustments').map(({ day, amount }) => [day, amount])
const corrects = (shopper, how) => shopper.does(saveTrip, NOW, shopper.lastTrip(NOW).id, how)

/** ₱450 of rice is on the tab, and ₱240 of fish is still to buy. */
async function afterTabTrip () {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, '9 kg bigas @50\n1 kg bangus @240')
  shopper.ticks(NOW, 'bigas')
  shopper.finishes(NOW, { debt: shopper.debt() })
  return shopper
}

for (const wasFinished of [true, false]) {
  test(`four days after a ₱2,402 cash trip${wasFinished ? '' : ' left unfinished'}, ₱222 on the tab adds ₱222 on that day`, async () => {
    const shopper = await openShopper(TODAY)
    shopper.types(NOW, 'bigas ₱2,402\nitlog ₱222\nasin ₱10')
    shopper.ticks(NOW, 'bigas')
    if (wasFinished) shopper.finishes(NOW)
    shopper.today = '2027-01-24'
    shopper.ticks(NOW, 'itlog')
    shopper.finishes(NOW, { debt: shopper.debt() })

    assert.deepEqual([owed(shopper), purchasesOnTab(shopper)], [22_200, [['2027-01-24', 22_200]]])
    assert.deepEqual([shopper.line(NOW), shopper.list(NOW).waiting.map(item => item.name)], [241_200, ['asin']])
  })
}

test('a tab trip that a statement holds is not added again by saving it, nor by a detour through cash', async () => {
  const shopper = await afterTabTrip()
  shopper.matchesStatement(TAB_OPENING_BALANCE + 45_000)
  corrects(shopper, { debt: shopper.debt() })
  assert.equal(owed(shopper), 45_000)
  corrects(shopper, {})
  corrects(shopper, { debt: shopper.debt() })
  assert.deepEqual([owed(shopper), shopper.line(NOW)], [45_000, 24_000])
})

test('₱240 added to a ₱450 tab trip stays on the tab, and each later change edits that one purchase', async () => {
  const shopper = await afterTabTrip()
  shopper.ticks(NOW, 'bangus', { tripId: shopper.lastTrip(NOW).id })
  corrects(shopper, { debt: shopper.debt() })
  assert.deepEqual([purchasesOnTab(shopper), shopper.line(NOW)], [[[TODAY, 69_000]], 0])

  shopper.ticks(NOW, 'bangus', { paid: 25_000 })
  assert.equal(owed(shopper), 70_000)
  shopper.does(unbuyItem, NOW, shopper.item(NOW, 'bigas'))
  assert.deepEqual([owed(shopper), shopper.line(NOW)], [25_000, 45_000])
  corrects(shopper, { changed: { receiptTotal: 26_000, day: '2027-01-18' }, debt: shopper.debt() })
  shopper.does(deleteItem, NOW, shopper.item(NOW, 'bangus'))
  assert.deepEqual([purchasesOnTab(shopper), shopper.names(NOW)], [[['2027-01-18', 26_000]], ['bigas']])
})

test('a trip moves between debts and cash, and its pesos return to the budget when its debt is deleted', async () => {
  const shopper = await afterTabTrip()
  shopper.opensTab('other')
  corrects(shopper, { debt: shopper.debt('other') })
  assert.deepEqual([owed(shopper), shopper.debt('other').balance, shopper.line(NOW)], [0, 95_000, 24_000])
  shopper.store.commit([{ collection: 'debts', id: 'other', deleted: true }])
  assert.equal(shopper.line(NOW), 69_000)
})

test('a purchase corrected on the debt stays so when the trip is saved unchanged', async () => {
  const shopper = await afterTabTrip()
  shopper.store.commit([{ collection: 'adjustments', id: shopper.lastTrip(NOW).tab.id, data: { amount: 47_000 } }])
  corrects(shopper, { changed: { store: 'Tindahan' }, debt: shopper.debt() })
  assert.deepEqual([owed(shopper), shopper.list(NOW).spent, shopper.line(NOW)], [47_000, 47_000, 24_000])
})

test('deleting a trip takes its purchase off the tab and puts its items back, and can be undone', async () => {
  const shopper = await afterTabTrip()
  const { undo } = shopper.does(deleteTrip, NOW, shopper.lastTrip(NOW).id)
  assert.deepEqual([owed(shopper), shopper.list(NOW).waiting.length, shopper.line(NOW)], [0, 2, 69_000])
  undo()
  assert.deepEqual([owed(shopper), shopper.list(NOW).waiting.length, shopper.line(NOW)], [45_000, 1, 24_000])
})

test('a trip counts in the budget period that holds its date, and cannot be dated next year', async () => {
  const shopper = await afterTabTrip()
  corrects(shopper, { changed: { day: '2027-01-14' } })
  assert.deepEqual([previousPeriod(NOW), NOW].map(shopper.line), [45_000, 24_000])
  assert.deepEqual(['2028-01-20', TODAY].map(day => say(tripDayProblem(day, TODAY))), ['A trip cannot be later than today.', undefined])
})

test('a receipt counts in place of the items that it covered, and baon is no part of it', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, 'bigas ₱300\nmanok ₱200\nbaon 50 x 10 days')
  shopper.goesTo(NOW, 'Palengke')
  shopper.ticks(NOW, 'baon')
  shopper.finishes(NOW, { changed: { receiptTotal: 31_000 }, covered: [shopper.item(NOW, 'bigas')], debt: shopper.debt() })
  assert.deepEqual([owed(shopper), shopper.line(NOW), shopper.item(NOW, 'bigas').paid], [31_000, 70_000, undefined])
})

test('1 kg at ₱200 a kilo that weighs 1.4 costs ₱280, and is still ₱200 a kilo', async () => {
  const shopper = await openShopper(TODAY)
  shopper.types(NOW, '1 kg manok @200')
  const item = shopper.item(NOW, 'manok')
  const weighed = { paidFor: 'line', quantity: 1400 }
  shopper.ticks(NOW, 'manok', asPaid(item, { ...weighed, paid: offeredPrice(item, weighed) }))
  const { paid, paidFor } = shopper.item(NOW, 'manok')
  assert.deepEqual([shopper.line(NOW), paid, paidFor], [28_000, 20_000, 'unit'])
})

test('an unplanned purchase needs only an amount; one with items ticks those that were waiting', async () => {
  const shopper = await afterTabTrip()
  shopper.does(buyUnplanned, NOW, { day: TODAY, receiptTotal: 22_200, debt: shopper.debt(), lines: [] })
  shopper.does(buyUnplanned, NOW, { day: TODAY, lines: linesIn('1 kg Bangus @250\nyelo ₱5') })
  const { amount, onDebt, spent } = groceryLineFor(NOW, shopper.lists(), TODAY)
  assert.deepEqual([amount, onDebt, spent, shopper.list(NOW).waiting], [25_500, 67_200, 92_700, []])

  shopper.does(unbuyItem, NOW, shopper.item(NOW, 'yelo'))
  assert.deepEqual(shopper.list(NOW).waiting.map(item => item.name), ['yelo'])
})

test('buying part of an item leaves the rest to buy, on a trip or unplanned', async () => {
  const shopper = await openShopper(NOW.start)
  shopper.types(NOW, '10 kg bigas = 500\n1 kg manok @200')
  const waiting = () => shopper.list(NOW).waiting.map(({ name, quantity }) => `${quantity / 1000} ${name}`).sort()
  shopper.ticks(NOW, 'bigas', { quantity: 3000, paid: 15_000, rest: 7000 })
  assert.deepEqual([waiting(), shopper.line(NOW)], [['1 manok', '7 bigas'], 70_000])

  shopper.does(buyUnplanned, NOW, { lines: linesIn('500 g bigas @50\n0.9 kg manok @200') })
  assert.deepEqual([waiting(), shopper.line(NOW)], [['6.5 bigas'], 68_000])
  shopper.does(buyUnplanned, NOW, { lines: linesIn('bigas ₱30') })
  assert.deepEqual([waiting(), shopper.line(NOW)], [['6.5 bigas'], 71_000])
})

test('nothing done to an item changes what its trip came to', async () => {
  const shopper = await afterTabTrip()
  const item = { id: shopper.item(NOW, 'bigas').itemId }
  for (const change of [itemChange(item, { price: 1, quantity: 1000 }), itemRemoval(item)]) {
    shopper.store.commit([change])
    assert.equal(shopper.lastTrip(NOW).total, 45_000)
  }
})

test('the grocery records of a tab trip have the same fields as a cash trip’s, and name no debt', async () => {
  const shopper = await afterTabTrip()
  const records = () => JSON.stringify(Object.keys(groceryCollections).map(shopper.store.list))
  const onTab = records()
  corrects(shopper, {})
  assert.deepEqual([records(), owed(shopper)], [onTab, 0])
  assert.doesNotMatch(onTab, /tab|Nena/)
})
