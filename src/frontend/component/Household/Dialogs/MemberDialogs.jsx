import { t } from '@lingui/core/macro'
import { mdiAccountCancelOutline, mdiAccountCheckOutline, mdiAccountRemoveOutline, mdiExitToApp } from '@mdi/js'
import { useAction } from '../../../hooks/useAction.js'
import { useHouseholdActions } from '../../../hooks/useHousehold.js'
import { ConfirmDialog, Notice, Txt, showUndoBar } from '../../Common/index.js'

/** Asks, then runs `act(actions)` and says `done`. If that fails it stays open and says why. */
function ActionDialog ({ act, done, onClose, children, ...dialog }) {
  const actions = useHouseholdActions()
  const { run, busy, error } = useAction(async () => {
    await act(actions)
    onClose()
    showUndoBar(done)
  })
  return (
    <ConfirmDialog {...dialog} busy={busy} onConfirm={run} onClose={onClose}>
      {children}
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}

export function ApproveDialog ({ request, onClose }) {
  const { name } = request
  return (
    <ActionDialog
      icon={mdiAccountCheckOutline}
      title={t`Let ${name} in?`}
      message={t`They will see the shared lists and trips. Anyone with your code can type any name, so check that it is really them.`}
      confirmLabel={t`Approve`}
      act={actions => actions.approve(request)}
      done={t`${name} is in the household.`}
      onClose={onClose}
    />
  )
}

export function RejectDialog ({ request, onClose }) {
  const { name } = request
  return (
    <ActionDialog
      danger
      icon={mdiAccountCancelOutline}
      title={t`Reject ${name}?`}
      message={t`They will be told only that their request was not approved.`}
      confirmLabel={t`Reject`}
      act={actions => actions.reject(request)}
      done={t`Request rejected.`}
      onClose={onClose}
    />
  )
}

export function RemoveDialog ({ member, onClose }) {
  const { name } = member
  return (
    <ActionDialog
      danger
      icon={mdiAccountRemoveOutline}
      title={t`Remove ${name}?`}
      message={t`They will see nothing new, and keep a copy of what their budget counted. Their past trips stay here.`}
      confirmLabel={t`Remove`}
      act={actions => actions.remove(member)}
      done={t`${name} is no longer in the household.`}
      onClose={onClose}
    />
  )
}

export function LeaveDialog ({ membership: { isStarter, members }, onClose }) {
  const name = members[1]?.name
  return (
    <ActionDialog
      danger
      icon={mdiExitToApp}
      title={t`Leave the household?`}
      message={t`You keep a copy of what your budget counted, so your budget does not change.`}
      confirmLabel={t`Leave`}
      act={actions => actions.leave()}
      done={t`You left the household.`}
      onClose={onClose}
    >
      {isStarter && <Txt centered>{name ? t`${name} will be in charge.` : t`You are the last member, so the household will end.`}</Txt>}
    </ActionDialog>
  )
}
