// What the payment form offers before anything is typed.
import { isDay } from '../calendar.js'
import { duesBetween, uncoveredDues } from './dues.js'
import { offeredAmount } from './paying.js'

const MOST_DUES_AHEAD = 62

/** The amount for these dues. The usual rule reaches one coming due, so for more the last of them is named. */
function offerFor (debt, dues) {
  const reachesFurther = dues.length > 1 && dues.at(-1).day > debt.today
  return { amount: offeredAmount(debt, dues), dueOn: reachesFurther ? dues.at(-1).day : undefined, extra: undefined }
}

/** The first `count` uncovered dues, oldest first. */
export const offerForCount = (debt, count) => offerFor(debt, uncoveredDues(debt, count))

/** All that has fallen due, or else the next due. */
export const usualOffer = debt => offerForCount(debt, Math.max(1, debt.unpaidDues.length))

/**
 * `{ amount, dueOn, extra }` for a link to the form. A link with an `amount` is offered as it is. One that names a
 * due offers what is left up to it, or for `count` dues from it; if that due is covered, it offers nothing and
 * gives `coveredOn`, so that an old reminder never opens next month's payment.
 */
export function offerOfLink (debt, { amount, extra, dueOn, count }) {
  if (Number.isInteger(amount)) return { amount, extra: extra === true || undefined, dueOn: extra ? undefined : dueOn }
  if (!isDay(dueOn)) return usualOffer(debt)

  const uncovered = uncoveredDues(debt, debt.unpaidDues.length + MOST_DUES_AHEAD)
  const index = uncovered.findIndex(due => due.day === dueOn || due.scheduledOn === dueOn)
  if (index >= 0) return offerFor(debt, uncovered.slice(0, index + (Number(count) || 1)))
  const isCovered = debt.balance === 0 || duesBetween(debt, dueOn, dueOn).length > 0
  return isCovered ? { coveredOn: dueOn } : usualOffer(debt)
}
