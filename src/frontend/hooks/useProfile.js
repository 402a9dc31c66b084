import { useCallback, useMemo } from 'react'
import { cycleOn, kindOfCycle } from '../../shared/periods.js'
import { DEFAULT_PROFILE, PROFILE_ID } from '../../shared/profile/records.js'
import { readPayCycles } from '../helpers/paydays.js'
import { useRecord, useStore, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

/** The profile, its `payCycles`, and the `periodKind` that they give today. */
export function useProfile () {
  const store = useStore()
  const today = useToday()
  const saved = useRecord('profile', PROFILE_ID)
  const profile = useMemo(() => ({ ...DEFAULT_PROFILE, ...saved }), [saved])
  const updateProfile = useCallback(data => store.commit([{ collection: 'profile', id: PROFILE_ID, data }]), [store])
  const payCycles = useStoreReading(readPayCycles)
  return { profile, updateProfile, payCycles, periodKind: kindOfCycle(cycleOn(payCycles, today)) }
}
