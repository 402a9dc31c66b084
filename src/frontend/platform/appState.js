import { AppState } from 'react-native'

/** Calls `listener` with 'active', 'inactive' or 'background' as the app comes and goes. Returns its undoing. */
export function watchAppState (listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}
