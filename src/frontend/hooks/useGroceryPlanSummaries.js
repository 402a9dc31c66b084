import { summarizePlans } from '../../shared/grocery/budgetLine.js'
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
