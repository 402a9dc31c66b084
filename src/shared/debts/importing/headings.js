// What a column of someone's own debt sheet holds, told from its heading in English or Filipino.
import { foldText } from '../../text.js'

/** Lower-case words with single spaces: "Due_Date*" and "DueDate" both give "due date". */
export const wordsOf = text =>
  foldText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).replace(/[^a-z0-9%]+/g, ' ').trim()

// The first match wins, so "Interest paid" is passed over before "interest" can claim it.
const COLUMNS = [
  ['status', /\b(?:status|estado|kalagayan)\b/],
  [undefined, /\b(?:notes?|remarks?|contact|phone|limit|penalty|penalties|multa|fees?|id|ref|no|number|terms?)\b/],
  [undefined, /\b(?:last|huling|payoff|maturity|end|days|extra|overdue|past due)\b|^(?:total interest|interest (?:paid|amount))/],
  [undefined, /\b(?:months|payments|installments|instalments) (?:left|remaining|paid)|remaining (?:months|payments)|date paid/],
  ['borrowedOn', /\b(?:date (?:borrowed|released|of loan)|(?:loan|start|release) date|(?:petsa|kailan) .*(?:utang|hiram|hiniram))/],
  ['every', /\b(?:frequency|how often|schedule|dalas|kadalas)\b/],
  ['kind', /\b(?:type|kind|category|uri|klase)\b/],
  ['rate', /\b(?:rate|interest|interes|int|apr|tubo|porsi?yento|patong)\b|^%$/],
  ['instalment', /\b(?:min|minimum|amortization|amort|amount due|due amount|monthly due|mad)\b/],
  ['due', /\b(?:due|duedate|deadline|takdang?|petsa|kailan|singil|bayaran sa|araw ng|payment (?:date|day))\b/],
  ['paid', /\b(?:paid|nabayaran|nabayad|naibayad|naihulog|bayad na)\b/],
  ['original', /\b(?:original|orig|orihinal|starting|initial|beginning|opening)\b/],
  ['balance', /\b(?:balance|bal|balanse|outstanding|remaining|left|owed|owing|owe|natitira|natitirang|natira|kulang)\b/],
  ['instalment', /\b(?:payment|monthly|instal?lment|hulog|bayad|buwanan|buwanang|per month)\b/],
  ['original', /\b(?:principal|borrowed|hiniram|inutang|amount|amt|halaga|magkano|total|kabuuang)\b/],
  ['lender', /\b(?:lender|creditor|name|company|bank|bangko|pangalan|kanino|inutangan|nagpautang|pinagkaka\w+|pinagka\w+)\b/],
  ['debt', /\b(?:debts?|loans?|utang|account|app|description|particulars)\b/]
]

/** The column's meaning, if it has one. 'debt' is either the lender or the balance, which only its cells can tell. */
export function columnOf (heading) {
  const words = wordsOf(heading)
  return COLUMNS.find(([, pattern]) => pattern.test(words))?.[0]
}

/** 'year' or 'month' when the heading of the rates says which they are. */
export function ratePeriodIn (heading) {
  const words = wordsOf(heading)
  if (/\b(?:apr|annual|annum|yearly|year|yr|p a|pa|taon|taunan|taunang)\b/.test(words)) return 'year'
  return /\b(?:monthly|month|mo|buwan|buwanan|buwanang)\b/.test(words) ? 'month' : undefined
}
