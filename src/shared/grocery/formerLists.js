// Version 1.0 gave a list one trip, kept in the plan and in its items' ticks. Such a list is read as the records that
// it would have today, and those are written just before it is first changed.
import { purchaseIdOf, purchaseOf } from './trips.js'
import { isDaily } from './units.js'

const isTicked = item => item.bought && !isDaily(item)

/** That trip has its plan's id, which is all that its purchase on a tab names. */
export const tripIdOfTab = tab => tab.groceryTripId ?? tab.groceryPlanId

function formerTripOf (planId, plan) {
  const [, start] = planId.split(':')
  const ending = plan?.finished && { receiptTotal: plan.receiptTotal, finishedAt: plan.updatedAt }
  return { id: planId, planId, day: plan?.shoppingDate ?? start, ...ending }
}

/** What changes in an item: its tick becomes a purchase, and what a finished trip left behind was not counted. */
function itemUpgradeOf (item, plan) {
  if (isTicked(item)) return { bought: false, paid: undefined, paidFor: undefined }
  return plan?.finished && !isDaily(item) ? { dropped: true } : undefined
}

/** One plan's stored records in today's form, with the changes that would store them so as `upgrade`. */
export function inTodaysForm (stored) {
  const { planId, plan, items, trips, purchases, tabs } = stored
  const ticked = items.filter(isTicked)
  const hadTrip = plan?.finished || ticked.length > 0 || tabs.some(tab => !tab.groceryTripId)
  if (!hadTrip) return { ...stored, upgrade: [] }

  const trip = formerTripOf(planId, plan)
  const storedIds = new Set([...trips, ...purchases].map(({ id }) => id))
  const isNew = ({ id }) => !storedIds.has(id)
  const newTrips = [trip].filter(isNew)
  const newPurchases = ticked
    .map(item => ({ id: purchaseIdOf(trip.id, item.id), ...purchaseOf(item, trip), store: item.store, sample: item.sample }))
    .filter(isNew)

  const created = collection => ({ id, ...data }) => ({ collection, id, data, automatic: true })
  const upgrade = [...newTrips.map(created('groceryTrips')), ...newPurchases.map(created('groceryPurchases'))]
  if (plan?.finished) {
    upgrade.push({ collection: 'groceryPlans', id: planId, data: { finished: undefined, receiptTotal: undefined } })
  }
  const upgradedItems = items.map(item => {
    const data = itemUpgradeOf(item, plan)
    if (data) upgrade.push({ collection: 'groceryItems', id: item.id, data })
    return data ? { ...item, ...data } : item
  })
  return {
    ...stored,
    items: upgradedItems,
    trips: [...trips, ...newTrips],
    purchases: [...purchases, ...newPurchases],
    upgrade
  }
}
