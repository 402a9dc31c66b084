// Reads one cell of a debt sheet. Each reader gives `{ value }`, or `{ problem }` rather than a guess.
import { readMoney } from '../../money.js'
import { foldText } from '../../text.js'
import { wordsOf } from './headings.js'

const WORKED_OUT = /^(\d+\.\d\d)(\d)\d+$/
const LAST_DAY = 31
const PAID = /^(?:(?:fully )?paid(?: off| in full| na)?|settled|closed|done|(?:bayad|tapos)(?: na)?|true|yes|oo)$/
const BEHIND = /^(?:over ?due|od|past due|late|delayed|delinquent|default(?:ed)?)$/
const TICK = /^[✓✔✅☑]/
const OPEN_ENDED = /^(?:any ?time|flexible|kahit (?:kailan|kelan|magkano)|(?:ka)?pag (?:may|meron|kaya|nagka)|when able|(?:no|walang) (?:due|date|deadline|petsa|fixed))/
const DEDUCTED = /\b(?:(?:salary|payroll) deduct\w*|kaltas)\b/
const COUNT = /^(\d{1,4})(?:\.0+)?(?: ?(?:\/|of|out of) ?(\d{1,4}))? ?(?:x|mos?\.?|months?|buwan|payments?|hulog)?$/i
const PERCENT = /^(\d{1,3}(?:\.\d{1,4})?) ?%$/
const AMOUNT_AND_WORDS = /^(.*?\dk?)(?: ?\/ ?| )([a-z].*)$/i

// The first match wins: "Ate Tala" is a sister, and CARD is a microfinance group.
const KINDS = [
  ['payLater', /pay ?later|\b(?:bnpl|spay|ggives|atome|bill ?ease)\b/],
  ['card', /\b(?:cards?(?! (?:inc|mri|bank|sme)\b)|cc|visa|mastercard)\b/],
  ['fiveSix', /\b(?:5 6|five six|b[ou]mbay)\b/],
  ['tab', /\b(?:store|tab|tindahan|sari sari|lista)\b/],
  ['family', /\b(?:family|friends?|relatives?|informal|pamilya|kaibigan|kamag anak|tao)\b/],
  ['family', /^(?:ate|kuya|tit[ao]|lol[ao]|mama|papa|nanay|tatay|nin[ao]ng|(?:ku)?mare|(?:kum)?pare|pinsan)\b/],
  ['app', /\b(?:apps?|online|olas?|tala|juan ?hand|digido|cashalo|[gs]loan)\b/],
  ['loan', /\b(?:banks?|bangko|government|gobyerno|salary|sss|pag ?ibig|gsis|coop)\b/],
  ['loan', /\b(?:(?:personal|car|auto|motor\w*|housing) loan|home credit)\b/]
]

const FREQUENCIES = [
  ['twoWeeks', /\b(?:bi ?weekly|fortnightly|(?:2|two) weeks|dalawang linggo)\b/],
  ['halfMonth', /\b(?:semi ?monthly|twice|2x|cut ?off|payday|sweldo|sahod|kinsenas)\b/],
  ['day', /\b(?:daily|(?:every|per) ?day|araw araw|arawan|kada araw)\b/],
  ['week', /\b(?:weekly|(?:every|per) (?:week|wk)|lingguhan|linggo linggo|kada linggo)\b/],
  ['month', /\b(?:monthly|(?:every|per) (?:month|mo)|buwanan|buwan buwan|kada buwan)\b/],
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
const notACount = text => (/* i18n */ { id: 'debts.import.notACount', message: '"{text}" is not a number of payments. Enter what you owe now.', values: { text } })
const twoReadings = text => (/* i18n */ { id: 'debts.import.twoReadings', message: '"{text}" could be one date or two days of the month. Choose when you pay.', values: { text } })

/** A formula leaves many decimals, as in 1916.666667, and these are rounded to the centavo. */
export function readAmount (text) {
  const [, kept, nextDigit] = WORKED_OUT.exec(text) ?? []
  const amount = readMoney(kept ?? text)
  return nextDigit >= 5 && !amount.problem ? { value: amount.value + 1 } : amount
}

export const kindIn = text => firstMatch(KINDS, text)

export const saysPaid = text => PAID.test(wordsOf(text)) || TICK.test(text)

export const saysBehind = text => BEHIND.test(wordsOf(text))

export const saysDeducted = text => DEDUCTED.test(wordsOf(text))

/** "12 mos" is `{ count }`, and "7/12" is `{ count, outOf }`. */
export function readCount (text) {
  const [, count, outOf] = COUNT.exec(text) ?? []
  return count ? { value: { count: Number(count), outOf: outOf && Number(outOf) } } : { problem: notACount(text) }
}

export function readFrequency (text) {
  const value = firstMatch(FREQUENCIES, text)
  return value ? { value } : { problem: unknownFrequency(text) }
}

/** `{ amount, every }` for "1,650", "200/day" or "500 kada linggo". "Kahit magkano" gives neither. */
export function readPayment (text) {
  if (OPEN_ENDED.test(wordsOf(text))) return { value: {} }
  const [, digits, words] = AMOUNT_AND_WORDS.exec(text) ?? []
  const every = words && readFrequency(`per ${words.replace(/^a /i, '')}`).value
  const { value: amount, problem } = readAmount(every ? digits : text)
  return problem ? { problem } : { value: { amount, every } }
}

/** A card's minimum may also be a share of its bill, as in "5%", which gives `{ percent }`. */
export function readMinimum (text) {
  const [, percent] = PERCENT.exec(text) ?? []
  return percent ? { value: { percent: String(Number(percent)) } } : readPayment(text)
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
  if (OPEN_ENDED.test(wordsOf(text))) return { value: { every: 'none' } }
  // It does not say on which days, so the borrower is asked.
  if (saysDeducted(text)) return { value: { every: every ?? 'month' } }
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
  // "30th (sweldo)" is one payday, not both.
  if (frequency === 'halfMonth' && /\d(?!x)/i.test(text)) return { problem: unknownFrequency(text) }
  if (frequency) return { value: { every: frequency } }
  const weekday = WEEKDAYS.findIndex(pattern => pattern.test(plain)) + 1
  if (weekday > 0) return { value: { every: every ?? 'week', weekday } }

  const { value: date, problem } = readDay(text)
  return date ? { value: { date } } : { problem }
}
