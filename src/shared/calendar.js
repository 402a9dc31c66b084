// A day is a 'YYYY-MM-DD' string in the phone's own zone and a month is 'YYYY-MM', so both sort
// and compare as text. Ledgers step through thousands of them, so moment only reads and writes words.
import moment from 'moment'
import { say } from './words.js'

export const DAY_MS = 86_400_000
const DAY_SHAPE = /^(?:19|2\d)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/

const twoDigits = number => (number < 10 ? `0${number}` : `${number}`)
const yearOf = dayOrMonth => Number(dayOrMonth.slice(0, 4))
const monthIndexOf = dayOrMonth => Number(dayOrMonth.slice(5, 7)) - 1
const utcMidnight = day => Date.UTC(yearOf(day), monthIndexOf(day), dayOfMonth(day))

function dayInUtc (time) {
  const date = new Date(time)
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`
}

export const isDay = value =>
  typeof value === 'string' && DAY_SHAPE.test(value) && dayOfMonth(value) <= daysInMonth(value)

/** The day that a moment (a Date, milliseconds or ISO text with its zone) falls on where the phone is. */
export function dayOf (time) {
  const date = new Date(time)
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
}

/** The 'HH:mm' of a moment where the phone is. */
export const clockTimeOf = time => moment(time).format('HH:mm')

/** The Date at which a day reaches an 'HH:mm' where the phone is. */
export function dateAt (day, clockTime = '00:00') {
  const [hours, minutes] = clockTime.split(':').map(Number)
  return new Date(yearOf(day), monthIndexOf(day), dayOfMonth(day), hours, minutes)
}

export const monthOf = day => day.slice(0, 7)
export const dayOfMonth = day => Number(day.slice(8, 10))

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = day => new Date(utcMidnight(day)).getUTCDay() || 7

export const daysInMonth = month => new Date(Date.UTC(yearOf(month), monthIndexOf(month) + 1, 0)).getUTCDate()

/** That day of the month, or the month's last day when it has fewer. */
export const dayInMonth = (month, number) =>
  `${month}-${twoDigits(number <= 28 ? number : Math.min(number, daysInMonth(month)))}`

export const addDays = (day, count) => dayInUtc(utcMidnight(day) + count * DAY_MS)
export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS

export function addMonths (month, count) {
  const index = yearOf(month) * 12 + monthIndexOf(month) + count
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`
}

/** The same day of the next month, or its last day when it has fewer. */
export const aMonthAfter = day => dayInMonth(addMonths(monthOf(day), 1), dayOfMonth(day))

export const monthsBetween = (from, to) => (yearOf(to) - yearOf(from)) * 12 + monthIndexOf(to) - monthIndexOf(from)

const SHORT_MONTHS = /* i18n */ { id: 'calendar.months', message: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec' }
const WEEKDAYS = /* i18n */ { id: 'calendar.weekdays', message: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday' }

export const formatShortMonth = month => say(SHORT_MONTHS).split(' ')[monthIndexOf(month)]
export const formatWeekday = weekday => say(WEEKDAYS).split(' ')[weekday - 1]

export const formatMonth = month => say(/* i18n */ {
  id: 'calendar.month', message: '{month} {year}', values: { month: formatShortMonth(month), year: yearOf(month) }
})

export const formatShortDay = day => say(/* i18n */ {
  id: 'calendar.shortDay', message: '{month} {day}', values: { month: formatShortMonth(day), day: dayOfMonth(day) }
})

export const formatDay = day => say(/* i18n */ {
  id: 'calendar.day',
  message: '{month} {day}, {year}',
  values: { month: formatShortMonth(day), day: dayOfMonth(day), year: yearOf(day) }
})

export const formatOrdinal = number => say(/* i18n */ {
  id: 'calendar.ordinal',
  message: '{number, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}',
  values: { number }
})

/** "January 15, 2027" in every language, for letters, which are in English. */
export const formatLongDay = day => moment(day).format('MMMM D, YYYY')
export const formatClockTime = clockTime => moment(clockTime, 'HH:mm').format('h:mm A')

/** The day that `text` spells exactly in one of moment's `formats`, or undefined. */
export function parseDay (text, formats) {
  const day = moment(text, formats, true).format('YYYY-MM-DD')
  return isDay(day) ? day : undefined
}

const TIMES_AGO = {
  years: /* i18n */ { id: 'calendar.yearsAgo', message: '{count, plural, =1 {a year ago} other {# years ago}}' },
  months: /* i18n */ { id: 'calendar.monthsAgo', message: '{count, plural, =1 {a month ago} other {# months ago}}' },
  days: /* i18n */ { id: 'calendar.daysAgo', message: '{count, plural, =1 {a day ago} other {# days ago}}' },
  hours: /* i18n */ { id: 'calendar.hoursAgo', message: '{count, plural, =1 {an hour ago} other {# hours ago}}' },
  minutes: /* i18n */ { id: 'calendar.minutesAgo', message: '{count, plural, =1 {a minute ago} other {# minutes ago}}' }
}

export function formatTimeAgo (time, now) {
  const passed = moment.duration(moment(now).diff(time))
  const unit = Object.keys(TIMES_AGO).find(unit => passed.as(unit) >= 1)
  if (!unit) return say(/* i18n */ { id: 'calendar.justNow', message: 'just now' })
  return say({ ...TIMES_AGO[unit], values: { count: Math.floor(passed.as(unit)) } })
}

/** "Jan 15" within today's year, else "Jan 15, 2028". */
export const formatNearDay = (day, today) => (yearOf(day) === yearOf(today) ? formatShortDay(day) : formatDay(day))
