import { rowOf, rowsOf, run, sql } from '../../db/statements.js'
import { startOf } from '../forum/columns.js'
import { describeAuthor, excerptOf, targetOf } from '../forum/describe.js'
import { LARGEST_POSITION, PAGE_AND_ONE, isPosition, pageOf, readCursor } from '../paging.js'
import { announce } from '../realtime/events.js'

/** The actions that their member is told about. */
const TOLD = ['uphold', 'hide', 'suspend', 'hold', 'review']

/** No moderator did these: a post was held for its words, or hidden by reports. They are notices only, and not in the log. */
const IS_AUTOMATIC = sql`a.action in ('hold', 'review')`

/** Action `a` has been neither undone nor replaced. */
export const STILL_STANDS = sql`(a.undone_at is null and not exists (
  select from moderation_actions later where later.subject = a.subject and later.id > a.id and later.undone_at is null))`

const waitingNotices = user =>
  sql`a.member_id = ${user.id} and a.action = any(${TOLD}::text[]) and not a.notice_dismissed and ${STILL_STANDS}`

/** Resolves to the action's id. `before` is what undoing it needs. */
export async function logAction (tx, moderator, { action, subject, post, reason, before }) {
  const { id } = await rowOf(tx, sql`
    insert into moderation_actions (action, subject, moderator_id, member_id, post_id, reason, before)
    values (${action}, ${subject}, ${moderator?.id}, ${post?.author_id}, ${post?.id}, ${reason},
      ${JSON.stringify(before)}::text::jsonb)
    returning id`)
  if (post?.author_id) await announceNotices(tx, post.author_id, TOLD.includes(action) ? 'created' : 'changed')
  return id
}

export const announceNotices = (tx, userId, change = 'changed') => announce(tx, { userId }, { event: `notice.${change}` })

/** Tells an author that their post waits for a moderator. `action` is "hold" or "review". */
export const tellOfReview = (tx, action, post) => logAction(tx, null, { action, subject: `post:${post.id}`, post })

/** These posts no longer wait, because they were decided or deleted. */
export async function closeReviewNotices (tx, postIds) {
  const closed = await rowsOf(tx, sql`
    update moderation_actions a set notice_dismissed = true
    where a.subject = any(${postIds.map(id => `post:${id}`)}::text[]) and ${IS_AUTOMATIC} and not a.notice_dismissed
      and a.member_id is not null
    returning a.member_id`)
  for (const notice of closed) await announceNotices(tx, notice.member_id)
}

const describeNotice = row => ({
  id: row.id,
  action: row.action,
  reason: row.reason,
  ...(row.post_id ? targetOf({ id: row.post_id, number: row.number }) : { targetType: null, targetId: null }),
  threadId: row.thread_id,
  excerpt: row.opening ? excerptOf(row.opening) : null,
  createdAt: row.created_at
})

const describeAction = row => ({
  ...describeNotice(row),
  moderator: row.moderator_name && describeAuthor(row.moderator_name, row.moderator_avatar),
  member: row.member_name && describeAuthor(row.member_name, row.member_avatar),
  undoneAt: row.undone_at,
  canUndo: row.can_undo
})

async function listActions (db, condition, cursor, describe) {
  const [before = LARGEST_POSITION] = readCursor(cursor, isPosition)
  const rows = await rowsOf(db, sql`
    select a.id, a.action, a.reason, a.post_id, a.created_at, a.undone_at,
      a.before is not null and ${STILL_STANDS} as can_undo,
      p.number, p.thread_id, ${startOf(sql`coalesce(p.title, p.body)`)} as opening,
      moderator.pseudonym as moderator_name, moderator.avatar_key as moderator_avatar,
      member.pseudonym as member_name, member.avatar_key as member_avatar
    from moderation_actions a left join forum_posts p on p.id = a.post_id
      left join forum_profiles moderator on moderator.user_id = a.moderator_id
      left join forum_profiles member on member.user_id = a.member_id
    where ${condition} and a.id < ${before} order by a.id desc limit ${PAGE_AND_ONE}`)
  return pageOf(rows, describe, row => [row.id])
}

export const listLog = (db, cursor) => listActions(db, sql`not ${IS_AUTOMATIC}`, cursor, describeAction)

export const listNotices = (db, user, cursor) => listActions(db, waitingNotices(user), cursor, describeNotice)

export const countNotices = async (db, user) =>
  (await rowOf(db, sql`select count(*)::int from moderation_actions a where ${waitingNotices(user)}`)).count

export const dismissNotice = (db, user, id) =>
  run(db, sql`update moderation_actions set notice_dismissed = true where id = ${id} and member_id = ${user.id}`)
