// What a row of a debt sheet says is owed, as the debt form's values.
import { daysBetween } from '../../calendar.js'
import { repeats } from '../debtQuestions.js'
import { readAmount, readCount, readFrequency } from './cells.js'
import { wordsOf } from './headings.js'

const PAID_TOO_MUCH = /* i18n */ { id: 'debts.import.paidTooMuch', message: 'The sheet shows more paid than was borrowed. Enter what you owe now.' }
const NO_BALANCE = /* i18n */ { id: 'debts.import.noBalance', message: 'The sheet has no balance for this one. Enter what you owe now.' }
const notCounted = heading => (/* i18n */ { id: 'debts.import.notCounted', message: 'The column "{heading}" may change the balance. Enter what you owe now.', values: { heading } })

const COUNTS = ['paymentCount', 'paidCount', 'leftCount']
const DAYS_TO_FIRST_DUE = { month: 31, halfMonth: 16, twoWeeks: 14, week: 7, day: 1 }

/** A term such as "30 days" or "weekly" counts no payments. */
const hasCounts = ({ cells }) =>
  COUNTS.some(column => cells[column] && !/day|araw/i.test(cells[column]) && readFrequency(cells[column]).problem)

/** How many payments there are, as `{ total, left }`. Any of the three columns may hold a count such as "7/12". */
function readCounts ({ cells, read }) {
  // Beside a balance the counts are not needed, so one that cannot be read marks nothing.
  const countIn = column => (cells.balance ? readCount(cells[column] ?? '').value : read(column, 'balance', readCount))
  const [all, paid, left] = COUNTS.map(countIn)
  const paidSoFar = paid?.count ?? (all?.outOf ? all.count : 0)
  const stated = all?.outOf ?? all?.count ?? paid?.outOf ?? left?.outOf
  if (stated) return { total: stated, left: left?.count ?? stated - paidSoFar }
  return left && { total: left.count + paidSoFar, left: left.count }
}

/** "12 months, 7 paid, ₱1,650 each" in centavos, as `{ total, left }`. */
function amountsFromCounts (row, { every, instalment }, statedBalance) {
  const counts = hasCounts(row) && readCounts(row)
  if (!counts?.total || !instalment) return undefined
  // Months are payments only on a debt that is paid monthly.
  const countsPayments = COUNTS.some(column => /payments|lments|hulog/.test(wordsOf(row.headings[column] ?? '')))
  if (every !== 'month' && !countsPayments) return undefined

  const left = counts.left * instalment
  // Any other balance may be the principal, on which interest is still to come.
  if (statedBalance !== undefined && statedBalance !== left) return undefined
  return { total: counts.total * instalment, left }
}

/** The total with its interest, if the sheet gives it: outright, as its payments, or as the interest in pesos. */
function readTotalToRepay ({ cells, read }, { borrowed, counted, instalment }) {
  const stated = read('toRepay', 'originalAmount', readAmount) ?? counted?.total
  if (stated !== undefined || cells.balance) return stated
  if (instalment > borrowed) return instalment
  const interest = read('interestPesos', 'balance', readAmount)
  return borrowed && interest ? borrowed + interest : undefined
}

/** Payments have fallen due since the date borrowed, and the sheet has no column to say how many were made. */
function hasUntoldPayments ({ headings }, schedule, today) {
  const { borrowedOn, instalment, every } = schedule
  if (headings.paid || headings.paidCount || !borrowedOn || !instalment || !repeats(schedule)) return false
  return daysBetween(borrowedOn, today) > DAYS_TO_FIRST_DUE[every]
}

/** The balance of a row that states none. Where it cannot be known, the row is marked. */
function workOutBalance (row, { originalAmount, counted, mayBePartlyPaid }) {
  const { cells, headings, read, mark } = row
  if (!cells.toRepay && readAmount(cells.penalty ?? '').value > 0) mark('balance', notCounted(headings.penalty))
  // A blank or a dash among the balances means "all paid" as often as "nothing paid yet".
  if (cells.balance === '' && !cells.paid) mark('balance', NO_BALANCE)

  if (cells.paidCount || cells.leftCount || (counted && counted.left < counted.total)) {
    if (!counted) mark('balance', NO_BALANCE)
    return counted?.left
  }
  if (mayBePartlyPaid) mark('balance', NO_BALANCE)
  if (!counted && readAmount(cells.downPayment ?? '').value > 0) mark('balance', notCounted(headings.downPayment))
  return originalAmount && originalAmount - (read('paid', 'balance', readAmount) ?? 0)
}

/** `{ originalAmount, balance, amountReceived }`, with `holdsInterest` when the first two already include it. */
export function readAmounts (row, schedule, today) {
  const { cells, read, mark } = row
  const borrowed = read('original', 'originalAmount', readAmount)
  const statedBalance = read('balance', 'balance', readAmount)
  const counted = amountsFromCounts(row, schedule, statedBalance)
  const toRepay = readTotalToRepay(row, { borrowed, counted, instalment: schedule.instalment })
  const originalAmount = toRepay ?? borrowed

  const mayBePartlyPaid = hasUntoldPayments(row, schedule, today)
  const balance = cells.balance ? statedBalance : workOutBalance(row, { originalAmount, counted, mayBePartlyPaid })
  if (balance < 0) mark('balance', PAID_TOO_MUCH)

  const isAboveBorrowed = toRepay > borrowed
  // With only the payments left, the total is not what the amount borrowed cost.
  const isWholeLoan = isAboveBorrowed && (!cells.leftCount || cells.paymentCount || cells.paidCount)
  return {
    originalAmount,
    balance,
    amountReceived: read('received', 'amountReceived', readAmount) || (isWholeLoan && borrowed) || undefined,
    holdsInterest: isAboveBorrowed || counted !== undefined
  }
}
