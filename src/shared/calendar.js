// A day is a 'YYYY-MM-DD' string in the phone's own zone and a month is 'YYYY-MM', so both sort
// and compare as text. Ledgers step through thousands of them, so moment only reads and writes words.
import moment from 'moment'

const DAY_MS = 86_400_000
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

/** The day that a moment (a Date, milliseconds or ISO text) falls on where the phone is. */
export const dayOf = time => moment(time).format('YYYY-MM-DD')

/** The 'HH:mm' of a moment where the phone is. */
export const clockTimeOf = time => moment(time).format('HH:mm')

/** The Date at which a day reaches an 'HH:mm' where the phone is. */
export const dateAt = (day, clockTime = '00:00') => moment(`${day}T${clockTime}`).toDate()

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

export const monthsBetween = (from, to) => (yearOf(to) - yearOf(from)) * 12 + monthIndexOf(to) - monthIndexOf(from)

const MONTHS = moment.months()
const SHORT_MONTHS = moment.monthsShort()

export const formatShortMonth = month => SHORT_MONTHS[monthIndexOf(month)]
export const formatMonth = month => `${formatShortMonth(month)} ${yearOf(month)}`
export const formatShortDay = day => `${formatShortMonth(day)} ${dayOfMonth(day)}`
export const formatDay = day => `${formatShortDay(day)}, ${yearOf(day)}`
export const formatLongDay = day => `${MONTHS[monthIndexOf(day)]} ${dayOfMonth(day)}, ${yearOf(day)}`
export const formatWeekday = weekday => moment.weekdays(weekday % 7)
export const formatOrdinal = number => moment.localeData().ordinal(number)
export const formatClockTime = clockTime => moment(clockTime, 'HH:mm').format('h:mm A')
export const formatTimeAgo = (time, now) => moment.min(moment(time), moment(now)).from(now)

/** "Jan 15" within today's year, else "Jan 15, 2028". */
export const formatNearDay = (day, today) => (yearOf(day) === yearOf(today) ? formatShortDay(day) : formatDay(day))

const SPELLED_DAYS = ['YYYY M D', 'YYYY MM DD', ...['MMM', 'MMMM'].flatMap(month =>
  ['D', 'DD', 'Do'].flatMap(day => [`${month} ${day} YYYY`, `${day} ${month} YYYY`]))]
const MONTH_FIRST = ['M D YYYY', 'MM DD YYYY']
const DAY_FIRST = ['D M YYYY', 'DD MM YYYY']

const WEEKDAY_OR_TIME = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+|[ T]\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?$/gi
const SHORT_YEAR = /^(\d\d?\/\d\d?\/|\d\d?-[a-z]{3}-)(\d\d)$/i

function dayAs (formats, text) {
  const date = text.trim().replace(WEEKDAY_OR_TIME, '').replace(SHORT_YEAR, (_, start, year) => `${start}20${year}`).replace(/\bsept\b/i, 'Sep')
  const day = moment(date.replace(/[\s,./-]+/g, ' '), formats, true).format('YYYY-MM-DD')
  return isDay(day) ? day : undefined
}

/**
 * A function that reads a date as people and spreadsheets spell it: `{ value }`, or `{ problem }` when it is
 * no date or could be two. In a `column` that holds 8/14/2026, the date 8/4/2026 can only be in August.
 */
export function dayReaderFor (column) {
  const orders = [MONTH_FIRST, DAY_FIRST]
  const numeric = [...new Set(column)].filter(text => dayAs(orders.flat(), text))
  const fitting = orders.filter(order => numeric.every(text => dayAs(order, text)))
  const spellings = [SPELLED_DAYS, ...(fitting.length > 0 ? fitting : orders)]
  return text => {
    const [value, other] = new Set(spellings.map(formats => dayAs(formats, text)).filter(Boolean))
    if (other) return { problem: `"${text}" could be ${formatDay(value)} or ${formatDay(other)}. Write it as ${value} or ${other}.` }
    return value ? { value } : { problem: `"${text}" is not a date. Write it like 2027-01-15.` }
  }
}
