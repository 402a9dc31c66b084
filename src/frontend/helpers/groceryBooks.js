// Everyone has their own groceries. A member of a household has the household's too, and one of the two is open.
import { cached, remembered } from '../../shared/cached.js'
import { readActiveMembership } from './household/membership.js'
import { createSharedBook } from './household/sharedBook.js'
import { readPayCycles } from './paydays.js'

/**
 * @typedef {object} GroceryBook One owner's grocery records, with the store's `list`, `get`, `wasDeleted` and `commit`.
 * @property {boolean} isShared
 * @property {(collection: string) => Map} byPlan A collection's records by their plan's id.
 * @property {() => Map} tabsByPlan The same of this account's own purchases on a tab.
 * @property {() => PayCycle[]} payCycles What its lists follow.
 * @property {() => string|undefined} chosenKind With `chooseKind(kind)`: whether it is planned by week, cutoff or month.
 */

const PLANNING_KIND = 'grocery.periodKind'
// It holds a membership's id, so that a new household always opens on its shared list.
const OWN_BOOK_CHOSEN_IN = 'grocery.ownBookChosenIn'

export const ownBookOf = cached(store => ({
  isShared: false,
  list: store.list,
  get: store.get,
  wasDeleted: store.wasDeleted,
  byPlan: collection => store.groups(collection, 'planId'),
  tabsByPlan: () => store.groups('adjustments', 'groceryPlanId'),
  payCycles: () => readPayCycles(store),
  chosenKind: () => store.getValue(PLANNING_KIND),
  chooseKind: kind => store.setValue(PLANNING_KIND, kind),
  commit: store.commit
}))

const sharedBooks = new WeakMap()

/** Undefined for someone with no household. */
export function sharedBookOf (store) {
  const membership = readActiveMembership(store)
  return membership && remembered(sharedBooks, membership, () => createSharedBook(store, membership))
}

export function openBookOf (store) {
  const membership = readActiveMembership(store)
  return membership && store.getValue(OWN_BOOK_CHOSEN_IN) !== membership.id ? sharedBookOf(store) : ownBookOf(store)
}

export const chooseBook = (store, { isShared }) =>
  store.setValue(OWN_BOOK_CHOSEN_IN, isShared ? undefined : readActiveMembership(store)?.id)

/** Until the function that it returns is called, a household that arrives with a sync does not become the open book. */
export function holdOwnBookOpen (store) {
  let wasMember = Boolean(readActiveMembership(store))
  return store.subscribe(() => {
    const isMember = Boolean(readActiveMembership(store))
    const hasJustJoined = isMember && !wasMember
    wasMember = isMember
    if (hasJustJoined) chooseBook(store, { isShared: false })
  })
}
