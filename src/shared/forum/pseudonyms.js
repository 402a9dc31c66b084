import { foldText } from '../text.js'
import { LIMITS } from './constants.js'
import { CONTACT_MESSAGE, hasContactDetails } from './contactDetails.js'

const ALLOWED_CHARACTERS = /^[A-Za-zÑñ0-9_]*$/

/** Letters as they read when digits stand in for them: 4dm1n, ADMlN and Adrnin all read alike. */
const READS_AS = { 0: 'o', 1: 'i', l: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', _: '' }
const asRead = text => foldText(text).replace(/[013457l_]/g, character => READS_AS[character]).replace(/rn/g, 'm')
const anyOf = words => `(?:${words.split(' ').map(asRead).join('|')})`

const OFFICES = 'sec bsp npc nbi pnp acg cic ncmh doj dti dict'
const POSTS = 'mod mods staff support system gov govt atty attorney sheriff prosecutor'
const TITLES = 'moderator moderador official opisyal police pulis bangkosentral cybercrime privacycommission helpdesk customersupport deleteduser'
const BESIDE_AN_OFFICE = 'ph philippines hq team forum app agent office officer member help legal lawyer'
const STAFF_ANYWHERE = new RegExp(`(?<!b)${anyOf('admin')}|${anyOf(TITLES)}|^${anyOf('atty')}`)
const STAFF_WORD = new RegExp(`^${anyOf(`${OFFICES} ${POSTS}`)}$`)
const STAFF_PHRASE = new RegExp(`^${anyOf('the team forum')}?${anyOf(`${OFFICES} ${POSTS} ahon pao`)}${anyOf(`${POSTS} ${BESIDE_AN_OFFICE}`)}{0,2}$`)

function posesAsStaff (pseudonym) {
  const words = pseudonym.match(/[A-ZÑ]+(?![a-zñ])|[A-ZÑ]?[a-zñ]+/g) ?? []
  return STAFF_ANYWHERE.test(asRead(pseudonym)) ||
    STAFF_PHRASE.test(asRead(pseudonym.replace(/\d+$/, ''))) ||
    words.some(word => STAFF_WORD.test(asRead(word)))
}

/** A pseudonym as it is stored. */
export const tidyPseudonym = typed => typed.normalize('NFC').replace(/^ +| +$/g, '')

/** Why a pseudonym cannot be used, or null. Whether it is taken is for the server to say. */
export function findPseudonymProblem (typed) {
  const { min, max } = LIMITS.pseudonym
  const lengthMessage = `Use ${min} to ${max} characters.`
  if (typed.length > max * 3) return lengthMessage
  const pseudonym = tidyPseudonym(typed)
  if (hasContactDetails(pseudonym.replace(/_/g, ' '))) return CONTACT_MESSAGE
  if (!ALLOWED_CHARACTERS.test(pseudonym)) return 'Use only letters, digits and underscores, with no spaces.'
  if (pseudonym.length < min || pseudonym.length > max) return lengthMessage
  if (/^_+$/.test(pseudonym)) return 'Use at least one letter or digit.'
  if (posesAsStaff(pseudonym)) return 'Choose a name that does not look like staff or an office.'
  return null
}

const TRAITS = ['Masipag', 'Matatag', 'Masaya', 'Mabait', 'Matipid', 'Tahimik', 'Magiting', 'Malaya', 'Payapa', 'Masigla', 'Matiyaga', 'Maliksi']
const THINGS = ['Maya', 'Narra', 'Palay', 'Alon', 'Ulap', 'Kawayan', 'Bituin', 'Mangga', 'Parol', 'Bangka', 'Pawikan', 'Agila', 'Buko', 'Ilog']

/** A name that says nothing about its owner, such as MatatagNarra42. `random` works like Math.random. */
export function offerPseudonym (random) {
  const pick = choices => choices[Math.floor(random() * choices.length)]
  return `${pick(TRAITS)}${pick(THINGS)}${10 + Math.floor(random() * 990)}`
}
