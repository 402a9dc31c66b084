import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { ownedBy } from './users.js'

/** A phone that signed out, kept until the last of its tokens has lapsed. */
export const endedSignIns = pgTable('ended_sign_ins', {
  userId: ownedBy('user_id').notNull(),
  signInId: text('sign_in_id').notNull(),
  endedAt: instant('ended_at').notNull().defaultNow()
}, table => [primaryKey({ columns: [table.userId, table.signInId] })])

/** The random id of each erased account, kept for good: it tells a phone that its copy may go too. */
export const erasedAccounts = pgTable('erased_accounts', {
  id: uuid('id').primaryKey()
})

/** A suspended member who was erased, known only by a keyed hash of their Google id. */
export const lastingSuspensions = pgTable('lasting_suspensions', {
  subjectHash: text('subject_hash').primaryKey(),
  endsAt: instant('ends_at').notNull()
})
