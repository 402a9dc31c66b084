import { useDeferredValue, useMemo } from 'react'
import { STRATEGIES } from '../../shared/debts/projection.js'
import { compareWithPlan, openDebts, planChanges } from '../../shared/roadmap/plan.js'
import { positionOf } from '../../shared/roadmap/position.js'
import { MINIMUMS_ONLY, buildRoadmap, shortfallAgainst } from '../../shared/roadmap/roadmap.js'
import { compareText } from '../../shared/text.js'
import { newId } from '../platform/ids'
import { useMonthlyBudget } from './useBudget.js'
import { useDebts } from './useDebts.js'
import { useRecords, useRecordsBy, useStore } from './useRecords.js'
import { useToday } from './useToday.js'

const newestFirst = (left, right) => compareText(right.createdAt, left.createdAt) || compareText(left.id, right.id)

/** Two offline phones can each save a plan. The later one counts. */
function useSavedPlan () {
  const [record] = [...useRecords('roadmapPlans')].sort(newestFirst)
  const positions = useRecordsBy('roadmapPositions', 'planId', record?.id)
  return useMemo(() => (positions.length > 0 ? { ...record, positions } : undefined), [record, positions])
}

/**
 * `{ debts, open, today, plan, comparison }`, with no plan or comparison until one is saved.
 * It follows a change a moment later, so that a payment's new balance is drawn before any projection is redone.
 */
export function useStanding () {
  const debts = useDeferredValue(useDebts())
  const saved = useSavedPlan()
  const clockDay = useToday()
  const today = debts[0]?.today ?? clockDay
  return useMemo(() => {
    const comparison = saved && compareWithPlan(saved, debts, today)
    return { debts, open: openDebts(debts), today, plan: comparison ? saved : undefined, comparison }
  }, [debts, saved, today])
}

/** Today's balances projected under the saved plan's choices, or else on minimums alone. */
export function useLiveRoadmap ({ open, plan }) {
  return useMemo(() => buildRoadmap(open.map(positionOf), plan ?? MINIMUMS_ONLY), [open, plan])
}

/** `{ snowball, avalanche }`: the roadmap of each strategy with this extra amount. */
export function useBothRoadmaps ({ open }, extraMonthly) {
  return useMemo(() => Object.fromEntries(STRATEGIES.map(strategy =>
    [strategy, buildRoadmap(open.map(positionOf), { strategy, extraMonthly })])), [open, extraMonthly])
}

/** The budget's `capacity` for a month and the roadmap's `shortfall` against it. A budget with no income gives neither. */
export function useCapacity (roadmap, today) {
  const { capacity, hasIncome } = useMonthlyBudget()
  return hasIncome ? { capacity, shortfall: shortfallAgainst(roadmap, capacity, today) } : {}
}

/** `savePlan(choice)` freezes a new plan in place of any other, and returns `{ undo }`. */
export function useSavePlan () {
  const store = useStore()
  const debts = useDebts()
  return choice => store.commit([
    ...store.list('roadmapPlans').map(({ id }) => ({ collection: 'roadmapPlans', id, deleted: true })),
    ...planChanges(debts, choice, { id: newId(), now: store.now() })
  ])
}
