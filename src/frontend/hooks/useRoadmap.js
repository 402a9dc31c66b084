import { useDeferredValue, useMemo, useState } from 'react'
import { coursesFromPositions } from '../../shared/roadmap/formerPlan.js'
import { offerChanges } from '../../shared/roadmap/offer.js'
import { compareOffer } from '../../shared/roadmap/offerComparison.js'
import { newPlanChanges } from '../../shared/roadmap/plan.js'
import { standingOf } from '../../shared/roadmap/standing.js'
import { compareText } from '../../shared/text.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { newId } from '../platform/ids'
import { useMonthlyBudget } from './useBudget.js'
import { useDebts } from './useDebts.js'
import { useStore, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const newestFirst = (left, right) => compareText(right.createdAt, left.createdAt) || compareText(left.id, right.id)

/** Two offline phones can each save a plan. The later one counts. */
const readPlan = sharedReading(
  store => {
    const [record] = [...store.list('roadmapPlans')].sort(newestFirst)
    const partsIn = collection => store.groups(collection, 'planId').get(record?.id)
    return { record, courses: partsIn('roadmapCourses'), positions: partsIn('roadmapPositions') }
  },
  ({ record, courses, positions }) => {
    const frozen = courses ?? (positions && coursesFromPositions(record, positions))
    return frozen && { ...record, courses: frozen }
  }
)

const readStanding = sharedReading((store, inputs) => inputs, standingOf)

/** The borrower's Standing. It follows a change a moment later, so that a new balance is drawn before any forecast. */
export function useStanding () {
  const store = useStore()
  const debts = useDebts()
  const saved = useStoreReading(readPlan)
  const clockDay = useToday()
  const today = debts[0]?.today ?? clockDay
  const { capacity, windfall, hasIncome, hasExpenses } = useMonthlyBudget()
  const latest = useMemo(
    () => ({ debts, saved, today, capacity, windfall, hasIncome, hasExpenses }),
    [debts, saved, today, capacity, windfall, hasIncome, hasExpenses]
  )
  const inputs = useDeferredValue(latest)
  return useMemo(() => readStanding(store, inputs), [store, inputs])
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

/** The `comparison` of an offer with things as they are, which stores nothing, and `take()`, which returns `{ undo }`. */
export function useOffer (offer, standing) {
  const store = useStore()
  const { debts, today } = standing
  // Once taken, the offer is one of the debts, and would be compared with itself while its screen slides away.
  const [takenFrom, setTakenFrom] = useState()
  const from = takenFrom ?? standing
  const comparison = useMemo(() => compareOffer(offer, from, { id: 'offer', now: store.now() }), [offer, from, store])

  function take () {
    setTakenFrom(standing)
    return store.commit(offerChanges(offer, debts, { id: newId(), today, now: store.now() }))
  }

  return { comparison, take }
}
