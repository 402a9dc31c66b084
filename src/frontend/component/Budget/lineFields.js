import { msg, t } from '@lingui/core/macro'
import { mayMeanLastDay, termsFrom } from '../../../shared/budget/lineTerms.js'
import { isTakings } from '../../../shared/budget/occurrences.js'
import { EXPENSE_CATEGORIES } from '../../../shared/budget/records.js'
import { isDay } from '../../../shared/calendar.js'
import { optionsFrom } from '../Common/index.js'
import { ReminderToggle } from '../Reminders/ReminderToggle.jsx'
import { CATEGORY_LABELS, REPEAT_LABELS, describeRepeat } from './lineWords.js'

const mayBeBill = ({ category, repeat }) => EXPENSE_CATEGORIES.includes(category) && repeat !== 'day'

const LABEL = { name: 'label', kind: 'text', label: msg`Name`, placeholder: msg`Sweldo, rent, electricity…` }
const AMOUNT = { name: 'amount', kind: 'money', label: msg`Amount` }
const DATE = { name: 'date', kind: 'date', label: msg`Date` }

export const ONE_OCCURRENCE_FIELDS = [LABEL, AMOUNT, DATE]

function amountHint (answers) {
  if (isTakings(answers)) return msg`What you usually take home in one day.`
  return answers.repeat === 'day' ? msg`For one day.` : undefined
}

function dateHint (answers, setting) {
  if (answers.repeat === 'once' || !isDay(answers.date)) return undefined
  const repeats = describeRepeat(termsFrom(answers, setting))
  return t`${repeats}, from this date.`
}

/** `setting` is as for `termsFrom`. For a new line, `timingOf(category)` sets its usual repeat and date. */
export const lineFields = (setting, timingOf) => [
  { name: 'category', kind: 'choice', label: msg`Kind`, options: optionsFrom(CATEGORY_LABELS), follow: timingOf },
  LABEL,
  { ...AMOUNT, hint: amountHint },
  { name: 'repeat', kind: 'choice', label: msg`Repeats`, options: optionsFrom(REPEAT_LABELS) },
  { ...DATE, hint: answers => dateHint(answers, setting) },
  { name: 'onLastDay', kind: 'switch', label: msg`Always the month’s last day`, when: mayMeanLastDay },
  {
    name: 'isBill',
    kind: 'switch',
    label: msg`This is a bill`,
    hint: msg`It is due on that date, and can have a reminder.`,
    when: mayBeBill
  },
  { name: 'reminderOn', label: msg`Remind me`, Input: ReminderToggle, when: answers => mayBeBill(answers) && answers.isBill }
]
