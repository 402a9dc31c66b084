import { mdiAccountCancelOutline, mdiFlagOutline } from '@mdi/js'
import { useState } from 'react'
import { isReply } from '../../../hooks/usePosts.js'
import { useSession } from '../../../hooks/useSession.js'
import { useThreadActions } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Section, Sheet, goTo } from '../../Common/index.js'
import { useModeratorOptions } from '../../Moderation/useModeratorOptions.js'
import { EditReplySheet } from '../Composer/ReplySheet.jsx'
import { sayFailure } from '../feedback.js'
import { BlockDialog, DeleteDialog, ReportSheet } from './MemberDialogs.jsx'

function useMemberOptions (post, thread) {
  const { acceptAnswer } = useThreadActions()
  const accept = reply => () => acceptAnswer(thread, reply).catch(sayFailure)
  const isAccepted = isReply(post) && thread.acceptedReply?.id === post.id
  const canChoose = thread.isMine && isReply(post) && !post.hidden
  const edit = isReply(post) ? { Dialog: EditReplySheet } : { run: () => goTo('ThreadForm', { threadId: post.id }) }
  return [
    canChoose && !isAccepted && { title: 'Accept as the answer', icon: icons.done, run: accept(post) },
    canChoose && isAccepted && { title: 'This is not the answer', icon: icons.close, run: accept(null) },
    post.isMine && !post.hidden && { title: 'Edit', icon: icons.edit, ...edit },
    post.isMine && { title: 'Delete', icon: icons.delete, Dialog: DeleteDialog },
    !post.isMine && { title: 'Report', icon: mdiFlagOutline, Dialog: ReportSheet },
    !post.isMine && post.author.avatarKey && { title: `Block ${post.author.pseudonym}`, icon: mdiAccountCancelOutline, Dialog: BlockDialog }
  ]
}

/** What can be done with a post. An option either has `run`, or a `Dialog` that takes the menu's place. */
export function PostMenu ({ post, thread, onClose }) {
  const [chosen, setChosen] = useState(null)
  const isModerator = useSession().user?.isModerator
  const memberOptions = useMemberOptions(post, thread)
  const moderatorOptions = useModeratorOptions(post)

  function choose (option) {
    if (option.Dialog) return setChosen(option)
    onClose()
    option.run()
  }

  const draw = options => (
    <Card flush>
      {options.filter(Boolean).map(option => <ListRow key={option.title} icon={option.icon} title={option.title} onPress={() => choose(option)} />)}
    </Card>
  )

  if (chosen) return <chosen.Dialog post={post} thread={thread} {...chosen.props} onClose={onClose} />
  return (
    <Sheet title={post.isMine ? 'Your post' : `${post.author.pseudonym}’s post`} onClose={onClose}>
      {draw(memberOptions)}
      {isModerator && <Section title='Moderator'>{draw(moderatorOptions)}</Section>}
    </Sheet>
  )
}
