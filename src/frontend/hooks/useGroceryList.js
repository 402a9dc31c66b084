import { useCallback, useMemo } from 'react'
import { emptyList, periodOfList } from '../../shared/grocery/lists.js'
import { isPlanId, listPeriodOf, planIdOf } from '../../shared/grocery/plans.js'
import { isDay } from '../../shared/calendar.js'
import { PLANNING_KIND, readGroceryLists, readListCycles, readPlanningKind } from '../helpers/groceries.js'
import { useRecord, useRecords, useStore, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

/** Every stored list, oldest first. */
export const useGroceryLists = () => useStoreReading(readGroceryLists)

/** `{ kind, choose(kind), periodHolding(day, kind?) }` for the kind of list that this phone plans by. */
export function usePlanningKind () {
  const store = useStore()
  const today = useToday()
  const kind = useStoreReading(() => readPlanningKind(store, today))
  const cycles = useStoreReading(readListCycles)
  const choose = useCallback(chosen => store.setValue(PLANNING_KIND, chosen), [store])
  return { kind, choose, periodHolding: (day, ofKind = kind) => listPeriodOf(cycles, ofKind, day) }
}

/** The list that a link names by its `planId` or by a `day`, or else today's. Browsing to an empty one writes nothing. */
export function useGroceryList ({ planId, day } = {}) {
  const today = useToday()
  const { periodHolding } = usePlanningKind()
  const cycles = useStoreReading(readListCycles)
  const period = periodOfList(cycles, isPlanId(planId) ? planId : planIdOf(periodHolding(isDay(day) ? day : today)))
  const stored = useStoreReading(store => readGroceryLists(store).find(list => list.period === period))
  return useMemo(() => stored ?? emptyList(period), [stored, period])
}

export const useGroceryItem = id => useRecord('groceryItems', id)
export const useGroceryStaples = () => useRecords('groceryStaples')
