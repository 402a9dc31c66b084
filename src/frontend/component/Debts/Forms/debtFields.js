import { formatWeekday } from '../../../../shared/calendar.js'
import { asksDueDay, asksInstalment, termsDiffer } from '../../../../shared/debts/debtForm.js'
import { DEBT_KINDS, PAYDAYS, isRevolving } from '../../../../shared/debts/kinds.js'
import { readRate } from '../../../../shared/debts/rate.js'
import { optionsFrom } from '../../Common/index.js'
import { ReminderToggle } from '../../Reminders/ReminderToggle.jsx'
import { KIND_OPTIONS } from '../kinds.js'

const FREQUENCY_OPTIONS = optionsFrom({ month: 'Monthly', halfMonth: 'Twice a month', week: 'Weekly', day: 'Daily', once: 'Once' })
const INTEREST_OPTIONS = optionsFrom({ rate: 'Added monthly', included: 'Interest already included', unknown: "I don't know the rate" })
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map(value => ({ value, label: formatWeekday(value).slice(0, 3) }))
const TERMS_FROM_OPTIONS = optionsFrom({ today: 'From today', start: 'From the start' })

const INSTALMENT_HINTS = { month: 'Each month.', halfMonth: 'On each of the two days.', week: 'Each week.', day: 'Each day.' }
const RATE_HINTS = {
  rate: 'Added once a month, as an estimate that you can correct.',
  included: 'Stays at 0, as the amounts above already hold the interest.',
  unknown: 'No interest is added. Match your statement to keep the balance true.'
}

/** A kind brings its usual schedule and interest, but never replaces a rate that was typed. */
function followKind (kind, { rateTyped }) {
  const { schedule, charges } = DEBT_KINDS[kind]
  return { ...schedule, ...(!rateTyped && charges) }
}

const followRate = rate => ({ rateTyped: rate !== undefined, ...(Number(rate) > 0 && { interest: 'rate' }) })
const followInterest = interest => (interest === 'rate' ? {} : { monthlyRatePct: '0', rateTyped: false })
const followFrequency = (every, { secondDay }) => (every === 'halfMonth' && !secondDay ? PAYDAYS : {})

/** `debt` is the one being edited, if any. */
export const debtFields = debt => [
  { name: 'kind', kind: 'choice', label: 'Type', options: KIND_OPTIONS, follow: debt ? undefined : followKind },
  { name: 'lenderName', kind: 'text', label: 'Lender name', autoCapitalize: 'words' },
  {
    name: 'originalAmount',
    kind: 'money',
    label: 'Original amount',
    hint: ({ interest }) => (interest === 'included' ? 'The total to repay, with the interest in it.' : 'What you owed at the start.')
  },
  {
    name: 'balance',
    kind: 'money',
    label: 'Current balance',
    hint: debt ? "A change here is kept in the history as today's statement." : 'Leave it empty if it is still the original amount.'
  },
  { name: 'interest', kind: 'choice', label: 'Interest', options: INTEREST_OPTIONS, follow: followInterest },
  {
    name: 'monthlyRatePct',
    kind: 'text',
    label: 'Monthly interest rate (%)',
    inputMode: 'decimal',
    selectTextOnFocus: true,
    read: readRate,
    follow: followRate,
    hint: ({ interest }) => RATE_HINTS[interest]
  },
  { name: 'every', kind: 'choice', label: 'How often you pay', options: FREQUENCY_OPTIONS, follow: followFrequency },
  {
    name: 'inFull',
    kind: 'switch',
    label: 'I pay the whole balance each time',
    when: ({ every, kind, inFull }) => every !== 'once' && (inFull || isRevolving(DEBT_KINDS[kind].type))
  },
  { name: 'instalment', kind: 'money', label: 'Minimum payment', when: asksInstalment, hint: ({ every }) => `${INSTALMENT_HINTS[every]} Enter 0 if there is none.` },
  { name: 'dueDay', kind: 'wholeNumber', label: 'Due day', when: asksDueDay, hint: 'The day of the month. 31 means its last day.' },
  { name: 'secondDay', kind: 'wholeNumber', label: 'Second due day', when: ({ every }) => every === 'halfMonth' },
  { name: 'weekday', kind: 'choice', label: 'Due every', options: WEEKDAY_OPTIONS, when: ({ every }) => every === 'week' },
  { name: 'dueOn', kind: 'date', label: 'Due date', when: ({ every }) => every === 'once' },
  {
    name: 'termsFrom',
    kind: 'choice',
    label: 'The new terms apply',
    options: TERMS_FROM_OPTIONS,
    when: values => debt?.trackedSince < debt?.today && termsDiffer(debt, values),
    hint: ({ termsFrom }) => (termsFrom === 'start' ? 'For a mistake: past dues and interest are worked out again.' : 'Past dues and interest stay as they were.')
  },
  { name: 'reminderOn', label: 'Remind me', Input: ReminderToggle },
  { name: 'borrowedOn', kind: 'date', label: 'Date borrowed (optional)', optional: true },
  {
    name: 'firstDueOn',
    kind: 'date',
    label: 'No payment is due before (optional)',
    optional: true,
    when: ({ every }) => every !== 'once'
  },
  {
    name: 'amountReceived',
    kind: 'money',
    label: 'Amount received (optional)',
    when: ({ kind }) => !isRevolving(DEBT_KINDS[kind].type),
    hint: ({ every, borrowedOn }) => `What reached you after fees.${every === 'once' && !borrowedOn ? ' With the date borrowed, it' : ' It'} shows the true cost.`
  }
]
