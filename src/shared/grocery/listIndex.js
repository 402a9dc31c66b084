// Finds a book's lists, and works each out only when it is asked for. Of years of lists, Home needs one or two.
import { cached } from '../cached.js'
import { groupBy } from '../groups.js'
import { periodHolds } from '../periods.js'
import { compareText } from '../text.js'
import { listOf, periodOfList, withTotals } from './lists.js'
import { isPlanId, overlaps, planIdOf } from './plans.js'

const NONE = []

const earlierFirst = (left, right) =>
  compareText(left.period.start, right.period.start) || compareText(planIdOf(left.period), planIdOf(right.period))

/** Each list's `{ period, stored }`, oldest first, where `stored` holds the records of each of its plans. */
function recordsByList ({ payCycles, plans, itemsByPlan, tripsByPlan, purchasesByPlan, tabsByPlan }) {
  const plansById = new Map(plans.map(plan => [plan.id, plan]))
  const planIds = [...new Set([...plansById.keys(), ...itemsByPlan.keys(), ...tripsByPlan.keys()])].filter(isPlanId).sort()
  const parts = planIds.map(planId => ({
    planId,
    plan: plansById.get(planId),
    items: itemsByPlan.get(planId) ?? NONE,
    trips: tripsByPlan.get(planId) ?? NONE,
    purchases: purchasesByPlan.get(planId) ?? NONE,
    tabs: tabsByPlan.get(planId) ?? NONE
  }))
  const partsByPeriod = groupBy(parts, ({ planId }) => periodOfList(payCycles, planId))
  return Array.from(partsByPeriod, ([period, stored]) => ({ period, stored })).sort(earlierFirst)
}

const keptItemsOf = cached(items => items.filter(item => item.keptFrom))

/** A list's money can fall outside its period: on a trip's day, or on the days of a household's list that it kept from. */
function mayCountIn (range, { period, stored }) {
  return overlaps(period, range) || stored.some(({ plan, items, trips }) =>
    periodHolds(range, plan?.shoppingDate) ||
    trips.some(trip => periodHolds(range, trip.day)) ||
    keptItemsOf(items).some(item => overlaps(item.keptFrom, range)))
}

const itemIdsOf = cached(purchases => new Set(purchases.map(purchase => purchase.itemId)))

/** A purchase counts only once its trip has arrived too, which the list knows. */
const hasBought = ({ period, stored }, itemId) => stored.some(part => itemIdsOf(part.purchases).has(itemId)) &&
  listOf(period, stored).trips.some(trip => itemIdsOf(trip.items).has(itemId))

const carriedItemsOf = cached(list => list.waiting.filter(item => item.carriedOver))

/** One phone can carry an item over while another buys it on the old list. The purchase stands. */
function withoutBoughtElsewhere (list, everyList) {
  const gone = carriedItemsOf(list).filter(item => everyList.some(other => hasBought(other, item.id)))
  return gone.length === 0 ? list : withTotals(list, list.items.filter(item => !gone.includes(item)))
}

/**
 * `all()` gives every stored list, and `reaching(range)` those that may count on one of its days, both oldest first.
 * The `…ByPlan` Maps of `records` go from a plan's id to its records, and `tabsByPlan` to the debt purchases that name
 * it. One of those that is deleted, alone or with its debt, so hands its pesos back to the budget.
 */
export function indexLists (records) {
  const everyList = recordsByList(records)
  const derive = cached(({ period, stored }) => withoutBoughtElsewhere(listOf(period, stored), everyList))
  let lists
  return {
    all: () => (lists ??= everyList.map(derive)),
    reaching: range => everyList.filter(listed => mayCountIn(range, listed)).map(derive)
  }
}
