// From a stored debt back to the debt form's values.
import { addDays, weekdayOf } from '../calendar.js'
import { isDated } from './debtQuestions.js'
import { kindOf } from './kinds.js'
import { frequencyOf, hasPaymentSet, termsHistory, termsOn } from './terms.js'

function interestChoiceOf ({ interestIncluded, rateUnknown }) {
  if (interestIncluded) return 'included'
  return rateUnknown ? 'unknown' : 'month'
}

function lateValues (late) {
  if (!late) return { lateBy: 'unknown', lateOf: 'dues' }
  const { fee, amountADay, percentADay, percentAMonth, of = 'dues' } = late
  const ways = { pesosADay: amountADay, percentADay, percentAMonth, fee }
  const lateBy = Object.keys(ways).find(way => ways[way]) ?? 'none'
  return { lateBy, lateFee: fee, latePesos: amountADay, latePct: percentADay ?? percentAMonth, lateOf: of }
}

function scheduleValues (terms, debt) {
  const { amount = terms.minPayment, percent, list, weekday = weekdayOf(debt.today), ...rest } = terms.schedule ?? {}
  const hasNoDate = !terms.schedule && !hasPaymentSet(terms)
  const instalment = rest.inFull || isDated(rest) ? undefined : amount
  return { ...rest, every: hasNoDate ? 'none' : frequencyOf(terms), instalment, minimumPct: percent, dues: list, weekday }
}

/** The values with which the form opens to edit a debt. */
export function debtValues (debt) {
  const { record, today, balance } = debt
  const { lenderName, originalAmount, amountReceived, reminderOn } = record
  const { borrowedOn, firstDueOn, behindSince, trackedSince } = record
  // A change made after today's due starts tomorrow, and is what the borrower expects to see.
  const tomorrow = addDays(today, 1)
  const terms = termsOn(record, tomorrow)
  const later = termsHistory(record).find(({ since }) => since > tomorrow)
  return {
    lenderName,
    originalAmount,
    balance,
    reminderOn,
    borrowedOn,
    firstDueOn,
    amountReceived,
    behindSince,
    trackedSince,
    ...scheduleValues(terms, debt),
    ...lateValues(terms.late),
    kind: kindOf(record),
    addedOn: trackedSince,
    interest: Number(terms.monthlyRatePct) > 0 ? 'month' : interestChoiceOf(record),
    ratePct: terms.monthlyRatePct,
    laterRateFrom: later?.since,
    laterRatePct: later?.monthlyRatePct,
    dueDay: terms.dueDay,
    interestDay: terms.dueDay,
    statementDay: terms.statementDay,
    fromPay: terms.fromPay,
    behind: behindSince !== undefined,
    mustKeepUp: record.mustKeepUp,
    termsFrom: 'today'
  }
}
