import { t } from '@lingui/core/macro'
import { mdiCellphoneRemove } from '@mdi/js'
import { useAction } from '../../../hooks/useAction.js'
import { useSession } from '../../../hooks/useSession.js'
import { ConfirmDialog, Notice } from '../../Common/index.js'

export function SignOutEverywhereDialog ({ onClose }) {
  const { signOutEverywhere } = useSession()
  const { run, busy, error } = useAction(signOutEverywhere)
  return (
    <ConfirmDialog
      icon={mdiCellphoneRemove}
      title={t`Sign out everywhere?`}
      message={t`This signs you out here, and on your other phones as soon as they have internet. No record is erased. If someone else can use your Google account, change its password too.`}
      confirmLabel={t`Sign out everywhere`}
      busy={busy}
      onConfirm={run}
      onClose={onClose}
    >
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}
