// Prices really paid, by the kilo, litre or piece. An estimate is never history.
import { cached, remembered } from '../cached.js'
import { byDay } from '../debts/days.js'
import { groupBy } from '../groups.js'
import { scaleMoney } from '../money.js'
import { nameKey } from '../text.js'
import { findKnown, namesOf } from './catalog.js'
import { keyOf } from './names.js'
import { hasPricePaid, isWorth } from './pricing.js'
import { packOf } from './typing/packs.js'
import { isMeasure, priceUnitOf, quantityPerPrice } from './units.js'

/** The unit of "₱20 worth", which nobody counted or weighed, so that it compares with nothing. */
export const WORTH = 'worth'

// Sizes are in millionths, so that a part of a 7 g sachet is still a whole number.
const WHOLE_SIZE = 1_000_000
// A tray or box of "155g" cans holds an unknown number of them.
const MANY_PACKS = ['dosena', 'tray', 'tali']
const NO_MEMORY = new Map()

const products = new Map()

/** `{ key, pack? }`. "Rice", "bigas" and "Bigas 25kg" are one product. */
const productOf = item => remembered(products, item.name, name => {
  const pack = packOf(name)
  const product = pack?.product ?? name
  return { key: nameKey(findKnown(product, NO_MEMORY)?.listedAs ?? product), pack }
})

export const productKeyOf = item => productOf(item).key

/** How much of the product a quantity of this item is, as `{ unit, size, isPack? }`. */
export function measureOf (item, quantity = item.quantity) {
  const { pack } = productOf(item)
  if (pack && !isMeasure(item.unit) && !MANY_PACKS.includes(item.unit)) {
    return { unit: pack.unit, size: quantity * pack.amount, isPack: true }
  }
  return { unit: isWorth(item) ? WORTH : priceUnitOf(item.unit), size: quantity * WHOLE_SIZE / quantityPerPrice(item.unit) }
}

/**
 * @typedef {object} Price What one purchase says about a product's price.
 * @property {string} id The purchase's.
 * @property {string} key The product's, with the item's own `name`.
 * @property {string} day
 * @property {string} [store] Its trip's.
 * @property {number} paid For `size` millionths of `unit`.
 * @property {number} unitPrice For one `unit`.
 * @property {number} [packPrice] For one pack, when the unit comes from a size in the name.
 */
const priceOf = cached(item => {
  const { purchaseId, name, day, store, paid } = item
  const quantity = item.paidFor === 'line' ? item.quantity : quantityPerPrice(item.unit)
  const { unit, size, isPack } = measureOf(item, quantity)
  const packPrice = isPack ? scaleMoney(paid, quantityPerPrice(item.unit), quantity) : undefined
  const unitPrice = scaleMoney(paid, WHOLE_SIZE, size)
  return { id: purchaseId, key: productKeyOf(item), name, day, store, paid, size, unit, unitPrice, packPrice }
})

// Something given away tells nothing of what it costs.
const tellsPrice = item => item.purchaseId !== undefined && hasPricePaid(item) && item.paid > 0

const pricesOfList = cached(({ trips }) => trips.flatMap(trip => trip.items).filter(tellsPrice).map(priceOf))
const pricesByProductOf = cached(list => groupBy(pricesOfList(list), price => price.key))

/** The latest price at each store, however its name was spelled. */
export const latestByStore = prices =>
  new Map(prices.filter(({ store }) => store).map(price => [keyOf({ name: price.store }), price]))

// Someone who left a household and joined it again has its purchases in both books.
const eachOnce = prices => [...new Map(prices.map(price => [price.id, price])).values()]

const lowestOf = prices => prices.reduce((best, price) => (price.unitPrice <= best.unitPrice ? price : best))

/**
 * @typedef {object} Trend One product's prices. A kilo does not compare with a piece, so all but `all` are in one unit.
 * @property {Price[]} all Oldest first, as are `prices`, which are in the latest one's unit.
 * @property {Price} latest
 * @property {number} [change] From the price before.
 * @property {Price} [lowest] The lowest ever paid, unless that is the latest too.
 * @property {Price} [cheapest] The lowest of each store's latest price, once two stores differ.
 */
function trendOf (key, unsorted) {
  // The sort is stable, so prices of one day stay in the order of their trips.
  const all = eachOnce(unsorted).sort(byDay)
  const latest = all.findLast(({ unit }) => unit !== WORTH) ?? all.at(-1)
  const prices = all.filter(({ unit }) => unit === latest.unit)
  if (latest.unit === WORTH || prices.length < 2) return { key, all, prices, latest }

  const lowest = lowestOf(prices)
  const stores = [...latestByStore(prices).values()]
  return {
    key,
    all,
    prices,
    latest,
    change: latest.unitPrice - prices.at(-2).unitPrice,
    lowest: lowest === latest ? undefined : lowest,
    cheapest: stores.some(({ unitPrice }) => unitPrice !== stores[0].unitPrice) ? lowestOf(stores) : undefined
  }
}

const pricesOf = (key, lists) => lists.flatMap(list => pricesByProductOf(list).get(key) ?? [])

/** The trend of the product that an item names; undefined if it was never bought at a price. */
export function priceTrend (item, lists) {
  const key = productKeyOf(item)
  const prices = pricesOf(key, lists)
  return prices.length > 0 ? trendOf(key, prices) : undefined
}

/** The trend of every product, the most often bought first. */
export const priceTrends = lists => [...groupBy(lists.flatMap(pricesOfList), price => price.key)]
  .sort(([, left], [, right]) => right.length - left.length)
  .map(([key, prices]) => trendOf(key, prices))

const searchTextOf = cached(({ latest: { name }, key }) =>
  [key, name, ...namesOf(packOf(name)?.product ?? name)].map(nameKey).join('\n'))

/** The trends whose product has this in its name, in either language: "rice" finds "bigas" and "Bigas dinorado". */
export function searchTrends (trends, typed) {
  if (typed.trim() === '') return trends
  const sought = namesOf(typed).map(nameKey)
  return trends.filter(trend => sought.some(key => searchTextOf(trend).includes(key)))
}

/** `{ change, unit }`: how much more, or less, a unit cost than the last time before. Undefined with nothing to compare. */
export function changeSinceLastTime (item, lists) {
  if (!tellsPrice(item)) return undefined
  const { id, key, day, unit, unitPrice } = priceOf(item)
  const isEarlier = price => price.id !== id && price.unit === unit && price.day <= day
  const last = unit !== WORTH && pricesOf(key, lists).filter(isEarlier).sort(byDay).at(-1)
  return last ? { change: unitPrice - last.unitPrice, unit } : undefined
}
