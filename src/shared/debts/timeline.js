// The order in which a debt's stored entries reach its balance.
import { addDays, dayOf } from '../calendar.js'
import { compareText } from '../text.js'

/** A record from another client may have no `recordedAt`. */
export const recordedAtOf = record => record.recordedAt ?? record.updatedAt ?? ''

export const byRecording = (left, right) => compareText(recordedAtOf(left), recordedAtOf(right)) || compareText(left.id, right.id)

const byPosting = (left, right) => compareText(left.postedOn, right.postedOn) || byRecording(left.record, right.record)

/**
 * No form takes a later day than today, so an entry dated ahead did happen. Tomorrow is today in another time zone;
 * anything later came from a wrong clock, and counts from when it was stored.
 */
function dayCounted (day, { updatedAt }, today) {
  if (day <= today || day === addDays(today, 1)) return day
  return updatedAt && dayOf(updatedAt) < today ? dayOf(updatedAt) : today
}

/**
 * Payments, adjustments and statements as `{ kind, day, postedOn, record }`, in posting order.
 * A statement sets the balance and so absorbs whatever is posted before it. An entry that it could not have known of,
 * recorded later but dated earlier, is therefore posted just after it. The opening balance acts the same way.
 */
export function postingOrder ({ trackedSince }, { payments, adjustments, statements }, today) {
  function postingDay (day) {
    const byToday = day > today ? today : day
    return byToday < trackedSince ? trackedSince : byToday
  }
  const matched = statements
    .map(record => {
      const day = dayCounted(record.day, record, today)
      return { kind: 'statement', day, postedOn: postingDay(day), record }
    })
    .sort(byPosting)
  const latestFirst = [...matched].reverse()

  function post (kind, dated, record) {
    const day = dayCounted(dated, record, today)
    if (record.alreadyCounted) return { kind, day, postedOn: day, record }
    const postedOn = postingDay(day)
    const unaware = latestFirst.find(statement => statement.postedOn >= postedOn && byRecording(statement.record, record) < 0)
    return { kind, day, postedOn: unaware?.postedOn ?? postedOn, record }
  }

  return [
    ...matched,
    ...payments.map(record => post('payment', record.paidOn, record)),
    ...adjustments.map(record => post(record.kind, record.day, record))
  ].sort(byPosting)
}
