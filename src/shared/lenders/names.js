import { foldText } from '../text.js'

const COMPANY_ENDING = /(?:incorporated|inc|corporation|corp)$/
const SHORTEST_KEY = 3

/** A lender's name without case, accents, spaces or punctuation. It is empty for punctuation alone. */
export const lenderKey = name => foldText(name.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '')

/** The key that tells one company from another: "Digido Finance Corp." and "Digido Finance Corporation" share it. */
export function companyKey (name) {
  const key = lenderKey(name)
  const bare = key.replace(COMPANY_ENDING, '')
  return bare.length >= SHORTEST_KEY ? bare : key
}

/** Every key under which an entry is found. */
export const searchKeysOf = ({ name, aliases }) =>
  [...new Set([name, ...aliases].flatMap(each => [lenderKey(each), companyKey(each)]))].filter(Boolean)
