import { useCallback, useState } from 'react'
import { useStore, useStoreReading } from './useRecords.js'

/**
 * Like useState, but kept on this phone for this server and account, and never synced. The value must survive JSON.
 * Setting it to undefined brings back `initial`.
 */
export function useAccountValue (key, initial) {
  const store = useStore()
  const stored = useStoreReading(({ getValue }) => getValue(key))
  // Held per key, so that an `initial` written inline keeps one identity.
  const [fallback, setFallback] = useState({ key, initial })
  if (fallback.key !== key) setFallback({ key, initial })

  const setValue = useCallback(next => {
    store.setValue(key, typeof next === 'function' ? next(store.getValue(key) ?? fallback.initial) : next)
  }, [store, key, fallback])

  return [stored ?? fallback.initial, setValue]
}
