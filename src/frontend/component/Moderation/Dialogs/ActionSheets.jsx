import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { SwitchField } from '../../Common/index.js'
import { ReasonSheet } from '../../Forum/Dialogs/ReasonSheet.jsx'
import { useUndoableActions } from '../useUndoableActions.js'

export function HideSheet ({ target, onClose }) {
  const { act } = useUndoableActions()
  return (
    <ReasonSheet
      title={t`Hide this post`}
      message={t`Its author is told the reason.`}
      sendLabel={t`Hide post`}
      request={reason => act(target, 'hide', { reason })}
      onClose={onClose}
    />
  )
}

export function SuspendSheet ({ target, author: { pseudonym }, onClose }) {
  const { act } = useUndoableActions()
  const [hidePosts, setHidePosts] = useState(false)
  return (
    <ReasonSheet
      title={t`Suspend ${pseudonym}`}
      message={t`They can still read, but not post or report. They are told the reason.`}
      sendLabel={t`Suspend member`}
      request={reason => act(target, 'suspend', { reason, hidePosts })}
      onClose={onClose}
    >
      <SwitchField label={t`Also hide all their posts`} value={hidePosts} onChange={setHidePosts} />
    </ReasonSheet>
  )
}
