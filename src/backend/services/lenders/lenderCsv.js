import Papa from 'papaparse'
import { readDay } from '../../../shared/calendar.js'
import { REGISTRATION_LABELS, SIGNAL_LABELS, lenderEntrySchema } from '../../../shared/lenders/entry.js'
import { companyKey, lenderKey } from '../../../shared/lenders/names.js'
import { findProblems } from '../../../shared/records/fields.js'
import { tidyText } from '../../../shared/text.js'

/** A fault in the file that whoever made it can mend. */
export class CsvProblem extends Error {}

const SEPARATORS = [',', ';', '\t', '|']
const NO_VALUE = /^(|-+|—|n\/?a|none|null)$/i
const TRADE_NAMES_START = /[\s,(]+(?:doing business|operating under|under the business|formerly)\b/i

const listIn = cell => cell.split(/[;\n]/).map(tidyText).filter(Boolean)

function dayIn (cell) {
  const { value, problem } = readDay(cell)
  if (problem) throw new CsvProblem(problem)
  return value
}

const choiceIn = labels => cell => {
  const choice = Object.keys(labels).find(key => [key, labels[key]].map(lenderKey).includes(lenderKey(cell)))
  if (!choice) throw new CsvProblem(`"${cell}" is not one of ${Object.keys(labels).join(', ')}.`)
  return choice
}

/** Each field with the headings that name it, as lender keys, and how its cell is read. */
const COLUMNS = {
  name: { headings: /^(name|company|lender|(company|lender|corporate|registered)name|nameof(company|lender))$/, read: tidyText },
  number: { headings: /^(sec)?(registration|reg)(no|number)$/, read: tidyText },
  aliases: { headings: /^(alias(es)?|apps?|(app|other|trade)names?|onlinelendingplatforms?)$/, read: listIn },
  registrationStatus: { headings: /^(registration)?status$/, read: choiceIn(REGISTRATION_LABELS) },
  registrationNote: { headings: /^(registration)?notes?$/, read: tidyText },
  redFlags: { headings: /^redflags?$/, read: listIn },
  links: { headings: /^(links?|sources?|urls?)$/, read: listIn },
  signal: { headings: /^signal$/, read: choiceIn(SIGNAL_LABELS) },
  checkedOn: { headings: /^(checked(on)?|datechecked|asof)$/, read: dayIn }
}

const fieldOf = heading => Object.keys(COLUMNS).find(field => COLUMNS[field].headings.test(lenderKey(heading)))

/** Finds the header, under any title, with the separator that makes most sense of it. */
function findTable (text) {
  const tables = SEPARATORS.map(delimiter => {
    const { data: rows, errors } = Papa.parse(text, { delimiter })
    const headerAt = rows.findIndex(row => row.some(cell => fieldOf(cell) === 'name'))
    const headings = rows[headerAt] ?? []
    return { rows, errors, headerAt, headings, fields: headings.map(fieldOf) }
  })
  const knownIn = table => table.fields.filter(Boolean).length
  const [table] = tables.sort((left, right) => knownIn(right) - knownIn(left))
  if (table.headerAt < 0) throw new CsvProblem('No column is headed "Name" or "Company Name".')
  if (table.errors.length > 0) throw new CsvProblem(`Row ${table.errors[0].row + 1}: a quotation mark is out of place or never closed.`)
  const repeated = table.fields.findIndex((field, index) => field && table.fields.indexOf(field) !== index)
  if (repeated >= 0) throw new CsvProblem(`The column "${table.headings[repeated]}" repeats an earlier one.`)
  return table
}

/** Reads the given text of each field, leaving out the empty ones. */
export function readCells (cells) {
  const filled = Object.entries(cells).filter(([, cell]) => !NO_VALUE.test(cell.trim()))
  return Object.fromEntries(filled.map(([field, cell]) => [field, COLUMNS[field].read(cell)]))
}

function readRow (row, fields, defaults) {
  if (row.slice(fields.length).some(cell => cell.trim())) {
    throw new CsvProblem('It has more cells than the header. Put quotation marks around a name that holds the separator.')
  }
  const cells = Object.fromEntries(fields.flatMap((field, index) => (field ? [[field, row[index] ?? '']] : [])))
  const { number, ...entry } = { ...defaults, ...readCells(cells) }
  if (!entry.name) throw new CsvProblem('It has no name.')
  if (number) entry.registrationNote = `SEC registration no. ${number}, as given in an imported list. ${entry.registrationNote ?? ''}`.trim()

  // "A Corp. doing business under the name of B" is also found as plain "A Corp."
  const [company] = entry.name.split(TRADE_NAMES_START)
  if (company !== entry.name) entry.aliases = [company, ...entry.aliases ?? []]

  const [problem] = Object.entries(findProblems(lenderEntrySchema, entry) ?? {})
  if (problem) throw new CsvProblem(`${problem[0]}: ${problem[1]}`)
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
 * Reads a list of lenders into `{ entries, unusedHeadings }`. An entry holds only the fields that the
 * file or `defaults` give. Throws a CsvProblem that names the row.
 */
export function readLenderCsv (text, defaults = {}) {
  const { rows, headerAt, headings, fields } = findTable(text.replace(/\r\n?/g, '\n').replaceAll('\0', ''))
  const entries = new Map()
  rows.forEach((row, index) => {
    const isBlank = row.every(cell => !cell.trim())
    const isHeader = fieldOf(row[fields.indexOf('name')] ?? '') === 'name'
    if (index <= headerAt || isBlank || isHeader) return
    try {
      const entry = readRow(row, fields, defaults)
      const key = companyKey(entry.name)
      entries.set(key, joinRows(entries.get(key) ?? {}, entry))
    } catch (error) {
      throw error instanceof CsvProblem ? new CsvProblem(`Row ${index + 1}: ${error.message}`) : error
    }
  })
  return { entries: [...entries.values()], unusedHeadings: headings.filter((heading, index) => heading.trim() && !fields[index]) }
}
