import { t } from '@lingui/core/macro'
import { mdiBookmark, mdiBookmarkOutline, mdiEyeOffOutline } from '@mdi/js'
import { useCallback, useRef, useState } from 'react'
import { draftName, useDraftChange } from '../../../hooks/useForumDraft.js'
import { useForumLive } from '../../../hooks/useForumLive.js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useThreadActions } from '../../../hooks/useThreads.js'
import { DeadEnd, IconButton, QueryState, Screen, goTo } from '../../Common/index.js'
import { BLANK_REPLY, NewReplySheet } from '../Composer/ReplySheet.jsx'
import { PostMenu } from '../Dialogs/PostMenu.jsx'
import { sayFailure } from '../feedback.js'
import { ThreadTitle } from './OpeningPost.jsx'
import { ReplyButton } from './ReplyButton.jsx'
import { ReplyList } from './ReplyList.jsx'
import { useReading } from './useReading.js'

function OpenThread ({ thread, reading, startsWriting, onPull }) {
  const profile = useForumProfile()
  const { toggleSaved, acceptAnswer } = useThreadActions()
  const changeDraft = useDraftChange(draftName('reply', thread.id), BLANK_REPLY)
  const [isWriting, setIsWriting] = useState(startsWriting)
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
    reading.skipAhead()
    if (hasMore) reading.jumpTo(reply.number)
    else list.current.showEnd()
  }

  const save = (
    <IconButton
      icon={thread.saved ? mdiBookmark : mdiBookmarkOutline}
      label={thread.saved ? t`Remove from saved` : t`Save thread`}
      onPress={() => toggleSaved(thread).catch(sayFailure)}
    />
  )
  const footer = (
    <ReplyButton
      thread={thread}
      replies={items}
      profile={profile}
      isWriting={isWriting}
      onPress={() => setIsWriting(true)}
    />
  )

  return (
    <Screen title={t`Thread`} scroll={false} actions={save} footer={footer}>
      <ReplyList
        ref={list}
        thread={thread}
        reading={reading}
        onPull={onPull}
        onMenu={setMenuPost}
        onQuote={canReply && quote}
        onAccept={canAccept && accept}
      />
      {isWriting && (
        <NewReplySheet threadId={thread.id} replies={items} onPosted={showPosted} onClose={() => setIsWriting(false)} />
      )}
      {menuPost && <PostMenu post={menuPost} thread={thread} onClose={() => setMenuPost(null)} />}
    </Screen>
  )
}

function LiveThread ({ threadId, askedFor, startsWriting }) {
  const { query, thread, summary, reading } = useReading(threadId, askedFor)
  useForumLive(threadId)

  if (thread) return <OpenThread thread={thread} reading={reading} startsWriting={startsWriting} onPull={query.refetch} />
  if (query.error?.status === 404) {
    return (
      <DeadEnd
        screenTitle={t`Thread`}
        icon={mdiEyeOffOutline}
        title={t`This thread is not here any more.`}
        message={t`Its author deleted it, or it is hidden.`}
        leaveLabel={t`Back to the forum`}
        onLeave={() => goTo('Forum')}
      />
    )
  }
  return (
    <Screen title={t`Thread`}>
      {summary && <ThreadTitle thread={summary} />}
      <QueryState query={query} />
    </Screen>
  )
}

/** Params: `threadId`, the number of a `reply` to open at, and `write` to open its composer. */
export default function Thread ({ route: { params: { threadId, reply, write } } }) {
  return (
    <LiveThread key={threadId} threadId={threadId} askedFor={Number(reply) || undefined} startsWriting={Boolean(write)} />
  )
}
