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
  if (day <= today || day === addDays(today, 1)) return day
  return updatedAt && dayOf(updatedAt) < today ? dayOf(updatedAt) : today
}

/** Whether a balance of a later date holds this entry even when the entry is recorded after it. */
export const mayBeHeld = record => record.alreadyCounted ?? followsCurrentRules(record)

/**
 * A recorded entry of the history, before the ledger has filled in what it did. It is `notedLater` when it was recorded
 * after a balance that already holds it, and `goesFirst` when a statement of its own day does.
 */
function entryOf (kind, day, postedOn, record, notedLater, goesFirst = false) {
  return {
    key: record.id,
    kind,
    day,
    postedOn,
    amount: record.amount ?? record.balance,
    record,
    notedLater,
    goesFirst,
    change: 0,
    balance: undefined,
    covers: undefined,
    dueOn: undefined,
    onTime: undefined
  }
}

/**
 * Payments, adjustments and statements as entries, in order. A statement sets the balance, and so holds whatever is
 * posted before it. An entry of an earlier date that it does not hold is posted just after it.
 */
export function postingOrder ({ trackedSince }, { payments, adjustments, statements }, today) {
  function withinLedger (day) {
    const byToday = day > today ? today : day
    return byToday < trackedSince ? trackedSince : byToday
  }

  const matched = statements.map(record => {
    const day = dayCounted(record.day, record, today)
    return entryOf('statement', day, withinLedger(day), record, false)
  }).sort(byPosting)

  function post (kind, dated, record) {
    const isPlain = matched.length === 0 && dated >= trackedSince && dated <= today
    if (isPlain) return entryOf(kind, dated, dated, record, record.alreadyCounted)

    const day = dayCounted(dated, record, today)
    if (day < trackedSince && mayBeHeld(record)) return entryOf(kind, day, day, record, true)
    const postedOn = withinLedger(day)
    const isEarlier = statement => byRecording(statement.record, record) < 0
    const recordedBefore = matched.findLast(statement => statement.postedOn >= postedOn && isEarlier(statement))
    if (recordedBefore && !mayBeHeld(record)) return entryOf(kind, day, recordedBefore.postedOn, record, false)
    if (recordedBefore) {
      const isHeldOnItsDay = record.alreadyCounted === true && followsCurrentRules(record)
      return entryOf(kind, day, postedOn, record, isHeldOnItsDay || recordedBefore.postedOn > postedOn, isHeldOnItsDay)
    }

    // Paid in Manila after midnight, then matched in Riyadh where it was still yesterday.
    const yesterdays = matched.find(statement => statement.record.ofToday && statement.postedOn < postedOn &&
      !isEarlier(statement) && addDays(statement.postedOn, 1) === postedOn)
    return entryOf(kind, day, yesterdays?.postedOn ?? postedOn, record, record.alreadyCounted)
  }

  return matched.concat(
    payments.map(record => post('payment', record.paidOn, record)),
    adjustments.map(record => post(record.kind, record.day, record))
  ).sort(byPosting)
}
