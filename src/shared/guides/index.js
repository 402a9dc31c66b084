// Finds the guides that fit what a borrower types, in English or Filipino.
import { foldText } from '../text.js'
import { say } from '../words.js'
import { GUIDES } from './guides.js'

export { GUIDES }

// The most pressing come first, and win a tie.
const TELLING_WORDS = {
  'threats-of-jail': /\b(?:jail|prison|arrest\w*|warrant|police|pulis|\w*kulong|\w*kulung\w*|\w*aresto\w*|estafa|subpoena|\w*kaso|\w*kasuhan|\w*demanda\w*|sue|lawsuit|court|korte|\w*pulis|dadamputin)\b/g,
  'advance-fee-scams': /\b(?:\w*scam\w*|(?:processing|advance|insurance|release|activation) fee|naloko|niloko|manloloko|budol|otp|paunang bayad|fixer)\b/g,
  'borrowing-to-repay': /\b(?:\w*tapal\w*|re ?loan|roll ?over|consolidat\w*|refinanc\w*|(?:borrow\w*|loan|\w*utang|\w*hiram)(?: \w+){0,3} (?:to (?:re)?pay|pa[mn]g? ?bayad|para (?:may )?\w*bayad\w*|para mabayaran))\b/g,
  collectors: /\b(?:collectors?|kolektor|\w*harr?ass?\w*|contacts|\w*pahiya\w*|shame\w*|shaming|\w*pinost|ipopost|\w*blast\w*|tinatawagan|tinawagan|tinetext|tinext|\w*ngungulit|minumura|employer|boss|kamag ?anak|katrabaho|guarantor|\w*banta\w*)\b/g,
  'cannot-pay': /\b(?:(?:can ?not|cant|unable to) (?:\w+ )?(?:pay|afford)|(?:hindi|di|wala\w*)(?: \w+){0,4} \w*(?:bayad|bayaran|hulog)|overdue|behind|baon sa utang|lubog|kulang|restructur\w*|uunahin|unahin|natanggal|lost my job|walang trabaho)\b/g,
  'small-loan-caps': /\b(?:interest?|tubo|penalt\w*|caps?|percent|porsyento|charges|\w*kaltas\w*|dumoble|doubled|lumobo|usury|patong)\b/g,
  'checking-a-lender': /\b(?:legit\w*|lehitimo|regist\w*|rehistrado|licen[sc]e\w*|lisensy\w*|ill?egal|revoked|safe ba)\b/g,
  'where-to-complain': /\b(?:complain\w*|\w*reklamo|\w*report|\w*sumbong|sec|bsp|npc|nbi|pnp)\b/g
}
const SHORTEST_SEARCH_WORD = 3

const wordsOf = text => foldText(text).replace(/['’]/g, '').replace(/[^a-z0-9]+/g, ' ').trim()

export const guideNamed = id => GUIDES.find(guide => guide.id === id)

function guidesAbout (text) {
  const words = wordsOf(text)
  return Object.entries(TELLING_WORDS)
    .map(([id, telling], rank) => ({ id, rank, hits: new Set(words.match(telling)).size }))
    .filter(({ hits }) => hits > 0)
    .sort((left, right) => right.hits - left.hits || left.rank - right.rank)
    .map(({ id }) => guideNamed(id))
}

/** The guide that best fits a question, if any does. */
export const guideFor = text => guidesAbout(text)[0]

/** The guides about a search's subject, then those that hold all its words. */
export function searchGuides (text) {
  const wanted = wordsOf(text).split(' ').filter(word => word.length >= SHORTEST_SEARCH_WORD)
  if (wanted.length === 0) return []
  const holding = GUIDES.filter(({ title, paragraphs }) => {
    const words = ` ${wordsOf([title, ...paragraphs].map(say).join(' '))}`
    return wanted.every(word => words.includes(` ${word}`))
  })
  return [...new Set([...guidesAbout(text), ...holding])]
}
