import { bigint, integer, text, uuid } from 'drizzle-orm/pg-core'

/** What sync keeps in the row of whoever owns records. A push holds that row's lock, so these follow commit order. */
export const syncColumns = () => ({
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  syncCounter: bigint('sync_counter', { mode: 'number' }).notNull().default(0),
  // The mark of the latest push.
  syncMark: text('sync_mark'),
  recordCount: integer('record_count').notNull().default(0),
  // Null until the next push counts them.
  recordBytes: bigint('record_bytes', { mode: 'number' })
})
