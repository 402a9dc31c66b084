import { useMemo, useState } from 'react'
import { UNDO_MS } from '../helpers/store/outbox.js'
import { hasPulledOnce } from '../helpers/store/values.js'
import { useObservable } from './useObservable.js'
import { useStoreReading } from './useRecords.js'
import { useAccount } from './useSession.js'

/** When a sync counts as slow: later than a deletion waits for Undo. */
export const SLOW_AFTER_MS = UNDO_MS + 5000

/** `{ waiting, parked, setAside, storageRefused, failing, problem, syncNow }`. `syncNow()` resolves to whether it went through. */
export function useSync () {
  const { store, sync } = useAccount()
  return { ...useObservable(store.status), ...useObservable(sync.status), syncNow: sync.syncNow }
}

export const useHasPulledOnce = () => useStoreReading(hasPulledOnce)

/** Whether a budget may lack an income only because it has not arrived. Asking for it again would count it twice. */
export const useAwaitsIncome = budget => !useHasPulledOnce() && !budget.hasIncome && !budget.nextPay

/** Whether changes were already waiting to be sent when the caller first appeared. */
export function useHadChangesWaiting () {
  const { store } = useAccount()
  const [hadWaiting] = useState(() => store.status.get().waiting > 0)
  return hadWaiting
}

/** The changes that the server refused, each of which can be sent again or given up. */
export function useParkedRecords () {
  const { store: { outbox, status }, sync } = useAccount()
  const counts = useObservable(status)
  const entries = useMemo(() => (counts.parked > 0 ? outbox.parked() : []), [outbox, counts])

  function sendAgain () {
    outbox.resend(entry => entry.parked)
    sync.syncNow()
  }

  function discard (entry) {
    outbox.discard(entry)
    sync.syncNow()
  }

  return { entries, sendAgain, discard }
}
