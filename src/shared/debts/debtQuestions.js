// Which questions the debt form asks, given the answers so far, and what is wrong with the answers.
import { monthOf } from '../calendar.js'
import { formatMoney, MAX_CENTAVOS, sumBy } from '../money.js'
import { centavos, day, findProblems, shape, text, wholeNumber } from '../records/fields.js'
import { refuseFuture, refuseTooFar } from './dateChecks.js'
import { hasStatements, isRevolvingKind } from './kinds.js'
import { isPercent, isRate } from './rate.js'
import { debtSchema } from './records.js'
import { frequencyOf, monthlyEquivalent, scheduledDaysIn } from './terms.js'
import { monthlyRateOf } from './typedRate.js'

/**
 * @typedef {object} DebtValues The debt form's answers. Amounts are centavos, and rates are decimal strings.
 * @property {string} kind A key of DEBT_KINDS.
 * @property {string} lenderName
 * @property {'month'|'halfMonth'|'twoWeeks'|'week'|'day'|'once'|'list'|'none'} every
 * @property {'payments'|'balance'} knows "12 payments of ₱1,650, 7 paid" is `paymentCount`, `instalment` and
 *   `paidCount`. The other way is `balance` and `originalAmount`, either of which stands in for the other.
 * @property {'month'|'year'|'included'|'unknown'} interest What `ratePct` is for, or why there is none.
 * @property {string} [laterRateFrom] The day on which `laterRatePct` replaces a promotional rate.
 * @property {string} [minimumPct] A card's minimum, of which `instalment` is then the floor.
 * @property {string} [dueOn] The one due, or any one of those that come every two weeks.
 * @property {{ day: string, amount: number }[]} [dues] The payments of a list.
 * @property {'unknown'|'none'|'fee'|'pesosADay'|'percentADay'|'percentAMonth'} [lateBy] With `lateFee`, and
 *   `latePesos`, or `latePct` of `lateOf`.
 * @property {string} [addedOn] Only when editing: the day that the debt was added, as it stood.
 * The rest are named as in the debt's record.
 */

const MOST_PAYMENTS = 2000

export const isDated = ({ every }) => every === 'once' || every === 'list'
export const repeats = values => !isDated(values) && values.every !== 'none'
const isEdit = ({ addedOn }) => addedOn !== undefined
const hasDues = ({ every }) => every !== 'none'
const isLoan = ({ kind }) => !isRevolvingKind(kind)
const mayCount = values => !isEdit(values) && isLoan(values) && repeats(values)
export const isCounted = values => mayCount(values) && values.knows === 'payments'
const hasRate = values => !isCounted(values) && (values.interest === 'month' || values.interest === 'year')
const mayPayInFull = values => repeats(values) && !isCounted(values) && (!isLoan(values) || values.inFull === true)
const hasInstalment = values => repeats(values) && !(mayPayInFull(values) && values.inFull)
const mayBeShare = values => values.kind === 'card' && hasInstalment(values)
export const isShareOfBill = values => mayBeShare(values) && values.minimumPct !== undefined
const lateIs = (...ways) => values => hasDues(values) && ways.includes(values.lateBy)
const mayBeDeducted = values => isLoan(values) && hasDues(values)

export function isBehind (values, today) {
  if (!isDated(values)) return values.behind === true
  return values.every === 'once' ? values.dueOn < today : (values.dues ?? []).some(due => due.day < today)
}

/** A reminder needs a due that the borrower pays by hand. Before the minimum is typed, one is expected. */
function mayRemind (values) {
  const hasNoMinimum = hasInstalment(values) && values.instalment === 0 && !isShareOfBill(values) &&
    values.kind !== 'payLater'
  return hasDues(values) && !hasNoMinimum && !(mayBeDeducted(values) && values.fromPay)
}

/** Whether each question is asked. Those not named here always are. */
export const ASKS = {
  knows: mayCount,
  paymentCount: isCounted,
  paidCount: isCounted,
  balance: values => !isCounted(values) && (values.every !== 'list' || isEdit(values) || hasRate(values)),
  originalAmount: values => !isCounted(values),
  interest: values => !isCounted(values),
  ratePct: hasRate,
  laterRateFrom: hasRate,
  laterRatePct: values => hasRate(values) && values.laterRateFrom !== undefined,
  inFull: mayPayInFull,
  minimumPct: mayBeShare,
  instalment: hasInstalment,
  dueDay: ({ every }) => every === 'month' || every === 'halfMonth',
  secondDay: ({ every }) => every === 'halfMonth',
  weekday: ({ every }) => every === 'week',
  skipSundays: ({ every }) => every === 'day',
  dueOn: ({ every }) => every === 'once' || every === 'twoWeeks',
  dues: ({ every }) => every === 'list',
  statementDay: values => hasStatements(values.kind) && repeats(values),
  firstDueOn: repeats,
  behind: repeats,
  behindSince: values => repeats(values) && values.behind !== false,
  lateBy: hasDues,
  lateFee: lateIs('fee', 'pesosADay', 'percentADay', 'percentAMonth'),
  latePesos: lateIs('pesosADay'),
  latePct: lateIs('percentADay', 'percentAMonth'),
  lateOf: lateIs('percentADay', 'percentAMonth'),
  fromPay: mayBeDeducted,
  amountReceived: isLoan,
  reminderOn: mayRemind,
  trackedSince: isEdit
}

/** The values without the answers to questions that are no longer asked. */
export const answersIn = values =>
  Object.fromEntries(Object.entries(values).filter(([name]) => ASKS[name]?.(values) ?? true))

/** `{ originalAmount, openingBalance }`, however the borrower gave them. */
export function amountsOf (answers) {
  const { paymentCount, paidCount = 0, instalment, dues, balance, originalAmount } = answers
  if (isCounted(answers)) {
    return { originalAmount: paymentCount * instalment, openingBalance: (paymentCount - paidCount) * instalment }
  }
  const openingBalance = balance ?? (dues ? sumBy(dues, due => due.amount) : originalAmount)
  return { originalAmount: originalAmount ?? openingBalance, openingBalance }
}

const PROBLEMS = {
  balance: /* i18n */ { id: 'debts.form.needBalance', message: 'Enter what you owe now.' },
  rate: /* i18n */ { id: 'debts.form.needRate', message: 'Enter the rate, or 0 if there is none.' },
  rateTooHigh: /* i18n */ { id: 'debts.form.rateTooHigh', message: 'A rate can be up to 30% a month, or 360% a year. If it is more, choose "Already included" and enter the total to repay.' },
  minimum: /* i18n */ { id: 'debts.form.needMinimum', message: 'Enter the minimum, or 0 if there is none.' },
  amount: /* i18n */ { id: 'debts.form.needAmount', message: 'Enter an amount above ₱0.00.' },
  count: /* i18n */ { id: 'debts.form.needCount', message: 'Enter how many payments there are in all.' },
  allPaid: /* i18n */ { id: 'debts.form.allPaid', message: 'This must be fewer than the number of payments.' },
  dayOfMonth: /* i18n */ { id: 'debts.form.needDayOfMonth', message: 'Enter a day from 1 to 31.' },
  weekday: /* i18n */ { id: 'debts.form.needWeekday', message: 'Choose a day of the week.' },
  date: /* i18n */ { id: 'debts.form.needDate', message: 'Choose a date.' },
  percent: /* i18n */ { id: 'debts.form.needPercent', message: 'Enter a percentage above 0, up to 100.' },
  sameDays: /* i18n */ { id: 'debts.form.sameDays', message: 'Choose two different days.' },
  listGap: /* i18n */ { id: 'debts.form.listGap', message: 'Give each payment a date and an amount.' },
  listRepeat: /* i18n */ { id: 'debts.form.listRepeat', message: 'Two payments have the same date. Make them one.' },
  beforeBorrowed: /* i18n */ { id: 'debts.form.beforeBorrowed', message: 'This is before the date borrowed.' },
  notMissedYet: /* i18n */ { id: 'debts.form.notMissedYet', message: 'Choose a due that had passed when you added this debt.' },
  beforeFirstDue: /* i18n */ { id: 'debts.form.beforeFirstDue', message: 'This is before the first due date.' },
  firstDuePassed: /* i18n */ { id: 'debts.form.firstDuePassed', message: 'You have made payments already. For the true cost, choose the day of the first one.' },
  noDueThen: /* i18n */ { id: 'debts.form.noDueThen', message: 'By the answers above, nothing is due on this day. Change this date or the day you pay.' },
  promoOver: /* i18n */ { id: 'debts.form.promoOver', message: 'Choose a date after today.' },
  receivedMore: /* i18n */ { id: 'debts.form.receivedMore', message: 'This is more than the total to repay.' }
}
export const TOO_MUCH = /* i18n */ { id: 'debts.form.tooMuch', message: 'This adds up to more than {most}.', values: { most: formatMoney(MAX_CENTAVOS) } }

const rangeSchema = shape({
  lenderName: debtSchema.fields.lenderName,
  balance: centavos(),
  originalAmount: centavos(),
  instalment: centavos(),
  paymentCount: wholeNumber(1, MOST_PAYMENTS),
  paidCount: wholeNumber(0, MOST_PAYMENTS),
  ratePct: text(10),
  dueDay: wholeNumber(1, 31),
  secondDay: wholeNumber(1, 31),
  statementDay: wholeNumber(1, 31),
  dueOn: day(),
  borrowedOn: day(),
  firstDueOn: day(),
  behindSince: day(),
  laterRateFrom: day(),
  trackedSince: day(),
  amountReceived: debtSchema.fields.amountReceived
})

const isShare = pct => pct !== undefined && isPercent(pct) && Number(pct) > 0

/** The questions that were asked and need an answer. */
function gapsIn (answers) {
  const lacks = name => ASKS[name](answers) && answers[name] === undefined
  const isDueWhole = due => due.day !== undefined && due.amount > 0
  const instalmentGap = isCounted(answers)
    ? !answers.instalment && PROBLEMS.amount
    : lacks('instalment') && !isShareOfBill(answers) && PROBLEMS.minimum
  return {
    balance: lacks('balance') && answers.originalAmount === undefined && answers.every !== 'list' && PROBLEMS.balance,
    paymentCount: lacks('paymentCount') && PROBLEMS.count,
    instalment: instalmentGap,
    ratePct: lacks('ratePct') && PROBLEMS.rate,
    laterRatePct: lacks('laterRatePct') && PROBLEMS.rate,
    dueDay: lacks('dueDay') && PROBLEMS.dayOfMonth,
    secondDay: lacks('secondDay') && PROBLEMS.dayOfMonth,
    // With no fixed bill, only the statement day says that the account is billed at all.
    statementDay: answers.kind === 'payLater' && answers.instalment === 0 && lacks('statementDay') && PROBLEMS.dayOfMonth,
    weekday: lacks('weekday') && PROBLEMS.weekday,
    dueOn: lacks('dueOn') && PROBLEMS.date,
    dues: ASKS.dues(answers) && !(answers.dues?.length > 0 && answers.dues.every(isDueWhole)) && PROBLEMS.listGap,
    behindSince: answers.behind && lacks('behindSince') && PROBLEMS.date,
    lateFee: answers.lateBy === 'fee' && !answers.lateFee && PROBLEMS.amount,
    latePesos: ASKS.latePesos(answers) && !answers.latePesos && PROBLEMS.amount,
    latePct: ASKS.latePct(answers) && !isShare(answers.latePct) && PROBLEMS.percent,
    minimumPct: isShareOfBill(answers) && !isShare(answers.minimumPct) && PROBLEMS.percent,
    trackedSince: lacks('trackedSince') && PROBLEMS.date
  }
}

function amountConflictsIn (answers) {
  const { instalment = 0, every, paidCount, paymentCount, amountReceived, interest } = answers
  const { originalAmount } = amountsOf(answers)
  const isTooMuch = originalAmount > MAX_CENTAVOS ||
    (repeats(answers) && monthlyEquivalent(instalment, every) > MAX_CENTAVOS)
  const refuseRate = ratePct => ratePct !== undefined && !isRate(monthlyRateOf(ratePct, interest)) && PROBLEMS.rateTooHigh
  const zeroField = answers.originalAmount === 0 ? 'originalAmount' : 'balance'
  return {
    [zeroField]: originalAmount === 0 && isLoan(answers) && PROBLEMS.amount,
    [every === 'list' ? 'dues' : 'instalment']: isTooMuch && TOO_MUCH,
    paidCount: paidCount >= paymentCount && PROBLEMS.allPaid,
    ratePct: refuseRate(answers.ratePct),
    laterRatePct: refuseRate(answers.laterRatePct),
    amountReceived: amountReceived > originalAmount && PROBLEMS.receivedMore
  }
}

function dateConflictsIn (answers, today) {
  const { borrowedOn, firstDueOn, behindSince, laterRateFrom, secondDay, trackedSince = today } = answers
  const refuseDue = due => (due < borrowedOn ? PROBLEMS.beforeBorrowed : refuseTooFar(due, today))
  const listed = (answers.dues ?? []).map(due => due.day)
  const skewsTrueCost = answers.paidCount > 0 && firstDueOn > today && borrowedOn && answers.amountReceived
  return {
    secondDay: secondDay !== undefined && secondDay === answers.dueDay && PROBLEMS.sameDays,
    borrowedOn: refuseFuture(borrowedOn, today),
    trackedSince: refuseFuture(answers.trackedSince, today),
    dueOn: refuseDue(answers.dueOn),
    dues: new Set(listed).size < listed.length ? PROBLEMS.listRepeat : listed.map(refuseDue).find(Boolean),
    firstDueOn: skewsTrueCost ? PROBLEMS.firstDuePassed : refuseDue(firstDueOn),
    behindSince: (behindSince > trackedSince && PROBLEMS.notMissedYet) ||
      (behindSince < firstDueOn && PROBLEMS.beforeFirstDue) || refuseDue(behindSince),
    laterRateFrom: laterRateFrom <= today ? PROBLEMS.promoOver : refuseTooFar(laterRateFrom, today)
  }
}

/** The fields of these reports that have a message, or null if none has. */
export function problemsAmong (...reports) {
  const problems = reports.flatMap(report => Object.entries(report ?? {})).filter(([, problem]) => problem)
  return problems.length > 0 ? Object.fromEntries(problems) : null
}

/** What is wrong with the form's values, as `{ field: message }`, or null when they make a debt. */
export function findDebtProblems (values, today) {
  const answers = answersIn(values)
  return problemsAmong(findProblems(rangeSchema, answers), gapsIn(answers)) ??
    problemsAmong(amountConflictsIn(answers), dateConflictsIn(answers, today))
}

/** A first or missed due that lies between two dues would count from the later one, and a due would be lost. */
export function refuseOffSchedule (day, terms) {
  const every = frequencyOf(terms)
  // A daily debt's first due is offered as tomorrow, even on a Saturday.
  if (!day || every === 'day' || isDated({ every })) return false
  return !scheduledDaysIn(monthOf(day), terms).includes(day) && PROBLEMS.noDueThen
}

/** As `findDebtProblems`, for a debt that has had no other terms than these. */
export function findNewDebtProblems (values, today) {
  const { firstDueOn, behindSince, dueDay, every, secondDay, weekday, dueOn } = answersIn(values)
  const terms = { dueDay, schedule: { every, secondDay, weekday, dueOn } }
  return findDebtProblems(values, today) ?? problemsAmong({
    firstDueOn: refuseOffSchedule(firstDueOn, terms),
    behindSince: refuseOffSchedule(behindSince, terms)
  })
}
