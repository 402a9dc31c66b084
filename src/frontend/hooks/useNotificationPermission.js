import { useEffect } from 'react'
import { createObservable } from '../helpers/observable.js'
import { watchAppState } from '../platform/appState.js'
import { DELIVERY_NOTE, DENIED_HINT, openNotificationSettings, readPermission, requestPermission } from '../platform/notifications'
import { useObservable } from './useObservable.js'

const state = createObservable({ permission: null })

async function refresh () {
  const permission = await readPermission()
  // Android would prompt once more after a first refusal. The refusal stands until the app restarts.
  if (permission === 'undetermined' && state.get().permission === 'denied') return
  state.update({ permission })
}

/** Resolves to whether notifications are now allowed. */
async function ask () {
  if (state.get().permission !== 'granted') state.update({ permission: await requestPermission() })
  return state.get().permission === 'granted'
}

/** `permission` is 'granted', 'denied', 'undetermined', or null until known. It follows changes made in the phone's settings. */
export function useNotificationPermission () {
  const { permission } = useObservable(state)
  useEffect(() => {
    refresh()
    return watchAppState(appState => appState === 'active' && refresh())
  }, [])
  return { permission, ask, openSettings: openNotificationSettings, deniedHint: DENIED_HINT, deliveryNote: DELIVERY_NOTE }
}
