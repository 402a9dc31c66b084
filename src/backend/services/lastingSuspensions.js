// Deleting the account is no way out of a suspension. What is left of the member is one hash, whose key is a
// setting: in public mode, a copy of the database alone does not tell whose it is.
import { createHmac } from 'node:crypto'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { lastingSuspensions } from '../db/schema/accountEndings.js'

export const A_YEAR_FROM_NOW = sql`now() + interval '1 year'`

const hashOf = (tokenSecret, googleSubject) => createHmac('sha256', tokenSecret).update(`suspension:${googleSubject}`).digest('hex')

export const keepSuspension = (tx, tokenSecret, googleSubject, endsAt) => tx.insert(lastingSuspensions)
  .values({ subjectHash: hashOf(tokenSecret, googleSubject), endsAt })
  .onConflictDoUpdate({ target: lastingSuspensions.subjectHash, set: { endsAt } })

/** When the suspension that this Google account left behind ends, or undefined if it left none. */
export async function findSuspensionEnd (db, tokenSecret, googleSubject) {
  const [row] = await db.select().from(lastingSuspensions).where(and(
    eq(lastingSuspensions.subjectHash, hashOf(tokenSecret, googleSubject)),
    gt(lastingSuspensions.endsAt, sql`now()`)
  ))
  return row?.endsAt
}

export const forgetServedSuspensions = db => db.delete(lastingSuspensions).where(lte(lastingSuspensions.endsAt, sql`now()`))
