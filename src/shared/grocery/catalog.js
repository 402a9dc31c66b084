import { foldText, nameKey } from '../text.js'
import { ALSO_CALLED, ALWAYS_WEIGHED, CATALOG_ITEMS } from './catalogItems.js'
import { isDaily, isMeasure } from './units.js'

const LONGEST_PHRASE = 3
// What follows says what the item is for, not what it is: "manok pang baon".
const REMARK = / (?:pang|para sa|for)[ -](?!\d|hugas|laba|ligo|ahit)/i

/** `{ name, alias?, listedAs, category, unit, alwaysWeighed }` for every name, so an item with two names is here twice. */
export const CATALOG = Object.entries(CATALOG_ITEMS).flatMap(([category, byUnit]) =>
  Object.entries(byUnit).flatMap(([unit, items]) => items.flatMap(item => {
    const names = item.split(' = ')
    const alwaysWeighed = ALWAYS_WEIGHED.includes(names[0])
    return names.map((name, index) => ({ name, alias: names[1 - index], listedAs: names[0], category, unit, alwaysWeighed }))
  })))

const CATALOG_BY_KEY = new Map(CATALOG.map(entry => [nameKey(entry.name), entry]))

const OTHER_NAMES = new Map(Object.entries(ALSO_CALLED).flatMap(([listedAs, names]) =>
  names.map(name => [nameKey(name), CATALOG_BY_KEY.get(nameKey(listedAs))])))

function inCatalog (key) {
  const forms = [key, `${key}s`, key.replace(/s$/, ''), key.replace(/es$/, '')]
  return CATALOG_BY_KEY.get(forms.find(form => CATALOG_BY_KEY.has(form))) ?? OTHER_NAMES.get(key)
}

/** A name and, if the catalog has it, the item's names in both languages: "rice" also finds "bigas". */
export function namesOf (name) {
  const listed = inCatalog(nameKey(name))
  return listed ? [...new Set([name, listed.name, listed.alias ?? listed.name])] : [name]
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

/** The known phrases in a name, the longest first, with none inside another. */
function knownPhrasesIn (name, memory) {
  const words = foldText(name).split(/[^\p{L}-]+/u).filter(Boolean)
  const found = []
  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      const phrase = words.slice(from, from + length)
      const known = !phrase.includes(null) && findKnown(phrase.join(''), memory)
      if (!known) continue
      found.push(known)
      words.fill(null, from, from + length)
    }
  }
  return found
}

/** "Sabon panlaba" is for the laundry, and "Saba sardines" and "sabon kalamansi" are no fruit. */
function telling (phrases) {
  const laundry = phrases.find(({ category }) => category === 'household')
  return phrases.find(isDaily) ?? laundry ?? phrases.find(({ unit }) => !isMeasure(unit)) ?? phrases[0]
}

/** The same, or else a guess from the known phrases in the name ("baon ni Ana"), without the last line's price. */
export function findAlike (name, memory) {
  const known = findKnown(name, memory)
  if (known) return known
  const { last, ...alike } = telling(knownPhrasesIn(name.split(REMARK)[0], memory)) ?? {}
  return alike.category && { ...alike, isGuess: true }
}
