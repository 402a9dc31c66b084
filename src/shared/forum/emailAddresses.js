// Every quantifier here is bounded, so the search takes linear time whatever is typed.

const GAP = '\\s{0,3}'
const disguised = word => `${GAP}[([{<*_-]${GAP}(?:${word})${GAP}[)\\]}>*_-]${GAP}`
const SPELT_DOT = `(?:${disguised('dot|tuldok|\\.')}|\\s{1,3}(?:dot|d0t|tuldok)\\s{0,3})`
const ANY_DOT = `(?:${SPELT_DOT}|${GAP}\\.${GAP})`
const LABEL = '[a-z0-9][a-z0-9-]{0,40}'
// An ending that is also a word may just begin the next sentence: "Salamat @Maya. Me too."
const ENDING = '(?:com|org|ph|edu|gov|biz|io|xyz|(?<!\\w\\.\\s{1,3})(?:net|info|co|me|asia))\\b'
const PROVIDER = '(?:g ?mail|googlemail|yahoo|ymail|rocketmail|hotmail|outlook|icloud|protonmail|proton|aol)'

const AT = new RegExp(`(${disguised('at|a|@')}|${GAP}@${GAP})|\\s{1,3}(?:at sign|at|arroba|sa)\\s{1,3}`, 'g')
const atStart = pattern => new RegExp(`^(?:${pattern})`)
const PLAIN_DOMAIN = atStart(`(?:${LABEL}\\.){1,4}[a-z]{2,24}\\b`)
const KNOWN_DOMAIN = atStart(`(?:${LABEL}${ANY_DOT}){1,4}${ENDING}`)
const SPELT_DOMAIN = atStart(`(?:${LABEL}${SPELT_DOT}){1,4}${ENDING}`)
const BROKEN_DOMAIN = atStart(`(?:(?:[a-z0-9] ){2,30}\\. ?|${LABEL},)c ?o ?m\\b`)
const PROVIDER_DOMAIN = atStart(`${PROVIDER}(?:${ANY_DOT}|[ ,]{0,2})com\\b(?:${ANY_DOT}ph\\b)?`)
const PROVIDER_ALONE = atStart(`${PROVIDER}\\b`)

const MAILBOX = /[a-z0-9][\w.+-]{0,63}$/
const NOT_A_WORD = /[a-z][\d_]|[a-z]\.[a-z]/
const SITE_OR_PRONOUN = /\.(?:com|ph|org|net)$|^(?:ako|ko|kami|sila|siya|me|us|him|her|them)$/
const MENTIONS_MAIL = /\be-?mail(?: (?:ko|mo|me|is|ay|sa|add|address)){0,3}\W{1,3}$/

/** The ways that a domain may be written after this "at". The bare word is also Filipino for "and", so it needs more proof. */
function domainShapes (at, mailbox, before) {
  if (at[0] === '@') return [PLAIN_DOMAIN, KNOWN_DOMAIN, BROKEN_DOMAIN, PROVIDER_DOMAIN, PROVIDER_ALONE]
  const isSign = at[1] !== undefined
  const namesMailbox = (NOT_A_WORD.test(mailbox) || MENTIONS_MAIL.test(before)) && !SITE_OR_PRONOUN.test(mailbox)
  if (at[0].trim() === 'sa') return namesMailbox && NOT_A_WORD.test(mailbox) ? [PROVIDER_DOMAIN, PROVIDER_ALONE] : []
  const isSurelyAnAddress = isSign || namesMailbox
  return isSurelyAnAddress ? [KNOWN_DOMAIN, BROKEN_DOMAIN, PROVIDER_DOMAIN, PROVIDER_ALONE] : [SPELT_DOMAIN, PROVIDER_DOMAIN]
}

/** Ranges of plain text that hold an e-mail address. */
export function findEmailAddresses (plain) {
  const ranges = []
  for (const at of plain.matchAll(AT)) {
    const head = plain.slice(Math.max(0, at.index - 96), at.index)
    const mailbox = MAILBOX.exec(head)
    if (!mailbox) continue
    const domainStart = at.index + at[0].length
    const tail = plain.slice(domainStart, domainStart + 128)
    const domain = domainShapes(at, mailbox[0], head.slice(0, mailbox.index)).map(shape => shape.exec(tail)).find(Boolean)
    if (domain) ranges.push({ start: at.index - mailbox[0].length, end: domainStart + domain[0].length })
  }
  return ranges
}
