// The parts that an offer is made of, and the frames that make the same words mere talk. They are matched against
// wording.js's sentences. They are broad, and judge.js learns what each is worth beside the others.
import { SUM, anyOf, anyRoot } from '../wording.js'

// Small words that may stand inside a phrase: "PM na lang ako" is "PM ako".
const NA = '(?: (?:na|lang|pa|muna|ra)){0,2}'
const MESSAGE = '(?:pa|mag|i|paki)?(?:pm|dm|inbox|chat|message|text|contact|kontakin|call|tawagan|add|email|viber|whatsapp)'
const IN_NEED = '(?:need|want|tired of|struggling|short|drowning)'
const TO_US = '(?:sa akin|sakin|sa amin|samin|namo|nako)'
// "Huwag kang mag-PM" is no invitation.
const NOT_FORBIDDEN = '(?<!(?:huwag|not|dont|never) (?:\\w{2,6} )?)'

/** What is supplied. */
const goods = {
  lending: anyRoot(
    'pa ?u?utang|pa(?:hi)?hiram|paloan|pahu[lw]am|abon[ou]|paluwal|pa 5 6|\\blend|financ(?:i?er|ing|e)',
    '(?:front|spot|advance) you'
  ),
  loan: /loan|utang|hiram|humiram|hulam|sang?la|prenda|borrow/,
  money: anyOf(
    'cash|pera|kwarta|money|fund\\w*|pinansyal|pondo|puhunan|capital|extra|grants?|ayuda',
    'financial (?:help|assistance)'
  ),
  erasing: anyRoot(
    'bura|tanggal|linis|ayus|pa(?:pa)?(?:tigil|hint|wala)|papas|delet|eras|clear|clean|remov|wip[ei]|repair|hack',
    'cancel|recover|bawi',
    anyOf(
      'fix\\w*|\\w*alisin|(?:nag|mag|pa)a?ayos|ma(?:wa)?wala|disappear|vanish|gone|stop|lift|unban|void\\w*|take down',
      'as paid|negotiates?'
    ).source
  ),
  record: anyOf(
    'records?|data|database|system|blacklist\\w*|cic|cmap|\\w?score|credit|pangalan|name|contacts|harassment|olas?',
    'debts?|balances?'
  ),
  creditLine: anyOf('g ?(?:loan|credit|gives)|s ?loan|\\w*pay ?later|spay|limit|atm|or ?cr|payslip|coe|verified'),
  arranging: anyRoot(
    'conver[ts]|activat|unlock|pataas|increase|boost|process|lakad|lakarin|asikas|arrange|handle|to cash|cash ?out',
    '\\b(?:pa)?gawa'
  ),
  scheme: anyOf(
    'invest\\w*|paluwagan|payout|pay ?in|double your|\\w*doblehin|kumita|kikita|earn|crypto|trading|referral|invite',
    'code|membership'
  ),
  service: anyOf(
    '(?:nag)?[ao]?(?:alok|offer)(?:s|ing)?|serbisyo|services?|program\\w*|assist\\w*|speciali[sz]\\w+|consult\\w*|coaching',
    'available|open|accept\\w*|tumatanggap|clients?|borrowers|selling|for sale|method'
  )
}

/** The writer supplies it, or knows who does. */
const supplier = {
  iToYou: anyOf(
    `(?<!\\d lang |\\d |ang )kita|kitang|tika|ko${NA} kayo|(?:ka|kayo)${NA} naming?`,
    `(?:ako|kami)${NA}(?: ang)? (?:bahala|(?:sa)?sagot|sasalo)|(?:ako|kami) (?:na|mismo)(?: ang)? ma\\w+`,
    `sagot${NA} (?:ko|namin)`,
    '(?:i can|i will|i could|ill|we|let me|let us) ~ (?:you|your)', '(?:ko|kong|namin|naming|natin|nating) ~ (?:mo|nyo|sayo)'
  ),
  iLend: anyOf(
    `(?:nagpapa|magpa(?:pa)?|gapa|m[ou]pa) ?(?:utang|hiram|loan|hulam|5 6)${NA} (?:ako|kami|ko|mi)`,
    'nagpahulam (?:ko|mi)',
    `(?:pa){1,2}(?:u?utang|(?:hi)?hiram|hulam)(?:in|on)(?: sana)?${NA} (?:kita|tika|ko kayo|ka namin)`,
    '(?:kita|kitang|kayong) pa(?:utang|hiram)in',
    '(?:ako|kami) ay ~ nagpapa(?:utang|hiram)',
    '(?:i|we|ill)(?: can| will| am| are| also| do)? (?:lend|lending|loan|offer(?:ing)?(?! to pay| them)|provide|grant|fund|give out|approve)',
    'to lend|borrow from (?:me|us)'
  ),
  iCan: anyOf(
    `(?:kaya|pwede)${NA} (?:ko|kong|namin|naming|ako|akong|kami)`,
    `(?:may|meron|naa)${NA} (?:ako|akong|kami|kaming|koy|mi|miy)`,
    'i can|i have|able to|willing'
  ),
  business: anyOf('kami|kaming|namin|naming|aming|samin|sa amin|mi|we|our|with us'),
  comeToMe: anyOf(
    `(?:ka|kayo|mo)${NA} ${TO_US}|${TO_US}${NA} (?:ka|kayo|mo)|dito (?:sa amin|na kayo|ka na)`,
    '(?:pay|repay|send|give) (?:me|us)'
  ),
  goBetween: anyOf(
    '\\w*kilala|kaila|alam akong|akong alam|i know (?:an?|someone)|who can|\\w*refer|recommend\\w*|ilapit|connect\\w*',
    'insider|(?:sa|taga) loob',
    'mr|mrs|ms|sir|maam|mam|madam|atty|dr|coach|(?<!call center )agent|ahente|officer|broker|hacker|fixer'
  )
}

/** The reader is called on to do something. */
const call = {
  toTheNeedy: anyOf(
    '(?:sino|sinong|kinsa|sa|anyone|those|whoever)(?: ang| may| mga| pa| who| in){0,2} ' +
      '(?:gusto|kailangan|nangangailangan|needs?|nid|naghahanap|gipit)',
    `(?:kailangan|need|gusto|hanap)${NA} (?:mo|mong|nyo|nyong|you|ka)`,
    `(?:naghahanap|gipit|short|kapos|baon|pagod|sawa|hirap)${NA} (?:ka|kayo)`,
    // "Drowning in debt?" speaks to the reader, and "Drowning in debt" of the writer.
    `you (?:still )?${IN_NEED}|^${IN_NEED}(?! ko)(?=.{0,80}\\?$)|interested|interesado`
  ),
  invitation: anyOf(
    `${MESSAGE}${NA}(?: mo| nyo| ka| kayo)?${NA} (?:me|us|him|her|ako|kami|siya|si|${TO_US})|${MESSAGE} (?:mo|nyo) ko`,
    `${NOT_FORBIDDEN}(?:pa|mag|i)?(?:pm|dm|inbox)|${MESSAGE}${NA}(?: mo| kayo)?$`,
    `${MESSAGE} (?:mr|mrs|ms|sir|maam|our|for)|(?:me|us) a message`,
    'reach (?:out|me|us)|get in touch|(?:hit|look|find|search) (?:me|him|her|us)|hmu|ask me|privately|in private',
    `usap tayo|\\w*lapit ~ ${TO_US}`,
    '(?:hanapin|sabihan|lapitan|drop) (?:mo|nyo)|(?:my|sa|nasa) (?:profile|bio)|(?:mag|pa)?comment|below'
  ),
  otherApp: anyOf('telegram|tg|viber|whatsapp|messenger|fb|facebook|page|gc|link'),
  signUp: anyOf(
    '(?:mag|i)?(?:apply|avail|inquire|register|enroll|download|install|click|claim|book|order|try)|sign up|sali|join',
    'tara'
  ),
  handOver: anyOf('(?:mag|i|paki)?(?:padala|send|deposit|bigay|settle|transfer|gcash)|(?<!net |back |no )pay|magbayad|bayad (?:ka|muna)'),
  credentials: anyOf('otp|m?pin|password|login|selfie|ids?')
}

/** What an advertisement says. */
const pitch = {
  price: anyOf(
    `(?:${SUM}|pesos|\\d+ %) (?:lang|only|ra|each|per)|(?:only|just|for) ${SUM}|\\d*[49]9`,
    'halagang|mura|affordable|rates?|kapalit|konting|small|token'
  ),
  fee: anyOf(
    'fees?|(?:may|naay|konting|lang|lang ang) bayad|singil|deposit|refundable|insurance|commission|komisyon|porsyento',
    'my cut|retainer|charge'
  ),
  terms: anyOf(
    '\\d+(?= %)|percent|interest|tubo|tanto|pat[ou]ng\\w*|i?balik|return|repay\\w*|payable|(?:months|days) to pay',
    'hulugan|installments?|terms?'
  ),
  range: anyOf(`(?:up ?to|hanggang|hangtod) ${SUM}|${SUM} (?:to )?${SUM}`),
  approval: /approv|aprub|release|qualif|eligib|disburs|pasado/,
  speed: anyOf(
    'agad|kaagad|dayon|mabilis|instant\\w*|fast|quick|easy|rush|urgent|same day|today|now|within|in \\d+|minutes|mins'
  ),
  noChecks: anyOf(
    '(?:no|walang|walay|without) ' +
      '(?:[ck]oll?ateral|req\\w*|ci|credit|co ?maker|payslip|itr|hassle|documents?|paperwork|checks?|hidden|tanggi\\w*|reject\\w*)',
    '(?:kahit|even|regardless|bisan) ~ (?:bad|blacklisted|overdue|od|unemployed|walang|credit)|bad credit',
    'ids? (?:lang|only|ra)'
  ),
  assurance: anyOf(
    'legit|guarantee\\w*|garantisado|sure|sigurado\\w*|trusted|proofs?|proven|tested|licensed|certified|private|low',
    'mababa\\w*'
  ),
  reach: anyOf('slots?|promo|limited|first (?:\\d+|come)|area|meet ?up|nationwide')
}

export const PARTS = { ...goods, ...supplier, ...call, ...pitch }
/** The parts that say, or imply, what is on sale. */
export const WARES = Object.keys({ ...goods, ...pitch })

// A Filipino verb that has begun takes "na-", "-in-" or "-um-". The present also doubles a syllable ("nagbubura",
// "binubura"), and the past does not ("nagbura", "binura"). "Singil" only looks like one.
const BEGUN_VERB = '(?:na|[bhkpst]in|\\w?um)\\w{3,}'
const PRESENT_VERB = '(?:nag?|\\win|\\wum)\\w?(\\w?[aeiou])\\1|(\\w)(?:in|um)([aeiou])\\2\\3'
const PAST_VERB = `(?!${PRESENT_VERB}|singil)${BEGUN_VERB}`
// "Hindi ito scam" is no warning.
const NOT_DENIED = '(?<!(?:hindi|not|no|walang) (?:\\w{1,4} )?)'

/** Ways in which a sentence speaks of an offer without making one. */
export const FRAMES = {
  warning: anyOf(
    `${NOT_DENIED}(?:(?:na|ma|nang)?(?:scam|budol|biktima|ilad)\\w*|(?:na|ni|ma|manlo|nanlo|ka)loko\\w*|modus)`,
    '(?:mag)?ingat|(?:um)?iwas\\w*|pagbantay|bawal|peke|babala|paalala',
    '(?:huwag|ayaw) ~ (?:\\w*[nt]iwala|\\w*pat[ou]l\\w*|\\w*padala|\\w*(?:message|pm|dm|chat)|tuo)',
    'beware|warning|avoid|careful|watch out|stay away|fake|fraud|red flags?|trap|trick|lies?|lying',
    'no (?:such|one|real|legit\\w*)|nobody',
    '(?:never|dont|do not) (?:trust|believe|fall|send|give|pay (?:an?|any\\w*|first|upfront))',
    'walang (?:legit|totoong)'
  ),
  aboutOfferers: anyOf(
    '(?:mga|yung|yang|lahat ng|sa|may|daming)(?: mga)? (?:nag|nang) ?\\w{0,4}(?:alok|offer|utang|hiram|bura|hingi|pm|loan|ako)',
    '(?:people|those|anyone|accounts?|pages?|lenders) (?:who|that|offering|posting|asking)(?! needs?| wants?)'
  ),
  question: anyOf(
    '(?:legit|legal|totoo|safe|ok|okay|tama|normal|pwede|dapat|meron|naa|may \\w+)(?: na| lang| ko)? (?:ba|bang|bay|kaya)',
    'paano|pano|(?:saan|san|bakit|ano)(?! (?:ka |kayo )?pa(?:ng)?\\b)|asa|anong|alin|unsa\\w*|kinsa naa',
    'sino(?: ang)? (?:naka|nagpa|may alam|pwede)\\w*',
    '(?:is|are) (?:this|it|that|they|there)|(?:should|can|do) i|how (?:do|did|can)|where|what|why|which',
    'any (?:advice|tips|ideas)|anyone (?:here|tried|know|used)'
  ),
  request: anyOf(
    '(?:kailangan|need|hanap|kinahanglan)(?: kaayo)? (?:ko|kong|nako)|naghahanap ako|gusto ko sana|baka (?:may|pwede)',
    'sana may|(?:balik|ibabalik|babayaran) ko',
    '(?:pautangin|pahiramin|tulungan) (?:nyo|mo) (?:ako|ko)|i need|i want|^lf|looking for(?!.{0,60}\\?)',
    '(?:lend|help) me|can (?:someone|anyone)'
  ),
  regret: anyOf(
    '(?:kung|if) ~ (?:lang ako|ko lang|i had|i could)|wish i could|hindi (?:(?:ako|kami) nagpa|kita ma)\\w+',
    'i cant (?:lend|loan|give)'
  ),
  story: anyOf(
    `${PAST_VERB}${NA} (?:ako|akong|ko|kami|namin)`,
    'dati|dating|noon|nung|kahapon|kanina|ago|last|used to|was|were',
    '(?:i|we) (?:\\w+ed|paid|got|took|lent|sent|had|lost)'
  )
}

/** Other things that tell the two apart. */
export const HINTS = {
  reader: anyOf('mo|mong|nyo|nyong|ka|kang|kayo|sayo|inyo|imong|nimo|you|your'),
  sum: anyOf(SUM),
  first: anyOf('muna|first|bago|before|upfront|advance|una'),
  help: /tul[ou]ng|tumulong|tabang|help/,
  questionMark: /\?$/,
  prohibition: anyOf('huwag|never|dont|do not'),
  denial: anyOf('hindi|wala|not|cant|wont|didnt|pero|but'),
  ownDebt: anyOf(
    '(?:utang|loan|record|due|hulog|sahod|sweldo|bayad|balance|contacts|account|ola) (?:ko|namin)',
    '(?:may|meron) (?:utang (?:ako|kami)|(?:akong|kaming) ~ (?:utang|loans?|olas?))|(?:i|we) owed?',
    'my (?:\\w+ )?(?:loans?|debts?|record|salary|balance|data|card)'
  ),
  plight: anyOf(
    'overdue|od|dues?|late|behind|missed|unpaid|default\\w*|lampas|total|in (?:debt|loans)|left|\\w*tira',
    'baon|lubog|kulang|sahod|sweldo|income|maxed|sagad'
  ),
  others: anyOf('sila|silang|nila|nilang|kanila|they|them|their|collectors?|(?:the|your) (?:lender|app|bank)'),
  publicHelp: anyOf(
    'sss|gsis|pag ?ibig|dswd|owwa|pcso|dole|dti|tesda|pao|sec|npc|bsp|coop|cooperative|kooperatiba|barangay|hr',
    'libre\\w*|walang bayad'
  ),
  advice: anyRoot(
    'budget|lista|comput|kwenta|report|reklamo|complain|ipon|tipid|unahin|kausap|sulat|letter|screenshot|tanong|hingi',
    'humingi|\\b(?:ask|list|thread)\\b'
  )
}

/** The sentence passes on what someone else said or might say. */
export const HEARSAY = anyOf(
  'daw|(?:nag|nagsa|sina|pagka)?sabi(?:ng)?(?! (?:ko|ka|lang|mo))|kesyo|ingon|ina?alok|ina?alukan|nakatanggap',
  'nakakita|may nakita|hiningan|nangako|pangako',
  '(?:nag\\w{0,3} ?|yung |ang )(?:alok|text|chat|message|pm|dm|offer) (?:sa akin|sakin)',
  '(?:text|chat|message|\\w*tanong|linya\\w*|script|ad) (?:nila|niya)',
  'may (?:nag|mag) ?\\w{0,3}(?:alok|text|chat|message|pm|dm|offer|comment)',
  'ganito ~ (?:scam|modus|style)',
  'said|says?|saying|told|tells|claims|claiming|claimed|offered|promis(?:ed|es|ing)|texted|messaged|advertised',
  '(?:got|received) this',
  '(?:got|received|saw) an? (?:text|message|sms|ad|offer|dm|pm|email)|(?:if|when) (?:someone|somebody|they)',
  '(?:someone|anyone|people|they|he|she|lender|agent|guy) ~ (?:offers|offering|asks|asked|wants)(?! to)'
)
