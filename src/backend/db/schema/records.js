import { bigint, boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { ownedBy } from './users.js'

/** A table for one scope's records of every kind. `owner` is the column that says whose they are. */
export const recordsTable = (name, owner) => pgTable(name, {
  ownerId: owner.notNull(),
  collection: text('collection').notNull(),
  id: text('id').notNull(),
  // The owner's sync counter at this row's latest write.
  position: bigint('position', { mode: 'number' }).notNull(),
  updatedAt: text('updated_at').notNull(),
  writeId: text('write_id').notNull(),
  deleted: boolean('deleted').notNull(),
  // JSON as text: jsonb refuses a NUL or half an emoji, and either can be pasted into a note.
  data: text('data').notNull(),
  // JSON: which write each field comes from. Null for a whole record.
  versions: text('versions'),
  // "collection/id" of the record whose final deletion takes this one with it. Too seldom read to earn an index.
  parentKey: text('parent_key'),
  // Writes whose stamps were reset for being in the future. A retry of one must not win again.
  resetWriteIds: text('reset_write_ids').array()
}, table => [
  primaryKey({ columns: [table.ownerId, table.collection, table.id] }),
  index(`${name}_by_position`).on(table.ownerId, table.position)
])

/** A table with a random mark for each push. A database that lost a push lacks its mark, whatever was written since. */
export const marksTable = (name, owner) => pgTable(name, {
  ownerId: owner.notNull(),
  // The owner's sync counter after the push.
  position: bigint('position', { mode: 'number' }).notNull(),
  mark: text('mark').notNull()
}, table => [primaryKey({ columns: [table.ownerId, table.position] })])

export const records = recordsTable('records', ownedBy('user_id'))
export const syncMarks = marksTable('sync_marks', ownedBy('user_id'))
