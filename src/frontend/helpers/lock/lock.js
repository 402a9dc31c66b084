// The lock keeps out someone who picks up a shared phone. That person can also tap the phone's Google account, so
// signing in again never lifts it: only the PIN does, or the recovery code, or a wait that the owner can see and cancel.
import { createObservable } from '../observable.js'
import { opens, seal } from './secretHash.js'

export const PIN_LENGTH = 6
export const RESET_WAIT_HOURS = 72

const FREE_TRIES = 5
const FIRST_PAUSE_MS = 30_000
const LONGEST_PAUSE_MS = 3_600_000
const RECOVERY_CODE_LENGTH = 12

const pauseAfter = misses => (misses < FREE_TRIES ? 0 : Math.min(FIRST_PAUSE_MS * 2 ** (misses - FREE_TRIES), LONGEST_PAUSE_MS))

/** The code is hexadecimal, so a letter O, I or L can only be a misread digit. */
const tidyCode = code => code.toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1').replace(/[^0-9A-Z]/g, '')

export const resetReadyAt = ({ resetAskedAt }) => resetAskedAt + RESET_WAIT_HOURS * 3_600_000

/** One account's lock on this phone. `settings` is null while there is none. */
export async function openLock ({ storage, newId, clock = Date.now }) {
  const stored = await storage.read()
  const state = createObservable({ settings: stored, locked: Boolean(stored), resetWasCancelled: false })
  const stopWatching = storage.watch(adopt)

  // A new `lockNowId` is "Lock now", pressed here or in another tab.
  function adopt (settings) {
    const { locked, settings: former } = state.get()
    state.update({ settings, locked: Boolean(settings) && (locked || settings.lockNowId !== former?.lockNowId) })
  }

  async function save (settings) {
    await storage.write(settings)
    adopt(settings)
  }

  const change = fields => save({ ...state.get().settings, ...fields })

  // A miss dated far ahead was made on a wrong clock, and must not shut the owner out until then.
  function pauseLeftMs () {
    const { misses, missedAt } = state.get().settings
    const pause = pauseAfter(misses)
    return pause === 0 || missedAt > clock() + LONGEST_PAUSE_MS ? 0 : Math.max(0, missedAt + pause - clock())
  }

  /** Counts a miss before answering, so that closing the app in time earns no extra guess. */
  async function check (sealedField, secret) {
    if (pauseLeftMs() > 0) return false
    const { settings } = state.get()
    const isRight = opens(settings[sealedField], secret)
    if (!isRight) await change({ misses: settings.misses + 1, missedAt: clock() })
    return isRight
  }

  async function unlock () {
    const { resetAskedAt, misses } = state.get().settings
    if (resetAskedAt || misses > 0) await change({ misses: 0, resetAskedAt: undefined })
    state.update({ locked: false, resetWasCancelled: Boolean(resetAskedAt) })
  }

  const engage = () => state.update({ locked: Boolean(state.get().settings) })
  const remove = () => save(null)

  async function lockEveryTab () {
    engage()
    await change({ lockNowId: newId() })
  }

  return {
    state,
    pauseLeftMs,
    unlock,
    remove,
    engage,
    lockEveryTab,
    close: stopWatching,
    checkPin: pin => check('pin', pin),
    checkRecoveryCode: code => check('recoveryCode', tidyCode(code)),
    allowFingerprint: fingerprint => change({ fingerprint }),
    dismissResetNotice: () => state.update({ resetWasCancelled: false }),

    // The last twelve digits of a random UUID are all random.
    newRecoveryCode: () => newId().slice(-RECOVERY_CODE_LENGTH).toUpperCase().match(/.{4}/g).join('-'),

    setPin: (pin, recoveryCode) => change({ pin: seal(pin, newId()), recoveryCode: seal(tidyCode(recoveryCode), newId()), misses: 0 }),

    /** Both take the server's time, since anyone can move the phone's clock. */
    askForReset: serverNow => change({ resetAskedAt: serverNow }),
    async finishReset (serverNow) {
      const isReady = serverNow >= resetReadyAt(state.get().settings)
      if (isReady) await remove()
      return isReady
    }
  }
}
