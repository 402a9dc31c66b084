// Between a line's terms and what its form asks.
import { dayInMonth, dayOfMonth, monthOf } from '../calendar.js'
import { periodOf } from '../periods.js'
import { keptMonthDay } from './repeats.js'

const LAST_DAY = 31

export const CATEGORY_LABELS = { income: 'Income', savings: 'Savings', household: 'Household', recurring: 'Recurring need', other: 'Other expense' }

/** How a new line of a category starts: income on every payday, a recurring need monthly, the rest once. */
export function usualTiming (category, day, periodKind) {
  if (category === 'income') return { repeat: periodKind, date: periodOf(periodKind, day).start }
  return { repeat: category === 'recurring' ? 'month' : 'once', date: day }
}

/** Monthly from April 30 could mean the 30th or each month's last day, so the form asks. */
export const mayMeanLastDay = ({ repeat, date }) =>
  repeat === 'month' && Boolean(date) && date === dayInMonth(monthOf(date), LAST_DAY) && dayOfMonth(date) < LAST_DAY

/** The answers that carry a line on unchanged from this occurrence. */
export function answersFrom ({ terms, on }) {
  const { category, label, amount, repeat, isBill, reminderOn } = terms
  return { category, label, amount, repeat, isBill, reminderOn, date: on, onLastDay: keptMonthDay(terms) === LAST_DAY }
}

function monthDayFrom (answers, edited) {
  const asked = mayMeanLastDay(answers)
  if (asked && answers.onLastDay) return LAST_DAY
  // A line on the 30th that is edited on February 28 stays on the 30th.
  const kept = edited?.on === answers.date && edited?.terms.repeat === answers.repeat ? keptMonthDay(edited.terms) : undefined
  return asked && kept === LAST_DAY ? undefined : kept
}

/** The terms that a form's answers give. `edited` is the occurrence they started from, if any. */
export function termsFrom (answers, edited) {
  const { category, label = CATEGORY_LABELS[category], amount, date, repeat, isBill, reminderOn } = answers
  return { category, label, amount, date, repeat, isBill, reminderOn, monthDay: monthDayFrom(answers, edited) }
}
