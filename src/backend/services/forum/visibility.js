// Who may see which post, as SQL conditions. `post` is a table's alias, such as sql`p`.
import { sql } from '../../db/statements.js'

export const notBlocked = (post, viewer) =>
  sql`((${post}.author_id = any(array(select blocked_id from forum_blocks where user_id = ${viewer.id}))) is not true)`

export const blocksAnyone = viewer => sql`exists (select from forum_blocks where user_id = ${viewer.id})`

/** Fit for lists, searches, counts and quotes. */
export const shownTo = (post, viewer) => sql`(${post}.status = 'visible' and ${notBlocked(post, viewer)})`

/** Fit to open: a hidden post still opens for its author and for moderators. */
export function openTo (post, viewer) {
  if (viewer.isModerator) return sql`${post}.status <> 'deleted'`
  return sql`(${post}.status = 'visible' or (${post}.status <> 'deleted' and ${post}.author_id = ${viewer.id}))`
}

/** How many of thread `t`'s replies the viewer's blocks leave out. Most members block nobody, and pay nothing for it. */
export const blockedReplyCount = viewer => sql`
  case when ${blocksAnyone(viewer)} then (
    select count(*)::int from forum_posts reply
    where reply.thread_seq = t.seq and reply.number > 0 and reply.status = 'visible'
      and not ${notBlocked(sql`reply`, viewer)}
  ) else 0 end`

/** The replies of thread `t` that the viewer, following it as `f`, has not read. */
export const unreadReplies = viewer => sql`
  from forum_posts unread
  where f.last_read < t.last_number and unread.thread_seq = t.seq and unread.number > f.last_read
    and unread.author_id is distinct from ${viewer.id} and ${shownTo(sql`unread`, viewer)}`
