import { useCallback, useMemo } from 'react'
import { groceryLineFor, summarizePlans } from '../../shared/grocery/budgetLine.js'
import { useRecordGroups, useRecords } from './useRecords.js'

export function useGroceryPlanSummaries () {
  const plans = useRecords('groceryPlans')
  const itemsByPlan = useRecordGroups('groceryItems', 'planId')
  const purchasesByPlan = useRecordGroups('adjustments', 'groceryPlanId')
  return useMemo(() => summarizePlans({ plans, itemsByPlan, purchasesByPlan }), [plans, itemsByPlan, purchasesByPlan])
}

/** A function that gives the budget's grocery line for any `{ start, end }`. It changes only when groceries do. */
export function useGroceryLine () {
  const summaries = useGroceryPlanSummaries()
  return useCallback(period => groceryLineFor(period, summaries), [summaries])
}
