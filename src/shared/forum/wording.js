// What the rules about wording read: sentences of bare words in their usual spelling.
import { toPlainText } from './plainText.js'
import { respell } from './spelling.js'

// One kind of gap throughout, so that "k.i.l.l m.y.s.e.l.f" stays two words.
const SPACED_LETTERS = /\b[a-z]([ .*_-])[a-z](?:\1[a-z]){2,40}\b|\b[pd][ .]m\b/g
const MARKS_WITHIN_A_WORD = /['’]|-(?=[a-z])|[,.](?=\d)/g
const TIME_OF_DAY = /(\d) ?([ap])\.?m\b/g
const TITLE = /\b(mrs?|ms|dr|atty)\./g
const SENTENCE = /[^.!?\n]+\??/g
// No word is longer than this. A longer run is cut up, since patterns that look inside words would be slow on it.
const WORD = /[a-z0-9][a-z0-9@$]{0,39}|[%,?]/g

// Filipino puts these between any two words, and they change nothing that a rule asks about.
const PARTICLES = / (?:pong|[ph]o|nga|naman|talaga(?:ng)?|[dr]in|pala|yata|siguro(?:ng)?|kasi|eh|jud|gyud)\b/g

const inUsualSpelling = sentence => ` ${(sentence.match(WORD) ?? []).map(respell).join(' ')}`.replace(PARTICLES, '').trim()

/**
 * A text's sentences, each once, in lower-case words with one space between them. Hyphens and apostrophes are
 * closed up. Of the marks, only "%", "," and a question's "?" stay, each as a word.
 */
export function sentencesOf (text) {
  const typed = toPlainText(text).plain
    .replace(TIME_OF_DAY, '$1$2m')
    .replace(SPACED_LETTERS, letters => letters.replace(/[^a-z]/g, ''))
    .replace(MARKS_WITHIN_A_WORD, '')
    .replace(TITLE, '$1 ')
    .match(SENTENCE)
  return [...new Set(typed)].map(inUsualSpelling).filter(Boolean)
}

/** An amount as a sentence holds it: "5000", "p500" or "15k". */
export const SUM = '(?:p|php)?(?:[1-9]\\d{2,6}|\\d{1,3}k)'

/** Finds any of the phrases, as whole words. In a phrase, " ~ " stands for up to four other words. */
export const anyOf = (...phrases) =>
  new RegExp(`\\b(?:${phrases.join('|').replaceAll(' ~ ', '(?: \\S+){0,4} ')})\\b`, 'm')

/** Finds any of the roots, also inside a longer word: "pautang" is in "nagpapautang". */
export const anyRoot = (...roots) => new RegExp(roots.join('|'))

/**
 * A pattern that is found in every tense of the Filipino roots. A tense adds to a root's ends, doubles its first
 * syllable, or splits it: "tawag" is in "tinawagan" and "tumatawag", and "lason" in "lasunin".
 */
export const formsOf = roots => `(?:${roots.split(' ').map(root => root
  .replace(/^([^aeiou])([aeiou])/, '$1(?:(?:in|um)(?:$2$1)?)?$2')
  .replace(/o(?=[^aeiou]?$)/, '[ou]')).join('|')})`

/** A sign is a list of patterns. This tells whether one of the sentences holds them all, in any order. */
export function signFinder (sentences) {
  const whole = sentences.join('\n')
  // One look at the whole text for the first pattern rules out most signs.
  return ([first, ...others]) => first.test(whole) &&
    (others.length === 0 || sentences.some(sentence => first.test(sentence) && others.every(other => other.test(sentence))))
}
