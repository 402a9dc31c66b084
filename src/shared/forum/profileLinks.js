// Every quantifier here is bounded but a link's own length, and a match uses that up, so the search takes linear time.
import { ANY_DOT } from './emailAddresses.js'

const CHATS = 'm.me t.me wa.me vb.me ig.me fb.me telegram.me telegram.dog viber.me viber.click signal.me line.me discord.gg'
const NETWORKS = 'fb.com facebook.com messenger.com whatsapp.com viber.com instagram.com tiktok.com twitter.com x.com threads.net threads.com ' +
  'linkedin.com snapchat.com linktr.ee'

// After a full stop and a space, "me" begins a sentence: "8 p.m. Me/my wife".
const asTyped = site => site.replace('.', `${ANY_DOT}(?<!\\w\\.\\s{1,3}(?=me))`)
const SITE = `(?:https?://)?(?:[a-z]{1,12}\\.)?(?:${`${CHATS} ${NETWORKS}`.split(' ').map(asTyped).join('|')})`
const SLASH = '(?:/| {1,3}(?:/|slash) {0,3})'
const APP_LINK = '(?:viber|tg|whatsapp|fb|fb-messenger)://'
const PATH = '[^\\s<>"()]*[\\w/=]'
const LINK = new RegExp(`(?<![a-z0-9-]|[a-z]['’])(?:${SITE}${SLASH}|${APP_LINK}|(?:https?://)?(?:www\\.)?youtube\\.com/(?=@))(?=[\\w@+#?])(${PATH})`, 'g')

// A slash also means "or": facebook.com/tiktok.com.
const NOBODYS_PAGE = /^(?:(?:help|hacked|safety|support|policies|privacy|legal|terms|settings|search|faq)(?:[/?#]|$)|[a-z]{1,20}\.com$)/
const GROUP_OR_VIDEO = /^(?:groups|watch|reel|reels|p|events|hashtag)[/?]/

const APP = '(?:fb|facebook|messenger|ig|insta|instagram|tiktok|telegram|tg|viber|whatsapp|twitter|discord|gmail|yahoo|e-?mail)'
const LABEL_WORD = '(?:ko|po|ay|is|name|account|acct|username|handle|id)'
const HANDLE = '[a-z][\\w.]{1,30}\\w'
const NAMED_HANDLE = new RegExp(`\\b${APP}((?: ${LABEL_WORD}){0,4})( ?[:=] ?| )(@?${HANDLE}(?: [a-z]{2,20})?)`, 'g')
const NOT_A_WORD = /^@|^\w*[a-z](?:[\d_]|\.(?!com\b|ph\b|gov\b|me\b)[a-z])/

/** Ranges of plain text that link to a profile or a chat. A group or a video may be anybody's, so it is not `isSure`. */
export function findProfileLinks (plain) {
  return [...plain.matchAll(LINK)]
    .filter(([, path]) => !NOBODYS_PAGE.test(path))
    .map(({ 0: link, 1: path, index }) => ({ start: index, end: index + link.length, isSure: !GROUP_OR_VIDEO.test(path) }))
}

/** Ranges that may be a name on another app: "telegram @juan88", "fb ko: Juan Cruz". Never sure, since "@" also addresses a member. */
export function findHandles (plain) {
  return [...plain.matchAll(NAMED_HANDLE)].flatMap(({ 0: whole, 1: label, 2: separator, 3: words, index }) => {
    const start = index + whole.length - words.length
    if (NOT_A_WORD.test(words)) return [{ start, end: start + words.split(' ')[0].length, isSure: false }]
    const isIntroduced = label !== '' && (separator !== ' ' || /name (?:ko|is|ay)/.test(label))
    return isIntroduced ? [{ start, end: start + words.length, isSure: false }] : []
  })
}
