// How far the forum trusts a member, as SQL conditions. `userId` is a column or a value.
import { LIMITS } from '../../../shared/forum/constants.js'
import { literal, sql } from '../../db/statements.js'

const { posts, days } = LIMITS.newUntil

export const isModerator = userId => sql`((select is_moderator from users where id = ${userId}) is true)`

/** A reply in a thread that is gone has not stood where anyone could report it. */
const hasSettledIn = userId => sql`((
  select true from forum_posts stood
  where stood.author_id = ${userId} and stood.status = 'visible'
    and stood.created_at <= now() - ${literal(days)} * interval '24 hours'
    and (select status = 'visible' from forum_posts where id = stood.thread_id)
  order by stood.created_at offset ${literal(posts - 1)} limit 1) is true)`

/** "moderator", "member" or "new". */
export const standingOf = userId =>
  sql`(case when ${isModerator(userId)} then 'moderator' when ${hasSettledIn(userId)} then 'member' else 'new' end)`
