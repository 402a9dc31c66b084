import { useCallback, useMemo } from 'react'
import { PERIOD_KIND_BY_PAY_FREQUENCY } from '../../shared/periods.js'
import { DEFAULT_PROFILE, PROFILE_ID } from '../../shared/profile/records.js'
import { useRecord, useStore } from './useRecords.js'

export function useProfile () {
  const store = useStore()
  const saved = useRecord('profile', PROFILE_ID)
  const profile = useMemo(() => ({ ...DEFAULT_PROFILE, ...saved }), [saved])
  const updateProfile = useCallback(data => store.commit([{ collection: 'profile', id: PROFILE_ID, data }]), [store])
  return { profile, updateProfile, periodKind: PERIOD_KIND_BY_PAY_FREQUENCY[profile.payFrequency] }
}
