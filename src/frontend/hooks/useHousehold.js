import { useMemo } from 'react'
import { datesOfCycle } from '../../shared/household/paydays.js'
import { bringWaitingItems, countOwnWaiting, furnishHousehold } from '../helpers/household/bringing.js'
import { readActiveMembership, readKnownHousehold, setKnownHousehold } from '../helpers/household/membership.js'
import { readPayCycles } from '../helpers/paydays.js'
import { hasPulledOnce } from '../helpers/store/values.js'
import { newId } from '../platform/ids'
import { serverUrl } from '../platform/serverAddress'
import { useStoreReading } from './useRecords.js'
import { useAccount } from './useSession.js'
import { currentDay, useToday } from './useToday.js'

/** `{ membership, endedAs }` as this phone last heard them, so that it also answers with no signal. */
export const useHousehold = () => useStoreReading(readKnownHousehold)

/** How many items are still to be bought on the member's own lists. */
export function useOwnWaitingCount () {
  const today = useToday()
  return useStoreReading(store => countOwnWaiting(store, today))
}

export const invitationLinkOf = code => `${serverUrl}/grocery/household/join?invite=${code}`

/** All but the last two need internet. They resolve once the phone shows the change, and asking twice does no harm. */
export function useHouseholdActions () {
  const { store, api, sync } = useAccount()
  return useMemo(() => {
    const phone = () => ({ store, today: currentDay(), newId })
    const forgetEnding = () => setKnownHousehold(store, { ...readKnownHousehold(store), endedAs: undefined })

    async function syncOrFail () {
      if (!await sync.syncNow()) throw sync.status.get().problem
    }
    const thenSync = request => request.then(syncOrFail)

    return {
      async start ({ name, counts }) {
        // Its lists begin on the account's paydays, which may not have reached this phone.
        if (!hasPulledOnce(store)) await syncOrFail()
        await thenSync(api.post('/household', { name, counts, payCycles: readPayCycles(store).map(datesOfCycle) }))
        if (readActiveMembership(store)) furnishHousehold(phone())
      },
      askToJoin: ({ code, name, counts }) => thenSync(api.post('/household/requests', { code, name, counts, today: currentDay() })),
      invite: () => thenSync(api.post('/household/invitation')),
      cancelInvitation: () => thenSync(api.delete('/household/invitation')),
      approve: ({ id }) => thenSync(api.post(`/household/requests/${id}/approval`, { today: currentDay() })),
      reject: ({ id }) => thenSync(api.delete(`/household/requests/${id}`)),
      remove: ({ id }) => thenSync(api.delete(`/household/members/${id}`)),
      chooseCounting: counts => thenSync(api.patch('/household/membership', { counts })),
      async leave () {
        // The others get this member's last changes before the door closes.
        store.outbox.endUndo()
        await sync.syncNow()
        await thenSync(api.delete('/household/membership'))
        forgetEnding()
      },
      bringWaitingItems: () => bringWaitingItems(phone()),
      forgetEnding
    }
  }, [store, api, sync])
}
