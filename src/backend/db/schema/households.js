import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { marksTable, recordsTable } from './records.js'
import { syncColumns } from './syncColumns.js'
import { ownedBy } from './users.js'

export const households = pgTable('households', {
  id: uuid('id').primaryKey().defaultRandom(),
  payCycles: jsonb('pay_cycles').notNull(),
  code: text('code').unique(),
  codeExpiresAt: instant('code_expires_at'),
  ...syncColumns()
})

const ofHousehold = onDelete => uuid('household_id').references(() => households.id, { onDelete })

// An ended row outlives its household, so that restoring a backup cannot bring the member back.
export const householdMembers = pgTable('household_members', {
  id: uuid('id').primaryKey().defaultRandom(),
  householdId: ofHousehold('set null'),
  userId: ownedBy('user_id').notNull(),
  name: text('name').notNull(),
  status: text('status', { enum: ['waiting', 'active', 'ended'] }).notNull(),
  counts: text('counts', { enum: ['all', 'own'] }).notNull(),
  countsFrom: text('counts_from'),
  joinedAt: instant('joined_at'),
  // The member was given their copies of everything up to the end, so their phones need add only what they had not sent.
  isHandedOver: boolean('is_handed_over').notNull().default(false)
}, table => [
  uniqueIndex('household_members_one_at_a_time').on(table.userId).where(sql`${table.status} <> 'ended'`),
  index('household_members_by_user').on(table.userId),
  index('household_members_by_household').on(table.householdId)
])

export const householdCodeTries = pgTable('household_code_tries', {
  userId: ownedBy('user_id').primaryKey(),
  count: integer('count').notNull().default(1),
  since: instant('since').notNull().defaultNow()
})

export const householdRecords = recordsTable('household_records', ofHousehold('cascade'))
export const householdSyncMarks = marksTable('household_sync_marks', ofHousehold('cascade'))
