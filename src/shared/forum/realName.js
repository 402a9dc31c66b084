import { toPlainText } from './plainText.js'

// Parts of names that identify nobody, or that are everyday words too.
const COMMON_WORDS = new Set([
  'del', 'dela', 'delos', 'los', 'san', 'sta', 'santa', 'van', 'the', 'iii', 'may', 'ang', 'ate', 'kuya'
])
const WORD = /[a-z]{3,}/g

const wordsOf = name => toPlainText(name).plain.match(WORD)?.filter(word => !COMMON_WORDS.has(word)) ?? []

/** Where `text` holds a part of one of the member's real `names`, as `{ start, end }` offsets. */
export function findRealName (text, names) {
  const parts = new Set(names.flatMap(wordsOf))
  if (parts.size === 0) return []
  const { plain, spanOf } = toPlainText(text)
  return [...plain.matchAll(WORD)]
    .filter(([word]) => parts.has(word))
    .map(({ 0: word, index }) => spanOf({ start: index, end: index + word.length }))
}

/** A pseudonym has no spaces, so a part of the name counts anywhere inside it. */
export function hintsAtRealName (pseudonym, names) {
  const { plain } = toPlainText(pseudonym)
  const spaced = pseudonym.replace(/([a-z])([A-Z])/g, '$1 $2')
  return findRealName(spaced, names).length > 0 || names.flatMap(wordsOf).some(part => part.length > 3 && plain.includes(part))
}
