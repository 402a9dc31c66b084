import { foldText } from '../../../shared/text.js'

const MOST_TERMS = 8
const SHORTEST_PART = 3
const LONGEST_COMPOUND = 16
const TWO_LETTER_WORD = /^(?:sa|na|ng|ko|ka|mo|pa|ba|po|ni|si|at|ay|di|to|in|on|of|my|me|is|it|an|as|be|we) /

// An English plural or possessive. A Filipino word's "s" follows a vowel and stays, or "bukas" would find "subukan".
const ENGLISH_ENDING = /(?:(?<=[a-z]{3})['’]|(?<=[a-z]{3}[b-hj-np-rtv-z]))s(?=[?!.,]*$)/i

// nag-loan and nagloan, 'di and di, 10,000 and 10000 are each one word.
const JOINERS = /(?<=\p{L})[-‐‑'’](?=\p{L})|(?<=\d),(?=\d{3})|\p{Cf}/gu

// In some locales the trigram index skips letters outside ASCII, so those are spelled out by number.
const spellOut = letter => `u${letter.codePointAt(0).toString(16)}`

const plainWords = text => foldText(text.normalize('NFKC'))
  .replace(JOINERS, '')
  .replace(/[^\p{L}\p{N}]+/gu, ' ')
  .replace(/[^ -~]/gu, spellOut)
  .trim()

/** A text as search reads it: letters and digits only, with a space before every word. */
export const searchableWords = text => ` ${plainWords(text)}`

/**
 * The ways in which one typed word may have been written as several: where its hyphens or capitals say (Mr-Cash, MrCash),
 * and at any one place (duedate, gcash). A two-letter word is not split off, or "sabay" would find "sa bayad".
 */
function spacedSpellings (typed, word) {
  const asMarked = plainWords(typed.replace(/[-‐‑]|(?<=\p{Ll})(?=\p{Lu})/gu, ' '))
  const places = /^\d*[a-z]+$/.test(word) && word.length <= LONGEST_COMPOUND ? [...word].map((_, place) => place) : []
  const split = places
    .filter(place => place > 0 && word.length - place >= SHORTEST_PART)
    .map(place => `${word.slice(0, place)} ${word.slice(place)}`)
    .filter(spelling => !TWO_LETTER_WORD.test(spelling))
  return [...new Set([asMarked, ...split])].filter(spelling => spelling !== word).map(spelling => ` ${spelling}`)
}

/**
 * The terms that a text must all hold to match `query`, each a list of its spellings with the typed one first.
 * Filipino builds words around a root (bayad, nagbayad, babayaran), so a term matches anywhere in a word.
 * A short one would match nearly everything that way, so it must start a word.
 */
export function searchTerms (query) {
  const stems = query.split(/\s+/).map(typed => typed.replace(ENGLISH_ENDING, ''))
  const typedByWord = new Map(stems.map(typed => [plainWords(typed), typed]))
  const words = [...typedByWord.keys()].filter(Boolean).sort((left, right) => right.length - left.length)
  return words.slice(0, MOST_TERMS).map(word => [
    word.split(' ')[0].length < SHORTEST_PART ? ` ${word}` : word,
    ...spacedSpellings(typedByWord.get(word), word)
  ])
}

const LEAD_IN_WORDS = 5

/** The text from shortly before its first word that holds a term. */
export function fromFirstMatch (text, terms) {
  const words = text.split(/\s+/)
  const spellings = terms.flat()
  const plain = words.map(searchableWords)
  const at = plain.findIndex((word, index) =>
    spellings.some(spelling => word.includes(spelling) || `${word}${plain[index + 1] ?? ''}`.startsWith(spelling)))
  return at > LEAD_IN_WORDS ? `…${words.slice(at - LEAD_IN_WORDS).join(' ')}` : text
}
