// The tokens of sign-ins that have ended on this phone, kept until the server has ended them too.
import { readSecret, writeSecret } from '../platform/secrets'
import { serverUrl } from '../platform/serverAddress'
import { keyOnThisServer } from './account.js'
import { createApiClient } from './apiClient.js'

const KEY = keyOnThisServer('signOuts')

const readUnsent = async () => await readSecret(KEY) ?? []
const writeUnsent = tokens => writeSecret(KEY, tokens.length > 0 ? tokens : null)

export const queueSignOut = async token => writeUnsent([...await readUnsent(), token])

async function send (token) {
  try {
    await createApiClient({ serverUrl, getToken: () => token }).post('/auth/sign-out')
  } catch (error) {
    const hadEnded = error.status === 401
    if (!hadEnded) throw error
  }
}

/** What cannot be sent now waits for the next call. */
export async function sendSignOuts () {
  try {
    for (const token of await readUnsent()) {
      await send(token)
      await writeUnsent((await readUnsent()).filter(other => other !== token))
    }
  } catch {}
}
