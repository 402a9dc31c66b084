// When a recorded payment counts towards a plan: on its own day or, if it was made ahead, on its due's.
import { cached } from '../cached.js'
import { monthOf } from '../calendar.js'
import { sumBy } from '../money.js'

/** A payment entry as `{ day, dues, extra }` portions. What another loan or the payroll paid is in none. */
export function portionsOf ({ day, amount, covers, paidBy, fromPay }) {
  if (paidBy) return []
  const coming = covers.dues.filter(due => due.day > day)
  const extra = { day: coming.at(-1)?.day ?? day, dues: 0, extra: covers.extra }
  if (fromPay) return [extra]
  const fallen = amount - covers.extra - sumBy(coming, due => due.amount)
  return [{ day, dues: fallen, extra: 0 }, ...coming.map(due => ({ day: due.day, dues: due.amount, extra: 0 })), extra]
}

export const NOTHING_PAID = { dues: 0, extra: 0 }

/** A Map from this month, and any later one that was paid ahead, to the `{ dues, extra }` that count in it. */
export const paidByMonth = cached(({ payments, today }) => {
  const firstDay = `${monthOf(today)}-01`
  const reachesThisMonth = ({ day, covers }) => day >= firstDay || covers.dues.at(-1)?.day >= firstDay
  const months = new Map()
  for (const { day, dues, extra } of payments.filter(reachesThisMonth).flatMap(portionsOf)) {
    const before = months.get(monthOf(day)) ?? NOTHING_PAID
    if (day >= firstDay) months.set(monthOf(day), { dues: before.dues + dues, extra: before.extra + extra })
  }
  return months
})
