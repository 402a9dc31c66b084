// How a line is put into words, on screen and in a shared list.
import { formatMoney } from '../money.js'
import { isWorth, knownPriceOf } from './pricing.js'
import { formatQuantity } from './quantity.js'
import { ONE, priceUnitOf, quantityPerPrice } from './units.js'

/** "2 kg", "10 days", "3". */
export function describeAmount ({ quantity, unit }) {
  const word = unit === 'day' && quantity !== ONE ? 'days' : unit
  return word ? `${formatQuantity(quantity)} ${word}` : formatQuantity(quantity)
}

const PER_UNIT = { kg: 'a kilo', L: 'a litre', piraso: 'each' }

/** "a kilo", "each", "a tray". */
export const describePer = unit => PER_UNIT[priceUnitOf(unit)] ?? `a ${unit}`

/** "₱52.00 a kilo". */
export const describeUnitPrice = (centavos, unit) => `${formatMoney(centavos)} ${describePer(unit)}`

/** "2 kg at ₱52.00 a kilo", "3 for ₱100.00", "₱20.00 worth", or just "2 kg". */
export function describeLine (item) {
  const { price, priceFor } = knownPriceOf(item)
  if (price === undefined) return describeAmount(item)
  if (priceFor !== 'line') return `${describeAmount(item)} at ${describeUnitPrice(price, item.unit)}`
  if (isWorth(item)) return `${formatMoney(price)} worth`
  return `${describeAmount(item)} for ${formatMoney(price)}`
}

/** The same for a narrow row: "2 kg × ₱52.00". Grams keep their words, since their price is by the kilo. */
export function describeLineBriefly (item) {
  const { price, priceFor } = knownPriceOf(item)
  const isProduct = price !== undefined && priceFor !== 'line' && quantityPerPrice(item.unit) === ONE
  return isProduct ? `${describeAmount(item)} × ${formatMoney(price)}` : describeLine(item)
}

/** "Up ₱2.00 a kilo", "Down ₱0.50 each", "Same price". */
export function describePriceChange (change, unit) {
  if (change === 0) return 'Same price'
  return `${change > 0 ? 'Up' : 'Down'} ${describeUnitPrice(Math.abs(change), unit)}`
}
