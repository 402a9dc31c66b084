// Turns one typed line into an item, filling what it leaves out from what is known of that name.
import { readMoney, scaleMoney } from '../../money.js'
import { tidyText } from '../../text.js'
import { findAlike, findKnown } from '../catalog.js'
import { costOf, oversizeProblem, priceLike } from '../pricing.js'
import { readQuantity } from '../quantity.js'
import { ONE, isDaily, isMeasure, priceUnitOf, quantityPerPrice } from '../units.js'
import {
  amountForPrice, assumedBasis, assumedUnit, inPiecesIfPricedSo, isCount, usualAmount, usualFor
} from './assumptions.js'
import { simplifyBaon } from './baon.js'
import { bracketedCountsIn, isBracketedCount, isPricedByMeasure, judgeSize, piecesIn, sizesIn } from './packs.js'
import { findCellPhrases, findPhrases, isSmallCount } from './phrases.js'
import { findThousands } from './thousands.js'
import { tokenize } from './tokens.js'

/**
 * @typedef {object} Reading
 * @property {object} item The line as it most likely means.
 * @property {object} [other] Its second reading, to be offered.
 * @property {boolean} [doubtful] Both are likely, so the line is marked.
 * @property {object} [problem] A Message: what could not be read. Nothing typed is dropped; it stays in the name.
 */

const HAS_A_WORD = /[^\s\d.,;:@=/×*₱()-]/

const NO_NAME = /* i18n */ { id: 'groceryLine.noName', message: 'It names no item.' }
const TWO_PRICES = /* i18n */ { id: 'groceryLine.twoPrices', message: 'It has more than one price.' }
const SPARE_NUMBER = /* i18n */ { id: 'groceryLine.spareNumber', message: 'A number was left in the name. Check the quantity and price.' }
const unitsDiffer = unit =>
  (/* i18n */ { id: 'groceryLine.unitsDiffer', message: 'The price is by the {unit}, but the quantity is not.', values: { unit } })

class Unclear extends Error {
  constructor (problem) {
    super()
    this.problem = problem
  }
}

function valueOf (read, { digits }) {
  const { value, problem } = read(digits)
  if (problem) throw new Unclear(problem)
  return value
}

/** Settles which number is the amount and which the price. */
function assignNumbers ({ amount, price, lone }, usual) {
  if (lone) return isCount(lone.number, usual) ? { amount: lone } : { price: lone }
  // "baon 50 x 10" is ₱50 for ten days.
  const isBaonBackwards = isDaily(usual) && amount && price && !amount.unit &&
    Number(amount.number.digits) > Number(price.number.digits)
  if (isBaonBackwards) return { amount: { number: price.number }, price: { number: amount.number, basis: 'unit' } }
  return { amount: amount ?? price?.covers, price }
}

function amountOf ({ amount, price }, usual, schoolDays) {
  if (!amount) return price ? amountForPrice(price, usual, schoolDays) : usualAmount(usual, schoolDays)
  const quantity = valueOf(readQuantity, amount.number)
  return { quantity, unit: amount.unit ?? assumedUnit(quantity, price?.per, usual), basis: price?.basis }
}

function priceOf ({ amount, price: { number, per, covers, isSignOnly } }, line, basis, usual) {
  const price = valueOf(readMoney, number)
  const fits = covers?.unit ? covers.unit === line.unit : per === undefined || per === priceUnitOf(line.unit)
  if (!fits) throw new Unclear(unitsDiffer(per ?? covers.unit))
  if (covers) return { price: scaleMoney(price, line.quantity, valueOf(readQuantity, covers.number)), priceFor: 'line' }
  if (!basis) return { price, ...assumedBasis(line, price, usual, amount) }
  // The sign in "kandila (4pcs) @55.75" may be for a candle or for the pack.
  const mayBeForPack = isSignOnly && amount && isBracketedCount(amount)
  return { price, priceFor: basis, doubtful: mayBeForPack && assumedBasis(line, price, usual, amount).priceFor === 'line' }
}

function readingOf (phrases, { memory, schoolDays }) {
  if (!HAS_A_WORD.test(phrases.name)) throw new Unclear(NO_NAME)
  if (phrases.extraPrice) throw new Unclear(TWO_PRICES)

  const usual = usualFor(phrases.name, memory)
  const numbers = assignNumbers(phrases, usual)
  const { basis, ...line } = inPiecesIfPricedSo(amountOf(numbers, usual, schoolDays), numbers.price, usual)
  const priced = numbers.price ? priceOf(numbers, line, basis, usual) : usual.last && priceLike(usual.last, line)
  const { doubtful, ...price } = priced ?? {}
  const category = isDaily(line) ? 'baon' : usual.category
  const item = { name: phrases.name, category, ...line, ...price, store: usual.last?.store }

  const couldBeEither = numbers.price && (basis === undefined || doubtful) && line.quantity !== quantityPerPrice(line.unit)
  const other = couldBeEither ? { ...item, priceFor: item.priceFor === 'line' ? 'unit' : 'line' } : undefined
  return { item, other, doubtful: couldBeEither && doubtful, problem: phrases.spareNumber ? SPARE_NUMBER : undefined }
}

function readBaon (typed, context) {
  const { text, children, mayBeShared, daysPaidFor, isByTheDay } = simplifyBaon(typed)
  const phrases = findPhrases(text)
  if (isByTheDay && phrases.lone) Object.assign(phrases, { price: phrases.lone, lone: undefined })
  if (isByTheDay && phrases.price) phrases.price.basis = 'unit'
  const reading = readingOf(phrases, context)
  const forAll = (item, shares = children) =>
    (item?.price === undefined ? item : { ...item, price: scaleMoney(item.price, shares, daysPaidFor) })
  if (mayBeShared && children > 1 && reading.item.price !== undefined) {
    return { ...reading, item: forAll(reading.item), other: forAll(reading.item, 1), doubtful: true }
  }
  const isDaySum = reading.item.priceFor === 'unit' && phrases.amount
  return { ...reading, item: forAll(reading.item), other: forAll(reading.other), doubtful: reading.doubtful && !isDaySum }
}

/** "Bangus 2 pcs 1.2kg" is two fish that weigh that together, and "asukal 1kg 2 pcs" two bags. Either could be the other. */
function readPiecesAndWeight (text, usual, context) {
  const readings = [{ isWeighed: true }, { isPack: true }].map(nameHolds => readingOf(findPhrases(text, nameHolds), context))
  const [likelier, other] = usual.category === 'food' ? readings : readings.reverse()
  return { ...likelier, other: other.item, doubtful: costOf(likelier.item) !== costOf(other.item) }
}

/** Beside another count, one in brackets is the pack's: "2 kandila (4pcs) 55.75". */
function hasAnotherCount (text, isPack) {
  const { amount, price } = findPhrases(text, { isPack, isMultipack: true })
  if (!amount || isMeasure(amount.unit)) return false
  if (amount.unit || amount.number.from === 0) return true
  // In "itlog (12 pcs) x 8" and "itlog (12 pcs) 8 = 96" the 8 is a price.
  return isSmallCount(amount.number) && price !== undefined && price.basis !== 'line'
}

function readText (text, usual, context) {
  if (isDaily(usual)) return readBaon(text, context)

  const tokens = tokenize(text)
  if (piecesIn(tokens).length > 0 && sizesIn(tokens).length > 0) {
    if (isPricedByMeasure(tokens)) return readingOf(findPhrases(text, { isWeighed: true }), context)
    if (isMeasure(usual.unit)) return readPiecesAndWeight(text, usual, context)
  }
  const { isPack, isSure } = judgeSize(tokens, usual)
  const isMultipack = bracketedCountsIn(tokens).length > 0 && hasAnotherCount(text, isPack)
  const reading = readingOf(findPhrases(text, { isPack, isMultipack }), context)
  if (isSure || reading.other) return reading
  const { item: weighed } = readingOf(findPhrases(text), context)
  return costOf(weighed) === costOf(reading.item) ? reading : { ...reading, other: weighed, doubtful: true }
}

/** With no other price on the line, a number with a "k" may be one. It is offered both ways unless it is a plain weight. */
function readKilosOrPesos (text, { typed, asPesos, isPerUnit, isLikelyPrice }, usual, context) {
  const inKilos = readText(text, usual, context)
  const isAmount = !inKilos.item.name.includes(typed) && !isPerUnit
  if (findPhrases(text).price || (isAmount && isMeasure(usual.unit))) return inKilos

  const inPesos = readText(asPesos, usual, context)
  if (isAmount) return { ...inKilos, other: inPesos.item, doubtful: isLikelyPrice }
  const [likelier, other] = isLikelyPrice ? [inPesos, inKilos] : [inKilos, inPesos]
  return { ...likelier, other: other.item, doubtful: true }
}

function understand (text, context) {
  if (findKnown(text, context.memory)) return readingOf({ name: text }, context)
  const usual = usualFor(text, context.memory)
  const thousands = findThousands(text, usual)
  if (!thousands) return readText(text, usual, context)
  if (thousands.isSurePrice) return readText(thousands.asPesos, usual, context)
  return readKilosOrPesos(text, thousands, usual, context)
}

export const plainReading = (name, problem, memory) =>
  ({ item: { name, category: findAlike(name, memory)?.category ?? 'food', quantity: ONE }, problem })

/** What cannot be understood is a plain item named `text`, with the reason. */
function orPlain (text, memory, read) {
  try {
    const reading = read()
    if (oversizeProblem(reading.item)) throw new Unclear(oversizeProblem(reading.item))
    return reading.other && oversizeProblem(reading.other) ? { item: reading.item } : reading
  } catch (error) {
    if (!(error instanceof Unclear)) throw error
    return plainReading(text, error.problem, memory)
  }
}

/** The Reading of a typed line. `context` is `{ memory, schoolDays }`. */
export function readLine (typed, context) {
  const text = tidyText(typed)
  return orPlain(text, context.memory, () => understand(text, context))
}

// A sheet may round a row's total to the peso.
const ROUNDING = 50

/** A row whose total is not its quantity times its price, as after a discount, is read both ways. */
function checkedByTotal (reading, cells, context) {
  const phrases = cells.total && findCellPhrases({ ...cells, price: undefined, unitPrice: undefined })
  const byTotal = phrases && readingOf(phrases, context)
  if (!byTotal || Math.abs(costOf(byTotal.item) - costOf(reading.item)) <= ROUNDING) return reading
  return { ...byTotal, other: reading.item, doubtful: true }
}

/** The Reading of a row of `findTable`, or undefined if its cells do not hold what their headings say. */
export function readRow ({ line, cells }, context) {
  const phrases = findCellPhrases(cells)
  return phrases && orPlain(line, context.memory, () => checkedByTotal(readingOf(phrases, context), cells, context))
}
