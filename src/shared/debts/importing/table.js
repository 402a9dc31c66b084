// Finds the table of debts in pasted cells or a CSV file: under any title, with any separator, in any column order.
import Papa from 'papaparse'
import { sumBy } from '../../money.js'
import { tidyText } from '../../text.js'
import { readAmount } from './cells.js'
import { columnOf, wordsOf } from './headings.js'

export const MOST_CHARACTERS = 1_000_000
const MOST_ROWS = 500
const MOST_TITLE_ROWS = 30
const SEPARATORS = ['\t', ',', ';', '|']
const AMOUNT_COLUMNS = ['balance', 'original']
const WORD_COLUMNS = ['lender', 'status']
const TOTAL_LABEL = /^(?:(?:grand|sub|overall) ?)?(?:totals?|sum|kabuuang?|lahat)(?: (?:ng|na|of|all|lahat|utang|debts?|loans?|owed|balance|amount|due|\d+))*$/
const NOTHING = /^(?:[-–—]+|n\/?a|none|null|wala|\?+|tbd)$/i

export const TOO_LARGE = /* i18n */ { id: 'debts.import.tooLarge', message: 'This is too large. Bring in up to 500 rows and 1 MB at a time.' }
const NOT_TEXT = /* i18n */ { id: 'debts.import.notText', message: 'This file cannot be read as text. In your spreadsheet, save it as "CSV UTF-8", or copy the cells and paste them here.' }
const NO_HEADINGS = /* i18n */ { id: 'debts.import.noHeadings', message: 'No headings were found. Put a row above your debts that names the columns, with at least "Lender" and "Balance".' }
const NO_ROWS = /* i18n */ { id: 'debts.import.noRows', message: 'There are no debts under the headings.' }
const brokenQuote = row => (/* i18n */ { id: 'debts.import.brokenQuote', message: 'Row {row} has a quotation mark that is out of place or never closed.', values: { row } })
const sameColumn = (first, second) => (/* i18n */ { id: 'debts.import.sameColumn', message: 'The columns "{first}" and "{second}" seem to hold the same thing. Remove or rename one.', values: { first, second } })

const holdsAmounts = cells =>
  cells.filter(cell => readAmount(cell).value !== undefined).length * 2 > cells.filter(Boolean).length

/** "Utang" heads the names in one sheet and the amounts in another. It takes a meaning that no other column has. */
function columnsOf (headings, rowsBelow) {
  const columns = headings.map(columnOf)
  for (const [index, column] of columns.entries()) {
    if (column !== 'debt') continue
    const meanings = holdsAmounts(rowsBelow().map(row => row[index] ?? '')) ? AMOUNT_COLUMNS : ['lender']
    columns[index] = meanings.find(meaning => !columns.includes(meaning))
  }
  return columns
}

function headersWith (delimiter, text) {
  const { data, errors } = Papa.parse(text, { delimiter, preview: MOST_ROWS * 4 })
  const rows = data.map(row => row.map(tidyText))
  return rows.slice(0, MOST_TITLE_ROWS).map((headings, at) => {
    const columns = columnsOf(headings, () => rows.slice(at + 1))
    return { rows, errors, at, headings, columns, known: new Set(columns.filter(Boolean)).size }
  })
}

function findHeader (text) {
  const isWhole = ({ columns }) => columns.includes('lender') && AMOUNT_COLUMNS.some(column => columns.includes(column))
  const headers = SEPARATORS.flatMap(delimiter => headersWith(delimiter, text)).filter(isWhole)
  return headers.sort((left, right) => right.known - left.known)[0]
}

function headerProblem ({ rows, errors, headings, columns }) {
  if (errors.length > 0) return brokenQuote(errors[0].row + 1)
  if (rows.length === MOST_ROWS * 4) return TOO_LARGE
  // Of two columns of names, such as "Bank" and "Account name", the first is used. A guess between figures could be wrong.
  const repeated = columns.findIndex((column, index) =>
    column && !WORD_COLUMNS.includes(column) && columns.indexOf(column) !== index)
  return repeated >= 0 && sameColumn(headings[columns.indexOf(columns[repeated])], headings[repeated])
}

function byColumn (columns, cells) {
  const named = {}
  for (const [index, column] of columns.entries()) {
    const cell = cells[index] ?? ''
    if (column) named[column] ??= NOTHING.test(cell) ? '' : cell
  }
  return named
}

const owedIn = ({ balance, original }) => readAmount(balance || original || '').value ?? 0

/** A total says so, or has no name and equals the sum of the rows above it. */
function isTotal (cells, named, rowsAbove) {
  if (TOTAL_LABEL.test(wordsOf(named.lender || cells.find(Boolean)))) return true
  return !named.lender && owedIn(named) === sumBy(rowsAbove, row => owedIn(row.cells))
}

/**
 * @typedef {object} DebtTable
 * @property {{ line: number, cells: object, overflows: boolean }[]} rows `cells` are texts by the column's meaning.
 * @property {object} headings The sheet's own heading for each meaning.
 * @property {string[]} unusedHeadings
 * @property {string[]} passedOver The first words of each total, sub-heading or note under the headings.
 */

/** Gives a DebtTable, or `{ problem }`. */
export function readTable (text) {
  if (text.length > MOST_CHARACTERS) return { problem: TOO_LARGE }
  if (text.includes('\0')) return { problem: NOT_TEXT }
  const header = findHeader(text.replace(/\r\n?/g, '\n'))
  const problem = header ? headerProblem(header) : NO_HEADINGS
  if (problem) return { problem }

  const { headings, columns } = header
  const named = byColumn(columns, headings)
  const rows = []
  const passedOver = []
  for (const [index, cells] of header.rows.entries()) {
    const filled = cells.filter(cell => cell && !NOTHING.test(cell))
    const row = { line: index + 1, cells: byColumn(columns, cells), overflows: cells.slice(headings.length).some(Boolean) }
    if (index <= header.at || filled.length === 0 || row.cells.lender === named.lender) continue
    const isRemark = filled.length === 1 && readAmount(filled[0]).problem
    if (isRemark || isTotal(cells, row.cells, rows)) passedOver.push(filled[0])
    else rows.push(row)
  }
  if (rows.length === 0) return { problem: NO_ROWS }
  if (rows.length > MOST_ROWS) return { problem: TOO_LARGE }
  const isUsed = index => columns[index] && columns.indexOf(columns[index]) === index
  return {
    rows,
    passedOver,
    headings: named,
    unusedHeadings: headings.filter((heading, index) => heading && !isUsed(index))
  }
}
