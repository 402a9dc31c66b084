import { bigint, boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { ownedBy } from './users.js'

/** Every personal record of every kind. */
export const records = pgTable('records', {
  userId: ownedBy('user_id').notNull(),
  collection: text('collection').notNull(),
  id: text('id').notNull(),
  // The user's sync counter at this row's latest write.
  position: bigint('position', { mode: 'number' }).notNull(),
  updatedAt: text('updated_at').notNull(),
  writeId: text('write_id').notNull(),
  deleted: boolean('deleted').notNull(),
  // JSON as text: jsonb refuses a NUL or half an emoji, and either can be pasted into a note.
  data: text('data').notNull(),
  // "collection/id" of the record whose final deletion takes this one with it. Too seldom read to earn an index.
  parentKey: text('parent_key'),
  // Writes whose stamps were reset for being in the future. A retry of one must not win again.
  resetWriteIds: text('reset_write_ids').array()
}, table => [
  primaryKey({ columns: [table.userId, table.collection, table.id] }),
  index('records_by_position').on(table.userId, table.position)
])
