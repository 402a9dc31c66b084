// Dates as people and spreadsheets spell them.
import { formatDay, parseDay } from './calendar.js'

const SPELLED_DAYS = ['YYYY M D', 'YYYY MM DD', ...['MMM', 'MMMM'].flatMap(month =>
  ['D', 'DD', 'Do'].flatMap(day => [`${month} ${day} YYYY`, `${day} ${month} YYYY`]))]
const MONTH_FIRST = ['M D YYYY', 'MM DD YYYY']
const DAY_FIRST = ['D M YYYY', 'DD MM YYYY']

const WEEKDAY_OR_TIME = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+|[ T]\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?$/gi
const SHORT_YEAR = /^(\d\d?\/\d\d?\/|\d\d?-[a-z]{3}-)(\d\d)$/i

function dayAs (formats, text) {
  const date = text.trim()
    .replace(WEEKDAY_OR_TIME, '')
    .replace(SHORT_YEAR, (_, start, year) => `${start}20${year}`)
    .replace(/\b(sep)t\b/i, '$1')
    .replace(/[\s,./-]+/g, ' ')
  return parseDay(date, formats)
}

const couldBeEither = (text, one, other) => (/* i18n */ {
  id: 'calendar.couldBeEither',
  message: '"{text}" could be {oneInWords} or {otherInWords}. Write it as {one} or {other}.',
  values: { text, one, other, oneInWords: formatDay(one), otherInWords: formatDay(other) }
})
const notADate = text =>
  (/* i18n */ { id: 'calendar.notADate', message: '"{text}" is not a date. Write it like 2027-01-15.', values: { text } })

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
    if (other) return { problem: couldBeEither(text, value, other) }
    return value ? { value } : { problem: notADate(text) }
  }
}
