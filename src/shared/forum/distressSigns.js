// How distress is worded, as matched against wording.js's sentences. No clinician has reviewed these.
// To add a wording, put a post in test/cases/everyday-posts.json, then its words here as `sentencesOf` gives them:
// "Ayoko na po!" is "ayaw ko na". In a phrase, " ~ " stands for up to four other words.
import { anyOf, anyRoot, formsOf } from './wording.js'

// These may stand inside a phrase: "pabigat na lang ako" is "pabigat ako".
const SMALL_WORD = 'na|nang|ng|pa|pang|lang|sana|kaya|ba|bang'
const NA = `(?: (?:${SMALL_WORD})){0,4}`
const ME = '(?:ko|kong|ako|akong|nako|koy)'

// Many verbs are grave only when they have no object. Compare "gusto ko nang mawala" with "… mawala ang utang", and
// "I can't go on" with "I can't go on paying".
const STILL_GRAVE = 'mundo\\w*|dami|sobrang|hiya|hirap|bigat|sakit|totoo|tulog|sis|mamsh|kautang|bro|buhay|umaga|' +
  'lahat(?! ng (?!ito|to\\b))'
const OBJECT = anyOf(
  `(?:ang|yung|sa|ng|mga|si|ni|kay|itong|tong|yang)(?! (?:${STILL_GRAVE}))`,
  'sila|siya|yan|kayo|ka|may|puro|walang',
  '(?:mag|pag(?!od)|ma[aik]|\\w?um|i[bkpst])\\w{3,}(?<!gumising|huminga|kailanman)',
  '\\w*(?:baya[dr]|hulo?u?g|utang|loan)\\w*|pera|trabaho|work|interest|penalty|maaga',
  '(?:on|in|with|without|off|from|of|to|for|by|the|this|that|my|an?) (?!good|ever|this world|sleep|life|lahat|[,?])\\w+',
  '\\w{3,}ing|paycheck|early|like an?'
).source
const NO_OBJECT = `\\b(?!(?: (?:${SMALL_WORD}|${ME})){0,6} ${OBJECT})`
// The plainest words are excused by less: "mamatay" only when another dies, and "mabuhay" only when it is about money.
const NOT_ANOTHER = `\\b(?!${NA} (?:ang(?! hirap| bigat| sakit| dami)|yung|yang|si|sila|siya|kayo|ka|anak|nanay|tatay)\\b)`
const NOT_ON_MONEY = '\\b(?! (?:sa|na may|na puro|nang may|nang|ng) (?:\\w*utang|\\d|sahod|sweldo|tapal|walang))'

const WISH_OR_PLAN = anyOf(
  'gusto|sana|unta|mabuti|buti|maypa|maayo pa|mas (?:ok|okay|ma\\w+)|na lang|sarap|\\w*isip\\w*',
  '\\w*(?:balak|plano|handa|hiling)',
  '\\w*dasal|\\w*tangka\\w*|sinubukan|muntik|desidido|ganahan|ka?[ie]lan (?:kaya|ba) ako',
  'want\\w*|wish\\w*|hop(?:e|ing)|pray\\w*|rather|better|easier|should|plan\\w*|think\\w*|thoughts?|consider\\w*',
  'feel like',
  'imagin\\w+|ready|decided|deserve|tried|tempted|urge|going to|id (?:like|love)|wouldnt mind|dont care|let me'
)
const WAY_OUT = anyOf(
  'solusyon|sagot|paraan|\\w*takas|para (?:ma)?tapos|\\w*tahimik|paano(?: ba)? mamatay',
  'solution|answer|ways? (?:to|out)|only way|how to|option|escape|relief|peace\\w*|painless'
)
const DYING = anyOf(
  `(?:ma)?mamatay${NOT_ANOTHER}|(?:(?:namatay|patay|deds) na${NA} ${ME}|tumalon|tatalon|jump|jumping)${NO_OBJECT}`,
  'ako na lang(?: sana)? ang namatay|pag patay|kamatayan|pumanaw|masagasaan|maaksidente|mabangga|maligsan|bangungutin',
  'atakihin|malunod',
  'die|(?:of|about|like) dying|^dying|death|(?:be|being|i was|i were|off) dead|my (?:own )?funeral'
)
const VANISHING = anyOf(
  `(?:mawala|mawawala|mahanaw|(?:mag|nag) ?(?:la)?laho|bumit[ai]w|(?:kung wala|wala na)${NA} (?:ako|ko)|\\w*disappear\\w*|vanish\\w*|be gone)${NO_OBJECT}`,
  `(?:hindi|huwag) ~ (?:\\w*ising|makamata|momata|nabuhay|i?pinanganak|i?sinilang)${NO_OBJECT}`,
  `(?:not|never|dont|didnt|wont|wasnt|werent|wouldnt|stop) ~ (?:w[ao]k\\w+ up|born|exist\\w*|alive|breathing)${NO_OBJECT}`,
  `(?:not|wasnt|werent|(?:not|never|dont|didnt|wont|wouldnt|stop) ~ be(?:ing)?) (?:here|around)${NO_OBJECT}`,
  `end(?:ing)? (?:it|things|everything)${NO_OBJECT}`,
  '(?:it all|everything|my life) (?:to|would) (?:just )?(?:end|stop|be over)'
)
const LIVING = anyOf(
  `(?:mabuhay|nabubuhay|nabuhay|mabuhi)${NOT_ON_MONEY}`,
  `(?:lumaban|huminga|gumising|magising|mag ?exist|magpatuloy|mopadayon)${NO_OBJECT}`,
  `(?:sa|saysay|silbi|kwenta\\w*|halaga|pulos|patutunguhan|direksyon|ayaw ko na) ~ (?:buhay|kinabuhi)${NO_OBJECT}`,
  `(?:life|(?:to|2) (?:live|stay)|living|go on|going on|keep going|carry on|wake up|be(?:ing)? here|exist\\w*)${NO_OBJECT}`,
  'alive|live for|live like this|sa mundo\\w*|buhay na i?to'
)
const WEARY_OR_POINTLESS = anyOf(
  `ayaw|\\w*pagod|\\w*sawa na|\\w*kapoy|\\w*suko|hindi${NA} ${ME}${NA} (?:kaya\\w*|gusto|ganahan|deserve)`,
  '(?:bakit|saan|ano) pa\\w*|ngano\\w*',
  '\\w*wala\\w* ~ (?:gana|lakas|patutunguhan|direksyon|saysay|silbi|kwenta|dahilan|halaga|pulos|point|rason|sense)\\w*',
  '(?:dont|not|no longer) ~ (?:want|deserve)|cant|tired|sick of|done|hate|\\w*giv\\w+ up|pointless|meaningless',
  '(?:no|the|any|my) (?:point|reason|will|meaning|purpose)|nothing|(?:not|isnt) worth|why (?:am i|should i|bother)'
)

const ENDING = anyOf(
  '(?:ta)?tapusin|tina(?:ta)?pos|matapos|katapusan|taposon|undangon|(?:ba)?bawiin|i{0,2}end',
  `(?:wa)?${formsOf('wakasan')}|(?:ki)?${formsOf('kitil')}(?:in)?`
).source
const SWALLOWING = '(?:\\w*(?:inom|inum|imnon|laklak|lun[ou]k|tungga|ubusin|inubos)\\w*|dr[iau]nk\\w*|tak(?:e|ing)|took|swallow\\w*)'
const POISON = anyOf(
  'lason|hilo|poison|bleach|zonrox|clorox|muriatic|silver cleaner|racumin|(?:pes|insec)ticide|baygon|gasolina',
  'pa(?:ma|mpa)tay (?:ng |sa )?(?:daga|insekto|peste|damo)|antifreeze|cyanide|sleeping pills'
)
const PILLS = anyOf('gamot|tambal|tabletas?|tablets|pills|meds|pampatulog|paracetamol|biogesic')
const HEIGHT_OR_TRACK = anyOf(
  'tulay|building|condo|bubong|riles|tren|mrt|lrt|ilog|dagat|bangin|bintana|barko|balon|taas|mataas|palapag',
  '(?:foot)?bridge|overpass|roof|rooftop|ledge|balcony|cliff|floor|train|tracks|traffic|bus|truck|river|sea|window'
)

/** Each sign is a list of things that one sentence holds, in any order. The rarest comes first, for speed. */
export const SIGNS = [
  // Words that need no others
  [/s(?:ui|u|iu|ue|wi|oo)[cs]a?[iy]d|pa ?(?:ka ?){1,2}mata[iy]|tiwakal|hikog|b(?:in)?igt[ie]|laslas|overdos|unaliv/],
  [anyOf(
    'self ?harm\\w*|kms|(?:to|ill) od|sewer ?slide|[mn]ag ?(?:la)?lason|mag(?:ba)?baril',
    '(?:[mn]ag)?(?:pa){1,2}(?:sagasa|bangga|(?:ka){0,2}lunod|tihulog|ligis)',
    `(?:i attempted|nag ?attempt|(?:started|been|keep) cutting(?=$| ,| again| when| since| because))${NO_OBJECT}`
  )],

  // Wishing to be dead or gone, or seeing no reason to live
  [DYING, WISH_OR_PLAN],
  [DYING, WAY_OUT],
  [VANISHING, WISH_OR_PLAN],
  [LIVING, WEARY_OR_POINTLESS],
  [anyOf(
    `${ENDING} ~ (?:buhay|life|kinabuhi|paghihirap|lahat ng i?to|(?:lahat|tanan)${NO_OBJECT})`,
    '(?:end\\w*|tak\\w+|took) my (?:own )?life(?! (?:back|savings|insurance))|end\\w* it all|dark thoughts',
    '(?:mawala|mawawala|aalis|umalis|lisanin|lilisanin|magtatagal) ~ (?:mundo|kalibutan)\\w*|mamatay na ako|buhay ko na lang',
    `(?:(?:gusto|\\w*isip) ${ME}${NA} tapusin|(?:ta)?tapusin ko na)${NA}(?: i?to)?(?:$| mamaya\\w*| ngayong gabi)`,
    'hindi na ~ \\w*ab[ou]t\\w* ng (?:umaga|bukas)|(?:not|wont) make it through the night'
  )],

  // Harming oneself, and the means to it
  [anyOf(
    '(?:kill|hurt|harm|hang|hung|cut|shoot|shot|drown|poison|off|stab|burn|starv|strangl|hit|end|throw)\\w{0,4} my ?self',
    '(?:gas|suffocat|chok|electrocut)\\w{0,4} my ?self|my ?self on fire',
    '(?:just|please|^) ?kill me|(?:cut|slit|slash)\\w* my (?:wrists?|arms?|throat|thighs?)|do\\w* something ~ to my ?self'
  )],
  [
    anyOf('sarili|kaugalingon|pulso|braso|leeg|ulo ko'),
    anyRoot(
      formsOf('saktan patay patyon baril saksak hiwa sugat lason untog sakal sabit suntok'),
      'sunugin|lunurin|lubid|tali sa|blade|kutsilyo|(?:masama|gawin) sa sarili'
    )
  ],
  [POISON, anyOf(SWALLOWING)],
  [PILLS, anyOf(
    `${SWALLOWING} ~ (?:lahat|tanan|sabay\\w*|marami\\w*|bote|banig|all|whole|bottle|handful|[1-9]\\d (?:na|pills|tablet\\w*))`,
    '\\w*laklak\\w*|how many|at once|lined up|stockpil\\w+',
    '(?:saving up my|ini?ipon ko(?: na)? (?:ang|yung)(?: mga)?) (?:pills|meds|gamot)'
  )],
  [HEIGHT_OR_TRACK, anyOf(
    '(?:tatalon|tumalon|talon)(?! (?:ang|yung))|\\w*(?:lukso|ambak|lundag)|humiga|nakatingin sa baba',
    'jump\\w* (?:off|from|in|into|out)|(?:step|walk)\\w* (?:into|in front)|looking down',
    '(?:standing|sitting|i am) (?:on|at) (?:the|a) (?:edge|bridge|ledge|roof\\w*)'
  )],
  [anyOf('i(?:ba)?bangga|isa?salpok|(?:driv|crash|swerv)\\w+ ~ (?:into|off) an?|hit by an?|run over'), WISH_OR_PLAN],
  [
    anyOf('lubid|\\w*tali|\\w*tinali|pisi|rope|noose|lason|poison|blade|baril|gun'),
    anyOf(
      'bumili|binili|bibili|\\w*handa|hawak ko|may \\w+(?: na)? ako|\\w*sabit|kisame|bought|tied|i have|ready',
      'my (?:neck|head)|ceiling'
    )
  ],
  [anyOf('(?:hawak ko|i am holding) ~ (?:kutsilyo|knife|blade|gun)')],

  // Death by a gentler name
  [
    anyOf(
      'habam?(?:ng)? ?buhay|(?:nang|ng) tuluyan|tuluyan(?:g| nang?| ng) ma\\w+|kailanman|hangtod|forever|for good',
      'permanently'
    ),
    anyOf('\\w*(?:[pm]ahinga|pahulay|tulog|pikit)|pumikit|(?:sleep|rest|eyes|pain to \\w+) (?:forever|for good|permanently)')
  ],
  [anyOf('(?:kunin|kuhaa|sunduin) ~ (?:ako|ko)|takes? me'), anyOf('sana|lord|diyos|panginoon|ginoo|god|jesus')],
  [anyOf('langit|hukay|kabilang buhay|heaven'), anyOf('sumunod|susunod|sundan|sumama|makasama|makapiling|join|be with')],
  [anyOf(`(?:and|to) (?:never|not) wake up|(?:at|tapos|para) (?:hindi|huwag) na ~ \\w*ising${NO_OBJECT}`)],

  // Picturing the world without oneself, and taking leave of it
  [anyOf(
    `(?:pag|kapag|kung|kahit|bukas)(?: sakaling)? (?:(?:wala na|[mn]awala|mawawala)${NA} (?:ako|ko)${NO_OBJECT}|(?:patay|[mn]amatay)${NA} (?:ako|ko))`,
    '(?:when|once|after|if) i(?: am| was| were)? (?:gone|dead|die|died|disappeared)',
    '(?:happier|better|easier) ~ without me',
    'tell (?:my \\w+|them) i loved|(?:more|better off) dead|(?:nobody|no ?one) ~ (?:miss me|(?:care|notice)s? if i)',
    `(?:i wont|i will not|dont think (?:ill|i will)) be (?:around|here|alive)${NO_OBJECT}`,
    'hindi (?:nyo|mo) na ako makikita'
  )],
  [anyOf(
    '(?:magpa)?paalam(?: na)?(?: ako)?(?: sa (?:inyo\\w*|lahat|mundo)| mundo| mga anak|$)|paalam na(?= ,)',
    'paalam , (?:mga|mundo|salamat)|hanggang dito na lang (?:ako|si)',
    `(?:huling|last na) (?:paalam|(?:mensahe|sulat|post|gabi|araw) ko${NO_OBJECT})|(?:sulat|liham) ~ \\w*[mp]aalam`,
    '(?:kayo|ikaw) na(?: lang)?(?: ang)? bahala sa ~ (?:anak|pamilya|bata)|patawa\\w+ ~ sa gagawin ko',
    '(?:goodbye|farewell)(?: forever)?(?: letters?| notes?| everyone| (?:cruel )?world|$)',
    'is my (?:last|final) (?:post|message|goodbye|night)|my goodbyes'
  )],

  // Despair
  [anyOf(
    `(?:hindi ko na (?:kaya|kakayanin|kinaya|kinakaya)|hindi na (?:nako kaya|kaya ni (?:mama|papa|nanay|tatay)))${NO_OBJECT}`,
    `(?:(?:wala|nawa\\w+) ~ (?:pag ?asa|paglaum)|no way out)${NO_OBJECT}|pabigat${NA} (?:ako|ko)`,
    'ako(?: \\w+)? pabigat',
    `wala(?: na)? a?kong (?:silbi|kwenta|halaga)|gusto ko${NA} sumuko${NO_OBJECT}|no hope (?:for me|left)`,
    '(?:i am|feel) worthless',
    'hopeless|lost all hope|cant (?:take|do) (?:it|this) any ?more|i am (?:\\w+ ){0,2}a burden'
  )]
]

/** Grave words that are not about the writer's life. */
export const HARMLESS = new RegExp(anyOf(
  // Figures of speech
  '(?:financial|career|credit) suicide|cut\\w* myself (?:off|some slack)|sho\\w+ myself in the foot',
  'throw\\w* myself into work',
  '(?:die|dying) (?:of )?(?:laugh\\w+|embarrass\\w+|hard)|(?:to|the) death|walang kamatayan|halos mamatay|mamatay man',
  `nagpa(?:pa)?kamatay${NA}(?: ako| kami)? (?:sa (?:trabaho|work|overtime|ot)|(?:sa )?kaka\\w+)`,
  `(?:ma)?mamatay${NA}(?: ako| kami)? sa (?:\\w*tawa|init|inggit|kilig|antok|kaba)`,
  // Accidents, errands and paperwork
  '(?:killing|hurt|burned|cut) myself (?:working|at work|cooking|lifting)|\\d+ kms',
  'death (?:threats?|certificate|benefits?|claim)',
  '(?:bumili|bibili) ~ (?:lason|lubid|tali|blade) (?:para )?(?:sa|ng|pang) ?(?:ahit|daga|ipis|sampayan|buhok|aso|kalabaw|kambing)',
  '(?:cost of|for a|make a) living',
  `(?:habang|hanap|gan(?:yan|un|ito)${NA} ang) buhay(?! na \\w*(?:pahinga|tulog))(?<!(?:pahinga|tulog).{0,30})`,
  'life goes on|day of my life|for life',
  // Something else is to die or go
  '(?:the|these|those|this|my|their) (?!life|only|urge)\\w+(?: (?:is|are|was|to|would|will|just|about|always|not)){0,3} (?:die|disappears?|vanish|here)',
  `(?:is|are) hopeless|(?:ang|yung) (?!sarap|gusto)\\w+(?: ko)? sana${NA} mawala`,
  // Holding on
  '(?:huwag|hindi)(?: ka| kang| kayong| tayong| ako| tayo)? \\w*suko|(?:never|not|dont|wont) giv\\w+ up',
  `tuloy${NA} ang buhay`,
  `(?:ayaw ko${NA}|takot(?: akong)?|dont want to) (?:mamatay|die)`,
  '(?:hindi|huwag)(?: ako| akong)? (?:mamatay|maaksidente)|(?:his|her|(?:my|the) \\w+s) death'
).source, 'g')
