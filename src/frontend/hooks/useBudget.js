import { useMemo } from 'react'
import { budgetFor } from '../../shared/budget/budget.js'
import { monthlyBudgetFrom } from '../../shared/budget/monthlyBudget.js'
import { cached, remembered } from '../../shared/cached.js'
import { groceryLineFor } from '../../shared/grocery/budgetLine.js'
import { periodOf } from '../../shared/periods.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { readBudgetBook } from './useBudgetLines.js'
import { readDebts } from './useDebts.js'
import { readPlanSummaries } from './useGroceryPlanSummaries.js'
import { useProfile } from './useProfile.js'
import { useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const readSources = sharedReading(
  (store, today) => ({ book: readBudgetBook(store), debts: readDebts(store, today), summaries: readPlanSummaries(store) }),
  ({ book, debts, summaries }) => ({ book, debts, groceryLineOf: period => groceryLineFor(period, summaries) })
)

export function useBudgetSources () {
  const today = useToday()
  return useStoreReading(store => readSources(store, today))
}

const knownBudgetsOf = cached(() => new Map())

/** Home, the planner and each part of the Budget tab ask for the same periods. */
export function budgetOf (period, sources) {
  return remembered(knownBudgetsOf(sources), `${period.start}/${period.end}`, () => budgetFor(period, sources))
}

/** The pay period that holds today. */
export function useCurrentPeriod () {
  const { payCycles } = useProfile()
  const today = useToday()
  return useMemo(() => periodOf(payCycles, today), [payCycles, today])
}

/** The budget of any period: its totals, `room` among them, and what they are made of. */
export const useBudget = period => budgetOf(period, useBudgetSources())

/** The budget of each of `periods`, an array that keeps its identity. */
export function useBudgets (periods) {
  const sources = useBudgetSources()
  return useMemo(() => periods.map(period => budgetOf(period, sources)), [periods, sources])
}

/** A month's totals, `capacity` among them, counted from the latest payday. */
export function useMonthlyBudget () {
  const sources = useBudgetSources()
  const period = useCurrentPeriod()
  return useMemo(() => monthlyBudgetFrom(period, sources), [period, sources])
}
