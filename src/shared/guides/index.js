// Finds the guides that fit what a borrower types, in English or Filipino.
import { sentencesOf, signFinder } from '../forum/wording.js'
import { foldText } from '../text.js'
import { say } from '../words.js'
import { CUES } from './cues.js'
import { GUIDES } from './guides.js'

export { GUIDES }

const WORTH_OF_A_TELLING_CUE = 2
const SHORTEST_SEARCH_WORD = 3
const WORDS_FOR_GUIDES = ['guide', 'guides', 'gabay']

const wordsOf = text => foldText(text).replace(/['’]/g, '').replace(/[^a-z0-9]+/g, ' ').trim()

export const guideNamed = id => GUIDES.find(guide => guide.id === id)

function guidesAbout (text) {
  const isFound = signFinder(sentencesOf(text))
  const scoreOf = ({ telling, passing }) => WORTH_OF_A_TELLING_CUE * telling.filter(isFound).length + passing.filter(isFound).length
  return Object.entries(CUES)
    .map(([id, cues], rank) => ({ id, rank, score: scoreOf(cues) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || left.rank - right.rank)
    .map(({ id }) => guideNamed(id))
}

/** The guide that best fits a question, if any does. */
export const guideFor = text => guidesAbout(text)[0]

/** The guides about a search's subject, then those that hold all its words. */
export function searchGuides (text) {
  const wanted = wordsOf(text).split(' ').filter(word => word.length >= SHORTEST_SEARCH_WORD)
  if (wanted.length === 0) return []
  if (wanted.every(word => WORDS_FOR_GUIDES.includes(word))) return GUIDES
  const holding = GUIDES.filter(({ title, paragraphs }) => {
    const words = ` ${wordsOf([title, ...paragraphs].map(say).join(' '))}`
    return wanted.every(word => words.includes(` ${word}`))
  })
  return [...new Set([...guidesAbout(text), ...holding])]
}
