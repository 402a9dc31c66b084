import { nearestDay } from '../../shared/grocery/plans.js'
import { periodOf } from '../../shared/periods.js'
import { useBudget } from './useBudget.js'
import { useProfile } from './useProfile.js'
import { useToday } from './useToday.js'

/**
 * The budget `period` in which a list's unbought items count, its grocery `line`, and its `room`, which has the line
 * taken off already and is undefined without an income.
 */
export function useListBudget (list) {
  const { payCycles } = useProfile()
  const { period, groceryLine, room, hasIncome } = useBudget(periodOf(payCycles, nearestDay(list.period, useToday())))
  return { period, line: groceryLine, room: hasIncome ? room : undefined }
}
