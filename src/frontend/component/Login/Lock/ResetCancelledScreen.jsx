import { t } from '@lingui/core/macro'
import { mdiShieldAlertOutline } from '@mdi/js'
import { useLock } from '../../../hooks/useLock.js'
import { Button, EmptyState, PlainScreen } from '../../Common/index.js'

/** A screen, not a dialog: one may be open under the lock, and iOS shows only one at a time. */
export default function ResetCancelledScreen () {
  const { dismissResetNotice } = useLock()
  return (
    <PlainScreen footer={<Button onPress={dismissResetNotice}>{t`OK`}</Button>}>
      <EmptyState
        icon={mdiShieldAlertOutline}
        title={t`Someone asked to remove your PIN`}
        message={t`Unlocking cancelled that request. Your PIN is still on.`}
      />
    </PlainScreen>
  )
}
