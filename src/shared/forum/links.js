import { HELP_LINKS } from '../philippines.js'
import { toPlainText } from './plainText.js'

// Members often leave out the space after a full stop, so an ending that is also a word needs more proof.
const SURE_ENDINGS = 'com net org ph gov edu io xyz info biz ly gl gd gg cc tk cn ru vip icu pw ws asia co uk us sg id ai dev'
const WORD_ENDINGS = 'app apk me loan loans cash money credit finance online site website link click top shop store club page live pro'
const anyOf = endings => endings.replaceAll(' ', '|')

const NAME = '[a-z0-9][a-z0-9-]{0,62}'
const REST = '[^\\s<>"]*'
const WITH_SCHEME = `(?:h[tx]{2}ps?://|www\\.)[^\\s<>"/]${REST}`
const WITHOUT_SCHEME = `(?<![\\w@.-])(?:${NAME}\\.){1,5}([a-z]{2,12})(?![\\w@-])([/?]\\w${REST})?`
const NUMBERED_HOST = `(?<![\\w.])\\d{1,3}(?:\\.\\d{1,3}){3}[/:]\\w${REST}`
const LINK = new RegExp(`${WITH_SCHEME}|${WITHOUT_SCHEME}|${NUMBERED_HOST}`, 'g')
const CLOSING_MARKS = '.,;:!?\'’”)]'

const SPELLED_DOT = ' {0,2}[[({] ?(?:\\.|dot|tuldok) ?[\\])}] {0,2}| (?:dot|tuldok) '
const DISGUISED = new RegExp(
  `[a-z0-9](?:${SPELLED_DOT})(?:${anyOf(`${SURE_ENDINGS} ${WORD_ENDINGS}`)})\\b|[a-z0-9](?: \\. ?|\\. )(?:com|xyz)\\b`
)

const isAmong = (endings, ending) => endings.split(' ').includes(ending)

function withoutClosingMarks (address) {
  let end = address.length
  while (CLOSING_MARKS.includes(address[end - 1])) end--
  return address.slice(0, end)
}

/** "pesoagad.app" is an address. "Bayad na.Loan ko" and "utang/sahod" are not. */
function readsAsAddress (typed, ending, path) {
  if (isAmong(SURE_ENDINGS, ending)) return Boolean(path) || /[a-z0-9]{2}\./i.test(typed)
  if (path) return ending.length === 2 || isAmong(WORD_ENDINGS, ending)
  return isAmong(WORD_ENDINGS, ending) && /[a-zA-Z0-9]{5}\.[a-z]+$/.test(typed)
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
    const typed = text.slice(start, end)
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
export const hasOutsideLink = text => !findLinks(text).every(isTrustedLink) || DISGUISED.test(toPlainText(text).plain)
