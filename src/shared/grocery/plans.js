// A list is stored as a "plan", under an id that says which period it is for.
import { isDay } from '../calendar.js'
import { PERIOD_KINDS, cyclesOfKind, periodOf } from '../periods.js'

/** One plan for each period kind and start, whichever phone makes it. */
export const planIdOf = ({ kind, start }) => `${kind}:${start}`

/** The week, cutoff or month that holds a day, going by these pay cycles. */
export const listPeriodOf = (payCycles, kind, day) => periodOf(cyclesOfKind(payCycles, kind), day)

/** After a change of paydays, this is the period that holds the list's first day. */
export const periodOfPlanId = (payCycles, planId) => listPeriodOf(payCycles, ...planId.split(':'))

export function isPlanId (id) {
  const [kind, start, ...rest] = String(id).split(':')
  return PERIOD_KINDS.includes(kind) && isDay(start) && rest.length === 0
}

export const newPlan = ({ kind, start }) => ({ periodKind: kind, start })

export const overlaps = (left, right) => left.start <= right.end && right.start <= left.end

/** The day of a period that is nearest to today. */
export function nearestDay ({ start, end }, today) {
  if (today < start) return start
  return today > end ? end : today
}
