import { t } from '@lingui/core/macro'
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
          label={t`Unlock with fingerprint or face`}
          hint={t`Anyone whose finger or face opens this phone can then open Ahon.`}
          value={settings.fingerprint}
          onChange={on => (on ? onAsk('fingerprint') : allowFingerprint(false))}
        />
      )}
      <Card flush>
        <ListRow icon={mdiLockOutline} title={t`Lock now`} onPress={lockEveryTab} />
        <ListRow icon={mdiFormTextboxPassword} title={t`Change PIN`} onPress={() => onAsk('change')} />
        <ListRow icon={mdiLockOpenVariantOutline} title={t`Turn off the lock`} onPress={() => onAsk('remove')} />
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
    showUndoBar(t`Your PIN is set.`)
  }

  if (choosingPin) return <PinSetup onDone={finishSetup} />
  if (asked && settings) {
    return <Screen title={t`App lock`}><PinCheck prompt={t`Enter your current PIN`} onRight={carryOut} /></Screen>
  }

  return (
    <Screen title={t`App lock`} footer={!settings && <Button onPress={() => setChoosingPin(true)}>{t`Set a PIN`}</Button>}>
      <Hero
        label={t`The lock on this phone is`}
        figure={settings ? t`On` : t`Off`}
        caption={t`With a PIN, Ahon asks for it on opening, after a minute away and after every sign-in.`}
      />
      {settings && <LockChoices onAsk={setAsked} />}
      <Notice title={t`If others can use your Google account`}>
        {t`They cannot get past the PIN by signing in again here. They could on another phone or browser, or after reinstalling Ahon, so use a Google account that is only yours.`}
      </Notice>
    </Screen>
  )
}
