import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { secrets } from 'expo-secure-store'
import App from '../../../App.jsx'
import { goTo } from '../../../src/frontend/component/Common/navigate.js'
import { keyOnThisServer, openAccount } from '../../../src/frontend/helpers/account.js'
import { newId } from '../../../src/frontend/platform/ids'
import { writeSecret } from '../../../src/frontend/platform/secrets'
import { PROFILE_ID } from '../../../src/shared/profile/records.js'

const USER = { id: 'borrower', googleSubject: 'borrower', displayName: 'Borrower', isModerator: false, deletionRequestedAt: null }
const DAY_SECONDS = 86_400

/** Lets timers, storage and rendering catch up. */
export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms))

export async function open (name, params) {
  act(() => goTo(name, params))
  await settle()
}

export async function press (name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

function answerFrom (answers) {
  return async (url, { method = 'GET', body } = {}) => {
    const answer = answers[`${method} ${new URL(url).pathname}`]
    if (answer === undefined) throw new TypeError('Network request failed')
    const json = typeof answer === 'function' ? answer(body && JSON.parse(body)) : answer
    return { ok: true, status: 200, json: async () => json, text: async () => JSON.stringify(json) }
  }
}

async function storeSignedInAccount (user, changes) {
  const iat = Math.floor(Date.now() / 1000)
  const claims = Buffer.from(JSON.stringify({ iat, exp: iat + 30 * DAY_SECONDS })).toString('base64url')
  await writeSecret(keyOnThisServer('signIn'), { accessToken: `e30.${claims}.unsigned`, user })
  const account = await openAccount({ userId: user.id, getToken () {}, onTokenRejected () {} })
  account.store.commit(changes.map(({ collection, id = newId(), data }) => ({ collection, id, data })))
  await Promise.all([account.close(), jest.advanceTimersByTimeAsync(100)])
}

/**
 * The whole app on a phone that holds `records` and is signed in. The embedded database cannot run under Jest,
 * so the server is unreachable but for `answers`, a stand-in such as `{ 'GET /threads': { items: [] } }`.
 */
export async function renderApp ({ records = [], profile, user, answers = {}, signedIn = true } = {}) {
  secrets.clear()
  await AsyncStorage.clear()
  global.fetch = jest.fn(answerFrom(answers))
  const onboarded = { collection: 'profile', id: PROFILE_ID, data: { onboarded: true, ...profile } }
  if (signedIn) await storeSignedInAccount({ ...USER, ...user }, [onboarded, ...records])
  render(<App />)
  await settle()
  await settle()
}
