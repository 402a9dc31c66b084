import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { PIN_LENGTH, RESET_WAIT_HOURS } from '../../helpers/lock/lock.js'
import { useAction } from '../../hooks/useAction.js'
import { useLock } from '../../hooks/useLock.js'
import { Button, Hero, Notice, Screen, Txt } from '../Common/index.js'
import { Keypad } from '../Login/Lock/Keypad.jsx'

function RecoveryCodeStep ({ pin, onDone }) {
  const { newRecoveryCode, setPin } = useLock()
  const [code] = useState(newRecoveryCode)
  const days = RESET_WAIT_HOURS / 24
  const saving = useAction(() => setPin(pin, code).then(onDone))
  return (
    <Screen title={t`App lock`} footer={<Button busy={saving.busy} onPress={saving.run}>{t`I wrote it down`}</Button>}>
      <Hero label={t`Your recovery code`} figure={code} caption={t`It is shown only this once.`} />
      <Txt variant='strong'>{t`Your new PIN starts only when you tap “I wrote it down”.`}</Txt>
      <Txt>{t`Write the code down and keep it away from this phone. It removes the PIN if you forget it.`}</Txt>
      <Txt tone='muted'>{t`Without it you wait ${days} days. Your records are safe either way.`}</Txt>
      {saving.error && <Notice tone='danger'>{t`This phone could not store the PIN. Free some space and try again.`}</Notice>}
    </Screen>
  )
}

/** A new PIN, typed twice, and then its recovery code. Nothing changes until the last step is confirmed. */
export function PinSetup ({ onDone }) {
  const [{ pin, confirmed, problem }, setStep] = useState({})

  const confirm = again =>
    setStep(again === pin ? { pin, confirmed: true } : { problem: t`The two did not match. Choose a PIN again.` })

  if (confirmed) return <RecoveryCodeStep pin={pin} onDone={onDone} />
  return (
    <Screen title={t`App lock`}>
      {pin
        ? <Keypad prompt={t`Type it once more`} onPin={confirm} />
        : <Keypad prompt={t`Choose a ${PIN_LENGTH}-digit PIN`} problem={problem} onPin={chosen => setStep({ pin: chosen })} />}
    </Screen>
  )
}
