// An entity is `{ id, updatedAt, ...data }`. It, and each list and Map of them, keeps its identity until it changes.
import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useSyncExternalStore } from 'react'
import { useAccount } from './useSession.js'

const NONE = Object.freeze([])

/** The store, for reading and committing inside actions. It subscribes to nothing. */
export const useStore = () => useAccount().store

/** What `read(store)` gives, which must keep its identity while unchanged. A screen out of focus catches up when focused. */
export function useStoreReading (read) {
  const store = useStore()
  const navigation = useContext(NavigationContext)

  const subscribe = useCallback(onChange => {
    if (!navigation) return store.subscribe(onChange)
    const stops = [store.subscribe(() => navigation.isFocused() && onChange()), navigation.addListener('focus', onChange)]
    return () => stops.forEach(stop => stop())
  }, [store, navigation])

  return useSyncExternalStore(subscribe, () => read(store))
}

export const useRecords = collection => useStoreReading(store => store.list(collection))
export const useRecord = (collection, id) => useStoreReading(store => store.get(collection, id))
export const useRecordsBy = (collection, field, value) => useStoreReading(store => store.groups(collection, field).get(value) ?? NONE)
