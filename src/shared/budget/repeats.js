// The days on which a line's rule makes it fall.
import { addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf } from '../calendar.js'
import { periodHolds } from '../periods.js'

const SECOND_PAYDAY = 30
const HALF_MONTH = 15

const secondPaydayOf = month => dayInMonth(month, SECOND_PAYDAY)

function monthDayOf ({ repeat, date, monthDay }) {
  if (monthDay) return monthDay
  return repeat === 'cutoff' && date === secondPaydayOf(monthOf(date)) ? SECOND_PAYDAY : dayOfMonth(date)
}

/** A line that falls each cutoff keeps to two days of the month: the 15th and 30th, the 5th and 20th. */
export function cutoffDayNumbers (terms) {
  if (terms.monthDays) return terms.monthDays
  const number = monthDayOf(terms)
  return number > HALF_MONTH ? [number - HALF_MONTH, number] : [number, number + HALF_MONTH]
}

function cutoffDaysIn (month, terms) {
  if (terms.monthDays) return terms.monthDays.map(number => dayInMonth(month, number))
  const [early, late] = cutoffDayNumbers(terms)
  // February's second cutoff starts on its last day, so a 28th or 29th steps back to stay in the first.
  const latest = late < SECOND_PAYDAY ? dayOfMonth(secondPaydayOf(month)) - 1 : late
  return [dayInMonth(month, early), dayInMonth(month, Math.min(late, latest))]
}

const eachMonth = daysIn => (terms, { start, end }) => {
  const days = []
  for (let month = monthOf(start); month <= monthOf(end); month = addMonths(month, 1)) days.push(...daysIn(month, terms))
  return days
}

const everyFewDays = step => ({ date }, { start, end }) => {
  const days = []
  const first = addDays(date, Math.ceil(daysBetween(date, start) / step) * step)
  for (let day = first; day <= end; day = addDays(day, step)) days.push(day)
  return days
}

const CANDIDATE_DAYS = {
  once: ({ date }) => [date],
  day: everyFewDays(1),
  week: everyFewDays(7),
  twoWeeks: everyFewDays(14),
  cutoff: eachMonth(cutoffDaysIn),
  month: eachMonth((month, terms) => [dayInMonth(month, monthDayOf(terms))])
}

/** The days from `start` to `end`, both included, on which these terms fall. */
export function daysOf (terms, { start, end }) {
  const range = { start: start > terms.date ? start : terms.date, end }
  if (range.start > end) return []
  return CANDIDATE_DAYS[terms.repeat](terms, range).filter(day => periodHolds(range, day))
}

/** The `monthDay` that keeps these terms on their days when they restart from a later occurrence. */
export function keptMonthDay (terms) {
  const keepsToADay = terms.repeat === 'month' || (terms.repeat === 'cutoff' && !terms.monthDays)
  return keepsToADay ? monthDayOf(terms) : undefined
}

/** The timing of `terms`, restarted on `date`, one of the days on which they fall. */
export const timingFrom = (terms, date) =>
  ({ date, repeat: terms.repeat, monthDay: keptMonthDay(terms), monthDays: terms.monthDays })
