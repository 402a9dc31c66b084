// Baon and fares are said by the day, the week and the child. This brings such a line down to a price and days.
import { tidyText } from '../../text.js'
import { tokenize } from './tokens.js'

const SCHOOL_DAYS_A_WEEK = 5
const SCHOOL_DAYS_A_MONTH = 22
const PER = '(?:/|\\b(?:per|a|an|kada|bawat|every|each|sa isang)) ?'
const CHILD = '(?:kids?|child(?:ren)?|batas?|anak|estudyante|students?|tao|pax|apo)\\b'

const EACH_DAY = /\b(?:araw[- ]?araw|daily|everyday|every day|each day|sa isang araw)\b/i
const EACH_WEEK = new RegExp(`${PER}(?:week|wk|linggo)\\b|\\b(?:weekly|lingguhan|linggo-linggo)\\b`, 'i')
const EACH_MONTH = new RegExp(`${PER}(?:month|buwan)\\b|\\b(?:monthly|buwanan|buwan-buwan)\\b`, 'i')
const WHOLE_PERIOD = new RegExp(`${PER}(?:cut-?off|kinsenas|sweldo)\\b`, 'i')
const WEEKS = /(\d{1,2}|[a-z]+) ?(?:weeks?|wks?|linggo)\b/i
const CHILDREN = new RegExp(`(?:(?:[x×*]|\\b(?:for|ng|para sa)) ?)?(\\d|\\b[a-z]+)(?: na)? ?${CHILD}`, 'i')
const EACH_CHILD = new RegExp(`${PER}(?:${CHILD}|isa\\b)|\\b(?:each|ea)\\b|\\bti?a?g[- ]?(?=[₱p]?\\d)`, 'i')
const THIRD_FACTOR = /(\d ?(?:days?|araw)? ?[x×*] ?[₱p]?[\d.]+ ?(?:days?|araw)?) ?[x×*] ?(\d+)(?! ?(?:days?|araw))\b/i
const FIRST_OF_THREE = /(?:[x×*] ?)?\b(\d) ?[x×*] ?(?=[₱p]?[\d.]+ ?[x×*] ?\d)|[x×*] ?(\d) ?(?=[x×*] ?\d+ ?(?:days?|araw))/i
const TIMES = /[×*@]|(?<![a-z])x(?![a-z])|\btig/i
const TWO_NAMED = /\bkambal\b|\btwins\b|\b[a-zñ]+ (?:at|and|&) [a-zñ]+/i

const numberIn = word => Number(tokenize(word)[0]?.digits)

function withoutChildren (text) {
  const counted = CHILDREN.exec(text)
  if (counted && numberIn(counted[1]) >= 1) {
    const mayBeShared = !EACH_CHILD.test(text) && !TIMES.test(text)
    return { text: text.replace(CHILDREN, ' ').replace(EACH_CHILD, ' '), children: numberIn(counted[1]), mayBeShared }
  }
  const first = FIRST_OF_THREE.exec(text)
  if (first) return { text: text.replace(FIRST_OF_THREE, ' '), children: Number(first[1] ?? first[2]) }
  const third = THIRD_FACTOR.exec(text)
  if (third) return { text: text.replace(THIRD_FACTOR, '$1'), children: Number(third[2]) }
  if (TWO_NAMED.test(text) && EACH_CHILD.test(text)) return { text: text.replace(EACH_CHILD, ' '), children: 2 }
  return { text, children: 1 }
}

function weeksAsDays (text) {
  const weeks = numberIn(WEEKS.exec(text)?.[1] ?? '')
  return weeks >= 1 && weeks <= 5 ? text.replace(WEEKS, `${weeks * SCHOOL_DAYS_A_WEEK} days`) : text
}

/**
 * `{ text, children, daysPaidFor, isByTheDay }`: the line without those words, how many children each get its price,
 * and how many school days that price covers. "baon 250 per week x 2 kids" is "baon 250/day", 2 and 5.
 * With `mayBeShared`, nothing says that the price is for each child.
 */
export function simplifyBaon (typed) {
  const daysPaidFor = (EACH_WEEK.test(typed) && SCHOOL_DAYS_A_WEEK) || (EACH_MONTH.test(typed) && SCHOOL_DAYS_A_MONTH) || 1
  const span = [EACH_DAY, EACH_WEEK, EACH_MONTH].find(words => words.test(typed))
  const withoutSpan = span ? typed.replace(span, ' ') : typed.replace(WHOLE_PERIOD, ' total')
  const { text, children, mayBeShared } = withoutChildren(weeksAsDays(withoutSpan))
  return { text: tidyText(text), children, mayBeShared, daysPaidFor, isByTheDay: span !== undefined }
}
