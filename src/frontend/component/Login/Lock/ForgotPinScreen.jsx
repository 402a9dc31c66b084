import { useState } from 'react'
import { clockTimeOf, dayOf, formatClockTime, formatDay } from '../../../../shared/calendar.js'
import { RESET_WAIT_HOURS, resetReadyAt } from '../../../helpers/lock/lock.js'
import { useAction } from '../../../hooks/useAction.js'
import { useLock, useLockPause } from '../../../hooks/useLock.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, IconButton, Notice, PlainScreen, Section, TextField, Txt } from '../../Common/index.js'
import { describePause } from './PinCheck.jsx'

const describeMoment = time => `${formatDay(dayOf(time))} at ${formatClockTime(clockTimeOf(time))}`

function WithRecoveryCode () {
  const { checkRecoveryCode, remove } = useLock()
  const pause = useLockPause()
  const [code, setCode] = useState('')
  const recovery = useAction(async () => {
    if (!code.trim()) throw new Error('Enter the code that you wrote down.')
    if (!await checkRecoveryCode(code)) throw new Error('That is not the recovery code.')
    await remove()
  })

  return (
    <Section title='I have my recovery code'>
      <TextField
        label='Recovery code'
        hint='It was shown when you set the PIN.'
        error={pause > 0 ? describePause(pause) : recovery.error?.message}
        autoCapitalize='characters'
        autoCorrect={false}
        value={code}
        onChange={setCode}
      />
      <Button disabled={pause > 0} onPress={recovery.run}>Remove the PIN</Button>
    </Section>
  )
}

function ByWaiting () {
  const { settings, askForReset, finishReset } = useLock()
  const asking = useAction(askForReset)
  const finishing = useAction(async () => {
    if (!await finishReset()) throw new Error('The wait is not over yet.')
  })
  const { run, busy, error } = settings.resetAskedAt ? finishing : asking

  return (
    <Section title='I do not have it'>
      <Card>
        <Txt>
          {settings.resetAskedAt
            ? `The PIN can be removed from ${describeMoment(resetReadyAt(settings))}. Unlocking before then cancels this.`
            : `You can remove the PIN after a wait of ${RESET_WAIT_HOURS / 24} days. The wait keeps out anyone who only borrows this phone.`}
        </Txt>
      </Card>
      {error && <Notice tone='danger'>{error.message}</Notice>}
      <Button kind='secondary' busy={busy} onPress={run}>{settings.resetAskedAt ? 'The wait is over' : 'Start the wait'}</Button>
    </Section>
  )
}

export default function ForgotPinScreen ({ onBack }) {
  return (
    <PlainScreen title='Forgot PIN' left={<IconButton icon={icons.back} label='Back' onPress={onBack} />}>
      <Notice>Your records stay as they are, either way.</Notice>
      <WithRecoveryCode />
      <ByWaiting />
    </PlainScreen>
  )
}
