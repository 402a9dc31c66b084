import { startDaysFor } from '../../shared/budget/newPayCycle.js'
import { changePaydays, planPaydays } from '../helpers/paydays.js'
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

  return {
    payCycles,
    hasPast,
    startDaysOf: cycle => startDaysFor(cycle, payCycles, today),
    linesToConfirm: cycle => (cycle.from ? planPaydays(store, cycle, today).toConfirm : []),
    change: (cycle, amounts) => changePaydays(store, cycle, { today, amounts })
  }
}
