// What the planner remembers of each name, derived from past lists and never stored.
import { cached } from '../cached.js'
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

/** `earlier`, a Map of name key → `{ best, latest, times }`, carried on through these plans. */
function tally (plans, earlier) {
  const seen = new Map(earlier)
  for (const { items } of plans) {
    for (const item of items) {
      const key = keyOf(item)
      const { best = item, times = 0 } = seen.get(key) ?? {}
      seen.set(key, { best: weightOf(item) >= weightOf(best) ? item : best, latest: item, times: times + 1 })
    }
  }
  return seen
}

const talliesByLastPlan = new WeakMap()

/** The newest list changes with each item added, and the years of lists before it seldom do. */
function tallyOfPast (plans) {
  if (plans.length === 0) return undefined
  const known = talliesByLastPlan.get(plans.at(-1))
  if (known?.plans.length === plans.length && known.plans.every((plan, index) => plan === plans[index])) return known.seen
  const seen = tally(plans)
  talliesByLastPlan.set(plans.at(-1), { plans, seen })
  return seen
}

const rememberedLineOf = cached(({ best, latest: { name, category }, times }) => ({ ...lineOf(best), name, category, times }))

/** Map of name key → the line as it was last bought, with the `times` it was listed; the most listed first. */
export function rememberItems (planSummaries) {
  const plans = oldestFirst(planSummaries)
  const seen = tally(plans.slice(-1), tallyOfPast(plans.slice(0, -1)))
  return new Map([...seen].sort((left, right) => right[1].times - left[1].times).map(([key, entry]) => [key, rememberedLineOf(entry)]))
}

/** The list to copy into a period: the latest earlier one of its kind, else the latest of any kind. */
export function lastListBefore (period, planSummaries) {
  const earlier = oldestFirst(planSummaries).reverse().filter(plan =>
    plan.items.length > 0 && (plan.period.kind === period.kind ? plan.period.start < period.start : plan.period.start <= period.end))
  return earlier.find(plan => plan.period.kind === period.kind) ?? earlier[0]
}
