import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { rememberLinkCodes } from '../helpers/localCode.js'
import { followServerClock } from '../helpers/clock.js'
import { createSession } from '../helpers/session.js'
import { sendSignOuts } from '../helpers/signOuts.js'
import { watchAppState } from '../platform/appState.js'
import { isOnline, watchOnline } from '../platform/connectivity'
import { useHouseholdLive } from './useHouseholdLive.js'
import { useObservable } from './useObservable.js'
import { AccountContext, SessionContext } from './useSession.js'

const REFRESH_EVERY_MS = 30 * 60_000
const RETRY_SIGN_OUTS_EVERY_MS = 60_000

// Offline or timed out, a screen says so at once and offers its own retry. Only a server's own fault is worth a second try.
const retryServerFault = (failures, error) => failures < 1 && error.status >= 500

const createQueryClient = () => new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: retryServerFault, refetchOnReconnect: true },
    mutations: { networkMode: 'always' }
  }
})

function useCatchingUp (session, account) {
  useEffect(() => {
    function catchUp () {
      account.sync.syncNow()
      session.refresh()
    }
    session.refresh()
    const timer = setInterval(session.refresh, REFRESH_EVERY_MS)
    const stopWatching = watchOnline(() => isOnline() && catchUp())
    const stopWatchingApp = watchAppState(state => {
      if (state === 'active') catchUp()
      else if (account.store.status.get().waiting > 0) account.sync.syncNow()
    })
    return () => {
      clearInterval(timer)
      stopWatching()
      stopWatchingApp()
    }
  }, [session, account])
}

/** A sign-out made with no signal reaches the server as soon as there is one, whoever is signed in by then. */
function useSendingSignOuts () {
  useEffect(() => {
    const timer = setInterval(sendSignOuts, RETRY_SIGN_OUTS_EVERY_MS)
    const stopWatching = watchOnline(() => isOnline() && sendSignOuts())
    return () => {
      clearInterval(timer)
      stopWatching()
    }
  }, [])
}

function AccountProvider ({ session, account, children }) {
  const [queryClient] = useState(createQueryClient)
  useCatchingUp(session, account)
  useHouseholdLive(account)
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  )
}

/** Provides the session and, while someone is signed in, that account's records and a query cache of its own. */
export function SessionProvider ({ children }) {
  const [session] = useState(createSession)
  useEffect(() => followServerClock(session.state), [session])
  const { account } = useObservable(session.state)

  useEffect(rememberLinkCodes, [])
  useSendingSignOuts()
  useEffect(() => {
    session.restore()
    return session.followOtherTabs()
  }, [session])

  return (
    <SessionContext value={session}>
      {account ? <AccountProvider key={account.userId} session={session} account={account}>{children}</AccountProvider> : children}
    </SessionContext>
  )
}
