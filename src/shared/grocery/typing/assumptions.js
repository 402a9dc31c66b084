// What a line most likely means where it does not say. `usual` is what `findAlike` knows of its name.
import { priceLike, unitPriceOf } from '../pricing.js'
import { readQuantity } from '../quantity.js'
import { ONE, isMeasure, priceUnitOf, quantityPerPrice } from '../units.js'
import { roughUnitPrice } from './priceScale.js'

const CONTAINERS = ['bote', 'lata', 'pack', 'sachet', 'kahon', 'tangke']
const BULK_UNITS = ['dosena', 'tray', 'sako']
const SACK = { quantity: 10 * ONE, price: 500_00 }
const CLEAR_ODDS = 1.5

/** "itlog 12" and "sardinas 3" are counts; "kamatis 20" and "sardinas 25" are prices. */
export function isCount ({ digits }, usual) {
  if (/\.\d\d/.test(digits)) return false
  return readQuantity(digits).value < (usual.unit === 'piraso' ? 13 : 10) * ONE
}

/** "1/2 baboy" is half a kilo, but "3 kamatis" is three tomatoes and "12 itlog" never twelve trays. */
export function assumedUnit (quantity, per, usual) {
  if (per) return BULK_UNITS.includes(per) && quantity > 5 * ONE ? undefined : per
  if (isMeasure(usual.unit)) return quantity % ONE === 0 && !usual.alwaysWeighed ? undefined : priceUnitOf(usual.unit)
  return BULK_UNITS.includes(usual.unit) ? undefined : usual.unit
}

/** The amount of a name typed alone: as much as last time. */
export function usualAmount ({ last, unit, isGuess }, schoolDays) {
  if (last) return { quantity: last.quantity, unit: last.unit }
  if (unit === 'day') return { quantity: schoolDays, unit }
  return { quantity: ONE, unit: isGuess ? undefined : unit }
}

/** The amount of a name typed with only a price, and what that price is then for. */
export function amountForPrice ({ per, basis }, usual, schoolDays) {
  const unit = per ?? usual.unit
  if (basis === 'line') return { quantity: ONE, unit: undefined, basis }
  if (unit === 'day') return { quantity: schoolDays, unit, basis }
  // "kamatis ₱20" is twenty pesos' worth, not a kilo.
  const isSoldLoose = isMeasure(unit) || (usual.category === 'food' && ['piraso', 'tali'].includes(unit))
  if (basis === undefined && isSoldLoose) return { quantity: ONE, unit: undefined, basis: 'line' }
  return { quantity: ONE, unit: unit && priceUnitOf(unit), basis: 'unit' }
}

/** How much nearer to a `likely` unit price the line reading is than the unit reading, as a ratio. */
function oddsOfLine (line, price, likely) {
  const gap = priceFor => {
    const ratio = unitPriceOf({ ...line, price, priceFor }) / likely
    return Math.max(ratio, 1 / ratio)
  }
  return gap('unit') / gap('line')
}

/**
 * Whether a bare price after an amount is for one unit or the line. The reading nearer to the last price wins, else
 * one clearly nearer to the item's rough price. Failing both it is for one unit, except for "250 g", a "1.5 L" bottle or a sack.
 */
export function assumedBasis (line, price, usual) {
  if (price > 0 && line.quantity !== quantityPerPrice(line.unit)) {
    const before = usual.last && priceLike(usual.last, line)
    const lastUnitPrice = before && unitPriceOf({ ...line, ...before })
    if (lastUnitPrice > 0) return oddsOfLine(line, price, lastUnitPrice) > 1 ? 'line' : 'unit'
    const roughPrice = roughUnitPrice(usual, line.unit)
    if (roughPrice) return oddsOfLine(line, price, roughPrice) > CLEAR_ODDS ? 'line' : 'unit'
  }
  if (!isMeasure(line.unit)) return 'unit'
  const isSack = line.quantity >= SACK.quantity && price >= SACK.price
  return quantityPerPrice(line.unit) > ONE || CONTAINERS.includes(usual.unit) || isSack ? 'line' : 'unit'
}
