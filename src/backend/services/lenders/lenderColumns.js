// The columns of a list of lenders: the headings that name each, and how its cells are read.
import { say } from '../../../shared/words.js'
import { dayReaderFor } from '../../../shared/typedDays.js'
import { REGISTRATION_LABELS, SIGNAL_LABELS } from '../../../shared/lenders/entry.js'
import { lenderKey } from '../../../shared/lenders/names.js'
import { tidyText } from '../../../shared/text.js'

/** A fault in the file that whoever made it can mend. */
export class CsvProblem extends Error {}

const NO_VALUE = /^(|-+|—|#?n\/?a|none|null|#[a-z/0]+[!?])$/i
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?e\+\d+$/i
const KEPT_AS_TEXT = /^'|^="|"$/g

const hasValue = cell => !NO_VALUE.test(cell.trim())
const listIn = separator => cell => cell.split(separator).filter(hasValue).map(tidyText)

function numberIn (cell) {
  const number = tidyText(cell).replace(KEPT_AS_TEXT, '')
  if (ROUNDED_NUMBER.test(number)) {
    throw new CsvProblem(`A spreadsheet rounded the registration number to ${number}. Format that column as text and fill it in again.`)
  }
  return number
}

function dayIn (cell, readDay) {
  const { value, problem } = readDay(cell)
  if (problem) throw new CsvProblem(say(problem))
  return value
}

const choiceIn = labels => cell => {
  const choice = Object.keys(labels).find(key => [key, say(labels[key])].map(lenderKey).includes(lenderKey(cell)))
  if (!choice) throw new CsvProblem(`"${cell}" is not one of ${Object.keys(labels).join(', ')}.`)
  return choice
}

// Headings are compared as lender keys. A comma separates links only, since an app's name can hold one.
const COLUMNS = {
  name: {
    headings: /^(name|company|lender|(company|lender|corporate|registered)name|nameof(company|lender))$/,
    read: tidyText
  },
  number: { headings: /^(sec)?(registration|reg)(no|number)$/, read: numberIn },
  aliases: { headings: /^(alias(es)?|apps?|(app|other|trade)names?|onlinelendingplatforms?)$/, read: listIn(/[;\n]/) },
  registrationStatus: { headings: /^(registration)?status$/, read: choiceIn(REGISTRATION_LABELS) },
  registrationNote: { headings: /^(registration)?notes?$/, read: tidyText },
  redFlags: { headings: /^redflags?$/, read: listIn(/[;\n]/) },
  links: { headings: /^(links?|sources?|urls?)$/, read: listIn(/[;\s]|,(?=\s|https:)/) },
  signal: { headings: /^signal$/, read: choiceIn(SIGNAL_LABELS) },
  checkedOn: { headings: /^(checked(on)?|datechecked|asof)$/, read: dayIn }
}

export function fieldOf (heading) {
  const key = lenderKey(heading)
  return Object.keys(COLUMNS).find(field => COLUMNS[field].headings.test(key))
}

/** Reads the given text of each field, leaving out the empty ones. */
export function readCells (cells, readDay = dayReaderFor([])) {
  const filled = Object.entries(cells).filter(([, cell]) => hasValue(cell))
  return Object.fromEntries(filled.map(([field, cell]) => [field, COLUMNS[field].read(cell, readDay)]))
}
