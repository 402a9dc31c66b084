// Cuts a typed line into tokens, each with a one-letter kind, so that phrases can be found by their shape.
//   N number   M money   U unit   X times   A at   R per   E each   F for   T total   L linker   W any other word
import { UNITS, UNIT_NAMES } from '../units.js'
import { NUMBER_MEANINGS, meaningsOf, spokenTogether } from './numberWords.js'

const KIND_WORDS = {
  P: '₱ p php',
  S: 'pesos peso piso pisong worth',
  X: 'x × *',
  A: '@ at tig tag',
  R: '/ per kada bawat a ang',
  E: 'each ea apiece',
  F: 'for halagang halaga',
  T: '= total lahat',
  L: 'ng na of'
}

const MEANINGS = new Map([
  ...meaningsOf(KIND_WORDS, kind => ({ kind })),
  ...NUMBER_MEANINGS,
  ...UNIT_NAMES.flatMap(unit => [unit.toLowerCase(), ...UNITS[unit].spellings].map(word => [word, { kind: 'U', unit }]))
])

const PART_OF_A_NAME = new RegExp([
  /\d[ -]?in[ -]?1\b|7[ -]?up\b/, // "3 in 1", "7 Up"
  /(?:#|size |stage |no\. ?)\d+/, // "size 4"
  /[\d.]+ ?(?:%|\+|oz\b|ply\b|mg\b|watts?\b)/, // "70%", "2 ply"
  /\d+-(?:ounce|oz|inch|pack)\w*(?: (?:can|bottle|pack)\b)?/, // "16-ounce can"
  /\d+ ?pcs\.? ?(?:\/|per) ?(?:pack|box|bag|tray)\b/, // "10pcs./pack"
  /\b(?:pack|box|set|bag)s? of \d+\b(?![.,/]\d| ?(?:k?g|m?l|kilos?)\b)(?: ?pcs\b)?/, // "pack of 4"
  /\d+-\d+(?![\d/])/ // "6-12"
].map(({ source }) => source).join('|'))
const AND_A_HALF = /(?:['’]t|\bat|\band an?|\band) (?:kalahati(?:ng)?|half)\b/
// In "tulingan 45 1/2 kilo" and "P5 1/2 kilo" the first number is a price.
const FRACTION = /(?:^\d+[ -]?(?=[¼-¾⅓⅔⅛])|^\d+[ -]|\d+(?: and | at |-)|\d+(?=[¼-¾⅓⅔⅛])|(?<![₱@\d.,]|\bp|php ?)\d )?(?:(?:1 ?\/ ?[2348]|2\/3|3\/4)(?!\d)|[¼-¾⅓⅔⅛])/
const NUMBER = /(?:\d+(?:[.,]\d+)*|\B\.\d+)/
const SIGN_OR_WORD = /[₱@=/×*]|labing?-[a-z]+|(?:(?!['’]t )[^\s\d₱@=/×*¼-¾,;:|()[\]~–—.-])+/
const TOKEN_SHAPES = [PART_OF_A_NAME, AND_A_HALF, FRACTION, NUMBER, SIGN_OR_WORD]
const TOKEN = new RegExp(TOKEN_SHAPES.map(({ source }) => `(${source})`).join('|'), 'gi')

const isBracketed = ({ input, index }) => /[([][^()[\]]*$/.test(input.slice(0, index))

function tokenOf (match) {
  const [text, , andAHalf, fraction, number] = match
  const place = { text: text.toLowerCase(), from: match.index, to: match.index + text.length }
  if (andAHalf) return { ...place, kind: 'W', addsHalf: true }
  if (fraction || number) return { ...place, kind: 'N', digits: text, isBracketed: isBracketed(match) }
  return { ...place, kind: 'W', ...MEANINGS.get(place.text.replace('-', '')) }
}

export const touch = (left, right) => left !== undefined && right !== undefined && left.to === right.from

/** The digits of "C2" and "12s" belong to a name; those of "bigas2kg" and "bigas52" do not. */
function isInsideName (token, before, after) {
  if (touch(token, after) && after.kind === 'W') return after.text.length < 4
  return touch(before, token) && before.kind === 'W' && before.text.length < 4 && after?.kind !== 'U'
}

const joined = (first, last, fields) => ({ ...first, ...fields, to: last.to })

/** The one token that two neighbours make, if they do: "₱" and "20", "20" and "pesos", "₱1" and "k". */
function asOne (left, right) {
  const spoken = spokenTogether(left, right)
  if (spoken) return joined(left, right, spoken)
  if (left.kind === 'P' && right.kind === 'N') return joined(left, right, { kind: 'M', digits: right.digits })
  if (left.kind === 'M' && right.text === 'k' && touch(left, right)) {
    return joined(left, right, { digits: `${left.digits}k` })
  }
  const endsInSign = right.kind === 'S' ||
    (right.kind === 'P' && (right.text === 'php' || touch(left, right)) && !right.leadsNumber)
  if ('NM'.includes(left.kind) && endsInSign) return joined(left, right, { kind: 'M', worth: right.text === 'worth' })
}

/** "dalawa't kalahating kilo" and "2 kilo at kalahati" are both 2.5. Returns whether there was a number to add to. */
function addHalf (tokens, half) {
  const number = tokens.at(tokens.at(-1)?.kind === 'U' ? -2 : -1)
  if (number?.kind !== 'N' || !/^\d+$/.test(number.digits)) return false
  number.digits += '.5'
  tokens.at(-1).to = half.to
  return true
}

export function tokenize (line) {
  const tokens = []
  Array.from(line.matchAll(TOKEN), tokenOf).forEach((found, index, all) => {
    const token = { ...found, leadsNumber: all[index + 1]?.kind === 'N' }
    if (token.kind === 'N' && isInsideName(token, all[index - 1], all[index + 1])) token.kind = 'W'
    const previous = tokens[tokens.length - 1]
    // "a dozen eggs"
    if (token.text === 'a' && !previous && all[index + 1]?.kind === 'U') Object.assign(token, { kind: 'N', digits: '1' })
    // "8 isa" is ₱8 each.
    if (token.text === 'isa' && previous && 'NMR'.includes(previous.kind)) token.kind = 'E'
    if (token.addsHalf && addHalf(tokens, token)) return
    const both = previous && asOne(previous, token)
    if (both) tokens[tokens.length - 1] = both
    else tokens.push(token)
  })
  return tokens
}
