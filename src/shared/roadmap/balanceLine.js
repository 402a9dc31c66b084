// What was owed, running on into what will be: the points of a balance chart and the rows of a month-by-month table.
import { addMonths, monthOf, monthsBetween } from '../calendar.js'
import { balanceOn } from '../debts/debt.js'
import { latestOf, monthEnd } from '../debts/days.js'
import { sumBy } from '../money.js'

const MONTHS_BACK = 24
const MOST_POINTS = 48

/** A projection with no end is shown this far, since a growing balance soon dwarfs the rest. */
const MONTHS_SHOWN_WITHOUT_END = 24

export const monthsToShow = ({ months, freeOn }) => (freeOn ? months : months.slice(0, MONTHS_SHOWN_WITHOUT_END))

function pastPoints (debts, lastDay) {
  const since = debts.map(debt => debt.trackedSince).sort()[0]
  const months = Math.max(0, monthsBetween(since, lastDay))
  const points = []
  if (months <= MONTHS_BACK) {
    const opening = sumBy(debts, debt => (debt.trackedSince === since ? debt.openingBalance : 0))
    points.push({ kind: 'opening', day: since, balance: opening })
  }
  for (let back = Math.min(months, MONTHS_BACK); back > 0; back--) {
    const day = monthEnd(addMonths(monthOf(lastDay), -back))
    const balance = sumBy(debts, debt => balanceOn(debt, day))
    if (day !== since || balance !== points[0]?.balance) points.push({ kind: 'past', day, balance })
  }
  return points
}

/**
 * `{ kind: opening | past | now | projected, day, balance }`, oldest first. `rows` are a roadmap's months.
 * Once all is paid, the line ends on the day that it reached zero.
 */
export function balanceLine (debts, rows, today) {
  const balance = sumBy(debts, debt => debt.balance)
  const now = { kind: 'now', day: balance > 0 ? today : latestOf(debts.map(debt => debt.paidOffOn)), balance }
  const past = pastPoints(debts, now.day).filter(point => point.day < now.day || point.balance !== balance)
  const projected = rows.map(row => ({ kind: 'projected', day: monthEnd(row.month), balance: row.balance }))

  const stride = Math.ceil((past.length + 1 + projected.length) / MOST_POINTS)
  const thinned = points => points.filter((_, index) => (points.length - 1 - index) % stride === 0)
  return [...thinned([...past, now]), ...thinned(projected)]
}
