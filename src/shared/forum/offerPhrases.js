// The phrases by which offers.js knows an offer, in Filipino and English. They are matched against one sentence in
// lower case, with hyphens closed up and all other marks turned into spaces. Every gap in a phrase is bounded.

/** Any of the phrases, as whole words. In a phrase, "~" stands for up to five other words. */
const anyOf = (...phrases) => new RegExp(`\\b(?:${phrases.join('|').replaceAll(' ~ ', '(?: \\S+){0,5}? ')})\\b`)

const PO = '(?: (?:po|na|rin|din|naman|lang|nga|pa|talaga)){0,3}'
const WE = '(?:ako|kami|akong|kaming)'
const YOUR = '(?:mo|nyo|niyo|ninyo)'
const UNDENIED = `(?<!\\b(?:hindi|di|dati|noon|kung|kapag)${PO} )`
const LEND = '(?:ma|maka|makaka|makapag|mag)?(?:pa){1,2}(?:u?utang|(?:hi)?hiram|loan)(?:in|an)?'
const LENDS = '(?:(?:nag|mag|nakakapag)papa ?(?:utang|hiram|loan)|naglelend)'
const BORROW = '(?:umutang|mangutang|humiram|manghiram|makautang|makahiram|mag ?loan|maka ?loan)'
const LOAN = '(?:loans?|pautang|pautangan|paloan|pahiram|sangla|lending|cash ?advance|financing)'
const FEE = '(?:fee|bayad|deposit|insurance|singil|charge)'
const TRADER = '(?:lender|financi?er|investor|agent|ahente|broker|hacker|fixer|loan officer)'
const TITLE = '(?:mr|mrs|ms|miss|sir|maam|ma am|mam|madam|atty|dr|coach)'
const OTHER_APP = '(?:telegram|tg|viber|whatsapp|messenger|fb|facebook|instagram|ig|tiktok)'
const CREDIT_LINE = '(?:limit|g ?loan|g ?credit|g ?gives|s ?loan|\\w*pay ?later|spay|(?:maya )?credits?|credit card)'
const SUM = '(?:p|php)? ?\\d[\\d ]{0,9}k?(?: pesos)?'
const ERASE = '(?:[a-z]{0,9}(?:bura|tanggal|linis|ayus|ayos|alis|patigil|pahinto|wala)[a-z]{0,4}(?<!\\b(?:wala|walang|maayos))|' +
  '(?:i|ma|ipa|mag|na)?(?:delete|erase|clear|clean|remove|wipe|fix|repair|hack|unban|cancel|stop|settle)(?:d|ed)?)'
const RECORD = '(?:records?|utang|loans?|debts?|data|contacts?|number|pangalan|name|blacklist|credit|score|cic|cmap|olas?|' +
  'harassment|accounts?|balances?|collectors?|calls|tawag|penalt(?:y|ies))'

/** Enough by itself: the writer offers to lend, to find a lender or to fix a record, or asks for a fee first. */
export const OFFER = anyOf(
  `${LEND}${PO} (?:kita|(?:ko|namin)${PO} (?:kayo|ikaw)|ka namin)`,
  `(?:kita|kitang|kayong|kang) ${LEND}(?<=in|an)`,
  `${UNDENIED}${LENDS}${PO} ${WE}(?! ~ (?:dati|noon|kapatid|kaibigan|pinsan|kapitbahay|hulugan|payment|settlement))`,
  `${UNDENIED}(?:ako|kami)(?: ay| y|y) (?:${LENDS}|(?:\\w+ ){0,2}${TRADER})`,
  `${UNDENIED}(?:pwede|puwede|kaya|willing|handa)${PO} (?:${WE}|ko|kong|namin|naming) (?:mag|i)pa ?(?:utang|hiram|loan)`,
  `(?:ka|kayo|kang|kayong)${PO} ${BORROW}${PO} (?:sa akin|sakin|sa amin|samin)`,
  `${BORROW}${PO} (?:ka|kayo)${PO} (?:sa akin|sakin|sa amin|samin)`,
  `(?:sa akin|sakin|sa amin|samin)${PO} (?:ka|kayo)${PO} ${BORROW}`,
  `(?:may|meron|mayroon)${PO} (?:(?:alam|kilala|kakilala)${PO} ${WE}|${WE} (?:alam|kilala|kakilala)\\w*) ~ ` +
    `(?:${LENDS}|lender|lending|mauutangan|mahihiraman|fixer|hacker|${ERASE} ~ ${RECORD})` +
    '(?! ~ (?:nang\\w*|nanan?akot|\\w*harass\\w*|scam\\w*|iwas\\w*))',
  '(?:i|we)(?: can| could| will| ll| am willing to| also)? (?:lend|loan)(?= (?:you|u|money|cash|up|to|any\\w*|\\d+k?)\\b)',
  `(?:i|we)(?: can| will| am| are| m| re| also)? (?:offer|offering|provide|give you|give out|approve|release) ~ ${LOAN}`,
  `(?:i|we) (?:can|will|ll) (?:get|find) you ~ (?:${LOAN}|approved)`,
  'i know (?:of )?an? (?:legit\\w*|private|good|trusted|reliable) (?:\\w+ )?(?:lender|hacker|fixer)',
  `nag ?o?offer${PO} ${WE} ng ${LOAN}`, 'borrow from (?:me|us)',
  `open${PO}(?: ${WE})? (?:for|sa|ang) ${LOAN}`,
  `${UNDENIED}(?:kaya|pwede|puwede)${PO} (?:ko|kong|namin|naming) ~ ${ERASE} ~ ${RECORD}${PO} ${YOUR}`,
  `${ERASE}${PO} (?:ko|namin) ~ ${RECORD}${PO} ${YOUR}`,
  `(?:i|we|our \\w+)(?: can| will| ll)?(?: help(?: you)?(?: to)?)? ${ERASE} (?:all )?(?:your|ur) ~ ${RECORD}`,
  `(?:i|we) (?:can|will|ll) (?:get|have|make) (?:all )?(?:your|ur) ~ (?:${ERASE}|disappear|go away)`,
  `(?:nagbubura|nagtatanggal|naglilinis|nag ?aayos|nag ?dedelete)${PO} ${WE} ng ~ ${RECORD}`,
  `(?<!\\b(?:huwag|wag|hindi|di|bago) ~ )(?:mag ?)?(?:padala|send|deposit|hulog|bayad|gcash|cash in)${PO} (?:ka|kayo|mo)${PO} ` +
    '(?:muna|lang) ~ (?:(?<!late |annual )fee|deposit|insurance|(?:ma|i)? ?release)',
  `(?:^|just |simply )(?:send|pay) (?:me|us) (?:${SUM}|an? ~ fee|the ~ fee|first)`,
  `(?:^|just |simply )(?:send|pay) ~ ${FEE} ~ (?:your loan|release\\w*|approv\\w*|receive|get)`
)

/** Asks the reader to get in touch in private. "8 pm" is a time. */
export const INVITATION = anyOf(
  `(?<!\\d |my )(?:pa|mag|i)?(?:pm|dm|inbox)(?:${PO} (?:${YOUR}|me|us|ka|kayo|ako|lang|na|po|for|if|kung|sa|is the key|now)|$)`,
  `(?:pa|i)?(?:chat|message|msg|text|txt|contact|kontakin|tawagan|add)${PO} (?:${YOUR}${PO} (?:ako|kami|ko)|(?:(?:na )?lang(?! (?:po )?(?:sila|siya|nang|ng))|na$))`,
  '(?:^|(?:just|pls|please|kindly|so|cash|loans?|lender|interested) )(?:chat|message|msg|text|contact|call) (?:me|us)',
  '(?:send|drop) (?:me|us) an? (?:pm|dm|message)',
  'comment (?:lang|how|interested|below)', `usap${PO} tayo`, '(?:reach out to|reach|get in touch with) (?:me|us)', 'hit me up',
  `(?:sabihan|lapitan|hanapin)${PO} ${YOUR}${PO} (?:ako|kami)`, `(?:lapit|lumapit)${PO}(?: ka| kayo)?${PO} (?:sa akin|sakin|sa amin|samin)`,
  // A scammer also poses as a happy customer, and sends the reader to someone else or to another app.
  `(?:^|just |please |kindly )(?:contact|message|chat|text|look for|reach out to) ${TITLE}`,
  `(?:hanapin|kontakin|lapitan|i?(?:search|message|chat|pm|add))${PO} ${YOUR}${PO} (?:si|(?:siya|sya|ako|kami) sa ${OTHER_APP})`,
  `(?:^|just |please |can )(?:find|search|add|message|contact|reach) (?:me|us|him|her) (?:on|via|at) ${OTHER_APP}`,
  `(?:sali|join)${PO}(?: ka| kayo)?${PO}(?: sa (?:\\w+ ){1,2}(?:namin|ko)| our| my)`
)

/** The writer speaks as someone with a thing to sell. */
export const SELLER = anyOf(
  `(?:mag ?)?(?:apply|avail|inquire|register|sign up|download)${PO} (?:ka|kayo|na|po|now|here|dito|today|sa amin)(?! (?:ako|kami))(?! (?:ng|sa) (?:trabaho|work))`,
  '(?:gamitin|use) ~ (?:(?:referral|promo|invite) code|code ko|my code)',
  `${TRADER}${PO} (?:ako|kami|here)`, `(?:i m|im|i am|we are|we re) an? (?:\\w+ ){0,2}${TRADER}`,
  `(?:may|meron)${PO} (?:(?:pautang|paloan)${PO} ${WE}|${WE} (?:pautang|paloan)|kami$|kami(?= approv))`,
  `we (?:approve|release|process|buy|accept)|(?:^offering|^offer) ${LOAN}|${LOAN} (?:offers?|assistance|(?:is |are )?available)`,
  `(?:kailangan|need|gusto)${PO} ${YOUR}(?:ng)?${PO}(?: ba| bang)?(?: ng)? (?:cash|pera|${LOAN}|${BORROW}|${ERASE})`,
  `(?:^|you )(?:need|want|looking for) (?:an? |some |extra |quick |fast ){0,2}(?:cash|money|funds|${LOAN}|\\d+k)(?! ~ (?:i|my))`,
  `(?:sino|sinong|sa)(?: po| ang| may| mga){0,3} (?:gusto|gustong|kailangan|nangangailangan|need|interested|interesado)(?: ng)?(?: (?:cash|pera|${LOAN}|${BORROW})|$)`,
  `(?:kaya|pwede|puwede)${PO} (?:ko|kong|namin|naming) ${ERASE} ~ ${RECORD}(?!${PO} (?:ko|namin))`,
  `\\w*tulungan${PO} (?:kita|kitang|ko kayo|ka namin) ~ (?:${ERASE}|\\w*approve\\w*|${BORROW})`,
  `(?:makukuha|matatanggap) ${YOUR}${PO} (?:agad )?ang ${SUM}`
)

/** The writer will do something for the reader, or knows who will, as a kind member may too. */
export const SERVICE = anyOf(
  `kita|kitang|ko kayo|(?:ka|kayo) naming?|(?<!^)(?:sa amin|samin)|para sa (?:inyo|iyo)|(?:ako|kami)${PO}(?: ang)? bahala`,
  `(?:${ERASE}|\\w*(?:release|process|approve|convert|activate|pataas|padala|bigay|asikaso|asikasuhin|lakarin|gawan))${PO} (?:ko|namin)` +
    '(?<!\\b(?:na|[bt]?in|nil|p?in|ibin|ipin)\\w+ ko)',
  `(?:may|meron|mayroon)${PO} (?:(?:alam|kilala|kakilala|kaibigan|serbisyo|service|offer|paraan)${PO} ${WE}|${WE} (?:alam|kilala|kakilala|serbisyo|offer))`,
  `(?:tumatanggap|nagbibigay|tumutulong|nag ?aasikaso|nag ?a?alok|nag ?p?r?o?process)${PO} (?:kami|kaming)`,
  `(?:kaya|pwede|puwede)${PO} (?:(?:ko|kong|namin) ~ ${YOUR}|naming)`,
  `(?:makukuha|matatanggap|mabubura|mawawala|matatanggal|titigil|marerelease)${PO} ~ ${YOUR}`,
  '(?:i|we)(?: can| will| ll| could) ~ (?:you|your|u)', 'we (?:give|help|have|handle|fix|remove|erase|delete)',
  'our (?:company|team|office|agents?|services?)'
)

/** A price is named, or the reader is told to hand over a sum. */
export const PAYMENT = anyOf(
  `(?:mag ?)?(?:padala|send|deposit|hulog|bayad|gcash)${PO} (?:ka|kayo|mo)${PO}(?: muna)?(?: ng)? ${SUM}`,
  `(?:^|just |mong |you )(?:magsend|magpadala|magdeposit|magbayad|send|pay)(?: ng)? ${SUM}`,
  `${SUM} (?:po )?(?:lang |only )?(?:po )?(?:ang |na |ng |for the |for )?(?:\\w+ )?(?:fee|bayad(?! ko)|singil ko)`,
  '(?:small|maliit na|konting|kaunting|murang|may|for an?|with an?) (?:\\w+ )?(?:fee|bayad)(?! (?:ko|ako))',
  `(?:^|just |only )for (?:only |just )?${SUM}`, 'mura lang', `sa halagang ${SUM}`,
  `(?:fee|insurance|deposit) (?:is|of|na|ay)(?: only| just)? ${SUM}`
)

/** What is on sale. A borrower's own "loan ko" or "my loan" is not. */
export const GOODS = anyOf(
  `(?<!(?:my|our|your|aking) )${LOAN}(?! (?:ko|namin|apps?|naman|${YOUR}))`, LENDS, BORROW, 'lender|financi?er|paluwagan|mauutangan|mahihiraman|fixer|hacker|get approved|maapprove',
  '(?:need|kailangan|gusto|want|get) ~ (?:cash|pera|money|funds)',
  `${ERASE} ~ ${RECORD}`,
  `(?:\\w*convert|\\w*activat\\w+|\\w*pataas\\w*|increase|unlock|cash ?out) ~ ${CREDIT_LINE}`,
  `${CREDIT_LINE} (?:activation|increase|conversion|to cash|cash ?out)`,
  `your ${RECORD} (?:${ERASE}|cancelled|gone)`, '(?:tanggal|burado) lahat', '(?:credit|record|debt|data) (?:repair|deletion|removal|cleaning|clearing|consolidation)'
)

/** The promises of an advertisement, each counted once. */
export const PITCHES = [
  anyOf(
    '(?:approved?|approval|released?|cash ?out) (?:agad|kaagad|in \\d+|within \\d+|na agad)',
    '(?:guaranteed|sure|siguradong|instant|fast|easy|quick|same day|100%?|mabilis(?: ang| na)?) (?:approv\\w+|release|loans?|cash)'
  ),
  anyOf('(?:no|walang|without) (?:collateral|kolateral|requirements?|ci|credit check|co ?maker|payslip|rejection)', 'id lang'),
  anyOf('(?:low|mababa(?:ng| ang| lang)?|zero|0%?|walang|no) (?:interest|interes|tubo)', '\\d% (?:lang|only)'),
  anyOf(
    '(?:kahit|even) ~ (?:bad record|blacklisted|bad credit|overdue|unemployed|walang trabaho)', 'bad credit (?:ok|okay|welcome|accepted)'
  ),
  anyOf('area (?:only|lang)', 'nationwide', 'slots?', 'first come', 'promo', 'limited time'),
  anyOf('(?:daily|weekly|monthly|flexible) (?:hulog|payments?|terms?)', 'payable (?:in|within)', '(?:months?|days) to pay'),
  // A testimonial
  anyOf(`${SUM} (?:ang |agad )?(?:nakuha|natanggap) ko`, `(?:gave me|lent me|i got) (?:my |a )?${SUM}`, '(?:tumulong|nakatulong) (?:sa akin|sakin)'),
  anyOf(
    `lang (?:ang |na )?(?:\\w+ )?${FEE}`, `${FEE} (?:ka )?(?:lang|only|applies)`, `(?:small|maliit na|konting|murang|may|for a) (?:\\w+ )?${FEE}`,
    `only ${SUM}`, `${SUM} (?:lang|only)(?! (?:ang|po ang|kada|a|per) (?!bayad))`, `${SUM} ang singil`
  ),
  anyOf('(?:up to|hanggang) (?:p|php)? ?\\d+k', '\\d+k (?:to |hanggang )?\\d+k'),
  anyOf('(?:100%?|proven) legit', 'legit (?:ito|to|kami|ako|lender|lending|loan)')
]

/** The sentence passes on what someone else said or might say. */
export const HEARSAY = anyOf(
  'daw|raw|\\w*sabi\\w*|kesyo|inalok|inaalok|inalukan|nag ?a?alok sa|nag\\w{0,3} ?(?:text|txt|chat|message|pm|dm|offer) sa(?:kin)?|nakatanggap|\\w*tanong (?:nila|niya)|(?:hindi|di) (?:po )?totoo',
  '(?:kapag|pag|kung) may (?:nag|mag)\\w*', '(?:huwag|wag) ~ (?:maniwala|maniniwala|magtiwala|patulan|papatol|pumatol|pansinin)',
  'said|says?|saying|keeps? (?:texting|sending|offering)|told|tells?|claims?|claiming|claimed|offered|promised|texted|messaged|wrote|received',
  '(?:if|when) (?:someone|somebody|they)', '(?:never|dont|don t|do not) (?:trust|believe|fall)'
)

export const WARNING = anyOf(
  '(?<!\\b(?:hindi|di|not|no|walang|never)(?: (?:po|ito|to|ako|kami|a)){0,3} )\\w*scam\\w*',
  'huwag|wag|ingat|mag ?ingat|iwas\\w*|umiwas|modus|(?:man|na|nan|nag|pan)?(?:lo|ni|li){0,2}loko|budol|nabudol|peke|babala',
  'beware|warning|avoid|careful|fake|fraud|red flag|never|dont|don t|do not'
)

/** Asks for advice or for a loan. "Need cash?" is a seller's question, and is not among these. */
export const ASKING = anyOf(
  '(?:legit|legal|totoo|safe|ok|okay|tama|normal|pwede|puwede|dapat|scam)(?: po| lang| kaya){0,3} (?:ba|bang|kaya)',
  '(?:may|meron)(?: po)? (?:ba|bang|alam (?:po )?ba|alam (?:po )?kayo\\w*|naka\\w+)', 'paano|pano|saan|san|bakit|ano|anong',
  'sino(?:ng)?(?! ~ (?:gusto|gustong|need|kailangan|nangangailangan|interesado|interested))',
  '(?:is|are) (?:this|it|that|they|these)', 'should i|can i|how (?:do|can)|where|(?:has|does|did) anyone|anyone (?:know|tried)',
  '(?:kailangan|need|gusto) (?:ko|kong)|i need|i want'
)

/** Tells what happened to the writer, unless it also speaks to the reader. */
export const OWN_STORY = anyOf('ako|ko|akin|sakin|sila|nila|siya|niya|i|my|they|their')
export const TO_THE_READER = anyOf(`${YOUR}|ka|kayo|kita|kitang|you|your`)

/** A sum in such a sentence was asked of the writer, not by them. */
export const CHARGED_BY_OTHERS = anyOf('sila|nila|siya|niya|they|charged|\\w*kinaltas\\w*|siningil|hiningan|nagbayad|binayaran|paid')

/** Members rightly send each other to these. */
export const PUBLIC_LENDER = anyOf('sss|gsis|pag ?ibig|dswd|owwa|landbank|bangko|bank|coop|cooperative|kooperatiba')
