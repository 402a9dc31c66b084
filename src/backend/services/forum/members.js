import { AVATAR_KEYS, EARLIER_ACCOUNT_REASON, LIMITS } from '../../../shared/forum/constants.js'
import { pseudonymKey } from '../../../shared/forum/pseudonymKey.js'
import { inTransaction, isDuplicate, literal, rowOf, run, sql } from '../../db/statements.js'
import { describeAuthor } from './describe.js'
import { nameTaken, noName, suspended } from './refusals.js'

/** Manila keeps no daylight saving time, so its day always starts eight hours before UTC's. */
export const MANILA_MIDNIGHT = sql`(date_trunc('day', now() + interval '8 hours', 'UTC') - interval '8 hours')`

const EARLIER_SUSPENSION = { reason: EARLIER_ACCOUNT_REASON.message }

const lastingSuspensionOf = user => (user.suspendedUntil > new Date() ? EARLIER_SUSPENSION : null)

export async function findMembership (db, user) {
  const row = await rowOf(db, sql`select pseudonym, avatar_key, suspension_reason from forum_profiles where user_id = ${user.id}`)
  return {
    profile: row ? describeAuthor(row.pseudonym, row.avatar_key) : null,
    suspension: row?.suspension_reason ? { reason: row.suspension_reason } : lastingSuspensionOf(user)
  }
}

export function refuseIfSuspended ({ suspension }) {
  if (suspension) throw suspended(suspension.reason)
}

/** Makes one member's writes take turns, so that limits hold. Always taken before a thread's lock. */
export const lockMember = (tx, userId) => run(tx, sql`select from users where id = ${userId} for no key update`)

/** Locks the member, and refuses one who may not post or report. */
export async function lockPoster (tx, user) {
  await lockMember(tx, user.id)
  const membership = await findMembership(tx, user)
  refuseIfSuspended(membership)
  if (!membership.profile) throw noName()
}

const FORMER_NAME_KEPT = sql`${literal(LIMITS.formerNameDays)} * interval '24 hours'`

export const saveProfile = (db, user, { pseudonym, avatarKey }) => inTransaction(db, async tx => {
  const key = pseudonymKey(pseudonym)
  await lockMember(tx, user.id)
  await run(tx, sql`
    insert into forum_former_names (pseudonym_key, user_id)
    select pseudonym_key, user_id from forum_profiles where user_id = ${user.id} and pseudonym_key <> ${key}
    on conflict (pseudonym_key) do update set user_id = excluded.user_id, given_up_at = now()`)
  const row = await rowOf(tx, sql`
    insert into forum_profiles (user_id, pseudonym, pseudonym_key, avatar_key)
    values (${user.id}, ${pseudonym}, ${key}, ${avatarKey ?? AVATAR_KEYS[0]})
    on conflict (user_id) do update set pseudonym = excluded.pseudonym, pseudonym_key = excluded.pseudonym_key,
      avatar_key = coalesce(${avatarKey}, forum_profiles.avatar_key)
    returning pseudonym, avatar_key`)
  // Asked only now, since taking the name waited for a member who was giving it up at that moment.
  const isKept = await rowOf(tx, sql`
    select true from forum_former_names
    where pseudonym_key = ${key} and user_id <> ${user.id} and given_up_at > now() - ${FORMER_NAME_KEPT}`)
  if (isKept) throw nameTaken()
  return describeAuthor(row.pseudonym, row.avatar_key)
}).catch(error => {
  throw isDuplicate(error) ? nameTaken() : error
})
