import { setImmediate as nextTurn } from 'node:timers/promises'
import { getTableColumns, sql } from 'drizzle-orm'
import { prepared } from '../db/prepared.js'
import { users } from '../db/schema/users.js'

/** The display name of an account whose Google name is not known. */
export const UNNAMED = 'Borrower'

const endedSignInIds = sql`array(
  select sign_in_id from ended_sign_ins where user_id = users.id and sign_in_id = any(${sql.placeholder('signInIds')}::text[]))`

const selectUsers = prepared('users_by_id', db => db.select({ ...getTableColumns(users), endedSignInIds })
  .from(users)
  .where(sql`${users.id} = any(${sql.placeholder('ids')}::uuid[])`))

const waitingLookups = new WeakMap()

function startLookup (db) {
  const ids = []
  const signInIds = []
  const rows = nextTurn().then(() => {
    waitingLookups.delete(db)
    return selectUsers(db, { ids, signInIds })
  })
  const lookup = { ids, signInIds, rows }
  waitingLookups.set(db, lookup)
  return lookup
}

/**
 * A user's row, whose `endedSignInIds` includes `signInId` if that phone has signed out.
 * Requests that arrive together share one query. It starts after they all arrived, so no row is stale.
 */
export async function findUser (db, id, signInId) {
  const { ids, signInIds, rows } = waitingLookups.get(db) ?? startLookup(db)
  ids.push(id)
  if (signInId) signInIds.push(signInId)
  return (await rows).find(user => user.id === id)
}

/** The account of a confirmed identity, made on its first sign-in. */
export async function findOrCreateUser (db, identity, suspendedUntil) {
  const [user] = await db.insert(users).values({ ...identity, suspendedUntil })
    .onConflictDoUpdate({ target: users.googleSubject, set: { displayName: identity.displayName, suspendedUntil } })
    .returning()
  return user
}

/** What a user is told about their own account. */
export const describeUser = ({ id, googleSubject, displayName, isModerator, deletionRequestedAt }) =>
  ({ id, googleSubject, displayName, isModerator, deletionRequestedAt })
