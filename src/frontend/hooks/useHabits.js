import { useMemo } from 'react'
import { savedUpTo } from '../../shared/budget/budget.js'
import { monthlyDuesOn } from '../../shared/budget/monthlyBudget.js'
import { estimateHabits } from '../../shared/habits/estimateHabits.js'
import { useMonthlyBudget } from './useBudget.js'
import { useBudgetBook } from './useBudgetLines.js'
import { useDebts } from './useDebts.js'
import { useProfile } from './useProfile.js'
import { useToday } from './useToday.js'

export function useHabits () {
  const debts = useDebts()
  const book = useBudgetBook()
  const month = useMonthlyBudget()
  const today = useToday()
  const { payCycles } = useProfile()
  return useMemo(
    () => estimateHabits({ debts, month, ...monthlyDuesOn(today, { payCycles, debts }), saved: savedUpTo(today, book), today }),
    [debts, book, month, payCycles, today]
  )
}
