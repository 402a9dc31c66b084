// Reads cells pasted from a spreadsheet by their headings, in any order.
import Papa from 'papaparse'
import { tidyText } from '../../text.js'
import { columnsOf } from './tableHeadings.js'

const SEPARATORS = ['\t', ';', ',', '|']
const MOST_LINES_ABOVE_HEADER = 15
const NUMBER_COLUMNS = ['quantity', 'price', 'unitPrice', 'total']

const SUM_LABEL = /^(?:(?:sub|grand)[ -]?)?(?:totals?|sum|kabuuan|lahat)\b[ :]*$/i
const STARTS_WITH_A_NUMBER = /^(?:₱|php|p)? ?[\d.]*\d/i

const cellsOf = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' }).data.map(row => row.map(tidyText))

/** A chat turns tabs into spaces. Under "Item Price Qty", a row's last two words are then its cells, if they are numbers. */
function spacedCellsOf (line, columns) {
  const words = tidyText(line).split(' ')
  const nameLength = words.length - columns.length + 1
  const cells = [words.slice(0, nameLength).join(' '), ...words.slice(nameLength)]
  const fits = ({ kind }, index) => !NUMBER_COLUMNS.includes(kind) || STARTS_WITH_A_NUMBER.test(cells[index])
  return nameLength > 0 && columns.every(fits) ? cells : [words.join(' ')]
}

const holdsNumbers = ({ kind }) => NUMBER_COLUMNS.includes(kind)
const holdsNames = ({ kind }) => kind === 'name'
const holdsDetails = ({ kind }) => kind && kind !== 'name' && kind !== 'ignored'
const splitterBy = separator => lines => cellsOf(lines.join('\n'), separator)

/** If the line is a header: its `columns`, and `split(lines)`, which cuts lines into cells in the same way. */
function readHeader (line) {
  for (const separator of SEPARATORS.filter(mark => line.includes(mark))) {
    const columns = columnsOf(cellsOf(line, separator)[0])
    if (columns.some(holdsNames) && columns.some(holdsDetails)) return { columns, split: splitterBy(separator) }
  }
  const columns = columnsOf(tidyText(line).split(' '))
  const [first, ...rest] = columns
  const isSpaced = holdsNames(first) && rest.length > 0 && rest.every(each => holdsNumbers(each) || each.kind === 'unit')
  return isSpaced ? { columns, split: lines => lines.map(row => spacedCellsOf(row, columns)) } : undefined
}

const mayHoldNames = ({ kind, words }) => !kind || !words || kind === 'brand' || kind === 'category'

/** The same where no heading says "Item". The `row` below must then have the numbers, and shows where the names are. */
function readNamelessHeader (line, row = '') {
  const separator = [...SEPARATORS, ' '].find(mark => line.includes(mark) && row.includes(mark))
  if (!separator || /\d/.test(line)) return undefined
  const columns = columnsOf(cellsOf(line, separator)[0])
  const [cells] = cellsOf(row, separator)
  const numbers = columns.filter((column, index) => holdsNumbers(column) && STARTS_WITH_A_NUMBER.test(cells[index]))
  // Nobody types a tab, but "sibuyas, magkano" could be a line of a chat.
  if (numbers.length < (separator === '\t' ? 1 : 2) || cells.length !== columns.length) return undefined

  const nameAt = columns.findIndex((column, index) => mayHoldNames(column) && /\p{L}/u.test(cells[index]))
  if (nameAt >= 0) columns[nameAt] = { kind: 'name' }
  return { columns, split: splitterBy(separator) }
}

function findHeader (lines) {
  for (const read of [readHeader, readNamelessHeader]) {
    for (const [at, line] of lines.slice(0, MOST_LINES_ABOVE_HEADER).entries()) {
      const header = read(line, lines.slice(at + 1).find(row => /\d/.test(row)))
      if (header) return { ...header, headerAt: at }
    }
  }
}

/** A spreadsheet that separates cells with semicolons writes 52.50 as "52,50". */
const withDecimalPoint = number =>
  number.replace(/^(.*\d),(\d\d?)(?=\D*$)/, (all, whole, part) => `${whole.replace(/\.(?=\d{3})/g, '')}.${part}`)

/** A bare number takes the unit that its heading names. */
function numberCell (cell, { kind, unit }) {
  const narrow = cell.replace(/[０-９．，]/g, wide => wide.normalize('NFKC'))
  const number = withDecimalPoint(narrow.replace(/^(\D*\d{1,3}) (?=\d{3}\b)/, '$1'))
  if (!unit || kind === 'total' || !/\d$/.test(number)) return number
  return kind === 'quantity' ? `${number} ${unit}` : `${number}/${unit}`
}

/** The first of two columns of names may only number the rows. */
const joinedName = (first, second) => `${first} ${second}`.replace(/^\d{1,2}\.? /, '')

function rowOf (texts, columns) {
  const cells = {}
  const unread = []
  let hasSpareCells = texts.slice(columns.length).some(Boolean)
  columns.forEach((column, index) => {
    const { kind } = column
    const isNumber = holdsNumbers(column)
    if (!texts[index]) return
    if (!kind) unread.push(texts[index])
    else if (!cells[kind]) cells[kind] = isNumber ? numberCell(texts[index], column) : texts[index]
    else if (isNumber) hasSpareCells ||= numberCell(texts[index], column) !== cells[kind]
    else if (kind === 'name' && texts[index] !== cells.name) cells.name = joinedName(cells.name, texts[index])
  })
  // A number under a heading that is not known may be the quantity or the price that the row lacks.
  const isWhole = cells.quantity && (cells.price || cells.unitPrice || cells.total)
  hasSpareCells ||= !isWhole && unread.some(text => STARTS_WITH_A_NUMBER.test(text))
  return { cells, hasSpareCells }
}

/**
 * If the text holds a header, `{ above, rows }`: the text above it, and each filled row from it on as
 * `{ line, cells, hasSpareCells, isHeading }`, where `cells` is by kind of column and a heading is the header or a sum.
 * A table with no column of names gives `{ lacksNames }`.
 */
export function findTable (text) {
  const lines = text.split(/\r\n|[\n\r]/)
  const header = findHeader(lines)
  if (!header) return undefined
  const { columns, split, headerAt } = header
  if (!columns.some(holdsNames)) return { lacksNames: true }
  const filled = split(lines.slice(headerAt)).filter(texts => texts.some(cell => /[\p{L}\d]/u.test(cell)))
  const rows = filled.map(texts => {
    const row = rowOf(texts, columns)
    const firstWords = texts.find(cell => /[a-z]/i.test(cell)) ?? ''
    const isHeading = SUM_LABEL.test(row.cells.name ?? firstWords) || texts.join() === filled[0].join()
    const read = texts.filter((cell, index) => cell && (isHeading || !row.cells.name || columns[index]?.kind !== 'ignored'))
    return { ...row, line: read.join(' '), isHeading }
  })
  // Two words with nothing under them are a typed line: "paper products, pack".
  if (rows.length < 2 && columns.length < 3) return undefined
  return { above: lines.slice(0, headerAt).map(line => split([line])[0]?.join(' ') ?? '').join('\n'), rows }
}
