// Puts the stored records together into lists, each with its trips, its rows and its money.
import { cached, remembered } from '../cached.js'
import { groupBy } from '../groups.js'
import { sumBy } from '../money.js'
import { inTodaysForm, tripIdOfTab } from './formerLists.js'
import { withCarriedMerged } from './merging.js'
import { periodOfPlanId, planIdOf } from './plans.js'
import { costOf } from './pricing.js'
import { raisedSinceBought, withOneRestEach } from './remainders.js'
import { deriveTrip, earlierTripFirst } from './trips.js'
import { isDaily } from './units.js'

const NONE = []
const SOURCES = ['plan', 'items', 'trips', 'purchases', 'tabs']

/**
 * @typedef {object} Item A row of a list: a stored item, or once it is bought, its purchase.
 * @property {string} name
 * @property {string} category
 * @property {number} quantity In thousandths of `unit`. pricing.js describes `price`, `priceFor`, `paid` and `paidFor`.
 * @property {boolean} bought
 * @property {boolean} [dropped] It will not be bought, and counts nowhere.
 * @property {{ name?: string }} [otherMember] Who bought it, or else added it, if that was someone else in the household.
 * @property {string} [purchaseId] With `tripId`, `itemId`, `day` and the trip's `store`, when it was bought on a trip.
 */

/** Still to be bought on a trip. */
export const isWaiting = item => !item.bought && !item.dropped && !isDaily(item)

export const countedCostOf = item => (item.dropped ? 0 : costOf(item))

const tripsByRecord = new WeakMap()
const isSameList = (left, right) => left.length === right.length && left.every((member, index) => member === right[index])

/** A tick changes one trip, so the rows of the others keep their identity and are not redrawn. */
function tripOf (record, purchases, tabs) {
  const last = tripsByRecord.get(record)
  if (last && isSameList(last.purchases, purchases) && isSameList(last.tabs, tabs)) return last.trip
  const trip = deriveTrip(record, purchases, tabs)
  tripsByRecord.set(record, { purchases, tabs, trip })
  return trip
}

function tripsOf ({ trips, purchases, tabs }) {
  const purchasesByTrip = groupBy(purchases, purchase => purchase.tripId)
  const tabsByTrip = groupBy(tabs, tripIdOfTab)
  return trips.map(trip => tripOf(trip, purchasesByTrip.get(trip.id) ?? NONE, tabsByTrip.get(trip.id) ?? NONE))
}

/** Two people can each buy the same item. Both paid, so both rows stay, and the second needs an id of its own. */
function boughtRowsOf (trips) {
  const rows = new Map()
  for (const item of trips.flatMap(trip => trip.items)) {
    if (rows.has(item.id)) rows.set(item.purchaseId, { ...item, id: item.purchaseId, isRepeat: true })
    else rows.set(item.id, item)
  }
  return rows
}

/**
 * @typedef {object} List
 * @property {string} id The id of its period's plan.
 * @property {Period} period
 * @property {boolean} started Until something is put on it, a list is stored nowhere.
 * @property {number} [limit]
 * @property {Item[]} items Every row, bought or not.
 * @property {Item[]} waiting Those still to be bought on a trip, and `waitingCost`, their estimate.
 * @property {Item[]} baon Those counted by the day.
 * @property {Trip[]} trips Earliest first.
 * @property {number} total What it comes to: `spent` and `toBuy` together. Of `spent`, `onDebt` is on a tab or card.
 * @property {object[]} upgrade Changes to commit before any other, which store what is so far only worked out.
 */
export function withTotals (list, items) {
  const waiting = items.filter(isWaiting)
  const baon = items.filter(isDaily)
  const waitingCost = sumBy(waiting, costOf)
  const spent = sumBy(list.trips, trip => trip.spent) + sumBy(baon.filter(item => item.bought), costOf)
  const toBuy = waitingCost + sumBy(baon.filter(item => !item.bought), costOf)
  const onDebt = sumBy(list.trips, trip => trip.onDebt)
  return { ...list, items, waiting, baon, waitingCost, spent, toBuy, onDebt, total: spent + toBuy }
}

/** `stored` holds the records of each plan in this period: one, unless a change of paydays brought two together. */
function deriveList (period, stored) {
  const id = planIdOf(period)
  const parts = stored.map(inTodaysForm)
  const trips = parts.flatMap(tripsOf).sort(earlierTripFirst)
  const bought = boughtRowsOf(trips)
  const storedItems = parts.flatMap(part => part.items)
  const raised = raisedSinceBought(storedItems, bought)
  const unbought = [...storedItems, ...raised.items].filter(item => !bought.has(item.id))
  const boughtRows = [...bought.values()]
  const remaining = withOneRestEach(unbought, storedItems, boughtRows)
  const merged = withCarriedMerged(remaining.items)
  const plans = parts.map(part => part.plan).filter(Boolean)
  const { limit } = plans.find(plan => plan.id === id) ?? plans[0] ?? {}
  const upgrade = [...parts.flatMap(part => part.upgrade), ...raised.changes, ...remaining.changes, ...merged.changes]
  return withTotals({ id, period, started: stored.length > 0, limit, trips, upgrade }, [...merged.items, ...boughtRows])
}

export const emptyList = period => deriveList(period, NONE)

const listsByPeriod = new WeakMap()
const hasSameSources = (left, right) => SOURCES.every(name => left[name] === right[name])

/** A tick changes one list's records, so years of other lists are not worked out again. */
export function listOf (period, stored) {
  const last = listsByPeriod.get(period)
  const isSame = last?.stored.length === stored.length && stored.every((part, at) => hasSameSources(part, last.stored[at]))
  if (isSame) return last.list
  const list = deriveList(period, stored)
  listsByPeriod.set(period, { stored, list })
  return list
}

const knownPeriodsOf = cached(() => new Map())

/** The period of a plan's id, always as the same object. */
export function periodOfList (payCycles, planId) {
  const known = knownPeriodsOf(payCycles)
  return remembered(known, planId, () => {
    const period = periodOfPlanId(payCycles, planId)
    return remembered(known, planIdOf(period), () => period)
  })
}

export function listFor (period, lists) {
  const id = planIdOf(period)
  return lists.find(list => list.id === id) ?? emptyList(period)
}

/** The list to copy into a period: the latest earlier one of its kind, else the latest of any kind. */
export function lastListBefore (period, lists) {
  const isEarlier = ({ kind, start }) => (kind === period.kind ? start < period.start : start <= period.end)
  const earlier = lists.filter(list => list.items.length > 0 && isEarlier(list.period)).reverse()
  return earlier.find(list => list.period.kind === period.kind) ?? earlier[0]
}

/** The list whose unbought items are offered for carrying over: this one if it has ended, or else the one before. */
export function listToCarryFrom (list, lists, today) {
  if (list.period.start > today) return undefined
  const ended = list.period.end < today
    ? list
    : lastListBefore(list.period, lists.filter(({ period }) => period.end < today))
  return ended?.waiting.length > 0 ? ended : undefined
}
