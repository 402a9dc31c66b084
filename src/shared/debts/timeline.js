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
 * @typedef {object} Posting
 * @property {string} kind
 * @property {string} day Its own date.
 * @property {string} postedOn The day on which it reaches the balance. Before the day added, it is only history.
 * @property {boolean} notedLater It was recorded after a balance that already holds it.
 * @property {boolean} goesFirst It goes before a statement of its own day, which holds it.
 * @property {object} record
 */

/**
 * Payments, adjustments and statements as {@link Posting}s, in order. A statement sets the balance, and so holds
 * whatever is posted before it. An entry of an earlier date that it does not hold is posted just after it.
 */
export function postingOrder ({ trackedSince }, { payments, adjustments, statements }, today) {
  function withinLedger (day) {
    const byToday = day > today ? today : day
    return byToday < trackedSince ? trackedSince : byToday
  }
  const posting = (kind, day, postedOn, record, notedLater = false, goesFirst = false) =>
    ({ kind, day, postedOn, record, notedLater, goesFirst })

  const matched = statements.map(record => {
    const day = dayCounted(record.day, record, today)
    return posting('statement', day, withinLedger(day), record)
  }).sort(byPosting)

  function post (kind, dated, record) {
    const isPlain = matched.length === 0 && dated >= trackedSince && dated <= today
    if (isPlain) return { kind, day: dated, postedOn: dated, record, notedLater: record.alreadyCounted, goesFirst: false }

    const day = dayCounted(dated, record, today)
    if (day < trackedSince && mayBeHeld(record)) return posting(kind, day, day, record, true)
    const postedOn = withinLedger(day)
    const isEarlier = statement => byRecording(statement.record, record) < 0
    const recordedBefore = matched.findLast(statement => statement.postedOn >= postedOn && isEarlier(statement))
    if (recordedBefore && !mayBeHeld(record)) return posting(kind, day, recordedBefore.postedOn, record)
    if (recordedBefore) {
      const isHeldOnItsDay = record.alreadyCounted === true && followsCurrentRules(record)
      return posting(kind, day, postedOn, record, isHeldOnItsDay || recordedBefore.postedOn > postedOn, isHeldOnItsDay)
    }

    // Paid in Manila after midnight, then matched in Riyadh where it was still yesterday.
    const yesterdays = matched.find(statement => statement.record.ofToday && statement.postedOn < postedOn &&
      !isEarlier(statement) && addDays(statement.postedOn, 1) === postedOn)
    return posting(kind, day, yesterdays?.postedOn ?? postedOn, record, record.alreadyCounted)
  }

  return [
    ...matched,
    ...payments.map(record => post('payment', record.paidOn, record)),
    ...adjustments.map(record => post(record.kind, record.day, record))
  ].sort(byPosting)
}
