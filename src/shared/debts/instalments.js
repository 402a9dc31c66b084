// Loans with a fixed number of payments: how many are paid, and what the loan truly costs.
import { cached } from '../cached.js'
import { addDays, daysBetween } from '../calendar.js'
import { sumBy } from '../money.js'
import { openingPosition, positionOf } from '../roadmap/position.js'
import { MINIMUMS_ONLY, buildRoadmap, paymentsOf } from '../roadmap/roadmap.js'
import { firstPayableDay, frequencyOf, instalmentOf, instalmentsPerMonth, isDueInFull } from './terms.js'

const DAYS_A_MONTH = 30

/** The payments that clear a position on minimums alone, or null if they never do. */
function paymentsToClear (position) {
  const [course] = buildRoadmap([position], MINIMUMS_ONLY).courses
  return course.freeOn ? paymentsOf(course) : null
}

/** The payments on `balance` if these terms had held from the start. With no date borrowed, that is the day it was added. */
function paymentsFromStart (record, terms, balance) {
  const start = record.borrowedOn ?? record.trackedSince
  return paymentsToClear(openingPosition(terms, balance, start, firstPayableDay(record) || addDays(start, 1)))
}

const hasInstalments = terms => !isDueInFull(terms) && instalmentOf(terms) > 0

/** `{ paid, total }` for an instalment loan, else null. A penalty never takes back a paid instalment. */
export const instalmentCount = cached(debt => {
  if (!hasInstalments(debt) || !(debt.interestIncluded || debt.type === 'bank_loan')) return null
  const countFor = balance => paymentsFromStart(debt, debt, balance)?.length ?? Infinity
  const total = countFor(debt.originalAmount)
  if (total < 2 || total === Infinity) return null
  if (debt.balance === 0) return { paid: total, total }

  const beforeAdded = debt.openingBalance < debt.originalAmount ? total - countFor(debt.openingBalance) : 0
  const overdue = debt.unpaidDues.filter(({ state }) => state === 'overdue').length
  const toCome = (paymentsToClear(positionOf(debt))?.length ?? Infinity) + Math.max(0, overdue - 1)
  const paid = Math.max(beforeAdded + debt.coveredDueCount, total - toCome)
  return { paid: Math.min(paid, total - 1), total }
})

/** `{ amount, atMonth }` for each payment on the first terms, timed in months from the start. */
function agreedPayments (record) {
  const terms = record.earlierTerms?.[0] ?? record
  const payments = () => paymentsFromStart(record, terms, record.originalAmount)
  if (hasInstalments(terms)) {
    const [count, months] = instalmentsPerMonth(terms)
    return payments()?.map(({ amount }, index) => ({ amount, atMonth: (index + 1) * months / count }))
  }
  if (frequencyOf(terms) !== 'once' || !(record.borrowedOn < terms.schedule.dueOn)) return null
  return payments().map(({ amount, day }) => ({ amount, atMonth: daysBetween(record.borrowedOn, day) / DAYS_A_MONTH }))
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
