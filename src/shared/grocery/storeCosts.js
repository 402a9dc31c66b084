import { groupBy } from '../groups.js'
import { scaleMoney, sumBy } from '../money.js'
import { compareNames } from '../text.js'
import { WORTH, latestByStore, measureOf, priceTrends, productKeyOf } from './priceHistory.js'
import { estimateOf, isPriced } from './pricing.js'

/** What an item would cost at each store that has a price for it, and its `usual` cost anywhere else. */
function quotesFor (item, trend) {
  const { unit, size } = measureOf(item)
  const prices = trend?.all.filter(price => price.unit === unit && unit !== WORTH) ?? []
  const costAt = price => scaleMoney(price.paid, size, price.size)
  // With no estimate an item would count only where it has a price, and make that store look dear.
  const usual = isPriced(item) || prices.length === 0 ? estimateOf(item) : costAt(prices.at(-1))
  const quotes = [...latestByStore(prices)].map(([storeKey, price]) =>
    ({ storeKey, item, price, cost: costAt(price), usual }))
  return { usual, quotes }
}

/**
 * What these items would cost at each store that has prices for some of them, cheapest first, as
 * `{ store, total, quotes }`. Each of `quotes` is an `item` with its `cost` at that store's latest `price`. The other
 * items count at their estimates, so that the totals compare.
 */
export function costByStore (items, lists) {
  const trends = new Map(priceTrends(lists).map(trend => [trend.key, trend]))
  const priced = items.map(item => quotesFor(item, trends.get(productKeyOf(item))))
  const usualTotal = sumBy(priced, ({ usual }) => usual)
  return [...groupBy(priced.flatMap(({ quotes }) => quotes), quote => quote.storeKey).values()]
    .map(quotes =>
      ({ store: quotes[0].price.store, total: usualTotal + sumBy(quotes, ({ cost, usual }) => cost - usual), quotes }))
    .sort((left, right) => left.total - right.total || compareNames(left.store, right.store))
}
