import { nameKey } from '../text.js'
import { CATALOG } from './catalog.js'
import { keyOf } from './names.js'

const MOST = 8
const FIRST_SUGGESTIONS = [
  'Bigas', 'Itlog', 'Manok', 'Sibuyas', 'Bawang', 'Kamatis', 'Mantika', 'Sardinas', 'Kape', 'Asukal', 'Baon', 'Sabon'
].map(name => CATALOG.find(entry => entry.name === name))

function * candidates (query, memory) {
  const catalog = (query === '' ? FIRST_SUGGESTIONS : CATALOG).map(entry => [keyOf(entry), entry])
  const tests = [key => key === query, key => key.startsWith(query), key => query.length > 1 && key.includes(query)]
  for (const matches of tests) {
    for (const source of [memory, catalog]) {
      for (const pair of source) if (matches(pair[0])) yield pair
    }
  }
}

/**
 * Up to eight `{ key, name, alias?, isListed }` for what was typed: the borrower's own items before the catalog's,
 * and those that start with it before those that hold it. With nothing typed, the usual items not yet on the list.
 */
export function suggestItems (typedName, memory, listedKeys) {
  const query = nameKey(typedName)
  const found = new Map()
  for (const [key, { name, alias }] of candidates(query, memory)) {
    const isListed = listedKeys.has(key)
    if (found.has(key) || (isListed && query === '')) continue
    found.set(key, { key, name, alias, isListed })
    if (found.size === MOST) break
  }
  return [...found.values()]
}
