import { plural, t } from '@lingui/core/macro'
import { mdiCalendarBlankOutline, mdiClockAlertOutline } from '@mdi/js'
import { daysBetween, formatNearDay } from '../../../shared/calendar.js'
import { Badge } from '../Common/index.js'

function describeComing (date, today) {
  if (date === today) return t`Due today`
  const day = formatNearDay(date, today)
  return daysBetween(today, date) === 1 ? t`Due tomorrow` : t`Due ${day}`
}

export function DueBadge ({ day, today }) {
  const count = daysBetween(day, today)
  if (count > 0) {
    return (
      <Badge tone='danger' icon={mdiClockAlertOutline}>{plural(count, { 1: '# day overdue', other: '# days overdue' })}</Badge>
    )
  }
  return <Badge tone={count === 0 ? 'warning' : 'muted'} icon={mdiCalendarBlankOutline}>{describeComing(day, today)}</Badge>
}
