// How far the forum trusts a member, as SQL conditions. `userId` is a column or a value.
import { LIMITS } from '../../../shared/forum/constants.js'
import { literal, sql } from '../../db/statements.js'

const { posts, days } = LIMITS.newUntil

// The few moderators are listed once for a whole page of posts.
export const isModerator = userId => sql`((${userId} = any(array(select id from users where is_moderator))) is true)`

/** A reply in a thread that is gone has not stood where anyone could report it. */
const hasSettledIn = userId => sql`((
  select true from forum_posts stood
  where stood.author_id = ${userId} and stood.status = 'visible'
    and stood.created_at <= now() - ${literal(days)} * interval '24 hours'
    and (select true from forum_posts where thread_seq = stood.thread_seq and number = 0 and status <> 'visible') is null
  order by stood.created_at offset ${literal(posts - 1)} limit 1) is true)`

/** "moderator", "member" or "new". */
export const standingOf = userId =>
  sql`(case when ${isModerator(userId)} then 'moderator' when ${hasSettledIn(userId)} then 'member' else 'new' end)`
