// Reads cells pasted from a spreadsheet by their headings, in English or Filipino and in any order.
import Papa from 'papaparse'
import { foldText, tidyText } from '../../text.js'
import { meaningsOf } from './numberWords.js'

const SEPARATORS = ['\t', ';', ',', '|']
const MOST_LINES_ABOVE_HEADER = 15

const COLUMN_BY_HEADING = new Map(meaningsOf({
  name: 'item items itemname name product products description particulars bilihin bibilhin pangalan produkto aytem',
  quantity: 'qty quantity dami ilan bilang pcs count',
  unit: 'unit units uom sukat yunit',
  size: 'size packsize laki',
  price: 'price presyo cost magkano estimate estprice estimatedprice',
  unitPrice: 'unitprice priceeach each priceperunit unitcost presyobawatisa presyokadaisa srp',
  total: 'total amount subtotal linetotal totalprice totalcost halaga kabuuan',
  category: 'category kategorya uri',
  store: 'store tindahan'
}, column => column))

const SUM_LABEL = /^(?:(?:sub|grand)[ -]?)?(?:totals?|sum|kabuuan|lahat)\b[ :]*$/i

/** "Price (₱)" and " PRICE " are one heading. */
const columnOf = heading => COLUMN_BY_HEADING.get(foldText(heading.normalize('NFKC')).replace(/\(.*\)|\bphp\b|[^a-z]/g, ''))

const cellsOf = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' }).data.map(row => row.map(tidyText))

function findHeader (lines) {
  for (const [index, line] of lines.slice(0, MOST_LINES_ABOVE_HEADER).entries()) {
    for (const separator of SEPARATORS.filter(mark => line.includes(mark))) {
      const columns = cellsOf(line, separator)[0].map(columnOf)
      if (columns.includes('name') && new Set(columns.filter(Boolean)).size > 1) return { index, separator, columns }
    }
  }
}

/** A spreadsheet that separates cells with semicolons writes 52.50 as "52,50". */
const withDecimalPoint = number => number.replace(/^(.*\d),(\d\d?)(?=\D*$)/, (all, whole, part) => `${whole.replace(/\.(?=\d{3})/g, '')}.${part}`)
const asNumber = cell => cell && withDecimalPoint(cell.replace(/[０-９．，]/g, wide => wide.normalize('NFKC')).replace(/^(\D*\d{1,3}) (?=\d{3}\b)/, '$1'))

function rowOf (cells, columns) {
  const row = Object.fromEntries(columns.map((column, index) => [column, cells[index]]).filter(([column, cell]) => column && cell))
  for (const column of ['quantity', 'price', 'unitPrice', 'total']) row[column] = asNumber(row[column])
  return row
}

/**
 * If the text holds a header, `{ above, rows }`: the text above it, and each filled row under it as
 * `{ line, cells, isHeading }`, where `cells` is by column and a heading is the header itself or a sum.
 */
export function findTable (text) {
  const lines = text.split(/\r\n|[\n\r]/)
  const header = findHeader(lines)
  if (!header) return undefined
  const { index, separator, columns } = header
  const rows = cellsOf(lines.slice(index).join('\n'), separator).filter(cells => cells.some(cell => /[\p{L}\d]/u.test(cell))).map(cells => {
    const row = rowOf(cells, columns)
    const firstWords = cells.find(cell => /[a-z]/i.test(cell)) ?? ''
    const isHeading = SUM_LABEL.test(row.name ?? firstWords) || columnOf(row.name ?? '') === 'name'
    return { line: cells.filter(Boolean).join(' '), cells: row, isHeading, hasSpareCells: cells.slice(columns.length).some(Boolean) }
  })
  return { above: lines.slice(0, index).map(line => cellsOf(line, separator)[0]?.join(' ') ?? '').join('\n'), rows }
}
