import { useState } from 'react'
import { ConfirmDialog, Notice } from '../../Common/index.js'

/** Asks, then waits for `request()`. A failure is shown in the dialog, which stays open with what was entered. */
export function RequestDialog ({ request, onClose, children, ...dialog }) {
  const [{ isBusy, error }, setState] = useState({})

  function confirm () {
    setState({ isBusy: true })
    request().then(onClose, error => setState({ error }))
  }

  return (
    <ConfirmDialog busy={isBusy} onConfirm={confirm} onClose={onClose} {...dialog}>
      {children}
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}
