import { LIMITS } from './constants.js'
import { CONTACT_MESSAGE } from './contactDetails.js'
import { posesAsStaff, spellsContactDetails } from './misleadingNames.js'

const ALLOWED_CHARACTERS = /^[A-Za-zÑñ0-9_]*$/

const { min, max } = LIMITS.pseudonym
const WRONG_LENGTH = /* i18n */ { id: 'forum.name.length', message: 'Use {min} to {max} characters.', values: { min, max } }
const WRONG_CHARACTERS = /* i18n */ {
  id: 'forum.name.characters',
  message: 'Use only letters, digits and underscores, with no spaces.'
}
const ONLY_UNDERSCORES = /* i18n */ { id: 'forum.name.underscores', message: 'Use at least one letter or digit.' }
const LIKE_STAFF = /* i18n */ {
  id: 'forum.name.staff',
  message: 'Choose a name that does not look like staff or an office.'
}

/** A pseudonym as it is stored. */
export const tidyPseudonym = typed => typed.normalize('NFC').replace(/^ +| +$/g, '')

/** Why a pseudonym cannot be used, or null. Whether it is taken is for the server to say. */
export function findPseudonymProblem (typed) {
  if (typed.length > max * 3) return WRONG_LENGTH
  const pseudonym = tidyPseudonym(typed)
  if (spellsContactDetails(pseudonym)) return CONTACT_MESSAGE
  if (!ALLOWED_CHARACTERS.test(pseudonym)) return WRONG_CHARACTERS
  if (pseudonym.length < min || pseudonym.length > max) return WRONG_LENGTH
  if (/^_+$/.test(pseudonym)) return ONLY_UNDERSCORES
  if (posesAsStaff(pseudonym)) return LIKE_STAFF
  return null
}

const TRAITS = [
  'Masipag', 'Matatag', 'Masaya', 'Mabait', 'Matipid', 'Tahimik', 'Magiting', 'Malaya', 'Payapa', 'Masigla',
  'Matiyaga', 'Maliksi'
]
const THINGS = [
  'Maya', 'Narra', 'Palay', 'Alon', 'Ulap', 'Kawayan', 'Bituin', 'Mangga', 'Parol', 'Bangka', 'Pawikan', 'Agila',
  'Buko', 'Batis'
]

/** A name that says nothing about its owner, such as MatatagNarra42. `random` works like Math.random. */
export function offerPseudonym (random) {
  const pick = choices => choices[Math.floor(random() * choices.length)]
  return `${pick(TRAITS)}${pick(THINGS)}${10 + Math.floor(random() * 990)}`
}
