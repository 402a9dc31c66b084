import { OAuth2Client } from 'google-auth-library'
import { Refusal, logFault } from '../errors.js'
import { UNNAMED } from './users.js'

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com']
const KEYS_TIMEOUT_MS = 10_000

const GOOGLE_UNREACHABLE = /* i18n */ {
  id: 'server.googleUnreachable',
  message: 'Google could not be reached. Try again in a moment.'
}
const NOT_CONFIRMED = /* i18n */ {
  id: 'server.googleDidNotConfirm',
  message: 'Google did not confirm this sign-in. Try again.'
}

/** Checks an ID token's signature, issuer, audience and expiry. Only tests give `googleKeysUrl`. */
export function googleIdentity ({ googleClientIds, googleKeysUrl }) {
  const google = new OAuth2Client({
    endpoints: googleKeysUrl && { oauth2FederatedSignonPemCertsUrl: googleKeysUrl },
    transporterOptions: { timeout: KEYS_TIMEOUT_MS }
  })

  // Fetched apart from the check, so that an outage is not reported as a bad token.
  async function signingKeys () {
    try {
      return (await google.getFederatedSignonCertsAsync()).certs
    } catch (error) {
      logFault('Fetching Google\'s keys', error)
      throw new Refusal(503, GOOGLE_UNREACHABLE)
    }
  }

  return async idToken => {
    const keys = await signingKeys()
    try {
      const ticket = await google.verifySignedJwtWithCertsAsync(idToken, keys, googleClientIds, ISSUERS)
      const { sub, name } = ticket.getPayload()
      return { googleSubject: sub, displayName: name ?? UNNAMED }
    } catch {
      throw new Refusal(401, NOT_CONFIRMED)
    }
  }
}
