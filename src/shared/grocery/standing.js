import { daysBetween } from '../calendar.js'
import { periodHolds } from '../periods.js'

/**
 * Where a list stands, with no figure that only repeats another.
 * - `planned`, `spent` and `left`: each undefined when it has nothing to add. With a limit, `left` is of the limit.
 * - `overLimit`: by how much the whole list would pass its limit.
 * - `aDay`: what is left for each of the `daysLeft`, today included, while the period runs.
 */
export function standingOf ({ period, total, spent, limit }, today) {
  const left = (limit ?? total) - spent
  const isAllSpent = spent > 0 && spent === total
  const daysLeft = periodHolds(period, today) ? daysBetween(today, period.end) + 1 : 0
  return {
    planned: isAllSpent ? undefined : total,
    spent: spent > 0 ? spent : undefined,
    left: left > 0 && (isAllSpent || left !== total) ? left : undefined,
    overLimit: total > limit ? total - limit : undefined,
    daysLeft,
    // Rounded down, so that spending it every day never passes what is left.
    aDay: daysLeft > 1 && left > 0 ? Math.floor(left / daysLeft) : undefined
  }
}
