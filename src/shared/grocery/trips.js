import { isCardOrTab } from '../debts/kinds.js'
import { balanceThatMayHold } from '../debts/paying.js'
import { mayBeHeld } from '../debts/timeline.js'
import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { costOf } from './pricing.js'

const LONGEST_ID = 200

/** One purchase for each trip and item, so that two phones ticking one item on one trip buy it once. */
export const purchaseIdOf = (tripId, itemId) => `${tripId}:${itemId}`.slice(0, LONGEST_ID).replace(/\p{Cs}$/u, '')

/** The fields of an item's purchase. Unless another price is given, what was paid is the price on the list. */
export function purchaseOf (item, trip) {
  const { name, category, quantity, unit, price, priceFor, paid, paidFor } = item
  const isPaidKnown = item.bought && paid !== undefined
  return {
    planId: trip.planId,
    tripId: trip.id,
    itemId: item.itemId ?? item.id,
    name,
    category,
    quantity,
    unit,
    price,
    priceFor,
    paid: isPaidKnown ? paid : price,
    paidFor: isPaidKnown ? paidFor : priceFor
  }
}

export const tripTotalOf = ({ receiptTotal, items }) => receiptTotal ?? sumBy(items, costOf)

/** A purchase as a ticked row. It takes its item's id, so that ticking does not move or redraw the row. */
const boughtItemOf = (purchase, { day, store }) =>
  ({ ...purchase, id: purchase.itemId, purchaseId: purchase.id, bought: true, day, store: store ?? purchase.store })

/**
 * @typedef {object} Trip A stored trip (`id`, `planId`, `day`, `store`, `receiptTotal`, `startedAt`, `finishedAt`) with:
 * @property {Item[]} items What was ticked on it.
 * @property {number} total Its receipt total, or else what its items cost.
 * @property {object} [tab] The purchase that it made on a tab or card: a debt's adjustment.
 * @property {number} onDebt That purchase's amount.
 * @property {number} spent The larger of `total` and `onDebt`, since a purchase can be raised on the debt's screen.
 * @property {{ name?: string }} [otherMember] Who made it, if that was someone else in the household.
 * @property {boolean} isEmpty It was started, and holds nothing yet.
 */
export function deriveTrip (record, purchases, tabs) {
  const items = purchases.map(purchase => boughtItemOf(purchase, record))
  const total = tripTotalOf({ ...record, items })
  const onDebt = sumBy(tabs, tab => tab.amount)
  const spent = Math.max(total, onDebt)
  return { ...record, items, total, tab: tabs[0], onDebt, spent, isEmpty: items.length === 0 && spent === 0 }
}

export const earlierTripFirst = (left, right) => compareText(left.day, right.day) ||
  compareText(left.startedAt ?? '', right.startedAt ?? '') || compareText(left.id, right.id)

/** A tick on a list that has ended is catching up, and is dated on the list's last day. */
export const tripDayIn = ({ end }, today) => (today > end ? end : today)

/** The trip that a tick joins. One left open on another day is not it: its cash could end up on today's tab. */
export const openTripOf = ({ trips, period }, today) =>
  trips.filter(trip => !trip.finishedAt && !trip.otherMember && trip.day === tripDayIn(period, today)).at(-1)

/** An earlier trip bought it, so taking its tick back would change what that trip came to. */
export const isSettled = ({ tripId }, openTripId) => tripId !== undefined && tripId !== openTripId

/** Why a trip cannot have this date, if it cannot. */
export const tripDayProblem = (day, today) =>
  day > today ? /* i18n */ { id: 'grocery.tripInFuture', message: 'A trip cannot be later than today.' } : undefined

/** A paid tab is offered too: a purchase reopens it. So is whichever debt the trip is already on. */
export const tabsAndCards = (debts, usedId) =>
  debts.filter(debt => debt.id === usedId || (debt.status !== 'archived' && isCardOrTab(debt)))

/** The debt's opening balance or statement of a later date than a trip, which is taken to include it already. */
export function balanceHolding (debt, day, tab) {
  const balance = balanceThatMayHold(debt, day, tab)
  return balance?.day > day && (!tab || mayBeHeld(tab)) ? balance : undefined
}
