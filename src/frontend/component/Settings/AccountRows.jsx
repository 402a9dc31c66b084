import { mdiAccountRemoveOutline, mdiLogout } from '@mdi/js'
import { useState } from 'react'
import { useAction } from '../../hooks/useAction.js'
import { useSession } from '../../hooks/useSession.js'
import { useSync } from '../../hooks/useSync.js'
import { ConfirmDialog, ListRow, Notice } from '../Common/index.js'
import { describeWaiting } from './SyncLine.jsx'

export function SignOutDialog ({ onClose }) {
  const { signOut } = useSession()
  const { waiting, storageRefused } = useSync()
  const fate = storageRefused
    ? 'This phone could not store the latest, so signing out now loses them.'
    : 'Nothing is lost: they are sent when you next sign in on this phone.'
  return (
    <ConfirmDialog
      icon={mdiLogout}
      title='Sign out?'
      message='Your records stay on this phone, hidden from other accounts. You need internet to sign in again.'
      confirmLabel='Sign out'
      onConfirm={signOut}
      onClose={onClose}
    >
      {waiting > 0 && <Notice tone='warning' title={describeWaiting(waiting)}>{fate}</Notice>}
    </ConfirmDialog>
  )
}

function DeletionDialog ({ onClose }) {
  const { requestDeletion } = useSession()
  const { run, busy, error } = useAction(requestDeletion)
  return (
    <ConfirmDialog
      danger
      icon={mdiAccountRemoveOutline}
      title='Delete your account?'
      message={'This phone is cleared now, and your records are erased from the server within 30 days. Forum posts stay, as "deleted user". Until then, you can sign in and cancel.'}
      cancelLabel='Keep account'
      confirmLabel='Request deletion'
      busy={busy}
      onConfirm={run}
      onClose={onClose}
    >
      {error && <Notice tone='danger' title='Nothing was deleted'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}

function AskingRow ({ Dialog, ...row }) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ListRow {...row} onPress={() => setAsking(true)} />
      {asking && <Dialog onClose={() => setAsking(false)} />}
    </>
  )
}

export const SignOutRow = ({ name }) => <AskingRow icon={mdiLogout} title='Sign out' subtitle={`Signed in as ${name}`} Dialog={SignOutDialog} />

export const DeletionRow = () => <AskingRow icon={mdiAccountRemoveOutline} title='Request account deletion' Dialog={DeletionDialog} />
