import { useSyncExternalStore } from 'react'

export const useObservable = observable => useSyncExternalStore(observable.subscribe, observable.get)
