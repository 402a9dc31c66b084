import { planPayCycle, startDaysFor } from '../../shared/budget/newPayCycle.js'
import { profileChangeFor } from '../../shared/profile/payCycleForm.js'
import { readBudgetBook } from './useBudgetLines.js'
import { useProfile } from './useProfile.js'
import { useStore, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const PERIOD_COLLECTIONS = ['budgetLines', 'groceryPlans']

/** For changing the paydays. With no line or list yet, `hasPast` is false and new paydays apply at once. */
export function usePayCycle () {
  const store = useStore()
  const today = useToday()
  const { payCycles } = useProfile()
  const hasPast = useStoreReading(({ list }) => PERIOD_COLLECTIONS.some(collection => list(collection).length > 0))
  const planFor = cycle => planPayCycle(cycle, { payCycles, book: readBudgetBook(store), today })

  return {
    payCycles,
    hasPast,
    startDaysOf: cycle => startDaysFor(cycle, payCycles, today),
    linesToConfirm: cycle => (cycle.from ? planFor(cycle).toConfirm : []),
    change: (cycle, amounts) => store.commit(cycle.from ? planFor(cycle).changes(amounts) : [profileChangeFor([cycle])])
  }
}
