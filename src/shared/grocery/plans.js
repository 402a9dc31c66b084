import { isDay } from '../calendar.js'
import { PERIOD_KINDS, periodHolds, periodOf } from '../periods.js'

/** One plan for each period kind and start, whichever phone makes it. */
export const planIdOf = ({ kind, start }) => `${kind}:${start}`

export const periodOfPlanId = planId => periodOf(...planId.split(':'))

export function isPlanId (id) {
  const [kind, start] = String(id).split(':')
  return PERIOD_KINDS.includes(kind) && isDay(start) && planIdOf(periodOf(kind, start)) === id
}

/** The data of a period's plan as it starts. */
export const newPlan = (period, today) => ({
  periodKind: period.kind,
  start: period.start,
  shoppingDate: periodHolds(period, today) ? today : period.start
})

/** The date to offer for a trip that ends now. A list is often begun days before it is shopped. */
export const tripDate = ({ period, shoppingDate, dateChosen }, today) => (!dateChosen && periodHolds(period, today) ? today : shoppingDate)
