// Events go through the database, so that they reach every process and are sent only if their transaction commits.
import { sql as drizzleSql } from 'drizzle-orm'
import { run, sql } from '../../db/statements.js'

export const CHANNEL = 'forum_events'

export const EVERYONE = { everyone: true }
export const MODERATORS = { moderators: true }

/** An expression that sends `message` to `{ watching: threadId }`, `{ userId }`, MODERATORS or EVERYONE. */
export const announcement = (to, message) => sql`pg_notify(${CHANNEL}, ${JSON.stringify({ to, message })})`

export const announce = (db, to, message) => run(db, sql`select ${announcement(to, message)}`)

/** An expression that tells those who follow a reply's thread, but for its author, that there is more to read. Watchers know. */
export const followersAnnouncement = reply => sql`(
  select count(pg_notify(${CHANNEL}, json_build_object(
    'to', json_build_object('userId', user_id, 'unlessWatching', ${reply.thread_id}::text),
    'message', json_build_object('event', 'thread.unread', 'threadId', ${reply.thread_id}::text))::text))
  from forum_follows where thread_seq = ${reply.thread_seq} and user_id is distinct from ${reply.author_id})`

/** Has every process check this user's sockets again, after a change of sign-in, role or suspension. */
export const announceAccountChange = (db, userId) => announce(db, { userId, recheck: true })

/** Tells these users' household sockets to sync. It says nothing of what changed. `tx` is a Drizzle transaction. */
export async function announceHouseholdChange (tx, userIds) {
  const payload = JSON.stringify({ to: { householdOf: userIds }, message: { event: 'household.changed' } })
  await tx.execute(drizzleSql`select pg_notify(${CHANNEL}, ${payload})`)
}
