// Loans with a fixed number of payments: how many are paid, and what the loan truly costs.
import { daysBetween } from '../calendar.js'
import { sumBy } from '../money.js'
import { interestAt } from './rate.js'
import { frequencyOf, instalmentOf, instalmentsPerMonth, isDueInFull, isSmallRemainder } from './terms.js'

const LONGEST_MONTHS = 360
const DAYS_A_MONTH = 30

/** The payments that clear a balance on these terms, each with its time in months, or null if they never do. */
function paymentsToClear (balance, terms) {
  const instalment = instalmentOf(terms)
  const [count, months] = instalmentsPerMonth(terms)
  const interestOn = interestAt(terms.monthlyRatePct)
  const payments = []
  let monthsCharged = 0
  let owed = balance
  while (owed > 0) {
    const atMonth = (payments.length + 1) * months / count
    if (atMonth > LONGEST_MONTHS || owed > Number.MAX_SAFE_INTEGER) return null
    for (; monthsCharged + 1 <= atMonth; monthsCharged++) owed += Number(interestOn(BigInt(owed)))
    const amount = isSmallRemainder(owed - instalment, instalment) ? owed : instalment
    payments.push({ amount, atMonth })
    owed -= amount
  }
  return payments
}

const hasInstalments = terms => !isDueInFull(terms) && instalmentOf(terms) > 0

/** `{ paid, total }` for an instalment loan, else null. A penalty never takes back a paid instalment. */
export function instalmentCount (debt) {
  if (!hasInstalments(debt) || !(debt.interestIncluded || debt.type === 'bank_loan')) return null
  const countFor = balance => paymentsToClear(balance, debt)?.length ?? Infinity
  const total = countFor(debt.originalAmount)
  if (total < 2 || total === Infinity) return null
  if (debt.balance === 0) return { paid: total, total }

  const beforeAdded = Math.max(0, total - countFor(debt.openingBalance))
  const paid = Math.max(beforeAdded + debt.coveredDueCount, total - countFor(debt.balance))
  return { paid: Math.min(paid, total - 1), total }
}

function agreedPayments (record) {
  const terms = record.earlierTerms?.[0] ?? record
  if (hasInstalments(terms)) return paymentsToClear(record.originalAmount, terms)
  if (frequencyOf(terms) !== 'once' || !record.borrowedOn) return null

  const atMonth = daysBetween(record.borrowedOn, terms.schedule.dueOn) / DAYS_A_MONTH
  const interestOn = interestAt(terms.monthlyRatePct)
  let owed = BigInt(record.originalAmount)
  for (let month = 0; month < Math.min(LONGEST_MONTHS, Math.max(1, Math.round(atMonth))); month++) owed += interestOn(owed)
  return atMonth > 0 && owed <= Number.MAX_SAFE_INTEGER ? [{ amount: Number(owed), atMonth }] : null
}

/** The monthly rate that discounts the payments to the amount received, by bisection. It is shown, never charged. */
function effectiveRate (received, payments) {
  const worthAt = rate => sumBy(payments, ({ amount, atMonth }) => amount / (1 + rate) ** atMonth)
  let low = 0
  let high = 1
  while (worthAt(high) > received) high *= 2
  for (let step = 0; step < 40; step++) {
    const middle = (low + high) / 2
    if (worthAt(middle) > received) low = middle
    else high = middle
  }
  return high
}

/** What the loan costs on its first terms: `{ cost, repaid, monthlyPct }`, or null when that cannot be known. */
export function trueCost (record) {
  const payments = record.amountReceived && !record.rateUnknown ? agreedPayments(record) : null
  if (!payments) return null
  const repaid = sumBy(payments, payment => payment.amount)
  if (repaid < record.amountReceived) return null
  return { repaid, cost: repaid - record.amountReceived, monthlyPct: effectiveRate(record.amountReceived, payments) * 100 }
}

const HIGHEST_SHOWN_PCT = 1000
export const formatEffectiveRate = monthlyPct => (monthlyPct > HIGHEST_SHOWN_PCT ? 'over 1,000%' : `${monthlyPct.toFixed(2)}%`)
