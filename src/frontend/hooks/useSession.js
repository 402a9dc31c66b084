import { createContext, useContext } from 'react'
import { useObservable } from './useObservable.js'

export const SessionContext = createContext(null)
export const AccountContext = createContext(null)

/** `{ status: 'loading' | 'signedOut' | 'signedIn', user, notice, cannotOpen, hasFormerRecords }` and the session's actions. */
export function useSession () {
  const { state, ...actions } = useContext(SessionContext)
  const { account, ...facts } = useObservable(state)
  return { ...facts, ...actions }
}

/** The signed-in account's `{ store, api, sync, lock }`, for the hooks beside this one. */
export const useAccount = () => useContext(AccountContext)
