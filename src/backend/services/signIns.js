import { createSecretKey } from 'node:crypto'
import jwt from 'jsonwebtoken'
import { reopenLostAccount } from './lostAccounts.js'
import { findUser } from './users.js'

// Long enough for someone who is without signal for weeks.
const ACCESS = { audience: 'api', expiresIn: '30d' }
// Short, because it travels in an address, and proxies log those.
const SOCKET = { audience: 'ws', expiresIn: '60s' }

/** Issues this server's tokens, and finds the user whose sign-in a token still proves. */
export function createSignIns (db, tokenSecret) {
  // Given a string, jsonwebtoken would try to parse it as a public key on every request.
  const key = createSecretKey(Buffer.from(tokenSecret))

  const issue = (user, kind, account) => jwt.sign({ version: user.signInVersion, account }, key, { subject: user.id, ...kind })

  function readClaims (token, audience) {
    try {
      return jwt.verify(token, key, { algorithms: ['HS256'], audience })
    } catch {
      return undefined
    }
  }

  async function userOf (token, audience) {
    const claims = readClaims(token, audience)
    if (!claims) return undefined
    const user = await findUser(db, claims.sub) ?? await reopenLostAccount(db, claims)
    return user?.signInVersion === claims.version ? user : undefined
  }

  return {
    issueAccessToken: user => issue(user, ACCESS, { googleSubject: user.googleSubject, createdAt: user.createdAt }),
    issueSocketToken: user => issue(user, SOCKET),
    userOfAccessToken: token => userOf(token, ACCESS.audience),
    userOfSocketToken: token => userOf(token, [SOCKET.audience, ACCESS.audience])
  }
}
