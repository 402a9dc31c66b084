import assert from 'node:assert/strict'
import { test } from 'node:test'
import { periodOf } from '../periods.js'
import { nameKey } from '../text.js'
import { summarizePlans } from './budgetLine.js'
import { CATALOG } from './catalog.js'
import { estimateAgainstPaid, spendingUpTo } from './insights.js'
import { groupByCategory, itemsAt, storesOf } from './listing.js'
import { lastListBefore, rememberItems } from './memory.js'
import { changeSinceLastTime, plansBefore, priceTrend, priceTrends } from './priceHistory.js'
import { suggestItems } from './suggestions.js'

const item = (name, fields) => ({ id: name, name, category: 'food', quantity: 1000, unit: 'kg', bought: false, ...fields })
const paid = (name, amount, fields) => item(name, { bought: true, paid: amount, ...fields })
const summariesOf = lists => summarizePlans({ plans: [], itemsByPlan: new Map(Object.entries(lists)), purchasesByPlan: new Map() })

const HISTORY = summariesOf({
  'month:2026-12-01': [paid('Bigas', 5000, { store: 'Palengke' }), paid('Kamatis', 2000, { unit: undefined, paidFor: 'line' })],
  'month:2026-10-01': [paid('bigas', 4600, { store: 'Puregold' }), paid('Baboy', 32_000)],
  'month:2026-11-01': [paid('BIGAS', 5400, { store: 'puregold' }), paid('Bigas', 130_000, { unit: 'sako' })],
  'month:2027-01-01': [
    paid('Bigas', 10_400, { quantity: 2000, paidFor: 'line', price: 5000, store: 'Palengke' }),
    paid('Baboy', 7500, { quantity: 250_000, unit: 'g', paidFor: 'line', price: 32_000 }),
    item('Bihon', { category: 'pantry', price: 4000 })
  ],
  'month:2027-02-01': [item('Bigas', { price: 9900 })]
})
const JANUARY = HISTORY.find(plan => plan.id === 'month:2027-01-01')

test('Zonrox, asin, Ñame and Bigas sort as asin, Bigas, Ñame, Zonrox', () => {
  const [food] = groupByCategory(['Zonrox', 'asin', 'Ñame', 'Bigas'].map(name => item(name)))
  assert.deepEqual(food.items.map(({ name }) => name), ['asin', 'Bigas', 'Ñame', 'Zonrox'])
})

test('PIÑA, "piña " and the same with a combining tilde are one remembered item', () => {
  const memory = rememberItems(summariesOf({ 'month:2027-01-01': ['PIÑA', 'piña ', 'pin\u0303a'].map(name => item(name)) }))
  assert.deepEqual([...memory.values()].map(line => line.times), [3])
  assert.equal(suggestItems('piñ', memory, new Set()).filter(({ key }) => key === nameKey('Piña')).length, 1)
})

test('the price remembered is the last one paid, not a later estimate', () => {
  const { quantity, price, priceFor, store } = rememberItems(HISTORY).get('bigas')
  assert.deepEqual([quantity, price, priceFor, store], [2000, 10_400, 'line', 'Palengke'])
})

test('what is remembered follows a change to the newest list or to an old one', () => {
  const lists = { 'month:2026-11-01': [paid('Asin', 1000)], 'month:2026-12-01': [item('Suka')], 'month:2027-01-01': [paid('Asin', 1200)] }
  const saltWith = changed => {
    const { price, times } = rememberItems(summariesOf({ ...lists, ...changed })).get('asin')
    return [price, times]
  }
  assert.deepEqual(saltWith({}), [1200, 2])
  assert.deepEqual(saltWith({ 'month:2027-01-01': [item('Toyo')] }), [1000, 1])
  assert.deepEqual(saltWith({ 'month:2027-01-01': [item('Toyo')], 'month:2026-11-01': [paid('Asin', 900)] }), [900, 1])
})

test("suggestions put the borrower's usual items first and know both languages", () => {
  const suggest = (typed, listed = []) => suggestItems(typed, rememberItems(HISTORY), new Set(listed)).map(({ name }) => name)
  assert.deepEqual(suggest('b').slice(0, 3), ['Bigas', 'Baboy', 'Bihon'])
  assert.deepEqual(suggest('', ['bigas']).slice(0, 2), ['Baboy', 'Kamatis'])
  assert.deepEqual(suggest('soy s'), ['Soy sauce'])
  assert.deepEqual(suggest('panlaba'), ['Sabong panlaba'])
})

test('the catalog has over 200 items and no name twice', () => {
  assert.equal(new Set(CATALOG.map(({ name }) => nameKey(name))).size, CATALOG.length)
  assert.ok(CATALOG.filter(({ name, alias }) => !alias || name < alias).length > 200)
})

test('a trend compares like units, and the cheapest store goes by its latest price', () => {
  const { purchases, change, cheapest } = priceTrend('bigas', HISTORY)
  assert.deepEqual(purchases.map(({ unitPrice }) => unitPrice), [4600, 5400, 5000, 5200])
  assert.deepEqual([change, cheapest.store, cheapest.unitPrice], [200, 'Palengke', 5200])
})

test("an estimate and twenty pesos' worth make no price history", () => {
  assert.deepEqual(priceTrends(HISTORY).map(({ key }) => key), ['bigas', 'baboy'])
})

test('up or down since last time compares grams with kilos, and looks only at earlier lists', () => {
  const earlier = plansBefore(JANUARY, HISTORY)
  assert.deepEqual(JANUARY.items.map(line => changeSinceLastTime(line, earlier)), [200, -2000, undefined])
})

test('estimate against paid counts only the items that have both', () => {
  assert.deepEqual(estimateAgainstPaid(JANUARY.items), [{ category: 'food', estimate: 18_000, paid: 17_900 }])
})

test('six periods of spending leave a gap where there was no list', () => {
  assert.deepEqual(spendingUpTo(periodOf('month', '2027-02-01'), HISTORY).map(({ spent }) => spent), [null, 36_600, 135_400, 7000, 17_900, 0])
})

test('the last list is the latest earlier one, of another kind if need be', () => {
  assert.equal(lastListBefore(periodOf('month', '2027-02-01'), HISTORY), JANUARY)
  assert.equal(lastListBefore(periodOf('week', '2027-01-20'), HISTORY), JANUARY)
  assert.equal(lastListBefore(periodOf('month', '2026-10-01'), HISTORY), undefined)
})

test('a store is one store however it is spelled', () => {
  const items = HISTORY.flatMap(plan => plan.items)
  assert.deepEqual(storesOf(items), ['Palengke', 'Puregold'])
  assert.equal(itemsAt('PURE GOLD', items).length, 2)
})
