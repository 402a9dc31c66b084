// Two things that a pseudonym may not do. It has no spaces or dots, so both are read from its letters.
import { foldText } from '../text.js'
import { hasContactDetails } from './contactDetails.js'
import { isPersonName } from './personNames.js'

/** Letters as they read when digits stand in for them: 4dm1n, ADMlN and Adrnin all read alike. */
const READS_AS = { 0: 'o', 1: 'i', l: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', _: '' }
const asRead = text => foldText(text).replace(/[013457l_]/g, character => READS_AS[character]).replace(/rn/g, 'm')
const anyOf = words => `(?:${words.split(' ').map(asRead).join('|')})`

/** A long word is still itself with a letter doubled or drawn with two others: Admiin, Adnnin, Aclmin. A short one is not: mood. */
const DRAWN_AS = { m: '(?:m|nn)', d: '(?:d|ci)' }
const stretched = words => anyOf(words).replace(/[a-z]/g, letter => `${DRAWN_AS[letter] ?? letter}+`)

const withoutNumber = text => text.replace(/[\d_]+$/, '')

/** Its words by underscores and capitals, taking digits both as gaps (Mod4Ana) and as letters (Ana_M0d, juan_gmai1). */
const wordsOf = pseudonym => [
  ...pseudonym.match(/[A-ZÑ]+(?![a-zñ])|[A-ZÑ]?[a-zñ]+/g) ?? [],
  ...pseudonym.replace(/([a-zñ])([A-ZÑ])/g, '$1_$2').split('_').flatMap(word => [word, withoutNumber(word)])
].map(asRead)

const OFFICES = 'sec bsp npc nbi pnp acg cic ncmh doj dti dict'
const POSTS = 'mod mods staff support suport system gov govt atty attorney sheriff prosecutor admn adimn amdin'
const TITLES = 'admin moderator moderador moderater modrator oficial offical opisyal police pulis bangkosentral cybercrime privacycommission ' +
  'helpdesk customersupport deleteduser'
const BESIDE_AN_OFFICE = 'ph philippines hq team forum app agent office officer member help legal lawyer'

const HONEST_WORDS = new RegExp(anyOf('badminton sadmind sadminsan padmini populis'), 'g')
// Two words may meet in those letters: ReadMind, GladMinda.
const BEFORE_A_MIN_WORD = /([A-Z][a-z]{2,})(?=Min(?!istra|s$)[a-z])/g
const STAFF_ANYWHERE = new RegExp(`${stretched(TITLES)}|^${anyOf('atty')}`)
// Few words begin like these, so whatever else follows is a name: modkuya.
const STAFF_PREFIX = new RegExp(`^(?:mod(?!e|${anyOf('is if ul us')}|[ao]$)|staff(?!ord))`)
const STAFF_WORD = new RegExp(`^${anyOf(`${OFFICES} ${POSTS}`)}$`)
const STAFF_PHRASE = new RegExp(`^${anyOf('the team forum')}?${anyOf(`${OFFICES} ${POSTS} ahon pao`)}${anyOf(`${POSTS} ${BESIDE_AN_OFFICE}`)}{0,2}$`)

/** A staff word run together with a person's name, either way round: supportmaria, anamod. */
function joinsStaffWordToName (letters) {
  const cuts = [...letters].map((_, index) => [letters.slice(0, index), letters.slice(index)])
  return cuts.some(parts => parts.some(part => STAFF_WORD.test(asRead(part))) && parts.some(isPersonName))
}

export function posesAsStaff (pseudonym) {
  const name = withoutNumber(pseudonym)
  return STAFF_ANYWHERE.test(asRead(pseudonym.replace(BEFORE_A_MIN_WORD, '$1 ')).replace(HONEST_WORDS, ' ')) ||
    STAFF_PHRASE.test(asRead(name)) ||
    wordsOf(pseudonym).some(word => STAFF_WORD.test(word) || STAFF_PREFIX.test(word)) ||
    joinsStaffWordToName(foldText(name).replace(/_/g, ''))
}

const MAIL_ONLY = 'gmail hotmail rocketmail protonmail icloud'
// "Yahoo" and "outlook" are words too, so they need an "at" or a "com".
const PROVIDERS = anyOf(`${MAIL_ONLY} ymail yahoo outlook`)
const ENDS_IN_PROVIDER = new RegExp(`${anyOf(MAIL_ONLY)}$`)
const SPELT_ADDRESS = new RegExp(`.(?<!gre|^ne|^th)at${PROVIDERS}$|(?:${PROVIDERS}|.dot)com(?:ph)?$`)
const UNDERSCORED_SITE = /(?<!^(?:mass|rom|sit))_com(?:_|\d*$)|^[tm]_me_./
const NAME_ON_AN_APP = /^(?:fb|facebook|ig|instagram|tiktok|tg|telegram|viber)_(.+)/

export function spellsContactDetails (pseudonym) {
  const name = foldText(pseudonym)
  const [, onAnApp = ''] = NAME_ON_AN_APP.exec(name) ?? []
  return hasContactDetails(pseudonym.replace(/_/g, ' ')) ||
    wordsOf(pseudonym).some(word => ENDS_IN_PROVIDER.test(word)) ||
    SPELT_ADDRESS.test(asRead(pseudonym)) ||
    UNDERSCORED_SITE.test(name) ||
    onAnApp.startsWith('ko_') ||
    isPersonName(onAnApp.replace(/[\d_]/g, ''))
}
