// Tells an offer of a loan or a paid fix from talk about one. Both use the same words, so it asks who is speaking:
// "pautangin kita" offers, and "sabi niya pautangin daw ako" reports.
import {
  ASKING, CHARGED_BY_OTHERS, GOODS, HEARSAY, INVITATION, OFFER, OWN_STORY, PAYMENT, PITCHES, PUBLIC_LENDER, SELLER,
  SERVICE, TO_THE_READER, WARNING
} from './offerPhrases.js'
import { isWordedLikeOffer } from './offerWording.js'
import { toPlainText } from './plainText.js'

const LOOK_ALIKES = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a' }
const QUOTED = /["“][^"“”]{1,400}["”]|(?<![a-z])['‘][^'‘’]{1,400}['’](?![a-z])/g
const SENTENCE_END = /[!?\n]|(?<!\b(?:mrs?|ms|dr|atty))\.(?!\d)/
const SPACED_LETTERS = /\b[a-z](?:[ .*_-][a-z]\b){3,}/g
const SIGNS_OF_AN_ADVERTISEMENT = 3

const wordsOf = sentence => sentence
  .replace(/(?<=[a-z])[0134@](?=[a-z])/g, sign => LOOK_ALIKES[sign])
  .replace(/(?<=[a-z])-(?=[a-z])/g, '')
  .replace(/[^a-z0-9%]+/g, ' ')
  .trim()

/** What follows "sabi niya:" is what was said, up to the end of its line. */
function withoutWhatWasSaid (plain) {
  return plain.replace(QUOTED, ' ').replace(/:\s+/g, ': ').split('\n').map(line => {
    const [lead] = line.split(': ')
    return HEARSAY.test(wordsOf(lead.split(SENTENCE_END).at(-1))) ? lead : line
  }).join('\n')
}

const anyHolds = (sentences, phrases) => sentences.some(sentence => phrases.test(sentence))
const isStory = sentence => OWN_STORY.test(sentence) && !TO_THE_READER.test(sentence)

/** Whether a post offers a loan or a paid fix, as opposed to warning or asking about one. */
export function soundsLikeOffer (text) {
  const plain = toPlainText(text).plain.replace(SPACED_LETTERS, letters => letters.replace(/[^a-z]/g, ''))
  const whole = wordsOf(plain)
  const isCommentary = [HEARSAY, WARNING, ASKING].some(cue => cue.test(whole))
  const ownSentences = (isCommentary ? withoutWhatWasSaid(plain) : plain)
    .split(SENTENCE_END)
    .map(wordsOf)
    .filter(sentence => sentence && !HEARSAY.test(sentence))
  // A warning is no excuse for these: scammers write "ingat sa scam, ako ang legit".
  if (anyHolds(ownSentences, OFFER)) return true

  const statements = ownSentences.filter(sentence => !ASKING.test(sentence) && !WARNING.test(sentence))
  const [isInviting, isSelling, isServing, hasGoods] = [INVITATION, SELLER, SERVICE, GOODS]
    .map(phrases => anyHolds(statements, phrases))
  const asksPayment = anyHolds(statements.filter(sentence => !CHARGED_BY_OTHERS.test(sentence)), PAYMENT)
  if (isServing && asksPayment) return true
  if (!isInviting && !isServing && PUBLIC_LENDER.test(whole)) return false
  if (isWordedLikeOffer(statements.join(' ')) && isWordedLikeOffer(whole)) return true

  const isForward = isInviting || isSelling || isServing
  if (isCommentary && !isForward) return false
  const pitched = isForward ? statements : statements.filter(sentence => !isStory(sentence))
  const weakSigns = [isServing, asksPayment, hasGoods, ...PITCHES.map(pitch => anyHolds(pitched, pitch))].filter(Boolean)
  const strongSigns = [isInviting, isSelling].filter(Boolean)
  return 2 * strongSigns.length + weakSigns.length >= SIGNS_OF_AN_ADVERTISEMENT
}
