import { getTableColumns, sql } from 'drizzle-orm'
import { prepared } from '../db/prepared.js'
import { users } from '../db/schema/users.js'
import { sharedRead } from '../db/sharedRead.js'

/** The display name of an account whose Google name is not known. */
export const UNNAMED = 'Borrower'

const endedSignInIds = sql`array(
  select sign_in_id from ended_sign_ins where user_id = users.id and sign_in_id = any(${sql.placeholder('signInIds')}::text[]))`

const selectUsers = prepared('users_by_id', db => db.select({ ...getTableColumns(users), endedSignInIds })
  .from(users)
  .where(sql`${users.id} = any(${sql.placeholder('ids')}::uuid[])`))

/** For `{ id, signInId }`, the user's row, whose `endedSignInIds` includes `signInId` if that phone has signed out. */
export const findUser = sharedRead(async (db, wanted) => {
  const ids = wanted.map(({ id }) => id)
  const rows = await selectUsers(db, { ids, signInIds: wanted.flatMap(({ signInId }) => signInId ?? []) })
  return ids.map(id => rows.find(user => user.id === id))
})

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
