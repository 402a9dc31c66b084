import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { dayOf } from '../../shared/calendar.js'

const CHECK_EVERY_MS = 30_000

function subscribe (check) {
  const timer = setInterval(check, CHECK_EVERY_MS)
  const waking = AppState.addEventListener('change', check)
  return () => {
    clearInterval(timer)
    waking.remove()
  }
}

export const currentDay = () => dayOf(Date.now())

/** Today where the phone is. It moves on at midnight, also in an app that was left open. */
export const useToday = () => useSyncExternalStore(subscribe, currentDay)
