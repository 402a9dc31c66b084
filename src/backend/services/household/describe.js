// All that anyone is told of a household, but for its records. Of another member that is a chosen name and an id.
import { and, eq } from 'drizzle-orm'
import { householdMembers } from '../../db/schema/households.js'
import { findOwnStay, isActive, isWaiting, starterOf, staysIn } from './roster.js'

const named = ({ id, name }) => ({ id, name })

const invitationOf = ({ code, codeExpiresAt }) => (codeExpiresAt > new Date() ? { code, expiresAt: codeExpiresAt } : undefined)

/** @returns {Promise<import('../../../shared/household/membership.js').Membership | null>} */
async function describeMembership (db, userId) {
  const { member, household } = await findOwnStay(db, userId)
  if (!member) return null
  const own = { ...named(member), status: member.status, counts: member.counts }
  if (isWaiting(member)) return own

  const stays = await staysIn(db, household.id)
  const isStarter = stay => stay.id === starterOf(stays)?.id
  return {
    ...own,
    countsFrom: member.countsFrom ?? undefined,
    isStarter: isStarter(member),
    payCycles: household.payCycles,
    members: stays.filter(isActive).map(stay => ({ ...named(stay), isStarter: isStarter(stay) })),
    formerMembers: stays.filter(stay => stay.joinedAt && !isActive(stay)).map(named),
    requests: isStarter(member) ? stays.filter(isWaiting).map(named) : [],
    invitation: isStarter(member) ? invitationOf(household) : undefined
  }
}

export async function describeHousehold (db, userId) {
  const membership = await describeMembership(db, userId)
  const handedOver = await db.select({ id: householdMembers.id }).from(householdMembers)
    .where(and(eq(householdMembers.userId, userId), eq(householdMembers.isHandedOver, true)))
  return { membership, handedOverIds: handedOver.map(({ id }) => id) }
}
