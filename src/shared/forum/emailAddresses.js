// Every quantifier here is bounded, so the search takes linear time whatever is typed.
import { isPersonName } from './personNames.js'

const GAP = '\\s{0,3}'
const disguised = word => `${GAP}[([{<*_-]${GAP}(?:${word})${GAP}[)\\]}>*_-]${GAP}`
const SPELT_DOT = `(?:${disguised('dot|tuldok|\\.')}|\\s{1,3}(?:dot|d0t|tuldok)\\s{0,3})`
export const ANY_DOT = `(?:${SPELT_DOT}|${GAP}\\.${GAP})`
const LABEL = '[a-z0-9][a-z0-9-]{0,40}'
// An ending that is also a word may just begin the next sentence: "Salamat @Maya. Me too."
const ENDING = '(?:com|org|edu|biz|io|xyz|(?<!\\w\\.\\s{1,3})(?:ph|gov|net|info|co(?!-)|me|asia)|(?<=\\w\\.)(?:app|online|site|store|shop|ae|sg|hk|jp|uk|ca|au))\\b'
const PROVIDER = '(?:g ?mail|googlemail|yahoo|ymail|rocketmail|hotmail|outlook|icloud|protonmail|proton|aol)'
// These are everyday words too, so they count only with their ending.
const OTHER_PROVIDER = '(?:live|msn|me|pm|gmx|zoho|yandex|tuta|tutanota|proton|yahoo|outlook|[a-z]{0,20}mail)'

const AT = new RegExp(`(${disguised('at|a|@')}|${GAP}@${GAP})|\\s{1,3}(?:at sign|at|arroba|sa)\\s{1,3}`, 'g')
const atStart = pattern => new RegExp(`^(?:${pattern})`)
const PLAIN_DOMAIN = atStart(`(?:${LABEL}\\.){1,4}[a-z]{2,24}\\b`)
const KNOWN_DOMAIN = atStart(`(?:${LABEL}${ANY_DOT}){1,4}${ENDING}`)
// Its ending is not a word that might begin the next sentence.
const WORDLESS_DOMAIN = atStart(`(?:${LABEL}${ANY_DOT}){1,4}(?!(?:gov|info|co|me|asia|app|online|site|store|shop)\\b)${ENDING}`)
const TYPED_DOMAIN = atStart(`(?:${LABEL}\\.){1,4}${ENDING}`)
const SPELT_DOMAIN = atStart(`(?:${LABEL}${SPELT_DOT}){1,4}${ENDING}`)
const BROKEN_DOMAIN = atStart(`(?:(?:[a-z0-9] ){2,30}\\. ?|${LABEL},)c ?o ?m\\b`)
const PROVIDER_DOMAIN = atStart(`${PROVIDER}(?:${ANY_DOT}|[ ,]{0,2})com\\b(?:${ANY_DOT}ph\\b)?`)
const OTHER_PROVIDER_DOMAIN = atStart(`${OTHER_PROVIDER}\\.(?:com?\\.)?${ENDING}`)
const PROVIDER_ALONE = atStart(`${PROVIDER}\\b`)

const MAILBOX = /[a-z0-9][\w.+-]{0,63}$/
const NOT_A_WORD = /[a-z][\d_]|[a-z]\.[a-z]/
const AMOUNT_DATE_OR_LOAN = /^(?:p|php|jan|feb|mar|apr|aug|sept?|oct|nov|dec|loan|ola|soa)\d+(?:\.\d+|k)?$/
const PHONE_MODEL = /^(?:iphone|ipad|ios|android|samsung|galaxy|oppo|vivo|realme|redmi|note|poco|infinix|tecno|huawei|nova|reno|windows|[a-z])\d{1,3}[a-z]{0,6}$/
const SITE_OR_PRONOUN = /\.(?:com|ph|org|net)$|^(?:ako|ko|kami|sila|siya|me|us|him|her|them)$/
const MENTIONS_MAIL = /\b(?:e-?mail|(?:contact|reach|message|kontakin)(?: mo| nyo| niyo)? (?:me|ako))(?: (?:ko|mo|me|is|ay|sa|at|po|add|address)){0,3}\W{1,3}$/
// "Si Juan at ..." and "I spoke to Mark at ..." speak of a person, not of a mailbox.
const SPEAKS_OF_A_PERSON = /\b(?:si|ni|kay|sina|nina|to|with|from|named|sir|maam|ms|mr|agent) $/
const EVERYDAY_WORD = new RegExp(`(?:ed|ing|ly)$|^[mn]ag|^(?:${`
  look apply check complain report file borrow pay paid register search ask go see read find found get got try sign login log in up out it is are was
  one this that them here there online available loan loans account app site website list info details form complaint complaints rates interest
  email mail address password support help service more now today first also only utang bayad interes reklamo po na pa din rin lang naman sila nila niya namin ito dito doon
`.trim().split(/\s+/).join('|')})$`)
const OFFICE_SITE = /^[a-z.]{0,40}\bgov\.ph\b/

const ANY_SHAPE = [KNOWN_DOMAIN, BROKEN_DOMAIN, PROVIDER_DOMAIN, PROVIDER_ALONE]
const UNMISTAKABLE = [WORDLESS_DOMAIN, SPELT_DOMAIN, BROKEN_DOMAIN, PROVIDER_DOMAIN, OTHER_PROVIDER_DOMAIN, PROVIDER_ALONE]

/** A dot alone proves little, since people leave out the space after a sentence: "Nagtext sila.Pati sa gmail". */
function shapesAfterOddWord ({ word, mailbox, before }) {
  const isMailbox = /[\d_]/.test(mailbox) || mailbox.split('.').some(isPersonName) || MENTIONS_MAIL.test(before)
  if (word === 'sa') {
    return isMailbox ? { sure: [PROVIDER_DOMAIN, PROVIDER_ALONE] } : { sure: [PROVIDER_DOMAIN], likely: [PROVIDER_ALONE] }
  }
  return isMailbox ? { sure: ANY_SHAPE } : { sure: UNMISTAKABLE, likely: [KNOWN_DOMAIN] }
}

/** The bare word "at" is also English, and Filipino for "and", so the words around it must prove an address. */
function shapesAfterWord ({ word, mailbox, before, tail }) {
  const couldBeMailbox = !SITE_OR_PRONOUN.test(mailbox)
  const isOrdinary = AMOUNT_DATE_OR_LOAN.test(mailbox) || PHONE_MODEL.test(mailbox)
  if (couldBeMailbox && NOT_A_WORD.test(mailbox) && !isOrdinary) return shapesAfterOddWord({ word, mailbox, before })
  if (word === 'sa') return { sure: [] }

  const spelt = [SPELT_DOMAIN, PROVIDER_DOMAIN]
  // "Contact Cashalo at cashalo.com" names a site.
  if (!couldBeMailbox || OFFICE_SITE.test(tail) || tail.startsWith(`${mailbox}.`)) return { sure: spelt }
  const isName = isPersonName(mailbox.replace(/-/g, ''))
  const isEveryday = !isName && EVERYDAY_WORD.test(mailbox)
  // "My email address at Gmail" names only the provider.
  if (MENTIONS_MAIL.test(before)) return { sure: isEveryday ? [KNOWN_DOMAIN, PROVIDER_DOMAIN] : ANY_SHAPE }
  if (isEveryday) return { sure: spelt }
  if (isName && !SPEAKS_OF_A_PERSON.test(before)) return { sure: [...spelt, TYPED_DOMAIN] }
  return { sure: [...spelt, OTHER_PROVIDER_DOMAIN], likely: [TYPED_DOMAIN] }
}

/** The ways that a domain may be written after this "at": those that make it `sure`, and those that make it only `likely`. */
function domainShapes (at, context) {
  if (at[0] === '@') return { sure: [PLAIN_DOMAIN, ...ANY_SHAPE] }
  // "Salamat @Maya.Online lahat" addresses a member.
  if (at[0] === ' @') return { sure: UNMISTAKABLE, likely: [PLAIN_DOMAIN, KNOWN_DOMAIN] }
  const isSign = at[1] !== undefined
  return isSign ? { sure: ANY_SHAPE } : shapesAfterWord({ word: at[0].trim(), ...context })
}

/** Ranges of plain text that hold an e-mail address, or that may: those are not `isSure`. */
export function findEmailAddresses (plain) {
  const ranges = []
  for (const at of plain.matchAll(AT)) {
    const head = plain.slice(Math.max(0, at.index - 96), at.index)
    const mailbox = MAILBOX.exec(head)
    if (!mailbox) continue
    const domainStart = at.index + at[0].length
    const tail = plain.slice(domainStart, domainStart + 128)
    const { sure, likely = [] } = domainShapes(at, { mailbox: mailbox[0], before: head.slice(0, mailbox.index), tail })
    const shape = [...sure, ...likely].find(shape => shape.test(tail))
    if (shape) {
      ranges.push({
        start: at.index - mailbox[0].length,
        end: domainStart + shape.exec(tail)[0].length,
        isSure: sure.includes(shape)
      })
    }
  }
  return ranges
}
