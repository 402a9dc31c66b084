import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { forumPosts } from './forum.js'
import { ownedBy, signedBy } from './users.js'

/** It holds words of both the reporter and the author, so it is erased with either. The post stays in the queue. */
export const forumReports = pgTable('forum_reports', {
  postId: text('post_id').notNull().references(() => forumPosts.id),
  revision: integer('revision').notNull(),
  reporterId: ownedBy('reporter_id').notNull(),
  authorId: ownedBy('author_id'),
  reason: text('reason').notNull(),
  title: text('title'),
  body: text('body').notNull(),
  status: text('status').notNull().default('open'),
  // "post" or "reporter", when one of them keeps this report from counting towards hiding.
  uncountedFor: text('uncounted_for'),
  helpedHideAt: instant('helped_hide_at'),
  decisionId: integer('decision_id'),
  createdAt: instant('created_at').notNull().defaultNow()
}, table => [
  primaryKey({ columns: [table.postId, table.revision, table.reporterId] }),
  index().on(table.reporterId, table.createdAt),
  index().on(table.authorId)
])

export const moderationActions = pgTable('moderation_actions', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  action: text('action').notNull(),
  // What it changed, such as one post's visibility. A later action on the same subject replaces it.
  subject: text('subject').notNull(),
  moderatorId: signedBy('moderator_id'),
  memberId: ownedBy('member_id'),
  postId: text('post_id').references(() => forumPosts.id),
  reason: text('reason'),
  // What undoing puts back, or null when it cannot be undone.
  before: jsonb('before'),
  noticeDismissed: boolean('notice_dismissed').notNull().default(false),
  createdAt: instant('created_at').notNull().defaultNow(),
  undoneAt: instant('undone_at'),
  undoneBy: signedBy('undone_by')
}, table => [index().on(table.subject, table.id), index().on(table.memberId, table.id)])
