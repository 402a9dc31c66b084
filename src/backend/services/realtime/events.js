// Events go through the database, so that they reach every process and are sent only if their transaction commits.
import { run, sql } from '../../db/statements.js'

export const CHANNEL = 'forum_events'

export const EVERYONE = { everyone: true }
export const MODERATORS = { moderators: true }

/** An expression that sends `message` to `{ watching: threadId }`, `{ userId }`, MODERATORS or EVERYONE. */
export const announcement = (to, message) => sql`pg_notify(${CHANNEL}, ${JSON.stringify({ to, message })})`

export const announce = (db, to, message) => run(db, sql`select ${announcement(to, message)}`)

/** Has every process check this user's sockets again, after a change of sign-in, role or suspension. */
export const announceAccountChange = (db, userId) => announce(db, { userId, recheck: true })
