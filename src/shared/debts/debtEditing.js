// The values with which the debt form opens on a stored debt, and the changes that saving it makes.
import { addDays, weekdayOf } from '../calendar.js'
import { formatMoney, MAX_CENTAVOS } from '../money.js'
import { changedTotal } from './changedTotal.js'
import { statementChange } from './changes.js'
import { factsFrom, newDebtValues, termFieldsOf, termsFrom } from './debtForm.js'
import {
  amountsOf, answersIn, findDebtProblems, findNewDebtProblems, isCounted, isDated, TOO_MUCH
} from './debtQuestions.js'
import { pastDues } from './dues.js'
import { DEBT_KINDS, kindOf } from './kinds.js'
import { frequencyOf, termsHistory, termsOf, termsOn } from './terms.js'

const CHOOSE_TOTAL = /* i18n */ { id: 'debts.form.chooseTotal', message: 'Choose the right total.' }
const lessThanMoved = moved => (/* i18n */ { id: 'debts.form.lessThanMoved', message: 'This comes to less than the {moved} left on the old loan. Count that in, or first record the payments that are missing there.', values: { moved } })

const isSame = (left, right) => JSON.stringify(left) === JSON.stringify(right)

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
  const hasNoDate = !terms.schedule && amount === 0 && kindOf(debt) !== 'payLater'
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

/** A renewal starts from the old loan's lender and schedule, on today's date. */
export function renewalValues (debt) {
  const { kind, lenderName, every, instalment, dueDay, secondDay, weekday, skipSundays, reminderOn } = debtValues(debt)
  const firstDueOn = every === 'day' ? addDays(debt.today, 1) : undefined
  const same = { kind, lenderName, every, instalment, dueDay, secondDay, weekday, skipSundays, reminderOn }
  return {
    ...newDebtValues(debt.today),
    ...same,
    knows: 'payments',
    interest: 'included',
    borrowedOn: debt.today,
    firstDueOn
  }
}

function totalFieldOf (answers) {
  if (isCounted(answers)) return 'paymentCount'
  return answers.every === 'list' ? 'dues' : 'balance'
}

/** As `findNewDebtProblems`. A new loan smaller than what moves into it would make the difference vanish. */
export function findRenewalProblems ({ balance, today }, values) {
  const problems = findNewDebtProblems(values, today)
  if (problems) return problems
  const answers = answersIn(values)
  const tooSmall = lessThanMoved(formatMoney(balance))
  if (amountsOf(answers).originalAmount < balance) return { [totalFieldOf(answers)]: tooSmall }
  return answers.amountReceived < balance ? { amountReceived: tooSmall } : null
}

const TERM_QUESTIONS = [
  'every', 'ratePct', 'laterRateFrom', 'laterRatePct', 'instalment', 'minimumPct', 'inFull', 'dueDay', 'secondDay', 'weekday',
  'skipSundays', 'dueOn', 'dues', 'statementDay', 'lateBy', 'lateFee', 'latePesos', 'latePct', 'lateOf', 'fromPay'
]

/** Whether the terms were changed since the form `opened`. The values may still be unfinished. */
export function termsDiffer (opened, values) {
  const [before, after] = [opened, values].map(answersIn)
  const isYearly = after.interest === 'year'
  return isYearly || TERM_QUESTIONS.some(name => !isSame(before[name] || undefined, after[name] || undefined))
}

const listedDaysOf = ({ every, dueOn, dues }) => (every === 'once' ? [dueOn] : dues.map(({ day }) => day))

/** New terms that can only mend a mistake: they change the total, or set a date that has already passed. */
export function mendsTerms (debt, opened, values) {
  if (values.totalFollows && changedTotal(debt, opened, values)) return true
  if (!isDated(values) || values.every !== opened.every || debt.record.earlierTerms) return false
  return listedDaysOf(values).some(day => day < debt.today && !listedDaysOf(opened).includes(day))
}

/** The terms that stay as they were. New ones start today, or tomorrow if today's interest or due has fallen. */
function pastTermsOf (debt) {
  const { record, today } = debt
  if (record.trackedSince >= today) return []
  const hasDueFallen = pastDues(debt, today).length > 0
  const hasInterestFallen = debt.entries.some(({ kind, day }) => kind === 'interest' && day === today)
  const startsOn = hasDueFallen || hasInterestFallen ? addDays(today, 1) : today
  const past = termsHistory(record).filter(({ since }) => !since || since < startsOn)
  return past.map((terms, index) =>
    ({ ...termsOf(terms), replacedOn: index < past.length - 1 ? terms.replacedOn : startsOn }))
}

/** With no balance typed, a debt opens on its original amount, so a mistake in one may be a mistake in both. */
export const mayMendOpening = ({ record }, { originalAmount }) =>
  record.openingBalance === record.originalAmount && originalAmount !== undefined && originalAmount !== record.originalAmount

/** Nothing has happened on the debt yet, so a new balance mends a slip and is no statement. */
export const isJustAdded = debt => debt.trackedSince === debt.today && debt.entries.length === 1

/** As `findDebtProblems`. Only the borrower knows whether new payments mend a slip or spread the same total anew. */
export function findEditProblems (debt, opened, values) {
  const problems = findDebtProblems(values, debt.today)
  const total = changedTotal(debt, opened, values)
  if (problems || !total) return problems
  if (values.totalFollows === undefined) return { totalFollows: CHOOSE_TOTAL }
  return values.totalFollows && total.originalAmount > MAX_CENTAVOS ? { totalFollows: TOO_MUCH } : null
}

function changedFacts (before, after, today) {
  const was = factsFrom(before, today)
  return Object.fromEntries(Object.entries(factsFrom(after, today)).filter(([name, value]) => value !== was[name]))
}

/** The changes that an edit makes: only what differs from the values with which the form `opened`. */
export function debtEditChanges (debt, values, { opened, statementId, now }) {
  const answers = answersIn(values)
  const data = changedFacts(answersIn(opened), answers, debt.today)
  if (data.kind) data.type = DEBT_KINDS[data.kind].type

  if (values.totalFollows) Object.assign(data, changedTotal(debt, opened, values))
  if (termsDiffer(opened, values)) {
    const past = values.termsFrom === 'start' || mendsTerms(debt, opened, values) ? [] : pastTermsOf(debt)
    Object.assign(data, termFieldsOf([...past, ...termsFrom(answers, debt.today)]))
    // A new date agreed today does not undo having been behind.
    if (past.length > 0 && isDated(answers)) delete data.behindSince
  }

  const { balance = opened.balance, originalAmount = opened.originalAmount } = answers
  if (originalAmount !== opened.originalAmount) data.originalAmount = originalAmount
  if (mayMendOpening(debt, answers) && (answers.mendsOpening ?? originalAmount < opened.originalAmount)) {
    data.openingBalance = originalAmount
  }
  const isNewBalance = balance !== opened.balance
  if (isNewBalance && isJustAdded(debt)) data.openingBalance = balance

  const changes = Object.keys(data).length > 0 ? [{ collection: 'debts', id: debt.id, data }] : []
  if (!isNewBalance || isJustAdded(debt)) return changes
  return [...changes, statementChange(debt, { id: statementId, balance, day: debt.today }, now)]
}
