import { and, eq, isNull, sql } from 'drizzle-orm'
import { unlocks } from '../db/schema/unlocks.js'

const SHOWN = { id: unlocks.id, feature: unlocks.feature, grantedAt: unlocks.grantedAt, usedAt: unlocks.usedAt }
const isUnspent = isNull(unlocks.usedAt)

/** A member holds at most one unspent unlock of a feature, so a retry grants once. */
export async function grantUnlock (db, userId, feature) {
  const [unlock] = await db.insert(unlocks).values({ userId, feature })
    .onConflictDoUpdate({ target: [unlocks.userId, unlocks.feature], targetWhere: isUnspent, set: { feature } })
    .returning(SHOWN)
  return unlock
}

export const listUnspentUnlocks = (db, userId) =>
  db.select(SHOWN).from(unlocks).where(and(eq(unlocks.userId, userId), isUnspent)).orderBy(unlocks.grantedAt)

/** Spending it again changes nothing. Resolves to undefined if the user has no such unlock. */
export async function spendUnlock (db, userId, id) {
  const [unlock] = await db.update(unlocks)
    .set({ usedAt: sql`coalesce(${unlocks.usedAt}, now())` })
    .where(and(eq(unlocks.userId, userId), eq(unlocks.id, id)))
    .returning(SHOWN)
  return unlock
}
