import { t } from '@lingui/core/macro'
import { mdiShieldAlertOutline } from '@mdi/js'
import { useLock } from '../../../hooks/useLock.js'
import { Button, IconDialog } from '../../Common/index.js'

export function ResetCancelledDialog () {
  const { resetWasCancelled, dismissResetNotice } = useLock()
  return resetWasCancelled && (
    <IconDialog
      icon={mdiShieldAlertOutline}
      title={t`Someone asked to remove your PIN`}
      message={t`Unlocking cancelled that request. Your PIN is still on.`}
      onClose={dismissResetNotice}
      actions={<Button grow onPress={dismissResetNotice}>{t`OK`}</Button>}
    />
  )
}
