// A household's records under the names of the member's own, so that the grocery rules need know of only one kind.
import { cached } from '../../../shared/cached.js'
import { NOT_YOUR_TRIP, SETTINGS_ID, SHARED_TWIN_OF, hasMaker, isSharedField } from '../../../shared/household/records.js'
import { say } from '../../../shared/words.js'
import { readActiveMembership } from './membership.js'

const ERASED_MEMBER = {}

/** A Map of lists with `change` made to each list. Whatever has not changed keeps its identity. */
function changingEachGroup (change) {
  const changed = cached(change)
  return cached(groups => new Map([...groups].map(([key, members]) => [key, changed(members)])))
}

// A purchase from version 1.0 names only a list, and that is one of the member's own.
const withTripTabsOnly = changingEachGroup(tabs => tabs.filter(tab => tab.groceryTripId))

/** Gives what someone else added, ticked or bought that `otherMember`: `{ name }`, with no name if they were erased. */
function namingOthers ({ id, members, formerMembers }) {
  const membersById = new Map([...members, ...formerMembers].map(member => [member.id, member]))
  const named = cached(entity => {
    const doerId = entity.madeBy ?? entity.tickedBy ?? entity.addedBy ?? id
    return doerId === id ? entity : { ...entity, otherMember: membersById.get(doerId) ?? ERASED_MEMBER }
  })
  return changingEachGroup(entities => entities.map(named))
}

/** The fields that say who made a change. */
function signatureOf (memberId, { collection, data = {} }, stored) {
  if (hasMaker({ collection })) return { madeBy: memberId }
  const isTick = data.bought !== undefined && data.bought !== Boolean(stored?.bought)
  return { ...(!stored && { addedBy: memberId }), ...(isTick && { tickedBy: data.bought ? memberId : undefined }) }
}

/** A change to groceries as a change to the household's. Any other, such as to a trip's tab, stays the member's own. */
function asShared (store, memberId, change) {
  const collection = SHARED_TWIN_OF[change.collection]
  if (!collection) return change
  const stored = store.get(collection, change.id)
  if (stored?.madeBy && stored.madeBy !== memberId) throw new Error(say(NOT_YOUR_TRIP))
  const fields = Object.entries({ ...change.data, ...signatureOf(memberId, { ...change, collection }, stored) })
  return { ...change, collection, data: Object.fromEntries(fields.filter(([name]) => isSharedField(collection, name))) }
}

/** @returns {import('../groceryBooks.js').GroceryBook} */
export function createSharedBook (store, membership) {
  const withNames = namingOthers(membership)

  function commit (changes, ownChanges = []) {
    const saved = store.commit([...changes.map(change => asShared(store, membership.id, change)), ...ownChanges])
    return { ...saved, undo: () => readActiveMembership(store)?.id === membership.id && saved.undo() }
  }

  return {
    isShared: true,
    list: collection => store.list(SHARED_TWIN_OF[collection]),
    get: (collection, id) => store.get(SHARED_TWIN_OF[collection], id),
    wasDeleted: (collection, id) => store.wasDeleted(SHARED_TWIN_OF[collection], id),
    byPlan: collection => withNames(store.groups(SHARED_TWIN_OF[collection], 'planId')),
    tabsByPlan: () => withTripTabsOnly(store.groups('adjustments', 'groceryPlanId')),
    payCycles: () => membership.payCycles,
    chosenKind: () => store.get('householdSettings', SETTINGS_ID)?.periodKind,
    chooseKind: periodKind => store.commit([{ collection: 'householdSettings', id: SETTINGS_ID, data: { periodKind } }]),
    commit
  }
}
