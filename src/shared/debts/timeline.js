// The order in which a debt's stored entries reach its balance.
import { addDays, dayOf } from '../calendar.js'
import { compareText } from '../text.js'
import { followsCurrentRules } from './records.js'

/** A record from another client may have no `recordedAt`. */
export const recordedAtOf = record => record.recordedAt ?? record.updatedAt ?? ''

/** Payments that were saved together go in the order of their dues. */
export function byRecording (left, right) {
  const leftAt = recordedAtOf(left)
  const rightAt = recordedAtOf(right)
  if (leftAt !== rightAt) return compareText(leftAt, rightAt)
  return left.dueOn === right.dueOn ? compareText(left.id, right.id) : compareText(left.dueOn ?? '', right.dueOn ?? '')
}

function byPosting (left, right) {
  if (left.postedOn !== right.postedOn) return left.postedOn < right.postedOn ? -1 : 1
  if (left.goesFirst !== right.goesFirst) return left.goesFirst ? -1 : 1
  return byRecording(left.record, right.record)
}

/**
 * No form takes a later day than today, so an entry dated ahead did happen. Tomorrow is today in another time zone;
 * anything later came from a wrong clock, and counts from when it was stored.
 */
function dayCounted (day, { updatedAt }, today) {
  if (day === addDays(today, 1)) return day
  return updatedAt && dayOf(updatedAt) < today ? dayOf(updatedAt) : today
}

/** Whether a balance of a later date holds this entry even when the entry is recorded after it. */
export const mayBeHeld = record => record.alreadyCounted ?? followsCurrentRules(record)

/**
 * A record's Entry, before the journal has filled in what it did. It `isHeld` when it was recorded after a balance that
 * already holds it. It `isInOpening` when that is the opening one, and `goesFirst` when it is a statement of its own day.
 */
function entryOf (kind, day, postedOn, record) {
  return {
    key: record.id,
    kind,
    day,
    postedOn,
    amount: record.amount ?? record.balance,
    record,
    isHeld: record.alreadyCounted,
    isInOpening: false,
    goesFirst: false,
    change: 0,
    balance: undefined,
    covers: undefined,
    dueOn: undefined,
    onTime: undefined
  }
}

/** An entry that was recorded after a `statement` and is dated no later goes after that, unless it is held by it. */
function placedBy (statement, entry) {
  const { record, postedOn } = entry
  if (!mayBeHeld(record)) return { ...entry, postedOn: statement.postedOn }
  const goesFirst = record.alreadyCounted === true && followsCurrentRules(record)
  return { ...entry, isHeld: goesFirst || postedOn < statement.postedOn, goesFirst }
}

/** A statement sets the balance, and so holds whatever is posted before it. */
function placedAmong (statements, entry) {
  const { record, postedOn } = entry
  const cameFirst = statement => byRecording(statement.record, record) < 0
  const recordedBefore = statements.findLast(statement => statement.postedOn >= postedOn && cameFirst(statement))
  if (recordedBefore) return placedBy(recordedBefore, entry)

  // Paid in Manila after midnight, then matched in Riyadh where it was still yesterday.
  const yesterdays = statements.find(statement => statement.record.ofToday && statement.postedOn < postedOn &&
    !cameFirst(statement) && addDays(statement.postedOn, 1) === postedOn)
  return yesterdays ? { ...entry, postedOn: yesterdays.postedOn } : entry
}

/** Payments, adjustments and statements as entries, in order. Those that the opening balance holds come first. */
export function postingOrder ({ trackedSince }, sources, today) {
  function withinLedger (kind, dated, record) {
    const day = dated > today ? dayCounted(dated, record, today) : dated
    const byToday = day > today ? today : day
    return entryOf(kind, day, byToday < trackedSince ? trackedSince : byToday, record)
  }

  const statements = sources.statements.map(record => withinLedger('statement', record.day, record)).sort(byPosting)

  function placed (kind, dated, record) {
    const entry = withinLedger(kind, dated, record)
    const isInOpening = entry.day < trackedSince && mayBeHeld(record)
    if (isInOpening) return { ...entry, postedOn: entry.day, isHeld: true, isInOpening }
    return statements.length > 0 ? placedAmong(statements, entry) : entry
  }

  const payments = sources.payments.map(record => placed('payment', record.paidOn, record))
  const adjustments = sources.adjustments.map(record => placed(record.kind, record.day, record))
  return statements.concat(payments, adjustments).sort(byPosting)
}
