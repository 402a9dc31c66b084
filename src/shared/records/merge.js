// The one merge that phones and the server run, so that they all end with the same record.
import { COLLECTIONS } from './collections.js'

/** A stamp further ahead of the server's clock than this is reset to the server's time. */
export const MAX_CLOCK_LEAD_MS = 5 * 60_000

export const recordKey = ({ collection, id }) => `${collection}/${id}`

export const isLive = record => Boolean(record) && !record.deleted

export const isFinalTombstone = record => Boolean(record?.deleted && COLLECTIONS[record.collection]?.deleteIsFinal)

/** Whether `incoming` takes the place of `current`, which may be missing. Stamps are as `toISOString` writes them. */
export function supersedes (incoming, current) {
  if (!current) return true
  if (incoming.deleted !== current.deleted && COLLECTIONS[incoming.collection]?.deleteIsFinal) return incoming.deleted
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt
  return incoming.writeId > current.writeId
}
