// Reads one cell of a debt sheet. Each reader gives `{ value }`, or `{ problem }` rather than a guess.
import { readMoney } from '../../money.js'
import { foldText } from '../../text.js'
import { wordsOf } from './headings.js'

const WORKED_OUT = /^(\d+\.\d\d)(\d)\d+$/
const LAST_DAY = 31
const PAID = /^(?:(?:fully )?paid(?: off| in full| na)?|settled|closed|done|(?:bayad|tapos)(?: na)?)$/

const KINDS = [
  ['payLater', /pay ?later|bnpl/],
  ['card', /\b(?:card|cc|visa|mastercard)\b/],
  ['fiveSix', /\b(?:5 6|five six|b[ou]mbay)\b/],
  ['tab', /\b(?:store|tab|tindahan|sari sari|lista)\b/],
  ['family', /\b(?:family|friend|relative|informal|pamilya|kaibigan|kamag anak)\b/],
  ['app', /\b(?:app|online|ola)\b/],
  ['loan', /\b(?:bank|bangko|government|gobyerno|salary|sss|pag ibig|gsis|coop)\b/]
]

const FREQUENCIES = [
  ['twoWeeks', /\b(?:bi ?weekly|fortnightly|(?:2|two) weeks|dalawang linggo)\b/],
  ['halfMonth', /\b(?:semi ?monthly|twice|2x|cut ?off|payday|sweldo|sahod|kinsenas)\b/],
  ['day', /\b(?:daily|every ?day|araw araw|arawan|kada araw)\b/],
  ['week', /\b(?:weekly|every week|lingguhan|linggo linggo|kada linggo)\b/],
  ['month', /\b(?:monthly|every month|buwanan|buwan buwan|kada buwan)\b/],
  ['once', /\b(?:once|one time|lump sum|isang beses|isang bagsak|isahan)\b/]
]

const WEEKDAYS = [
  /^(?:mon|mondays?|lunes)$/, /^(?:tues?|tuesdays?|martes)$/, /^(?:wed|wednesdays?|mi?yerkules|mi?yerkoles)$/,
  /^(?:thu|thurs?|thursdays?|hu?webes)$/, /^(?:fri|fridays?|bi?yernes)$/, /^(?:sat|saturdays?|sabado)$/,
  /^(?:sun|sundays?|linggo)$/
]

const FILLER = /\b(?:every|each|on|the|of|month|monthly|tuwing|kada|bawat|ika|ng|sa|buwan|day|a)\b-?/g

const firstMatch = (patterns, text) => patterns.find(([, pattern]) => pattern.test(wordsOf(text)))?.[0]

const unknownFrequency = text => (/* i18n */ { id: 'debts.import.unknownFrequency', message: '"{text}" does not say how often you pay. Choose it here.', values: { text } })
const twoReadings = text => (/* i18n */ { id: 'debts.import.twoReadings', message: '"{text}" could be one date or two days of the month. Choose when you pay.', values: { text } })

/** A formula leaves many decimals, as in 1916.666667, and these are rounded to the centavo. */
export function readAmount (text) {
  const [, kept, nextDigit] = WORKED_OUT.exec(text) ?? []
  const amount = readMoney(kept ?? text)
  return nextDigit >= 5 && !amount.problem ? { value: amount.value + 1 } : amount
}

export const kindIn = text => firstMatch(KINDS, text)

export const saysPaid = text => PAID.test(wordsOf(text))

export function readFrequency (text) {
  const value = firstMatch(FREQUENCIES, text)
  return value ? { value } : { problem: unknownFrequency(text) }
}

/** "Every 15th and end of the month" becomes "15 and 31". */
const asDayNumbers = text => foldText(text)
  .replace(/\b(?:end|last day|eom|katapusan)\b/g, LAST_DAY)
  .replace(/\bkinsenas?\b|\bkinse\b/g, '15')
  .replace(/(\d)(?:st|nd|rd|th)\b|(\d)\.0+$/g, '$1$2')
  .replace(FILLER, '')
  .trim()

const isDayOfMonth = number => number >= 1 && number <= LAST_DAY

/** The debt form's values for a due such as "20", "15/30", "Friday" or "daily", or `{ date }` for a whole date. */
export function readDue (text, { every, readDay }) {
  const plain = asDayNumbers(text)
  if (/^\d\d?$/.test(plain)) return { value: { every: every ?? 'month', dueDay: Number(plain) } }

  const [, first, separator, second] = /^(\d\d?) *(&|and|at|,|\/|-| ) *(\d\d?)$/.exec(plain) ?? []
  if (isDayOfMonth(first) && isDayOfMonth(second)) {
    // "10/25" is October 25 as much as the 10th and the 25th.
    const mayBeDate = /^\d+[/-]\d+$/.test(text) && separator !== ' ' && Math.min(first, second) <= 12
    if (mayBeDate && every !== 'halfMonth') return { problem: twoReadings(text) }
    return { value: { every: 'halfMonth', dueDay: Number(first), secondDay: Number(second) } }
  }

  const frequency = readFrequency(text).value
  if (frequency) return { value: { every: frequency } }
  const weekday = WEEKDAYS.findIndex(pattern => pattern.test(plain)) + 1
  if (weekday > 0) return { value: { every: every ?? 'week', weekday } }

  const { value: date, problem } = readDay(text)
  return date ? { value: { date } } : { problem }
}
