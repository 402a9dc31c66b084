// Reads a list pasted from a chat or a note. No line is lost: each is an item, or is named as a heading.
import { findProblems } from '../../records/fields.js'
import { nameKey } from '../../text.js'
import { findAlike, findKnown } from '../catalog.js'
import { CATEGORIES, CATEGORY_LABELS } from '../categories.js'
import { LONGEST_NAME, groceryLineSchema } from '../records.js'
import { isTitleOrTotal, readWrittenItem } from '../sharedList.js'
import { isDaily } from '../units.js'
import { pastedLines, withoutLayout } from './pastedLines.js'
import { plainReading, readLine } from './readLine.js'

const MOST_ITEMS = 500
const LONGEST_PASTE = 50_000

const SEPARATOR = /(;\s*|,(?!\d)\s*|\s(?:at|and|saka|tsaka|&)\s(?![\d₱]+(?:\.\d+)?$))/i
// Whole words where it can. Half a name's length, since an emoji takes two places.
const NAME_SIZED_PARTS = new RegExp(`\\S.{0,${LONGEST_NAME / 2 - 1}}(?= |$)|\\S{1,${LONGEST_NAME / 2}}`, 'gu')
const LONGEST_WRITTEN_LINE = 300
const LONGEST_RUN_OF_ITEMS = 3000

const CATEGORY_BY_LABEL = new Map(CATEGORIES.map(category => [nameKey(CATEGORY_LABELS[category]), category]))
const FOOD_AISLES = ['pagkain', 'ulam', 'gulay', 'prutas', 'karne', 'isda', 'delata', 'inumin', 'rekado', 'vegetables', 'fruits', 'meat', 'drinks']
const HEADINGS = new Map([
  ...CATEGORY_BY_LABEL,
  ...FOOD_AISLES.map(aisle => [aisle, 'food']),
  ['gamitsabahay', 'household'], ['toiletries', 'personal_care'], ['baby', 'baby_kids']
])

const COLUMN_TITLES = /^(?:items?|name)(?:[ ,;|]+(?:qty|quantity|unit|price|presyo|amount|total)){1,5}$/i
// These add up or cap the other lines, and as items would count the list twice.
const SUM = /^(?:sub[ -]?total|grand total|kabuuan|lahat|budget)[ :=-]*(?:₱|php|p)? ?[\d,.]+$/i

/** The category that a heading names. Without a colon, "baon" is an item, and so is any word typed alone. */
function categoryNamedBy (line, isPaste, memory) {
  if (line.endsWith(':')) return HEADINGS.get(nameKey(line.slice(0, -1)))
  return isPaste && !findKnown(line, memory) ? CATEGORY_BY_LABEL.get(nameKey(line)) : undefined
}

/** "bigas, itlog at mantika" is three items; "gatas, yung maliit" and "bigas, 2 kg" are one. */
function splitItems (line, context) {
  if (line.length > LONGEST_RUN_OF_ITEMS || findKnown(line, context.memory)) return [line]
  const [first, ...rest] = line.split(SEPARATOR)
  const items = [first]
  for (let index = 0; index < rest.length; index += 2) {
    const [separator, piece] = rest.slice(index, index + 2)
    const [{ item, problem }] = readPiece(piece, context)
    const inPlainList = rest.length > 2 && !problem && !/^(?:yung|ung|iyong|kung|basta)\b/i.test(piece)
    if (inPlainList || (!problem && findAlike(item.name, context.memory))) items.push(piece)
    else items[items.length - 1] += separator + piece
  }
  const named = items.filter(item => item.trim() !== '')
  return named.length > 0 ? named : [line]
}

function readPiece (piece, context) {
  if (piece.length <= LONGEST_NAME) return [readLine(piece, context)]
  return piece.match(NAME_SIZED_PARTS).map(part => plainReading(part.trim(), 'It is too long for one item.', context.memory))
}

/** A heading files what follows it, but an amount by the day is baon wherever it stands. */
const filed = (item, category) => (item && category && !isDaily(item) ? { ...item, category } : item)

function readItems (line, category, context) {
  const written = line.length <= LONGEST_WRITTEN_LINE ? readWrittenItem(line) : undefined
  const item = written && { ...written, category: category ?? findAlike(written.name, context.memory)?.category ?? 'food' }
  if (item && !findProblems(groceryLineSchema, item)) return [{ item }]
  return splitItems(withoutLayout(line), context)
    .flatMap(piece => readPiece(piece, context))
    .map(({ item, other, problem }) => ({ item: filed(item, category), other: filed(other, category), problem }))
}

/** `{ readings, headings }`, a reading being what `readLine` gives; or `{ problem }` for a paste past the limits. */
export function readList (text, context) {
  if (text.length > LONGEST_PASTE) return { problem: 'That is too much text for one list. Paste it in parts.' }

  const readings = []
  const headings = []
  let category
  const lines = pastedLines(text)
  const isPaste = lines.length > 1
  for (const line of lines) {
    const heading = categoryNamedBy(line, isPaste, context.memory)
    if (heading || line.endsWith(':')) category = heading
    if (heading || (isPaste && (isTitleOrTotal(line) || COLUMN_TITLES.test(line) || SUM.test(line)))) {
      headings.push(line)
      continue
    }
    readings.push(...readItems(line, category, context))
    if (readings.length > MOST_ITEMS) return { problem: `A paste can hold up to ${MOST_ITEMS} items. Paste it in parts.` }
  }
  return { readings, headings }
}
