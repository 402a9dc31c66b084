import { CATEGORY_LABELS, mayMeanLastDay, termsFrom } from '../../../shared/budget/lineTerms.js'
import { EXPENSE_CATEGORIES } from '../../../shared/budget/records.js'
import { describeRepeat } from '../../../shared/budget/repeats.js'
import { isDay } from '../../../shared/calendar.js'
import { optionsFrom } from '../Common/index.js'
import { ReminderToggle } from '../Reminders/ReminderToggle.jsx'

const REPEAT_LABELS = { once: 'One time', week: 'Each week', cutoff: 'Each cutoff', month: 'Monthly' }

const isExpense = ({ category }) => EXPENSE_CATEGORIES.includes(category)

const LABEL = { name: 'label', kind: 'text', label: 'Name', placeholder: 'Sweldo, rent, electricity…' }
const AMOUNT = { name: 'amount', kind: 'money', label: 'Amount' }
const DATE = { name: 'date', kind: 'date', label: 'Date' }

export const ONE_OCCURRENCE_FIELDS = [LABEL, AMOUNT, DATE]

/** `edited` is the occurrence being changed. For a new line, `timingOf(category)` sets its usual repeat and date. */
export const lineFields = ({ edited, timingOf }) => [
  { name: 'category', kind: 'choice', label: 'Kind', options: optionsFrom(CATEGORY_LABELS), follow: timingOf },
  LABEL,
  AMOUNT,
  { name: 'repeat', kind: 'choice', label: 'Repeats', options: optionsFrom(REPEAT_LABELS) },
  {
    ...DATE,
    hint: answers => (answers.repeat !== 'once' && isDay(answers.date) ? `${describeRepeat(termsFrom(answers, edited))}, from this date.` : undefined)
  },
  { name: 'onLastDay', kind: 'switch', label: 'Always the month’s last day', when: mayMeanLastDay },
  { name: 'isBill', kind: 'switch', label: 'This is a bill', hint: 'It is due on that date, and can have a reminder.', when: isExpense },
  { name: 'reminderOn', label: 'Remind me', Input: ReminderToggle, when: answers => isExpense(answers) && answers.isBill }
]
