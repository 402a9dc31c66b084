// When a recorded payment counts towards a plan: on its own day or, if it was made ahead, on its due's.
import { cached } from '../cached.js'
import { monthOf } from '../calendar.js'
import { sumBy } from '../money.js'

/**
 * @typedef {object} Paid
 * @property {number} dues What the borrower handed over for dues and late charges.
 * @property {number} deducted Dues that came out of pay.
 * @property {number} extra
 */
export const NOTHING_PAID = { dues: 0, deducted: 0, extra: 0 }

/** A payment entry as {@link Paid} portions, each with its `day`. What another loan paid is in none. */
export function portionsOf ({ day, amount, covers, paidBy, fromPay }) {
  if (paidBy) return []
  const coming = covers.dues.filter(due => due.day > day)
  const fallen = { day, amount: amount - covers.extra - sumBy(coming, due => due.amount) }
  const way = fromPay ? 'deducted' : 'dues'
  return [
    ...[fallen, ...coming].map(due => ({ ...NOTHING_PAID, day: due.day, [way]: due.amount })),
    { ...NOTHING_PAID, day: coming.at(-1)?.day ?? day, extra: covers.extra }
  ]
}

/** A Map from this month, and any later one that was paid ahead, to what is {@link Paid} in it. */
export const paidByMonth = cached(({ payments, today }) => {
  const firstDay = `${monthOf(today)}-01`
  const reachesThisMonth = ({ day, covers }) => day >= firstDay || covers.dues.at(-1)?.day >= firstDay
  const months = new Map()
  for (const portion of payments.filter(reachesThisMonth).flatMap(portionsOf)) {
    if (portion.day < firstDay) continue
    const paid = months.get(monthOf(portion.day)) ?? { ...NOTHING_PAID }
    for (const part of Object.keys(paid)) paid[part] += portion[part]
    months.set(monthOf(portion.day), paid)
  }
  return months
})

/** The dues already paid for this calendar month or a later one. They have used up that much of its limit. */
export const duesPaidIn = (month, debts) => sumBy(debts, debt => paidByMonth(debt).get(month)?.dues ?? 0)
