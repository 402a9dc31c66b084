// Where a debt or one of its dues stands, as `{ words, tone }`.
import { plural, t } from '@lingui/core/macro'
import { addDays, daysBetween, formatNearDay } from '../../../shared/calendar.js'

/** The count of days tells the year, which would not fit on a debt's card. */
function describeOverdue (day, today) {
  const date = formatNearDay(day, day)
  const days = daysBetween(day, today)
  return plural(days, { 1: `Due ${date} · # day overdue`, other: `Due ${date} · # days overdue` })
}

export function describeDue ({ day, fromPay }, today) {
  if (day < today) return { words: describeOverdue(day, today), tone: 'danger' }
  const date = formatNearDay(day, today)
  if (fromPay) return { words: t`From your pay on ${date}`, tone: 'muted' }
  if (day === today) return { words: t`Due today`, tone: 'warning' }
  return { words: day === addDays(today, 1) ? t`Due tomorrow` : t`Due ${date}`, tone: 'muted' }
}

export function describeStanding ({ status, wasMoved, nextDue, today }) {
  if (status === 'archived') return { words: t`Archived`, tone: 'muted' }
  if (status === 'paid') {
    return wasMoved ? { words: t`Moved to another loan`, tone: 'muted' } : { words: t`Paid`, tone: 'good' }
  }
  return nextDue ? describeDue(nextDue, today) : { words: t`No due date`, tone: 'muted' }
}
