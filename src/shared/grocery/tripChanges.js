// The changes that shopping makes: moving items on, finishing a trip and reopening it.
import { purchaseChange } from '../debts/changes.js'
import { formatPeriod, nextPeriod, periodOf } from '../periods.js'
import { isAutomatic } from '../records/stamps.js'
import { derivedItemId, editPlan, itemChange, itemRemoval, itemsOf, startPlan } from './listChanges.js'
import { planIdOf } from './plans.js'
import { isLeftBehind, tripTotal } from './totals.js'

const DEBTS_FOR_GROCERIES = ['store_credit', 'bank_card']

/** A paid tab is offered too: a purchase reopens it. */
export const tabsAndCards = debts => debts.filter(({ type, status }) => status !== 'archived' && DEBTS_FOR_GROCERIES.includes(type))

/** The first later period that is neither over nor finished, since a finished one would not count what it is given. */
function nextOpenPeriod ({ store, today }, period) {
  let next = period.end < today ? periodOf(period.kind, today) : nextPeriod(period)
  while (store.get('groceryPlans', planIdOf(next))?.finished) next = nextPeriod(next)
  return next
}

/** Moves the records themselves, so that no sync can leave an item counted in two plans. */
export function moveToNextTime (context, period, items) {
  if (items.length === 0) return []
  const next = nextOpenPeriod(context, period)
  const planId = planIdOf(next)
  // A staple that joined the next list by itself gives way to the same thing carried over.
  const replacedIds = new Set(items.map(item => derivedItemId(planId, item)))
  const replaced = itemsOf(context.store, planId).filter(item => replacedIds.has(item.id) && isAutomatic(item))
  return [
    ...startPlan(context, next, items),
    ...replaced.map(itemRemoval),
    ...items.map(item => itemChange(item, { planId, carriedOver: true, bought: false, paid: undefined, paidFor: undefined }))
  ]
}

const purchaseRemovals = (store, planId) => (store.groups('adjustments', 'groceryPlanId').get(planId) ?? [])
  .map(({ id }) => ({ collection: 'adjustments', id, deleted: true }))

/** `debt` is the derived debt that the trip goes on, if any. The purchase's id is the plan's, so a trip adds one at most. */
export function finishTrip (context, period, { shoppingDate, receiptTotal, carryOver, debt }) {
  const { store, today } = context
  const planId = planIdOf(period)
  const items = itemsOf(store, planId)
  const total = tripTotal(items, receiptTotal)
  const purchase = {
    id: `grocery:${planId}`,
    amount: total,
    day: shoppingDate < today ? shoppingDate : today,
    note: `Groceries, ${formatPeriod(period)}`,
    groceryPlanId: planId
  }
  return [
    ...editPlan(context, period, { finished: true, shoppingDate, dateChosen: true, receiptTotal }),
    ...moveToNextTime(context, period, carryOver ? items.filter(isLeftBehind) : []),
    ...(debt && total > 0 ? [purchaseChange(debt, purchase, store.now())] : purchaseRemovals(store, planId))
  ]
}

/** The receipt total stays on the plan, uncounted, to be offered when the trip is finished again. */
export const reopenTrip = (context, period) =>
  [...editPlan(context, period, { finished: undefined }), ...purchaseRemovals(context.store, planIdOf(period))]
