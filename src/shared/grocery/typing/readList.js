// Reads a list pasted from a chat or a note. No line is lost: each is an item, or is named as a heading.
import { findProblems } from '../../records/fields.js'
import { nameKey } from '../../text.js'
import { findAlike, findKnown } from '../catalog.js'
import { CATEGORIES, CATEGORY_LABELS } from '../categories.js'
import { LONGEST_NAME, groceryLineSchema } from '../records.js'
import { isTitle, readWrittenItem } from '../sharedList.js'
import { isDaily } from '../units.js'
import { pastedLines, withoutLayout } from './pastedLines.js'
import { findTable } from './pastedTable.js'
import { plainReading, readLine, readRow } from './readLine.js'

const MOST_ITEMS = 500
const LONGEST_PASTE = 50_000

const TOO_LONG = /* i18n */ { id: 'groceryLine.tooLong', message: 'It is too long for one item.' }
const TOO_MUCH_TEXT = /* i18n */ { id: 'groceryLine.tooMuchText', message: 'That is too much text for one list. Paste it in parts.' }
const TOO_MANY = /* i18n */ {
  id: 'groceryLine.tooMany', message: 'A paste can hold up to {most} items. Paste it in parts.', values: { most: MOST_ITEMS }
}
const NO_NAMES = /* i18n */ { id: 'groceryLine.noNames', message: 'This table has no item names. Copy that column too.' }
const CELLS_UNCLEAR = /* i18n */ { id: 'groceryLine.cellsUnclear', message: 'Its cells do not fit their headings. Check the quantity and price.' }

const PUNCTUATION = /;\s*|,(?!\d)\s*/.source
const AND = /\s(?:at|and|saka|tsaka|tapos|&)\s/.source
// "At" joins no items in "bigas at 52" or in "2 at kalahati".
const LONE_PRICE = /[\d₱]+(?:\.\d+)?$/.source
const HALF_MORE = /(?<=(?:\d|isa|dalawa|tatlo|apat|lima|one|two|kilo|kg) \w+ )(?:kalahati|(?:a )?half|1\/2|½)/.source
const IN_BRACKETS = /[^()]{0,80}\)/.source
const SEPARATOR = new RegExp(`((?:${PUNCTUATION}|${AND}(?!${LONE_PRICE})(?!${HALF_MORE}))(?!${IN_BRACKETS}))`, 'i')
// Whole words where it can. Half a name's length, since an emoji takes two places.
const NAME_SIZED_PARTS = new RegExp(`\\S.{0,${LONGEST_NAME / 2 - 1}}(?= |$)|\\S{1,${LONGEST_NAME / 2}}`, 'gu')
const LONGEST_WRITTEN_LINE = 300
const LONGEST_RUN_OF_ITEMS = 3000

const FOOD_AISLES = [
  'pagkain', 'ulam', 'gulay', 'prutas', 'karne', 'isda', 'delata', 'inumin', 'rekado', 'vegetables', 'fruits', 'meat',
  'drinks'
]
const HEADINGS = new Map([
  ...FOOD_AISLES.map(aisle => [aisle, 'food']),
  ['gamitsabahay', 'household'], ['toiletries', 'personal_care'], ['baby', 'baby_kids']
])

// These add up or cap the other lines, and as items would count the list twice.
const SUM = /^(?:(?:sub[ -]?|grand )?total|kabuuan|lahat|budget)[ :=-]*(?:₱|php|p)? ?[\d,.]+k? ?(?:pesos?|piso|php)?$/i

const CATEGORY_BY_KEY = new Map(CATEGORIES.flatMap(category =>
  [CATEGORY_LABELS[category], category.replace('_', ' ')].map(name => [nameKey(name), category])))

const categoryCalled = words => CATEGORY_BY_KEY.get(nameKey(words))

/** The category that a heading names. Without a colon, "baon" is an item, and so is any word typed alone. */
function categoryNamedBy (line, isPaste, memory) {
  if (line.endsWith(':')) return categoryCalled(line.slice(0, -1)) ?? HEADINGS.get(nameKey(line.slice(0, -1)))
  return isPaste && !findKnown(line, memory) ? categoryCalled(line) : undefined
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
  return piece.match(NAME_SIZED_PARTS).map(part => plainReading(part.trim(), TOO_LONG, context.memory))
}

/** A heading files what follows it, but an amount by the day is baon wherever it stands. */
const filed = (item, category) => (item && category && !isDaily(item) ? { ...item, category } : item)
const filedReading = (reading, category) =>
  ({ ...reading, item: filed(reading.item, category), other: filed(reading.other, category) })

function readItems (line, category, context) {
  const written = line.length <= LONGEST_WRITTEN_LINE ? readWrittenItem(line) : undefined
  const item = written && { ...written, category: category ?? findAlike(written.name, context.memory)?.category ?? 'food' }
  if (item && !findProblems(groceryLineSchema, item)) return [{ item }]
  return splitItems(withoutLayout(line), context)
    .flatMap(piece => readPiece(piece, context))
    .map(reading => filedReading(reading, category))
}

/** A row whose cells are not what their headings say is read as a typed line, and marked. */
function readTableRow (row, category, context) {
  const reading = !row.hasSpareCells && row.line.length <= LONGEST_NAME && readRow(row, context)
  if (reading) return [filedReading(reading, categoryCalled(row.cells.category ?? '') ?? category)]
  const isNameAlone = row.line === row.cells.name
  return readItems(row.line, category, context).map(loose =>
    (isNameAlone ? loose : { ...loose, problem: loose.problem ?? CELLS_UNCLEAR }))
}

/** Each filled line as `{ line }`, or as a row of `findTable`. What stands above a table's header is its title. */
function rowsOf (text, table) {
  if (!table) return pastedLines(text).map(line => ({ line }))
  return [...pastedLines(table.above).map(line => ({ line, isHeading: true })), ...table.rows]
}

/** "Palengke:" heads what follows, and "bigas:" is an item with a stray colon. */
const isOtherHeading = (line, memory) => isTitle(line) || SUM.test(withoutLayout(line)) ||
  (line.endsWith(':') && !/\d/.test(line) && !findKnown(line.slice(0, -1), memory))

/** `{ readings, headings }`, each reading a Reading; or `{ problem }` for a paste past the limits. */
export function readList (text, context) {
  if (text.length > LONGEST_PASTE) return { problem: TOO_MUCH_TEXT }
  const table = findTable(text)
  if (table?.lacksNames) return { problem: NO_NAMES }

  const readings = []
  const headings = []
  let category
  const rows = rowsOf(text, table)
  const isPaste = rows.length > 1
  for (const row of rows) {
    const { line } = row
    const heading = categoryNamedBy(line, isPaste, context.memory)
    if (heading || line.endsWith(':')) category = heading
    if (heading || row.isHeading || (isPaste && isOtherHeading(line, context.memory))) {
      headings.push(line)
      continue
    }
    readings.push(...(row.cells ? readTableRow(row, category, context) : readItems(line, category, context)))
    if (readings.length > MOST_ITEMS) return { problem: TOO_MANY }
  }
  return { readings, headings }
}
