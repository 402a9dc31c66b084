import { findDigitRuns } from './digitRuns.js'

const FEWEST_DIGITS = 7
const FEWEST_DIGITS_ABROAD = 10
const MOST_DIGITS = 15

const MOBILE = '(?:9\\d\\d|81[37]|89[5-8])\\d{7}'
const LANDLINE = '(?:2\\d{7,8}|(?:3[2-8]|4[2-9]|5[2-6]|6[2-58]|7[24578]|8[2-8])\\d{7})'
// Where most Filipinos abroad live. Any other country is caught by its plus sign.
const COUNTRY = '(?:97[134]|96[568]|85[23]|886|6[015]|8[12]|44|39)'

const exactly = pattern => new RegExp(`^(?:${pattern})$`)
const FULL_MOBILE = exactly(`(?:0|(?:00)?630?)${MOBILE}`)
const BARE_MOBILE = exactly(MOBILE)
const DIALLED_IN_FULL = exactly(`(?:0|(?:00)?63)${LANDLINE}|00${COUNTRY}\\d{8,10}|(?:971|966)5\\d{8}`)

const either = words => `(?:${words.replace(/ /g, '|')})`
const after = (label, fillers) => new RegExp(`\\b(?:${label})\\W{0,3}(?:${either(fillers)}\\W{1,3}){0,4}$`)

const REFERENCES = either('ref refno reference rrn reg transaction txn trace tracking confirmation invoice receipt resibo ' +
  'tin sss philhealth prn account acct ticket meralco maynilad')
// "Loan no." names a reference, but "Need a loan?" comes before a phone number.
const NUMBERED_THINGS = either('loan order case ticket contract policy trans account acct acc card customer client member mid soa billing ' +
  'agreement application docket control complaint claim serial statement voucher cheque check payment borrower employee ' +
  'or o\\.r pn note meter subscriber service plan certificate passbook')
const NUMBERED = `${NUMBERED_THINGS}\\.? ?(?:no|num|number|id|#)`
const CALL_WORDS = either('tel telepono telephone phone cellphone cell cp mobile landline trunkline hotline number numero call tawag tumawag tumatawag ' +
  'tawagan text txt viber contact kontak gcash maya paymaya')
const WHOSE = 'ko ako mo nyo niyo nya niya nila namin ng ni sa po ay is of my the their'

const AFTER_PLUS = /(?<!\d ?)\+[ (]?$/
// A few words may stand between a label and its number, as in "account number ko sa Tala ay", unless one speaks of calling.
const AFTER_REFERENCE_LABEL = new RegExp(
  `\\b(?:${REFERENCES}(?:\\W{1,2}number)?|${NUMBERED})(?:\\W{1,3}(?!(?:${CALL_WORDS}|pm|chat|message)\\b)[a-z]{1,12}){0,5}\\W{0,3}$`
)
const AFTER_MONEY_WORD = after(either('balance utang hulog sahod sweldo bumaba naging from mula'), `${WHOSE} na`)
// A wallet's account number is a mobile number.
const AFTER_WALLET = /\b(?:g-?cash|(?:pay)?maya)\b(?:\W{1,3}[a-z]{1,9}){0,4}\W{0,3}$/
const AFTER_CALL_WORD = after(CALL_WORDS, `${WHOSE} no me us at ka kayo kami dito lang collector kolektor agent office opisina bahay lender`)
const THREE_THREE_FOUR = /^\d{3}\D+\d{3}\D+\d{4}$/
const NORTH_AMERICAN = /^(?:1[-. ]\(?)?[2-9]\d\d(?:\) ?|[-.])\d{3}[-. ]\d{4}$/
const TOLL_FREE = /^1[-. ]?800(?:-\d+){2,3}$/
const LOCAL_LANDLINE = /^(?!20\d\d\D20\d\d)[2-8] ?\d{2,3}[- ]?\d{4}$/
const LISTED_AMOUNTS = /^[1-9]\d{0,5}[059](?:[ ,]+[1-9]\d{0,5}[05])+$/
const SUM_OR_LIST = /^[1-9]\d{1,6}(?:(?:, | ?[+=] ?| *\n\s*| tapos | then )[1-9]\d{1,6})+$/
// Manila's eight digits with no area code. As a range of amounts, its second half would be the larger.
const MANILA_LANDLINE = /^([3578]\d{3})-(\d{4})$/
const TERM = '[1-9]\\d{0,6}'
const ARITHMETIC = new RegExp(`^(?=[^]*[+=])${TERM}(?:[\\s,()]{0,4}[-+=x×*/÷][\\s(]{0,4}${TERM}|,? ${TERM}(?=.{0,2}[+=]))+$`)
const MONTH_AND_DAY = '(?:0?[1-9]|1[0-2])[-.](?:0?[1-9]|[12]\\d|3[01])'
const LISTED_DATES = new RegExp(`^${MONTH_AND_DAY}(?:[\\s,;&/–-]{1,4}${MONTH_AND_DAY})+(?:[\\s,;:]{1,3}${TERM})?$`)
const ROUND_AMOUNTS = /^[1-9]\d{0,5}0(?:\D+(?:[1-9]\d{0,5}0|\d))+$/
// "0917 sunod 000 dulo 0123". No amount begins with a zero, so a short word or two between the parts excuses nothing.
// 0900 is nine o'clock, and no network's prefix.
const BETWEEN_PARTS = '[^\\d.*]{1,14}'
const SEVEN_DIGITS = `(?:\\d{7}|\\d{3}${BETWEEN_PARTS}\\d{4}|\\d{4}${BETWEEN_PARTS}\\d{3})`
const MOBILE_IN_PARTS = new RegExp(`\\b09(?!00)\\d\\d${BETWEEN_PARTS}${SEVEN_DIGITS}(?!\\d)`, 'g')

/** A mobile number without its leading zero is ten digits, as a few amounts in a row can be. */
function isBareMobile ({ digits, written, before, isWholeRun }) {
  if (!BARE_MOBILE.test(digits)) return false
  if (THREE_THREE_FOUR.test(written) && AFTER_CALL_WORD.test(before)) return true
  const standsOut = isWholeRun || written === digits || THREE_THREE_FOUR.test(written)
  return standsOut && ![LISTED_AMOUNTS, SUM_OR_LIST, ROUND_AMOUNTS].some(amounts => amounts.test(written))
}

function isOtherPhone ({ digits, written, before, isWholeRun }) {
  if (ROUND_AMOUNTS.test(written)) return false
  if (DIALLED_IN_FULL.test(digits)) return true
  if (!isWholeRun) return false
  const [, firstHalf, secondHalf] = MANILA_LANDLINE.exec(written) ?? []
  const isNoRange = secondHalf < firstHalf && !(AFTER_MONEY_WORD.test(before) && /[05]-\d+[05]$/.test(written))
  const isLandline = LOCAL_LANDLINE.test(written) && (AFTER_CALL_WORD.test(before) || isNoRange)
  return isLandline || NORTH_AMERICAN.test(written) || TOLL_FREE.test(written)
}

/** A full mobile number is always one. Shapes that other figures share are judged by how they are written and what precedes them. */
function isPhoneNumber (candidate) {
  const { digits, written, before, isSumOrDates } = candidate
  if (FULL_MOBILE.test(digits)) return !ROUND_AMOUNTS.test(written) || THREE_THREE_FOUR.test(written.replace(/^63\D*/, ''))
  if (isSumOrDates) return false
  const isInternational = digits.length >= FEWEST_DIGITS_ABROAD && digits[0] !== '0' && AFTER_PLUS.test(before)
  if (isInternational) return !ROUND_AMOUNTS.test(written) && !/[+,]/.test(written)
  if (!isBareMobile(candidate) && !isOtherPhone(candidate)) return false
  return !AFTER_REFERENCE_LABEL.test(before) || (BARE_MOBILE.test(digits) && AFTER_WALLET.test(before))
}

/** A number never begins or ends in the middle of an unbroken string of typed digits. */
const areJoined = (left, right) => left?.isTyped && right?.isTyped && left.end === right.start

/** The index of the last digit of the phone number that begins at `first`, or -1. */
function findLastDigit (run, first, plain, isSumOrDates) {
  const { start } = run[first]
  const before = plain.slice(Math.max(0, start - 48), start)
  let digits = ''
  let found = -1
  for (let last = first; last < run.length && digits.length < MOST_DIGITS; last++) {
    digits += run[last].value
    if (digits === '000') break
    if (digits.length < FEWEST_DIGITS || areJoined(run[last], run[last + 1])) continue
    const written = plain.slice(start, run[last].end)
    const isWholeRun = !run[first - 1]?.isTyped && !run[last + 1]?.isTyped
    if (!isPhoneNumber({ digits, written, before, isWholeRun, isSumOrDates })) continue
    if (FULL_MOBILE.test(digits)) return last
    found = last
  }
  return found
}

/** Ranges of plain text that hold a phone number, with its plus sign or opening bracket. */
export function findPhoneNumbers (plain) {
  const ranges = [...plain.matchAll(MOBILE_IN_PARTS)].map(({ 0: parts, index }) => ({ start: index, end: index + parts.length }))
  for (const run of findDigitRuns(plain).filter(({ length }) => length >= FEWEST_DIGITS)) {
    const typed = run.filter(digit => digit.isTyped)
    const whole = plain.slice(typed[0]?.start, typed.at(-1)?.end)
    const isSumOrDates = ARITHMETIC.test(whole) || LISTED_DATES.test(whole)
    for (let first = 0; first + FEWEST_DIGITS <= run.length; first++) {
      if (areJoined(run[first - 1], run[first])) continue
      const last = findLastDigit(run, first, plain, isSumOrDates)
      if (last < 0) continue
      const { start } = run[first]
      const opening = /\(?\+ ?$|\($/.exec(plain.slice(Math.max(0, start - 3), start))?.[0] ?? ''
      ranges.push({ start: start - opening.length, end: run[last].end })
      first = last
    }
  }
  return ranges
}
