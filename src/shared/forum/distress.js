// Errs towards showing the crisis line: a false alarm costs a glance, and it never blocks a post.
import { HARMLESS, SIGNS } from './distressSigns.js'
import { sentencesOf, signFinder } from './wording.js'

/** Whether the text, in English, Filipino or Bisaya, suggests that its writer may be in crisis. */
export function soundsDistressed (text) {
  // A harmless phrase is taken out alone, so that real distress beside it still counts.
  const literal = sentencesOf(text).join('\n').replace(HARMLESS, 'harmless')
  return SIGNS.some(signFinder(literal.split('\n')))
}
