import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, primaryKey, text, timestamp, unique } from 'drizzle-orm/pg-core'
import { instant } from './columns.js'
import { lenders } from './lenders.js'
import { ownedBy, signedBy } from './users.js'

export const forumProfiles = pgTable('forum_profiles', {
  userId: ownedBy('user_id').primaryKey(),
  pseudonym: text('pseudonym').notNull(),
  pseudonymKey: text('pseudonym_key').notNull().unique(),
  avatarKey: text('avatar_key').notNull(),
  suspensionReason: text('suspension_reason'),
  createdAt: instant('created_at').notNull().defaultNow()
})

/** A name that its member gave up. Nobody else can take it for a while, and so pass for them. */
export const forumFormerNames = pgTable('forum_former_names', {
  pseudonymKey: text('pseudonym_key').primaryKey(),
  userId: ownedBy('user_id').notNull(),
  givenUpAt: instant('given_up_at').notNull().defaultNow()
}, table => [index().on(table.userId)])

/** What orders and counts a thread; its words are in its opening post. Locking this row locks all its posts. */
export const forumThreads = pgTable('forum_threads', {
  seq: integer('seq').primaryKey(),
  activitySeq: integer('activity_seq').notNull(),
  category: text('category').notNull(),
  lenderId: text('lender_id').references(() => lenders.id),
  replyCount: integer('reply_count').notNull().default(0),
  lastNumber: integer('last_number').notNull().default(0),
  pinned: boolean('pinned').notNull().default(false),
  locked: boolean('locked').notNull().default(false),
  acceptedReplyId: text('accepted_reply_id'),
  lastActivityAt: instant('last_activity_at').notNull().defaultNow()
}, table => [
  index().on(table.activitySeq),
  index().on(table.category, table.activitySeq),
  index().on(table.category, table.seq),
  index().on(table.lenderId, table.activitySeq).where(sql`lender_id is not null`),
  index('forum_threads_unanswered_index').on(table.seq).where(sql`reply_count = 0`),
  index('forum_threads_pinned_index').on(table.seq).where(sql`pinned`)
])

// Every search reads a GIN index's list of pending entries from end to end, so it is kept short (in kB).
// The text is also indexed without its spaces, so that "homecredit" finds "home credit".
const trigramIndex = column => index(`forum_posts_${column.name}_spellings_index`)
  .using('gin', sql`(replace(${column}, ' ', '') || ${column}) gin_trgm_ops`)
  .with({ gin_pending_list_limit: 1024 })

/** Opening posts (number 0, whose id is the thread's) and replies. */
export const forumPosts = pgTable('forum_posts', {
  id: text('id').primaryKey(),
  // Numbers all posts in the order written. A thread takes the numbers of its first and latest, and lists are paged by them.
  seq: integer('seq').generatedByDefaultAsIdentity({ name: 'forum_post_order' }),
  threadId: text('thread_id').notNull(),
  threadSeq: integer('thread_seq').notNull().references(() => forumThreads.seq),
  number: integer('number').notNull(),
  authorId: signedBy('author_id'),
  // "visible", "under_review", "removed" or "deleted". A deleted post has lost its text and never comes back.
  status: text('status').notNull().default('visible'),
  createdAt: instant('created_at').notNull().defaultNow(),
  editedAt: instant('edited_at'),
  revision: integer('revision').notNull().default(0),
  // The revision that a moderator found acceptable, which reports cannot hide again.
  clearedRevision: integer('cleared_revision'),
  // Set while the post waits in the moderators' queue.
  reportedAt: timestamp('reported_at', { withTimezone: true, precision: 3 }),
  // "offer" or "link", when the text itself sent the post to the queue.
  flaggedFor: text('flagged_for'),
  decisionId: integer('decision_id'),
  hiddenReason: text('hidden_reason'),
  quoteId: text('quote_id'),
  helpCard: boolean('help_card').notNull().default(false),
  title: text('title'),
  body: text('body').notNull(),
  titleWords: text('title_words'),
  words: text('words').notNull()
}, table => [
  unique().on(table.threadSeq, table.number),
  index().on(table.authorId, table.createdAt),
  // These two tell whether an author is new without reading any post.
  index('forum_posts_visible_index').on(table.authorId, table.createdAt, table.threadSeq).where(sql`status = 'visible'`),
  index('forum_posts_hidden_openings_index').on(table.threadSeq).where(sql`number = 0 and status <> 'visible'`),
  index().on(table.reportedAt, table.seq).where(sql`reported_at is not null`),
  trigramIndex(table.words),
  trigramIndex(table.titleWords).where(sql`number = 0`)
])

/** A thread that a member wrote, answered or saved. What else they read is not recorded. */
export const forumFollows = pgTable('forum_follows', {
  userId: ownedBy('user_id').notNull(),
  threadSeq: integer('thread_seq').notNull().references(() => forumThreads.seq),
  posted: boolean('posted').notNull().default(false),
  saved: boolean('saved').notNull().default(false),
  lastRead: integer('last_read').notNull()
}, table => [primaryKey({ columns: [table.userId, table.threadSeq] }), index().on(table.threadSeq)])

export const forumHelped = pgTable('forum_helped', {
  postId: text('post_id').notNull().references(() => forumPosts.id),
  userId: ownedBy('user_id').notNull()
}, table => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)])

export const forumBlocks = pgTable('forum_blocks', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  userId: ownedBy('user_id').notNull(),
  blockedId: ownedBy('blocked_id').notNull()
}, table => [unique().on(table.userId, table.blockedId), index().on(table.blockedId)])
