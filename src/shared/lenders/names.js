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

// Words that any lender could have, and those of a question about one.
const COMMON_WORDS = new Set(`
  app apps application apk ola loan loans online lending lender finance financing company co corp corporation inc card
  ph philippines pilipinas http https www com net site website official mobile personal salary installment utang pautang hulugan
  legit legal illegal safe scam ok okay sec registered rehistrado licensed revoked review reviews check status interest collector
  harassment complaint complaints reklamo customer service hotline contact number rate rates feedback
  is it this the a an or not still about from my how what ano ang yung si ni kay sa ng na pa ba bang po ko o at ito to yan kaya daw hindi talaga
`.trim().split(/\s+/))
// Common only together. Alone, "cash" tells one lender from another, or an imitator from the real one.
const COMMON_PAIRS = /^(?:(?:cash|quick|fast|instant) loans?|pay later)$/
const JOINED_ENDING = /(?:online|loans?|lending|apps?|ph){1,3}$/
const SHORTEST_UNJOINED_KEY = 6
const MOST_DROPPED = 6

function isCommon (word, index, words) {
  const pairs = [`${words[index - 1]} ${word}`, `${word} ${words[index + 1]}`]
  return COMMON_WORDS.has(word) || pairs.some(pair => COMMON_PAIRS.test(pair))
}

/** How many words can be dropped from the start, given which are common. One word is always left. */
function countDroppable (areCommon) {
  const firstOwn = areCommon.indexOf(false)
  return Math.min(firstOwn < 0 ? areCommon.length - 1 : firstOwn, MOST_DROPPED)
}

/** The keys to try for a search, in turn: as typed, then with ever fewer of the common words at its ends. */
export function keysToSearch (typed) {
  const words = foldText(typed).split(/[^\p{L}\p{N}]+/u).filter(Boolean)
  const areCommon = words.map(isCommon)
  const leading = countDroppable(areCommon)
  const trailing = countDroppable([...areCommon].reverse())
  const parts = []
  for (let start = 0; start <= leading; start++) {
    for (let dropped = 0; dropped <= trailing; dropped++) parts.push(words.slice(start, words.length - dropped))
  }
  const keys = parts.sort((left, right) => right.length - left.length).map(part => companyKey(part.join(' '))).filter(Boolean)
  // "digidoapp". A short remainder, as of "pesoloan", would find other companies.
  const unjoined = keys.at(-1)?.replace(JOINED_ENDING, '') ?? ''
  if (unjoined.length >= SHORTEST_UNJOINED_KEY) keys.push(unjoined)
  return [...new Set([companyKey(typed), ...keys])]
}
