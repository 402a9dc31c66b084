// Numbers as they are said. Counts are said in Tagalog or English, and prices mostly in Spanish.
const COUNTS = {
  '1/2': 'kalahati kalahating half medya',
  '1/4': 'quarter sangkapat',
  1: 'isa isang one',
  2: 'dalawa dalawang two dos',
  3: 'tatlo tatlong three tres',
  4: 'apat four kwatro kuwatro',
  5: 'lima limang five',
  6: 'anim six sais',
  7: 'pito pitong seven syete siyete',
  8: 'walo walong eight otso',
  9: 'siyam nine nuwebe nwebe',
  10: 'sampu sampung ten',
  11: 'labingisa labingisang eleven onse',
  12: 'labindalawa labindalawang labingdalawa labingdalawang dose twelve',
  13: 'labintatlo labintatlong labingtatlo trese',
  14: 'labingapat katorse',
  15: 'labinlima labinlimang labinglima labinglimang fifteen',
  16: 'labinganim',
  17: 'labimpito labimpitong',
  18: 'labingwalo labingwalong',
  19: 'labinsiyam',
  20: 'dalawampu dalawampung twenty',
  30: 'tatlumpu tatlumpung thirty',
  40: 'apatnapu apatnapung forty',
  50: 'limampu limampung fifty',
  60: 'animnapu animnapung sixty',
  70: 'pitumpu pitumpung seventy',
  80: 'walumpu walumpung eighty',
  90: 'siyamnapu siyamnapung ninety'
}
const PESOS = {
  5: 'singko',
  10: 'dyes diyes dyis',
  15: 'kinse',
  20: 'bente beinte baynte',
  25: 'bentesingko',
  30: 'trenta treynta',
  40: 'kwarenta kuwarenta',
  50: 'singkwenta singkuwenta',
  60: 'sisenta sesenta',
  70: 'sitenta setenta',
  80: 'otsenta',
  90: 'nobenta',
  100: 'siyento syento sandaan sandaang isandaan isandaang',
  500: 'kinyentos',
  1000: 'sanlibo sanlibong'
}
const MULTIPLIERS = { 100: 'daan daang raan raang siyentos syentos hundred', 1000: 'libo libong thousand' }

export const meaningsOf = (table, meaningOf) =>
  Object.entries(table).flatMap(([key, words]) => words.split(' ').map(word => [word, meaningOf(key)]))

export const NUMBER_MEANINGS = [
  ...meaningsOf(COUNTS, digits => ({ kind: 'N', digits, spoken: true })),
  ...meaningsOf(PESOS, digits => ({ kind: 'M', digits, spoken: true })),
  ...meaningsOf(MULTIPLIERS, factor => ({ factor: Number(factor) }))
]

const NUMBER_WORDS = new Set(NUMBER_MEANINGS.map(([word]) => word))

/** "Tigsampu" and "tigsasampu" are both "tig sampu". */
function withTigApart (word, rest) {
  const number = [rest, rest.replace(/^(..?)\1/, '$1')].find(form => NUMBER_WORDS.has(form.toLowerCase()))
  return number ? `tig ${number}` : word
}

/** Respells spoken numbers so that each is a word of its own: "dalawampu't lima", "trenta y singko", "isat kalahati". */
export const withPlainNumbers = text => text
  .replace(/(mpu|napu)['’]?t /gi, '$1 ')
  .replace(/(nta|nte) y /gi, '$1 ')
  .replace(/([dr]aan)['’]t /gi, '$1 ')
  .replace(/\b(isa|dalawa|tatlo|lima|kilo)t(?= kalahati)/gi, '$1 at')
  .replace(/\btig-?(?:pi)?piso\b/gi, 'tig ₱1')
  .replace(/\btig-?([a-z]+)/gi, withTigApart)

/** The number that two spoken neighbours make, if they do: "dalawang daan", "bente singko", "siyento bente". */
export function spokenTogether (left, right) {
  const first = Number(left.digits)
  if (right.factor && left.kind === 'N' && first < 10) {
    return { kind: 'M', digits: String(first * right.factor), spoken: true }
  }
  if (!left.spoken || !right.spoken || right.kind === 'E') return undefined
  const second = Number(right.digits)
  const addsUp = (first >= 20 && first % 10 === 0 && second < 10) || (first % 100 === 0 && second < 100)
  return addsUp ? { kind: left.kind, digits: String(first + second), spoken: true } : undefined
}
