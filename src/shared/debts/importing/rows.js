// Turns the rows of a DebtTable into the debt form's values, so that an imported debt passes the rules of a typed one.
import { nameKey } from '../../text.js'
import { findNewDebtProblems } from '../debtQuestions.js'
import { readAmounts } from './amounts.js'
import { kindIn, saysPaid } from './cells.js'
import { dateReadersFor } from './dates.js'
import { findDoubles } from './doubles.js'
import { rateQuestionOf, readInterest } from './rates.js'
import { readSchedule, withoutFirstPeriod } from './schedule.js'

const LONGEST_KEY = 80
const SEVERAL = /[/&,]|\b(?:and|at|or)\b/i
// What is left of an ñ in a file that was not saved as UTF-8.
const LOST_LETTER = '\ufffd'

const TOO_MANY_CELLS = /* i18n */ { id: 'debts.import.tooManyCells', message: 'This row has more cells than the headings, perhaps from a comma in an amount. Check every figure.' }
const BROKEN_NAME = /* i18n */ { id: 'debts.import.brokenName', message: 'A letter of this name could not be read. Type it again.' }

/** "Bank" heads any lender and "Lista" titles any sheet, so a heading can give only the other kinds. */
function kindOfRow ({ cells, headings, group = '' }) {
  const headed = [group, headings.lender]
    .filter(text => !SEVERAL.test(text))
    .map(kindIn)
    .find(kind => kind && kind !== 'loan' && kind !== 'tab')
  return kindIn(cells.kind ?? '') ?? kindIn(cells.lender) ?? headed ?? 'other'
}

/**
 * A SheetRow that collects its `problems`, by the form's field, while it is read. `mark(field, message)` notes one.
 * `read(column, field, reader)` gives a cell's value: nothing if it is empty, or if the reader refuses it.
 */
function openRow (sheetRow) {
  const problems = {}
  const mark = (field, problem) => { problems[field] ??= problem }
  function read (column, field, reader) {
    const text = sheetRow.cells[column]
    const { value, problem } = text ? reader(text) : {}
    if (problem) mark(field, problem)
    return value
  }
  return { ...sheetRow, problems, mark, read }
}

function readRow (sheetRow, context) {
  const row = openRow(sheetRow)
  const { cells, overflows, problems } = row
  const { today, readPastDay } = context
  if (overflows) row.mark('balance', TOO_MANY_CELLS)
  if (cells.lender.includes(LOST_LETTER)) row.mark('lenderName', BROKEN_NAME)

  const kind = kindOfRow(row)
  const borrowedOn = row.read('borrowedOn', 'borrowedOn', readPastDay)
  const schedule = readSchedule(row, kind, context)
  const { holdsInterest, ...amounts } = readAmounts(row, { ...schedule, borrowedOn }, today)
  const values = withoutFirstPeriod({
    kind,
    lenderName: cells.lender || undefined,
    lateBy: 'unknown',
    knows: 'balance',
    borrowedOn,
    ...readInterest(row, { kind, isInAmounts: holdsInterest }, context),
    ...schedule,
    ...amounts,
    balance: problems.balance && !overflows ? undefined : amounts.balance
  }, today)
  // A cell that could not be read also leaves a gap, which need not be named as well.
  return { values, problems: Object.keys(problems).length > 0 ? problems : { ...findNewDebtProblems(values, today) } }
}

/**
 * @typedef {object} ImportRow
 * @property {number} line Its row in the sheet.
 * @property {string} key Stored as the debt's `importedAs`, so that it is known again after a change of name.
 * @property {object} values The debt form's values.
 * @property {object} problems Messages by the form's field. A row with any must be mended before it is added.
 * @property {'kept'|'repeated'|'paid'|'markedPaid'} [leftOut] Why it starts unticked.
 */

function whyNotOwed ({ status = '', balance }, values) {
  // Beside a balance, "Paid" may mean only this month's due.
  if (!balance && saysPaid(status)) return 'markedPaid'
  return values.balance === 0 ? 'paid' : undefined
}

/**
 * The ImportRows of a table. `answers` is `{ ratePer, ratesAreFractions, dateOrder }`, `debts` are those already
 * kept, and `paydays` are the borrower's two days of the month, if they have two.
 */
export function importRows (table, { answers, debts, today, paydays }) {
  const dateReaders = dateReadersFor(table, answers.dateOrder, today)
  const context = { today, paydays, answers, question: rateQuestionOf(table), ...dateReaders }
  const texts = table.rows.map(({ cells }) => JSON.stringify(cells))
  const rows = table.rows.map((row, index) => {
    const { values, problems } = readRow(row, context)
    const leftOut = texts.indexOf(texts[index]) < index ? 'repeated' : whyNotOwed(row.cells, values)
    return { line: row.line, key: nameKey(row.cells.lender).slice(0, LONGEST_KEY), values, problems, leftOut }
  })
  // A row that stays out anyway must not claim the debt of the row that was added.
  const doubles = findDoubles([...rows.filter(row => !row.leftOut), ...rows.filter(row => row.leftOut)], debts)
  return rows.map(row => (doubles.has(row) ? { ...row, leftOut: 'kept' } : row))
}
