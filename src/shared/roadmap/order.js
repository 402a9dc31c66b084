// The order in which debts get what the dues leave of a month's sum.
import { compareText } from '../text.js'

const smallestBalanceFirst = (left, right) => left.balance - right.balance || compareText(left.id, right.id)
const highestRateFirst = (left, right) =>
  Number(right.monthlyRatePct) - Number(left.monthlyRatePct) || smallestBalanceFirst(left, right)

const COMPARISONS = { snowball: smallestBalanceFirst, avalanche: highestRateFirst, own: smallestBalanceFirst }
export const STRATEGIES = Object.keys(COMPARISONS)

/** The debts whose ids are in `order` come first, as listed. The rest follow by the `strategy`. */
export function inOrder (debts, { strategy, order = [] }) {
  const places = new Map(order.map((id, index) => [id, index]))
  const placeOf = debt => places.get(debt.id) ?? order.length
  return [...debts].sort((left, right) => placeOf(left) - placeOf(right) || COMPARISONS[strategy](left, right))
}
