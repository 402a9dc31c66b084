// Where a debt or one of its dues stands, as `{ words, tone }`.
import { plural, t } from '@lingui/core/macro'
import { addDays, daysBetween, formatNearDay } from '../../../shared/calendar.js'

export function describeDue ({ day, fromPay }, today) {
  const date = formatNearDay(day, today)
  if (day < today) {
    const days = daysBetween(day, today)
    return { words: plural(days, { 1: `Due ${date} · # day overdue`, other: `Due ${date} · # days overdue` }), tone: 'danger' }
  }
  if (fromPay) return { words: t`From your pay on ${date}`, tone: 'muted' }
  if (day === today) return { words: t`Due today`, tone: 'warning' }
  return { words: day === addDays(today, 1) ? t`Due tomorrow` : t`Due ${date}`, tone: 'muted' }
}

export function describeStanding ({ status, wasMoved, nextDue, today }) {
  if (status === 'archived') return { words: t`Archived`, tone: 'muted' }
  if (status === 'paid') return wasMoved ? { words: t`Moved to another loan`, tone: 'muted' } : { words: t`Paid`, tone: 'good' }
  return nextDue ? describeDue(nextDue, today) : { words: t`No due date`, tone: 'muted' }
}
