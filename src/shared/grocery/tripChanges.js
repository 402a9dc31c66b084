// The changes that shopping makes. Whatever changes a trip's total also changes its purchase on a tab, in place.
import { purchaseChange } from '../debts/changes.js'
import { MAX_CENTAVOS } from '../money.js'
import { say } from '../words.js'
import { listFor } from './lists.js'
import { lineOf } from './memory.js'
import { splitItem } from './remainders.js'
import { openTripOf, purchaseIdOf, purchaseOf, tripDayIn, tripTotalOf } from './trips.js'
import { isDaily } from './units.js'

const TAB_NOTE = /* i18n */ { id: 'grocery.tabNote', message: 'Groceries' }
const TRIP_IS_GONE = /* i18n */ { id: 'grocery.tripIsGone', message: 'This trip was deleted, perhaps on another phone.' }

const tripChange = (id, data) => ({ collection: 'groceryTrips', id, data })
const tabChange = ({ id }, data) => ({ collection: 'adjustments', id, data })
const removal = (collection, id) => ({ collection, id, deleted: true })
const instantOf = ({ now }) => new Date(now).toISOString()
const tabAmountOf = trip => Math.min(tripTotalOf(trip), MAX_CENTAVOS)

function tripIn ({ lists }, period, tripId) {
  const trip = listFor(period, lists).trips.find(({ id }) => id === tripId)
  if (!trip) throw new Error(say(TRIP_IS_GONE))
  return trip
}

/** A trip that is not stored yet, and the change that stores it. */
function newTrip (context, period, { id = context.newId(), ...details }) {
  const { id: planId } = listFor(period, context.lists)
  const data = { planId, day: tripDayIn(period, context.today), startedAt: instantOf(context), ...details }
  return { trip: { id, ...data, items: [] }, started: [tripChange(id, data)] }
}

/** `details` are the trip's `id` and `store`. */
export const startTrip = (context, period, details) => newTrip(context, period, details).started

export const setTripStore = (tripId, store) => [tripChange(tripId, { store })]

/** A sample's tick is part of the sample, and goes when that is removed. */
const purchaseCreation = (item, trip, overrides) => ({
  collection: 'groceryPurchases',
  id: purchaseIdOf(trip.id, item.itemId ?? item.id),
  data: { ...purchaseOf(item, trip), sample: item.sample, ...overrides }
})

/** Only a real change of total is passed on, so a purchase that was corrected on the debt's screen stays so. */
function tabFollowing (trip, items) {
  const amount = tabAmountOf({ ...trip, items })
  return trip.tab && amount !== trip.total ? [tabChange(trip.tab, { amount })] : []
}

function tripToJoin (context, period, tripId) {
  const trip = tripId ? tripIn(context, period, tripId) : openTripOf(listFor(period, context.lists), context.today)
  return trip ? { trip, started: [] } : newTrip(context, period, {})
}

/**
 * Ticks an item, or corrects one that is ticked. `details` are the fields that differ from the list's, such as what
 * was `paid`. With no `tripId` it joins today's open trip, or starts one. `rest` is a quantity of it that stays to buy.
 */
export function buyItem (context, period, item, { tripId, rest, ...details } = {}) {
  if (isDaily(item)) return [{ collection: 'groceryItems', id: item.id, data: { ...details, bought: true } }]

  const { trip, started } = tripToJoin(context, period, item.tripId ?? tripId)
  const change = item.purchaseId
    ? { collection: 'groceryPurchases', id: item.purchaseId, data: details }
    : purchaseCreation(item, trip, { ...details, listedQuantity: item.quantity })
  const split = rest ? splitItem(item, rest, context.newId(), change.id) : []
  const others = trip.items.filter(({ purchaseId }) => purchaseId !== change.id)
  return [...started, change, ...split, ...tabFollowing(trip, [...others, { ...item, ...change.data, bought: true }])]
}

function purchaseRemoval (context, period, { tripId, purchaseId }) {
  const trip = tripIn(context, period, tripId)
  const others = trip.items.filter(item => item.purchaseId !== purchaseId)
  return [removal('groceryPurchases', purchaseId), ...tabFollowing(trip, others)]
}

/** Takes a tick back. What was bought without being on the list goes on it, so that a slip of the thumb loses nothing. */
export function unbuyItem (context, period, item) {
  if (isDaily(item)) return [{ collection: 'groceryItems', id: item.id, data: { bought: false } }]
  const relisted = {
    collection: 'groceryItems',
    id: item.itemId,
    data: { ...lineOf(item), planId: item.planId, bought: false }
  }
  return [...purchaseRemoval(context, period, item), ...(context.isStored('groceryItems', item.itemId) ? [] : [relisted])]
}

/** Takes a row off the list, and off its trip if it was bought. */
export function deleteItem (context, period, item) {
  if (!item.purchaseId) return [removal('groceryItems', item.id)]
  const isListed = context.isStored('groceryItems', item.itemId)
  return [...purchaseRemoval(context, period, item), ...(isListed ? [removal('groceryItems', item.itemId)] : [])]
}

function newTab (context, trip, debt) {
  const purchase = {
    id: `grocery:${trip.id}`,
    amount: tabAmountOf(trip),
    day: trip.day,
    note: say(TAB_NOTE),
    groceryPlanId: trip.planId,
    groceryTripId: trip.id
  }
  const change = purchaseChange(debt, purchase, context.now)
  // Put on the tab afterwards, it was still bought before any statement that was matched in between.
  return trip.finishedAt ? { ...change, data: { ...change.data, recordedAt: trip.finishedAt } } : change
}

function tabChanges (context, before, after, debt) {
  const { tab } = before
  if (!debt) return tab ? [removal('adjustments', tab.id)] : []
  if (!tab) return [newTab(context, after, debt)]
  return [tabChange(tab, {
    debtId: debt.id,
    amount: tripTotalOf(after) === before.total ? tab.amount : tabAmountOf(after),
    day: after.day === before.day ? tab.day : after.day
  })]
}

/**
 * Finishes a trip, or corrects one that is finished. The rest of the list stays open.
 * - `changed`: any of `day`, `store` and `receiptTotal`.
 * - `debt`: the derived debt that it is on, or undefined for cash.
 * - `covered`: items that the receipt paid for. Their own prices are not known, so none is remembered.
 */
export function saveTrip (context, period, tripId, { changed, debt, covered = [] }) {
  const before = tripIn(context, period, tripId)
  return [
    tripChange(tripId, { ...changed, finishedAt: before.finishedAt ?? instantOf(context) }),
    ...covered.map(item => purchaseCreation(item, before, { paid: undefined, paidFor: undefined })),
    ...tabChanges(context, before, { ...before, ...changed }, debt)
  ]
}

/** Makes the tab say what the trip came to, after two phones changed the trip at once. */
export function matchTab (context, period, tripId) {
  const trip = tripIn(context, period, tripId)
  return [tabChange(trip.tab, { amount: tabAmountOf(trip) })]
}

/** Its purchases go with it, so its items are to be bought again. */
export function deleteTrip (context, period, tripId) {
  const { tab } = tripIn(context, period, tripId)
  return [removal('groceryTrips', tripId), ...(tab ? [removal('adjustments', tab.id)] : [])]
}

/**
 * A whole trip at once, already finished. Each of `items` has the id of the list's item that it stands for, or a
 * new one.
 */
export function recordTrip (context, period, { items, debt, ...details }) {
  const { trip, started } = newTrip(context, period, { ...details, finishedAt: instantOf(context) })
  const purchases = items.map(item => purchaseCreation(item, trip))
  const bought = purchases.map(({ data }) => ({ ...data, bought: true }))
  const tab = debt ? [newTab(context, { ...trip, items: bought, finishedAt: undefined }, debt)] : []
  return [...started, ...purchases, ...tab]
}
