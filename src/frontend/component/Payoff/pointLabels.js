import { t } from '@lingui/core/macro'
import { formatDay, formatMonth, formatShortDay, formatShortMonth, monthOf } from '../../../shared/calendar.js'

const shortMonth = day => `${formatShortMonth(day)} ${day.slice(0, 4)}`

function labelOf ({ kind, day }, next) {
  if (kind === 'opening' && next?.day === day) return t`At first`
  return kind === 'opening' || kind === 'now' ? formatShortDay(day) : shortMonth(day)
}

function captionOf (point) {
  const day = formatDay(point.day)
  const month = formatMonth(monthOf(point.day))
  if (point.kind === 'now') return day
  if (point.kind === 'opening') return t`At the start, ${day}`
  return point.kind === 'past' ? t`End of ${month}` : t`End of ${month}, if all goes to plan`
}

/** A LineChart's props for `{ kind, day }` points that run from the past into the future. It opens on the present. */
export const pointLabels = points => ({
  labels: points.map((point, index) => labelOf(point, points[index + 1])),
  captions: points.map(captionOf),
  initialIndex: points.findIndex(({ kind }) => kind === 'now')
})
