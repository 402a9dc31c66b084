// A monthly rate is a decimal string of up to four places, such as '1.4583', so no float touches money.
import { remembered } from '../cached.js'
import { divideHalfUp } from '../money.js'

const PLACES = 4
const HIGHEST_PCT = 30
const WHOLE = 100n * 10n ** BigInt(PLACES)
const STORED_RATE = /^\d{1,2}(?:\.\d{1,4})?$/
const TYPED_RATE = /^(\d*)(?:([.,])(\d*))? ?(?:%|percent)? ?(?:(?:a |per |\/ ?)mo(?:nth)?|monthly)?$/

export const RATE_RANGE_MESSAGE = `Enter a monthly rate from 0 to ${HIGHEST_PCT}. Divide a yearly rate by 12.`

export const isRate = value => STORED_RATE.test(value) && Number(value) <= HIGHEST_PCT
export const isPercent = value => value === '100' || STORED_RATE.test(value)

/** Reads a rate as people type it: `{ value }` as it is stored, or `{ problem }` naming the cause. */
export function readRate (text) {
  const typed = String(text ?? '').normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase()
  if (typed === '') return { problem: 'Enter the monthly rate, or 0 if there is none.' }

  const [, whole = '', separator, fraction = ''] = TYPED_RATE.exec(typed) ?? []
  if (whole + fraction === '') return { problem: 'Use digits for the rate a month, like 3 or 1.5.' }
  if (separator === ',' && fraction.length === 3) return { problem: 'Use a point for decimals, like 1.5.' }

  const decimals = fraction.replace(/0+$/, '')
  if (decimals.length > PLACES) return { problem: 'A rate takes up to four decimal places.' }
  const value = `${Number(whole)}${decimals && '.'}${decimals}`
  return isRate(value) ? { value } : { problem: RATE_RANGE_MESSAGE }
}

const millionthsByPct = new Map()

function toMillionths (pct) {
  const [whole, fraction = ''] = pct.split('.')
  return BigInt(whole + fraction.padEnd(PLACES, '0'))
}

/** amount × pct% × numerator ÷ denominator, in centavos, exact and rounded half up once. */
export function percentOf (amount, pct, numerator = 1, denominator = 1) {
  const scaled = BigInt(amount) * remembered(millionthsByPct, pct, toMillionths)
  if (numerator === denominator) return Number(divideHalfUp(scaled, WHOLE))
  return Number(divideHalfUp(scaled * BigInt(numerator), WHOLE * BigInt(denominator)))
}

/** A function from a BigInt balance to its month's interest, for loops that use one rate many times. */
export function interestAt (ratePct) {
  const [whole, fraction = ''] = ratePct.split('.')
  const millionths = BigInt(whole + fraction.padEnd(PLACES, '0'))
  return balance => divideHalfUp(balance * millionths, WHOLE)
}

/** One month's interest in centavos, rounded half up. */
export const monthlyInterest = (balance, ratePct) => Number(interestAt(ratePct)(BigInt(balance)))
