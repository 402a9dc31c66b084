// "What to pay": each lender's next payment on a roadmap, in a form that the payment form can record as it stands.
import { daysBetween, monthOf } from '../calendar.js'
import { NEAR_DUE_DAYS } from '../debts/forecast.js'
import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { inFirstMonth } from './course.js'

/**
 * @typedef {object} NextPayment
 * @property {object} debt
 * @property {number} amount `overdue` and `extra` are parts of it.
 * @property {number} overdue
 * @property {number} extra
 * @property {string} day When it is to be paid by.
 * @property {string} [dueOn] The due that it goes with. Without one it covers no coming due.
 * @property {number} later What the same month asks for after it.
 */

function nextPaymentOf ({ debt, payments }, { today, months }) {
  const [first, second] = payments
  // An extra that no due carries would count in the month in which it is paid, so it waits for its own.
  if (!first || (first.amount === first.extra && monthOf(first.day) > monthOf(today))) return []

  const overdue = first.day === today ? Math.min(debt.overdueAmount, first.amount - first.extra) : 0
  const isNearDue = second?.amount > second?.extra && daysBetween(today, second.day) <= NEAR_DUE_DAYS
  const joins = overdue === first.amount && isNearDue && monthOf(second.day) === monthOf(today) && !months[0].isShort
  const parts = joins ? [first, second] : [first]
  const { day } = parts.at(-1)
  const amount = sumBy(parts, part => part.amount)
  const extra = sumBy(parts, part => part.extra)
  const later = sumBy(inFirstMonth(payments), payment => payment.amount) - amount
  return { debt, amount, overdue, extra, day, dueOn: amount > overdue + extra ? day : undefined, later }
}

const overdueFirst = ({ overdue, day }) => (overdue > 0 ? '' : day)

/** A {@link NextPayment} for each lender, soonest first. */
export const nextPayments = roadmap => roadmap.courses
  .flatMap(course => nextPaymentOf(course, roadmap))
  .sort((left, right) => compareText(overdueFirst(left), overdueFirst(right)))

/**
 * What the payment form opens with. Naming the due, or marking the extra, keeps the extra off the dues after it.
 * A last payment that is made early spares the interest still to fall.
 */
export function paymentFor ({ debt, amount, extra, dueOn }) {
  return { debtId: debt.id, amount: Math.min(amount, debt.balance), ...(dueOn ? { dueOn } : extra > 0 && { extra: true }) }
}
