// Automatic writes are stamped from the first instant of 1970, so any real one is later, even on a clock that was reset.
const FIRST_REAL_STAMP_MS = 60_000

/** The stamp of automatic values that the borrower has seen and left: after every automatic write, before every real one. */
export const ACCEPTED_STAMP = new Date(FIRST_REAL_STAMP_MS - 1).toISOString()

export const isAutomatic = ({ updatedAt }) => Date.parse(updatedAt) < FIRST_REAL_STAMP_MS

/** The `updatedAt` of a phone's write over `previous`, which may be missing. */
export function nextStamp (previous, automatic, now) {
  const earliest = automatic ? 0 : Math.max(now, FIRST_REAL_STAMP_MS)
  return new Date(previous ? Math.max(earliest, Date.parse(previous.updatedAt) + 1) : earliest).toISOString()
}
