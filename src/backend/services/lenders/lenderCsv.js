import Papa from 'papaparse'
import { dayReaderFor } from '../../../shared/typedDays.js'
import { lenderEntrySchema } from '../../../shared/lenders/entry.js'
import { companyKey } from '../../../shared/lenders/names.js'
import { findProblems } from '../../../shared/records/fields.js'
import { CsvProblem, fieldOf, readCells } from './lenderColumns.js'

const SEPARATORS = [',', ';', '\t', '|']
const MOST_TITLE_ROWS = 100
const TRADE_NAMES_START = /[\s,(]+(?:doing business|operating under|under the business|formerly)\b/i
const FOOTNOTE = /^(?:(?:grand |sub)?total\b(?:[\s\d]*$|(?: \w+){0,3} ?:)|(?:sources?|notes?):)/i

const isFilled = cell => cell.trim() !== ''
const knownIn = ({ fields }) => fields.filter(Boolean).length

/** Finds the header: the row, under any title and with any separator, that names the most columns. */
function findTable (text) {
  const tables = SEPARATORS.flatMap(delimiter => {
    const { data: rows, errors } = Papa.parse(text, { delimiter })
    return rows.slice(0, MOST_TITLE_ROWS).map((headings, headerAt) => ({
      rows,
      errors,
      headerAt,
      headings,
      fields: headings.map(fieldOf)
    }))
  })
  const [table] = tables.filter(({ fields }) => fields.includes('name')).sort((left, right) => knownIn(right) - knownIn(left))
  if (!table) throw new CsvProblem('No column is headed "Name" or "Company Name".')
  if (table.errors.length > 0) {
    throw new CsvProblem(`Row ${table.errors[0].row + 1}: a quotation mark is out of place or never closed.`)
  }
  const repeated = table.fields.findIndex((field, index) => field && table.fields.indexOf(field) !== index)
  if (repeated >= 0) throw new CsvProblem(`The column "${table.headings[repeated]}" repeats an earlier one.`)
  return table
}

function readRow (row, { headings, fields }, { defaults, readDay }) {
  if (row.findLastIndex(isFilled) > headings.findLastIndex(isFilled)) {
    throw new CsvProblem('It has more cells than the header. Put quotation marks around a name that holds the separator.')
  }
  const cells = Object.fromEntries(fields.flatMap((field, index) => (field ? [[field, row[index] ?? '']] : [])))
  const { number, ...entry } = { ...defaults, ...readCells(cells, readDay) }
  if (!entry.name) throw new CsvProblem('It has no name.')
  if (number) {
    entry.registrationNote = `SEC registration no. ${number}, as given in an imported list. ${entry.registrationNote ?? ''}`.trim()
  }

  // "A Corp. doing business under the name of B" is also found as plain "A Corp."
  const [company] = entry.name.split(TRADE_NAMES_START)
  if (company !== entry.name) entry.aliases = [company, ...entry.aliases ?? []]
  return entry
}

function checked (entry) {
  const [problem] = Object.entries(findProblems(lenderEntrySchema, entry) ?? {})
  if (problem) throw new CsvProblem(`${problem[0].replace(/\[.*/, '')}: ${problem[1]}`)
  return entry
}

/** A company listed once for each of its apps becomes one entry. */
function joinRows (earlier, later) {
  const joined = { ...earlier }
  for (const [field, value] of Object.entries(later)) {
    if (Array.isArray(value)) joined[field] = [...new Set([...earlier[field] ?? [], ...value])]
    else if (earlier[field] === undefined) joined[field] = value
    else if (field !== 'name' && earlier[field] !== value) throw new CsvProblem(`"${later.name}" is listed earlier with another ${field}.`)
  }
  return joined
}

/**
 * Reads a list of lenders into `{ entries, footnotes, unusedHeadings }`. An entry holds only the fields that
 * the file or `defaults` give. Throws a CsvProblem that names the row.
 */
export function readLenderCsv (text, defaults = {}) {
  const table = findTable(text.replace(/\r\n?/g, '\n').replaceAll('\0', ''))
  const { rows, headerAt, headings, fields } = table
  const cellOf = (row, field) => row[fields.indexOf(field)] ?? ''
  const readDay = dayReaderFor(rows.slice(headerAt).map(row => cellOf(row, 'checkedOn')))
  const entries = new Map()
  const footnotes = []
  rows.forEach((row, index) => {
    const label = [cellOf(row, 'name'), ...row].find(isFilled)?.trim()
    if (index <= headerAt || !label || fieldOf(label) === 'name') return
    if (FOOTNOTE.test(label)) return footnotes.push(label)
    try {
      const entry = readRow(row, table, { defaults, readDay })
      const key = companyKey(entry.name)
      entries.set(key, checked(joinRows(entries.get(key) ?? {}, entry)))
    } catch (error) {
      throw error instanceof CsvProblem ? new CsvProblem(`Row ${index + 1}: ${error.message}`) : error
    }
  })
  return {
    entries: [...entries.values()],
    footnotes,
    unusedHeadings: headings.filter((heading, index) => isFilled(heading) && !fields[index])
  }
}
