// Reads a post for the parts of an offer, and for who is speaking: "pautangin kita" offers, and "pautangin daw ako" reports.
import { sentencesOf } from '../wording.js'
import { FRAMES, HEARSAY, HINTS, PARTS } from './signs.js'

/**
 * @typedef {object} Reading What one sentence holds. All but `words` are names from signs.js.
 * @property {string[]} parts
 * @property {string[]} frames A sentence that is "hearsay" holds nothing else.
 * @property {string[]} hints
 * @property {string[]} words All numbers count as one word.
 */

// A web address, and the mark that the composer leaves in place of contact details.
const NOT_WORDING = /https?:\/\/\S+|\[(?:removed|inalis)\]/gi
const QUOTED = /["“][^"“”]{1,400}["”]|\B['‘][^'‘’]{1,400}['’]\B/g

const holdsAny = (text, cues) => sentencesOf(text).some(sentence => cues.some(cue => cue.test(sentence)))

/** Quotation marks excuse their words only in a post that speaks of them. */
function withoutQuotations (text) {
  const rest = text.replace(QUOTED, ' ')
  return rest !== text && holdsAny(rest, [HEARSAY, FRAMES.warning, FRAMES.question, HINTS.others]) ? rest : text
}

/** What follows "sabi niya:" is what was said, up to the end of its line. */
function beforeReportedSpeech (line) {
  const [lead] = line.split(': ')
  return lead !== line && HEARSAY.test(sentencesOf(lead).at(-1) ?? '') ? lead : line
}

/** @returns {Reading} */
function readSentence (sentence) {
  if (HEARSAY.test(sentence)) return { parts: [], frames: ['hearsay'], hints: [], words: [] }
  const namesAmong = signs => Object.keys(signs).filter(name => signs[name].test(sentence))
  const words = sentence.replace(/\d+k?/g, '0').split(' ')
  return { parts: namesAmong(PARTS), frames: namesAmong(FRAMES), hints: namesAmong(HINTS), words }
}

/** @returns {Reading[]} */
export function readPost (text) {
  const lines = withoutQuotations(text.replace(NOT_WORDING, ' ')).replace(/:\s+/g, ': ').split('\n')
  return sentencesOf(lines.map(beforeReportedSpeech).join('\n')).map(readSentence)
}

/**
 * What there is to weigh in some sentences: each word ("pm"), two in a row ("pm ako"), any two signs ("fee+lending"),
 * and each part that no frame excuses ("!lending").
 */
export function featuresOf (readings) {
  const signs = [...new Set(readings.flatMap(({ parts, frames, hints }) => [...parts, ...frames, ...hints]))].sort()
  const unframed = readings.flatMap(({ parts, frames }) => (frames.length === 0 ? parts : []))
  const words = readings.flatMap(reading => reading.words)

  const features = new Set(words)
  for (const part of unframed) features.add(`!${part}`)
  for (let index = 1; index < words.length; index++) features.add(`${words[index - 1]} ${words[index]}`)
  signs.forEach((sign, index) => {
    for (const other of signs.slice(index)) features.add(`${sign}+${other}`)
  })
  return [...features]
}
