import { periodOf } from '../../shared/periods.js'
import { useBudget } from './useBudget.js'
import { useProfile } from './useProfile.js'

/**
 * The budget `period` that a plan counts in, its grocery `line`, and its `room`, which has the line taken off already
 * and is undefined without an income.
 */
export function usePlanBudget ({ shoppingDate }) {
  const { periodKind } = useProfile()
  const { period, groceryLine, room, hasIncome } = useBudget(periodOf(periodKind, shoppingDate))
  return { period, line: groceryLine, room: hasIncome ? room : undefined }
}
