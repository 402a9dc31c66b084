// How the debt form draws its questions. Which of them it asks is decided by ASKS.
import { msg, t } from '@lingui/core/macro'
import { addDays, formatWeekday } from '../../../../shared/calendar.js'
import { changedTotal } from '../../../../shared/debts/changedTotal.js'
import { isJustAdded, mayMendOpening, mendsTerms, termsDiffer } from '../../../../shared/debts/debtEditing.js'
import { ASKS, isBehind, isCounted, isShareOfBill } from '../../../../shared/debts/debtQuestions.js'
import { DEBT_KINDS, hasStatements } from '../../../../shared/debts/kinds.js'
import { readBareRate } from '../../../../shared/debts/typedRate.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { optionsFrom } from '../../Common/index.js'
import { ReminderToggle } from '../../Reminders/ReminderToggle.jsx'
import { KIND_OPTIONS } from '../kinds.js'
import { DueListField } from './DueListField.jsx'

const FREQUENCY_OPTIONS = optionsFrom({
  month: msg`Monthly`,
  halfMonth: msg`Twice a month`,
  twoWeeks: msg`Every two weeks`,
  week: msg`Weekly`,
  day: msg`Daily`,
  once: msg`Once`,
  list: msg`Different dates or amounts`,
  none: msg`No date yet`
})
const INTEREST_OPTIONS = optionsFrom({
  month: msg`By the month`,
  year: msg`By the year`,
  included: msg`Already included`,
  unknown: msg`I don't know`
})
const KNOWS_OPTIONS = optionsFrom({ payments: msg`The number of payments`, balance: msg`The balance` })
const LATE_OPTIONS = optionsFrom({
  unknown: msg`I don't know`,
  none: msg`None`,
  fee: msg`A fee for each missed due`,
  pesosADay: msg`Pesos a day`,
  percentADay: msg`A percentage a day`,
  percentAMonth: msg`A percentage a month`
})
const LATE_BASE_OPTIONS = optionsFrom({ dues: msg`The unpaid dues`, balance: msg`The whole balance` })
const TERMS_FROM_OPTIONS = optionsFrom({ today: msg`From today`, start: msg`From the start` })
const INTEREST_HINTS = {
  included: msg`The amounts here already include the interest, so none is added.`,
  unknown: msg`No interest is added. Ask your lender for the balance now and then, and update it here.`
}
const USUAL_PAYDAYS = [15, 30]
const PERCENT = { kind: 'text', inputMode: 'decimal', selectTextOnFocus: true, read: readBareRate }

const weekdayOptions = () => [1, 2, 3, 4, 5, 6, 7].map(value => ({ value, label: formatWeekday(value) }))

/** A question that some debts ask at once, and the others keep under More. */
const upFrontIf = (isUpFront, field) => [
  { ...field, when: isUpFront },
  { ...field, when: values => !isUpFront(values), more: true }
]

function startOfSchedule (every, values, { today, payCycle }) {
  const [dueDay, secondDay] = payCycle?.every === 'halfMonth' ? payCycle.days : USUAL_PAYDAYS
  const tomorrow = addDays(today, 1)
  if (every === 'day' && !values.addedOn && !values.behind) {
    return { firstDueOn: values.firstDueOn ?? tomorrow, offersFirstDue: true }
  }
  return {
    ...(values.offersFirstDue && { firstDueOn: undefined, offersFirstDue: false }),
    ...(every === 'halfMonth' && { dueDay, secondDay })
  }
}

/** A kind brings its usual schedule and interest, but never replaces a rate or a balance that was typed. */
function startOfKind (kind, values, context) {
  const { every = 'month', knows = 'balance', inFull = false, interest, ratePct } = DEBT_KINDS[kind].usual
  return {
    every,
    inFull,
    knows: values.balance === undefined ? knows : 'balance',
    keepsRate: values.rateTyped,
    ...(!values.rateTyped && { interest, ratePct }),
    ...startOfSchedule(every, values, context)
  }
}

function balanceHint ({ every, interest, kind }, debt) {
  if (debt) return isJustAdded(debt) ? undefined : t`A change here counts from today, and shows in the history.`
  if (every === 'list') return t`Leave it empty if it is the sum of the payments.`
  return interest === 'included' && !hasStatements(kind)
    ? t`All that is left to repay, with the interest in it.`
    : t`What you owe today.`
}

function instalmentLabel (values) {
  if (isCounted(values)) return t`Each payment`
  return isShareOfBill(values) ? t`But at least` : t`Minimum payment`
}

function instalmentHint (values) {
  if (values.kind === 'payLater') return t`Your usual bill now. Purchases that you add later go on top of it.`
  return isCounted(values) || isShareOfBill(values) ? undefined : t`What you must pay each time. Enter 0 if there is none.`
}

const amountFields = debt => [
  ...upFrontIf(({ kind }) => kind !== 'other', {
    name: 'knows',
    kind: 'choice',
    label: msg`What I know`,
    options: KNOWS_OPTIONS
  }),
  { name: 'paymentCount', kind: 'wholeNumber', label: msg`Number of payments` },
  { name: 'balance', kind: 'money', label: msg`Current balance`, hint: values => balanceHint(values, debt) },
  { name: 'inFull', kind: 'switch', label: msg`I pay the whole balance each time` },
  {
    name: 'minimumPct',
    ...PERCENT,
    label: msg`Minimum as % of the bill (optional)`,
    hint: msg`Often 3 to 5. Leave it empty for a fixed minimum.`
  },
  { name: 'instalment', kind: 'money', label: instalmentLabel, hint: instalmentHint },
  { name: 'paidCount', kind: 'wholeNumber', label: msg`Payments already made`, placeholder: '0' },
  {
    name: 'dues',
    Input: DueListField,
    label: debt ? msg`Payments` : msg`Payments still to make`,
    hint: debt ? undefined : msg`Include any that you missed. They count as overdue.`
  }
]

/** Dues every two weeks run back from any one of them, so a next due that far off must also be the first. */
function startAtNextDue (dueOn, { every, addedOn, behind, firstDueOn, offersFirstDue }, today) {
  if (every !== 'twoWeeks' || addedOn || behind || (firstDueOn && !offersFirstDue)) return {}
  return { firstDueOn: dueOn >= addDays(today, 14) ? dueOn : undefined, offersFirstDue: true }
}

const dateFields = today => [
  { name: 'dueDay', kind: 'wholeNumber', label: msg`Due day`, hint: msg`The day of the month. 31 means its last day.` },
  { name: 'secondDay', kind: 'wholeNumber', label: msg`Second due day` },
  { name: 'weekday', kind: 'select', label: msg`Day of the week`, options: weekdayOptions },
  {
    name: 'dueOn',
    kind: 'date',
    label: ({ every }) => (every === 'once' ? t`Due date` : t`Next due date`),
    follow: (dueOn, values) => startAtNextDue(dueOn, values, today)
  },
  { name: 'skipSundays', kind: 'switch', label: msg`No payment on Sundays` },
  {
    name: 'statementDay',
    kind: 'wholeNumber',
    label: ({ kind, instalment }) =>
      (kind === 'payLater' && instalment === 0 ? t`Statement day` : t`Statement day (optional)`),
    hint: msg`The day of the month when the bill is made. What you buy after it waits for the next bill.`
  },
  ...upFrontIf(({ every, addedOn }) => every === 'day' && !addedOn, {
    name: 'firstDueOn',
    kind: 'date',
    label: msg`First due date (optional)`,
    optional: true,
    follow: () =>
      ({ offersFirstDue: false })
  })
]

const variesInInterest = ({ kind }) => kind === 'loan' || kind === 'other'
// A rate typed before the kind was chosen still counts, so it must stay in sight.
const showsRate = values => values.kind === 'card' || variesInInterest(values) || values.keepsRate === true

const interestFields = [
  ...upFrontIf(variesInInterest, {
    name: 'interest',
    kind: 'choice',
    label: msg`Interest`,
    options: INTEREST_OPTIONS,
    hint: ({ interest }) =>
      INTEREST_HINTS[interest]
  }),
  ...upFrontIf(showsRate, {
    name: 'ratePct',
    ...PERCENT,
    label: ({ interest }) => (interest === 'year' ? t`Yearly interest rate (%)` : t`Monthly interest rate (%)`),
    follow: rate => ({ rateTyped: rate !== undefined })
  }),
  {
    name: 'laterRateFrom',
    kind: 'date',
    label: msg`End of a promo rate (optional)`,
    hint: msg`The first day of the usual rate.`,
    optional: true,
    more: true
  },
  { name: 'laterRatePct', ...PERCENT, label: msg`Rate after the promo (%)`, more: true }
]

const lateFields = today => [
  {
    name: 'behind',
    kind: 'switch',
    label: ({ addedOn }) => (addedOn ? t`I was behind when I added this` : t`I am behind on this`),
    follow: (behind, { firstDueOn }) => (behind && firstDueOn > today ? { firstDueOn: undefined } : {})
  },
  {
    name: 'behindSince',
    kind: 'date',
    label: msg`Oldest missed due`,
    hint: values => (isCounted(values)
      ? t`Every due since then counts as overdue. After saving, add any charges so far as a penalty.`
      : t`Every due since then counts as overdue. Include the charges so far in the balance above.`),
    when: ({ behind }) => behind
  },
  ...[
    { name: 'lateBy', kind: 'select', label: msg`Late charges`, options: LATE_OPTIONS },
    { name: 'latePesos', kind: 'money', label: msg`Charge for each late day` },
    {
      name: 'latePct',
      ...PERCENT,
      label: ({ lateBy }) => (lateBy === 'percentADay' ? t`Charge a day (%)` : t`Charge a month (%)`)
    },
    { name: 'lateOf', kind: 'choice', label: msg`It is a percentage of`, options: LATE_BASE_OPTIONS },
    {
      name: 'lateFee',
      kind: 'money',
      label: ({ lateBy }) => (lateBy === 'fee' ? t`Fee for each missed due` : t`Fee for each missed due (optional)`)
    }
  ].flatMap(field => upFrontIf(values => isBehind(values, today), field))
]

const factFields = debt => [
  ...upFrontIf(({ kind }) => kind === 'loan', {
    name: 'fromPay', kind: 'switch', label: msg`Deducted from my pay`, hint: msg`Each due counts as paid on its day, unless you say it was not.`
  }),
  { name: 'reminderOn', label: msg`Remind me`, Input: ReminderToggle },
  {
    name: 'originalAmount',
    kind: 'money',
    label: msg`Original amount`,
    hint: msg`What you had to repay at the start. It shows your progress.`,
    follow: debt && (original => ({ mendsOpening: original < debt.originalAmount })),
    more: !debt
  },
  { name: 'borrowedOn', kind: 'date', label: msg`Date borrowed (optional)`, optional: true, more: true },
  {
    name: 'amountReceived',
    kind: 'money',
    label: msg`Amount received (optional)`,
    hint: msg`What reached you after fees. With the date borrowed, it shows the true cost.`,
    more: true
  },
  {
    name: 'mustKeepUp',
    kind: 'switch',
    label: msg`I must keep this one up`,
    hint: msg`It has collateral, a cheque or a guarantor. The payday plan pays it first.`,
    more: true
  }
]

const totalField = (debt, opened) => ({
  name: 'totalFollows',
  kind: 'choice',
  label: msg`The total to repay`,
  hint: msg`Change it if the payments were typed wrongly before.`,
  options (values) {
    const [before, after] = [debt, changedTotal(debt, opened, values)].map(total => formatMoney(total.originalAmount))
    return [{ value: false, label: t`Stays ${before}` }, { value: true, label: t`Becomes ${after}` }]
  },
  when: values => changedTotal(debt, opened, values) !== undefined
})

const editFields = (debt, opened) => [
  {
    name: 'mendsOpening',
    kind: 'switch',
    label: msg`Change the opening balance to match`,
    hint () {
      const opening = formatMoney(debt.openingBalance)
      return t`It is ${opening} now. Turn this on if that amount was a mistake.`
    },
    when: values => mayMendOpening(debt, values)
  },
  {
    name: 'termsFrom',
    kind: 'choice',
    label: msg`The new terms apply`,
    options: TERMS_FROM_OPTIONS,
    when: values => debt.trackedSince < debt.today && termsDiffer(opened, values) && !mendsTerms(debt, opened, values),
    hint: ({ termsFrom }) => (termsFrom === 'start' ? t`For a mistake: past dues and interest are worked out again.` : t`Past dues and interest stay as they were.`)
  },
  {
    name: 'trackedSince',
    kind: 'date',
    label: msg`Day added`,
    hint: msg`Dues and interest count from this day.`,
    more: true
  }
]

const askedOnly = ({ when = () => true, ...field }) =>
  ({ ...field, when: values => (ASKS[field.name]?.(values) ?? true) && when(values) })

/** A new debt is given the borrower's `payCycle`. An edit is given its `debt`, and the values that it `opened` with. */
export function debtFields ({ today, payCycle, debt, opened }) {
  const context = { today, payCycle }
  const kind = { name: 'kind', label: msg`Type`, options: KIND_OPTIONS }
  return [
    payCycle
      ? { ...kind, kind: 'choice', follow: (chosen, values) => startOfKind(chosen, values, context) }
      : { ...kind, kind: 'select' },
    { name: 'lenderName', kind: 'text', label: msg`Lender name`, autoCapitalize: 'words' },
    // A card or a pay-later account is nearly always monthly.
    ...upFrontIf(values => !payCycle || !hasStatements(values.kind), {
      name: 'every',
      kind: 'select',
      label: msg`How often you pay`,
      options: FREQUENCY_OPTIONS,
      follow: (every, values) => startOfSchedule(every, values, context)
    }),
    ...amountFields(debt),
    ...(debt ? [totalField(debt, opened)] : []),
    ...dateFields(today),
    ...interestFields,
    ...lateFields(today),
    ...factFields(debt),
    ...(debt ? editFields(debt, opened) : [])
  ].map(askedOnly)
}

export function labelOfField (fields, name, values) {
  const { label } = fields.find(field => field.name === name)
  return say(typeof label === 'function' ? label(values) : label)
}
