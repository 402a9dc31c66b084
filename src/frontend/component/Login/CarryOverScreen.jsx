import { msg, t } from '@lingui/core/macro'
import { mdiBackupRestore } from '@mdi/js'
import { useAction } from '../../hooks/useAction.js'
import { useSession } from '../../hooks/useSession.js'
import { Button, EmptyState, Notice, PlainScreen } from '../Common/index.js'
import { WayOut } from './WayOut.jsx'

export const CARRY_OVER_TITLE = msg`Your earlier records are still on this phone`
export const CARRY_OVER_REASON = msg`The server no longer has your earlier account, so it started a new one. This phone may hold the only copy of your records.`

export default function CarryOverScreen ({ onPutOff }) {
  const { carryOver } = useSession()
  const { run, busy, error } = useAction(carryOver)

  const footer = (
    <>
      {error && <Notice tone='danger'>{error.message}</Notice>}
      <Button busy={busy} onPress={run}>{t`Bring my records back`}</Button>
      <Button kind='secondary' disabled={busy} onPress={onPutOff}>{t`Decide later, in Settings`}</Button>
      <WayOut />
    </>
  )
  return (
    <PlainScreen footer={footer}>
      <EmptyState icon={mdiBackupRestore} title={CARRY_OVER_TITLE} message={CARRY_OVER_REASON} />
    </PlainScreen>
  )
}
