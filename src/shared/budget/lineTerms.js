// Between a line's terms and what its form asks.
import { dayInMonth, dayOfMonth, isDay, monthOf } from '../calendar.js'
import { monthDaysInCutoffs, monthlyPaydayOn, payTiming } from './paydayLines.js'
import { keptMonthDay } from './repeats.js'

const LAST_DAY = 31

/** How a new line starts: the first income on every payday, a recurring need monthly, and the rest once. */
export function usualTiming (category, day, { payCycles, hasPay }) {
  const { repeat, date } = category === 'income' && !hasPay
    ? payTiming(payCycles, day)
    : { repeat: category === 'recurring' ? 'month' : 'once', date: day }
  return { repeat, date, onLastDay: monthlyPaydayOn(payCycles, date) === LAST_DAY }
}

/** Monthly from April 30 could mean the 30th or each month's last day, so the form asks. */
export const mayMeanLastDay = ({ repeat, date }) =>
  repeat === 'month' && Boolean(date) && date === dayInMonth(monthOf(date), LAST_DAY) && dayOfMonth(date) < LAST_DAY

/** The answers that carry a line on unchanged from this occurrence. */
export function answersFrom ({ terms, on }) {
  const { category, label, amount, repeat, isBill, reminderOn } = terms
  return { category, label, amount, repeat, isBill, reminderOn, date: on, onLastDay: keptMonthDay(terms) === LAST_DAY }
}

function daysKeptTo ({ date, repeat }, { edited, payCycles }) {
  // A line on the 30th that is edited on February 28 stays on the 30th.
  if (edited?.on === date && edited?.terms.repeat === repeat) {
    return { monthDay: keptMonthDay(edited.terms), monthDays: edited.terms.monthDays }
  }
  if (repeat === 'cutoff') return { monthDays: monthDaysInCutoffs(payCycles, date) }
  return repeat === 'month' ? { monthDay: monthlyPaydayOn(payCycles, date) } : {}
}

/** The terms that a form's answers give. `setting` is `{ payCycles, edited }`, the occurrence that they started from. */
export function termsFrom (answers, setting) {
  const { onLastDay, category, label, amount, date, repeat, isBill, reminderOn } = answers
  const terms = { category, label, amount, date, repeat, isBill, reminderOn, ...(isDay(date) && daysKeptTo(answers, setting)) }
  if (!mayMeanLastDay(answers)) return terms
  if (onLastDay) return { ...terms, monthDay: LAST_DAY }
  return terms.monthDay === LAST_DAY ? { ...terms, monthDay: undefined } : terms
}
