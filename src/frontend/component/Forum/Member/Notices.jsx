import { memo } from 'react'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useNoticeActions, useNotices } from '../../../hooks/useNotices.js'
import { Button, Notice } from '../../Common/index.js'
import { sayFailure } from '../feedback.js'

export const reasonLine = reason => `Reason: ${reason || 'It broke the house rules.'}`

export function SuspensionNotice ({ suspension }) {
  return <Notice tone='warning' title='You are suspended from posting.'>{reasonLine(suspension.reason)}{'\n'}You can still read, and the rest of the app works as before.</Notice>
}

/** Tells a member what moderators did to them or their posts, and why. One at a time, so that they never bury the threads. */
export const Notices = memo(function Notices () {
  const { items: [notice] } = useNotices()
  const { suspension } = useForumProfile()
  const { dismiss } = useNoticeActions()
  if (!notice) return suspension ? <SuspensionNotice suspension={suspension} /> : null

  const isSuspension = notice.action === 'suspend'
  return (
    <Notice
      tone='warning'
      title={isSuspension ? 'A moderator suspended you from posting.' : `A moderator removed your ${notice.targetType}.`}
      actions={<Button kind='quiet' onPress={() => dismiss(notice).catch(sayFailure)}>Got it</Button>}
    >
      {reasonLine(notice.reason)}{notice.excerpt ? `\n“${notice.excerpt}”` : ''}
    </Notice>
  )
})
