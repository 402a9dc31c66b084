import { useMemo } from 'react'
import { periodOf } from '../../shared/periods.js'
import { useBudget } from './useBudget.js'
import { useGroceryLine } from './useGroceryLine.js'
import { useProfile } from './useProfile.js'

/** The budget period that a plan counts in, and its grocery line. */
export function usePlanGroceryLine ({ shoppingDate }) {
  const { periodKind } = useProfile()
  const period = useMemo(() => periodOf(periodKind, shoppingDate), [periodKind, shoppingDate])
  return { period, line: useGroceryLine(period) }
}

/** The same with the period's `room`, which has the line taken off already and is undefined without an income. */
export function usePlanBudget (plan) {
  const { period, line } = usePlanGroceryLine(plan)
  const { room, hasIncome } = useBudget(period)
  return { period, line, room: hasIncome ? room : undefined }
}
