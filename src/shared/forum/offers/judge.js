// Tells an offer of a loan or a paid fix from talk about one, in three steps: read each sentence for the signs in
// signs.js, pass whatever lacks the shape of an offer, and weigh the rest against the examples.
import { featuresOf, readPost } from './reading.js'
import { WARES } from './signs.js'
import { learnFrom } from './weights.js'

const MOST_SENTENCES_WEIGHED_WHOLE = 6
const LIKELY = 0.5
// Kind words around an offer would outweigh it, so short passages are also weighed alone. A post has many, and they
// lack their context, so they need more proof.
const SENTENCES_IN_A_PASSAGE = [1, 3]
const NEARLY_SURE = 0.9
const FEWEST_PARTS_IN_A_PASSAGE = 3
const SENTENCES_THAT_HEARSAY_COVERS = 3

// A warning or a question is no excuse for these: scammers write "ingat sa scam, PM mo ako".
const OWN_ADVANCES = ['iLend', 'invitation', 'comeToMe']
const TELLING_HINTS = ['reader', 'sum']
const MERE_SUBJECTS = ['loan', 'money', 'record', 'creditLine']

/** Whether a sentence holds a part of an offer that it does not merely warn of, ask about or ask for. */
function putsForward ({ parts, frames }) {
  if (parts.length === 0 || frames.includes('regret')) return false
  return frames.every(frame => frame === 'story') || parts.some(part => OWN_ADVANCES.includes(part))
}

/** Something must be supplied, and more than named: neither "text mo ako" nor "Home Credit loan" is an offer. */
function hasShapeOfOffer (readings) {
  const parts = readings.flatMap(reading => reading.parts)
  const hints = readings.flatMap(reading => reading.hints).filter(hint => TELLING_HINTS.includes(hint))
  const signs = [...new Set([...parts, ...hints])]
  const isSupplied = signs.some(sign => sign === 'sum' || WARES.includes(sign))
  const isMoreThanNamed = signs.length > 1 && signs.some(sign => !MERE_SUBJECTS.includes(sign))
  return isSupplied && isMoreThanNamed && readings.some(putsForward)
}

/** Passages that begin with something put forward. Just after "may nag-text sa akin", that may still be the text. */
const passagesOf = readings => readings.flatMap((reading, index) => {
  const before = readings.slice(Math.max(0, index - SENTENCES_THAT_HEARSAY_COVERS), index)
  if (!putsForward(reading) || before.some(({ frames }) => frames.includes('hearsay'))) return []
  return SENTENCES_IN_A_PASSAGE
    .map(length => readings.slice(index, index + length))
    .filter(passage => passage.flatMap(({ parts }) => parts).length >= FEWEST_PARTS_IN_A_PASSAGE)
})

/** Longer posts made of short ones, to teach that more talk does not add up to an offer. */
function strungTogether (texts) {
  const count = Math.floor(texts.length / 4)
  return Array.from({ length: count }, (_, index) => [0, 1, 3].map(part => texts[index + part * count]).join('\n'))
}

/** Learns from posts of both kinds, and gives the function that says whether a post is an offer. */
export function judgeFrom (offers, talk) {
  const labelled = (texts, isYes) => texts.map(text => ({ features: featuresOf(readPost(text)), isYes }))
  const likelihoodOf = learnFrom([...labelled(offers, true), ...labelled([...talk, ...strungTogether(talk)], false)])
  const weigh = readings => (hasShapeOfOffer(readings) ? likelihoodOf(featuresOf(readings)) : 0)

  return text => {
    const readings = readPost(text)
    if (readings.length <= MOST_SENTENCES_WEIGHED_WHOLE && weigh(readings) > LIKELY) return true
    return passagesOf(readings).some(passage => weigh(passage) > NEARLY_SURE)
  }
}
