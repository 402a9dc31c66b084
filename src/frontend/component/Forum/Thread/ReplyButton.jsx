import { mdiLockOutline, mdiReplyOutline } from '@mdi/js'
import { useWaitingDraft } from '../../../hooks/useForumDraft.js'
import { Button, Notice, goTo } from '../../Common/index.js'
import { replyDraftName } from '../Composer/ReplySheet.jsx'
import { SuspensionNotice } from '../Member/Notices.jsx'

/** Opens the composer, or says why the member cannot reply. */
export function ReplyButton ({ thread, replies, profile: { member, suspension }, isWriting, onPress }) {
  const isWaiting = useWaitingDraft(replyDraftName(thread.id), { posts: replies, isClosed: !isWriting })
  if (suspension) return <SuspensionNotice suspension={suspension} />
  if (thread.locked || thread.hidden) return <Notice tone='muted' icon={mdiLockOutline}>This thread takes no new replies.</Notice>
  if (!member) return <Button onPress={() => goTo('ForumProfile')}>Join the forum to reply</Button>
  return <Button icon={mdiReplyOutline} onPress={onPress}>{isWaiting ? 'Continue your reply' : 'Write a reply'}</Button>
}
