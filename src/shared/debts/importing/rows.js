// Turns the rows of a DebtTable into the debt form's values, so that an imported debt passes the rules of a typed one.
import { addMonths, dayInMonth, dayOfMonth, monthOf, weekdayOf } from '../../calendar.js'
import { dayReaderFor } from '../../typedDays.js'
import { nameKey } from '../../text.js'
import { findDebtProblems, repeats } from '../debtQuestions.js'
import { readRate, scaleRate } from '../typedRate.js'
import { kindIn, readAmount, readDue, readFrequency, saysPaid } from './cells.js'
import { ratePeriodIn } from './headings.js'

const LONGEST_KEY = 80
const FRACTION = /^0?[.,]\d+$/
// What is left of an ñ in a file that was not saved as UTF-8.
const LOST_LETTER = '\ufffd'

const TOO_MANY_CELLS = /* i18n */ { id: 'debts.import.tooManyCells', message: 'This row has more cells than the headings, perhaps from a comma in an amount. Check every figure.' }
const PAID_TOO_MUCH = /* i18n */ { id: 'debts.import.paidTooMuch', message: 'The sheet shows more paid than was borrowed. Enter what you owe now.' }
const NO_BALANCE = /* i18n */ { id: 'debts.import.noBalance', message: 'The sheet has no balance for this one. Enter what you owe now.' }
const BROKEN_NAME = /* i18n */ { id: 'debts.import.brokenName', message: 'A letter of this name could not be read. Type it again.' }
const otherFrequency = heading => (/* i18n */ { id: 'debts.import.otherFrequency', message: 'The heading "{heading}" does not fit how often you pay this one. Enter what you pay each time.', values: { heading } })

/**
 * What only the borrower can say about the sheet's rates: `{ example, per, mayBeFractions }`, or nothing if every
 * rate is plain. `per` is what the heading suggests. A column of 0.03 and 0.025 is often 3% and 2.5%.
 */
export function rateQuestionOf ({ rows, headings }) {
  const rates = rows.map(({ cells }) => cells.rate).filter(text => text && Number(readRate(text).value) !== 0)
  const open = rates.filter(text => FRACTION.test(text) || (readRate(text).value && !readRate(text).per))
  if (open.length === 0) return undefined
  return { example: open[0], per: ratePeriodIn(headings.rate), mayBeFractions: open.every(text => FRACTION.test(text)) }
}

function readRateCell (text, { ratePer, ratesAreFractions }) {
  const { value, per = ratePer, problem } = readRate(text)
  if (problem) return { problem }
  const ratePct = ratesAreFractions && FRACTION.test(text) ? scaleRate(value, 100, 1) : value
  return { value: { interest: per ?? 'month', ratePct } }
}

/** A date is the next due: the first to come, or the oldest missed. With no instalment, all is due on it. */
function scheduleFromDate (date, every, instalment, today) {
  if (every === 'once' || (!every && !instalment)) return { every: 'once', dueOn: date }
  const start = date < today ? { behind: true, behindSince: date } : { firstDueOn: date }
  return { every: every ?? 'month', dueDay: dayOfMonth(date), weekday: weekdayOf(date), dueOn: date, ...start }
}

function scheduleOf ({ due = {}, every, instalment, kind }, today) {
  if (due.date) return { ...scheduleFromDate(due.date, every, instalment, today), instalment }
  const hasSchedule = due.every || every || instalment
  if (!hasSchedule) return { every: 'none' }
  const inFull = kind === 'tab' && !instalment
  return { every: every ?? 'month', ...due, inFull, instalment: inFull ? undefined : instalment ?? 0 }
}

/**
 * A sheet gives the next due, seldom the loan's first. Taken for the first, it would be charged all the interest since
 * the date borrowed. So it is dropped where it comes next anyway, and otherwise the date borrowed is.
 */
function withoutFirstPeriod (values, today) {
  const { every, firstDueOn, dueDay, borrowedOn, ratePct } = values
  if (every !== 'month' || !firstDueOn || !borrowedOn) return values
  const comesNext = dayInMonth(addMonths(monthOf(firstDueOn), -1), dueDay) < today
  if (comesNext) return { ...values, firstDueOn: undefined }
  return Number(ratePct) === 0 ? values : { ...values, borrowedOn: undefined }
}

function readRow ({ cells, overflows }, { today, readDay, answers, headings }) {
  const problems = overflows ? { balance: TOO_MANY_CELLS } : {}
  if (cells.lender.includes(LOST_LETTER)) problems.lenderName = BROKEN_NAME
  function read (column, field, reader) {
    const { value, problem } = cells[column] ? reader(cells[column]) : {}
    if (problem) problems[field] ??= problem
    return value
  }

  const kind = kindIn(cells.kind ?? '') ?? kindIn(cells.lender) ?? 'other'
  const originalAmount = read('original', 'originalAmount', readAmount)
  let balance = read('balance', 'balance', readAmount)
  if (!cells.balance && originalAmount !== undefined) balance = originalAmount - (read('paid', 'balance', readAmount) ?? 0)
  if (balance < 0) problems.balance = PAID_TOO_MUCH
  // A blank or a dash among the balances means "all paid" as often as "nothing paid yet".
  if (cells.balance === '' && !cells.paid) problems.balance ??= NO_BALANCE

  const headed = readFrequency(headings.instalment ?? '').value
  const every = read('every', 'every', readFrequency) ?? (cells.instalment && headed !== 'month' ? headed : undefined)
  const due = read('due', 'every', text => readDue(text, { every, readDay }))
  const instalment = read('instalment', 'instalment', readAmount)
  const borrowedOn = read('borrowedOn', 'borrowedOn', readDay)
  const rate = read('rate', 'ratePct', text => readRateCell(text, answers))
  const values = withoutFirstPeriod({
    kind,
    lenderName: cells.lender || undefined,
    lateBy: 'unknown',
    knows: 'balance',
    originalAmount,
    balance: problems.balance && !overflows ? undefined : balance,
    borrowedOn,
    interest: problems.ratePct ? answers.ratePer ?? 'month' : 'unknown',
    ...rate,
    ...scheduleOf({ due, every, instalment, kind }, today)
  }, today)
  if (headed && instalment > 0 && repeats(values) && values.every !== headed) {
    problems.instalment = otherFrequency(headings.instalment)
  }
  // A cell that could not be read also leaves a gap, which need not be named as well.
  return { values, problems: Object.keys(problems).length > 0 ? problems : { ...findDebtProblems(values, today) } }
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

/** The ImportRows of a table. `answers` is `{ ratePer, ratesAreFractions }`, and `debts` are those already kept. */
export function importRows (table, { answers, debts, today }) {
  const readDay = dayReaderFor(table.rows.flatMap(({ cells }) => [cells.due ?? '', cells.borrowedOn ?? '']))
  const rows = table.rows.map(row => ({
    line: row.line,
    key: nameKey(row.cells.lender).slice(0, LONGEST_KEY),
    ...readRow(row, { today, readDay, answers, headings: table.headings })
  }))
  const doubles = findDoubles(rows, debts)
  const texts = table.rows.map(({ cells }) => JSON.stringify(cells))

  function whyLeftOut (row, index) {
    if (doubles.has(row)) return 'kept'
    if (texts.indexOf(texts[index]) < index) return 'repeated'
    // Beside a balance, "Paid" may mean only this month's due.
    const { status = '', balance } = table.rows[index].cells
    if (!balance && saysPaid(status)) return 'markedPaid'
    return row.values.balance === 0 ? 'paid' : undefined
  }
  return rows.map((row, index) => ({ ...row, leftOut: whyLeftOut(row, index) }))
}
