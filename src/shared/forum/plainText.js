const INVISIBLE = /[\u0300-\u036f]|[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff]|[\ufe00-\ufe0f]|\u20e3/g
const BEYOND_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g

// Cyrillic and Greek letters, and other full stops, that read as Latin ones.
const FOREIGN = 'аеорсухіјѕкмтοαιν。·'
const LATIN = 'aeopcyxijskmtoaiv..'

// The code point of the "1" in each run of digits that Unicode does not decompose: Arabic, Persian, Devanagari, ❶, ➀, ➊.
const FIRST_DIGITS = [0x661, 0x6f1, 0x967, 0x2776, 0x2780, 0x278a]
const ZEROS = '٠۰०⓿'

function plainFormOf (character) {
  const code = character.codePointAt(0)
  if (code < 0x80) return character
  if (ZEROS.includes(character)) return '0'
  const first = FIRST_DIGITS.find(one => code >= one && code < one + 9)
  if (first) return String(code - first + 1)
  const plain = character.normalize('NFKD').toLowerCase().replace(INVISIBLE, '')
  return plain.length === 1 && FOREIGN.includes(plain) ? LATIN[FOREIGN.indexOf(plain)] : plain
}

/** For each character of the plain text, where its original starts and ends. Invisible ones go with the one before. */
function traceOrigins (text) {
  const origins = []
  let start = 0
  for (const character of text) {
    const { length } = plainFormOf(character)
    const end = start + character.length
    if (length === 0 && origins.length > 0) origins.at(-1).end = end
    for (let index = 0; index < length; index++) origins.push({ start, end })
    start = end
  }
  return origins
}

/**
 * Text as a reader sees it: lower case, with no accents, invisible characters or fancy digits.
 * `spanOf` turns a range of the plain text back into the range of the original that it came from.
 */
export function toPlainText (text) {
  let origins
  function spanOf ({ start, end }) {
    origins ??= traceOrigins(text)
    return { start: origins[start].start, end: origins[end - 1].end }
  }
  return { plain: text.replace(BEYOND_ASCII, plainFormOf).toLowerCase(), spanOf }
}

/** Whether a reader would see nothing at all. */
export const isBlank = text => text.replace(INVISIBLE, '').trim() === ''
