import { useSyncExternalStore } from 'react'
import { isOnline, watchOnline } from '../platform/connectivity'

/** Whether the phone has a connection. The server may still be out of reach, which only a failed call shows. */
export const useOnline = () => useSyncExternalStore(watchOnline, isOnline)
