// A list's id is its first day. One made before the first pull starts on a day that may be no payday of the account's,
// and would then be read as the period that holds that day, which may have ended.
import { periodOfList } from '../../shared/grocery/lists.js'
import { listPeriodOf, nearestDay, newPlan, planIdOf } from '../../shared/grocery/plans.js'
import { periodHolds } from '../../shared/periods.js'
import { readPayCycles } from './paydays.js'
import { hasPulledOnce } from './store/values.js'

// By each such list's id, a day that it was meant for.
const MEANT_DAYS = 'grocery.meantDays'
const PLAN_FIELDS = { groceryItems: 'planId', groceryTrips: 'planId', groceryPurchases: 'planId', adjustments: 'groceryPlanId' }

export function noteEarlyLists (store, lists, today) {
  const days = lists.map(({ id, period }) => [id, nearestDay(period, today)])
  store.setValue(MEANT_DAYS, { ...store.getValue(MEANT_DAYS), ...Object.fromEntries(days) })
}

function changesMoving (store, planId, period) {
  const id = planIdOf(period)
  const limit = store.get('groceryPlans', id)?.limit ?? store.get('groceryPlans', planId)?.limit
  const moved = Object.entries(PLAN_FIELDS).flatMap(([collection, field]) =>
    (store.groups(collection, field).get(planId) ?? []).map(record => ({ collection, id: record.id, data: { [field]: id } })))
  return [
    ...moved,
    { collection: 'groceryPlans', id, data: { ...newPlan(period), limit } },
    { collection: 'groceryPlans', id: planId, deleted: true }
  ]
}

/** Once the account's paydays have arrived, moves each early list to the period that it was meant for. */
export function refileEarlyLists (store) {
  const meantDays = store.getValue(MEANT_DAYS)
  if (!meantDays || !hasPulledOnce(store)) return
  const cycles = readPayCycles(store)
  for (const [planId, day] of Object.entries(meantDays)) {
    const readAs = periodOfList(cycles, planId)
    if (periodHolds(readAs, day) || planIdOf(readAs) === planId) continue
    store.commit(changesMoving(store, planId, listPeriodOf(cycles, readAs.kind, day))).forgoUndo()
  }
  store.setValue(MEANT_DAYS, undefined)
}
