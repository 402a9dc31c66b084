import { isShared } from '../../../shared/household/records.js'
import { createObservable } from '../observable.js'
import { createPageSizes } from './pageSize.js'
import { syncAccount } from './syncAccount.js'

const AFTER_CHANGE_MS = 300
// Another member may be watching the list. This is just long enough for the tap to be drawn first.
const AFTER_SHARED_CHANGE_MS = 20
const WHILE_IDLE_MS = 60_000
const FIRST_RETRY_MS = 2_000
const LONGEST_RETRY_MS = 5 * 60_000

const retryDelay = failures => Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.75 + Math.random() / 4)

/**
 * Runs one sync at a time: at once, after each change, every minute and, after a failure, with backoff.
 * `exclusively(task)` keeps other tabs from syncing meanwhile.
 */
export function startSyncLoop ({ store, api, exclusively }) {
  const status = createObservable({ failing: false, problem: null })
  const pageSizes = createPageSizes()
  let failures = 0
  let isStopped = false
  let timer
  let running = Promise.resolve()
  let queued = null

  const pause = () => (store.outbox.due().some(isShared) ? AFTER_SHARED_CHANGE_MS : AFTER_CHANGE_MS)

  function schedule (delay) {
    clearTimeout(timer)
    if (!isStopped) timer = setTimeout(syncNow, delay)
  }

  async function attempt () {
    queued = null
    if (isStopped) return false
    clearTimeout(timer)
    store.flush()
    try {
      await exclusively(() => syncAccount({ store, api, pageSizes }))
      failures = 0
      status.update({ failing: false, problem: null })
      schedule(Math.min(store.outbox.msUntilDue() + pause(), WHILE_IDLE_MS))
    } catch (problem) {
      failures += 1
      status.update({ failing: true, problem })
      schedule(retryDelay(failures))
    }
    return failures === 0
  }

  /** Resolves to whether a sync that began after this call went through. */
  function syncNow () {
    queued ??= running.then(attempt)
    running = queued
    return queued
  }

  const stopListening = store.outbox.onCommit(() => schedule(pause()))
  syncNow()

  return {
    status,
    syncNow,
    stop () {
      isStopped = true
      clearTimeout(timer)
      stopListening()
    }
  }
}
