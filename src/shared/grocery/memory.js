// What the planner remembers of each name, derived from past lists and never stored.
import { cached } from '../cached.js'
import { schoolDaysIn } from './baon.js'
import { keyOf } from './names.js'
import { isPriced, knownPriceOf, resized } from './pricing.js'
import { isDaily } from './units.js'

/** A price at which something was bought tells more than an estimate, and that more than no price. */
const weightOf = item => (isPriced(item) ? 1 + Number(item.bought) : 0)

/** An item as a fresh line for another list, with the price last paid as its estimate. */
export function lineOf (item) {
  const { name, category, quantity, unit, store } = item
  const { price, priceFor } = knownPriceOf(item)
  return { name, category, quantity, unit, price, priceFor, store }
}

/** `earlier`, a Map of name key → `{ best, latest, times }`, carried on through these lists. */
function tally (lists, earlier) {
  const seen = new Map(earlier)
  for (const { items } of lists) {
    for (const item of items) {
      const key = keyOf(item)
      const { best = item, times = 0 } = seen.get(key) ?? {}
      seen.set(key, { best: weightOf(item) >= weightOf(best) ? item : best, latest: item, times: times + 1 })
    }
  }
  return seen
}

const talliesByLastList = new WeakMap()

/** The newest list changes with each item added, and the years of lists before it seldom do. */
function tallyOfPast (lists) {
  if (lists.length === 0) return undefined
  const known = talliesByLastList.get(lists.at(-1))
  if (known?.lists.length === lists.length && known.lists.every((list, index) => list === lists[index])) return known.seen
  const seen = tally(lists)
  talliesByLastList.set(lists.at(-1), { lists, seen })
  return seen
}

const rememberedLineOf = cached(({ best, latest: { name, category }, times }) =>
  ({ ...lineOf(best), name, category, times }))

/** Map of name key → the line as it was last bought, with the `times` it was listed; the most listed first. */
export function rememberItems (lists) {
  const seen = tally(lists.slice(-1), tallyOfPast(lists.slice(0, -1)))
  const mostListedFirst = [...seen].sort((left, right) => right[1].times - left[1].times)
  return new Map(mostListedFirst.map(([key, entry]) => [key, rememberedLineOf(entry)]))
}

/**
 * What the line reader needs for one list: `{ memory, schoolDays }`. A name typed alone then means the amount that is
 * already waiting there, and baon is for this list's school days.
 */
export function lineContextFor ({ period, waiting, baon }, remembered) {
  const schoolDays = schoolDaysIn(period)
  const memory = new Map(remembered)
  for (const [key, line] of remembered) {
    if (isDaily(line) && schoolDays > 0) memory.set(key, { ...line, ...resized(line, schoolDays) })
  }
  for (const item of [...waiting, ...baon].filter(isPriced)) memory.set(keyOf(item), lineOf(item))
  return { memory, schoolDays }
}
