import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CATALOG } from '../../src/shared/grocery/catalog.js'
import { estimateAgainstPaid, spendingUpTo } from '../../src/shared/grocery/insights.js'
import { buyUnplanned } from '../../src/shared/grocery/listChanges.js'
import { groupByCategory, itemsAt, storesOf } from '../../src/shared/grocery/listing.js'
import { lastListBefore } from '../../src/shared/grocery/lists.js'
import { rememberItems } from '../../src/shared/grocery/memory.js'
import { changeSinceLastTime, priceTrend, priceTrends, searchTrends } from '../../src/shared/grocery/priceHistory.js'
import { costByStore } from '../../src/shared/grocery/storeCosts.js'
import { suggestItems } from '../../src/shared/grocery/suggestions.js'
import { periodOf } from '../../src/shared/periods.js'
import { nameKey } from '../../src/shared/text.js'
import { linesIn, openShopper } from '../support/groceries.js'

const TODAY = '2027-01-20'
const monthOf = day => periodOf('month', day)
const JANUARY = monthOf(TODAY)
const FEBRUARY = monthOf('2027-02-01')

/** A shopper who made these trips, each `[day, store, typed lines]`. */
async function afterTrips (...trips) {
  const shopper = await openShopper(TODAY)
  for (const [day, store, text] of trips) shopper.does(buyUnplanned, monthOf(day), { day, store, lines: linesIn(text) })
  return shopper
}

async function withHistory () {
  const shopper = await afterTrips(
    ['2026-12-05', 'Palengke', '1 kg Bigas @50\nKamatis ₱20'],
    ['2026-10-05', 'Puregold', '1 kg bigas @46\n1 kg Baboy @320'],
    ['2026-11-05', 'puregold', '1 kg BIGAS @54\n1 sako Bigas @1300']
  )
  shopper.types(JANUARY, '2 kg Bigas @50\n250 g Baboy @320 per kilo\nBihon @40')
  shopper.goesTo(JANUARY, 'Palengke')
  shopper.ticks(JANUARY, 'Bigas', { paid: 10_400, paidFor: 'line' })
  shopper.ticks(JANUARY, 'Baboy', { paid: 7500, paidFor: 'line' })
  shopper.types(FEBRUARY, '1 kg Bigas @99')
  return shopper
}

const history = await withHistory()
const LISTS = history.lists()

test('Zonrox, asin, Ñame and Bigas sort as asin, Bigas, Ñame, Zonrox', () => {
  const [food] = groupByCategory(['Zonrox', 'asin', 'Ñame', 'Bigas'].map(name => ({ id: name, name, category: 'food' })))
  assert.deepEqual(food.items.map(({ name }) => name), ['asin', 'Bigas', 'Ñame', 'Zonrox'])
})

test('PIÑA, "piña " and the same with a combining tilde are one remembered item', async () => {
  const memory = rememberItems((await afterTrips([TODAY, undefined, 'PIÑA\npiña \npin\u0303a'])).lists())
  assert.deepEqual([...memory.values()].map(line => line.times), [3])
  assert.equal(suggestItems('piñ', memory, new Set()).filter(({ key }) => key === nameKey('Piña')).length, 1)
})

test('the price remembered is the last one paid, not a later estimate', () => {
  const { quantity, price, priceFor, store } = rememberItems(LISTS).get('bigas')
  assert.deepEqual([quantity, price, priceFor, store], [2000, 10_400, 'line', 'Palengke'])
})

test('what is remembered follows a correction to an old list', async () => {
  const shopper = await afterTrips(['2026-11-05', undefined, 'Asin @10'], ['2026-12-05', undefined, 'Suka'], [TODAY, undefined, 'Toyo'])
  const salt = () => rememberItems(shopper.lists()).get('asin').price
  assert.equal(salt(), 1000)
  shopper.ticks(monthOf('2026-11-05'), 'Asin', { paid: 900 })
  assert.equal(salt(), 900)
})

test('suggestions put the borrower’s usual items first and know both languages', () => {
  const suggest = (typed, listed = []) => suggestItems(typed, rememberItems(LISTS), new Set(listed)).map(({ name }) => name)
  assert.deepEqual(suggest('b').slice(0, 3), ['Bigas', 'Baboy', 'Bihon'])
  assert.deepEqual(suggest('', ['bigas']).slice(0, 2), ['Baboy', 'Kamatis'])
  assert.deepEqual(suggest('soy s'), ['Soy sauce'])
  assert.deepEqual(suggest('panlaba'), ['Sabong panlaba'])
})

test('the catalog has over 200 items and no name twice', () => {
  assert.equal(new Set(CATALOG.map(({ name }) => nameKey(name))).size, CATALOG.length)
  assert.ok(CATALOG.filter(({ name, alias }) => !alias || name < alias).length > 200)
})

test('11 priced items that are only ticked are all remembered at the trip’s store, and an estimate is not', async () => {
  const shopper = await openShopper(TODAY)
  const names = ['bigas', 'manok', 'itlog', 'kamatis', 'asin', 'suka', 'toyo', 'kape', 'gatas', 'sabon', 'mantika']
  shopper.types(JANUARY, [...names, 'bawang'].map((name, index) => `${name} ₱${20 + index}`).join('\n'))
  shopper.goesTo(JANUARY, 'Palengke')
  for (const name of names) shopper.ticks(JANUARY, name)
  shopper.finishes(JANUARY)
  assert.deepEqual(priceTrends(shopper.lists()).map(({ latest }) => [latest.name, latest.store]), names.map(name => [name, 'Palengke']))
})

test('rice at ₱50, then ₱46 and ₱55 elsewhere, has its lowest beside its latest, and "rice" finds "bigas"', async () => {
  const shopper = await afterTrips(
    ['2027-01-02', 'Palengke', '1 kg bigas @50\n1 kg manok @200'],
    ['2027-01-09', 'Puregold', '1 kg rice @46'],
    ['2027-01-16', 'Tindahan', '1 kg bigas @55']
  )
  for (const typed of ['rice', 'Bigas', 'ric']) {
    const found = searchTrends(priceTrends(shopper.lists()), typed)
    assert.deepEqual(found.map(({ latest, lowest }) => [latest.unitPrice, lowest.unitPrice, lowest.store]), [[5500, 4600, 'Puregold']])
  }
})

test('a trend compares like units, and the cheapest store goes by its latest price', () => {
  const { prices, change, cheapest } = priceTrend({ name: 'bigas' }, LISTS)
  assert.deepEqual(prices.map(({ unitPrice }) => unitPrice), [4600, 5400, 5000, 5200])
  assert.deepEqual([change, cheapest.store, cheapest.unitPrice], [200, 'Palengke', 5200])
})

test('no store is the cheapest while all ask the same', async () => {
  const shopper = await afterTrips(['2027-01-02', 'Palengke', '1 kg manok @200'], ['2027-01-09', 'Tindahan', '1 kg manok @200'])
  assert.equal(priceTrend({ name: 'manok' }, shopper.lists()).cheapest, undefined)
})

test('packs of different sizes compare by the kilo or litre', async () => {
  const shopper = await afterTrips(
    ['2027-01-02', 'Tindahan', '2 Ligo sardines 155g @21.50\nToyo 350ml @21'],
    ['2027-01-09', 'Puregold', 'Ligo sardines 425g @51\n2 bote Toyo 1L @55']
  )
  const perUnit = name => priceTrend({ name }, shopper.lists()).prices.map(({ unit, unitPrice, packPrice }) => [unit, unitPrice, packPrice])
  assert.deepEqual(perUnit('Ligo sardines'), [['kg', 13_871, 2150], ['kg', 12_000, 5100]])
  assert.deepEqual(perUnit('Toyo 200ml'), [['L', 6000, 2100], ['L', 5500, 5500]])
})

test('twenty pesos’ worth is remembered, but compares with nothing', async () => {
  const shopper = await afterTrips(['2027-01-02', 'Palengke', 'kamatis ₱20'], ['2027-01-09', 'Tindahan', 'kamatis ₱30'])
  const { all, change, lowest, cheapest } = priceTrend({ name: 'kamatis' }, shopper.lists())
  assert.deepEqual([all.length, change, lowest, cheapest], [2, undefined, undefined, undefined])
})

test('a list’s cost at each store rests on its latest prices there, with estimates for the rest', async () => {
  const shopper = await afterTrips(
    ['2027-01-02', 'Palengke', '1 kg bigas @40\n1 kg manok @190'],
    ['2027-01-09', 'palengke', '1.15 kg bigas @52.50'],
    ['2027-01-10', 'Puregold', '1 kg bigas @48\nLigo sardines 155g @21.50\n1 kg baka @400']
  )
  shopper.types(FEBRUARY, '5 kg bigas @50\n500 g manok @200 per kilo\n4 Ligo sardines 155g @25\nkamatis ₱20')
  const costs = costByStore(shopper.list(FEBRUARY).waiting, shopper.lists())
  assert.deepEqual(costs.map(({ store, total, quotes }) => [store, total, quotes.length]), [
    ['Puregold', 24_000 + 10_000 + 8600 + 2000, 2],
    ['palengke', 26_250 + 9500 + 10_000 + 2000, 2]
  ])
})

test('up or down since last time compares grams with kilos', () => {
  assert.deepEqual(history.items(JANUARY).map(item => changeSinceLastTime(item, LISTS)?.change), [-2000, 200, undefined])
})

test('estimate against paid counts only the items that have both', () => {
  assert.deepEqual(estimateAgainstPaid(history.items(JANUARY)), [{ category: 'food', estimate: 18_000, paid: 17_900 }])
})

test('six periods of spending leave a gap where there was no list', () => {
  assert.deepEqual(spendingUpTo(FEBRUARY, LISTS, TODAY).map(({ spent }) => spent), [null, 36_600, 135_400, 7000, 17_900, 0])
})

test('the last list is the latest earlier one, of another kind if need be', () => {
  const lastBefore = period => lastListBefore(period, LISTS)?.id
  assert.deepEqual([FEBRUARY, periodOf('week', TODAY), monthOf('2026-10-01')].map(lastBefore), ['month:2027-01-01', 'month:2027-01-01', undefined])
})

test('a store is one store however it is spelled', () => {
  const trips = LISTS.flatMap(list => list.trips)
  assert.deepEqual(storesOf(trips), ['Palengke', 'Puregold'])
  assert.equal(itemsAt('PURE GOLD', trips).length, 2)
})
