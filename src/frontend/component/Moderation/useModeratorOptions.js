import { t } from '@lingui/core/macro'
import {
  mdiAccountCheckOutline, mdiAccountLockOutline, mdiEyeOffOutline, mdiEyeOutline, mdiLockOutline, mdiPinOutline
} from '@mdi/js'
import { isReply, targetOf } from '../../hooks/usePosts.js'
import { sayFailure } from '../Forum/feedback.js'
import { HideSheet, SuspendSheet } from './Dialogs/ActionSheets.jsx'
import { useUndoableActions } from './useUndoableActions.js'

/** What a moderator can do from a post's menu. */
export function useModeratorOptions (post) {
  const { act } = useUndoableActions()
  const target = targetOf(post)
  const atOnce = (action, title, icon) => ({ title, icon, run: () => act(target, action).catch(sayFailure) })
  const afterAsking = (Dialog, title, icon) => ({ title, icon, Dialog, props: { target, author: post.author } })
  const pinning = post.pinned
    ? atOnce('unpin', t`Unpin`, mdiPinOutline)
    : atOnce('pin', t({ message: 'Pin', context: 'keep a thread at the top' }), mdiPinOutline)
  const locking = post.locked ? atOnce('unlock', t`Unlock`, mdiLockOutline) : atOnce('lock', t`Lock`, mdiLockOutline)
  const isAnotherMember = !post.isMine && post.author.avatarKey
  return [
    post.hidden ? atOnce('restore', t`Restore`, mdiEyeOutline) : afterAsking(HideSheet, t`Hide`, mdiEyeOffOutline),
    !isReply(post) && !post.hidden && pinning,
    !isReply(post) && locking,
    isAnotherMember && afterAsking(SuspendSheet, t`Suspend the author`, mdiAccountLockOutline),
    isAnotherMember && atOnce('unsuspend', t`Lift the author’s suspension`, mdiAccountCheckOutline)
  ]
}
