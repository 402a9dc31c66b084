import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { watchAppState } from '../platform/appState.js'
import { useOnline } from './useOnline.js'

/** A socket is worth holding only while the app is online and in front. */
export function useCanListen () {
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background')
  return useOnline() && isInFront
}
