// Takes a chat's or a spreadsheet's layout off pasted text, which leaves one plain line for each that was written.
import { tidyText } from '../../text.js'
import { tokenize } from './tokens.js'

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\p{Cc}|\p{Cs}/gu
const CHAT_STAMP = /^(?:\[[^\]]{0,40}\d:\d\d[^\]]{0,40}\]|\d+\/\d+\/\d+, \d+:\d\d(?: ?[ap]m)? -) [^:]{1,40}: /i
const BULLET = /(?:[-–—*•·▪◦‣●○■□▢▫◻◽⬜>+☐☑☒✓✔✅]\ufe0f?|\[[ x✓]?\]|\d\ufe0f?\u20e3|\(?\d{1,3}(?:\.?\)|\.(?!\d))|[a-z][.)] |\p{Extended_Pictographic}\ufe0f?)\s*/iu
const BULLETS = new RegExp(`^(?:${BULLET.source}){1,4}`, 'iu')
const BOLD_OR_ITALIC = /(^| )([*_]{1,2})([^*_\s\d][^*_]{0,120})\2(?=[ :]|$)/g
const RULED_LINE = /^[-–—_=*~`]{3,100}$/
const COMMA_COLUMNS = /^[^,]{0,120}[^\d\s,](?:,(?:[\d./₱]+|[a-z]{1,8})){2,3}$/i
const LEADING_NUMBER = /^(\d{1,3})(?:\.|\)| ?[-–:] ?| )(?!\d\/\d)/
const SHORTEST_NUMBERED_LIST = 4

const cleanLine = line =>
  tidyText(line.replace(/\s/g, ' ').replace(INVISIBLE, '')).replace(CHAT_STAMP, '').replace(BOLD_OR_ITALIC, '$1$3')

/** "Bigas,5,52" is a spreadsheet's row, not 5.52 kilos. */
const spaceColumns = line => (COMMA_COLUMNS.test(line) && /^[^,]+,\d/.test(line) ? line.replace(/,/g, ' ') : line)

const startsWithUnit = text => tokenize(text.slice(0, 20))[0]?.kind === 'U'

/** Lines that count 1, 2, 3… are numbered, with or without a mark, unless those are amounts: "1 kg", "2 lata", "3.5 kg". */
function withoutNumbering (lines) {
  const numbered = lines.map(line => LEADING_NUMBER.exec(line)).filter(Boolean)
  const hasDecimals = numbered.some(({ input }) => /^\d+\.\d/.test(input)) &&
    !numbered.some(({ input }) => /^\d+\.\D/.test(input))
  const isNumbered = numbered.length >= SHORTEST_NUMBERED_LIST && !hasDecimals &&
    numbered.every((match, index) => Number(match[1]) === index + 1 && !startsWithUnit(match.input.slice(match[0].length)))
  return isNumbered ? lines.map(line => line.replace(LEADING_NUMBER, '').trim() || line) : lines
}

export const pastedLines = text =>
  withoutNumbering(text.split(LINE_BREAK).map(cleanLine).filter(line => line !== '' && !RULED_LINE.test(line)))

/** What a line says of its items, without its bullet or column marks. */
export const withoutLayout = line => spaceColumns(line.replace(BULLETS, '') || line)
