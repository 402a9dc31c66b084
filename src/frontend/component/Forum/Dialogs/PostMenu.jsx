import { t } from '@lingui/core/macro'
import { mdiAccountCancelOutline, mdiFlagOutline } from '@mdi/js'
import { useState } from 'react'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { isReply } from '../../../hooks/usePosts.js'
import { useSession } from '../../../hooks/useSession.js'
import { useThreadActions } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Section, Sheet, goTo } from '../../Common/index.js'
import { useModeratorOptions } from '../../Moderation/useModeratorOptions.js'
import { EditReplySheet } from '../Composer/ReplySheet.jsx'
import { sayFailure } from '../feedback.js'
import { nameOf } from '../forumWords.js'
import { BlockDialog, DeleteDialog, ReportSheet } from './MemberDialogs.jsx'

function useMemberOptions (post, thread) {
  const { acceptAnswer } = useThreadActions()
  const { member, suspension } = useForumProfile()
  const name = nameOf(post.author)
  const accept = reply => () => acceptAnswer(thread, reply).catch(sayFailure)
  const isAccepted = isReply(post) && thread.acceptedReply?.id === post.id
  const canChoose = thread.isMine && isReply(post) && !post.hidden && !suspension
  const canEdit = post.isMine && !post.hidden && !thread.hidden && !thread.locked && !suspension
  const report = member
    ? { title: t`Report`, Dialog: ReportSheet }
    : { title: t`Join the forum to report`, run: () => goTo('ForumProfile') }
  const edit = isReply(post) ? { Dialog: EditReplySheet } : { run: () => goTo('ThreadForm', { threadId: post.id }) }
  return [
    canChoose && !isAccepted && { title: t`Accept as the answer`, icon: icons.done, run: accept(post) },
    canChoose && isAccepted && { title: t`This is not the answer`, icon: icons.close, run: accept(null) },
    canEdit && { title: t`Edit`, icon: icons.edit, ...edit },
    post.isMine && { title: t`Delete`, icon: icons.delete, Dialog: DeleteDialog },
    !post.isMine && !suspension && post.status !== 'removed' && { ...report, icon: mdiFlagOutline },
    !post.isMine && post.author.avatarKey && { title: t`Block ${name}`, icon: mdiAccountCancelOutline, Dialog: BlockDialog }
  ]
}

/** What can be done with a post. An option either has `run`, or a `Dialog` that takes the menu's place. */
export function PostMenu ({ post, thread, onClose }) {
  const [chosen, setChosen] = useState(null)
  const isModerator = useSession().user?.isModerator
  const name = nameOf(post.author)
  const memberOptions = useMemberOptions(post, thread)
  const moderatorOptions = useModeratorOptions(post)

  function choose (option) {
    if (option.Dialog) return setChosen(option)
    onClose()
    option.run()
  }

  const draw = options => (
    <Card flush>
      {options.filter(Boolean).map(option => (
        <ListRow key={option.title} icon={option.icon} title={option.title} onPress={() => choose(option)} />
      ))}
    </Card>
  )

  if (chosen) return <chosen.Dialog post={post} thread={thread} {...chosen.props} onClose={onClose} />
  return (
    <Sheet title={post.isMine ? t`Your post` : t`${name}’s post`} onClose={onClose}>
      {draw(memberOptions)}
      {isModerator && <Section title={t`Moderator`}>{draw(moderatorOptions)}</Section>}
    </Sheet>
  )
}
