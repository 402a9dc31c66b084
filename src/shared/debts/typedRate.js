// Rates as people type them.
import { scaleMoney } from '../money.js'
import { RATE_PLACES, toMillionths } from './rate.js'

const MONTHS_A_YEAR = 12
const TYPED_RATE = /^(\d{0,4})(?:([.,])(\d*))? ?(?:%|percent)? ?(.*)$/
const PERIOD_WORDS = {
  month: /^(?:(?:a |per |kada |bawat |\/ ?)(?:mo\.?|month|buwan)|monthly|buwanan|p\.? ?m\.?)$/,
  year: /^(?:(?:a |per |kada |bawat |\/ ?)(?:yr\.?|year|annum|taon)|yearly|annual(?:ly)?|taunan|apr|p\.? ?a\.?)$/
}

const USE_DIGITS = /* i18n */ { id: 'debts.rate.useDigits', message: 'Use digits for the rate, like 3 or 1.5.' }
const USE_POINT = /* i18n */ { id: 'debts.rate.usePoint', message: 'Use a point for decimals, like 1.5.' }
const TOO_PRECISE = /* i18n */ { id: 'debts.rate.tooPrecise', message: 'A rate takes up to four decimal places.' }

/** `{ value, per }`, where `per` is 'month' or 'year' if the text says so, or `{ problem }` naming the cause. */
export function readRate (text) {
  const typed = text.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase()
  const [, whole = '', separator, fraction = '', words] = TYPED_RATE.exec(typed) ?? []
  const per = Object.keys(PERIOD_WORDS).find(period => PERIOD_WORDS[period].test(words))
  if (whole + fraction === '' || (words && !per)) return { problem: USE_DIGITS }
  if (separator === ',' && fraction.length === 3) return { problem: USE_POINT }

  const decimals = fraction.replace(/0+$/, '')
  if (decimals.length > RATE_PLACES) return { problem: TOO_PRECISE }
  return { value: `${Number(whole)}${decimals && '.'}${decimals}`, per }
}

/** For a field whose label says what the rate is for, which words in it could contradict. */
export function readBareRate (text) {
  const { value, per, problem } = readRate(text)
  return per ? { problem: USE_DIGITS } : { value, problem }
}

/** rate × numerator ÷ denominator, rounded half up to four places. */
export function scaleRate (ratePct, numerator, denominator) {
  const scaled = scaleMoney(Number(toMillionths(ratePct)), numerator, denominator)
  const digits = String(scaled).padStart(RATE_PLACES + 1, '0')
  return `${digits.slice(0, -RATE_PLACES)}.${digits.slice(-RATE_PLACES)}`.replace(/\.?0+$/, '')
}

/** Banks quote a yearly rate as twelve times the monthly one: 25% a year is 2.0833% a month. */
export const monthlyRateOf = (ratePct, per) => (per === 'year' ? scaleRate(ratePct, 1, MONTHS_A_YEAR) : ratePct)
