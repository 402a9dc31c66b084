import { t } from '@lingui/core/macro'
import { addLine } from '../../shared/budget/lineChanges.js'
import { payTiming } from '../../shared/budget/paydayLines.js'
import { cycleFrom, profileChangeFor } from '../../shared/profile/payCycleForm.js'
import { PROFILE_ID } from '../../shared/profile/records.js'
import { useStore, useStoreReading } from './useRecords.js'
import { currentDay } from './useToday.js'

// Fixed, so that answering on two phones makes one line.
const FIRST_INCOME_ID = 'first-income'

/** An account with any record at all, from any phone, is past onboarding. */
export const useIsNewAccount = () => useStoreReading(store => store.isEmpty())

export function useOnboarding () {
  const store = useStore()

  function finish ({ amount, ...answers }) {
    const cycle = cycleFrom(answers)
    const profile = profileChangeFor([cycle])
    const pay = {
      category: 'income',
      label: cycle.varies ? t`Takings` : t`My pay`,
      amount,
      ...payTiming([cycle], currentDay())
    }
    store.commit([{ ...profile, data: { ...profile.data, onboarded: true } }, ...(amount ? addLine(FIRST_INCOME_ID, pay) : [])])
  }

  // Automatic, so that it loses to choices made on another phone.
  const skip = () => store.commit([{ collection: 'profile', id: PROFILE_ID, data: { onboarded: true }, automatic: true }])

  return { finish, skip }
}
