import { useSyncExternalStore } from 'react'
import { dayOf } from '../../shared/calendar.js'
import { currentTime, watchClock } from '../helpers/clock.js'
import { watchAppState } from '../platform/appState.js'

const CHECK_EVERY_MS = 30_000

function watchTime (check) {
  const timer = setInterval(check, CHECK_EVERY_MS)
  const stopWatchingApp = watchAppState(check)
  const stopWatchingClock = watchClock(check)
  return () => {
    clearInterval(timer)
    stopWatchingApp()
    stopWatchingClock()
  }
}

// Dozens of parts of a screen ask for the day, so they share one timer and one listener on the phone.
const checks = new Set()
let stopWatching

function subscribe (check) {
  if (checks.size === 0) stopWatching = watchTime(() => checks.forEach(each => each()))
  checks.add(check)
  return () => {
    checks.delete(check)
    if (checks.size === 0) stopWatching()
  }
}

export const currentDay = () => dayOf(currentTime())

/** Today where the phone is. It moves on at midnight, also in an app that was left open. */
export const useToday = () => useSyncExternalStore(subscribe, currentDay)
