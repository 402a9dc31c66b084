// A push to a household is a push like any other, with rules on who may write what.
import { DAY_MS } from '../../../shared/calendar.js'
import { NOT_YOUR_TRIP, hasMaker, isSharedField, tripIdIn } from '../../../shared/household/records.js'
import { isLive, recordKey } from '../../../shared/records/merge.js'
import { recordRowsOf } from '../../db/recordRows.js'
import { installation } from '../../db/schema/installation.js'
import { announceHouseholdChange } from '../realtime/events.js'
import { couldBeAnId, rejection } from '../syncBatch.js'
import { writeCursor } from '../syncHistory.js'
import { pushRecords } from '../syncPush.js'
import { HOUSEHOLD } from '../syncScopes.js'
import { asMember, isActive } from './roster.js'

const UNKNOWN_FIELD = /* i18n */ {
  id: 'household.unknownField',
  message: 'A shared record can hold only the fields of its kind.'
}

// A stamp cannot be checked, so another's trips are taken on trust only for this long after a restore.
const RESENDING_MS = 30 * DAY_MS

const holdsUnknownField = ({ collection, data, versions }) => Boolean(versions?.textEdits) ||
  Object.keys({ ...data, ...versions?.fields }).some(name => !isSharedField(collection, name))

function tripsNamedBy ({ collection, id, data }) {
  if (collection !== 'householdPurchases') return []
  const ids = [tripIdIn(id), data.tripId].filter(couldBeAnId)
  return ids.map(tripId => ({ collection: 'householdTrips', id: tripId }))
}

/** Resolves to a function that gives the result for each of `records` that `member` may not write, and else nothing. */
async function prepareRefusals (tx, { member, stays }, records) {
  const wanted = records.filter(hasMaker).flatMap(record => [record, ...tripsNamedBy(record)])
  const rows = await recordRowsOf(tx, HOUSEHOLD.records, member.householdId).find(wanted)
  const stored = new Map(rows.map(({ record }) => [recordKey(record), record]))
  const [{ restoredAt }] = await tx.select().from(installation)

  // A restore can lose trips whose maker has left, which then only the other members' phones can send again.
  function isLostTrip ({ updatedAt, data }) {
    if (restoredAt === null || Date.now() - restoredAt > RESENDING_MS) return false
    const maker = stays.find(stay => stay.id === data.madeBy)
    // Whoever was handed their copies left while the server held all their trips.
    return new Date(updatedAt) <= restoredAt && !isActive(maker) && !maker?.isHandedOver
  }

  function mayWrite (record) {
    const storedCopies = [record, ...tripsNamedBy(record)].map(each => stored.get(recordKey(each)))
    const touched = [record, ...storedCopies].filter(isLive)
    if (touched.every(({ data }) => data.madeBy === member.id)) return true
    return [record, ...touched].every(isLostTrip)
  }

  return record => {
    if (holdsUnknownField(record)) return rejection(UNKNOWN_FIELD)
    if (!hasMaker(record) || mayWrite(record)) return undefined
    const current = stored.get(recordKey(record))
    return current ? { outcome: 'stale', record: current } : rejection(NOT_YOUR_TRIP)
  }
}

export const pushToHousehold = (db, member, push) => asMember(db, member, async (tx, { household, stays }) => {
  const refusalsFor = records => prepareRefusals(tx, { member, stays }, records)
  const answer = await pushRecords(tx, HOUSEHOLD, household.id, push, refusalsFor)
  const hasChanged = answer.latest !== writeCursor(household)
  if (hasChanged) await announceHouseholdChange(tx, stays.filter(isActive).map(stay => stay.userId))
  return answer
})
