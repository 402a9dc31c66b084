// An item has an estimate (`price`) and, once bought, may have what was `paid`. Each is for one unit
// or for the whole line ("3 for ₱100", "₱20 worth"), as `priceFor` and `paidFor` say.
import { MAX_CENTAVOS, formatMoney, scaleMoney } from '../money.js'
import { ONE, priceUnitOf, quantityPerPrice } from './units.js'

export const PRICE_BASES = ['unit', 'line']

const lineAmount = ({ quantity, unit }, amount, basis) =>
  basis === 'line' ? amount : scaleMoney(amount, quantity, quantityPerPrice(unit))

export const estimateOf = item => (item.price === undefined ? 0 : lineAmount(item, item.price, item.priceFor))

export const hasPricePaid = item => item.bought && item.paid !== undefined
export const isPriced = item => item.price !== undefined || hasPricePaid(item)

/** What the line counts for: the price paid where there is one, else the estimate. */
export const costOf = item => (hasPricePaid(item) ? lineAmount(item, item.paid, item.paidFor) : estimateOf(item))

const TOO_MUCH = /* i18n */ { id: 'grocery.tooMuch', message: 'It comes to more than {most}.', values: { most: formatMoney(MAX_CENTAVOS) } }

/** Why a line cannot be kept, if its quantity times its price is past the limit for money. */
export const oversizeProblem = item => (Math.max(estimateOf(item), costOf(item)) > MAX_CENTAVOS ? TOO_MUCH : undefined)

/** The best that is known of an item's price, as the estimate for another line. */
export const knownPriceOf = item =>
  hasPricePaid(item) ? { price: item.paid, priceFor: item.paidFor } : { price: item.price, priceFor: item.priceFor }

/** "₱20 worth": nobody counted or weighed it, so its price compares with no other. */
export const isWorth = item => item.unit === undefined && item.quantity === ONE && knownPriceOf(item).priceFor === 'line'

/** That price by the kilo, litre or piece. */
export function unitPriceOf (item) {
  const { price, priceFor } = knownPriceOf(item)
  if (price === undefined || priceFor !== 'line') return price
  return scaleMoney(price, quantityPerPrice(item.unit), item.quantity)
}

/** The estimate that an earlier line gives for this amount, or undefined where their units do not compare. */
export function priceLike (earlier, { quantity, unit }) {
  if (!isPriced(earlier) || priceUnitOf(earlier.unit) !== priceUnitOf(unit)) return undefined
  if (earlier.quantity === quantity && earlier.unit === unit) return knownPriceOf(earlier)
  return isWorth(earlier) ? undefined : { price: unitPriceOf(earlier), priceFor: 'unit' }
}

/** The fields that change with the quantity: a price for the whole line grows and shrinks with it. */
export function resized (item, quantity) {
  const scale = (amount, basis) =>
    amount !== undefined && basis === 'line' ? scaleMoney(amount, quantity, item.quantity) : amount
  return { quantity, price: scale(item.price, item.priceFor), paid: scale(item.paid, item.paidFor) }
}

/** The price to offer as paid, for one unit or for the line. A line's follows the weight: 1.4 kg at ₱200 a kilo is ₱280. */
export function offeredPrice (item, { paidFor, quantity = item.quantity }) {
  if (!isPriced(item)) return undefined
  return paidFor === 'line' ? costOf({ ...item, ...resized(item, quantity) }) : unitPriceOf(item)
}

/**
 * The fields of an item once its price is paid. A total that divides exactly is kept by the kilo or piece, as it
 * was planned.
 */
export function asPaid (item, { paid, paidFor, quantity }) {
  const typed = { ...resized(item, quantity), paid, paidFor: paid === undefined ? undefined : paidFor }
  if (typed.paidFor !== 'line' || item.priceFor === 'line') return typed
  const byUnit = { ...typed, paid: unitPriceOf({ ...item, ...typed, bought: true }), paidFor: 'unit' }
  return byUnit.paid <= MAX_CENTAVOS && costOf({ ...item, ...byUnit, bought: true }) === paid ? byUnit : typed
}
