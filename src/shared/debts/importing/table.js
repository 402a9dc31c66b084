// Finds the tables of debts in pasted cells or a CSV file: under any title, with any separator, in any column order.
import Papa from 'papaparse'
import { sumBy } from '../../money.js'
import { tidyText } from '../../text.js'
import { readAmount } from './cells.js'
import { areEnough, columnsOf } from './columns.js'
import { columnOf, wordsOf } from './headings.js'

export const MOST_CHARACTERS = 1_000_000
const MOST_ROWS = 500
const ROWS_SAMPLED = 50
const SEPARATORS = ['\t', ',', ';', '|']
// No figure is taken from these.
const MAY_REPEAT = ['lender', 'status', 'penalty', 'arrears']
const TOTAL = /\b(?:(?:grand|sub|overall) ?)?(?:totals?|sum|kabuuang?|lahat)\b/
const AFTER_TOTAL = /^(?: (?:ng|na|mga|ko|of|all|my|lahat|utang|debts?|loans?|owed|balance|amount|due|\d+))*$/
const NO_INTEREST = /^(?:none|wala|zero|(?:no|zero|0%?|walang) (?:interest|interes|tubo|patong)|interest free)$/
const NOTHING = /^(?:[-–—]+|n\/?a|none|null|wala|\?+|tbd)$/i

export const TOO_LARGE = /* i18n */ { id: 'debts.import.tooLarge', message: 'This is too large. Bring in up to 500 rows and 1 MB at a time.' }
const NOT_TEXT = /* i18n */ { id: 'debts.import.notText', message: 'This file cannot be read as text. In your spreadsheet, save it as "CSV UTF-8", or copy the cells and paste them here.' }
const NO_HEADINGS = /* i18n */ { id: 'debts.import.noHeadings', message: 'No headings were found. Put a row above your debts that names the columns, with at least "Lender" and "Balance".' }
const NO_ROWS = /* i18n */ { id: 'debts.import.noRows', message: 'There are no debts under the headings.' }
const brokenQuote = row => (/* i18n */ { id: 'debts.import.brokenQuote', message: 'Row {row} has a quotation mark that is out of place or never closed.', values: { row } })
const sameColumn = (first, second) => (/* i18n */ { id: 'debts.import.sameColumn', message: 'The columns "{first}" and "{second}" seem to hold the same thing. Remove or rename one.', values: { first, second } })

const isFilled = cell => cell !== '' && !NOTHING.test(cell)

/** How many headings a row has. One with an amount has none, unless that is a year or a payday such as "15". */
function headingsIn (cells) {
  const hasAmount = cells.some(cell => readAmount(cell).value !== undefined && !/^(?:\d\d?|20[2-9]\d)$/.test(cell))
  return hasAmount ? 0 : new Set(cells.map(columnOf).filter(Boolean)).size
}

/** Each row of headings starts a section, as when the cards are listed above the loan apps. */
function sectionsOf (rows) {
  const counts = rows.map(headingsIn)
  // In a wider sheet, "Security Bank, check balance" is a debt.
  const fewest = Math.max(...counts) > 2 ? 3 : 2
  const sections = []
  let end = rows.length
  for (let at = rows.length - 1; at >= 0; at--) {
    if (counts[at] < fewest) continue
    const below = rows.slice(at + 1, end)
    const columns = columnsOf(rows[at], below.slice(0, ROWS_SAMPLED))
    if (!areEnough(columns)) continue
    sections.unshift({ headings: rows[at], columns, below, firstLine: at + 2, above: rows[at - 1] ?? [] })
    end = at
  }
  return sections
}

function parseWith (delimiter, text) {
  const { data, errors } = Papa.parse(text, { delimiter, preview: MOST_ROWS * 4 })
  const sections = sectionsOf(data.map(row => row.map(tidyText)))
  const known = Math.max(0, ...sections.map(({ headings }) => headingsIn(headings)))
  return { sections, errors, known, isCutShort: data.length === MOST_ROWS * 4 }
}

/** Of two columns of names, such as "Bank" and "Account name", the first is used. A guess between figures could be wrong. */
function repeatedColumnIn ({ headings, columns }) {
  const repeated = columns.findIndex((column, index) =>
    column && !MAY_REPEAT.includes(column) && columns.indexOf(column) !== index)
  return repeated >= 0 && sameColumn(headings[columns.indexOf(columns[repeated])], headings[repeated])
}

function sheetProblem ({ sections, errors, isCutShort }) {
  if (sections.length === 0) return NO_HEADINGS
  if (errors.length > 0) return brokenQuote(errors[0].row + 1)
  return isCutShort ? TOO_LARGE : sections.map(repeatedColumnIn).find(Boolean)
}

function byColumn (columns, cells) {
  const named = {}
  for (const [index, column] of columns.entries()) {
    const cell = cells[index] ?? ''
    if (column === 'rate' && NO_INTEREST.test(wordsOf(cell))) named.rate = '0'
    else if (column) named[column] ??= isFilled(cell) ? cell : ''
  }
  return named
}

const owedIn = ({ balance, toRepay, original }) => readAmount(balance || toRepay || original || '').value ?? 0

function sumsLastRows (amount, rows) {
  let sum = 0
  return [...rows].reverse().some(({ cells }) => (sum += owedIn(cells)) === amount)
}

/** A total says only that. With no name, or one such as "Total OLA", it is also the sum of rows above it. */
function isTotal (cells, named, rowsAbove) {
  const label = wordsOf(named.lender || cells.find(Boolean))
  if (TOTAL.test(label)) return AFTER_TOTAL.test(label.replace(TOTAL, '')) || sumsLastRows(owedIn(named), rowsAbove)
  return !named.lender && owedIn(named) === sumBy(rowsAbove, row => owedIn(row.cells))
}

/** The words of a row that has nothing else, such as the sub-heading "CREDIT CARDS". */
function remarkIn (cells) {
  const filled = cells.filter(isFilled)
  return filled.length === 1 && readAmount(filled[0]).problem ? filled[0] : undefined
}

function readSection ({ headings, columns, below, firstLine, above }) {
  const named = byColumn(columns, headings)
  const rows = []
  const passedOver = []
  let group = remarkIn(above)
  for (const [index, texts] of below.entries()) {
    const cells = byColumn(columns, texts)
    if (!texts.some(isFilled) || cells.lender === named.lender) continue
    group = remarkIn(texts) ?? group
    const overflows = texts.slice(headings.length).some(Boolean)
    if (remarkIn(texts) || isTotal(texts, cells, rows)) passedOver.push(texts.find(isFilled))
    else rows.push({ line: firstLine + index, cells, headings: named, group, overflows })
  }
  const isUsed = index => columns[index] && columns.indexOf(columns[index]) === index
  return { rows, passedOver, unusedHeadings: headings.filter((heading, index) => heading && !isUsed(index)) }
}

/**
 * @typedef {object} SheetRow
 * @property {number} line
 * @property {object} cells Texts by the column's meaning.
 * @property {object} headings The sheet's own heading for each meaning.
 * @property {string} [group] The nearest sub-heading above it.
 * @property {boolean} overflows It has more cells than there are headings.
 *
 * @typedef {object} DebtTable
 * @property {SheetRow[]} rows
 * @property {string[]} unusedHeadings
 * @property {string[]} passedOver The first words of each total, sub-heading or note under the headings.
 */

/** Gives a DebtTable, or `{ problem }`. */
export function readTable (text) {
  if (text.length > MOST_CHARACTERS) return { problem: TOO_LARGE }
  if (text.includes('\0')) return { problem: NOT_TEXT }
  const lines = text.replace(/\r\n?/g, '\n')
  const [sheet] = SEPARATORS.map(delimiter => parseWith(delimiter, lines)).sort((left, right) => right.known - left.known)
  const problem = sheetProblem(sheet)
  if (problem) return { problem }

  const sections = sheet.sections.map(readSection)
  const all = part => sections.flatMap(section => section[part])
  const rows = all('rows')
  if (rows.length === 0) return { problem: NO_ROWS }
  if (rows.length > MOST_ROWS) return { problem: TOO_LARGE }
  return { rows, passedOver: all('passedOver'), unusedHeadings: [...new Set(all('unusedHeadings'))] }
}
