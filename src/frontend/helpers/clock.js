// The time that the app goes by. A phone's own date is often wrong, and would put a year of interest on a new debt.
import { createObservable } from './observable.js'
import { SYNC_VALUES } from './store/values.js'

const correction = createObservable({ offset: 0 })

/** How far the server's clock is ahead of the phone's, in milliseconds. */
export const clockOffset = () => correction.get().offset
export const currentTime = () => Date.now() + clockOffset()
export const watchClock = correction.subscribe

/** Follows what the signed-in account's sync learns of the server's clock. In local mode the two are one machine. */
export function followServerClock (sessionState) {
  let stopWatchingStore

  function follow () {
    const { user, account } = sessionState.get()
    const store = user?.googleSubject.startsWith('local:') ? undefined : account?.store
    const update = () => correction.update({ offset: store?.getValue(SYNC_VALUES.clockOffset) ?? 0 })
    stopWatchingStore?.()
    stopWatchingStore = store?.subscribe(update)
    update()
  }

  follow()
  const stopWatchingSession = sessionState.subscribe(follow)
  return () => {
    stopWatchingSession()
    stopWatchingStore?.()
  }
}
