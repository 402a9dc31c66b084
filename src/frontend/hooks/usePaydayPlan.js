import { useMemo } from 'react'
import { affordableNextPayday } from '../../shared/payday/nextPayday.js'
import { paydayPlanFor } from '../../shared/payday/paydayPlan.js'
import { nextPeriod } from '../../shared/periods.js'
import { budgetOf, useBudgetSources, useCurrentPeriod, useLacksLivingCosts } from './useBudget.js'
import { useDebtLogs } from './usePromises.js'
import { useRecord, useStore } from './useRecords.js'

/** The present period's payday plan. */
export function usePaydayPlan () {
  const period = useCurrentPeriod()
  const sources = useBudgetSources()
  const logs = useDebtLogs()
  const saved = useRecord('paydayPlans', period.start)
  return useMemo(() => paydayPlanFor(budgetOf(period, sources), { debts: sources.debts, logs, saved }), [period, sources, logs, saved])
}

/**
 * What the next payday could give a row towards the part of its need that has to wait. It is undefined while living
 * costs are not counted, or the money for rent and food would be promised.
 */
export function useAffordableNextPayday (row, plan) {
  const sources = useBudgetSources()
  const logs = useDebtLogs()
  const lacksLivingCosts = useLacksLivingCosts()
  return useMemo(() => {
    if (lacksLivingCosts) return undefined
    const [budget, nextBudget] = [plan.period, nextPeriod(plan.period)].map(period => budgetOf(period, sources))
    return affordableNextPayday(row, plan, { budget, nextBudget, debts: sources.debts, logs })
  }, [row, plan, sources, logs, lacksLivingCosts])
}

/** Commits changes made by shared/payday/planChanges.js, and returns `{ undo }`. */
export const useChangePlan = () => useStore().commit
