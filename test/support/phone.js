import { randomUUID } from 'node:crypto'
import { ApiError, createApiClient } from '../../src/frontend/helpers/apiClient.js'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { createPageSizes } from '../../src/frontend/helpers/sync/pageSize.js'
import { syncAccount } from '../../src/frontend/helpers/sync/syncAccount.js'

/** A stand-in for a phone's storage. While `disk.writesLeft` is 0 it refuses, as a full or closed phone does. */
export function createDisk (rows = []) {
  const disk = {
    rows: new Map(rows),
    writesLeft: Infinity,
    open () {
      let isOpen = true
      return {
        load: async () => [...disk.rows.values()],
        async write (writes) {
          if (!isOpen || disk.writesLeft === 0) throw new Error('Storage refused the write.')
          disk.writesLeft -= 1
          for (const { key, text } of writes) {
            if (text === null) disk.rows.delete(key)
            else disk.rows.set(key, text)
          }
        },
        watch () {},
        close () { isOpen = false }
      }
    }
  }
  return disk
}

/** The app's real store, sync and API client on a stand-in disk, as a signed-in `member` of a test server. */
export async function openTestPhone (server, member, { disk = createDisk(), clockErrorMs = 0 } = {}) {
  const api = createApiClient({ serverUrl: server.url, getToken: () => member.token })
  const pageSizes = createPageSizes()
  let storage

  const phone = {
    disk,
    api,

    /** Kills the app, with no chance to finish a write, and opens it again. */
    async restart () {
      storage?.close()
      storage = disk.open()
      phone.store = await openRecordStore({ storage, newId: randomUUID, clock: () => Date.now() + clockErrorMs })
    },

    save: ({ collection, id, data }) => phone.store.commit([{ collection, id, data }]),

    /**
     * A sync after Undo has gone, unless `whileUndoable`.
     * `afterAnswer(method, answer)` runs once the server has answered and before the phone hears it.
     */
    sync ({ afterAnswer, pageSize, whileUndoable = false } = {}) {
      if (!whileUndoable) phone.store.outbox.endUndo()
      const delayed = method => async (...request) => {
        const answer = await api[method](...request)
        await afterAnswer?.(method, answer)
        return answer
      }
      return syncAccount({ store: phone.store, api: { ...api, get: delayed('get'), post: delayed('post') }, pageSizes, mostRecords: pageSize })
    },

    /** A sync whose push reaches the server, but whose answer never comes back. */
    async syncLosingAnswer () {
      const afterAnswer = method => { if (method === 'post') throw new ApiError() }
      await phone.sync({ afterAnswer }).catch(error => { if (!error.unreachable) throw error })
    }
  }
  await phone.restart()
  return phone
}

/** A new account with a phone for each of `optionsList`. */
export async function openTestPhones (server, ...optionsList) {
  const member = await server.signIn(randomUUID().slice(0, 13))
  const phones = await Promise.all(optionsList.map(options => openTestPhone(server, member, options)))
  return Object.assign(phones, { member })
}

/** Syncs the phones in turn until each has heard from every other. */
export async function syncAll (phones) {
  for (const phone of [...phones, ...phones]) await phone.sync()
}
