// A monthly rate is a decimal string of up to four places, such as '1.4583', so no float touches money.
import { remembered } from '../cached.js'
import { divideHalfUp } from '../money.js'

export const RATE_PLACES = 4
const HIGHEST_PCT = 30
const WHOLE = 100n * 10n ** BigInt(RATE_PLACES)
const STORED_RATE = /^\d{1,2}(?:\.\d{1,4})?$/

export const isRate = value => STORED_RATE.test(value) && Number(value) <= HIGHEST_PCT
export const isPercent = value => value === '100' || STORED_RATE.test(value)

const millionthsByPct = new Map()

export function toMillionths (pct) {
  const [whole, fraction = ''] = pct.split('.')
  return BigInt(whole + fraction.padEnd(RATE_PLACES, '0'))
}

/** amount × pct% × numerator ÷ denominator, in centavos, exact and rounded half up once. */
export function percentOf (amount, pct, numerator = 1, denominator = 1) {
  const scaled = BigInt(amount) * remembered(millionthsByPct, pct, toMillionths)
  if (numerator === denominator) return Number(divideHalfUp(scaled, WHOLE))
  return Number(divideHalfUp(scaled * BigInt(numerator), WHOLE * BigInt(denominator)))
}
