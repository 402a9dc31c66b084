import { cached } from '../cached.js'
import { costOf, isPriced } from './pricing.js'
import { isDaily } from './units.js'

function addUp (items) {
  const totals = { spent: 0, toBuy: 0, daily: { spent: 0, toBuy: 0 }, boughtCount: 0, unpricedCount: 0 }
  for (const item of items) {
    const state = item.bought ? 'spent' : 'toBuy'
    const cost = costOf(item)
    totals[state] += cost
    if (isDaily(item)) totals.daily[state] += cost
    if (item.bought) totals.boughtCount += 1
    if (!isPriced(item)) totals.unpricedCount += 1
  }
  return totals
}

/** `{ spent, toBuy, boughtCount, unpricedCount }` of a list, and under `daily` the part of each sum that is baon. */
export const itemTotals = cached(addUp)

/** What the trip itself came to, which leaves out baon. */
export function tripTotal (items, receiptTotal) {
  const { spent, daily } = itemTotals(items)
  return receiptTotal ?? spent - daily.spent
}

/** An item that a finished trip leaves uncounted, or carries over. */
export const isLeftBehind = item => !item.bought && !isDaily(item)

/**
 * A plan's money: its `total`, of which `spent` is gone and `toBuy` is still to come, and of which
 * `onDebt` is on a tab or card and `inBudget` is the rest.
 */
export function planTotals (plan, items, onDebt = 0) {
  const listed = itemTotals(items)
  const rungUp = tripTotal(items, plan.finished ? plan.receiptTotal : undefined)
  // The purchase can be raised on the debt's own screen, and then it is the better record.
  const spent = Math.max(rungUp, onDebt) + listed.daily.spent
  const toBuy = plan.finished ? listed.daily.toBuy : listed.toBuy
  return { total: spent + toBuy, spent, toBuy, onDebt, inBudget: spent + toBuy - onDebt }
}
