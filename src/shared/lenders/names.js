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

const COMMON_WORD = /^(?:apps?|application|ola|loans?|online|lending|lender|card|ph|philippines|the|ang|sa|ng|na|ba|po|legit|utang|pautang)$/

/** The keys to try for a search, in turn: as typed, then with ever fewer of the words that any lender could have. */
export function keysToSearch (typed) {
  const words = foldText(typed).split(/[^\p{L}\p{N}]+/u).filter(Boolean)
  const keys = [companyKey(typed)]
  for (const end of [-1, 0]) {
    while (words.length > 1 && COMMON_WORD.test(words.at(end))) {
      words.splice(end, 1)
      keys.push(companyKey(words.join(' ')))
    }
  }
  return keys
}
