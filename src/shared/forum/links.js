import { HELP_LINKS } from '../philippines.js'
import { withLinksUndisguised } from './disguisedLinks.js'
import { toPlainText } from './plainText.js'

// Members often leave out the space after a full stop, so an ending that is also a word needs more proof.
const SURE_ENDINGS = 'com org ph gov edu io xyz biz ly gl gd gg cc tk cn ru vip icu pw ws uk sg cfd sbs cyou bond ml cf gq gle apk'
const WORD_ENDINGS = 'net info asia co us id ai dev app me loan loans cash money credit finance fund capital online site website ' +
  'link click top shop store club page live pro tech space fun lol win work world today life cloud digital services'
// What a sentence may well end in. No one names a site so.
const EVERYDAY_WORD = new RegExp(`^(?:.{1,4}|(?:[mn]a[gkt]|um|pam|pang)[a-z]+|[a-z]+(?:ed|ly)|${[
  'naman|talaga|namin|natin|sakin|kanila|lahat|ngayon|kahapon|kanina|bukas|buwan|salamat|hirap|mahal|bahay|trabaho',
  'utang|bayad|hulog|sahod|sweldo|kulang|tawag|pesos|money|loans|salary|interest|valid|again|today|month|thanks|problem|grabe|polka'
].join('|')})$`, 'i')

const NAME = '[a-z0-9][a-z0-9-]{0,62}'
const REST = '[^\\s<>"]*'
const WITH_SCHEME = `(?:h[tx]{2}ps?://|www\\.)[^\\s<>"/]${REST}`
const WITHOUT_SCHEME = `(?<![\\w@.-])(?:${NAME}\\.){1,5}([a-z]{2,12})(?![\\w@-])([/?]\\w${REST})?`
const NUMBERED_HOST = `(?<![\\w.])\\d{1,3}(?:\\.\\d{1,3}){3}[/:]\\w${REST}`
const LINK = new RegExp(`${WITH_SCHEME}|${WITHOUT_SCHEME}|${NUMBERED_HOST}`, 'g')
const OTHER_FULL_STOPS = /[。．·]/g
const CLOSING_MARKS = '.,;:!?\'’”)]'

const isAmong = (endings, ending) => endings.split(' ').includes(ending)

function withoutClosingMarks (address) {
  let end = address.length
  while (CLOSING_MARKS.includes(address[end - 1])) end--
  return address.slice(0, end)
}

/** "pesoagad.app" is an address. "Bayad na.Loan ko" and "utang/sahod" are not. */
function readsAsAddress (typed, ending, path) {
  if (isAmong(SURE_ENDINGS, ending)) return Boolean(path) || /[^.]{2}\./.test(typed)
  if (path) return ending.length === 2 || isAmong(WORD_ENDINGS, ending)
  const [name, typedEnding = ''] = typed.split('.').slice(-2)
  const beginsSentence = /^[A-Z][a-z]/.test(typedEnding) && !/.[A-Z]/.test(name)
  return isAmong(WORD_ENDINGS, ending) && !beginsSentence && !EVERYDAY_WORD.test(name)
}

const withoutScheme = address => address.replace(/^h[tx]{2}ps?:\/\//i, '')

/** The host that a browser would go to: in "sec.gov.ph@example.com" it is what follows the @. */
export function siteOf (address) {
  const [authority] = withoutScheme(address).split(/[/\\?#]/)
  return authority.split('@').at(-1).toLowerCase().replace(/:\d*$/, '').replace(/^www\./, '')
}

/** The web addresses in a post, each once, as they can be opened. */
export function findLinks (text) {
  const { plain, spanOf } = toPlainText(text)
  const addresses = [...plain.matchAll(LINK)].flatMap(({ 0: found, 1: ending, 2: path, index }) => {
    const { start, end } = spanOf({ start: index, end: index + withoutClosingMarks(found).length })
    const typed = text.slice(start, end).replace(OTHER_FULL_STOPS, '.')
    if (ending && !readsAsAddress(typed, ending, path)) return []
    return [`${/^http:/i.test(typed) ? 'http' : 'https'}://${withoutScheme(typed)}`]
  })
  return [...new Set(addresses)]
}

const pageKey = address => withoutScheme(address).replace(/^www\./, '').replace(/\/$/, '')

/** A government site, or one of the very pages that Help links to. */
function isTrustedLink (address) {
  const isGovernment = /^(?:[a-z0-9-]+\.)*gov\.ph$/.test(siteOf(address))
  return isGovernment || HELP_LINKS.some(link => pageKey(link) === pageKey(address))
}

/** Also true of an address that is spelled out to slip past, such as "example dot com". */
export function hasOutsideLink (text) {
  if (!findLinks(text).every(isTrustedLink)) return true
  const { plain } = toPlainText(text)
  const undisguised = withLinksUndisguised(plain)
  if (undisguised === plain) return false
  // What was typed plainly has been judged already, with its capitals as a clue.
  return findLinks(undisguised).some(link => !isTrustedLink(link) && !plain.includes(withoutScheme(link)))
}
