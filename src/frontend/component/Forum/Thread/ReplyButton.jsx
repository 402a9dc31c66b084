import { t } from '@lingui/core/macro'
import { mdiClockOutline, mdiLockOutline, mdiReplyOutline } from '@mdi/js'
import { draftName, useWaitingDraft } from '../../../hooks/useForumDraft.js'
import { Button, Notice, goTo } from '../../Common/index.js'
import { SuspensionNotice } from '../Member/Notices.jsx'

/** Opens the composer, or says why the member cannot reply. */
export function ReplyButton ({ thread, replies, profile: { member, suspension }, isWriting, onPress }) {
  const isWaiting = useWaitingDraft(draftName('reply', thread.id), { posts: replies, isClosed: !isWriting })
  if (suspension) return <SuspensionNotice suspension={suspension} />
  if (thread.locked || thread.hidden) {
    const showDraft = isWaiting && <Button kind='quiet' onPress={() => goTo('ForumDrafts')}>{t`See your draft`}</Button>
    const [icon, why] = thread.status === 'under_review' && !thread.locked
      ? [mdiClockOutline, t`Members can reply once a moderator lets this through.`]
      : [mdiLockOutline, t`This thread takes no new replies.`]
    return <Notice tone='muted' icon={icon} actions={showDraft}>{why}</Notice>
  }
  if (!member) return <Button onPress={() => goTo('ForumProfile')}>{t`Join the forum to reply`}</Button>
  return <Button icon={mdiReplyOutline} onPress={onPress}>{isWaiting ? t`Continue your reply` : t`Write a reply`}</Button>
}
