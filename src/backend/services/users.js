import { setImmediate as nextTurn } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import { prepared } from '../db/prepared.js'
import { users } from '../db/schema/users.js'

/** The display name of an account whose Google name is not known. */
export const UNNAMED = 'Borrower'

const selectUsers = prepared('users_by_id', db => db.select().from(users).where(sql`${users.id} = any(${sql.placeholder('ids')}::uuid[])`))

const waitingLookups = new WeakMap()

function startLookup (db) {
  const ids = []
  const rows = nextTurn().then(() => {
    waitingLookups.delete(db)
    return selectUsers(db, { ids })
  })
  waitingLookups.set(db, { ids, rows })
  return { ids, rows }
}

/** Requests that arrive together share one query. It starts after they all arrived, so no row is stale. */
export async function findUser (db, id) {
  const { ids, rows } = waitingLookups.get(db) ?? startLookup(db)
  ids.push(id)
  return (await rows).find(user => user.id === id)
}

/** The account of a confirmed identity, made on its first sign-in. */
export async function findOrCreateUser (db, identity) {
  const [user] = await db.insert(users).values(identity)
    .onConflictDoUpdate({ target: users.googleSubject, set: { displayName: identity.displayName } })
    .returning()
  return user
}

/** What a user is told about their own account. */
export const describeUser = ({ id, googleSubject, displayName, isModerator, deletionRequestedAt }) =>
  ({ id, googleSubject, displayName, isModerator, deletionRequestedAt })
