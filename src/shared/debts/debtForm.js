// The debt form's flat values, and the record that they stand for.
import { addDays, dayOfMonth, weekdayOf } from '../calendar.js'
import { MAX_CENTAVOS } from '../money.js'
import { periodOf } from '../periods.js'
import { centavos, day, shape, wholeNumber } from '../records/fields.js'
import { entryChange } from './changes.js'
import { refuseFuture, refuseTooFar } from './dateChecks.js'
import { DEBT_KINDS, isRevolving, kindOf } from './kinds.js'
import { debtSchema } from './records.js'
import { frequencyOf, instalmentOf, monthlyEquivalent, termsOf } from './terms.js'

export const asksInstalment = ({ every, inFull }) => every !== 'once' && !inFull
export const asksDueDay = ({ every }) => every === 'month' || every === 'halfMonth'

const neededIf = (isAsked, schema, message) =>
  schema.test('needed', message, (value, { parent }) => value !== undefined || !isAsked(parent))

export const debtFormSchema = shape({
  lenderName: debtSchema.fields.lenderName,
  monthlyRatePct: debtSchema.fields.monthlyRatePct.required('Enter the monthly rate, or 0 if there is none.'),
  balance: neededIf(({ originalAmount }) => originalAmount === undefined, centavos(), 'Enter what you owe now.'),
  instalment: neededIf(asksInstalment, centavos(), 'Enter the minimum, or 0 if there is none.'),
  dueDay: neededIf(asksDueDay, wholeNumber(1, 31), 'Enter a day from 1 to 31.'),
  secondDay: neededIf(({ every }) => every === 'halfMonth', wholeNumber(1, 31), 'Enter a day from 1 to 31.'),
  dueOn: neededIf(({ every }) => every === 'once', day(), 'Choose a date.'),
  borrowedOn: day(),
  firstDueOn: day(),
  amountReceived: debtSchema.fields.amountReceived
})

/** The due day starts as the period's last, so that the first minimum falls in this period's budget. */
export function newDebtValues (today, periodKind) {
  const dueDay = dayOfMonth(periodOf(periodKind, today).end)
  return { kind: 'other', interest: 'rate', every: 'month', dueDay, weekday: weekdayOf(today), reminderOn: false }
}

function interestChoiceOf ({ interestIncluded, rateUnknown }) {
  if (interestIncluded) return 'included'
  return rateUnknown ? 'unknown' : 'rate'
}

export function debtValues (debt) {
  const { lenderName, originalAmount, balance, monthlyRatePct, dueDay, reminderOn, borrowedOn, firstDueOn, amountReceived } = debt
  const { inFull, secondDay, weekday = weekdayOf(debt.today), dueOn } = debt.schedule ?? {}
  const schedule = { every: frequencyOf(debt), instalment: debt.dueInFull ? undefined : instalmentOf(debt), inFull, secondDay, weekday, dueOn }
  const facts = { lenderName, originalAmount, balance, monthlyRatePct, dueDay, reminderOn, borrowedOn, firstDueOn, amountReceived }
  return { ...facts, ...schedule, kind: kindOf(debt), interest: interestChoiceOf(debt), interestDay: dueDay, termsFrom: 'today' }
}

/** A daily or weekly debt has no due day of its own, so its interest falls on the day of the month it was borrowed. */
function dueDayFrom (values, today) {
  if (asksDueDay(values)) return values.dueDay
  if (values.every === 'once') return dayOfMonth(values.dueOn ?? today)
  return values.interestDay ?? dayOfMonth(values.borrowedOn ?? today)
}

function termsFrom (values, today) {
  const { every, monthlyRatePct } = values
  const amount = asksInstalment(values) ? values.instalment ?? 0 : undefined
  const schedule = {
    every,
    amount,
    inFull: (every !== 'once' && values.inFull) || undefined,
    secondDay: every === 'halfMonth' ? values.secondDay : undefined,
    weekday: every === 'week' ? values.weekday : undefined,
    dueOn: every === 'once' ? values.dueOn : undefined
  }
  const isPlainMonthly = every === 'month' && !schedule.inFull
  return { monthlyRatePct, minPayment: monthlyEquivalent(amount ?? 0, every), dueDay: dueDayFrom(values, today), schedule: isPlainMonthly ? undefined : schedule }
}

export const termsDiffer = (debt, values) =>
  JSON.stringify(termsFrom(values, debt.today)) !== JSON.stringify(termsFrom(debtValues(debt), debt.today))

function factsFrom (values) {
  const { lenderName, kind, interest, borrowedOn, firstDueOn, amountReceived } = values
  return {
    lenderName,
    kind,
    type: DEBT_KINDS[kind].type,
    originalAmount: values.originalAmount ?? values.balance,
    interestIncluded: interest === 'included' || undefined,
    rateUnknown: interest === 'unknown' || undefined,
    reminderOn: values.reminderOn === true,
    borrowedOn,
    firstDueOn,
    amountReceived
  }
}

/** Either of the two amounts stands in for the other when it is left empty. */
export const newDebtData = (values, today) =>
  ({ ...factsFrom(values), ...termsFrom(values, today), openingBalance: values.balance ?? values.originalAmount, trackedSince: today })

/** New terms start today, or tomorrow if today's interest has already fallen. */
function earlierTermsAfterChange (debt) {
  const interestFellToday = debt.entries.some(({ kind, day }) => kind === 'interest' && day === debt.today)
  const replacedOn = interestFellToday ? addDays(debt.today, 1) : debt.today
  const earlier = debt.earlierTerms ?? []
  const currentSince = earlier.at(-1)?.replacedOn ?? debt.trackedSince
  return currentSince >= debt.today ? debt.earlierTerms : [...earlier, { ...termsOf(debt), replacedOn }]
}

/** `shownBalance` is what the form opened with: only a balance that the borrower changed becomes a statement. */
export function debtEditChanges (debt, values, { shownBalance, statementId, now }) {
  const data = factsFrom(values)
  if (termsDiffer(debt, values)) {
    Object.assign(data, termsFrom(values, debt.today), { earlierTerms: values.termsFrom === 'start' ? undefined : earlierTermsAfterChange(debt) })
  }
  const changes = [{ collection: 'debts', id: debt.id, data }]
  if (values.balance === undefined || values.balance === shownBalance) return changes
  return [...changes, entryChange(debt, 'statements', { id: statementId, balance: values.balance, day: debt.today }, now)]
}

/** What the schema cannot see: values that disagree with each other or with today. */
export function findDebtProblems (values, today) {
  const { type, originalAmount, minPayment } = newDebtData(values, today)
  const { borrowedOn, dueOn, firstDueOn, amountReceived } = values
  const refuseDue = day => (day < borrowedOn ? 'This is before the date borrowed.' : refuseTooFar(day, today))
  return {
    originalAmount: originalAmount === 0 && !isRevolving(type) && 'Enter the amount that you borrowed.',
    instalment: minPayment > MAX_CENTAVOS && 'This adds up to more in a month than a debt can hold.',
    secondDay: values.every === 'halfMonth' && values.secondDay === values.dueDay && 'Choose two different days.',
    borrowedOn: refuseFuture(borrowedOn, today),
    dueOn: refuseDue(dueOn),
    firstDueOn: refuseDue(firstDueOn),
    amountReceived: amountReceived > originalAmount && 'This is more than the original amount.'
  }
}
