import { openAccountStorage } from '../platform/accountStorage'
import { newId } from '../platform/ids'
import { eraseSavedPdfs } from '../platform/letterPdf'
import { eraseSavedFiles } from '../platform/saveFile'
import { readSecret, watchSecret, writeSecret } from '../platform/secrets'
import { serverUrl } from '../platform/serverAddress'
import { createApiClient } from './apiClient.js'
import { openLock } from './lock/lock.js'
import { openRecordStore } from './store/recordStore.js'
import { startSyncLoop } from './sync/syncLoop.js'

/** A name for something kept on this phone that belongs to this server alone. Secure storage allows few characters. */
export const keyOnThisServer = (...parts) => ['ahon', serverUrl, ...parts].join('.').replace(/[^\w.-]/g, '_')

const accountKeyOf = userId => keyOnThisServer('account', userId)
const lockKeyOf = userId => keyOnThisServer('lock', userId)

function lockStorage (userId) {
  const key = lockKeyOf(userId)
  return { read: () => readSecret(key), write: value => writeSecret(key, value), watch: listener => watchSecret(key, listener) }
}

/** Everything that belongs to one signed-in account: its records, its lock, its calls and their sync. */
export async function openAccount ({ userId, getToken, onTokenRejected }) {
  const storage = openAccountStorage(accountKeyOf(userId))
  const store = await openRecordStore({ storage, newId })
  const lock = await openLock({ storage: lockStorage(userId), newId })
  const api = createApiClient({ serverUrl, getToken, onTokenRejected })
  const sync = startSyncLoop({ store, api, exclusively: storage.exclusively })

  async function close () {
    sync.stop()
    lock.close()
    await store.close()
  }

  return { userId, store, lock, api, sync, close }
}

export const hasLock = async userId => Boolean(await lockStorage(userId).read())
export const eraseLock = userId => lockStorage(userId).write(null)

export async function moveLock (fromUserId, toUserId) {
  const settings = await lockStorage(fromUserId).read()
  if (!settings) return
  await lockStorage(toUserId).write(settings)
  await eraseLock(fromUserId)
}

/** Calls `task` with the records that this phone holds for an account that is not signed in. */
export async function withStoreOnPhone (userId, task) {
  const store = await openRecordStore({ storage: openAccountStorage(accountKeyOf(userId)), newId })
  try {
    return await task(store)
  } finally {
    await store.close()
  }
}

export async function eraseRecordsFromPhone (userId) {
  const storage = openAccountStorage(accountKeyOf(userId))
  await storage.erase()
  storage.close()
  eraseSavedPdfs(userId)
  eraseSavedFiles()
}
