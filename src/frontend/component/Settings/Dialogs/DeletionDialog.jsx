import { t } from '@lingui/core/macro'
import { mdiAccountRemoveOutline } from '@mdi/js'
import { useState } from 'react'
import { useAction } from '../../../hooks/useAction.js'
import { openServerPage } from '../../../hooks/useOperatorContact.js'
import { useSession } from '../../../hooks/useSession.js'
import { useUnsentCount } from '../../../hooks/useUnsentCount.js'
import { Button, ConfirmDialog, Notice } from '../../Common/index.js'
import { OnlyCopyWarning } from '../OnlyCopyWarning.jsx'

export function DeletionDialog ({ onClose }) {
  const { requestDeletion } = useSession()
  const unsent = useUnsentCount()
  // It stays set through a later try that fails, which says nothing about the first one.
  const [mayHaveArrived, setMayHaveArrived] = useState(false)
  const { run, busy, error } = useAction(async () => setMayHaveArrived(await requestDeletion({ unsent }) === 'unsure'))
  return (
    <ConfirmDialog
      danger
      icon={mdiAccountRemoveOutline}
      title={t`Delete your account?`}
      message={t`Your Ahon records will be erased from this phone now, and from the server within 30 days. Until then, you can sign in and cancel. Your forum posts stay, signed “deleted user”.`}
      cancelLabel={mayHaveArrived ? t`Close` : t`Keep account`}
      confirmLabel={t`Request deletion`}
      busy={busy}
      onConfirm={run}
      onClose={onClose}
    >
      <OnlyCopyWarning />
      {mayHaveArrived && (
        <Notice tone='warning' title={t`Your request may have arrived`}>
          {t`The connection broke before the server answered. If it did arrive, Ahon signs you out and says so once you have internet. If you stay signed in, ask again.`}
        </Notice>
      )}
      {error && <Notice tone='danger' title={mayHaveArrived ? undefined : t`Nothing was deleted`}>{error.message}</Notice>}
      <Button kind='quiet' onPress={() => openServerPage('/delete-account')}>{t`What is erased and what stays`}</Button>
    </ConfirmDialog>
  )
}
