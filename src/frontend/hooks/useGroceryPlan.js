import { useMemo } from 'react'
import { isPlanId, newPlan, periodOfPlanId, planIdOf } from '../../shared/grocery/plans.js'
import { planTotals } from '../../shared/grocery/totals.js'
import { sumBy } from '../../shared/money.js'
import { periodOf } from '../../shared/periods.js'
import { useAccountValue } from './useAccountValue.js'
import { useProfile } from './useProfile.js'
import { useRecord, useRecords, useRecordsBy } from './useRecords.js'
import { useToday } from './useToday.js'

/** Whether this phone plans by week, cutoff or month. Until that is chosen it follows the pay frequency. */
export function useGroceryPeriodKind () {
  const { periodKind } = useProfile()
  const [chosen, choose] = useAccountValue('grocery.periodKind')
  return [chosen ?? periodKind, choose]
}

/**
 * The plan that a link names, or else today's: `{ id, period, shoppingDate, limit?, finished?, receiptTotal?, items, totals }`.
 * One that is not `started` is stored nowhere yet, so browsing writes nothing.
 */
export function useGroceryPlan (linkedId) {
  const today = useToday()
  const [kind] = useGroceryPeriodKind()
  const id = isPlanId(linkedId) ? linkedId : planIdOf(periodOf(kind, today))
  const period = useMemo(() => periodOfPlanId(id), [id])
  const record = useRecord('groceryPlans', id)
  const items = useRecordsBy('groceryItems', 'planId', id)
  const purchases = useRecordsBy('adjustments', 'groceryPlanId', id)

  return useMemo(() => {
    const plan = record ?? newPlan(period, items.length > 0 ? period.start : today)
    const totals = planTotals(plan, items, sumBy(purchases, purchase => purchase.amount))
    return { ...plan, id, period, started: record !== undefined, items, totals, debtId: purchases[0]?.debtId }
  }, [id, period, record, items, purchases, today])
}

export const useGroceryItem = id => useRecord('groceryItems', id)
export const useGroceryStaples = () => useRecords('groceryStaples')
