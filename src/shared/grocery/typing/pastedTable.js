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

/** If the line is a header: its `columns`, and `split(lines)`, which cuts lines into cells in the same way. */
function readHeader (line) {
  for (const separator of SEPARATORS.filter(mark => line.includes(mark))) {
    const columns = columnsOf(cellsOf(line, separator)[0])
    if (columns) return { columns, split: lines => cellsOf(lines.join('\n'), separator) }
  }
  const columns = columnsOf(tidyText(line).split(' '))
  const isSpaced = columns?.[0].kind === 'name' && columns.slice(1).every(({ kind }) => [...NUMBER_COLUMNS, 'unit'].includes(kind))
  return isSpaced ? { columns, split: lines => lines.map(row => spacedCellsOf(row, columns)) } : undefined
}

/** A spreadsheet that separates cells with semicolons writes 52.50 as "52,50". */
const withDecimalPoint = number => number.replace(/^(.*\d),(\d\d?)(?=\D*$)/, (all, whole, part) => `${whole.replace(/\.(?=\d{3})/g, '')}.${part}`)

/** A bare number takes the unit that its heading names. */
function numberCell (cell, { kind, unit }) {
  const number = withDecimalPoint(cell.replace(/[０-９．，]/g, wide => wide.normalize('NFKC')).replace(/^(\D*\d{1,3}) (?=\d{3}\b)/, '$1'))
  if (!unit || kind === 'total' || !/\d$/.test(number)) return number
  return kind === 'quantity' ? `${number} ${unit}` : `${number}/${unit}`
}

function rowOf (texts, columns) {
  const cells = {}
  const unread = []
  let hasSpareCells = texts.slice(columns.length).some(Boolean)
  columns.forEach((column, index) => {
    const { kind } = column
    const isNumber = NUMBER_COLUMNS.includes(kind)
    if (!texts[index]) return
    if (!kind) unread.push(texts[index])
    else if (!cells[kind]) cells[kind] = isNumber ? numberCell(texts[index], column) : texts[index]
    else if (isNumber) hasSpareCells ||= numberCell(texts[index], column) !== cells[kind]
    else if (kind === 'name' && texts[index] !== cells.name) cells.name = `${cells.name} ${texts[index]}`.replace(/^\d{1,2}\.? /, '')
  })
  // A number under a heading that is not known may be the quantity or the price that the row lacks.
  const isWhole = cells.quantity && (cells.price || cells.unitPrice || cells.total)
  hasSpareCells ||= !isWhole && unread.some(text => STARTS_WITH_A_NUMBER.test(text))
  return { cells, hasSpareCells }
}

/**
 * If the text holds a header, `{ above, rows }`: the text above it, and each filled row from it on as
 * `{ line, cells, hasSpareCells, isHeading }`, where `cells` is by kind of column and a heading is the header or a sum.
 */
export function findTable (text) {
  const lines = text.split(/\r\n|[\n\r]/)
  const headerAt = lines.slice(0, MOST_LINES_ABOVE_HEADER).findIndex(readHeader)
  if (headerAt < 0) return undefined
  const { columns, split } = readHeader(lines[headerAt])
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
