// Leaving, removal and rejection. A member who goes is given copies of what their budget counted.
import { and, eq, inArray, isNotNull, ne, notExists } from 'drizzle-orm'
import { placeOfCopy, recordsToKeep } from '../../../shared/household/keeping.js'
import { recordKey } from '../../../shared/records/merge.js'
import { recordRowsOf } from '../../db/recordRows.js'
import { householdMembers, households } from '../../db/schema/households.js'
import { users } from '../../db/schema/users.js'
import { pushRecords } from '../syncPush.js'
import { HOUSEHOLD, PERSONAL } from '../syncScopes.js'
import { requestGone } from './refusals.js'
import {
  asMember, findOwnStay, isActive, isOpen, isWaiting, lockHousehold, restampUsers, starterOf, tellOfChange, updateStay
} from './roster.js'

/** Resolves to whether the member's account had room for every copy. */
async function handOver (tx, household, { id, userId, counts, countsFrom }) {
  const membership = { id, counts, countsFrom: countsFrom ?? undefined, payCycles: household.payCycles }
  const shared = (await recordRowsOf(tx, HOUSEHOLD.records, household.id).findAll()).map(row => row.record)
  const places = shared.map(record => placeOfCopy(membership, record)).filter(Boolean)
  const ownRows = await recordRowsOf(tx, PERSONAL.records, userId).find(places)
  const own = new Map(ownRows.map(({ record }) => [recordKey(record), record]))
  const records = recordsToKeep(shared, { membership, findOwn: place => own.get(recordKey(place)) })
  const { results } = await pushRecords(tx, PERSONAL, userId, { records })
  return results.every(({ outcome }) => outcome !== 'rejected')
}

/** Deletes a household that has nobody left, with its records, and lets go of whoever was waiting to join. */
async function dissolve (tx, { household, stays }) {
  const waiting = stays.filter(isWaiting)
  for (const stay of waiting) await updateStay(tx, stay, { status: 'ended' })
  await tellOfChange(tx, waiting)
  await tx.delete(households).where(eq(households.id, household.id))
}

/** Ends the stay with this id, if it is open. `isUpToDate` is false when the household may have lost records. */
async function endStay (tx, { household, stays }, id, { isUpToDate = true } = {}) {
  const stay = stays.find(each => each.id === id)
  if (!isOpen(stay)) return
  const hasEveryCopy = isActive(stay) && await handOver(tx, household, stay)
  await updateStay(tx, stay, { status: 'ended', isHandedOver: hasEveryCopy && isUpToDate })
  if (isWaiting(stay)) return tellOfChange(tx, [stay, starterOf(stays)])

  const members = stays.filter(isActive)
  await tellOfChange(tx, members)
  if (members.length === 1) await dissolve(tx, { household, stays })
}

const lockById = (tx, id) => lockHousehold(tx, eq(households.id, id))

/** Also takes back a request to join. */
export const leaveHousehold = (db, userId) => db.transaction(async tx => {
  const { member } = await findOwnStay(tx, userId)
  if (member) await endStay(tx, await lockById(tx, member.householdId), member.id)
})

export const removeMember = (db, starter, id) => asMember(db, starter, (tx, locked) => endStay(tx, locked, id))

/** Someone whom the starter's other phone has approved meanwhile is not removed by this. */
export const rejectRequest = (db, starter, id) => asMember(db, starter, (tx, locked) => {
  if (isActive(locked.stays.find(stay => stay.id === id))) throw requestGone()
  return endStay(tx, locked, id)
})

/**
 * After a restore: ends again the stays that `endedIds`, a query, selects, and the households whose members have all been
 * erased. Every code ends too, since the backup may hold one that was withdrawn.
 */
export async function endStaysAgain (tx, endedIds) {
  await tx.update(households).set({ code: null, codeExpiresAt: null })
  await restampUsers(tx, isNotNull(users.householdStamp))
  const itsMembers = tx.select().from(householdMembers)
    .where(and(eq(householdMembers.householdId, households.id), eq(householdMembers.status, 'active')))
  const deserted = await tx.select().from(households).where(notExists(itsMembers))
  for (const { id } of deserted) await dissolve(tx, await lockById(tx, id))

  const reopened = await tx.select().from(householdMembers)
    .where(and(ne(householdMembers.status, 'ended'), inArray(householdMembers.id, endedIds)))
  for (const { id, householdId } of reopened) await endStay(tx, await lockById(tx, householdId), id, { isUpToDate: false })
}
