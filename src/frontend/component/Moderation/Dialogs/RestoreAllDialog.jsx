import { plural, t } from '@lingui/core/macro'
import { mdiRestore } from '@mdi/js'
import { RequestDialog } from '../../Forum/Dialogs/RequestDialog.jsx'
import { useUndoableActions } from '../useUndoableActions.js'

export function RestoreAllDialog ({ target, alsoHiddenCount, onClose }) {
  const { act } = useUndoableActions()
  const count = alsoHiddenCount + 1
  return (
    <RequestDialog
      icon={mdiRestore}
      title={plural(count, { 1: 'Restore # post?', other: 'Restore # posts?' })}
      message={t`The same reporters hid them all, and nobody else reported them. Their reports are dismissed. You are not told who they are.`}
      confirmLabel={t`Restore them`}
      request={() => act(target, 'restore_all')}
      onClose={onClose}
    />
  )
}
