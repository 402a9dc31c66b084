import { costOf, isPriced } from './pricing.js'

// The store keeps a plan's array until one of its items changes, so a tick adds up one plan only.
const totalsByItems = new WeakMap()

function addUp (items) {
  const totals = { spent: 0, toBuy: 0, boughtCount: 0, unpricedCount: 0 }
  for (const item of items) {
    totals[item.bought ? 'spent' : 'toBuy'] += costOf(item)
    if (item.bought) totals.boughtCount += 1
    if (!isPriced(item)) totals.unpricedCount += 1
  }
  return totals
}

/** `{ spent, toBuy, boughtCount, unpricedCount }` of a list. */
export function itemTotals (items) {
  if (!totalsByItems.has(items)) totalsByItems.set(items, addUp(items))
  return totalsByItems.get(items)
}

/**
 * A plan's money: its `total`, of which `spent` is gone and `toBuy` is still to come, and of which
 * `onDebt` is on a tab or card and `inBudget` is the rest.
 */
export function planTotals (plan, items, onDebt = 0) {
  const listed = itemTotals(items)
  const rungUp = plan.finished ? plan.receiptTotal ?? listed.spent : listed.spent
  // The purchase can be raised on the debt's own screen, and then it is the better record.
  const spent = Math.max(rungUp, onDebt)
  const toBuy = plan.finished ? 0 : listed.toBuy
  return { total: spent + toBuy, spent, toBuy, onDebt, inBudget: spent + toBuy - onDebt }
}
