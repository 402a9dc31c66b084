import { formatDay, formatMonth, formatShortDay, formatShortMonth, monthOf } from '../../../shared/calendar.js'

const shortMonth = day => `${formatShortMonth(day)} ’${day.slice(2, 4)}`
const monthEnd = day => `End of ${formatMonth(monthOf(day))}`

const CAPTION_BY_KIND = {
  opening: day => `At the start, ${formatDay(day)}`,
  past: monthEnd,
  now: formatDay,
  projected: day => `${monthEnd(day)}, if all goes to plan`
}

/** A LineChart's props for `{ kind, day }` points that run from the past into the future. It opens on the present. */
export const pointLabels = points => ({
  labels: points.map(({ kind, day }) => (kind === 'opening' || kind === 'now' ? formatShortDay(day) : shortMonth(day))),
  captions: points.map(({ kind, day }) => CAPTION_BY_KIND[kind](day)),
  initialIndex: points.findIndex(({ kind }) => kind === 'now')
})
