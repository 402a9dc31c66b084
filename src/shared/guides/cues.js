// What a borrower writes when a guide would help, as matched against forum/wording.js's sentences.
import { SUM, anyOf, anyRoot, formsOf } from '../forum/wording.js'

const FEE = anyOf(`fees?|\\w*cash in|\\w*hingi|humingi|\\w*deposit|insurance|\\w*bayad|\\w*padala|pay\\w*|send\\w*|${SUM}`)
const BORROWING = anyOf(
  'uutang|umutang|umuutang|[mn]angu?(?:ngu)?tang|\\w*hiram|humiram|manghulam|\\w*sang?la',
  '(?:mag|nag|ku|kum)\\w* ~ loan|[mn]ag\\w{0,2}loan',
  'borrow\\w*|(?:new|another|bagong|ibang|one|an?)(?: \\w+)? (?:loan|app|ola)'
)
const MY_PEOPLE = anyOf(
  'contacts?|phonebook|references?|guarantor|co ?maker|pamilya|kamag ?anak|nanay|tatay|mama|papa|magulang|asawa',
  'kapatid|anak|biyenan',
  'kaibigan|kakilala|jowa|\\w+friend|kapitbahay|katrabaho|kawork|trabaho|opisina|amo|boss|hr|employer|manager',
  'supervisor|work|office\\w*|co ?workers?',
  'family|relatives?|mother|mom|father|parents|wife|husband|sister|brother|friends?|neighbou?rs?'
)
const THE_LENDER = anyOf('nila|sila|daw|they|agents?|[ck]oll?e[ck]tors?|olas?|apps?|lend\\w+|pati')
const REACHING = anyRoot(formsOf('tawag text message contact kontak singil damay'), 'ch(?:in)?at|email|call|niningil|told')
const CALLING = anyRoot(formsOf('tawag text'), 'agent|\\bcall(?:s|ed|ing)\\b')
const WHERE_OR_HOW = anyOf('saan|san|asa|kanino|paano|pano|anong|where|who|how|which')
const GETTING_THE_LOAN = anyOf(
  '\\w*(?:releas|approve|verify|unfreeze|unlock|claim)\\w*',
  'makuha|ibigay|ipadala|sending|(?:get|receive) (?:the|my) (?:loan|money)'
).source

/**
 * For each guide, its cues. A cue is a list of things that one sentence holds. A `telling` cue counts for more than a
 * `passing` one, which other subjects mention too. The most pressing guides come first, and win a tie.
 */
export const CUES = {
  'threats-of-jail': {
    telling: [
      [anyRoot(
        'kul[ou]ng|priso|preso\\b|jail|arrest|aresto|warrant\\b|estafa|subpoena|summons|demanda|blotter|kasuhan',
        'kiha\\b|presinto|dampot|damput|hulihin|pahuli|\\bhearing\\b|nbi hit'
      )],
      [anyOf(
        '\\w*pulis|police|sheriff|korte|(?:to|sa|in|from|the) court|court (?:order|case)|small claims|sue[ds]?',
        '^kaso$|lawsuit|crim(?:e|inal)',
        '(?:ng|may|ang|na|ug) kaso|fil\\w+ (?:an? )?(?:\\w+ )?(?:case|charges)|press charges|legal action',
        'law (?:office|firm)|demand letter|hold departure'
      )]
    ],
    passing: [[/barangay|brgy|abogado|attorney|atty|lawyer|fiscal|judge|legal team/]]
  },
  'advance-fee-scams': {
    telling: [
      [anyOf(`(?:bago|before|para|to) ~ ${GETTING_THE_LOAN}`), FEE],
      [anyOf(
        '(?:advance|insurance|release|activation|notarial|verification|security) (?:fee|deposit|payment)|upfront',
        'paunang bayad|otp|fixer|hacker'
      )],
      [/\b(?:na ?scam|scammed|n[ai]loko|na ?budol|nailad|giilad)/],
      [/bura|delete|erase|linis/, anyOf('records?|utang|loans?|debts?')],
      [/approved/, anyOf('muna|first'), FEE],
      [/bl(?:in)?ock/, anyOf('nagpadala|nagsend|nagbayad|sent|paid')]
    ],
    passing: [
      [/scam|loko|budol|modus|fake|peke|trick|fraud/],
      [anyOf('muna|bago|first|before|para'), anyOf('daw|pina\\w+|they'), FEE],
      [/^(?!.*(?:kaltas|kinaltas|deduct)).*processing fee/m]
    ]
  },
  'borrowing-to-repay': {
    telling: [
      [/tapal|\bre ?loan|roll ?over|consolidat|refinanc|pag ?i?isahin|balance transfer|utang dito/],
      [anyOf(
        'i?pa[mn]g? ?(?:bayad|hulog|sara)|ipam(?:ba)?bayad|para(?: may)? \\w*(?:baya[dr]|sara|tapos|close|settle)\\w*',
        'to (?:repay|pay|cover|clear|settle|close)'
      ), BORROWING]
    ],
    passing: [
      [anyOf(
        '(?:another|new|bagong|panibagong) (?:loan|utang)|\\w*(?:utang|hiram|loan)(?: \\w+){0,2} ulit|\\w*paikot',
        'isahan|pambayad sa|cash advance'
      )]
    ]
  },
  collectors: {
    telling: [
      [anyRoot(
        'harr?as|pahiya|kaulaw|sham(?:e|ing)|blast|ngungulit|kinukulit|m(?:in)?umura|minura|bastos|banta\\b|bantaan',
        'tinatakot|nanakot|threat|insult|curs(?:ed|ing)|shout|s(?:in)?igaw|ipo?post|ikakalat|kinalat'
      )],
      [MY_PEOPLE, REACHING, THE_LENDER],
      [/post|pinost|edit/, anyOf('mukha|picture|pic|litrato|photos?|face|id|pangalan|name|facebook|fb')],
      [anyOf(
        'tawag (?:nang|ng) tawag|keeps? (?:calling|texting)|nonstop|\\d+ (?:calls|tawag)|(?:field|home|house) visit',
        'c[ao]me to my|pu(?:pu|mu)nta\\w* ~ (?:bahay|opisina|trabaho)'
      )]
    ],
    passing: [
      [/[ck]oll?e[ck]t(?:or|ion)|niningil|contacts|guarantor|hatinggabi|madaling araw|midnight/],
      [CALLING, anyOf('nila|sila|they|agents?|stop|tigil|araw\\w*|olas?')],
      [anyOf('nila|sila|they'), /comment|sinabi|told|tell|\bfb\b|facebook|\bgc\b|group chat/]
    ]
  },
  'where-to-complain': {
    telling: [
      [/complain|reklamo|sumbong/],
      [/reklamo|complain|report|sumbong|lapit|ahensya|government|\b(?:file|npc|bsp)\b/, WHERE_OR_HOW]
    ],
    passing: [[/report|\b(?:sec|bsp|npc|nbi|pnp)\b/]]
  },
  'cannot-pay': {
    telling: [
      [anyOf(
        '(?:can not|cant|unable to|(?:not|wont be) able to|no money to|struggling to) (?:\\w+ )?(?:pay|afford|keep up)',
        '(?:hindi|wala\\w*) ~ \\w*(?:bayad|bayaran|hulog|hulugan)|missed ~ payments?',
        '\\w*hirap\\w* ~ (?:magbayad|maghulog|bayaran)|stop(?:ped)? paying|(?:not|isnt) enough|(?:baon|lubog) na'
      )],
      [anyOf(
        '(?:nawalan|wala\\w*|natanggal) ~ (?:trabaho|work)|lost my (?:job|income)|\\w*la(?:y|id) ?off',
        '(?:kulang|hindi kasya|kapos) ~ (?:sahod|sweldo|kita|pera)'
      )],
      [anyOf(
        'u?unahin|pay first|sabay ?sabay ~ due|restructur\\w*|palugit|more time|\\w*hatak\\w*|reposs?ess\\w*',
        '\\w*(?:baon|lubog) ~ utang|drowning'
      )]
    ],
    passing: [
      [anyOf('overdue|od|past due|behind|delayed|default\\w*|extension|late na|short|no (?:money|income|job)|payment plan')],
      [anyOf(
        'dami\\w* ~ (?:utang|olas?|loans?)|too (?:much|many) (?:debts?|loans)|wala\\w* ~ pera|paano ~ \\w*bayaran',
        'unemployed|broke'
      )]
    ]
  },
  'small-loan-caps': {
    telling: [
      [anyOf('interest|\\w*tubo|tanto|patong|penalt\\w*|multa|singil|charges|fees?'), anyRoot(
        'big|laki|taas|sobra|grabe|dako|dami|high|huge|too much|hidden|legal|tama|allowed|max|limit|magkano|%'
      )],
      [/%|percent|porsyento/, anyOf('days?|daily|weeks?|weekly|months?|monthly|araw|linggo|buwan')],
      [anyRoot(
        'k(?:in)?altas|deducted|d(?:um|in)oble|doubled|triple|lumobo|usury',
        '(?:lumalaki|lumaki) (?:ang |yung )?(?:balance|utang)'
      )],
      [anyOf(
        `${SUM} ~ (?:naging|became) ${SUM}|${SUM} lang(?: ang)? (?:nakuha|natanggap|pumasok)`,
        `(?:(?:received|got) only|only (?:received|got)) ${SUM}`
      )]
    ],
    passing: [
      [anyOf('interest|\\w*tubo|penalt\\w*|caps?|\\w*charge[sd]|patong|rates?|doble|(?:service|late) fees?')],
      [anyOf(`${SUM} ~ (?:balik|babayaran|back)`), /hiram|loan|utang|borrow/]
    ]
  },
  'checking-a-lender': {
    telling: [
      [anyRoot(
        'legit|lehitimo|registered|rehistrado|licen[sc]e|lisensy|revoked|accredited|authori[sz]ed|colorum',
        '(?:verify|check) (?:a|the|this) (?:lend|loan)|\\bpermit\\b|katiwalaan|listahan (?:ba )?ng sec|sec list'
      )],
      [anyOf(
        '(?:safe|ok|okay|legal) ba (?:ang|si|sa|yung) \\w+(?: \\w+)?(?= \\?|$)|is ~ (?:safe|trustworthy)|can i trust',
        'naka(?:subok|try)|anyone (?:tried|used)|reviews?|feedback'
      )]
    ],
    passing: [
      [anyOf('ill?egal|registration|safe ba')],
      [anyOf('legal|totoo\\w*|real|safe|maayos|good|trusted'), anyOf('olas?|apps?|lend\\w+|company')]
    ]
  }
}
