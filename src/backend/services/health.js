import { sql } from 'drizzle-orm'
import { installation } from '../db/schema/installation.js'

const writesUnderWay = new WeakMap()

/**
 * Rejects unless the database takes a write: one that is read-only or out of disk still answers reads.
 * Anyone may ask, so those who ask together share one write.
 */
export function checkWriting (db) {
  if (!writesUnderWay.has(db)) {
    const write = db.update(installation).set({ mode: sql`${installation.mode}` })
    writesUnderWay.set(db, write.execute().finally(() => writesUnderWay.delete(db)))
  }
  return writesUnderWay.get(db)
}
