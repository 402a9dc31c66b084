import { mdiAccountCancelOutline } from '@mdi/js'
import { useBlockActions } from '../../../hooks/useBlocks.js'
import { isReply, targetOf, usePostActions } from '../../../hooks/usePosts.js'
import { useReplyActions } from '../../../hooks/useReplies.js'
import { useThreadActions } from '../../../hooks/useThreads.js'
import { showUndoBar, useLeaving } from '../../Common/index.js'
import { sayDone } from '../feedback.js'
import { ReasonSheet } from './ReasonSheet.jsx'
import { RequestDialog } from './RequestDialog.jsx'

export function ReportSheet ({ post, onClose }) {
  const { report } = usePostActions()
  const request = reason => report({ ...targetOf(post), reason }).then(() => showUndoBar('Reported. A moderator will look at it.'))
  return <ReasonSheet title='Report this post' message='Nobody is told who reported it, not even moderators.' sendLabel='Send report' request={request} onClose={onClose} />
}

export function BlockDialog ({ post, thread, onClose }) {
  const { block, unblock } = useBlockActions()
  const leave = useLeaving()
  const { pseudonym } = post.author

  async function request () {
    const made = await block(targetOf(post))
    if (pseudonym === thread.author.pseudonym) leave()
    sayDone(`${pseudonym} is blocked.`, () => unblock(made))
  }

  return (
    <RequestDialog
      icon={mdiAccountCancelOutline}
      title={`Block ${pseudonym}?`}
      message='You will not see their threads or replies. They are not told, and can still read yours.'
      confirmLabel='Block'
      request={request}
      onClose={onClose}
    />
  )
}

export function DeleteDialog ({ post, onClose }) {
  const { deleteReply } = useReplyActions()
  const { deleteThread } = useThreadActions()
  const leave = useLeaving()
  const [kind, message, remove] = isReply(post)
    ? ['Reply', 'This cannot be undone.', () => deleteReply(post)]
    : ['Thread', 'Its replies go with it. This cannot be undone.', () => deleteThread(post).then(() => leave())]
  const request = () => remove().then(() => showUndoBar(`${kind} deleted.`))
  return <RequestDialog danger title={`Delete your ${kind.toLowerCase()}?`} message={message} confirmLabel='Delete' request={request} onClose={onClose} />
}
