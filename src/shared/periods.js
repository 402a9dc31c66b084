// Periods run payday to payday and are computed, never stored. One is `{ kind, start, end }`, both days included.
import { addDays, addMonths, dayInMonth, formatMonth, formatShortDay, formatShortMonth, monthOf, weekdayOf } from './calendar.js'

export const PERIOD_KINDS = ['week', 'cutoff', 'month']
export const PERIOD_KIND_BY_PAY_FREQUENCY = { weekly: 'week', semimonthly: 'cutoff', monthly: 'month' }

function weekHolding (day) {
  const start = addDays(day, 1 - weekdayOf(day))
  return { start, end: addDays(start, 6) }
}

function cutoffHolding (day) {
  const month = monthOf(day)
  const firstPayday = dayInMonth(month, 15)
  const secondPayday = dayInMonth(month, 30)
  if (day < firstPayday) return { start: dayInMonth(addMonths(month, -1), 30), end: dayInMonth(month, 14) }
  if (day < secondPayday) return { start: firstPayday, end: addDays(secondPayday, -1) }
  return { start: secondPayday, end: dayInMonth(addMonths(month, 1), 14) }
}

function monthHolding (day) {
  return { start: dayInMonth(monthOf(day), 1), end: dayInMonth(monthOf(day), 31) }
}

const HOLDING = { week: weekHolding, cutoff: cutoffHolding, month: monthHolding }

export const periodOf = (kind, day) => ({ kind, ...HOLDING[kind](day) })
export const nextPeriod = ({ kind, end }) => periodOf(kind, addDays(end, 1))
export const previousPeriod = ({ kind, start }) => periodOf(kind, addDays(start, -1))
export const periodHolds = ({ start, end }, day) => start <= day && day <= end

/** `count` periods in a row, oldest first, ending with `last`. */
export function periodsUpTo (last, count) {
  const periods = [last]
  while (periods.length < count) periods.unshift(previousPeriod(periods[0]))
  return periods
}

export const formatPeriod = ({ kind, start, end }) =>
  kind === 'month' ? formatMonth(monthOf(start)) : `${formatShortDay(start)} – ${formatShortDay(end)}`

/** For a chart's axis: "Jan" or "Jan 15". */
export const formatShortPeriod = ({ kind, start }) => (kind === 'month' ? formatShortMonth(start) : formatShortDay(start))
