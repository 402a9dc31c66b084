import { jwtDecode } from 'jwt-decode'
import { say } from '../../shared/words.js'
import { forgetOpenPage } from '../platform/addressBar'
import { onFreshInstall } from '../platform/installation'
import { readSecret, watchSecret, writeSecret } from '../platform/secrets'
import { serverUrl } from '../platform/serverAddress'
import { keyOnThisServer, openAccount } from './account.js'
import { createApiClient } from './apiClient.js'
import { carryFormerRecordsOver, eraseFormerRecords, readFormerIds, removeUserFromPhone, settleFormerAccounts } from './formerAccounts.js'
import { createObservable } from './observable.js'
import { queueSignOut, sendSignOuts } from './signOuts.js'

const SIGN_IN_KEY = keyOnThisServer('signIn')
const AWAITS_ERASURE = 'server.awaitsErasure'
const NOTICE_IF_NOT_REMOVED = { removed: 'notRemoved', deletionRequested: 'awaitsErasure' }

const MORE_UNSENT = /* i18n */ {
  id: 'session.moreUnsent',
  message: 'Some changes have not reached the server. Read the warning, then ask again.'
}

/**
 * @typedef {object} Credentials What secure storage holds while someone is signed in.
 * @property {string} accessToken
 * @property {object} user As the server last described them.
 * @property {{ unsent: number }} [deletionAsked] Set from just before a request for deletion until its outcome is
 *   known, with how many unsent changes the user agreed to lose.
 */

/** The calls that need no sign-in. */
export const publicApi = createApiClient({ serverUrl })

/** How many changes exist on this phone alone, from a store's status. */
export const countUnsent = ({ waiting, parked }) => waiting + parked

function isPastHalfLife (accessToken, now) {
  const { iat, exp } = jwtDecode(accessToken)
  return now / 1000 > (iat + exp) / 2
}

/** Release 1.0 could store an empty answer in place of the user. The token names them, and a refresh brings the rest. */
function withUser (stored) {
  if (!stored || stored.user?.id) return stored
  const { sub: id, account } = jwtDecode(stored.accessToken)
  return { ...stored, user: { id, googleSubject: account.googleSubject, displayName: '' } }
}

const readCredentials = () => readSecret(SIGN_IN_KEY).then(withUser).catch(() => null)

/**
 * Who is signed in on this phone. Only the server ends a sign-in: a token that lapses offline locks nobody out.
 * The state's `notice` says why nobody is: 'ended', 'endedEverywhere', 'removed', 'notRemoved', 'deletionRequested'
 * or 'awaitsErasure'.
 */
export function createSession () {
  const state = createObservable({ status: 'loading', user: null, account: null, hasFormerRecords: false, notice: null, cannotOpen: false })
  /** @type {Credentials | null} */
  let credentials = null
  let lastStep = Promise.resolve()

  async function switchAccount (next, notice) {
    const { account: former } = state.get()
    if (next && former?.userId === next.user.id) return state.update({ user: next.user })

    state.update({ status: next ? 'loading' : 'signedOut', user: null, account: null, notice, cannotOpen: false })
    if (former) await former.close().then(forgetOpenPage)
    if (!next) return
    const formerIds = await readFormerIds(next.user)
    const account = await openAccount({
      userId: next.user.id,
      // A call still under way after a switch must not carry the next account's token.
      getToken: () => (credentials?.user.id === next.user.id ? credentials.accessToken : undefined),
      onTokenRejected: (token, refusal) => token === credentials?.accessToken && leaveAfterRejection(refusal)
    })
    state.update({ status: 'signedIn', user: next.user, account, hasFormerRecords: formerIds.length > 0 })
  }

  function follow (next, notice = null) {
    credentials = next
    lastStep = lastStep.then(() => switchAccount(next, notice)).catch(() => state.update({ cannotOpen: true }))
    return lastStep
  }

  async function keep (next, notice) {
    await Promise.all([follow(next, notice), writeSecret(SIGN_IN_KEY, next)])
  }

  /** Someone may hand the phone over on reading `notice`, so it is shown only once the records are gone. */
  async function leaveAndRemove (user, notice) {
    await keep(null)
    const isRemoved = await removeUserFromPhone(user).then(() => true, () => false)
    state.update({ notice: isRemoved ? notice : NOTICE_IF_NOT_REMOVED[notice] })
  }

  /** A rejected token erases nothing, unless it shows that this phone's own request for deletion arrived. */
  async function leaveAfterRejection (refusal) {
    if (refusal.code !== AWAITS_ERASURE) return keep(null, 'ended')
    const { user, deletionAsked } = credentials
    await lastStep
    const { account } = state.get()
    if (!account) return
    const losesNothingMore = deletionAsked && countUnsent(account.store.status.get()) <= deletionAsked.unsent
    return losesNothingMore ? leaveAndRemove(user, 'deletionRequested') : keep(null, 'awaitsErasure')
  }

  /**
   * Brings the user's role up to date, and renews the token well before it lapses.
   * Resolves to whether the server answered. A failure waits for the next time.
   */
  async function refresh () {
    const { account } = state.get()
    const held = credentials
    if (!account || !held) return false
    try {
      const fresh = isPastHalfLife(held.accessToken, account.store.now())
        ? await account.api.post('/auth/renewal')
        : { accessToken: held.accessToken, user: await account.api.get('/account') }
      if (credentials === held && JSON.stringify(fresh) !== JSON.stringify(held)) await keep(fresh)
      return true
    } catch {
      return false
    }
  }

  async function dropLeftoverSignIn () {
    const leftover = await readCredentials()
    if (leftover) await queueSignOut(leftover.accessToken)
    await writeSecret(SIGN_IN_KEY, null)
  }

  async function restore () {
    // Storage that will not open is reported when the account is opened.
    await onFreshInstall(dropLeftoverSignIn).catch(() => {})
    sendSignOuts()
    await follow(await readCredentials())
  }

  async function signIn (idToken) {
    const signedIn = await publicApi.post('/auth/google', { idToken })
    await settleFormerAccounts(signedIn.user, createApiClient({ serverUrl, getToken: () => signedIn.accessToken }))
    await keep(signedIn)
  }

  /** Works offline: the server is told once it can be reached. */
  async function signOut ({ removeRecords, notice = removeRecords && 'removed' } = {}) {
    if (!credentials) return
    const { accessToken, user } = credentials
    // A full phone must not keep anyone signed in.
    await queueSignOut(accessToken).catch(() => {})
    await (removeRecords ? leaveAndRemove(user, notice) : keep(null)).finally(() => { sendSignOuts() })
  }

  async function signOutEverywhere () {
    await state.get().account.api.post('/auth/sign-out-everywhere')
    await keep(null, 'endedEverywhere')
  }

  /**
   * `unsent` is how many changes the user was warned that they would lose. If it throws, nothing was deleted.
   * Resolves to 'unsure' when the request may have arrived: the next call to the server then settles it.
   */
  async function requestDeletion ({ unsent }) {
    const { account: { api, store, sync }, user } = state.get()
    // Waiting changes go first, so that cancelling the request brings every record back.
    store.outbox.endUndo()
    if (!await sync.syncNow()) throw sync.status.get().problem
    if (countUnsent(store.status.get()) > unsent) throw new Error(say(MORE_UNSENT))

    await keep({ ...credentials, deletionAsked: { unsent } })
    try {
      await api.post('/account/deletion')
    } catch (failure) {
      const isStillSignedIn = await refresh()
      if (isStillSignedIn) throw failure
      return 'unsure'
    }
    await leaveAndRemove(user, 'deletionRequested')
  }

  async function cancelDeletion () {
    const { account } = state.get()
    const user = await account.api.delete('/account/deletion')
    await keep({ ...credentials, user })
    account.sync.syncNow()
  }

  async function carryOver () {
    const { account, user } = state.get()
    await carryFormerRecordsOver(user, account.store)
    state.update({ hasFormerRecords: false })
    account.sync.syncNow()
  }

  async function discardFormerRecords () {
    await eraseFormerRecords(state.get().user)
    state.update({ hasFormerRecords: false })
  }

  return {
    state,
    refresh,
    restore,
    signIn,
    signOut,
    signOutEverywhere,
    requestDeletion,
    cancelDeletion,
    carryOver,
    discardFormerRecords,
    followOtherTabs: () => watchSecret(SIGN_IN_KEY, next => follow(withUser(next)))
  }
}
