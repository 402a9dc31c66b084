import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { CoveredByLockContext, useHidingFromAppSwitcher, useLock, useLockingWhenAway } from '../../hooks/useLock.js'
import { useIsNewAccount } from '../../hooks/useOnboarding.js'
import { useSession } from '../../hooks/useSession.js'
import { useHadChangesWaiting, useHasPulledOnce } from '../../hooks/useSync.js'
import { View } from '../../platform/primitives'
import { ErrorState, Loading, PlainScreen } from '../Common/index.js'
import DeletionOfferScreen from './DeletionOfferScreen.jsx'
import FirstSyncScreen from './FirstSyncScreen.jsx'
import { AfterUnlock, HasBeenUnlockedContext } from './Lock/AfterUnlock.jsx'
import LockScreen from './Lock/LockScreen.jsx'
import { ResetCancelledDialog } from './Lock/ResetCancelledDialog.jsx'
import OnboardingScreen from './OnboardingScreen.jsx'
import SignInScreen from './SignInScreen.jsx'

const CANNOT_OPEN = new Error('This phone would not open its storage. Free some space, then try again.')

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } })

/**
 * While the first PIN is typed, the app starts up out of sight with every screen blank.
 * After that it stays mounted under the lock, so typed text is kept.
 */
function BehindLock ({ children }) {
  const { locked } = useLock()
  const [wasOpen, setWasOpen] = useState(!locked)
  if (!locked && !wasOpen) setWasOpen(true)
  const isStarted = useAfterPaint(true, false) || wasOpen
  useLockingWhenAway()
  useHidingFromAppSwitcher()

  return (
    <>
      {locked && <LockScreen />}
      <CoveredByLockContext value={locked}>
        <HasBeenUnlockedContext value={wasOpen}>
          <View style={locked ? styles.hidden : styles.shown}>{isStarted && children}</View>
        </HasBeenUnlockedContext>
        <ResetCancelledDialog />
      </CoveredByLockContext>
    </>
  )
}

/** Only the server knows whether an empty phone belongs to a new borrower, so onboarding waits for the first sync. */
function AfterFirstSync ({ children }) {
  const hasPulledOnce = useHasPulledOnce()
  const isNewAccount = useIsNewAccount()
  // Waiting changes mean that the borrower went ahead on an earlier visit.
  const [isInside, setIsInside] = useState(useHadChangesWaiting())
  if (!isInside && hasPulledOnce && !isNewAccount) setIsInside(true)

  if (isInside) return children
  return hasPulledOnce ? <OnboardingScreen /> : <FirstSyncScreen onGoAhead={() => setIsInside(true)} />
}

/** Shows whatever stands between a person and the app, and then `children`. */
export function Gate ({ children }) {
  const { status, user, cannotOpen, restore } = useSession()

  if (status === 'signedOut') return <SignInScreen />
  if (status === 'loading') {
    return <PlainScreen>{cannotOpen ? <ErrorState error={CANNOT_OPEN} onRetry={restore} /> : <Loading />}</PlainScreen>
  }
  return (
    <BehindLock>
      {user.deletionRequestedAt ? <AfterUnlock><DeletionOfferScreen /></AfterUnlock> : <AfterFirstSync>{children}</AfterFirstSync>}
    </BehindLock>
  )
}
