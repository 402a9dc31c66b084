import { useMemo } from 'react'
import { budgetFor } from '../../shared/budget/budget.js'
import { monthlyBudgetOn } from '../../shared/budget/monthlyBudget.js'
import { cached, remembered } from '../../shared/cached.js'
import { periodOf } from '../../shared/periods.js'
import { PROFILE_ID } from '../../shared/profile/records.js'
import { readBudgetBook } from '../helpers/budgetBook.js'
import { readGroceryLineOf } from '../helpers/groceries.js'
import { readPayCycles } from '../helpers/paydays.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { readDebts } from './useDebts.js'
import { useProfile } from './useProfile.js'
import { useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const readSources = sharedReading(
  (store, today) => ({
    today,
    book: readBudgetBook(store),
    debts: readDebts(store, today),
    groceryLineOf: readGroceryLineOf(store, today)
  }),
  sources => sources
)

export function useBudgetSources () {
  const today = useToday()
  return useStoreReading(store => readSources(store, today))
}

const knownBudgetsOf = cached(() => new Map())

/** Home, the planner and each part of the Budget tab ask for the same periods. */
export function budgetOf (period, sources) {
  return remembered(knownBudgetsOf(sources), `${period.kind}/${period.start}/${period.end}`, () => budgetFor(period, sources))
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

/** A month's `income`, `savings`, `expenses` and `capacity`, with `hasIncome` and `hasExpenses`. */
const readMonthlyBudget = sharedReading(
  (store, today) => ({
    today,
    payCycles: readPayCycles(store),
    book: readBudgetBook(store),
    groceryLineOf: readGroceryLineOf(store, today),
    noLivingCosts: store.get('profile', PROFILE_ID)?.noLivingCosts
  }),
  ({ today, ...sources }) => monthlyBudgetOn(today, sources)
)

export function useMonthlyBudget () {
  const today = useToday()
  return useStoreReading(store => readMonthlyBudget(store, today))
}

/** With an income and no expenses, all of it would look spare. */
export function useLacksLivingCosts () {
  const { hasIncome, hasExpenses } = useMonthlyBudget()
  return hasIncome && !hasExpenses
}
