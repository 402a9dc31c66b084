// What a line most likely means where it does not say. `usual` is what `findAlike` knows of its name.
import { readMoney } from '../../money.js'
import { findAlike } from '../catalog.js'
import { PRICE_BASES, priceLike, unitPriceOf } from '../pricing.js'
import { readQuantity } from '../quantity.js'
import { ONE, isDaily, isMeasure, priceUnitOf, quantityPerPrice } from '../units.js'
import { mayBePackCount } from './packs.js'
import { roughUnitPrice } from './priceScale.js'

const CONTAINERS = ['bote', 'lata', 'pack', 'sachet', 'kahon', 'tangke']
const BULK_UNITS = ['dosena', 'tray', 'sako']
const CLEAR_ODDS = 1.5
const BELIEVABLE_GAP = 1.75
const DEAREST_EVERYDAY_KILO = 400_00
const SMALLEST_COIN = 5
const ROUND_SUM = 10_00
const MOST_BOUGHT_SINGLY = 12 * ONE
const OTHER_MEASURES = new RegExp(`(?:^|[^a-z])(?:${[
  'tbsps?', 'tsps?', 'tablespoons?', 'teaspoons?', 'cups?', 'ounces?', 'oz', 'lbs?', 'pounds?', 'cloves?', 'heads?', 'slices?',
  'sticks?', 'kutsara', 'kutsarita', 'tasa', 'baso', 'takal', 'gatang', 'salop', 'guhit', 'dakot', 'butil', 'ulo', 'hiwa',
  'piling', 'buo', 'tingi', 'repack'
].join('|')})(?:ng)?\\b`, 'i')

/** What is known of a name. One that holds a measure of its own, as "tbsp cooking oil" does, has no usual unit. */
export function usualFor (name, memory) {
  const usual = findAlike(name, memory) ?? { category: 'food' }
  return usual.isGuess && OTHER_MEASURES.test(name) ? { category: usual.category, isGuess: true } : usual
}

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
  if (unit === 'day') return { quantity: schoolDays, unit, basis }
  if (basis === 'line') return { quantity: ONE, unit: undefined, basis }
  // "kamatis ₱20" is twenty pesos' worth, not a kilo.
  const isSoldLoose = isMeasure(unit) || (usual.category === 'food' && ['piraso', 'tali'].includes(unit))
  if (basis === undefined && isSoldLoose) return { quantity: ONE, unit: undefined, basis: 'line' }
  return { quantity: ONE, unit: unit && priceUnitOf(unit), basis: 'unit' }
}

/** "1 dosena itlog @9" is twelve eggs at ₱9, since no dozen is that cheap. */
export function inPiecesIfPricedSo (amount, price, usual) {
  if (amount.unit !== 'dosena' || !price || price.per === 'dosena' || amount.basis === 'line') return amount
  const isPiecePrice = price.per === 'piraso' ||
    readMoney(price.number.digits).value < roughUnitPrice(usual, 'piraso') * BELIEVABLE_GAP
  return isPiecePrice ? { quantity: amount.quantity * 12, unit: 'piraso', basis: 'unit' } : amount
}

/** A piece of something that comes in cans or sachets is one of those. */
function soldAs ({ unit }, usual) {
  if (unit === 'piraso' && ['lata', 'sachet'].includes(usual.unit)) return usual.unit
  return unit ?? (isMeasure(usual.unit) ? undefined : usual.unit)
}

/** How many times dearer or cheaper than a `likely` unit price a reading is. */
function gapOf (reading, likely) {
  const ratio = unitPriceOf(reading) / likely
  return Math.max(ratio, 1 / ratio)
}

/** The basis of a bare price after a count, with no other price to go by. `amount` is the count as it was typed. */
function basisOfCount (line, price, usual, amount) {
  // "diaper 30pcs 280" is one pack.
  if (line.unit === 'piraso' && usual.unit === 'pack') return { priceFor: 'line', doubtful: true }
  if (amount && mayBePackCount(amount)) {
    const isLikelyPack = (amount.number.isBracketed && amount.unit === 'piraso') || line.quantity > MOST_BOUGHT_SINGLY
    return { priceFor: isLikelyPack ? 'line' : 'unit', doubtful: true }
  }
  // ₱36.75 cannot be the total of two, but three can go for ₱100.
  return { priceFor: 'unit', doubtful: (price * ONE / line.quantity) % SMALLEST_COIN === 0 || price % ROUND_SUM === 0 }
}

/**
 * Whether a bare price after an amount is for one unit or the line, as `{ priceFor, doubtful }`. The reading nearer to
 * the last price wins, else the one nearer to the item's rough price. With neither to go by, it is doubtful.
 */
export function assumedBasis (line, price, usual, amount) {
  if (price === 0 || line.quantity === quantityPerPrice(line.unit)) return { priceFor: 'unit' }
  const before = usual.last && priceLike(usual.last, line)
  const lastUnitPrice = before && unitPriceOf({ ...line, ...before })
  const likely = lastUnitPrice || roughUnitPrice(usual, soldAs(line, usual))
  const isPortion = line.quantity < quantityPerPrice(line.unit)
  // Less than a usual day's baon is never meant for all the days.
  if (isDaily(line) && price <= likely) return { priceFor: 'unit' }
  if (likely) {
    const gaps = PRICE_BASES.map(priceFor => gapOf({ ...line, price, priceFor }, likely))
    const [asUnit, asLine] = gaps
    // People give the price of a portion as they paid it, and that of several by the unit.
    const oddsNeeded = lastUnitPrice || isPortion ? 1 : CLEAR_ODDS
    const doubtful = gaps.every(gap => gap < BELIEVABLE_GAP) || gaps.every(gap => gap >= BELIEVABLE_GAP)
    return { priceFor: asUnit / asLine > oddsNeeded ? 'line' : 'unit', doubtful }
  }
  if (!isMeasure(line.unit) && !isPortion) return basisOfCount(line, price, usual, amount)
  const isDear = price > DEAREST_EVERYDAY_KILO
  return { priceFor: isPortion || CONTAINERS.includes(usual.unit) || isDear ? 'line' : 'unit', doubtful: true }
}
