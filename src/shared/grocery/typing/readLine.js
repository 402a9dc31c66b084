// Turns one typed line into an item, filling what it leaves out from what is known of that name.
import { say } from '../../words.js'
import { readMoney, scaleMoney } from '../../money.js'
import { tidyText } from '../../text.js'
import { findAlike, findKnown } from '../catalog.js'
import { oversizeProblem, priceLike } from '../pricing.js'
import { readQuantity } from '../quantity.js'
import { ONE, isDaily, priceUnitOf, quantityPerPrice } from '../units.js'
import { amountForPrice, assumedBasis, assumedUnit, isCount, usualAmount } from './assumptions.js'
import { findPhrases } from './phrases.js'

const HAS_A_WORD = /[^\s\d.,;:@=/×*₱()-]/

class Unclear extends Error {}

function valueOf (read, { digits }) {
  const { value, problem } = read(digits)
  if (problem) throw new Unclear(say(problem))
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

function priceOf ({ number, per, covers }, line, basis, usual) {
  const price = valueOf(readMoney, number)
  const fits = covers?.unit ? covers.unit === line.unit : per === undefined || per === priceUnitOf(line.unit)
  if (!fits) throw new Unclear(`The price is by the ${per ?? covers.unit}, but the quantity is not.`)
  if (covers) return { price: scaleMoney(price, line.quantity, valueOf(readQuantity, covers.number)), priceFor: 'line' }
  return { price, priceFor: basis ?? assumedBasis(line, price, usual) }
}

function understand (text, { memory, schoolDays }) {
  const phrases = findKnown(text, memory) ? { name: text } : findPhrases(text)
  if (!HAS_A_WORD.test(phrases.name)) throw new Unclear('It names no item.')
  if (phrases.extraPrice) throw new Unclear('It has more than one price.')

  const usual = findAlike(phrases.name, memory) ?? { category: 'food' }
  const numbers = assignNumbers(phrases, usual)
  const { basis, ...line } = amountOf(numbers, usual, schoolDays)
  const priced = numbers.price ? priceOf(numbers.price, line, basis, usual) : usual.last && priceLike(usual.last, line)
  const category = isDaily(line) ? 'baon' : usual.category
  const item = { name: phrases.name, category, ...line, ...priced, store: usual.last?.store }
  if (oversizeProblem(item)) throw new Unclear(oversizeProblem(item))

  const couldBeEither = numbers.price && numbers.price.basis === undefined && line.quantity !== quantityPerPrice(line.unit)
  return { item, other: couldBeEither ? { ...item, priceFor: item.priceFor === 'line' ? 'unit' : 'line' } : undefined }
}

export const plainReading = (name, problem, memory) =>
  ({ item: { name, category: findAlike(name, memory)?.category ?? 'food', quantity: ONE }, problem })

/**
 * Reads a line as `{ item, other?, problem? }`. `other` is the second reading of a price that could be
 * for one unit or for the line. A line that is not understood is a plain item, with the reason in `problem`.
 * `context` is `{ memory, schoolDays }`.
 */
export function readLine (typed, context) {
  const text = tidyText(typed)
  try {
    return understand(text, context)
  } catch (error) {
    if (!(error instanceof Unclear)) throw error
    return plainReading(text, error.message, context.memory)
  }
}
