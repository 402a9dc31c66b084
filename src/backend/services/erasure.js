import { and, eq, lte, sql } from 'drizzle-orm'
import { erasedAccounts } from '../db/schema/accountEndings.js'
import { forumProfiles } from '../db/schema/forum.js'
import { users } from '../db/schema/users.js'
import { leaveHousehold } from './household/endings.js'
import { A_YEAR_FROM_NOW, keepSuspension } from './lastingSuspensions.js'

// Erasure is promised within 30 days. The last day is slack for a server that was down.
export const DAYS_TO_CANCEL = 29

/** Ends every sign-in too. Asking again does not put the erasure off. */
export async function requestDeletion (db, userId) {
  const [user] = await db.update(users)
    .set({
      deletionRequestedAt: sql`coalesce(${users.deletionRequestedAt}, now())`,
      signInVersion: sql`${users.signInVersion} + 1`
    })
    .where(eq(users.id, userId))
    .returning()
  return user
}

export async function cancelDeletion (db, userId) {
  const [user] = await db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId)).returning()
  return user
}

/** Foreign keys do the rest: what is personal goes with the user's row, and posts lose their author. */
async function erase (tx, tokenSecret, { id, googleSubject, suspendedUntil }) {
  const [profile] = await tx.select().from(forumProfiles).where(eq(forumProfiles.userId, id))
  const suspensionEnd = profile?.suspensionReason ? A_YEAR_FROM_NOW : suspendedUntil
  if (suspensionEnd) await keepSuspension(tx, tokenSecret, googleSubject, suspensionEnd)
  await tx.insert(erasedAccounts).values({ id }).onConflictDoNothing()
  await tx.delete(users).where(eq(users.id, id))
}

export async function eraseDueAccounts (db, tokenSecret) {
  const isDue = lte(users.deletionRequestedAt, sql`now() - make_interval(days => ${DAYS_TO_CANCEL})`)
  for (const { id } of await db.select({ id: users.id }).from(users).where(isDue)) {
    // Apart from the rest, since a household's lock is always taken before a user's.
    await leaveHousehold(db, id)
    await db.transaction(async tx => {
      const [user] = await tx.select().from(users).where(and(eq(users.id, id), isDue)).for('update')
      if (user) await erase(tx, tokenSecret, user)
    })
  }
}

export const wasErased = async (db, userId) => await db.$count(erasedAccounts, eq(erasedAccounts.id, userId)) > 0
