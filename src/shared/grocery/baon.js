// Baon belongs to school days, so a list's baon is spread over them, and each day counts once however lists overlap.
import { cached } from '../cached.js'
import { addDays, daysBetween, weekdayOf } from '../calendar.js'
import { scaleMoney } from '../money.js'
import { periodHolds } from '../periods.js'
import { compareText } from '../text.js'
import { keyOf } from './names.js'
import { overlaps } from './plans.js'
import { costOf } from './pricing.js'
import { ONE } from './units.js'

const daysOf = ({ start, end }) => Array.from({ length: daysBetween(start, end) + 1 }, (_, at) => addDays(start, at))
const isSchoolDay = day => weekdayOf(day) <= 5

/** Mondays to Fridays in a period, as a quantity of days. */
export const schoolDaysIn = period => daysOf(period).filter(isSchoolDay).length * ONE

/** A period's days in the order that baon fills them: Mondays to Fridays, then the weekends. */
function daysToFill (period) {
  const days = daysOf(period)
  return [...days.filter(isSchoolDay), ...days.filter(day => !isSchoolDay(day))]
}

/** One line's `{ key, day, amount, bought }` for each day. The last day takes whatever does not fit in the period. */
function sharesOf (item, days) {
  const filled = days.slice(0, Math.ceil(item.quantity / ONE))
  const cost = costOf(item)
  const costOfFirst = count => (count === filled.length ? cost : scaleMoney(cost, count * ONE, item.quantity))
  return filled.map((day, index) =>
    ({ key: keyOf(item), day, amount: costOfFirst(index + 1) - costOfFirst(index), bought: item.bought }))
}

const listSharesOf = cached(({ baon, period }) => {
  const days = daysToFill(period)
  return baon.flatMap(item => sharesOf(item, days))
})

const lengthOf = ({ period }) => daysBetween(period.start, period.end)
const shorterFirst = (left, right) => lengthOf(left) - lengthOf(right) || compareText(left.id, right.id)

/**
 * The shares that count in a range of days, each with its `list`. Where lists name the same baon, the shorter one's
 * counts.
 */
export function baonIn (range, lists) {
  const owners = new Map()
  const counted = []
  for (const list of lists.filter(({ baon, period }) => baon.length > 0 && overlaps(period, range)).sort(shorterFirst)) {
    for (const share of listSharesOf(list)) {
      // An unpriced line must not hide a priced one.
      if (!periodHolds(range, share.day) || share.day < list.countsFrom || share.amount === 0) continue
      const slot = `${share.day} ${share.key}`
      if (!owners.has(slot)) owners.set(slot, list)
      if (owners.get(slot) === list) counted.push({ ...share, list })
    }
  }
  return counted
}
