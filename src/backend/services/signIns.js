import { createSecretKey, randomUUID } from 'node:crypto'
import { eq, lte, sql } from 'drizzle-orm'
import jwt from 'jsonwebtoken'
import { endedSignIns } from '../db/schema/accountEndings.js'
import { users } from '../db/schema/users.js'
import { reopenLostAccount } from './lostAccounts.js'
import { announceAccountChange } from './realtime/events.js'
import { findUser } from './users.js'

// Long enough for someone who is without signal for weeks.
const ACCESS_DAYS = 30
const ACCESS = { audience: 'api', expiresIn: `${ACCESS_DAYS}d` }
// Short, because it travels in an address, and proxies log those.
const SOCKET = { audience: 'ws', expiresIn: '60s' }

/**
 * @typedef {object} SignIn What a token proves.
 * @property {object} [user] The user's row as it is now. There is none if the token is bad or its sign-in has ended.
 * @property {string} [signInId] Shared by one phone's token, its renewals and its socket tokens.
 * @property {boolean} [awaitsErasure] The sign-in has ended, and its account is set to be deleted.
 */

/** Issues this server's tokens, and finds the SignIn that one proves. */
export function createSignIns (db, tokenSecret) {
  // Given a string, jsonwebtoken would try to parse it as a public key on every request.
  const key = createSecretKey(Buffer.from(tokenSecret))

  const issue = (user, kind, claims) => jwt.sign({ version: user.signInVersion, ...claims }, key, { subject: user.id, ...kind })

  function readClaims (token, audience) {
    try {
      return jwt.verify(token, key, { algorithms: ['HS256'], audience })
    } catch {
      return undefined
    }
  }

  async function signInOf (token, audience) {
    const claims = readClaims(token, audience)
    if (!claims) return {}
    // A token of release 1.0 has no id, so the second in which it was issued stands for one.
    const signInId = claims.sid ?? String(claims.iat)
    const user = await findUser(db, { id: claims.sub, signInId }) ?? await reopenLostAccount(db, claims)
    if (!user || user.endedSignInIds?.includes(signInId)) return {}
    if (user.signInVersion !== claims.version) return { awaitsErasure: Boolean(user.deletionRequestedAt) }
    return { user, signInId }
  }

  return {
    /** Given a `signInId` it is a renewal, and ends with the token that it follows. */
    issueAccessToken (user, signInId = randomUUID()) {
      return issue(user, ACCESS, { sid: signInId, account: { googleSubject: user.googleSubject, createdAt: user.createdAt } })
    },
    issueSocketToken: (user, signInId) => issue(user, SOCKET, { sid: signInId }),
    signInOfAccessToken: token => signInOf(token, ACCESS.audience),
    signInOfSocketToken: token => signInOf(token, [SOCKET.audience, ACCESS.audience])
  }
}

export async function endSignIn (db, userId, signInId) {
  await db.insert(endedSignIns).values({ userId, signInId }).onConflictDoNothing()
  await announceAccountChange(db, userId)
}

export async function endEverySignIn (db, userId) {
  await db.update(users).set({ signInVersion: sql`${users.signInVersion} + 1` }).where(eq(users.id, userId))
  await announceAccountChange(db, userId)
}

/** An ended sign-in cannot be renewed, so once its last token has lapsed it needs no row. */
export const forgetLapsedSignIns = db =>
  db.delete(endedSignIns).where(lte(endedSignIns.endedAt, sql`now() - make_interval(days => ${ACCESS_DAYS + 1})`))
