import { useMemo } from 'react'
import { budgetFor } from '../../shared/budget/budget.js'
import { monthlyBudgetFrom } from '../../shared/budget/monthlyBudget.js'
import { periodOf } from '../../shared/periods.js'
import { useBudgetBook } from './useBudgetLines.js'
import { useDebts } from './useDebts.js'
import { useGroceryLine } from './useGroceryLine.js'
import { useProfile } from './useProfile.js'
import { useToday } from './useToday.js'

function useSources () {
  const book = useBudgetBook()
  const debts = useDebts()
  const groceryLineOf = useGroceryLine()
  return useMemo(() => ({ book, debts, groceryLineOf }), [book, debts, groceryLineOf])
}

/** The pay period that holds today. */
export function useCurrentPeriod () {
  const { periodKind } = useProfile()
  const today = useToday()
  return useMemo(() => periodOf(periodKind, today), [periodKind, today])
}

/** The budget of any period: its totals, `room` among them, and what they are made of. */
export function useBudget ({ kind, start, end }) {
  const sources = useSources()
  return useMemo(() => budgetFor({ kind, start, end }, sources), [kind, start, end, sources])
}

/** The budget of each of `periods`, an array that keeps its identity. */
export function useBudgets (periods) {
  const sources = useSources()
  return useMemo(() => periods.map(period => budgetFor(period, sources)), [periods, sources])
}

/** A month's totals, `capacity` among them, counted from the latest payday. */
export function useMonthlyBudget () {
  const sources = useSources()
  const period = useCurrentPeriod()
  return useMemo(() => monthlyBudgetFrom(period, sources), [period, sources])
}
