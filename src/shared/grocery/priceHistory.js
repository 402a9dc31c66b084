// Prices really paid, by the kilo, litre or piece. An estimate is never history.
import { cached } from '../cached.js'
import { addToGroup, groupBy } from '../groups.js'
import { oldestFirst } from './memory.js'
import { keyOf } from './names.js'
import { hasPricePaid, isWorth, unitPriceOf } from './pricing.js'
import { priceUnitOf } from './units.js'

const isComparable = item => hasPricePaid(item) && !isWorth(item)

/** Map of name key → a list's items with a price paid. */
const paidItemsOf = cached(items => groupBy(items.filter(isComparable), keyOf))

const purchaseOf = (item, day) =>
  ({ id: item.id, name: item.name, day, store: item.store, unit: priceUnitOf(item.unit), unitPrice: unitPriceOf(item) })

/** The store whose latest price is lowest, once two stores can be compared. */
function cheapestOf (purchases) {
  const latestByStore = new Map(purchases.filter(({ store }) => store).map(purchase => [keyOf({ name: purchase.store }), purchase]))
  if (latestByStore.size < 2) return undefined
  return [...latestByStore.values()].reduce((best, purchase) => (purchase.unitPrice < best.unitPrice ? purchase : best))
}

/** A kilo does not compare with a piece, so only purchases in the latest one's unit make the trend. */
function trendOf (key, all) {
  const latest = all[all.length - 1]
  const purchases = all.filter(({ unit }) => unit === latest.unit)
  const before = purchases[purchases.length - 2]
  return { key, latest, purchases, change: before && latest.unitPrice - before.unitPrice, cheapest: cheapestOf(purchases) }
}

/** One item's `{ key, latest, purchases, change?, cheapest? }`, oldest purchase first; undefined if it was never priced. */
export function priceTrend (key, planSummaries) {
  const purchases = oldestFirst(planSummaries).flatMap(({ items, shoppingDate }) =>
    paidItemsOf(items).get(key)?.map(item => purchaseOf(item, shoppingDate)) ?? [])
  return purchases.length > 0 ? trendOf(key, purchases) : undefined
}

/** The trend of every item, the most often bought first. */
export function priceTrends (planSummaries) {
  const purchasesByKey = new Map()
  for (const { items, shoppingDate } of oldestFirst(planSummaries)) {
    for (const item of items.filter(isComparable)) addToGroup(purchasesByKey, keyOf(item), purchaseOf(item, shoppingDate))
  }
  return [...purchasesByKey]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([key, purchases]) => trendOf(key, purchases))
}

/** The plans shopped before this one, the latest first. */
export function plansBefore (plan, planSummaries) {
  const ordered = oldestFirst([plan, ...planSummaries.filter(({ id }) => id !== plan.id)])
  return ordered.slice(0, ordered.indexOf(plan)).reverse()
}

/** How much more (or less) was paid for one unit than last time; undefined with nothing to compare. */
export function changeSinceLastTime (item, earlierPlans) {
  if (!isComparable(item)) return undefined
  for (const { items } of earlierPlans) {
    const last = paidItemsOf(items).get(keyOf(item))?.find(({ unit }) => priceUnitOf(unit) === priceUnitOf(item.unit))
    if (last) return unitPriceOf(item) - unitPriceOf(last)
  }
}
