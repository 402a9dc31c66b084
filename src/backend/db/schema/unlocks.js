import { isNull } from 'drizzle-orm'
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { ownedBy } from './users.js'

export const unlocks = pgTable('unlocks', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: ownedBy('user_id').notNull(),
  feature: text('feature').notNull(),
  grantedAt: instant('granted_at').notNull().defaultNow(),
  usedAt: instant('used_at')
}, table => [uniqueIndex('unlocks_unspent').on(table.userId, table.feature).where(isNull(table.usedAt))])
