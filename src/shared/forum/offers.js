// Tells an offer of a loan or a paid fix from talk about one. Both use the same words, so it asks who is speaking:
// "pautangin kita" offers, and "sabi niya pautangin daw ako" reports. Every gap in a pattern is bounded.
import { toPlainText } from './plainText.js'

/** Any of the patterns, as whole words. In a pattern, "~" stands for up to five other words. */
const anyOf = (...patterns) => new RegExp(`\\b(?:${patterns.join('|').replaceAll(' ~ ', '(?: \\S+){0,5}? ')})\\b`)

const POLITE = '(?: (?:po|na|rin|din|naman|lang|nga|pa)){0,3}'
const WE = '(?:ako|kami|akong|kaming)'
const YOU = '(?:ka|kayo|kita|kitang|kang|kayong|you|u|inyo|iyo|sayo|sainyo)'
const LEND = '(?:ma|maka|makaka|makapag|mag)?(?:pa){1,2}(?:u?utang|hi?hiram|hiram|loan)(?:in|an)?'
const LENDS = '(?:nag|nagpa|magpa|nakakapag)pa ?(?:utang|hiram|loan)|nag ?o?offer ng (?:loan|pautang)|naglelend'
const LOAN = '(?:loans?|pautang|pahiram|sangla|lending|cash ?advance|financing)'
const FEE = '(?:(?:processing|advance|insurance|release|releasing|activation|registration|service|membership|unlock\\w*|notarial) fee|deposit)'
const ERASE = '(?:\\w*bura\\w*|\\w*tanggal\\w*|\\w*linis\\w*|\\w*ayus\\w*|\\w*ayos|\\w*alis\\w*|\\w*patigil\\w*|\\w*pahinto\\w*|' +
  '(?:i|ma|ipa|mag)? ?(?:delete|erase|clear|clean|remove|wipe|fix|repair|hack|unban|cancel|stop|settle))'
const RECORD = '(?:records?|utang|loans?|debts?|data|contacts?|pangalan|name|blacklist|credit|cic|cmap|olas?|harassment|accounts?|balance)'

/** The writer offers to lend, to find a lender or to fix a record, or asks for a fee first. */
const OFFER = anyOf(
  `${LEND}${POLITE} (?:kita|(?:ko|namin)${POLITE} (?:kayo|ikaw)|ka namin)`,
  `(?:kita|kitang|kayong|kang) ${LEND}(?<=in|an)`,
  `(?<!(?:hindi|di|dati|noon|kung|kapag)${POLITE} )(?:${LENDS})${POLITE} ${WE}(?! ~ (?:dati|noon|kapatid|kaibigan|pinsan|kapitbahay))`,
  `(?<!(?:hindi|di)${POLITE} )(?:ako|kami)(?: ay| y|y) (?:${LENDS}|lender|(?:loan )?agent)`,
  `(?<!(?:hindi|di)${POLITE} )(?:pwede|puwede|kaya|willing|handa)${POLITE} (?:${WE}|kong|naming) magpa ?(?:utang|hiram|loan)`,
  `(?:may|meron|mayroon)${POLITE} (?:(?:alam|kilala|kakilala)${POLITE} ${WE}|${WE} (?:alam|kilala|kakilala)\\w*) ~ ` +
    `(?:${LENDS}|lender|mauutangan|mahihiraman|fixer)(?! ~ (?:nang|harass\\w*|nanakot|scam\\w*))`,
  '(?:i|we)(?: can| could| will| ll| am willing to| also)? (?:lend|loan)(?= (?:you|u|money|cash|up|to|any\\w*|\\d+k?)\\b)',
  `(?:i|we)(?: can| will| am| are| m| re| also)? (?:offer|offering|provide|give|giving|approve|release) ~ ${LOAN}`,
  `(?:i|we) (?:can|will|ll) (?:get|find) you ~ (?:${LOAN}|approved)`,
  'i know (?:of )?an? (?:legit\\w*|private|good|trusted|reliable) (?:\\w+ )?(?:lender|hacker|fixer)',
  `(?:open (?:for|po ang|na ang|ang) ${LOAN}|${LOAN} (?:is |are )?(?:now )?available (?:now|here|dito|today))`,
  `(?<!(?:hindi|di)${POLITE} )(?:kaya|pwede|puwede)${POLITE} (?:kong|naming) ~ ${ERASE} ~ ${RECORD}${POLITE} (?:mo|nyo|niyo|ninyo)`,
  `${ERASE}${POLITE} (?:ko|namin) ~ ${RECORD}${POLITE} (?:mo|nyo|niyo|ninyo)`,
  `(?:i|we)(?: can| will| ll)?(?: help(?: you)?(?: to)?)? ${ERASE} (?:all )?(?:your|ur) ~ ${RECORD}`,
  `(?:nagbubura|nagtatanggal|naglilinis|nag ?aayos|nag ?dedelete)${POLITE} ${WE} ng ~ ${RECORD}`,
  `(?<!(?:huwag|wag|hindi|di|bago) ~ )(?:mag ?)?(?:padala|send|deposit|hulog|bayad|gcash|cash in)${POLITE} (?:ka|kayo|mo)${POLITE} (?:muna|lang) ~ ${FEE}`,
  '(?<!(?:never|not|dont|t|to|they|who) )(?:send|pay) (?:me|us) ~ (?:fee|first)',
  `(?:^|just |simply )(?:send|pay) ~ ${FEE} ~ (?:your loan|release\\w*|approv\\w*|receive|get)`
)

/** Asks the reader to get in touch or sign up. "8 pm" is a time. */
const INVITATION = anyOf(
  `(?<!\\d )(?:pm|dm|inbox)(?:${POLITE} (?:mo|nyo|niyo|ninyo|me|us|ka|kayo|ako|lang|na|for|if|kung|sa|is the key|now)|$)`,
  `(?:chat|message|msg|text|txt|contact|kontakin|tawagan|add|ichat|imessage|ipm|idm)${POLITE} (?:(?:mo|nyo|niyo|ninyo)${POLITE} (?:ako|kami)|lang)`,
  '(?:^|(?:just|pls|please|kindly|so|cash|loans?|interested) )(?:chat|message|msg|text|contact|call) (?:me|us)',
  '(?:send|drop) (?:me|us) an? (?:pm|dm|message)',
  `(?:apply|avail|inquire|register|sign up|download)${POLITE} (?:ka|kayo|na|now|here|dito|today)`,
  'comment (?:lang|how|interested|below)',
  '(?:gamitin|use) ~ (?:referral|promo|invite) code'
)

/** What is on sale. A borrower's own "utang ko" or "my loan" is not. */
const GOODS = anyOf(
  `(?<!(?:my|our|aking) )${LOAN}(?! (?:ko|namin|apps?|mo|nyo|niyo|naman))`, LENDS, 'mauutangan|mahihiraman|fixer|hacker',
  '(?:need|needs|kailangan|gusto|want)(?: (?:mo|nyo|niyo|ba|bang|po|ng|a|some|extra|quick|fast|instant)){0,4} (?:cash|pera|money|funds|umutang|mangutang|manghiram)',
  `${ERASE} ~ (?:records?|blacklist|data|cic|cmap|bad credit)`, '(?:credit|record|debt|data) (?:repair|deletion|removal|cleaning|clearing)',
  `(?:tulungan|matutulungan|tutulungan|help) ${YOU} ~ (?:approve\\w*|maapprove|makautang|makaloan|${LOAN})`
)

/** The promises of an advertisement. */
const PITCHES = [
  anyOf('(?:approved?|approval|release|released|cash ?out) (?:agad|kaagad|in \\d+|within \\d+)',
    '(?:guaranteed|sure|instant|fast|easy|quick|same day|100%?|mabilis(?: ang| na)?) (?:approv\\w+|release)'),
  anyOf('(?:no|walang|without) (?:collateral|kolateral|requirements?|ci|credit check|co ?maker|payslip|rejection)', '(?:valid )?id lang'),
  anyOf('(?:low|mababa(?:ng| ang)?|zero|0%?|walang|no) (?:interest|interes|tubo)'),
  anyOf('kahit (?:may )?(?:bad record|blacklisted|bad credit)', 'bad credit (?:ok|okay|welcome|accepted)'),
  anyOf(`lang (?:ang |na )?(?:${FEE}|bayad|fee)`, `${FEE} (?:lang|only)`, '(?:small|maliit na|konting|murang) (?:fee|bayad|halaga)', 'may bayad', 'for a fee'),
  anyOf('(?:up to|hanggang) (?:p|php)? ?\\d+k?', '(?:100%?|proven) legit', 'legit (?:ito|to|kami|ako|lender)')
]

/** The sentence passes on what someone else said or might say. */
const HEARSAY = anyOf(
  'daw|raw|\\w*sabi\\w*|kesyo|alok|inalok|inaalok|inalukan|nag ?a?alok sa|nag ?(?:text|txt|chat|message|pm|dm|offer) sa',
  '(?:kapag|pag|kung) may (?:nag|mag)\\w*', '(?:huwag|wag) ~ (?:maniwala|maniniwala|magtiwala|patulan|papatol|pumatol|pansinin)',
  'said|says?|saying|told|tells?|claims?|claiming|claimed|offered|promised|texted|messaged|wrote',
  '(?:if|when) (?:someone|somebody|anyone|they)', '(?:never|dont|don t|do not) (?:trust|believe|fall)'
)
const WARNING = anyOf(
  '(?<!(?:hindi|di|not|no|walang|never)(?: (?:po|ito|to|ako|kami|a)){0,3} )\\w*scam\\w*',
  'huwag|wag|ingat|mag ?ingat|iwas\\w*|umiwas|modus|\\w*loko|budol|nabudol|peke|babala|beware|warning|avoid|careful|fake|fraud|red flag|never'
)
const OWN_STORY = anyOf('ako|ko|akin|sakin|sila|nila|siya|niya|i|my|they|their')

/** Asks for advice or for a loan. "Need cash?" is a seller's question, and is not among these. */
const ASKING = anyOf(
  '(?:legit|legal|totoo|safe|ok|okay|tama|normal|pwede|puwede|dapat|scam)(?: po| lang| kaya)* (?:ba|kaya)',
  '(?:may|meron)(?: po)? (?:ba|bang|alam (?:po )?ba|alam (?:po )?kayo\\w*|naka\\w+)', 'paano|pano|saan|san|bakit|ano|anong',
  'sino(?:ng)?(?! ~ (?:gusto|gustong|need|kailangan|nangangailangan|interesado|interested))',
  '(?:is|are) (?:this|it|that|they|these)', 'should i|can i|how (?:do|can)|where|(?:has|does|did) anyone|anyone (?:know|tried)',
  '(?:kailangan|need) ko|i need'
)

const LOOK_ALIKES = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a' }
const QUOTED = /["“][^"“”]{1,400}["”]|(?<![a-z])['‘][^'‘’]{1,400}['’](?![a-z])/g

const wordsOf = sentence => sentence
  .replace(/(?<=[a-z])[0134@](?=[a-z])/g, sign => LOOK_ALIKES[sign])
  .replace(/(?<=[a-z])-(?=[a-z])/g, '')
  .replace(/[^a-z0-9%]+/g, ' ')
  .trim()

/** The sentences in which the writer speaks for themselves. */
function ownSentences (plain, isCommentary) {
  const unquoted = isCommentary ? plain.replace(QUOTED, ' ') : plain
  // What follows "sabi niya:" on the next line is still what was said.
  const sentences = unquoted.replace(/:\s+/g, ' ').split(/[!?\n]|\.(?!\d)/).map(wordsOf)
  return sentences.filter(sentence => sentence && !HEARSAY.test(sentence))
}

const countPitches = sentences => PITCHES.filter(pitch => sentences.some(sentence => pitch.test(sentence))).length

/** Whether a post offers a loan or a paid fix, as opposed to warning or asking about one. */
export function soundsLikeOffer (text) {
  const { plain } = toPlainText(text)
  const whole = wordsOf(plain)
  const isCommentary = [HEARSAY, WARNING, ASKING].some(cue => cue.test(whole))
  const sentences = ownSentences(plain, isCommentary)
  // A warning is no excuse here: scammers write "ingat sa scam, ako ang legit".
  if (sentences.some(sentence => OFFER.test(sentence))) return true

  const statements = sentences.filter(sentence => !ASKING.test(sentence) && !WARNING.test(sentence))
  const hasGoods = statements.some(sentence => GOODS.test(sentence))
  if (statements.some(sentence => INVITATION.test(sentence))) return hasGoods || countPitches(statements) > 0

  const pitches = countPitches(statements.filter(sentence => !OWN_STORY.test(sentence)))
  return !isCommentary && pitches + Number(hasGoods) >= 3
}
