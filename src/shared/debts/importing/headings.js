// What a column of someone's own debt sheet may hold, told from its heading in English or Filipino.
import { foldText } from '../../text.js'

/** Lower-case words with single spaces: "Due_Date*" and "DueDate" both give "due date". */
export const wordsOf = text =>
  foldText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).replace(/[^a-z0-9%]+/g, ' ').trim()

// A meaning is named as in the debt form, or else:
// - original, toRepay, paid, received: what was borrowed, its total with interest, what was paid, what reached the hand
// - paidCount, leftCount: numbers of payments
// - interestPesos, penalty, downPayment: what lies between the amount borrowed and the balance
// - debt, amountDue, billed, remarks: not yet known, and replaced in columns.js
// The first match wins, so "Interest paid" is passed over before "interest" can claim it.
const COLUMNS = [
  ['status', /\b(?:status|estado|kalagayan)\b/],
  ['remarks', /\b(?:notes?|remarks?)\b/],
  ['paidCount', /\b(?:months|mos|terms|payments|instal?lments) (?:paid|made)|\bpaid (?:months|terms)|\bilang? .*(?:nabayaran|bayad na)/],
  ['leftCount', /\b(?:months|mos|terms|payments|instal?lments) (?:left|remaining)|\b(?:remaining|natitirang) (?:months|terms?|payments|buwan)\b|\bilang \w+ pa\b/],
  ['paymentCount', /\b(?:terms?|tenor|tenure|months to pay|ilang (?:buwan|hulog))\b|^(?:(?:no |number )?of )?months$|\bof (?:payments|instal?lments)$/],
  ['penalty', /\b(?:penalty|penalties|multa|late (?:fees?|charges?))\b/],
  ['downPayment', /\b(?:down ?payment|dp|paunang bayad)\b/],
  ['arrears', /\b(?:overdue|past due|arrears)\b/],
  [undefined, /\b(?:contact|phone|limit|fees?|id|ref|no|number|method|mode|channel|available)\b/],
  [undefined, /\b(?:last|huling|previous|payoff|maturity|end|days|extra|date paid|interest paid)\b/],
  ['borrowedOn', /\b(?:date (?:borrowed|released|received|of loan)|(?:loan|start|release) date|(?:petsa|kailan) .*(?:utang|hiram|hiniram))/],
  ['every', /\b(?:frequency|how often|schedule|dalas|kadalas)\b/],
  ['kind', /\b(?:type|kind|category|uri|klase)\b/],
  ['toRepay', /\b(?:with|w|plus|incl|including|kasama(?: ang)?|may) (?:interest|interes|tubo)\b/],
  ['interestPesos', /^(?:total interest|interest amount)/],
  ['rate', /\b(?:rate|interest|interes|int|apr|tubo|porsi?yento|patong)\b|^%$/],
  ['instalment', /\b(?:min|minimum|amortization|amort|monthly (?:amount )?due|mad)\b/],
  ['instalment', /^(?:amount )?(?:daily|weekly|arawan|lingguhan|(?:per|kada) (?:day|week|cut ?off|payday|araw|linggo|sweldo))$/],
  ['amountDue', /\b(?:(?:amount|amt|total) due|due amount|tad)\b/],
  ['billed', /\b(?:statement|soa) bal/],
  ['balance', /\bbalance due\b/],
  ['due', /\b(?:due|duedate|deadline|takdang?|petsa ng|kailan|kelan|singil|bayaran sa|araw ng|(?:re)?payment (?:date|day)|date of payment)\b|^when$/],
  ['paid', /\b(?:paid|nabayaran|nabayad|naibayad|naihulog|binayad|binayaran|bayad na|partial|total payments)\b/],
  ['received', /\b(?:received|proceeds|disbursed|natanggap|nakuha)\b/],
  ['original', /\b(?:original|orig|orihinal|starting|initial|beginning|opening)\b/],
  ['balance', /\b(?:balance|bal|balanse|outstanding|remaining|left|owed|owing|owe|natitira|natitirang|natira|kulang)\b/],
  ['instalment', /\b(?:payment|monthly|instal?lment|hulog|bayad|buwanan|buwanang|per month)\b/],
  ['toRepay', /\b(?:payable|to (?:re)?pay|repayment|babayaran|bayarin)\b|^(?:total|total amount|kabuuan)$/],
  ['original', /\b(?:principal|borrowed|hiniram|inutang|amount|amt|halaga|magkano|how much|total|kabuuang)\b/],
  ['lender', /\b(?:lenders?|creditors?|name|company|banks?|bangko|institution|payee|whom?|pangalan|kanino|sino|inutangan|nagpautang|pinagka\w+)\b/],
  ['debt', /\b(?:debts?|loans?|utang|accounts?|apps?|olas?|lending|platform|provider|cards?|cc|description|particulars)\b/]
]

/** The column's meaning, if it has one. Some are settled only by the other columns and the cells, in columns.js. */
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
