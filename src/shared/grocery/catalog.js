import { foldText, nameKey } from '../text.js'
import { ALWAYS_WEIGHED, CATALOG_ITEMS } from './catalogItems.js'

const LONGEST_PHRASE = 3

/** `{ name, alias?, listedAs, category, unit, alwaysWeighed }` for every name, so an item with two names is here twice. */
export const CATALOG = Object.entries(CATALOG_ITEMS).flatMap(([category, byUnit]) =>
  Object.entries(byUnit).flatMap(([unit, items]) => items.flatMap(item => {
    const names = item.split(' = ')
    const alwaysWeighed = ALWAYS_WEIGHED.includes(names[0])
    return names.map((name, index) => ({ name, alias: names[1 - index], listedAs: names[0], category, unit, alwaysWeighed }))
  })))

const CATALOG_BY_KEY = new Map(CATALOG.map(entry => [nameKey(entry.name), entry]))

function inCatalog (key) {
  const forms = [key, `${key}s`, key.replace(/s$/, ''), key.replace(/es$/, '')]
  return CATALOG_BY_KEY.get(forms.find(form => CATALOG_BY_KEY.has(form)))
}

/**
 * What is known under exactly this name: `{ category, unit?, listedAs?, alwaysWeighed?, last? }`, where `last` is the
 * borrower's own remembered line, which comes before the catalog.
 */
export function findKnown (name, memory) {
  const key = nameKey(name)
  const listed = inCatalog(key)
  const last = memory.get(key)
  return last ? { ...listed, category: last.category, unit: last.unit ?? listed?.unit, last } : listed
}

/** The same, or else a guess from the longest known phrase in the name ("baon ni Ana"). */
export function findAlike (name, memory) {
  const known = findKnown(name, memory)
  if (known) return known
  const words = foldText(name).split(/[\s,()/]+/)
  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      const alike = findKnown(words.slice(from, from + length).join(''), memory)
      if (alike) return { category: alike.category, unit: alike.unit, isGuess: true }
    }
  }
}
