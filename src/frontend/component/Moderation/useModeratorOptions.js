import { mdiAccountCheckOutline, mdiAccountLockOutline, mdiEyeOffOutline, mdiEyeOutline, mdiLockOutline, mdiPinOutline } from '@mdi/js'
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
  const isAnotherMember = !post.isMine && post.author.avatarKey
  return [
    post.hidden ? atOnce('restore', 'Restore', mdiEyeOutline) : afterAsking(HideSheet, 'Hide', mdiEyeOffOutline),
    !isReply(post) && (post.pinned ? atOnce('unpin', 'Unpin', mdiPinOutline) : atOnce('pin', 'Pin', mdiPinOutline)),
    !isReply(post) && (post.locked ? atOnce('unlock', 'Unlock', mdiLockOutline) : atOnce('lock', 'Lock', mdiLockOutline)),
    isAnotherMember && afterAsking(SuspendSheet, 'Suspend the author', mdiAccountLockOutline),
    isAnotherMember && atOnce('unsuspend', 'Lift the author’s suspension', mdiAccountCheckOutline)
  ]
}
