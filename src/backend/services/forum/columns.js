// The columns that describe.js reads. `p` is a post and `t` its thread. None holds a user's id.
import { literal, sql } from '../../db/statements.js'
import { EXCERPT_LENGTH } from './describe.js'
import { standingOf } from './standing.js'
import { blockedReplyCount, shownTo, unreadReplies } from './visibility.js'

/** Enough of a text for excerptOf to tell whether there is more. */
export const startOf = text => sql`left(${text}, ${literal(EXCERPT_LENGTH + 1)})`

// Parsing each time into a Date only to print it again took a sixth of the server's work on a list.
const isoTime = column => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

// A lateral join with a limit stays one lookup a row, whatever the statistics say.
export const joinAuthor = sql`left join lateral (select * from forum_profiles where user_id = p.author_id limit 1) author on true`

export const joinOpening = sql`join lateral (select * from forum_posts where thread_seq = t.seq and number = 0 limit 1) p on true`

export const joinFollow = viewer =>
  sql`left join lateral (select * from forum_follows where user_id = ${viewer.id} and thread_seq = t.seq limit 1) f on true`

const HEAD_COLUMNS = sql`
  p.id, p.status, ${isoTime(sql`p.created_at`)} as created_at,
  author.pseudonym, author.avatar_key, ${standingOf(sql`p.author_id`)} as standing`

const isMine = viewer => sql`(p.author_id = ${viewer.id}) is true as is_mine`

export const helpedColumns = viewer => sql`
  (select count(*)::int from forum_helped where post_id = p.id) as helped_count,
  (select true from forum_helped where post_id = p.id and user_id = ${viewer.id}) is true as helped_me`

export const bodyColumns = viewer =>
  sql`p.body, ${isoTime(sql`p.edited_at`)} as edited_at, p.hidden_reason, p.flagged_for, ${helpedColumns(viewer)}`

/** Needs joinAuthor. It is the same for all viewers who block nobody. */
export const threadColumns = viewer => sql`
  ${HEAD_COLUMNS}, p.title, ${startOf(sql`p.body`)} as opening,
  ${isoTime(sql`t.last_activity_at`)} as last_activity_at,
  t.reply_count - ${blockedReplyCount(viewer)} as reply_count,
  t.category, t.pinned, t.locked, t.lender_id,
  (select name from lenders where t.lender_id is not null and id = t.lender_id and removed_at is null) as lender_name,
  (select status = 'visible' from forum_posts
    where t.accepted_reply_id is not null and id = t.accepted_reply_id) is true as solved`

/** What a thread is to one viewer. Needs joinFollow. */
export const markColumns = viewer =>
  sql`${isMine(viewer)}, f.saved is true as saved, (select count(*)::int ${unreadReplies(viewer)}) as unread_count`

export const summaryColumns = viewer => sql`${threadColumns(viewer)}, ${markColumns(viewer)}`

/** Needs joinAuthor, and the thread's opening post as `opening`. */
export const replyColumns = viewer => sql`
  ${HEAD_COLUMNS}, ${isMine(viewer)}, ${bodyColumns(viewer)}, p.thread_id, p.number, p.help_card,
  (p.author_id = opening.author_id) is true as is_asker, (p.id = t.accepted_reply_id) is true as is_accepted,
  (select json_build_object('id', q.id, 'number', q.number, 'shown', case when ${shownTo(sql`q`, viewer)} then
      json_build_object('pseudonym', quoted.pseudonym, 'avatar_key', quoted.avatar_key,
        'body', ${startOf(sql`q.body`)}) end)
    from forum_posts q left join forum_profiles quoted on quoted.user_id = q.author_id
    where p.quote_id is not null and q.id = p.quote_id) as quote`
