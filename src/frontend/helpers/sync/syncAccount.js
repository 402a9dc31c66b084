// One whole sync: the account's own records, its household's, and its place in that household.
import { dayOf } from '../../../shared/calendar.js'
import { cyclesFollowing } from '../../../shared/household/paydays.js'
import { refileEarlyLists } from '../earlyLists.js'
import { endMembership, finishLeaving } from '../household/leaving.js'
import { readActiveMembership, readKnownHousehold, setKnownHousehold } from '../household/membership.js'
import { dropCopiesOfSharedItems } from '../household/rejoining.js'
import { readPayCycles, takeInHeldPaydays } from '../paydays.js'
import { householdScopeOf } from './scopes.js'
import { syncOnce } from './syncOnce.js'

async function fetchMembership (link, stamp) {
  const { store, api } = link
  const { membership, handedOverIds } = await api.get('/household')
  const known = readKnownHousehold(store).membership
  if (known && known.id !== membership?.id) {
    // The server's copies are fetched first, so that the budget is never without them. The phone's own follow.
    await syncOnce(link)
    await endMembership(store, { isHandedOver: handedOverIds.includes(known.id) })
    await syncOnce(link)
  }
  setKnownHousehold(store, membership ? { stamp, membership } : { stamp, endedAs: readKnownHousehold(store).endedAs })
}

/** Only whoever began the household leads its dates. After them it keeps the ones that it has. */
async function passOnPaydays (link, { countsFrom, payCycles: followed }) {
  const { store, api } = link
  if (countsFrom) return
  const payCycles = cyclesFollowing(followed, readPayCycles(store), dayOf(store.now()))
  if (!payCycles) return
  await api.put('/household/paydays', { payCycles })
  await fetchMembership(link)
}

const syncHousehold = (link, membership) => membership && syncOnce({ ...link, scope: householdScopeOf(membership) })

/** Takes what `syncOnce` does. With nothing new it makes one call, and one more for a member of a household. */
export async function syncAccount (link) {
  const { store } = link
  const synced = readActiveMembership(store)
  // Side by side, so that on a slow link a tick does not wait behind a payment, nor a payment behind a list.
  const [own, shared] = await Promise.allSettled([syncOnce(link), syncHousehold(link, synced)])
  takeInHeldPaydays(store, dayOf(store.now()))
  refileEarlyLists(store)
  if (own.reason) throw own.reason
  await finishLeaving(store)

  const { householdStamp } = own.value
  const known = readKnownHousehold(store)
  const wasTurnedAway = shared.reason?.code === 'household.notAMember'
  const isOutdated = wasTurnedAway || householdStamp !== known.stamp || (known.membership && !householdStamp)
  if (isOutdated) await fetchMembership(link, householdStamp)
  if (shared.reason && !wasTurnedAway) throw shared.reason

  const membership = readActiveMembership(store)
  if (!membership) return
  if (membership.id !== synced?.id) await syncHousehold(link, membership)
  dropCopiesOfSharedItems(store, dayOf(store.now()))
  await passOnPaydays(link, membership)
}
