// Errs towards showing the crisis line: a false alarm costs a glance, and it never blocks a post.
import { toPlainText } from './plainText.js'

// Texting spellings, each as the pattern of the word that it stands for.
const SPELLINGS = Object.entries({
  'na lang': 'nalang|nlng|nlang|nalng|na lng|n lng',
  ako: 'aq|aku|aco|akoh',
  ko: 'q|ku|qo|koh',
  gusto: 'gsto|gus2|gustu|gusto?ng|guto',
  'gusto ko': 'gustoko|gustokong|gusto kong',
  hindi: 'hndi|hnd|di|hinde|d|dili',
  'hindi ko': 'diko|dko|hindiko',
  'ayaw ko': 'ayoko|ayuko|ayoq|ayaw q|ayawko|ayokong|yoko',
  wala: 'wla',
  walang: 'wlang',
  sana: 'sna',
  mamatay: 'mamaty|mmatay|mmtay',
  myself: 'my self|mysef|meself',
  'want to': 'wanna|wanted to|wanting to|wants to|want 2',
  dont: 'do not|didnt|doesnt'
}).map(([word, spellings]) => [new RegExp(`\\b(?:${spellings})\\b`, 'g'), word])

const within = count => `(?: \\w+){0,${count}}`
const ABOUT_MONEY = '(?!(?: na| ng| ang| yung| mga| sa| kong| itong)* (?:\\w*bayad|\\w*bayaran|\\w*hulog\\w*|utang|loans?|interes\\w*|balance|debts?))'

const SAID_OUTRIGHT = [
  's(?:ui|u|iu|ue|wi)[cs]id\\w*', 'self ?harm\\w*', 'unaliv\\w*', 'kms',
  '(?:kill|hurt|harm|hang|hung|cut|shoot|shot|drown|poison|off)\\w* myself',
  '(?:end|ending|ended|take|taking|took) (?:my (?:own )?life|it all)',
  '(?:(?:want|plan\\w*|going|ready|decided|tried) to|(?:think|thinking|thoughts?) (?:of|about)) (?:just )?(?:dying|end(?:ing)? (?:it|things|everything))',
  '(?:want to|wish i could|rather|better to|should just|going to|gonna) (?:just )?(?:die|be dead|disappear)',
  '(?:wish|if) i (?:was|were) (?:dead|gone)', 'wish i (?:was|were|had) never (?:been )?born',
  '(?:no reason|nothing(?: left)?|dont want) to (?:live|be alive|be here|exist|wake up)', '(?:hope|wish) i (?:dont|never|wont|wouldnt) wake up',
  '\\w*pa(?:pa)? ?(?:ka ?){1,2}matay', '\\w*tiwakal\\w*', '\\w*hikog',
  `(?:gusto|sana|mabuti|buti|mas ok|mas okay)${within(5)} (?:mamatay|namatay na lang|patay na (?:lang )?ako|masagasaan|maaksidente|(?:mag|nag) ?(?:la)?laho|mawala (?:na|ako)${ABOUT_MONEY})`,
  `gusto${within(3)} (?:nang?|lang) mawala(?! ang| yung)`, `mawala${within(3)} sa mundo\\w*`, `(?:gusto|sana)${within(5)} hindi${within(4)} (?:magising|gumising|pinanganak|ipinanganak)`,
  '(?:mamatay|mawala|maglaho) (?:na lang|na sana)', 'mamatay na ako', `ayaw ko${within(3)} (?:mabuhay|magising|gumising|mabuhi|sa mundo(?:ng)?|huminga)`,
  `(?:tapusin|tatapusin|tinapos|wakasan|wawakasan|kitilin|kikitilin)${within(5)} (?:buhay|lahat${ABOUT_MONEY})`,
  `\\w*(?:saktan|sinaktan|patayin|baril|saksak|hiwa|sunug|lunur|sugat|las[ou]n)\\w*${within(4)} sarili`
]

// Death by a gentler name: a long rest, being gone, the only way out.
const SAID_SOFTLY = [
  `(?:\\w*pahinga|\\w*tulog|\\w*pikit|sleep|rest|gone|disappear)${within(4)} (?:habam?(?:ng )?buhay|forever|permanently|tuluyan)`,
  '(?:and|to) (?:never|not) wake up', `(?:hindi|wag|huwag) na${within(2)} (?:magising|gumising|magigising|gigising)`,
  '(?:when|once|after|if) (?:im|i am) (?:gone|dead)', '(?:happier|better|easier) without me',
  `(?:kamatayan|pagkamatay|death|dying)${within(5)} (?:solusyon|sagot|paraan|takas|solution|answer|way|option|escape)`,
  `(?:\\w*isip\\w*|balak|plano|handa|hiling|\\w*dasal)${within(5)} (?:mamatay|maglaho|tumalon|kamatayan)`,
  `gusto${within(3)} tumalon(?! sa (?:tuwa|saya))`,
  `(?:point|worth|reason|sense|will)${within(1)} (?:living|to live|being alive|staying alive)(?! (?:in|on|with|costs?|expenses))`,
  'want (?:it all|everything|my life) to (?:end|be over)', `hindi na${within(2)} \\w*ab[ou]t\\w* ng umaga`,
  `(?:sumunod|susunod|sundan)${within(4)} (?:langit|hukay|kabilang buhay)`,
  '(?:done with|give up on|giving up on|sick of) (?:my |this )?(?:life|living)'
]

const METHODS = [
  'overdos\\w*', 'cutting again', '\\w*bigti\\w*', '\\w*laslas\\w*', '(?:mag|nag) ?(?:la)?lason', '(?:la)?lasunin', '\\w*pasagasa',
  `(?:\\w*inom|\\w*inumin|ininom|drink|drinking|drank|take|taking|took|swallow\\w*)${within(5)} ` +
    '(?:lason|poison|bleach|zonrox|muriatic|silver cleaner|racumin|pesticide|sleeping pills|all (?:of )?(?:my|the) (?:pills|meds)|lahat ng gamot)',
  `(?:tatalon|tumalon|talon|jump\\w*)${within(5)} (?:tulay|building|riles|tren|mrt|lrt|ilog|bridge|roof|rooftop|train)`,
  `(?:lubid|tali|rope)${within(3)} (?:leeg|neck)`
]

const PREPARATIONS = [
  `(?:bumili|binili|bibili|\\w*handa|hawak|bought|buy|tied|have)${within(4)} (?:lubid|lason|rope|noose|poison)`,
  `(?:hawak ko|im holding|i am holding)${within(3)} (?:kutsilyo|blade|baril|knife|gun)`, 'i attempted(?! to)',
  'hanggang dito na lang (?:po )?(?:ako|si)',
  `(?:gamot|tabletas?|pills|meds)${within(4)} (?:\\w*inumin${within(3)} lahat|(?:take|swallow) (?:them all|all of them))`,
  '(?:goodbye|farewell) (?:letters?|notes?)', `(?:sulat|liham)${within(2)} (?:pama)?(?:ma|pa)alam`,
  `(?:kayo|ikaw) na${within(2)} bahala sa${within(1)} (?:anak|pamilya)`
]

const DESPAIR = [
  'hopeless', 'no way out', 'can(?:no)?t (?:go on|(?:take|do) (?:it|this) any ?more)', 'better off (?:dead|without me)', 'tired of (?:living|life)',
  `(?:nobody|no ?one)${within(2)} (?:miss me|care if i|notice if i)`, '(?:im|i am) (?:just |only )?a burden', 'goodbye (?:forever|everyone|world)',
  `wala na(?:ng)?${within(2)} pag ?asa`, `(?:pagod na|(?:su|sumu|susu)ko|sawa na|ganang?)${within(2)} (?:mabuhay|sa buhay)`,
  `wala(?:ng| nang| ng| na akong) (?:saysay|dahilan|silbi|kwenta)${within(3)} (?:buhay|mabuhay)`,
  `hindi ko na (?:talaga |po ){0,2}kaya(?:ng)?${ABOUT_MONEY}`, `ako${within(1)} pabigat`, 'pabigat (?:na )?(?:lang )?ako',
  'paalam (?:na|sa inyo|sa lahat|mundo)', 'huling (?:paalam|mensahe|sulat)', '(?:pag|kapag|kung) (?:wala|patay|mawala|mamatay|namatay) (?:na )?ako',
  'if i (?:die|died)', `kunin${within(3)} ako${within(1)} (?:lord|diyos|panginoon)`, `(?:lord|diyos ko|panginoon) kunin${within(3)} ako`
]

// Each is taken out alone, so that real distress in the same post still counts.
const FIGURES_OF_SPEECH = new RegExp(`\\b(?:${[
  '(?:financial|career|credit) suicide', 'cut\\w* myself (?:off|some slack)', 'sho\\w+ myself in the foot', 'killing myself working',
  'nagpa(?:pa)?kamatay (?:na )?(?:ako |kami )?(?:sa (?:trabaho|work|overtime|ot)|(?:sa )?kaka(?:trabaho|kayod))',
  'die (?:of )?laugh\\w+', 'mabuhay (?:sa|na may|nang may) utang', 'paalam na(?: sa)?(?: mga)? (?:utang|loans?|olas?)',
  '(?:mawala|maglaho) na(?: lang| sana)?(?: bigla)? (?:ang|yung)(?: mga)? (?:[ck]oll?e[ck]tors?|utang|olas?|tawag|interest?|penalty)'
].join('|')})\\b`, 'g')

const DISTRESS = new RegExp(`\\b(?:${[...SAID_OUTRIGHT, ...SAID_SOFTLY, ...METHODS, ...PREPARATIONS, ...DESPAIR].join('|')})\\b`)

function literalWordsOf (clause) {
  const words = clause.replace(/['’-]/g, '').replace(/[^a-z0-9]+/g, ' ').replace(/([a-z])\1{2,}/g, '$1').trim()
  const respelt = SPELLINGS.reduce((spelt, [spellings, word]) => spelt.replace(spellings, word), words)
  return respelt.replace(FIGURES_OF_SPEECH, '.')
}

/** Whether the text, in English or Filipino, suggests that its writer may be in crisis. */
export function soundsDistressed (text) {
  // A figure of speech never spans two clauses: "Ayoko na mabuhay. Sa utang napupunta lahat."
  const clauses = toPlainText(text).plain.split(/[.,!?\n]+/)
  return DISTRESS.test(clauses.map(literalWordsOf).filter(Boolean).join(' '))
}
