// Joins the grocery rules to the record store.
import { deriveLists, listFor } from '../../shared/grocery/lists.js'
import { cycleOn, kindOfCycle } from '../../shared/periods.js'
import { PROFILE_ID, payCyclesOf } from '../../shared/profile/records.js'
import { sharedReading } from './store/sharedReading.js'

export const PLANNING_KIND = 'grocery.periodKind'

/** The pay cycles that lists follow. */
export const readListCycles = store => payCyclesOf(store.get('profile', PROFILE_ID))

/** Whether this phone plans by week, cutoff or month. Until that is chosen it follows the paydays. */
export const readPlanningKind = (store, today) =>
  store.getValue(PLANNING_KIND) ?? kindOfCycle(cycleOn(readListCycles(store), today))

export const readGroceryLists = sharedReading(
  store => ({
    payCycles: readListCycles(store),
    plans: store.list('groceryPlans'),
    itemsByPlan: store.groups('groceryItems', 'planId'),
    tripsByPlan: store.groups('groceryTrips', 'planId'),
    purchasesByPlan: store.groups('groceryPurchases', 'planId'),
    tabsByPlan: store.groups('adjustments', 'groceryPlanId')
  }),
  deriveLists
)

/** An action on one list may also carry items into a list that has not ended. */
function upgradeLists (store, period, today) {
  const lists = readGroceryLists(store)
  const reachable = new Set([listFor(period, lists), ...lists.filter(list => list.period.end >= today)])
  const changes = [...reachable].flatMap(list => list.upgrade)
  // An automatic write would lose to an earlier delete, and the tick that it stands for would be lost.
  store.commit(changes.map(change => (store.wasDeleted(change.collection, change.id) ? { ...change, automatic: false } : change)))
}

/** Commits `changesFor(context, period, ...details)`, and returns `{ undo }`. */
export function changeGroceries ({ store, today, newId }, changesFor, period, ...details) {
  upgradeLists(store, period, today)
  const context = {
    lists: readGroceryLists(store),
    staples: store.list('groceryStaples'),
    planningKind: readPlanningKind(store, today),
    today,
    now: store.now(),
    newId,
    isStored: (collection, id) => store.get(collection, id) !== undefined,
    wasDeleted: store.wasDeleted
  }
  return store.commit(changesFor(context, period, ...details))
}
