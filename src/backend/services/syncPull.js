import { MAX_RECORDS_A_PAGE } from '../../shared/records/limits.js'
import { recordRowsOf } from '../db/recordRows.js'
import { afterCheckingHistory, readCursor, startNewEpochIn, writeCursor } from './syncHistory.js'
import { HOUSEHOLD, PERSONAL } from './syncScopes.js'

const MAX_BYTES_A_PAGE = 1_000_000

/** Makes every phone push everything again, as after a restore. */
export async function startNewEpoch (db) {
  for (const scope of [PERSONAL, HOUSEHOLD]) await startNewEpochIn(db, scope)
}

/** Small records fill a page first, so that a payment never waits behind letters. */
async function readPage (stored, from, upTo, mostBytes) {
  const reached = { small: from.small, large: from.large }
  const rows = []
  let room = mostBytes

  // The owner's row is already at hand, so learning that nothing is new takes no query.
  for (const size of ['small', 'large'].filter(size => from[size] < upTo)) {
    const found = await stored.findPage({ large: size === 'large', after: from[size], upTo, mostBytes: room })
    const fitting = found.rows.filter(row => rows.length === 0 || row.bytes <= room).slice(0, MAX_RECORDS_A_PAGE - rows.length)
    rows.push(...fitting)
    room -= fitting.reduce((total, row) => total + row.bytes, 0)

    const isFull = found.more || fitting.length < found.rows.length
    reached[size] = isFull ? fitting.at(-1)?.position ?? from[size] : upTo
    if (isFull) return { rows, reached, more: true }
  }
  return { rows, reached, more: false }
}

/** The records of `ownerRow` written since the cursor `since`. `seen` is the latest cursor that the phone was given. */
export async function pullRecords (db, scope, ownerRow, { since, seen, bytes = MAX_BYTES_A_PAGE }) {
  const owner = await afterCheckingHistory(db, scope, ownerRow, [since, seen])
  const stored = recordRowsOf(db, scope.records, owner.id)
  const mostBytes = Math.min(bytes, MAX_BYTES_A_PAGE)
  const { rows, reached, more } = await readPage(stored, readCursor(owner, since), owner.syncCounter, mostBytes)
  return { records: rows.map(row => row.record), cursor: writeCursor(owner, reached), more, epoch: owner.syncEpoch }
}
