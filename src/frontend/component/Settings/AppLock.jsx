import { mdiFormTextboxPassword, mdiLockOpenVariantOutline, mdiLockOutline } from '@mdi/js'
import { useState } from 'react'
import { useCanUseFingerprint, useLock } from '../../hooks/useLock.js'
import { SCREEN_PRIVACY_NOTE } from '../../platform/screenPrivacy'
import { Button, Card, Hero, ListRow, Notice, Screen, SwitchField, Txt, showUndoBar } from '../Common/index.js'
import { PinCheck } from '../Login/Lock/PinCheck.jsx'
import { PinSetup } from './PinSetup.jsx'

function LockChoices ({ onAsk }) {
  const { settings, lockEveryTab, allowFingerprint } = useLock()
  const canUseFingerprint = useCanUseFingerprint()
  return (
    <>
      {canUseFingerprint && (
        <SwitchField
          label='Unlock with fingerprint or face'
          hint='Anyone whose finger or face opens this phone can then open Ahon.'
          value={settings.fingerprint}
          onChange={on => (on ? onAsk('fingerprint') : allowFingerprint(false))}
        />
      )}
      <Card flush>
        <ListRow icon={mdiLockOutline} title='Lock now' onPress={lockEveryTab} />
        <ListRow icon={mdiFormTextboxPassword} title='Change PIN' onPress={() => onAsk('change')} />
        <ListRow icon={mdiLockOpenVariantOutline} title='Turn off the lock' onPress={() => onAsk('remove')} />
      </Card>
      <Txt variant='small' tone='muted'>{SCREEN_PRIVACY_NOTE}</Txt>
    </>
  )
}

export default function AppLock () {
  const { settings, unlock, remove, allowFingerprint } = useLock()
  // The change that waits for the present PIN, since the app may have been left open.
  const [asked, setAsked] = useState(null)
  const [choosingPin, setChoosingPin] = useState(false)

  async function carryOut () {
    await unlock()
    if (asked === 'change') setChoosingPin(true)
    if (asked === 'fingerprint') await allowFingerprint(true)
    if (asked === 'remove') await remove()
    setAsked(null)
  }

  function finishSetup () {
    setChoosingPin(false)
    showUndoBar('Your PIN is set.')
  }

  if (choosingPin) return <PinSetup onDone={finishSetup} />
  if (asked && settings) return <Screen title='App lock'><PinCheck prompt='Enter your present PIN' onRight={carryOut} /></Screen>

  return (
    <Screen title='App lock' footer={!settings && <Button onPress={() => setChoosingPin(true)}>Set a PIN</Button>}>
      <Hero
        label='The lock on this phone is'
        figure={settings ? 'On' : 'Off'}
        caption='With a PIN, Ahon asks for it on opening, after a minute away and after every sign-in.'
      />
      {settings && <LockChoices onAsk={setAsked} />}
      <Notice title='If others can use your Google account'>
        They cannot get past the PIN by signing in again here. They could on another phone or browser, or after reinstalling Ahon, so use a Google account that is only yours.
      </Notice>
    </Screen>
  )
}
