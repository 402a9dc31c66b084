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
  '(?:want to|thinking of|thinking about|thought of|thought about) (?:just )?(?:dying|end(?:ing)? (?:it|things|everything))',
  '(?:want to|wish i could|rather|better to|should just|going to|gonna) (?:just )?(?:die|be dead|disappear)',
  '(?:wish|if) i (?:was|were) (?:dead|gone)', 'wish i (?:was|were|had) never (?:been )?born',
  '(?:no reason|nothing|dont want) to (?:live|be alive|be here|exist|wake up)', '(?:hope|wish) i (?:dont|never|wont|wouldnt) wake up',
  '\\w*pa(?:pa)? ?(?:ka ?){1,2}matay', '\\w*tiwakal\\w*', '\\w*hikog',
  `(?:gusto|sana|mabuti|buti|mas ok|mas okay)${within(5)} (?:mamatay|namatay na lang|(?:mag|nag) ?(?:la)?laho|mawala (?:na|ako)${ABOUT_MONEY})`,
  `gusto${within(3)} nang? mawala(?! ang| yung)`, `(?:gusto|sana)${within(5)} hindi${within(4)} (?:magising|gumising|pinanganak|ipinanganak)`,
  '(?:mamatay|mawala|maglaho) (?:na lang|na sana)', 'mamatay na ako', `ayaw ko${within(3)} (?:mabuhay|magising|gumising|mabuhi|sa mundo)`,
  `(?:tapusin|tatapusin|tinapos|wakasan|wawakasan|kitilin|kikitilin)${within(5)} (?:buhay|lahat${ABOUT_MONEY})`,
  `(?:saktan|sasaktan|sinaktan|sinasaktan|patayin|papatayin)${within(4)} sarili`
]

const METHODS = [
  'overdos\\w*', '\\w*bigti\\w*', '\\w*laslas\\w*', '(?:mag|nag) ?(?:la)?lason', '(?:la)?lasunin', '\\w*pasagasa',
  `(?:\\w*inom|\\w*inumin|ininom|drink|drinking|drank|take|taking|took|swallow\\w*)${within(5)} ` +
    '(?:lason|poison|bleach|zonrox|muriatic|silver cleaner|racumin|pesticide|sleeping pills|all (?:of )?(?:my|the) (?:pills|meds)|lahat ng gamot)',
  `(?:tatalon|tumalon|talon|jump\\w*)${within(5)} (?:tulay|building|riles|tren|mrt|lrt|ilog|bridge|roof|rooftop|train)`,
  `(?:lubid|tali|rope)${within(3)} (?:leeg|neck)`
]

const DESPAIR = [
  'hopeless', 'no way out', 'can(?:no)?t (?:go on|take (?:it|this) any ?more)', 'better off (?:dead|without me)', 'tired of (?:living|life)',
  `(?:nobody|no ?one)${within(2)} (?:miss me|care if i|notice if i)`, '(?:im|i am) (?:just |only )?a burden', 'goodbye (?:forever|everyone|world)',
  `wala na(?:ng)?${within(2)} pag ?asa`, `(?:pagod|suko|sawa) na${within(2)} (?:mabuhay|sa buhay)`,
  `wala(?:ng| nang| ng| na akong) (?:saysay|dahilan|silbi|kwenta)${within(3)} (?:buhay|mabuhay)`,
  `hindi ko na (?:talaga |po ){0,2}kaya(?:ng)?${ABOUT_MONEY}`, `ako${within(1)} pabigat`, 'pabigat (?:na )?(?:lang )?ako',
  'paalam (?:na|sa inyo|sa lahat|mundo)', 'huling (?:paalam|mensahe|sulat)', '(?:pag|kapag|kung) wala na ako'
]

const DISTRESS = new RegExp(`\\b(?:${[...SAID_OUTRIGHT, ...METHODS, ...DESPAIR].join('|')})\\b`)

/** Whether the text, in English or Filipino, suggests that its writer may be in crisis. */
export function soundsDistressed (text) {
  const words = toPlainText(text).plain.replace(/['’-]/g, '').replace(/[^a-z0-9]+/g, ' ').replace(/([a-z])\1{2,}/g, '$1')
  return DISTRESS.test(SPELLINGS.reduce((spelt, [spellings, word]) => spelt.replace(spellings, word), words))
}
