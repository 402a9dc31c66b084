// What a member keeps when their stay ends: whatever their budget counted, as records of their own. The server runs this
// on what it holds and a phone on what it had not sent. A copy has its original's versions, so the two merge as usual.
import { periodOfList } from '../grocery/lists.js'
import { isLive } from '../records/merge.js'
import { countsAllOn, countsTrip } from './counting.js'
import { SHARED_TWIN_OF, tripIdIn } from './records.js'

const LONGEST_ID = 200
const OWN_TWIN_OF = Object.fromEntries(Object.entries(SHARED_TWIN_OF).map(([own, shared]) => [shared, own]))

// Items are often named after their list and their name, as the member's own are too.
const keptItemId = (membership, id) => Array.from(`${membership.id.slice(0, 8)}:${id}`).slice(0, LONGEST_ID).join('')

/** The id of the household's item of which this one is a copy. */
export const originalIdOf = ({ id }) => id.slice(id.indexOf(':') + 1)

/** `{ collection, id }` of a shared record's copy, if it can have one. A trip keeps its id, by which its tab knows it. */
export function placeOfCopy (membership, { collection, id }) {
  if (!OWN_TWIN_OF[collection]) return undefined
  return { collection: OWN_TWIN_OF[collection], id: collection === 'householdItems' ? keptItemId(membership, id) : id }
}

function keptFromOf ({ membership, today }, planId) {
  const { start, end } = periodOfList(membership.payCycles, planId)
  // What the budget did not count before must not enter its past now.
  const countsFrom = membership.counts === 'all' ? membership.countsFrom : today
  return { membershipId: membership.id, planId, start, end, ...(countsFrom && { countsFrom }) }
}

function copyOf (leaving, record) {
  const { madeBy, addedBy, tickedBy, ...data } = record.data
  if (data.itemId) data.itemId = keptItemId(leaving.membership, data.itemId)
  if (record.collection === 'householdItems' && isLive(record)) data.keptFrom = keptFromOf(leaving, data.planId)
  if (record.collection === 'householdTrips' && isLive(record)) data.membershipId = leaving.membership.id
  return { ...record, ...placeOfCopy(leaving.membership, record), data }
}

/**
 * The personal records to make of a household's `records`.
 * @param {object} leaving
 * @param {Membership} leaving.membership
 * @param {(place: object) => object} leaving.findOwn The member's own record or tombstone at that place, if any.
 * @param {(record: object) => boolean} [leaving.isUnsent] Whether it holds a change of theirs that the household never got.
 * @param {string} [leaving.today] Needed with `isUnsent`.
 * @param {boolean} [leaving.onlyUnsent] The server has made the other copies.
 */
export function recordsToKeep (records, leaving) {
  const { membership, findOwn, isUnsent = () => false, onlyUnsent = false } = leaving
  const countsAll = membership.counts === 'all'
  const recordsIn = collection => records.filter(record => record.collection === collection)

  /** A copy may merge with another copy from this stay, but never with what the member had before. */
  function isFree (record) {
    const own = findOwn(placeOfCopy(membership, record))
    return !own || own.data.membershipId === membership.id
  }

  const keepsTrip = new Map(recordsIn('householdTrips')
    .map(trip => [trip.id, (trip.deleted || countsTrip(membership, trip.data)) && isFree(trip)]))
  // Without its purchase, such an item would look as if it were still to be bought.
  const boughtElsewhere = new Set(recordsIn('householdPurchases')
    .filter(({ data }) => keepsTrip.get(data.tripId) === false)
    .map(({ data }) => data.itemId))

  // Deletions are kept too, or a restore of the server would bring back what they deleted.
  function wasCounted (record) {
    const { collection, id, deleted, data } = record
    if (collection === 'householdTrips') return keepsTrip.get(id)
    if (collection === 'householdPurchases') return keepsTrip.get(data.tripId ?? tripIdIn(id))
    if (collection !== 'householdItems') return countsAll && isFree(record)
    if (deleted) return countsAll
    return countsAllOn(membership, periodOfList(membership.payCycles, data.planId).end)
  }

  function isKept (record) {
    const { collection, id, deleted } = record
    if (!OWN_TWIN_OF[collection] || (collection === 'householdItems' && boughtElsewhere.has(id))) return false
    // These share their ids with the member's own, which a household's deletion must not take away.
    if (deleted && (collection === 'householdPlans' || collection === 'householdStaples')) return false
    return isUnsent(record) || (!onlyUnsent && wasCounted(record))
  }

  return records.filter(isKept).map(record => copyOf(leaving, record))
}
