import Papa from 'papaparse'
import { formatAmount } from '../money.js'
import { say } from '../words.js'
import { historyOf } from './history.js'
import { METHOD_LABELS, entryLabel, timingLabel } from './labels.js'

// The headings stay in English, so that a formula or a program that reads the file works for everyone.
const COLUMNS = [
  'Lender', 'Date', 'Entry', 'Amount (PHP)', 'Change (PHP)', 'Balance (PHP)', 'For due', 'Timing', 'Method', 'Reference',
  'Note', 'Moved to', 'Charged from'
]

// Without this mark Excel reads ñ and ₱ in another encoding.
const UTF8_MARK = '\ufeff'

// What a spreadsheet would run as a formula. Our own negative amounts must stay numbers.
const FORMULA = /^(?!-\d+\.\d\d$)\s*[=+\-@\t\r]/

const asNumber = centavos =>
  (centavos === undefined ? '' : `${centavos < 0 ? '-' : ''}${formatAmount(centavos).replace(/,/g, '')}`)

// A spreadsheet would round a long reference number, drop its leading zeros or take it for a date.
const asReference = reference => (reference ? `Ref ${reference}` : '')

const rowOf = (debt, entry) => [
  debt.lenderName,
  entry.day,
  say(entryLabel(entry)),
  asNumber(entry.amount),
  asNumber(entry.change),
  asNumber(entry.balance),
  entry.kind === 'extension' ? entry.record.dueOn : entry.dueOn,
  say(timingLabel(entry)),
  say(METHOD_LABELS[entry.record?.method]),
  asReference(entry.record?.reference),
  entry.record?.note,
  entry.record?.movedTo,
  entry.from < entry.day ? entry.from : undefined
]

/** The histories of these debts as one CSV text, oldest entry first. */
export function historyCsv (debts) {
  const data = debts.flatMap(debt => historyOf(debt).map(entry => rowOf(debt, entry)))
  return UTF8_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA })
}
