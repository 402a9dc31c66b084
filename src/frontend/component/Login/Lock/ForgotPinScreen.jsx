import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { clockTimeOf, dayOf, formatClockTime, formatDay } from '../../../../shared/calendar.js'
import { RESET_WAIT_HOURS, resetReadyAt } from '../../../helpers/lock/lock.js'
import { useAction } from '../../../hooks/useAction.js'
import { useLock, useLockPause } from '../../../hooks/useLock.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, IconButton, Notice, PlainScreen, Section, TextField, Txt } from '../../Common/index.js'
import { describePause } from './PinCheck.jsx'

function describeWait (settings) {
  const days = RESET_WAIT_HOURS / 24
  if (!settings.resetAskedAt) {
    return t`You can remove the PIN after a wait of ${days} days. The wait keeps out anyone who only borrows this phone.`
  }
  const day = formatDay(dayOf(resetReadyAt(settings)))
  const time = formatClockTime(clockTimeOf(resetReadyAt(settings)))
  return t`The PIN can be removed from ${day} at ${time}. Unlocking before then cancels this.`
}

function WithRecoveryCode () {
  const { checkRecoveryCode, remove } = useLock()
  const pause = useLockPause()
  const [code, setCode] = useState('')
  const recovery = useAction(async () => {
    if (!code.trim()) throw new Error(t`Enter the code that you wrote down.`)
    if (!await checkRecoveryCode(code)) throw new Error(t`That is not the recovery code.`)
    await remove()
  })

  return (
    <Section title={t`I have my recovery code`}>
      <TextField
        label={t`Recovery code`}
        hint={t`It was shown when you set the PIN.`}
        error={pause > 0 ? describePause(pause) : recovery.error?.message}
        autoCapitalize='characters'
        autoCorrect={false}
        value={code}
        onChange={setCode}
      />
      <Button disabled={pause > 0} onPress={recovery.run}>{t`Remove the PIN`}</Button>
    </Section>
  )
}

function ByWaiting () {
  const { settings, askForReset, finishReset } = useLock()
  const asking = useAction(askForReset)
  const finishing = useAction(async () => {
    if (!await finishReset()) throw new Error(t`The wait is not over yet.`)
  })
  const { run, busy, error } = settings.resetAskedAt ? finishing : asking

  return (
    <Section title={t`I do not have it`}>
      <Card><Txt>{describeWait(settings)}</Txt></Card>
      {error && <Notice tone='danger'>{error.message}</Notice>}
      <Button kind='secondary' busy={busy} onPress={run}>
        {settings.resetAskedAt ? t`The wait is over` : t`Start the wait`}
      </Button>
    </Section>
  )
}

export default function ForgotPinScreen ({ onBack }) {
  return (
    <PlainScreen title={t`Forgot PIN`} left={<IconButton icon={icons.back} label={t`Back`} onPress={onBack} />}>
      <Notice>{t`Your records stay as they are, either way.`}</Notice>
      <WithRecoveryCode />
      <ByWaiting />
    </PlainScreen>
  )
}
