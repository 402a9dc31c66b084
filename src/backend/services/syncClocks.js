// A phone whose clock runs ahead must not outrank everything written until that time comes.
import { MAX_CLOCK_LEAD_MS } from '../../shared/records/limits.js'
import { versionOf, versionsIn, withVersionsReplaced, writeOf } from '../../shared/records/versions.js'

const RESET_WRITES_REMEMBERED = 50
const BEFORE_EVERYTHING = new Date(0).toISOString()

/** The server's time, or just after the stored `record` if that is later. */
export const timeAfter = (record, now) => Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0)

/**
 * `{ record, resetWriteIds }`: `pushed` with each write from the future stamped now, and what its row must remember.
 * A write that was reset before is in the stored row already, or was replaced there, so this time it loses to anything.
 */
export function withClockCorrected (pushed, row, now) {
  const resetBefore = row?.resetWriteIds ?? []
  const resetNow = []
  const replacements = new Map()
  for (const version of versionsIn(pushed)) {
    const { updatedAt, writeId } = writeOf(version)
    if (resetBefore.includes(writeId)) {
      // Whoever has pulled the reset write carries it under its new stamp, which stands.
      if (versionsIn(row.record).includes(version)) continue
      replacements.set(version, versionOf({ updatedAt: BEFORE_EVERYTHING, writeId }))
    } else if (Date.parse(updatedAt) > now + MAX_CLOCK_LEAD_MS) {
      const time = timeAfter(row?.record, now) + resetNow.length
      replacements.set(version, versionOf({ updatedAt: new Date(time).toISOString(), writeId }))
      resetNow.push(writeId)
    }
  }
  if (replacements.size === 0) return { record: pushed, resetWriteIds: row?.resetWriteIds }
  return {
    record: withVersionsReplaced(pushed, version => replacements.get(version) ?? version),
    resetWriteIds: [...resetBefore, ...resetNow].slice(-RESET_WRITES_REMEMBERED)
  }
}
