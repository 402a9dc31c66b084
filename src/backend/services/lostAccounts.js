import { DAY_MS } from '../../shared/calendar.js'
import { installation } from '../db/schema/installation.js'
import { users } from '../db/schema/users.js'
import { DAYS_TO_CANCEL, wasErased } from './erasure.js'
import { UNNAMED, findUser } from './users.js'

/**
 * A restored backup lacks the accounts made after it. Signing in afresh would give such a user a new id, and
 * strand the records that their phone holds under the old one. So a token from before the restore reopens its
 * account, provided that the account is too young to have been erased.
 */
export async function reopenLostAccount (db, { sub: id, iat: issuedAtSeconds, version, account }) {
  if (!account) return undefined
  const [{ restoredAt }] = await db.select().from(installation)
  const createdAt = new Date(account.createdAt)
  const predatesRestore = restoredAt !== null && issuedAtSeconds * 1000 <= restoredAt
  const couldHaveBeenErased = Date.now() - createdAt >= DAYS_TO_CANCEL * DAY_MS
  if (!predatesRestore || couldHaveBeenErased || await wasErased(db, id)) return undefined

  await db.insert(users)
    .values({ id, googleSubject: account.googleSubject, displayName: UNNAMED, createdAt, signInVersion: version })
    .onConflictDoNothing()
  return findUser(db, { id })
}
