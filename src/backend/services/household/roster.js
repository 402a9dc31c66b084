// Who is in a household, and the lock under which that changes. A "stay" is a row of household_members.
import { and, eq, inArray, ne, sql } from 'drizzle-orm'
import { householdMembers, households } from '../../db/schema/households.js'
import { users } from '../../db/schema/users.js'
import { announceHouseholdChange } from '../realtime/events.js'
import { notAMember } from './refusals.js'

export const isActive = stay => stay?.status === 'active'
export const isWaiting = stay => stay?.status === 'waiting'
export const isOpen = stay => isActive(stay) || isWaiting(stay)

/** `{ member, household }` for a user who is in a household or waits to be, else `{}`. */
export async function findOwnStay (db, userId) {
  const [found] = await db.select({ member: householdMembers, household: households }).from(householdMembers)
    .innerJoin(households, eq(households.id, householdMembers.householdId))
    .where(and(eq(householdMembers.userId, userId), ne(householdMembers.status, 'ended')))
  return found ?? {}
}

/** Every stay, ended ones too, in order of joining. */
export const staysIn = (db, householdId) => db.select().from(householdMembers)
  .where(eq(householdMembers.householdId, householdId))
  .orderBy(householdMembers.joinedAt, householdMembers.name)

/** Whoever has been in it longest, so that a household has a starter for as long as it has anyone. */
export const starterOf = stays => stays.find(isActive)

/** `{ household, stays }` of the household that matches. Every write takes this lock, and takes it before any user's. */
export async function lockHousehold (tx, condition) {
  const [household] = await tx.select().from(households).where(condition).for('update')
  return { household, stays: household ? await staysIn(tx, household.id) : [] }
}

/** Runs `work(tx, { household, stays })` under the lock, unless the member was removed while waiting for it. */
export const asMember = (db, member, work) => db.transaction(async tx => {
  const locked = await lockHousehold(tx, eq(households.id, member.householdId))
  if (!isActive(locked.stays.find(stay => stay.id === member.id))) throw notAMember()
  return work(tx, locked)
})

export const updateHousehold = (tx, { id }, changes) => tx.update(households).set(changes).where(eq(households.id, id))
export const updateStay = (tx, { id }, changes) => tx.update(householdMembers).set(changes).where(eq(householdMembers.id, id))

export const restampUsers = (tx, condition) => tx.update(users).set({ householdStamp: sql`gen_random_uuid()::text` }).where(condition)

/** Has these members' phones fetch their household again: at once if they are listening, else at their next sync. */
export async function tellOfChange (tx, stays) {
  const userIds = stays.map(stay => stay.userId)
  await restampUsers(tx, inArray(users.id, userIds))
  await announceHouseholdChange(tx, userIds)
}
