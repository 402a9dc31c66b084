import { useEffect, useSyncExternalStore } from 'react'
import { openLiveSocket } from '../helpers/liveSocket.js'
import { readKnownHousehold } from '../helpers/household/membership.js'
import { useCanListen } from './useCanListen.js'

/** For a member, or someone waiting to be one: syncs whenever the household changes, and after each gap in the connection. */
export function useHouseholdLive ({ store, api, sync }) {
  const hasHousehold = useSyncExternalStore(store.subscribe, () => Boolean(readKnownHousehold(store).membership))
  const shouldConnect = useCanListen() && hasHousehold

  useEffect(() => {
    if (!shouldConnect) return
    const getUrl = async () => `${api.socketUrl}/household?token=${(await api.post('/auth/socket-token')).token}`
    return openLiveSocket({ getUrl, onEvent: sync.syncNow }).close
  }, [api, sync, shouldConnect])
}
