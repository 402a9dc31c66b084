import { eq, sql } from 'drizzle-orm'
import { prepared } from '../db/prepared.js'
import { users } from '../db/schema/users.js'

/** The display name of an account whose Google name is not known. */
export const UNNAMED = 'Borrower'

const selectUser = prepared('user_by_id', db => db.select().from(users).where(eq(users.id, sql.placeholder('id'))))

export async function findUser (db, id) {
  const [user] = await selectUser(db, { id })
  return user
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
