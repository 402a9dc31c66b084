import { sql } from 'drizzle-orm'
import { datesOfCycle } from '../../../shared/household/paydays.js'
import { tidyText } from '../../../shared/text.js'
import { householdMembers, households } from '../../db/schema/households.js'
import { alreadyInOne } from './refusals.js'
import { asMember, findOwnStay, isActive, tellOfChange, updateHousehold, updateStay } from './roster.js'

/** The table allows an account one open stay, whatever its phones ask at the same moment. */
export async function openStay (tx, { name, ...stay }) {
  const [opened] = await tx.insert(householdMembers).values({ ...stay, name: tidyText(name) }).onConflictDoNothing().returning()
  if (!opened) throw alreadyInOne()
  return opened
}

/** Asking again, as after a lost answer, starts no second one. */
export const startHousehold = (db, userId, { name, counts, payCycles }) => db.transaction(async tx => {
  const { member } = await findOwnStay(tx, userId)
  if (isActive(member) && !member.countsFrom) return
  const [{ id: householdId }] = await tx.insert(households).values({ payCycles: payCycles.map(datesOfCycle) }).returning()
  const starter = await openStay(tx, { householdId, userId, name, counts, status: 'active', joinedAt: sql`clock_timestamp()` })
  await tellOfChange(tx, [starter])
})

export const changePaydays = (db, starter, payCycles) => asMember(db, starter, async (tx, { household, stays }) => {
  await updateHousehold(tx, household, { payCycles: payCycles.map(datesOfCycle) })
  await tellOfChange(tx, stays.filter(isActive))
})

/** The choice is part of the member's budget, so nobody else hears that it changed. */
export const changeCounting = (db, member, counts) => asMember(db, member, async tx => {
  await updateStay(tx, member, { counts })
  await tellOfChange(tx, [member])
})
