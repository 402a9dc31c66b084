import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAccountValue } from '../../hooks/useAccountValue.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import {
  AwayContext, CoveredByLockContext, useHidingFromAppSwitcher, useLock, useLockingWhenAway
} from '../../hooks/useLock.js'
import { useIsNewAccount } from '../../hooks/useOnboarding.js'
import { useSession } from '../../hooks/useSession.js'
import { useHadChangesWaiting, useHasPulledOnce } from '../../hooks/useSync.js'
import { Concealed } from '../../platform/Concealed'
import { View } from '../../platform/primitives'
import { AwayCover } from '../Common/AwayCover.jsx'
import { ErrorBoundary } from '../Common/ErrorBoundary.jsx'
import { Button, ErrorState, Loading, PlainScreen } from '../Common/index.js'
import CarryOverScreen from './CarryOverScreen.jsx'
import DeletionOfferScreen from './DeletionOfferScreen.jsx'
import FirstSyncScreen from './FirstSyncScreen.jsx'
import { AfterUnlock, HasBeenUnlockedContext } from './Lock/AfterUnlock.jsx'
import LockScreen from './Lock/LockScreen.jsx'
import ResetCancelledScreen from './Lock/ResetCancelledScreen.jsx'
import OnboardingScreen from './OnboardingScreen.jsx'
import SignInScreen from './SignInScreen.jsx'
import { WayOut } from './WayOut.jsx'

/**
 * While the first PIN is typed, the app starts up out of sight with every screen blank.
 * After that it stays mounted under the lock, so typed text is kept.
 */
function BehindLock ({ children }) {
  const { locked, resetWasCancelled } = useLock()
  const isCovered = locked || resetWasCancelled
  const [wasOpen, setWasOpen] = useState(!locked)
  if (!locked && !wasOpen) setWasOpen(true)
  const isStarted = useAfterPaint(true, false) || wasOpen
  const isAway = useLockingWhenAway()
  useHidingFromAppSwitcher()

  return (
    <>
      <AwayContext value={isAway}>
        <CoveredByLockContext value={isCovered}>
          <HasBeenUnlockedContext value={wasOpen}>
            <Concealed when={isCovered}>
              {isStarted && children}
              <AwayCover />
            </Concealed>
          </HasBeenUnlockedContext>
        </CoveredByLockContext>
      </AwayContext>
      {isCovered && <View style={StyleSheet.absoluteFill}>{locked ? <LockScreen /> : <ResetCancelledScreen />}</View>}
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

function AfterQuestions ({ children }) {
  const { user, hasFormerRecords } = useSession()
  const [isCarryOverPutOff, setCarryOverPutOff] = useAccountValue('carryOverPutOff', false)

  if (user.deletionRequestedAt) return <AfterUnlock><DeletionOfferScreen /></AfterUnlock>
  if (hasFormerRecords && !isCarryOverPutOff) {
    return <AfterUnlock><CarryOverScreen onPutOff={() => setCarryOverPutOff(true)} /></AfterUnlock>
  }
  return <AfterFirstSync>{children}</AfterFirstSync>
}

function CannotOpenScreen () {
  const { restore, signOut } = useSession()
  return (
    <PlainScreen footer={<Button kind='quiet' onPress={() => signOut()}>{t`Sign out`}</Button>}>
      <ErrorState
        error={{ message: t`This phone would not open its storage. Free some space, then try again.` }}
        onRetry={restore}
      />
    </PlainScreen>
  )
}

/** Shows whatever stands between a person and the app, and then `children`. */
export function Gate ({ children }) {
  const { status, cannotOpen } = useSession()

  if (status === 'signedOut') return <SignInScreen />
  if (status === 'loading') return cannotOpen ? <CannotOpenScreen /> : <PlainScreen><Loading /></PlainScreen>
  return (
    <BehindLock>
      <ErrorBoundary footer={<WayOut />}><AfterQuestions>{children}</AfterQuestions></ErrorBoundary>
    </BehindLock>
  )
}
