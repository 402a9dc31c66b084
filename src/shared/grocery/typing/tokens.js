// Cuts a typed line into tokens, each with a one-letter kind, so that phrases can be found by their shape.
//   N number   M money   U unit   X times   A at   R per   E each   F for   T total   L linker   W any other word
import { UNITS, UNIT_NAMES } from '../units.js'

const NUMBER_WORDS = {
  '1/2': 'kalahati kalahating half',
  '1/4': 'quarter',
  1: 'isa isang one',
  2: 'dalawa dalawang two',
  3: 'tatlo tatlong three',
  4: 'apat four',
  5: 'lima limang five',
  6: 'anim six',
  7: 'pito pitong seven',
  8: 'walo walong eight',
  9: 'siyam nine',
  10: 'sampu sampung ten',
  12: 'dose twelve'
}
// Prices are said in Spanish numbers.
const PESO_WORDS = { 5: 'singko', 10: 'dyes diyes', 15: 'kinse', 20: 'bente beinte', 30: 'trenta', 40: 'kwarenta', 50: 'singkwenta' }
const KIND_WORDS = {
  P: '₱ p php',
  S: 'pesos peso piso pisong worth',
  X: 'x × *',
  A: '@ at tig tag',
  R: '/ per kada bawat a ang',
  E: 'each ea',
  F: 'for',
  T: '= total lahat',
  L: 'ng na of'
}

const meaningsOf = (table, meaningOf) =>
  Object.entries(table).flatMap(([key, words]) => words.split(' ').map(word => [word, meaningOf(key)]))

const MEANINGS = new Map([
  ...meaningsOf(KIND_WORDS, kind => ({ kind })),
  ...meaningsOf(NUMBER_WORDS, digits => ({ kind: 'N', digits, spoken: true })),
  ...meaningsOf(PESO_WORDS, digits => ({ kind: 'M', digits })),
  ...UNIT_NAMES.flatMap(unit => [unit.toLowerCase(), ...UNITS[unit].spellings].map(word => [word, { kind: 'U', unit }]))
])

const PART_OF_A_NAME = /\d[ -]?in[ -]?1\b|7[ -]?up\b|(?:#|size |stage |no\. ?)\d+|[\d.]+ ?(?:%|\+|oz\b|ply\b|mg\b)|\d+-\d+(?![\d/])/
const ONE_AND_A_HALF = /isa['’]?t kalahati(?:ng)?/
const FRACTION = /(?:\d+(?: and | at |[ -]))?(?:1 ?\/ ?[2348]|2\/3|3\/4)(?!\d)|(?:\d+ ?)?[¼-¾⅓⅔⅛]/
const NUMBER = /(?:\d+(?:[.,]\d+)*|\B\.\d+)/
const SIGN_OR_WORD = /[₱@=/×*]|[^\s\d₱@=/×*¼-¾,;:|()[\]~–—.-]+/
const TOKEN = new RegExp([PART_OF_A_NAME, ONE_AND_A_HALF, FRACTION, NUMBER, SIGN_OR_WORD].map(({ source }) => `(${source})`).join('|'), 'gi')

function tokenOf (match) {
  const [text, , oneAndAHalf, fraction, number] = match
  const place = { text: text.toLowerCase(), from: match.index, to: match.index + text.length }
  if (oneAndAHalf) return { ...place, kind: 'N', digits: '1.5' }
  if (fraction || number) return { ...place, kind: 'N', digits: text }
  return { ...place, kind: 'W', ...MEANINGS.get(place.text) }
}

export const touch = (left, right) => left !== undefined && right !== undefined && left.to === right.from

/** The digits of "C2" and "12s" belong to a name; those of "bigas2kg" and "bigas52" do not. */
function isInsideName (token, before, after) {
  if (touch(token, after) && after.kind === 'W') return after.text.length < 4
  return touch(before, token) && before.kind === 'W' && before.text.length < 4 && after?.kind !== 'U'
}

const joined = (first, last, fields) => ({ ...first, ...fields, to: last.to })

/** The one token that two neighbours make, if they do: "₱" and "20", "20" and "pesos", "₱1" and "k". */
function asMoney (left, right) {
  if (left.kind === 'P' && right.kind === 'N') return joined(left, right, { kind: 'M', digits: right.digits })
  if (left.kind === 'M' && right.text === 'k' && touch(left, right)) return joined(left, right, { digits: `${left.digits}k` })
  const endsInSign = right.kind === 'S' || (right.kind === 'P' && (right.text === 'php' || touch(left, right)) && !right.leadsNumber)
  if ('NM'.includes(left.kind) && endsInSign) return joined(left, right, { kind: 'M', worth: right.text === 'worth' })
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
    const money = previous && asMoney(previous, token)
    if (money) tokens[tokens.length - 1] = money
    else tokens.push(token)
  })
  return tokens
}
