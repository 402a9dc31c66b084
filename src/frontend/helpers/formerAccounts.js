// A Google account comes back under a new id when its account was erased, but also when the server has lost it.
// This phone may then hold the only copy of its records, so only the server's word or the user's erases them.
import { moveSavedPdfs } from '../platform/letterPdf'
import { readSecret, writeSecret } from '../platform/secrets'
import { eraseLock, eraseRecordsFromPhone, hasLock, keyOnThisServer, moveLock, withStoreOnPhone } from './account.js'
import { endMembership } from './household/leaving.js'

const lastIdKey = user => keyOnThisServer('userId', user.googleSubject)
const formerIdsKey = user => keyOnThisServer('formerIds', user.googleSubject)

/** The user's earlier ids under which this phone still holds records. */
export const readFormerIds = async user => await readSecret(formerIdsKey(user)) ?? []
const writeFormerIds = (user, ids) => writeSecret(formerIdsKey(user), ids.length > 0 ? ids : null)

const mayHoldRecords = userId => withStoreOnPhone(userId, store => !store.isEmpty()).catch(() => true)

/** Called at each sign-in, before the account opens. `api` carries its new token. */
export async function settleFormerAccounts (user, api) {
  const ids = new Set([await readSecret(lastIdKey(user)), ...await readFormerIds(user)])
  const kept = []
  for (const id of [...ids].filter(id => id && id !== user.id)) {
    const { erased } = await api.get(`/account/former/${id}`)
    if (erased) {
      await eraseRecordsFromPhone(id)
      await eraseLock(id)
      continue
    }
    // Otherwise a new id would be a way past the PIN.
    await moveLock(id, user.id)
    if (await mayHoldRecords(id)) kept.push(id)
  }
  await writeFormerIds(user, kept)
  await writeSecret(lastIdKey(user), user.id)
}

export async function eraseFormerRecords (user) {
  for (const id of await readFormerIds(user)) await eraseRecordsFromPhone(id)
  await writeFormerIds(user, [])
}

/** Adds the former records to `store` as changes to send. Their old copy goes only once the new one is stored. */
export async function carryFormerRecordsOver (user, store) {
  for (const id of await readFormerIds(user)) {
    await withStoreOnPhone(id, async former => {
      // Its household's records must not reach whichever household this account is in.
      await endMembership(former, { isHandedOver: false })
      await store.absorb(former)
    })
    await moveSavedPdfs(id, user.id)
  }
  await eraseFormerRecords(user)
}

/** Everything of this user but the PIN: anyone could otherwise tap the phone's Google account and read it all. */
export async function removeUserFromPhone (user) {
  await eraseRecordsFromPhone(user.id)
  await eraseFormerRecords(user)
  if (!await hasLock(user.id)) await writeSecret(lastIdKey(user), null)
}
