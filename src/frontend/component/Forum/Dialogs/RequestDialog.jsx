import { useAction } from '../../../hooks/useAction.js'
import { ConfirmDialog, Notice } from '../../Common/index.js'

/** Asks, then waits for `request()`. A failure is shown in the dialog, which stays open with what was entered. */
export function RequestDialog ({ request, onClose, children, ...dialog }) {
  const { run, busy, error } = useAction(() => request().then(onClose))

  return (
    <ConfirmDialog busy={busy} onConfirm={run} onClose={onClose} {...dialog}>
      {children}
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}
