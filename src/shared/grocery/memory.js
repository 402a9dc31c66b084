// What the planner remembers of each name, derived from past lists and never stored.
import { compareText } from '../text.js'
import { keyOf } from './names.js'
import { isPriced, knownPriceOf } from './pricing.js'

export const oldestFirst = plans =>
  [...plans].sort((left, right) => compareText(left.shoppingDate, right.shoppingDate) || compareText(left.id, right.id))

/** A price at which something was bought tells more than an estimate, and that more than no price. */
const weightOf = item => (isPriced(item) ? 1 + Number(item.bought) : 0)

/** An item as a fresh line for another list, with the price last paid as its estimate. */
export function lineOf (item) {
  const { name, category, quantity, unit, store } = item
  const { price, priceFor } = knownPriceOf(item)
  return { name, category, quantity, unit, price, priceFor, store }
}

/** Map of name key → the line as it was last bought, with the `times` it was listed; the most listed first. */
export function rememberItems (planSummaries) {
  const seen = new Map()
  for (const { items } of oldestFirst(planSummaries)) {
    for (const item of items) {
      const key = keyOf(item)
      if (!seen.has(key)) seen.set(key, { best: item, latest: item, times: 0 })
      const entry = seen.get(key)
      if (weightOf(item) >= weightOf(entry.best)) entry.best = item
      entry.latest = item
      entry.times += 1
    }
  }
  return new Map([...seen]
    .sort(([, left], [, right]) => right.times - left.times)
    .map(([key, { best, latest, times }]) => [key, Object.assign(lineOf(best), { name: latest.name, category: latest.category, times })]))
}

/** The list to copy into a period: the latest earlier one of its kind, else the latest of any kind. */
export function lastListBefore (period, planSummaries) {
  const earlier = oldestFirst(planSummaries).reverse().filter(plan =>
    plan.items.length > 0 && (plan.period.kind === period.kind ? plan.period.start < period.start : plan.period.start <= period.end))
  return earlier.find(plan => plan.period.kind === period.kind) ?? earlier[0]
}
