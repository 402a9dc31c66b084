import { t } from '@lingui/core/macro'
import { mdiFingerprint } from '@mdi/js'
import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'
import { useLock } from '../../../hooks/useLock.js'
import { askForFingerprint } from '../../../platform/fingerprint'
import { Button, PlainScreen, Row } from '../../Common/index.js'
import { SignOutDialog } from '../../Settings/Dialogs/SignOutDialog.jsx'
import ForgotPinScreen from './ForgotPinScreen.jsx'
import { PinCheck } from './PinCheck.jsx'

export default function LockScreen () {
  const { settings, unlock } = useLock()
  const [forgot, setForgot] = useState(false)
  const [isSigningOut, setIsSigningOut] = useState(false)

  async function tryFingerprint () {
    if (settings.fingerprint && await askForFingerprint()) await unlock()
  }

  const greet = useEffectEvent(() => {
    // A field of the hidden app may still have the keyboard up.
    Keyboard.dismiss()
    tryFingerprint()
  })
  useEffect(() => { greet() }, [])

  if (forgot) return <ForgotPinScreen onBack={() => setForgot(false)} />

  const footer = (
    <Row spread wrap>
      <Button kind='quiet' onPress={() => setForgot(true)}>{t`Forgot PIN?`}</Button>
      <Button kind='quiet' onPress={() => setIsSigningOut(true)}>{t`Sign out`}</Button>
      {isSigningOut && <SignOutDialog withoutRemoval onClose={() => setIsSigningOut(false)} />}
    </Row>
  )
  const corner = settings.fingerprint && { icon: mdiFingerprint, label: t`Use fingerprint`, onPress: tryFingerprint }
  return <PlainScreen footer={footer}><PinCheck prompt={t`Enter your PIN`} corner={corner} onRight={unlock} /></PlainScreen>
}
