import { AVATAR_KEYS } from '../../../shared/forum/constants.js'
import { pseudonymKey } from '../../../shared/forum/pseudonymKey.js'
import { isDuplicate, rowOf, run, sql } from '../../db/statements.js'
import { Refusal } from '../../errors.js'
import { describeAuthor } from './describe.js'

/** Manila keeps no daylight saving time, so its day always starts eight hours before UTC's. */
export const MANILA_MIDNIGHT = sql`(date_trunc('day', now() + interval '8 hours', 'UTC') - interval '8 hours')`

const EARLIER_SUSPENSION = { reason: 'An earlier account of yours was suspended.' }

const lastingSuspensionOf = user => (user.suspendedUntil > new Date() ? EARLIER_SUSPENSION : null)

export async function findMembership (db, user) {
  const row = await rowOf(db, sql`select pseudonym, avatar_key, suspension_reason from forum_profiles where user_id = ${user.id}`)
  return {
    profile: row ? describeAuthor(row.pseudonym, row.avatar_key) : null,
    suspension: row?.suspension_reason ? { reason: row.suspension_reason } : lastingSuspensionOf(user)
  }
}

export function refuseIfSuspended ({ suspension }) {
  if (suspension) throw new Refusal(403, `A moderator has suspended you from the forum. ${suspension.reason}`)
}

/** Makes one member's writes take turns, so that limits hold. Always taken before a thread's lock. */
export const lockMember = (tx, userId) => run(tx, sql`select from users where id = ${userId} for no key update`)

/** Locks the member, and refuses one who may not post. */
export async function lockPoster (tx, user) {
  await lockMember(tx, user.id)
  const membership = await findMembership(tx, user)
  refuseIfSuspended(membership)
  if (!membership.profile) throw new Refusal(403, 'Choose a forum name first.')
}

export async function saveProfile (db, user, { pseudonym, avatarKey }) {
  try {
    const row = await rowOf(db, sql`
      insert into forum_profiles (user_id, pseudonym, pseudonym_key, avatar_key)
      values (${user.id}, ${pseudonym}, ${pseudonymKey(pseudonym)}, ${avatarKey ?? AVATAR_KEYS[0]})
      on conflict (user_id) do update set pseudonym = excluded.pseudonym, pseudonym_key = excluded.pseudonym_key,
        avatar_key = coalesce(${avatarKey}, forum_profiles.avatar_key)
      returning pseudonym, avatar_key`)
    return describeAuthor(row.pseudonym, row.avatar_key)
  } catch (error) {
    throw isDuplicate(error) ? new Refusal(409, 'That name, or one that looks like it, is taken.') : error
  }
}
