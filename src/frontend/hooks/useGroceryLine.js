import { useMemo } from 'react'
import { groceryLineFor, summarizePlans } from '../../shared/grocery/budgetLine.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { useStoreReading } from './useRecords.js'

export const readPlanSummaries = sharedReading(
  store => ({
    plans: store.list('groceryPlans'),
    itemsByPlan: store.groups('groceryItems', 'planId'),
    purchasesByPlan: store.groups('adjustments', 'groceryPlanId')
  }),
  summarizePlans
)

export const useGroceryPlanSummaries = () => useStoreReading(readPlanSummaries)

/** The budget's grocery line for a `period` that keeps its identity. */
export function useGroceryLine (period) {
  const summaries = useGroceryPlanSummaries()
  return useMemo(() => groceryLineFor(period, summaries), [period, summaries])
}
