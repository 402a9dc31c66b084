// How a line is put into words on screen.
import { formatMoney } from '../money.js'
import { say } from '../words.js'
import { isWorth, knownPriceOf } from './pricing.js'
import { formatQuantity } from './quantity.js'
import { ONE, priceUnitOf, quantityPerPrice } from './units.js'

/** "2 kg", "10 days", "3". */
export function describeAmount ({ quantity, unit }) {
  const number = formatQuantity(quantity)
  if (unit !== 'day') return unit ? `${number} ${unit}` : number
  return say(/* i18n */ {
    id: 'grocery.days',
    message: '{count, plural, =1 {{number} day} other {{number} days}}',
    values: { count: quantity / ONE, number }
  })
}

const UNIT_PRICES = {
  kg: /* i18n */ { id: 'grocery.aKilo', message: '{price} a kilo' },
  L: /* i18n */ { id: 'grocery.aLitre', message: '{price} a litre' },
  piraso: /* i18n */ { id: 'grocery.each', message: '{price} each' },
  day: /* i18n */ { id: 'grocery.aDay', message: '{price} a day' },
  worth: /* i18n */ { id: 'grocery.worth', message: '{price} worth' }
}
const OTHER_UNIT_PRICE = /* i18n */ { id: 'grocery.aUnit', message: '{price} a {unit}' }

/** "₱52.00 a kilo", "₱8.00 each", "₱250.00 a tray", or for the unit 'worth', "₱20.00 worth". */
export function describeUnitPrice (centavos, unit) {
  const message = UNIT_PRICES[unit] ?? UNIT_PRICES[priceUnitOf(unit)] ?? OTHER_UNIT_PRICE
  return say({ ...message, values: { price: formatMoney(centavos), unit } })
}

/** "2 kg at ₱52.00 a kilo", "3 for ₱100.00", "₱20.00 worth", or just "2 kg". */
export function describeLine (item) {
  const { price, priceFor } = knownPriceOf(item)
  const amount = describeAmount(item)
  if (price === undefined) return amount
  if (isWorth(item)) return describeUnitPrice(price, 'worth')
  if (priceFor === 'line') {
    return say(/* i18n */ { id: 'grocery.amountFor', message: '{amount} for {price}', values: { amount, price: formatMoney(price) } })
  }
  const unitPrice = describeUnitPrice(price, item.unit)
  return say(/* i18n */ { id: 'grocery.amountAt', message: '{amount} at {unitPrice}', values: { amount, unitPrice } })
}

/** The same for a narrow row: "2 kg × ₱52.00". Grams keep their words, since their price is by the kilo. */
export function describeLineBriefly (item) {
  const { price, priceFor } = knownPriceOf(item)
  const isProduct = price !== undefined && priceFor !== 'line' && quantityPerPrice(item.unit) === ONE
  return isProduct ? `${describeAmount(item)} × ${formatMoney(price)}` : describeLine(item)
}

/** "Up ₱2.00 a kilo", "Down ₱0.50 each", "Same price". */
export function describePriceChange (change, unit) {
  if (change === 0) return say(/* i18n */ { id: 'grocery.samePrice', message: 'Same price' })
  const unitPrice = describeUnitPrice(Math.abs(change), unit)
  return say(change > 0
    ? /* i18n */ { id: 'grocery.priceUp', message: 'Up {unitPrice}', values: { unitPrice } }
    : /* i18n */ { id: 'grocery.priceDown', message: 'Down {unitPrice}', values: { unitPrice } })
}
