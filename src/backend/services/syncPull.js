import { eq, sql } from 'drizzle-orm'
import { findRowsAfter } from '../db/recordRows.js'
import { users } from '../db/schema/users.js'

const CURSOR = /^(.+):(\d{1,15})$/

/** Voids the sync cursors of the users that match `condition`, or of all. Their phones then push everything again. */
export const startNewEpoch = (db, condition) => db.update(users).set({ syncEpoch: sql`gen_random_uuid()` }).where(condition)

/** The records written since the cursor `since`. A missing, foreign or unreadable cursor means from the start. */
export async function pullRecords (db, user, since = '') {
  const [, epoch, digits] = CURSOR.exec(since) ?? []
  const from = epoch === user.syncEpoch ? Number(digits) : 0

  // The phone has seen writes that are no longer here: someone put back an older copy of the database.
  if (from > user.syncCounter) {
    const [renewed] = await startNewEpoch(db, eq(users.id, user.id)).returning()
    return pullRecords(db, renewed)
  }

  // The user's row is already at hand, so learning that nothing is new takes no query.
  const rows = from === user.syncCounter ? [] : await findRowsAfter(db, user.id, from)
  const reached = rows.at(-1)?.position ?? user.syncCounter
  return {
    records: rows.map(row => row.record),
    cursor: `${user.syncEpoch}:${reached}`,
    more: reached < user.syncCounter,
    epoch: user.syncEpoch
  }
}
