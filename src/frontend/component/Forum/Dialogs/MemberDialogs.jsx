import { t } from '@lingui/core/macro'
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
  const request = reason =>
    report({ ...targetOf(post), reason }).then(() => showUndoBar(t`Reported. A moderator will look at it.`))
  return (
    <ReasonSheet
      title={t`Report this post`}
      message={t`Nobody is told who reported it, not even moderators.`}
      sendLabel={t`Send report`}
      request={request}
      onClose={onClose}
    />
  )
}

export function BlockDialog ({ post, thread, onClose }) {
  const { block, unblock } = useBlockActions()
  const leave = useLeaving()
  const { pseudonym } = post.author

  async function request () {
    const made = await block(targetOf(post))
    if (pseudonym === thread.author.pseudonym) leave()
    sayDone(t`${pseudonym} is blocked.`, () => unblock(made))
  }

  return (
    <RequestDialog
      icon={mdiAccountCancelOutline}
      title={t`Block ${pseudonym}?`}
      message={t`You will not see their threads or replies. They are not told, and can still read yours.`}
      confirmLabel={t`Block`}
      request={request}
      onClose={onClose}
    />
  )
}

export function DeleteDialog ({ post, onClose }) {
  const { deleteReply } = useReplyActions()
  const { deleteThread } = useThreadActions()
  const leave = useLeaving()
  const words = isReply(post)
    ? { title: t`Delete your reply?`, message: t`This cannot be undone.` }
    : { title: t`Delete your thread?`, message: t`Its replies go with it. This cannot be undone.` }

  async function request () {
    await (isReply(post) ? deleteReply(post) : deleteThread(post).then(() => leave()))
    showUndoBar(isReply(post) ? t`Reply deleted.` : t`Thread deleted.`)
  }

  return <RequestDialog danger {...words} confirmLabel={t`Delete`} request={request} onClose={onClose} />
}
