import { useSyncExternalStore } from 'react'
import { dayOf } from '../../shared/calendar.js'
import { watchAppState } from '../platform/appState.js'

const CHECK_EVERY_MS = 30_000

function subscribe (check) {
  const timer = setInterval(check, CHECK_EVERY_MS)
  const stopWatchingApp = watchAppState(check)
  return () => {
    clearInterval(timer)
    stopWatchingApp()
  }
}

export const currentDay = () => dayOf(Date.now())

/** Today where the phone is. It moves on at midnight, also in an app that was left open. */
export const useToday = () => useSyncExternalStore(subscribe, currentDay)
