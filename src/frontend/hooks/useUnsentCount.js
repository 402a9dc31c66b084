import { useEffect } from 'react'
import { countUnsent } from '../helpers/session.js'
import { useObservable } from './useObservable.js'
import { useAccount } from './useSession.js'

/** How many changes the server lacks, for someone who is about to leave. It tries to send them at once. */
export function useUnsentCount () {
  const { store, sync } = useAccount()
  useEffect(() => {
    store.outbox.endUndo()
    if (store.status.get().waiting > 0) sync.syncNow()
  }, [store, sync])
  return countUnsent(useObservable(store.status))
}
