import { createContext, useContext, useEffect, useState } from 'react'
import { fetchServerTime } from '../helpers/sync/syncOnce.js'
import { leaveAppOnBack, watchAppState } from '../platform/appState.js'
import { canUseFingerprint } from '../platform/fingerprint'
import { hideFromAppSwitcher } from '../platform/screenPrivacy'
import { useObservable } from './useObservable.js'
import { useAccount } from './useSession.js'

const AWAY_BEFORE_LOCKING_MS = 60_000

export const CoveredByLockContext = createContext(false)

/** True inside the app while the lock hides it, so that a dialog, which is drawn above everything, can hide too. */
export const useIsCoveredByLock = () => useContext(CoveredByLockContext)

export const AwayContext = createContext(false)

/** True while an app that has a PIN is out of sight, and until it is known whether it comes back locked. */
export const useIsAway = () => useContext(AwayContext)

/** `{ settings, locked, resetWasCancelled }` and the lock's actions. */
export function useLock () {
  const account = useAccount()
  const { state, close, ...actions } = account.lock
  return {
    ...useObservable(state),
    ...actions,
    askForReset: async () => actions.askForReset(await fetchServerTime(account)),
    finishReset: async () => actions.finishReset(await fetchServerTime(account))
  }
}

/**
 * Returns the value for AwayContext. A phone runs no timer in the background, and draws the app before it says that the
 * app is back. So the page is blanked on leaving, and shown again only once the absence has been measured.
 */
export function useLockingWhenAway () {
  const { lock } = useAccount()
  const [isAway, setIsAway] = useState(false)
  useEffect(() => {
    let leftAt = null
    let timer
    const stopWatching = watchAppState(state => {
      if (state === 'background' && leftAt === null) {
        leftAt = Date.now()
        setIsAway(Boolean(lock.state.get().settings))
        timer = setTimeout(lock.engage, AWAY_BEFORE_LOCKING_MS)
      }
      if (state !== 'active' || leftAt === null) return
      clearTimeout(timer)
      // A clock that was turned back counts as a long absence.
      const awayMs = Date.now() - leftAt
      if (awayMs < 0 || awayMs >= AWAY_BEFORE_LOCKING_MS) lock.engage()
      leftAt = null
      setIsAway(false)
    })
    return () => {
      clearTimeout(timer)
      stopWatching()
    }
  }, [lock])
  return isAway
}

/**
 * The phone takes its picture as the app leaves, before any screen could be redrawn, so this holds for as long as
 * there is a PIN.
 */
export function useHidingFromAppSwitcher () {
  const hasPin = Boolean(useLock().settings)
  useEffect(() => (hasPin ? hideFromAppSwitcher() : undefined), [hasPin])
}

/**
 * Android's Back would close the screens under the lock, and what is typed in them. The latest listener is asked first,
 * so this belongs in the parent of the navigators.
 */
export function useLeavingOnBackWhileLocked () {
  const isLocked = useIsCoveredByLock()
  useEffect(() => (isLocked ? leaveAppOnBack() : undefined), [isLocked])
}

/** The seconds until another guess is allowed, counting down. */
export function useLockPause () {
  const { pauseLeftMs, settings } = useLock()
  const [, tick] = useState(0)
  const seconds = settings ? Math.ceil(pauseLeftMs() / 1000) : 0
  const paused = seconds > 0
  useEffect(() => {
    if (!paused) return
    const timer = setInterval(() => tick(count => count + 1), 1000)
    return () => clearInterval(timer)
  }, [paused])
  return seconds
}

export function useCanUseFingerprint () {
  const [can, setCan] = useState(false)
  useEffect(() => { canUseFingerprint().then(setCan) }, [])
  return can
}
