import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useDataExport } from '../../hooks/useDataExport.js'
import { useIsNewAccount } from '../../hooks/useOnboarding.js'
import { Button, Column, Row, Txt } from '../Common/index.js'
import { SignOutDialog } from '../Settings/Dialogs/SignOutDialog.jsx'

export function ExportButton () {
  const [outcome, setOutcome] = useState(null)
  const { run, busy, problem } = useDataExport(setOutcome)
  const words = problem ?? outcome
  return (
    <Column gap='none'>
      <Button kind='quiet' busy={busy} onPress={run}>{t`Export my data`}</Button>
      {words && <Txt variant='small' tone={problem ? 'danger' : 'muted'} role='status' centered>{words}</Txt>}
    </Column>
  )
}

/** For a screen from which Settings cannot be reached: nobody is left without their data or a way to leave. */
export function WayOut () {
  const hasNothing = useIsNewAccount()
  const [isSigningOut, setIsSigningOut] = useState(false)
  return (
    <Row top wrap style={{ justifyContent: 'space-evenly' }}>
      {!hasNothing && <ExportButton />}
      <Button kind='quiet' onPress={() => setIsSigningOut(true)}>{t`Sign out`}</Button>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Row>
  )
}
