import { useCallback, useEffect, useMemo } from 'react'
import { emptyList, periodOfList } from '../../shared/grocery/lists.js'
import { isPlanId, listPeriodOf, planIdOf } from '../../shared/grocery/plans.js'
import { isDay } from '../../shared/calendar.js'
import { readGroceryLists, readKnownLists, readListCycles, readPlanningKind } from '../helpers/groceries.js'
import { chooseBook, holdOwnBookOpen, openBookOf } from '../helpers/groceryBooks.js'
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

/** For a screen that writes: what was begun in private stays so if an approval, or a new phone's first sync, arrives. */
export function useStayPrivate () {
  const store = useStore()
  useEffect(() => holdOwnBookOpen(store), [store])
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

/**
 * The list that a link names by its `planId` or by a `day`, or else today's. Browsing to an empty one writes nothing.
 * A link with both, as Budget's has, goes by the day if the plan is the other book's.
 */
export function useGroceryList ({ planId, day } = {}) {
  const today = useToday()
  const { periodHolding } = usePlanningKind()
  const cycles = useStoreReading(readListCycles)
  const goesByPlan = useStoreReading(store =>
    isPlanId(planId) && (!isDay(day) || readGroceryLists(store).some(list => list.id === planId)))
  const period = periodOfList(cycles, goesByPlan ? planId : planIdOf(periodHolding(isDay(day) ? day : today)))
  const stored = useStoreReading(store => readGroceryLists(store).find(list => list.period === period))
  return useMemo(() => stored ?? emptyList(period), [stored, period])
}

export const useGroceryItem = id => useStoreReading(store => openBookOf(store).get('groceryItems', id))
export const useGroceryStaples = () => useStoreReading(store => openBookOf(store).list('groceryStaples'))
