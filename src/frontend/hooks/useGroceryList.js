import { useCallback, useMemo } from 'react'
import { emptyList, periodOfList } from '../../shared/grocery/lists.js'
import { isPlanId, listPeriodOf, planIdOf } from '../../shared/grocery/plans.js'
import { isDay } from '../../shared/calendar.js'
import { readGroceryLists, readKnownLists, readListCycles, readPlanningKind } from '../helpers/groceries.js'
import { chooseBook, openBookOf } from '../helpers/groceryBooks.js'
import { useStore, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

/** Every list of the open book, oldest first. */
export const useGroceryLists = () => useStoreReading(readGroceryLists)

/** One's own lists and the household's together, for what they tell of prices. */
export const useKnownLists = () => useStoreReading(readKnownLists)

/** `{ isShared, choose(isShared) }`: whether Grocery shows the household's lists or the member's own. */
export function useOpenBook () {
  const store = useStore()
  return { isShared: useStoreReading(() => openBookOf(store).isShared), choose: isShared => chooseBook(store, { isShared }) }
}

/** `{ kind, choose(kind), periodHolding(day, kind?) }` for the kind of list that the open book is planned by. */
export function usePlanningKind () {
  const store = useStore()
  const today = useToday()
  const kind = useStoreReading(() => readPlanningKind(store, today))
  const cycles = useStoreReading(readListCycles)
  const choose = useCallback(chosen => openBookOf(store).chooseKind(chosen), [store])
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

export const useGroceryItem = id => useStoreReading(store => openBookOf(store).get('groceryItems', id))
export const useGroceryStaples = () => useStoreReading(store => openBookOf(store).list('groceryStaples'))
