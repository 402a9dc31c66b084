import { foldText } from '../../../shared/text.js'

const MOST_TERMS = 8
const SHORTEST_PART = 3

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
 * The pieces that a text must all hold to match `query`. Filipino builds words around a root
 * (bayad, nagbayad, babayaran), so a term matches anywhere in a word. A short one would match
 * nearly everything that way, so it must start a word.
 */
export function searchTerms (query) {
  const terms = query.split(/\s+/).map(plainWords).filter(Boolean)
  const anchored = terms.map(term => (term.split(' ')[0].length < SHORTEST_PART ? ` ${term}` : term))
  return [...new Set(anchored)].sort((left, right) => right.length - left.length).slice(0, MOST_TERMS)
}

const LEAD_IN_WORDS = 5

/** The text from shortly before its first word that holds a term. */
export function fromFirstMatch (text, terms) {
  const words = text.split(/\s+/)
  const at = words.findIndex(word => terms.some(term => searchableWords(word).includes(term)))
  return at > LEAD_IN_WORDS ? `…${words.slice(at - LEAD_IN_WORDS).join(' ')}` : text
}
