import { pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'

export const lenders = pgTable('lenders', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  companyKey: text('company_key').notNull().unique(),
  searchKeys: text('search_keys').array().notNull(),
  aliases: text('aliases').array().notNull(),
  registrationStatus: text('registration_status').notNull(),
  registrationNote: text('registration_note').notNull(),
  links: text('links').array().notNull(),
  redFlags: text('red_flags').array().notNull(),
  signal: text('signal').notNull(),
  checkedOn: text('checked_on'),
  // Who wrote it last: "starting", "import" or "moderator". Neither of the first two changes another's entry.
  source: text('source').notNull(),
  updatedAt: instant('updated_at').notNull().defaultNow(),
  // A removed entry keeps its row, so that a restart or an import does not bring it back.
  removedAt: instant('removed_at')
})
