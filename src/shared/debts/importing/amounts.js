// What a row of a debt sheet says is owed, as the debt form's values.
import { readAmount, readCount, readFrequency } from './cells.js'
import { wordsOf } from './headings.js'

const PAID_TOO_MUCH = /* i18n */ { id: 'debts.import.paidTooMuch', message: 'The sheet shows more paid than was borrowed. Enter what you owe now.' }
const NO_BALANCE = /* i18n */ { id: 'debts.import.noBalance', message: 'The sheet has no balance for this one. Enter what you owe now.' }

const COUNTS = ['paymentCount', 'paidCount', 'leftCount']

/** "12 months, 7 paid, ₱1,650 each". Months are payments only on a debt that is paid monthly. */
function fromCounts ({ read, headings }, { every, instalment }) {
  const [all, paid, left] = COUNTS.map(column => read(column, 'balance', readCount))
  const total = all?.outOf ?? all?.count ?? paid?.outOf ?? left?.outOf ?? left?.count + (paid?.count ?? 0)
  const paidSoFar = paid?.count ?? (all?.outOf ? all.count : 0)
  const countsPayments = COUNTS.some(column => /payments|lments|hulog/.test(wordsOf(headings[column] ?? '')))
  if (!total || !instalment || !(every === 'month' || countsPayments)) return undefined
  return { total: total * instalment, left: (left?.count ?? total - paidSoFar) * instalment }
}

/** A term such as "30 days" or "weekly" counts no payments. */
const hasCounts = ({ cells }) =>
  COUNTS.some(column => cells[column] && !/day|araw/i.test(cells[column]) && readFrequency(cells[column]).problem)

/**
 * `{ originalAmount, balance, amountReceived, interest }`. `interest` is 'included' when the sheet gives the total to
 * repay: outright, as so many payments, or as the amount borrowed with its interest in pesos.
 */
export function readAmounts (row, schedule) {
  const { cells, read, mark } = row
  const borrowed = read('original', 'originalAmount', readAmount)
  const interest = read('interestPesos', 'balance', readAmount)
  const counted = hasCounts(row) ? fromCounts(row, schedule) : undefined
  const onePayment = !cells.balance && schedule.instalment > borrowed ? schedule.instalment : undefined
  const withInterest = borrowed && interest ? borrowed + interest : undefined
  const toRepay = read('toRepay', 'originalAmount', readAmount) ?? counted?.total ?? onePayment ?? withInterest
  const originalAmount = toRepay ?? borrowed

  const isPartlyPaid = cells.paidCount || cells.leftCount || counted?.left < counted?.total
  let balance = read('balance', 'balance', readAmount)
  if (isPartlyPaid) balance = counted?.left
  else if (!cells.balance && originalAmount !== undefined) balance = originalAmount - (read('paid', 'balance', readAmount) ?? 0)

  if (balance < 0) mark('balance', PAID_TOO_MUCH)
  // A blank or a dash among the balances means "all paid" as often as "nothing paid yet".
  if ((cells.balance === '' && !cells.paid) || (isPartlyPaid && !counted)) mark('balance', NO_BALANCE)

  const hasInterestInIt = toRepay > borrowed
  // With only the payments left, the total is not what the amount borrowed cost.
  const isWholeLoan = hasInterestInIt && (!cells.leftCount || cells.paymentCount || cells.paidCount)
  return {
    originalAmount,
    balance,
    amountReceived: read('received', 'amountReceived', readAmount) || (isWholeLoan && borrowed) || undefined,
    ...((hasInterestInIt || counted) && { interest: 'included' })
  }
}
