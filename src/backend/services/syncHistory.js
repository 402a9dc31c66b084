// Cursors, and how they show that the database went back in time. A cursor holds the owner's epoch, how far the phone
// has read, and the mark of the latest push at that moment. If that mark is gone, so are writes that a phone has seen.
import { randomBytes } from 'node:crypto'
import { and, eq, lt, sql } from 'drizzle-orm'

// A phone that is further behind than this is treated as after a restore, which costs time and loses nothing.
const POSITIONS_REMEMBERED = 400_000

const CURSOR = /^([^:]+):(\d{1,15})(?:,(\d{1,15}))?(?::(\d{1,15}-[0-9a-f]+))?$/

/** `small` and `large` are the positions reached among the records of each size. */
export function writeCursor ({ syncEpoch, syncCounter, syncMark }, { small = syncCounter, large = syncCounter } = {}) {
  const positions = small === large ? `${small}` : `${small},${large}`
  return [syncEpoch, positions, syncMark].filter(Boolean).join(':')
}

/** `{ small, large, mark }`. A missing, foreign or unreadable cursor is at the start. */
export function readCursor (owner, cursor = '') {
  const [, epoch, small, large = small, mark] = CURSOR.exec(cursor) ?? []
  return epoch === owner.syncEpoch ? { small: Number(small), large: Number(large), mark } : { small: 0, large: 0 }
}

/** Voids the cursors of the owners that match `condition`, or of all. Their phones then push everything again. */
export const startNewEpochIn = (db, { owners }, condition) =>
  db.update(owners).set({ syncEpoch: sql`gen_random_uuid()` }).where(condition)

async function isInHistory (db, { marks }, owner, cursor) {
  const { small, large, mark } = readCursor(owner, cursor)
  if (Math.max(small, large) > owner.syncCounter) return false
  if (!mark || mark === owner.syncMark) return true
  const [stored] = await db.select({ mark: marks.mark }).from(marks)
    .where(and(eq(marks.ownerId, owner.id), eq(marks.position, Number.parseInt(mark))))
  return stored?.mark === mark
}

/** The owner's row, with a new epoch if any of `cursors` has seen writes that are no longer here. */
export async function afterCheckingHistory (db, scope, owner, cursors) {
  for (const cursor of new Set(cursors)) {
    if (await isInHistory(db, scope, owner, cursor)) continue
    const [renewed] = await startNewEpochIn(db, scope, eq(scope.owners.id, owner.id)).returning()
    if (!renewed) throw scope.ownerGone()
    return renewed
  }
  return owner
}

/** Notes a push that brought the owner's counter to `position`, and resolves to its mark. */
export async function markPush (tx, { marks }, ownerId, position) {
  const mark = `${position}-${randomBytes(6).toString('hex')}`
  await tx.insert(marks).values({ ownerId, position, mark })
  if (position > POSITIONS_REMEMBERED) {
    await tx.delete(marks).where(and(eq(marks.ownerId, ownerId), lt(marks.position, position - POSITIONS_REMEMBERED)))
  }
  return mark
}
