import { AppState, BackHandler, Platform } from 'react-native'

/** Calls `listener` with 'active', 'inactive' or 'background' as the app comes and goes. Returns its undoing. */
export function watchAppState (listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Has Android's Back leave the app, as it does from the first screen. Returns its undoing. */
export function leaveAppOnBack () {
  if (Platform.OS !== 'android') return undefined
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp()
    return true
  })
  return () => subscription.remove()
}
