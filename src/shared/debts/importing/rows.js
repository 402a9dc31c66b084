// Turns the rows of a DebtTable into the debt form's values, so that an imported debt passes the rules of a typed one.
import { nameKey } from '../../text.js'
import { findNewDebtProblems } from '../debtQuestions.js'
import { readRate, scaleRate } from '../typedRate.js'
import { readAmounts } from './amounts.js'
import { kindIn, saysPaid } from './cells.js'
import { dateReadersFor } from './dates.js'
import { ratePeriodIn } from './headings.js'
import { readSchedule, withoutFirstPeriod } from './schedule.js'

const LONGEST_KEY = 80
const FRACTION = /^0?[.,]\d+$/
const SEVERAL = /[/&,]|\b(?:and|at|or)\b/i
// What is left of an ñ in a file that was not saved as UTF-8.
const LOST_LETTER = '\ufffd'

const TOO_MANY_CELLS = /* i18n */ { id: 'debts.import.tooManyCells', message: 'This row has more cells than the headings, perhaps from a comma in an amount. Check every figure.' }
const FLAT_INTEREST = /* i18n */ { id: 'debts.import.flatInterest', message: 'This kind of interest is added once, at the start. Check that the balance is all that is left to repay.' }
const BROKEN_NAME = /* i18n */ { id: 'debts.import.brokenName', message: 'A letter of this name could not be read. Type it again.' }

/**
 * What only the borrower can say about the sheet's rates: `{ example, per, mayBeFractions }`, or nothing if every
 * rate is plain. `per` is what the heading suggests. A column of 0.03 and 0.025 is often 3% and 2.5%.
 */
export function rateQuestionOf ({ rows }) {
  const isOpen = text => Number(readRate(text).value) !== 0 && (FRACTION.test(text) || (readRate(text).value && !readRate(text).per))
  const open = rows.filter(({ cells }) => cells.rate && isOpen(cells.rate))
  if (open.length === 0) return undefined
  const [{ cells, headings }] = open
  const mayBeFractions = open.every(row => FRACTION.test(row.cells.rate))
  return { example: cells.rate, per: ratePeriodIn(headings.rate), mayBeFractions }
}

/** The question was about the first section's rates. A later one whose heading says otherwise keeps its own period. */
function answersFor (headings, { answers, question }) {
  const own = ratePeriodIn(headings.rate)
  return own && own !== question?.per ? { ...answers, ratePer: own } : answers
}

function readRateCell (text, { ratePer, ratesAreFractions }) {
  const { value, per = ratePer, problem } = readRate(text)
  if (problem) return { problem }
  const ratePct = ratesAreFractions && FRACTION.test(text) ? scaleRate(value, 100, 1) : value
  return { value: { interest: per ?? 'month', ratePct } }
}

/** "Bank" heads any lender and "Lista" titles any sheet, so a heading can give only the other kinds. */
function kindOfRow ({ cells, headings, group = '' }) {
  const headed = [group, headings.lender]
    .filter(text => !SEVERAL.test(text))
    .map(kindIn)
    .find(kind => kind && kind !== 'loan' && kind !== 'tab')
  return kindIn(cells.kind ?? '') ?? kindIn(cells.lender) ?? headed ?? 'other'
}

function readRow (sheetRow, context) {
  const { cells, headings, overflows } = sheetRow
  const { today, answers, readPastDay } = context
  const problems = {}
  const mark = (field, problem) => { problems[field] ??= problem }
  function read (column, field, reader) {
    const { value, problem } = cells[column] ? reader(cells[column]) : {}
    if (problem) mark(field, problem)
    return value
  }
  if (overflows) mark('balance', TOO_MANY_CELLS)
  if (cells.lender.includes(LOST_LETTER)) mark('lenderName', BROKEN_NAME)

  const row = { cells, headings, read, mark }
  const kind = kindOfRow(sheetRow)
  const schedule = readSchedule(row, kind, context)
  const amounts = readAmounts(row, schedule)
  const rate = read('rate', 'ratePct', text => readRateCell(text, answersFor(headings, context)))
  const isFlat = kind === 'fiveSix' || /add.?on/i.test(headings.rate ?? '')
  if (isFlat && Number(rate?.ratePct) > 0 && !amounts.interest) {
    amounts.interest = 'included'
    mark('interest', FLAT_INTEREST)
  }
  const values = withoutFirstPeriod({
    kind,
    lenderName: cells.lender || undefined,
    lateBy: 'unknown',
    knows: 'balance',
    borrowedOn: read('borrowedOn', 'borrowedOn', readPastDay),
    interest: problems.ratePct ? answers.ratePer ?? 'month' : 'unknown',
    ...rate,
    ...schedule,
    ...amounts,
    balance: problems.balance && !overflows ? undefined : amounts.balance
  }, today)
  // A cell that could not be read also leaves a gap, which need not be named as well.
  return { values, problems: Object.keys(problems).length > 0 ? problems : { ...findNewDebtProblems(values, today) } }
}

/**
 * Each debt that is already kept stands for one row of its lender, so a second loan from one lender is still new.
 * Rows with the same balance as a debt claim it first.
 */
function findDoubles (rows, debts) {
  const unclaimed = new Set(debts)
  const doubles = new Set()
  const isSameLender = (row, debt) => row.key === debt.importedAs || row.key === nameKey(debt.lenderName)
  const isSameAmount = ({ values }, debt) => [debt.openingBalance, debt.balance].includes(values.balance)
  for (const isAlike of [isSameAmount, () => true]) {
    for (const row of rows) {
      const debt = !doubles.has(row) && [...unclaimed].find(debt => isSameLender(row, debt) && isAlike(row, debt))
      if (!debt) continue
      unclaimed.delete(debt)
      doubles.add(row)
    }
  }
  return doubles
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
 * The ImportRows of a table. `answers` is `{ ratePer, ratesAreFractions }`, `debts` are those already kept, and
 * `paydays` are the borrower's two days of the month, if they have two.
 */
export function importRows (table, { answers, debts, today, paydays }) {
  const dates = table.rows.flatMap(({ cells }) => [cells.due ?? '', cells.borrowedOn ?? ''])
  const context = { today, paydays, answers, question: rateQuestionOf(table), ...dateReadersFor(dates, today) }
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
