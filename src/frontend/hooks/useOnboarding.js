import { firstIncomeLine } from '../../shared/budget/firstIncomeLine.js'
import { PROFILE_ID } from '../../shared/profile/records.js'
import { useStore, useStoreReading } from './useRecords.js'
import { currentDay } from './useToday.js'

// Fixed, so that answering on two phones makes one line.
const FIRST_INCOME_ID = 'first-income'

const profileChange = data => ({ collection: 'profile', id: PROFILE_ID, data: { ...data, onboarded: true } })

/** An account with any record at all, from any phone, is past onboarding. */
export const useIsNewAccount = () => useStoreReading(store => store.isEmpty())

export function useOnboarding () {
  const store = useStore()

  function finish ({ payFrequency, amount }) {
    const changes = [profileChange({ payFrequency })]
    if (amount) changes.push({ collection: 'budgetLines', id: FIRST_INCOME_ID, data: firstIncomeLine({ amount, payFrequency, today: currentDay() }) })
    store.commit(changes)
  }

  // Automatic, so that it loses to choices made on another phone.
  const skip = () => store.commit([{ ...profileChange(), automatic: true }])

  return { finish, skip }
}
