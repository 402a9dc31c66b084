import { useDeferredValue, useMemo } from 'react'
import { cached } from '../../shared/cached.js'
import { openDebts } from '../../shared/debts/debt.js'
import { STRATEGIES } from '../../shared/debts/projection.js'
import { compareWithPlan, newPlanChanges } from '../../shared/roadmap/plan.js'
import { positionOf } from '../../shared/roadmap/position.js'
import { resumePlan } from '../../shared/roadmap/resume.js'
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
 * `{ debts, open, today, plan, comparison, choice }`, with no plan or comparison until one is saved.
 * `choice` carries the saved plan on, or else is minimums alone.
 * It follows a change a moment later, so that a payment's new balance is drawn before any projection is redone.
 */
export function useStanding () {
  const debts = useDeferredValue(useDebts())
  const saved = useSavedPlan()
  const clockDay = useToday()
  const today = debts[0]?.today ?? clockDay
  return useMemo(() => {
    const comparison = saved && compareWithPlan(saved, debts, today)
    const plan = comparison ? saved : undefined
    return { debts, open: openDebts(debts), today, plan, comparison, choice: plan ? resumePlan(plan, debts) : MINIMUMS_ONLY }
  }, [debts, saved, today])
}

const latestRoadmapsOf = cached(() => ({}))

/** Home, a debt and both payoff screens ask for the same roadmap, so the latest of each strategy is kept. */
function roadmapFor (debts, choice) {
  const latest = latestRoadmapsOf(debts)
  const key = JSON.stringify([choice.extraMonthly, choice.underWay])
  if (latest[choice.strategy]?.key !== key) {
    latest[choice.strategy] = { key, roadmap: buildRoadmap(openDebts(debts).map(positionOf), choice) }
  }
  return latest[choice.strategy].roadmap
}

/** Today's balances projected under the saved plan's choices, or else on minimums alone. */
export function useLiveRoadmap ({ debts, choice }) {
  return useMemo(() => roadmapFor(debts, choice), [debts, choice])
}

/** `{ snowball, avalanche }`: the roadmap of each strategy with this extra amount. */
export function useBothRoadmaps ({ debts, choice }, extraMonthly) {
  return useMemo(() => Object.fromEntries(STRATEGIES.map(strategy =>
    [strategy, roadmapFor(debts, { ...choice, strategy, extraMonthly })])), [debts, choice, extraMonthly])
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
    ...newPlanChanges(debts, choice, { id: newId(), now: store.now() })
  ])
}
