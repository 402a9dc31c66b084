import { sumBy } from '../money.js'
import { periodsUpTo } from '../periods.js'
import { groceryLineFor } from './budgetLine.js'
import { groupByCategory } from './listing.js'
import { estimateOf, hasPricePaid } from './pricing.js'

/** `{ category, estimate, paid }` over the items that have both, so that like is set against like. */
export const estimateAgainstPaid = items =>
  groupByCategory(items.filter(item => hasPricePaid(item) && item.price !== undefined))
    .map(group => ({ category: group.category, estimate: sumBy(group.items, estimateOf), paid: group.total }))

/** `{ period, spent }` for six periods ending with `last`, cash and tab alike. One with no list is null, not zero. */
export const spendingUpTo = (last, lists, today) => periodsUpTo(last, 6).map(period => {
  const { spent, plans } = groceryLineFor(period, lists, today)
  return { period, spent: plans.length > 0 ? spent : null }
})
