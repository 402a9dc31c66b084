import { mdiLockOutline, mdiReplyOutline } from '@mdi/js'
import { useEffect } from 'react'
import { useStoredDraft } from '../../../hooks/useForumDraft.js'
import { Button, Notice, goTo } from '../../Common/index.js'
import { replyDraftName } from '../Composer/ReplySheet.jsx'
import { SuspensionNotice } from '../Member/Notices.jsx'

/** Opens the composer, or says why the member cannot reply. */
export function ReplyButton ({ thread, replies, profile: { member, suspension }, isWriting, onPress }) {
  const [draft, setDraft] = useStoredDraft(replyDraftName(thread.id))

  // The answer to a post was lost, but here it is in the thread.
  const hasArrived = !isWriting && Boolean(draft) && replies.some(({ id, body }) => id === draft.id && body === draft.body.trim())
  useEffect(() => {
    if (hasArrived) setDraft(undefined)
  }, [hasArrived, setDraft])

  if (suspension) return <SuspensionNotice suspension={suspension} />
  if (thread.locked || thread.hidden) return <Notice tone='muted' icon={mdiLockOutline}>This thread takes no new replies.</Notice>
  if (!member) return <Button onPress={() => goTo('Forum')}>Join the forum to reply</Button>
  return <Button icon={mdiReplyOutline} onPress={onPress}>{draft?.body ? 'Continue your reply' : 'Write a reply'}</Button>
}
