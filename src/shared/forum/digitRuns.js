// Reads plain text as runs of digits, however they are spelt and whatever stands between them.

const DIGIT_WORDS = new Map([
  'zero sero oh', 'one isa uno', 'two dalawa dos', 'three tatlo tres', 'four apat kwatro', 'five lima singko',
  'six anim sais', 'seven pito siyete syete', 'eight walo otso', 'nine siyam nuwebe nwebe'
].flatMap((words, digit) => words.split(' ').map(word => [word, String(digit)])))

const SEPARATOR_WORDS = new Set(['dash', 'dot', 'space', 'tuldok', 'gitling', 'x', 'tapos', 'then'])
const LOOK_ALIKES = { o: '0', l: '1', i: '1' }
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

/** The digits in one stretch of letters. Inside a longer word, only look-alikes that touch a real digit count. */
function digitsInLetters (letters, start, plain) {
  const end = start + letters.length
  if (DIGIT_WORDS.has(letters)) return [{ value: DIGIT_WORDS.get(letters), start, end }]
  const lookAlikeAt = index => ({ value: LOOK_ALIKES[plain[index]], start: index, end: index + 1 })
  const digits = []
  let head = start
  while (head < end && LOOK_ALIKES[plain[head]]) digits.push(lookAlikeAt(head++))
  if (head === end) return digits

  if (!/\d/.test(plain.charAt(start - 1))) digits.length = 0
  digits.push(null)
  if (!/\d/.test(plain.charAt(end))) return digits
  let tail = end
  while (LOOK_ALIKES[plain[tail - 1]]) tail--
  while (tail < end) digits.push(lookAlikeAt(tail++))
  return digits
}

/** Lists of `{ value, start, end, isTyped }`, one for each run. A word, an amount or a date ends a run. */
export function findDigitRuns (plainText) {
  const plain = plainText.replace(OTHER_FIGURES, figure => 'z'.repeat(figure.length))
  const runs = [[]]
  const areApart = (left, right) => plain.slice(left.end, right.start).replace(/\s/g, '').length > LONGEST_SEPARATOR
  const add = digit => {
    const previous = runs.at(-1).at(-1)
    if (previous && (!digit || areApart(previous, digit))) runs.push([])
    if (digit) runs.at(-1).push(digit)
  }
  for (const { 0: token, index } of plain.matchAll(/\d|[a-z]+/g)) {
    if (token <= '9') add({ value: token, start: index, end: index + 1, isTyped: true })
    else if (!SEPARATOR_WORDS.has(token)) digitsInLetters(token, index, plain).forEach(add)
  }
  return runs
}
