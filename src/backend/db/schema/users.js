import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { syncColumns } from './syncColumns.js'

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  googleSubject: text('google_subject').notNull().unique(),
  displayName: text('display_name').notNull(),
  isModerator: boolean('is_moderator').notNull().default(false),
  deletionRequestedAt: instant('deletion_requested_at'),
  createdAt: instant('created_at').notNull().defaultNow(),
  // A suspension from the forum that has no forum profile to hold it, as when it outlasted an erased account.
  suspendedUntil: instant('suspended_until'),
  // Tokens carry this number, so raising it ends every sign-in.
  signInVersion: integer('sign_in_version').notNull().default(0),
  // Changes whenever what this user is told of a household does. Each sync carries it, which spares phones from asking.
  householdStamp: text('household_stamp'),
  ...syncColumns()
}, table => [index('users_moderators_index').on(table.id).where(sql`is_moderator`)])

/** A column of a row that is erased with this user. */
export const ownedBy = name => uuid(name).references(() => users.id, { onDelete: 'cascade' })

/** A column of a row that outlives this user, without them. */
export const signedBy = name => uuid(name).references(() => users.id, { onDelete: 'set null' })
