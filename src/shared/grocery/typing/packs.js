// A pack's size ("155g", "7L") is part of a packaged item's name. The same words after loose food are its amount.
import { tidyText } from '../../text.js'
import { readQuantity } from '../quantity.js'
import { ONE, isDaily, isMeasure, priceUnitOf, quantityPerPrice } from '../units.js'
import { roughUnitPrice } from './priceScale.js'
import { tokenize } from './tokens.js'

// Loose goods are weighed out in round amounts.
const ROUND_GRAMS = 50 * ONE
// A price under this share of the usual one by the kilo cannot be by the kilo.
const LEAST_SHARE_OF_USUAL = 0.3

const isSize = (number, unit) => number.kind === 'N' && !number.spoken && unit?.kind === 'U' && isMeasure(unit.unit)

/** The places in `tokens` of each number that a weight or volume follows. */
export const sizesIn = tokens => tokens.flatMap((token, index) => (isSize(token, tokens[index + 1]) ? [index] : []))

/** The same for each count of pieces: "3 pcs". */
export const piecesIn = tokens =>
  tokens.flatMap((token, index) => (token.kind === 'N' && tokens[index + 1]?.unit === 'piraso' ? [index] : []))

const countsThings = unit => !isMeasure(unit) && !isDaily({ unit })

export const isBracketedCount = ({ number, unit }) => number.isBracketed && unit !== undefined && countsThings(unit)

/** The places of each count in brackets, where a label says what a pack holds: "(4pcs)", "(10 sachets)". */
export const bracketedCountsIn = tokens =>
  tokens.flatMap((token, index) => (isBracketedCount({ number: token, unit: tokens[index + 1]?.unit }) ? [index] : []))

/** Whether an amount after the name may be what one pack holds, and not how many to buy: "paper plate 25pcs". */
export const mayBePackCount = ({ number, unit }) =>
  number.from > 0 && (unit === 'piraso' || (number.isBracketed && countsThings(unit)))

export const isPricedByMeasure = tokens =>
  tokens.some((token, index) => token.kind === 'R' && isMeasure(tokens[index + 1]?.unit))

/**
 * Whether the line's size is a pack's, as `{ isPack, isSure }`. `usual` is what `findAlike` knows of the name.
 * "Sardines 155g @21.50" is one can, and "baboy 250g @320" is a quarter of a kilo.
 */
export function judgeSize (tokens, usual) {
  const [at] = sizesIn(tokens)
  if (at === undefined || isPricedByMeasure(tokens)) return { isPack: false, isSure: true }

  const { unit } = tokens[at + 1]
  const quantity = readQuantity(tokens[at].digits).value
  const isSmallUnit = unit !== priceUnitOf(unit)
  const isOddSize = isSmallUnit ? quantity % ROUND_GRAMS !== 0 : unit === 'L' && quantity % ONE !== 0
  if (isMeasure(usual.unit)) {
    const price = Number(tokens.at(-1).digits) * 100
    return { isPack: isSmallUnit && isOddSize && price < roughUnitPrice(usual, unit) * LEAST_SHARE_OF_USUAL, isSure: true }
  }
  if (isSmallUnit) return { isPack: true, isSure: isOddSize || usual.unit !== undefined }
  const comesFirst = !tokens.slice(0, at).some(token => token.kind === 'W')
  const isFoodByTheKilo = unit === 'kg' && usual.category === 'food'
  if (isFoodByTheKilo || quantity < ONE || (comesFirst && !isOddSize)) return { isPack: false, isSure: true }
  return { isPack: true, isSure: isOddSize }
}

/** `{ product, amount, unit }` of a name that holds a pack's size, with `amount` in thousandths of a kg or L. */
export function packOf (name) {
  const tokens = tokenize(name)
  const [at] = sizesIn(tokens)
  if (at === undefined) return undefined
  const [number, { unit, to }] = tokens.slice(at)
  const amount = Math.round(readQuantity(number.digits).value * ONE / quantityPerPrice(unit))
  const product = tidyText(`${name.slice(0, number.from)} ${name.slice(to)}`.replace(/\(\s*\)/, ''))
  return amount > 0 && product ? { product, amount, unit: priceUnitOf(unit) } : undefined
}
