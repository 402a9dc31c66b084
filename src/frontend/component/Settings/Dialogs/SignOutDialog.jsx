import { t } from '@lingui/core/macro'
import { mdiLogout } from '@mdi/js'
import { useState } from 'react'
import { useSession } from '../../../hooks/useSession.js'
import { useSync } from '../../../hooks/useSync.js'
import { useUnsentCount } from '../../../hooks/useUnsentCount.js'
import { Checkbox, ConfirmDialog, Notice, Txt } from '../../Common/index.js'
import { OnlyCopyWarning } from '../OnlyCopyWarning.jsx'
import { describeWaiting } from '../SyncLine.jsx'

function WaitingNotice () {
  const { storageRefused } = useSync()
  const count = useUnsentCount()
  return count > 0 && (
    <Notice tone='warning' title={describeWaiting(count)}>
      {storageRefused
        ? t`This phone could not store your latest changes, so signing out now loses them.`
        : t`Nothing is lost. Your changes are sent when you next sign in on this phone.`}
    </Notice>
  )
}

/** From the lock screen it is `withoutRemoval`, since whoever holds the phone there may not be the owner. */
export function SignOutDialog ({ withoutRemoval, onClose }) {
  const { signOut } = useSession()
  const [removeRecords, setRemoveRecords] = useState(false)
  return (
    <ConfirmDialog
      danger={removeRecords}
      icon={mdiLogout}
      title={t`Sign out?`}
      message={removeRecords
        ? t`Your records and saved PDFs will be removed from this phone. The records on the server come back when you sign in again.`
        : t`Your records stay on this phone, hidden from other accounts. You need internet to sign in again.`}
      confirmLabel={t`Sign out`}
      onConfirm={() => signOut({ removeRecords })}
      onClose={onClose}
    >
      {!withoutRemoval && (
        <Checkbox checked={removeRecords} onChange={setRemoveRecords}>
          <Txt grow>{t`Also remove my records from this phone`}</Txt>
        </Checkbox>
      )}
      {removeRecords ? <OnlyCopyWarning /> : <WaitingNotice />}
    </ConfirmDialog>
  )
}
