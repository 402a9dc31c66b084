// Lines that keep to the borrower's paydays.
import { dayOfMonth } from '../calendar.js'
import { cycleOn, cyclesOfKind, paydaysAround, periodOf } from '../periods.js'

const REPEAT_BY_EVERY = { week: 'week', twoWeeks: 'twoWeeks', halfMonth: 'cutoff', month: 'month' }
const HALF_MONTH = 15

export const isPayday = (cycle, day) => paydaysAround(cycle, day)[0] === day

/** How a line of this category repeats when it comes with each payday. Varying income comes each day. */
export const repeatOnPaydays = (cycle, category) =>
  (cycle.varies && category === 'income' ? 'day' : REPEAT_BY_EVERY[cycle.every])

/** The timing of a line that falls on each of a cycle's paydays, from the one on `date`. */
export const paydayTiming = (cycle, category, date) => ({
  date,
  repeat: repeatOnPaydays(cycle, category),
  monthDay: cycle.every === 'month' ? cycle.days[0] : undefined,
  monthDays: cycle.every === 'halfMonth' ? cycle.days : undefined
})

/** The timing of pay that is first entered on `day`: every payday, from the latest one. */
export const payTiming = (payCycles, day) => paydayTiming(cycleOn(payCycles, day), 'income', periodOf(payCycles, day).start)

/** Two days of the month, one in each of the borrower's own cutoffs, for a line that starts on `date`. */
export function monthDaysInCutoffs (payCycles, date) {
  const cycle = cycleOn(cyclesOfKind(payCycles, 'cutoff'), date)
  if (cycle.every !== 'halfMonth' || (cycle.days[0] === 15 && cycle.days[1] === 30)) return undefined
  if (isPayday(cycle, date)) return cycle.days

  const [early, late] = cycle.days
  const paydayBefore = number => (number >= early && number < late ? early : late)
  const own = dayOfMonth(date)
  const opposite = own > HALF_MONTH ? own - HALF_MONTH : own + HALF_MONTH
  const otherPayday = paydayBefore(own) === early ? late : early
  const other = paydayBefore(opposite) === otherPayday ? opposite : otherPayday
  return own < other ? [own, other] : [other, own]
}

/** The day of the month that a monthly payday on `date` stands for: February 28 may be the 30th. */
export function monthlyPaydayOn (payCycles, date) {
  const cycle = cycleOn(payCycles, date)
  return cycle.every === 'month' && isPayday(cycle, date) ? cycle.days[0] : undefined
}
