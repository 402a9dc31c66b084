import { LIMITS } from '../../../shared/forum/constants.js'
import { rowOf, run, sql } from '../../db/statements.js'

/** Callers take turns until they commit, since each has locked only its own thread. */
export async function hasRoomToPin (tx) {
  await run(tx, sql`select pg_advisory_xact_lock(hashtext('forum_pins'))`)
  const { count } = await rowOf(tx, sql`
    select count(*)::int from forum_threads t join forum_posts p on p.thread_seq = t.seq and p.number = 0
    where t.pinned and p.status = 'visible'`)
  return count < LIMITS.pinned
}

/** Gives a thread back the pin that it lost by being hidden, unless other threads have taken every place since. */
export async function pinAgain (tx, thread) {
  if (await hasRoomToPin(tx)) await run(tx, sql`update forum_threads set pinned = true where seq = ${thread.thread_seq}`)
}
