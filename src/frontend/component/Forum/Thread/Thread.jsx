import { mdiBookmark, mdiBookmarkOutline, mdiEyeOffOutline } from '@mdi/js'
import { useCallback, useRef, useState } from 'react'
import { useDraftChange } from '../../../hooks/useForumDraft.js'
import { useForumLive } from '../../../hooks/useForumLive.js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useThreadActions } from '../../../hooks/useThreads.js'
import { DeadEnd, IconButton, QueryState, Screen, goTo } from '../../Common/index.js'
import { BLANK_REPLY, NewReplySheet, replyDraftName } from '../Composer/ReplySheet.jsx'
import { PostMenu } from '../Dialogs/PostMenu.jsx'
import { sayFailure } from '../feedback.js'
import { ThreadTitle } from './OpeningPost.jsx'
import { ReplyButton } from './ReplyButton.jsx'
import { ReplyList } from './ReplyList.jsx'
import { useReading } from './useReading.js'

function OpenThread ({ thread, reading, onPull }) {
  const profile = useForumProfile()
  const { toggleSaved, acceptAnswer } = useThreadActions()
  const changeDraft = useDraftChange(replyDraftName(thread.id), BLANK_REPLY)
  const [isWriting, setIsWriting] = useState(false)
  const [menuPost, setMenuPost] = useState(null)
  const list = useRef(null)
  const { items, hasMore } = reading.replies

  const canReply = profile.member && !profile.suspension && !thread.locked && !thread.hidden
  const canAccept = thread.isMine && !thread.acceptedReply && !profile.suspension
  const accept = useCallback(reply => acceptAnswer(thread, reply).catch(sayFailure), [acceptAnswer, thread])
  const quote = useCallback(reply => {
    changeDraft({ quoteId: reply.id })
    setIsWriting(true)
  }, [changeDraft])

  function showPosted (reply) {
    setIsWriting(false)
    if (hasMore) reading.jumpTo(reply.number)
    else list.current.showEnd()
  }

  const save = (
    <IconButton
      icon={thread.saved ? mdiBookmark : mdiBookmarkOutline}
      label={thread.saved ? 'Remove from saved' : 'Save thread'}
      onPress={() => toggleSaved(thread).catch(sayFailure)}
    />
  )
  const footer = <ReplyButton thread={thread} replies={items} profile={profile} isWriting={isWriting} onPress={() => setIsWriting(true)} />

  return (
    <Screen title='Thread' scroll={false} actions={save} footer={footer}>
      <ReplyList ref={list} thread={thread} reading={reading} onPull={onPull} onMenu={setMenuPost} onQuote={canReply && quote} onAccept={canAccept && accept} />
      {isWriting && <NewReplySheet threadId={thread.id} replies={items} onPosted={showPosted} onClose={() => setIsWriting(false)} />}
      {menuPost && <PostMenu post={menuPost} thread={thread} onClose={() => setMenuPost(null)} />}
    </Screen>
  )
}

function LiveThread ({ threadId, askedFor }) {
  const { query, thread, summary, reading } = useReading(threadId, askedFor)
  useForumLive(threadId)

  if (thread) return <OpenThread thread={thread} reading={reading} onPull={query.refetch} />
  if (query.error?.status === 404) {
    return (
      <DeadEnd
        screenTitle='Thread'
        icon={mdiEyeOffOutline}
        title='This thread is not here any more.'
        message='Its author deleted it, or it is hidden.'
        leaveLabel='Back to the forum'
        onLeave={() => goTo('Forum')}
      />
    )
  }
  return (
    <Screen title='Thread'>
      {summary && <ThreadTitle thread={summary} />}
      <QueryState query={query} />
    </Screen>
  )
}

/** Params: `threadId`, and the number of a `reply` to open at. */
export default function Thread ({ route: { params: { threadId, reply } } }) {
  return <LiveThread key={threadId} threadId={threadId} askedFor={Number(reply) || undefined} />
}
