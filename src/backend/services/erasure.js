import { and, eq, gt, lt, lte, sql } from 'drizzle-orm'
import { users } from '../db/schema/users.js'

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
export async function eraseDueAccounts (db) {
  await db.delete(users).where(lte(users.deletionRequestedAt, sql`now() - make_interval(days => ${DAYS_TO_CANCEL})`))
}

/**
 * Runs `goBackInTime`, which takes back neither a request to be erased nor its cancelling, and revives no ended sign-in.
 * Each request raises the sign-in version and a cancelling follows its request, which tells the later of two states.
 */
export async function keepingDeletionRequests (tx, goBackInTime) {
  const everAsked = await tx.select().from(users).where(gt(users.signInVersion, 0))
  await goBackInTime()
  for (const { id, googleSubject, displayName, createdAt, deletionRequestedAt, signInVersion } of everAsked) {
    const isEarlier = (deletionRequestedAt ? lt : lte)(users.signInVersion, signInVersion)
    await tx.insert(users).values({ id, googleSubject, displayName, createdAt }).onConflictDoNothing()
    await tx.update(users).set({ deletionRequestedAt, signInVersion }).where(and(eq(users.id, id), isEarlier))
  }
}
