// Loans with a fixed number of payments: how many are paid, and what the loan truly costs.
import { cached } from '../cached.js'
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { deriveDebt } from './debt.js'
import { pastDues, remainingDues, uncoveredDues, upcomingDues } from './dues.js'
import { LONGEST_FORECAST_MONTHS } from './forecast.js'
import { percentOf } from './rate.js'
import {
  DAYS_A_MONTH, frequencyOf, instalmentOf, isDueInFull, listedDuesOf, monthlyEquivalent, repeats, shareOfMonth,
  termsHistory, termsOf, thirtiethsBetween
} from './terms.js'

/** Spares listing thirty years of dues when the instalment cannot outpace the interest, or end the loan in that time. */
function isPlainlyEndless (terms, balance) {
  if (!repeats(terms) || isDueInFull(terms) || terms.schedule?.percent) return false
  const monthly = monthlyEquivalent(instalmentOf(terms), frequencyOf(terms))
  const afterAMonth = Math.max(0, balance - monthly)
  return monthly <= percentOf(afterAMonth, terms.monthlyRatePct) || monthly * LONGEST_FORECAST_MONTHS < afterAMonth
}

/** The dues on `balance` had `terms` held from the start, or null if they never clear it. */
function duesFromStart (record, terms, balance) {
  if (isPlainlyEndless(terms, balance)) return null
  const [firstListed] = listedDuesOf(terms)
  // With no date borrowed, the loan starts when it was added, or before the first date of its list.
  const eveOfList = firstListed && addDays(firstListed.day, -1)
  const start = record.borrowedOn ?? (eveOfList < record.trackedSince ? eveOfList : record.trackedSince)
  const loan = {
    ...record,
    ...termsOf(terms),
    earlierTerms: undefined,
    behindSince: undefined,
    firstDueOn: record.firstDueOn ?? addDays(start, 1),
    trackedSince: start,
    openingBalance: balance
  }
  const dues = remainingDues(deriveDebt(loan, {}, start))
  return sumBy(dues, due => due.left - due.interest) >= balance ? dues : null
}

const hasInstalments = terms => frequencyOf(terms) === 'list' || (!isDueInFull(terms) && instalmentOf(terms) > 0)

const countFor = (record, terms, balance) => duesFromStart(record, terms, balance)?.length ?? Infinity

/** How many dues a loan has in all on these terms, and how many had been paid when it was added. */
function agreedCounts ({ record, state }, terms) {
  const listed = listedDuesOf(terms)
  const { firstDay } = state.schedule.slots
  if (listed.length > 0) return { total: listed.length, beforeAdded: listed.filter(({ day }) => day < firstDay).length }

  const { originalAmount, openingBalance } = record
  const total = countFor(record, terms, originalAmount)
  return { total, beforeAdded: openingBalance < originalAmount ? total - countFor(record, terms, openingBalance) : 0 }
}

function countPaidEarly (debt) {
  let count = 0
  for (const { left } of upcomingDues(debt)) {
    if (left > 0) break
    count++
  }
  return count
}

// A missed due that new terms took over has nothing left, though nothing was paid.
const wasPaid = ({ left, paid, onTime, wasExtended }) => left === 0 && !wasExtended && (paid > 0 || onTime !== false)
const countPaidSinceAdded = debt => pastDues(debt).filter(wasPaid).length + countPaidEarly(debt)

function countAsAgreed (debt) {
  const { total, beforeAdded } = agreedCounts(debt, debt)
  if (total === Infinity) return null
  const paid = Math.max(beforeAdded + countPaidSinceAdded(debt), total - uncoveredDues(debt, total).length)
  return { paid: debt.balance === 0 ? total : Math.min(paid, total - 1), total }
}

/** With another instalment or rhythm the agreed number no longer holds, so the dues are counted as they stand. */
function countRescheduled (debt, firstTerms) {
  const { total, beforeAdded = 0 } = hasInstalments(firstTerms) ? agreedCounts(debt, firstTerms) : {}
  if (total === Infinity || (debt.balance > 0 && isPlainlyEndless(debt, debt.balance))) return null
  const paid = beforeAdded + countPaidSinceAdded(debt)
  return { paid, total: paid + uncoveredDues(debt, Infinity).length }
}

const paysAlike = (one, other) => frequencyOf(one) === frequencyOf(other) && instalmentOf(one) === instalmentOf(other)

/** `{ paid, total }` for an instalment loan, else null. A penalty never takes back a paid instalment. */
export const instalmentCount = cached(debt => {
  const isLoan = debt.interestIncluded || debt.type === 'bank_loan' || frequencyOf(debt) === 'list'
  if (!isLoan || debt.statementDay || debt.kind === 'payLater' || debt.wasMoved || !hasInstalments(debt)) return null
  const [firstTerms, ...laterTerms] = termsHistory(debt.record)
  const isAsAgreed = laterTerms.every(terms => paysAlike(terms, firstTerms))
  const count = isAsAgreed ? countAsAgreed(debt) : countRescheduled(debt, firstTerms)
  return count?.total > 1 ? count : null
})

/**
 * The monthly rate that discounts `{ amount, atMonth }` payments to `received`, by bisection. It is shown, never
 * charged.
 */
function discountRate (received, payments) {
  const worthAt = rate => sumBy(payments, ({ amount, atMonth }) => amount / (1 + rate) ** atMonth)
  let low = 0
  let high = 1
  // Payments on the very day of the loan are worth the same at any rate.
  while (worthAt(high) > received && high < 2 ** 40) high *= 2
  for (let step = 0; step < 60; step++) {
    const middle = (low + high) / 2
    if (worthAt(middle) > received) low = middle
    else high = middle
  }
  return high
}

/** The true monthly cost, in percent, of receiving an amount on a day and repaying it by `{ day, amount }` payments. */
export function effectiveMonthlyPct (received, receivedOn, payments) {
  const timed = payments.map(({ day, amount }) => ({ amount, atMonth: thirtiethsBetween(receivedOn, day) / DAYS_A_MONTH }))
  return discountRate(received, timed) * 100
}

/** With no date borrowed, the first payment is taken to come a whole period after the loan. */
function evenlySpacedPct (received, dues, terms) {
  const [months, count] = shareOfMonth(terms)
  return discountRate(received, dues.map(({ amount }, index) => ({ amount, atMonth: (index + 1) * months / count }))) * 100
}

/** What the loan costs on its first terms: `{ cost, repaid, monthlyPct, endsOn }`, or null when that cannot be known. */
export const trueCost = cached(record => {
  const { amountReceived, borrowedOn, rateUnknown, originalAmount } = record
  const [terms] = termsHistory(record)
  const isTimed = borrowedOn !== undefined || (repeats(terms) && !isDueInFull(terms))
  const dues = amountReceived && !rateUnknown && isTimed ? duesFromStart(record, terms, originalAmount) : null
  if (!dues?.length || dues.at(-1).day <= borrowedOn) return null

  const repaid = sumBy(dues, due => due.amount)
  if (repaid < amountReceived) return null
  const monthlyPct = borrowedOn
    ? effectiveMonthlyPct(amountReceived, borrowedOn, dues)
    : evenlySpacedPct(amountReceived, dues, terms)
  return { repaid, cost: repaid - amountReceived, monthlyPct, endsOn: dues.at(-1).day }
})
