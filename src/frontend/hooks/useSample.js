import { cached } from '../../shared/cached.js'
import { SAMPLE_COLLECTIONS, buildSampleHousehold, isSample, removeSampleHousehold } from '../../shared/sample/household.js'
import { newId } from '../platform/ids'
import { useProfile } from './useProfile.js'
import { useStore, useStoreReading } from './useRecords.js'
import { useSession } from './useSession.js'
import { useHasPulledOnce } from './useSync.js'
import { currentDay } from './useToday.js'

const holdsSample = cached(records => records.some(isSample))

/** The sample household: whether it `isPresent` or `isOffered`, with `add()` and `remove()`, which return `{ undo }`. */
export function useSample () {
  const store = useStore()
  const { user } = useSession()
  const { payCycles } = useProfile()
  const isPresent = useStoreReading(({ list }) => SAMPLE_COLLECTIONS.some(collection => holdsSample(list(collection))))
  const hasDebts = useStoreReading(({ list }) => list('debts').length > 0)
  const hasPulledOnce = useHasPulledOnce()
  const isLocalMode = user?.googleSubject.startsWith('local:')

  return {
    isPresent,
    isOffered: isLocalMode && hasPulledOnce && !isPresent && !hasDebts,
    add: () => store.commit(buildSampleHousehold({ today: currentDay(), payCycles, batch: newId() })),
    remove: () => store.commit(removeSampleHousehold(store.list))
  }
}
