import { jwtDecode } from 'jwt-decode'
import { forgetOpenPage } from '../platform/addressBar'
import { readSecret, watchSecret, writeSecret } from '../platform/secrets'
import { serverUrl } from '../platform/serverAddress'
import { eraseLock, eraseRecordsFromPhone, hasLock, keyOnThisServer, openAccount } from './account.js'
import { ApiError, createApiClient } from './apiClient.js'
import { createObservable } from './observable.js'

const SIGN_IN_KEY = keyOnThisServer('signIn')
const SIGN_IN_ENDED = 'Your sign-in has ended. Your records are still on this phone. Sign in again to open them.'
const DELETION_REQUESTED = 'Your account will be deleted, and its records are off this phone. To change your mind, sign in again soon.'

/** The calls that need no sign-in. */
export const publicApi = createApiClient({ serverUrl })

function isPastHalfLife (accessToken, now) {
  const { iat, exp } = jwtDecode(accessToken)
  return now / 1000 > (iat + exp) / 2
}

/** A Google account that comes back under a new id was erased on the server, so what this phone kept of it goes too. */
async function eraseFormerSelf ({ id, googleSubject }) {
  const key = keyOnThisServer('userId', googleSubject)
  const formerId = await readSecret(key)
  if (formerId && formerId !== id) {
    await eraseRecordsFromPhone(formerId)
    await eraseLock(formerId)
  }
  await writeSecret(key, id)
}

/** Who is signed in on this phone. Only the server ends a sign-in: a token that lapses offline locks nobody out. */
export function createSession () {
  const state = createObservable({ status: 'loading', user: null, account: null, notice: null, cannotOpen: false })
  let credentials = null
  let lastStep = Promise.resolve()

  async function switchAccount (next, notice) {
    const { account: former } = state.get()
    if (next && former?.userId === next.user.id) return state.update({ user: next.user })

    state.update({ status: next ? 'loading' : 'signedOut', user: null, account: null, notice, cannotOpen: false })
    if (former) await former.close().then(forgetOpenPage)
    if (!next) return
    const account = await openAccount({
      userId: next.user.id,
      // A call still under way after a switch must not carry the next account's token.
      getToken: () => (credentials?.user.id === next.user.id ? credentials.accessToken : undefined),
      onTokenRejected: token => token === credentials?.accessToken && keep(null, SIGN_IN_ENDED)
    })
    state.update({ status: 'signedIn', user: next.user, account })
  }

  function follow (next, notice = null) {
    credentials = next
    lastStep = lastStep.then(() => switchAccount(next, notice)).catch(() => state.update({ cannotOpen: true }))
    return lastStep
  }

  async function keep (next, notice) {
    await Promise.all([follow(next, notice), writeSecret(SIGN_IN_KEY, next)])
  }

  /** Brings the user's role up to date, and renews the token well before it lapses. A failure waits for the next time. */
  async function refresh () {
    const { account } = state.get()
    const held = credentials
    if (!account || !held) return
    try {
      const fresh = isPastHalfLife(held.accessToken, account.store.now())
        ? await account.api.post('/auth/renewal')
        : { ...held, user: await account.api.get('/account') }
      if (credentials === held && JSON.stringify(fresh) !== JSON.stringify(held)) await keep(fresh)
    } catch {}
  }

  async function eraseAndSignOut ({ id, googleSubject }) {
    await keep(null, DELETION_REQUESTED)
    await eraseRecordsFromPhone(id)
    // A PIN stays until the server has erased the account: anyone could otherwise sign in here, cancel, and read it all.
    if (!await hasLock(id)) await writeSecret(keyOnThisServer('userId', googleSubject), null)
  }

  const restore = () => readSecret(SIGN_IN_KEY).catch(() => null).then(follow)

  return {
    state,
    refresh,
    restore,
    leaveAndErase: () => eraseAndSignOut(state.get().user),
    followOtherTabs: () => watchSecret(SIGN_IN_KEY, follow),
    signOut: () => keep(null),

    async signIn (idToken) {
      const signedIn = await publicApi.post('/auth/google', { idToken })
      await eraseFormerSelf(signedIn.user)
      await keep(signedIn)
    },

    async requestDeletion () {
      const { account } = state.get()
      // Waiting changes go first, so that cancelling the request brings every record back.
      if (!await account.sync.syncNow()) throw new ApiError()
      await eraseAndSignOut(await account.api.post('/account/deletion'))
    },

    async cancelDeletion () {
      const { account } = state.get()
      const user = await account.api.delete('/account/deletion')
      await keep({ ...credentials, user })
      account.sync.syncNow()
    }
  }
}
