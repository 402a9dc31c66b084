import { randomInt } from 'node:crypto'
import { and, eq, gt, sql } from 'drizzle-orm'
import { CODE_ALPHABET, CODE_DAYS, CODE_LENGTH, MOST_MEMBERS } from '../../../shared/household/membership.js'
import { nameKey } from '../../../shared/text.js'
import { householdCodeTries, households } from '../../db/schema/households.js'
import { openStay } from './households.js'
import { householdFull, nameTaken, requestGone, tooManyTries, tooManyWaiting, wrongCode } from './refusals.js'
import {
  asMember, isActive, isOpen, isWaiting, lockHousehold, starterOf, tellOfChange, updateHousehold, updateStay
} from './roster.js'

export const MOST_TRIES_AN_HOUR = 10
const MOST_WAITING = 10

const newCode = () => Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')

const setInvitation = (db, starter, invitation) => asMember(db, starter, async (tx, { household }) => {
  await updateHousehold(tx, household, invitation)
  await tellOfChange(tx, [starter])
})

/** A household has one code, so a new one ends the last. */
export const renewInvitation = (db, starter) =>
  setInvitation(db, starter, { code: newCode(), codeExpiresAt: sql`now() + make_interval(days => ${CODE_DAYS})` })

export const endInvitation = (db, starter) => setInvitation(db, starter, { code: null, codeExpiresAt: null })

/** Counted in the database and before the code is looked up, so that tries sent at once or to several processes add up. */
async function countTry (db, userId) {
  const { count, since } = householdCodeTries
  const isRecent = sql`${since} > now() - interval '1 hour'`
  const [tries] = await db.insert(householdCodeTries).values({ userId })
    .onConflictDoUpdate({
      target: householdCodeTries.userId,
      set: {
        count: sql`case when ${isRecent} then ${count} + 1 else 1 end`,
        since: sql`case when ${isRecent} then ${since} else now() end`
      }
    })
    .returning()
  if (tries.count > MOST_TRIES_AN_HOUR) throw tooManyTries()
}

const isFull = stays => stays.filter(isActive).length >= MOST_MEMBERS

/** A right code shows nothing of the household. It only puts the asker before its starter. */
export async function requestToJoin (db, userId, { code, name, counts, today }) {
  await countTry(db, userId)
  await db.transaction(async tx => {
    const hasThisCode = and(eq(households.code, code), gt(households.codeExpiresAt, sql`now()`))
    const { household, stays } = await lockHousehold(tx, hasThisCode)
    if (!household) throw wrongCode()
    const open = stays.filter(isOpen)
    if (open.some(stay => stay.userId === userId)) return
    if (isFull(stays)) throw householdFull()
    if (open.filter(isWaiting).length >= MOST_WAITING) throw tooManyWaiting()
    if (open.some(stay => nameKey(stay.name) === nameKey(name))) throw nameTaken()

    const asker = await openStay(tx, { householdId: household.id, userId, name, counts, status: 'waiting', countsFrom: today })
    await tellOfChange(tx, [asker, starterOf(stays)])
  })
}

/** `today` is the starter's. Whatever it says, the new member's budget counts nothing from before they asked. */
export const approveRequest = (db, starter, id, today) => asMember(db, starter, async (tx, { stays }) => {
  const asker = stays.find(stay => stay.id === id)
  if (isActive(asker)) return
  if (!isWaiting(asker)) throw requestGone()
  if (isFull(stays)) throw householdFull()
  const countsFrom = today > asker.countsFrom ? today : asker.countsFrom
  await updateStay(tx, asker, { status: 'active', countsFrom, joinedAt: sql`clock_timestamp()` })
  await tellOfChange(tx, [asker, ...stays.filter(isActive)])
})
