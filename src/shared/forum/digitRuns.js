// Reads plain text as runs of digits, however they are spelt and whatever stands between them.

const byPlace = (lists, valueAt) => lists.flatMap((words, place) => words.split(' ').map(word => [word, String(valueAt(place))]))
const ONES = new Map(byPlace([
  'zero sero ziro siro oh wala zer0', 'one isa uno usa wan 0ne', 'two dalawa dos duha', 'three tatlo tres tulo tri',
  'four apat kwatro kuwatro upat', 'five lima singko payb', 'six anim sais unom siks', 'seven pito siyete syete seben',
  'eight walo otso eyt', 'nine siyam nuwebe nwebe nuybe nueve nayn nin3'
], place => place))
const TEENS = byPlace('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '), place => 10 + place)
const TENS = new Map(byPlace('twenty thirty forty fifty sixty seventy eighty ninety'.split(' '), place => 20 + 10 * place))
const NUMBER_WORDS = new Map([...TEENS, ...TENS, ...ONES])
const REPEATS = new Map([['double', 2], ['doble', 2], ['dalawang', 2], ['triple', 3], ['tatlong', 3]])

const either = words => [...words.keys()].join('|')
const NUMBER_WORD = new RegExp(either(NUMBER_WORDS), 'g')
const ONLY_NUMBER_WORDS = new RegExp(`^(?:${either(NUMBER_WORDS)})+$`)
const BEGINS_WITH_ONES = new RegExp(`^[ -]?(?!zero|oh)(?:${either(ONES)})`)
const TOKEN = /zer0|0ne\b|nin3|\d|[a-z]+/g

const SEPARATOR_WORDS = new Set(['dash', 'dot', 'space', 'tuldok', 'gitling', 'x', 'tapos', 'then'])
const LOOK_ALIKES = { o: '0', l: '1', i: '1', z: '2', s: '5', b: '8' }
const LOOKS_LIKE_DIGITS_ALONE = /^(?:[oli]+|[zsb]{2,4})$/
const LONGEST_SEPARATOR = 8

const MONTH_OR_DAY = '(?:0?[1-9]|[12]\\d|3[01])'
const YEAR = '(?:19|20)\\d\\d'

// Figures that mean something else. Each must stand alone, so that 09-17-00-00-123 is not taken for a date.
const OTHER_FIGURES = new RegExp('(?<!\\d[.,/:]?)(?:' + [
  `${YEAR}[-/.]${MONTH_OR_DAY}[-/.]${MONTH_OR_DAY}(?!-\\d)`,
  `(?<!\\d-)${MONTH_OR_DAY}[-/.]${MONTH_OR_DAY}[-/.](?:${YEAR}|\\d\\d)(?!-\\d)`,
  `${MONTH_OR_DAY}/${MONTH_OR_DAY}`,
  '[012]?\\d:[0-5]\\d',
  '[1-9]\\d?%',
  '[1-9]\\d{0,2}(?:,\\d{3}){1,3}(?:\\.\\d\\d?)?',
  '[1-9]\\d{0,8}\\.\\d\\d',
  '(?<=₱ ?|php ?|\\bp)[1-9]\\d{0,8}'
].join('|') + ')(?![.,/:]?\\d)|(?<=\\d\\d )o(?= \\d\\d)', 'g') // A lone "o" between numbers is Filipino for "or".

const isDigit = character => character >= '0' && character <= '9'

/** The digits of "seventeen" or "zeronine". In "forty two", the "two" takes the place of forty's zero. */
function digitsInWords (letters, offset, plain) {
  return [...letters.matchAll(NUMBER_WORD)].flatMap(({ 0: word, index }) => {
    const start = offset + index
    const end = start + word.length
    const digits = [...NUMBER_WORDS.get(word)]
    if (TENS.has(word) && BEGINS_WITH_ONES.test(plain.slice(end, end + 8))) digits.pop()
    return digits.map(value => ({ value, start, end }))
  })
}

/** The digits in one stretch of letters. Inside a longer word, only look-alikes that touch a real digit count. */
function digitsInLetters (letters, start, plain) {
  const end = start + letters.length
  if (ONES.has(letters)) return [{ value: ONES.get(letters), start, end }]
  if (ONLY_NUMBER_WORDS.test(letters)) return digitsInWords(letters, start, plain)
  if (!isDigit(plain[start - 1]) && !isDigit(plain[end]) && !LOOKS_LIKE_DIGITS_ALONE.test(letters)) return [null]
  const lookAlikeAt = index => ({ value: LOOK_ALIKES[plain[index]], start: index, end: index + 1 })
  const digits = []
  let head = start
  while (head < end && LOOK_ALIKES[plain[head]]) digits.push(lookAlikeAt(head++))
  if (head === end) return digits

  if (!isDigit(plain[start - 1])) digits.length = 0
  digits.push(null)
  if (!isDigit(plain[end])) return digits
  let tail = end
  while (LOOK_ALIKES[plain[tail - 1]]) tail--
  while (tail < end) digits.push(lookAlikeAt(tail++))
  return digits
}

/** Lists of `{ value, start, end, isTyped }`, one for each run. A word, an amount or a date ends a run. */
export function findDigitRuns (plainText) {
  const plain = plainText.replace(OTHER_FIGURES, figure => 'q'.repeat(figure.length))
  const runs = [[]]
  const areApart = (left, right) => plain.slice(left.end, right.start).replace(/\s/g, '').length > LONGEST_SEPARATOR
  const add = digit => {
    const previous = runs.at(-1).at(-1)
    if (previous && (!digit || areApart(previous, digit))) runs.push([])
    if (digit) runs.at(-1).push(digit)
  }
  let times = 1
  for (const { 0: token, index } of plain.matchAll(TOKEN)) {
    if (token.length === 1 && token <= '9') add({ value: token, start: index, end: index + 1, isTyped: true })
    else if (!SEPARATOR_WORDS.has(token) && !REPEATS.has(token)) digitsInLetters(token, index, plain).forEach(add)
    // "triple zero"
    for (; times > 1; times--) add(runs.at(-1).at(-1))
    times = REPEATS.get(token) ?? 1
  }
  return runs
}
