// From the debt form's values (DebtValues, in debtQuestions.js) to the record that they stand for.
import { dayOfMonth, weekdayOf } from '../calendar.js'
import { byDay } from './days.js'
import { amountsOf, answersIn, isCounted, isDated, repeats } from './debtQuestions.js'
import { DEBT_KINDS } from './kinds.js'
import { CURRENT_RULES } from './records.js'
import { monthlyEquivalent } from './terms.js'
import { monthlyRateOf } from './typedRate.js'

/** The due day starts as the present period's last, so that the first minimum falls in this period's budget. */
export const newDebtValues = (today, periodEnd = today) => ({
  kind: 'other',
  every: 'month',
  knows: 'balance',
  interest: 'month',
  dueDay: dayOfMonth(periodEnd),
  weekday: weekdayOf(today),
  lateBy: 'unknown',
  lateOf: 'dues',
  reminderOn: false
})

function scheduleFrom (answers) {
  const { every, secondDay, weekday, dueOn, minimumPct: percent, dues } = answers
  if (every === 'none') return undefined
  if (every === 'once') return { every, dueOn }
  if (every === 'list') return { every, list: dues.map(({ day, amount }) => ({ day, amount })).sort(byDay) }
  const inFull = answers.inFull || undefined
  const amount = inFull ? undefined : answers.instalment ?? 0
  const skipSundays = answers.skipSundays || undefined
  const isPlainMonthly = every === 'month' && !inFull && !percent
  return isPlainMonthly ? undefined : { every, amount, percent, inFull, secondDay, weekday, dueOn, skipSundays }
}

function lateFrom ({ lateBy = 'unknown', lateFee, latePesos, latePct, lateOf = 'dues' }) {
  if (lateBy === 'unknown') return undefined
  return { fee: lateFee || undefined, amountADay: latePesos, ...(latePct && { [lateBy]: latePct, of: lateOf }) }
}

/** A debt with no due day of its own still needs a day of the month, for when its interest falls monthly. */
function dueDayFrom ({ dueDay, every, dueOn, interestDay }, today) {
  if (every === 'once') return dayOfMonth(dueOn)
  return dueDay ?? interestDay ?? dayOfMonth(today)
}

/** The terms that the answers give, then any that replace them when a promotional rate ends. */
export function termsFrom (answers, today) {
  const { ratePct = '0', interest, laterRateFrom, laterRatePct, statementDay } = answers
  const terms = {
    monthlyRatePct: monthlyRateOf(ratePct, interest),
    minPayment: repeats(answers) ? monthlyEquivalent(answers.instalment ?? 0, answers.every) : 0,
    dueDay: dueDayFrom(answers, today),
    schedule: scheduleFrom(answers),
    statementDay,
    late: lateFrom(answers),
    fromPay: answers.fromPay || undefined
  }
  if (!laterRateFrom) return [terms]
  return [{ ...terms, replacedOn: laterRateFrom }, { ...terms, monthlyRatePct: monthlyRateOf(laterRatePct, interest) }]
}

/** A record keeps its last terms at the top, and those before them in a list. */
export const termFieldsOf = history =>
  ({ ...history.at(-1), earlierTerms: history.length > 1 ? history.slice(0, -1) : undefined })

/** A list holds the payments still to make, so one dated before the debt was added had been missed. */
function behindSinceFrom (answers, today) {
  if (!isDated(answers)) return answers.behindSince
  const { dueOn, list } = scheduleFrom(answers)
  const first = dueOn ?? list[0].day
  return first < (answers.trackedSince ?? today) ? first : undefined
}

export function factsFrom (answers, today) {
  const { lenderName, kind, interest, borrowedOn, firstDueOn, amountReceived, trackedSince = today } = answers
  return {
    lenderName,
    kind,
    type: DEBT_KINDS[kind].type,
    trackedSince,
    interestIncluded: isCounted(answers) || interest === 'included' || undefined,
    rateUnknown: interest === 'unknown' || undefined,
    behindSince: behindSinceFrom(answers, today),
    mustKeepUp: answers.mustKeepUp || undefined,
    reminderOn: answers.reminderOn === true,
    borrowedOn,
    firstDueOn,
    amountReceived
  }
}

/** The record of a new debt, from values that have no problems. */
export function newDebtData (values, today) {
  const answers = answersIn(values)
  return {
    rules: CURRENT_RULES,
    ...factsFrom(answers, today),
    ...amountsOf(answers),
    ...termFieldsOf(termsFrom(answers, today))
  }
}
