// What a member's budget counts of a household's lists, during their stay and after it.
// Each list made here is for the grocery line alone, and names the real one as `partOf`.
import { cached } from '../cached.js'
import { costOf } from '../grocery/pricing.js'
import { groupBy } from '../groups.js'
import { sumBy } from '../money.js'

const NO_ESTIMATES = { waiting: [], waitingCost: 0, baon: [] }

/** Whether the member's budget takes the whole household's groceries on this day. */
export const countsAllOn = ({ counts, countsFrom = '' }, day) => counts === 'all' && day >= countsFrom

export const countsTrip = (membership, { madeBy, day }) => madeBy === membership.id || countsAllOn(membership, day)

/**
 * The household's lists, cut down to what the member's budget counts. `isOwnTrip(id)` tells the trips that they kept
 * from an earlier stay, which count among their own lists already.
 */
export function listsAsCounted (lists, membership, isOwnTrip) {
  return lists.map(list => ({
    ...list,
    partOf: list,
    trips: list.trips.filter(trip => countsTrip(membership, trip) && !isOwnTrip(trip.id)),
    countsFrom: membership.countsFrom,
    ...(membership.counts === 'own' && NO_ESTIMATES)
  }))
}

/** An item that is carried to another list counts there like any other. */
const originOf = ({ keptFrom, planId }) => (keptFrom?.planId === planId ? `${keptFrom.membershipId} ${planId}` : undefined)

/**
 * One of a member's own lists, and beside it a list for the items kept from each of a household's. Those go on counting
 * on the days of the household's list, which may not be the days of this one.
 */
export const withKeptItemsApart = cached(list => {
  const byOrigin = groupBy([...list.waiting, ...list.baon].filter(originOf), originOf)
  if (byOrigin.size === 0) return [list]

  function partFrom (origin) {
    const [waiting, baon] = [list.waiting, list.baon].map(items => items.filter(item => originOf(item) === origin))
    return { ...list, partOf: list, waiting, waitingCost: sumBy(waiting, costOf), baon }
  }
  const keptParts = [...byOrigin].map(([origin, [{ keptFrom }]]) => {
    const { planId, start, end, countsFrom } = keptFrom
    return { ...partFrom(origin), id: planId, period: { ...list.period, start, end }, trips: [], countsFrom }
  })
  return [partFrom(undefined), ...keptParts]
})
