// No list of phrases foresees every offer, so this weighs a text's words by how often offers and other talk use them
// (naive Bayes). The weights are learnt as the module loads, and only the server imports it.
import { OFFERS, TALK } from './offerExamples.js'

// Added to every count, so that a word seen on one side alone does not settle the matter.
const SMOOTHING = 0.5
// The log of how much likelier the words must be in an offer. It is high because most posts are innocent.
const LEAST_LOG_ODDS = 4

/** A text's words and pairs of neighbouring words, each once. All numbers count as one word. */
function termsOf (text) {
  const words = text.toLowerCase().replaceAll('-', '').replace(/\d+(?:[, ]\d{3})*k?/g, '0').match(/[a-z0%]+/g) ?? []
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`)
  return [...new Set([...words, ...pairs])]
}

function tally (examples) {
  const terms = examples.flatMap(termsOf)
  const counts = new Map()
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1)
  return { has: term => counts.has(term), shareOf: term => ((counts.get(term) ?? 0) + SMOOTHING) / terms.length }
}

const offers = tally(OFFERS)
const talk = tally(TALK)

export function isWordedLikeOffer (text) {
  const known = termsOf(text).filter(term => offers.has(term) || talk.has(term))
  const logOdds = known.reduce((sum, term) => sum + Math.log(offers.shareOf(term) / talk.shareOf(term)), 0)
  return logOdds >= LEAST_LOG_ODDS
}
