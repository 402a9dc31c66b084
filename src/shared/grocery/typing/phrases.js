// Finds the amount and the price in a line's tokens. What is left over is the item's name.
import { isMeasure } from '../units.js'
import { withPlainNumbers } from './numberWords.js'
import { bracketedCountsIn, piecesIn, sizesIn } from './packs.js'
import { tokenize, touch } from './tokens.js'

const TAKEN = '_'
const COURTESIES = /^(?:(?:pa|paki)?bili(?:ng)?|buy) (?:(?:ka|mo|po|rin|din|ako|ng|mga) )*|(?: (?:po|lang|pls|please|rin|din))+$/gi
const FOR_THE_SUM_OF = /\bsa (?=halagang )/gi
const NUMBER_BRANDS = ['555', '680', '888', '999']
const DOT_LEADERS = /(?:\.{2,}|…) ?(?=[₱\d])/g
const LOOSE_LINKERS = /^(?:ng|na|of) | (?:ng|na|of|mga)$/gi
const SPACE_INSIDE_BRACKET = /(?<=[([]) | (?=[)\]])/g
const EDGE_MARKS = /^[\s,;:|~–—.-]+|[\s,;:|~–—.=-]+$/g

export const isSmallCount = ({ digits }) => /^[1-9]$/.test(digits)
const isPortion = ({ digits }) => /[/¼-¾]/.test(digits)
const hasCentavos = ({ digits }) => /\.\d\d$/.test(digits)
const isAtSignAlone = ({ parts }) => parts[0].text === '@' && parts.length === 2

// As a vendor calls it: "tatlo isandaan".
const startsADeal = ({ text }) => ['dalawa', 'tatlo', 'apat', 'lima', 'anim'].includes(text)

/** Turns a brand's number, the size or count of a pack, and the pieces in a weight into plain words. */
function withNameParts (tokens, { isPack, isWeighed, isMultipack }) {
  const places = [
    ...(isPack ? sizesIn(tokens) : []),
    ...(isWeighed ? piecesIn(tokens) : []),
    ...(isMultipack ? bracketedCountsIn(tokens) : [])
  ].flatMap(at => [at, at + 1])
  const isBrand = (token, index) =>
    token.kind === 'N' && NUMBER_BRANDS.includes(token.digits) && tokens[index + 1]?.kind === 'W'
  return tokens.map((token, index) =>
    (places.includes(index) || isBrand(token, index) ? { ...token, kind: 'W', digits: undefined } : token))
}

/** Lets phrases be taken out of the tokens by shape. `take` gives their numbers, and their unit if they have one. */
function phraseFinder (tokens) {
  const kinds = tokens.map(token => token.kind)
  function take (shape, fits = () => true) {
    for (const match of kinds.join('').matchAll(new RegExp(shape.source, 'g'))) {
      const parts = tokens.slice(match.index, match.index + match[0].length)
      const [number, second] = parts.filter(part => part.digits !== undefined && part.kind !== 'E' && part.kind !== 'W')
      const phrase = { number, second, unit: parts.find(part => part.kind === 'U')?.unit, parts }
      if (!fits(phrase)) continue
      kinds.fill(TAKEN, match.index, match.index + parts.length)
      return phrase
    }
  }
  const giveBack = ({ parts }) => parts.forEach(part => { kinds[tokens.indexOf(part)] = 'W' })
  return {
    take,
    giveBack,
    has: shape => shape.test(kinds.join('')),
    taken: () => tokens.filter((_, index) => kinds[index] === TAKEN)
  }
}

/** A price that says what it is for: "3 for 100", "52/kg", "@320", "8 each", "= 104", "20 worth". */
function takeStatedPrice ({ take }) {
  const deal = take(/NU?F[NM]/, ({ number }) => !isPortion(number)) ?? take(/NU?R[NM](?![RU])/) ??
    take(/N[NM]$/, ({ number }) => number.spoken) ?? take(/N[NM](?=L?W)/, ({ number }) => startsADeal(number))
  if (deal) return { number: deal.second, basis: 'line', covers: deal }
  const each = take(/[AXT]?[NM]R+U/, ({ number }) => !isPortion(number)) ?? take(/[AXT]?[NM]R?E/) ?? take(/A[NM](?!L?U)/)
  const total = take(/[TF][NM](?!L?U)T?/) ?? take(/[NM]L?T$/) ?? take(/M/, ({ number }) => number.worth)
  if (each) return { number: each.number, basis: 'unit', per: each.unit, isSignOnly: !total && isAtSignAlone(each) }
  return total && { number: total.number, basis: 'line' }
}

/** "2 kg", "x12", "2x". Beside a count, a weight is the size of the pack and stays in the name. */
function takeStatedAmount ({ take, giveBack, has }, hasPrice) {
  const counted = take(/X?N[LR]?U/, ({ unit }) => !isMeasure(unit))
  if (counted) {
    const size = take(/NU/)
    if (size) giveBack(size)
    return counted
  }
  const measured = take(/X?N[LR]?U/)
  if (!measured && has(/NXN/)) return undefined
  const isCount = ({ number }) => !measured || hasPrice || isSmallCount(number) || has(/XN[NM]/)
  const count = take(/XN/, isCount) ?? take(/NX/) ?? (measured && take(/^N(?=W)/, ({ number }) => isSmallCount(number)))
  if (measured && count) giveBack(measured)
  return count ?? measured
}

/** "12 x 8.50" is a count and a price, and so are "8.50 x 12" and "25 x2". */
function takeProduct ({ take }) {
  const product = take(/NXN/)
  if (!product) return undefined
  const [first, times, second] = product.parts
  const endsInCount = touch(times, second) && !touch(first, times)
  const priceFirst = (hasCentavos(first) || endsInCount) && !hasCentavos(second)
  const [count, price] = priceFirst ? [second, first] : [first, second]
  return { amount: { number: count }, price: { number: price, basis: 'unit' } }
}

function nameWithout (line, taken) {
  let name = line
  for (const { from, to } of [...taken].reverse()) name = `${name.slice(0, from)}\n${name.slice(to)}`
  const pieces = name
    .replace(/[([][\s,;:.-]*\n[\s,;:.-]*[)\]]/g, '\n')
    .split('\n')
    .map(piece => piece.replace(EDGE_MARKS, ''))
  return pieces.filter(Boolean).join(' ').replace(LOOSE_LINKERS, '').replace(SPACE_INSIDE_BRACKET, '')
}

/**
 * `{ name, amount?, price?, lone?, extraPrice, spareNumber }`.
 * An amount is `{ number, unit? }` and a price `{ number, basis?, per?, covers?, isSignOnly? }`.
 * `lone` is a last number that could be either: "itlog 12", "kamatis 20".
 * With `isPack` a size stays in the name, with `isWeighed` a count of pieces, and with `isMultipack` one in brackets.
 */
export function findPhrases (typed, nameHolds = {}) {
  const line = withPlainNumbers(typed).replace(COURTESIES, '').replace(FOR_THE_SUM_OF, '').replace(DOT_LEADERS, ' ')
  const finder = phraseFinder(withNameParts(tokenize(line), nameHolds))
  const { take, has } = finder
  let price = takeStatedPrice(finder)
  let amount = takeStatedAmount(finder, price !== undefined || has(/M/))
  if (!amount && !price) ({ amount, price } = takeProduct(finder) ?? {})

  const bare = price ? undefined : take(/X?M/) ?? take(/XN/)
  if (bare) price = { number: bare.number, basis: bare.parts[0].kind === 'X' ? 'unit' : undefined }
  // A large first number could be a count, a price or a brand, so it is left for the borrower to check.
  amount ??= take(/^N/, ({ number }) => !/^\d{3,}$/.test(number.digits)) ?? take(/N(?=[N_]+$)/) ??
    take(/N(?=W)/, ({ number }) => number.spoken)
  const last = amount && price ? undefined : take(/N(?=_*$)/)
  if (last && price) amount = last
  else if (last && amount) price = last

  const name = nameWithout(line, finder.taken())
  return { name, amount, price, lone: amount ? undefined : last, extraPrice: has(/M/), spareNumber: has(/N/) }
}

/** A cell that holds one number, perhaps with a unit: "5", "5 kg", "₱52/kg". Undefined for anything else. */
function numberIn (cell) {
  const tokens = tokenize(cell)
  if (cell.startsWith('-') || !/^[AX]?[NM](?:R?[UE])?$/.test(tokens.map(token => token.kind).join(''))) return undefined
  return { number: tokens.find(token => token.digits), unit: tokens.find(token => token.kind === 'U')?.unit }
}

/** The same phrases from a table's cells by column, or undefined if a cell does not hold what its column should. */
export function findCellPhrases ({ name, brand, size, quantity, unit: unitWord, price, unitPrice, total }) {
  const priceCell = unitPrice ?? price ?? total
  const [amount, priced] = [quantity, priceCell].map(cell => cell && numberIn(cell))
  if (!name || (quantity && !amount) || (priceCell && !priced) || !(amount || priced)) return undefined

  const unit = unitWord && tokenize(unitWord.normalize('NFKC'))[0]?.unit
  const isForOne = unitPrice || priced?.unit || (price && total)
  const otherBasis = price ? undefined : 'line'
  const basis = isForOne ? 'unit' : otherBasis
  return {
    // A measure that is not known stays in the name.
    name: [name, brand, size, !unit && unitWord].filter(Boolean).join(' '),
    amount: amount && { number: amount.number, unit: amount.unit ?? (unit || undefined) },
    price: priced && { number: priced.number, basis, per: priced.unit ?? (amount ? undefined : unit || undefined) }
  }
}
