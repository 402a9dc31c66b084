import { useMemo } from 'react'
import { clockTimeOf } from '../../shared/calendar.js'
import { paidBeforePromise, promisesOf } from '../../shared/payday/promises.js'
import { currentTime } from '../helpers/clock.js'
import { newId } from '../platform/ids'
import { useNotificationPermission } from './useNotificationPermission.js'
import { useRecordsBy, useStore, useStoreReading } from './useRecords.js'

/** Every debt's log, as a Map by debt id. */
export const useDebtLogs = () => useStoreReading(store => store.groups('debtLog', 'debtId'))

export function usePromises (debt) {
  const log = useRecordsBy('debtLog', 'debtId', debt.id)
  return useMemo(() => promisesOf(debt, log), [debt, log])
}

/** Every promise has a reminder, so making one is the moment to ask for notifications. */
export function useAskToRemind () {
  const { permission, ask } = useNotificationPermission()
  return () => permission === 'undetermined' && ask()
}

/** `add(debt, { amount, day, payingNow? })` and `remove(promise)`, which return `{ undo }`. */
export function usePromiseActions () {
  const store = useStore()
  const askToRemind = useAskToRemind()

  function add (debt, { amount, day: promisedFor, payingNow }) {
    askToRemind()
    const made = { debtId: debt.id, kind: 'promise', day: debt.today, time: clockTimeOf(currentTime()) }
    const log = store.groups('debtLog', 'debtId').get(debt.id) ?? []
    // Saying the same again, or correcting its amount, is still one promise.
    const same = promisesOf(debt, log).find(promise => promise.state === 'open' && promise.promisedFor === promisedFor)
    const data = { ...made, amount, promisedFor, onTopOf: paidBeforePromise(debt, payingNow) }
    return store.commit([{ collection: 'debtLog', id: same?.id ?? newId(), data }])
  }

  return { add, remove: ({ id }) => store.commit([{ collection: 'debtLog', id, deleted: true }]) }
}
