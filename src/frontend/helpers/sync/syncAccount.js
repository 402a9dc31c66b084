// One whole sync: the account's own records, then its place in a household, then that household's records.
import { dayOf } from '../../../shared/calendar.js'
import { cyclesFollowing } from '../../../shared/household/paydays.js'
import { PROFILE_ID, payCyclesOf } from '../../../shared/profile/records.js'
import { endMembership, finishLeaving } from '../household/leaving.js'
import { readActiveMembership, readKnownHousehold, setKnownHousehold } from '../household/membership.js'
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
  const payCycles = !countsFrom && cyclesFollowing(followed, payCyclesOf(store.get('profile', PROFILE_ID)), dayOf(store.now()))
  if (!payCycles) return
  await api.put('/household/paydays', { payCycles })
  await fetchMembership(link)
}

/** Takes what `syncOnce` does. With nothing new it makes one call, and one more for a member of a household. */
export async function syncAccount (link) {
  const { store } = link
  const { householdStamp } = await syncOnce(link)
  await finishLeaving(store)
  const known = readKnownHousehold(store)
  if (householdStamp !== known.stamp || (known.membership && !householdStamp)) await fetchMembership(link, householdStamp)

  const membership = readActiveMembership(store)
  if (!membership) return
  try {
    await syncOnce({ ...link, scope: householdScopeOf(membership) })
    await passOnPaydays(link, membership)
  } catch (error) {
    if (error.code !== 'household.notAMember') throw error
    await fetchMembership(link)
  }
}
