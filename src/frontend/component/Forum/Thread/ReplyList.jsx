import { t } from '@lingui/core/macro'
import { memo, useEffect, useImperativeHandle, useState } from 'react'
import { Badge, Button, Column, Row, Txt } from '../../Common/index.js'
import { FittingGuide } from '../FittingGuide.jsx'
import { repliesLine } from '../forumWords.js'
import { PagedList } from '../PagedList.jsx'
import { OpeningPost } from './OpeningPost.jsx'
import { ReplyCard } from './ReplyCard.jsx'
import { createScroller } from './scroller.js'
import { useReadMark } from './useReading.js'

/** The opening post and the replies under it. `ref.showEnd()` scrolls to the newest reply. */
export const ReplyList = memo(function ReplyList ({ ref, thread, reading, onPull, ...handlers }) {
  const { replies, firstNew, goal, jumpToLatest } = reading
  const { acceptedReply, replyCount } = thread
  const noteSeen = useReadMark(thread, reading.hasSkipped)
  const [scroller] = useState(createScroller)

  const goalIndex = replies.items.findIndex(({ number }) => number >= goal)
  const [reached, setReached] = useState({})
  if (goalIndex >= 0 && reached.goal !== goal) setReached({ goal, index: goalIndex })

  useImperativeHandle(ref, () => ({ showEnd: scroller.toEnd }), [scroller])
  useEffect(() => {
    if (reached.goal) scroller.toRow(reached.index)
  }, [reached, scroller])

  const firstNewId = firstNew && replies.items.find(({ number }) => number >= firstNew)?.id
  const renderReply = ({ item }) => (
    <Column>
      {item.id === firstNewId && <Badge tone='in'>{t`New since your last visit`}</Badge>}
      <ReplyCard reply={item} isAccepted={item.id === acceptedReply?.id} {...handlers} />
    </Column>
  )

  const isAnswerNearby = !replies.isLoaded || replies.items.slice(0, 3).some(({ id }) => id === acceptedReply?.id)
  const hasEveryReply = replies.isLoaded && replyCount <= replies.items.length
  const isUnanswered = hasEveryReply && replies.items.every(reply => reply.isAsker || reply.hidden)
  // Screening misses some offers, and whoever asked for help is the one they aim at.
  const mayBeTargeted = thread.isMine && replies.items.some(reply => reply.authorStanding === 'new' && !reply.isMine)
  const encouragement = thread.isMine ? t`Replies will show here as they come.` : t`A few kind words can help a lot.`
  const header = (
    <>
      <OpeningPost thread={thread} onMenu={handlers.onMenu} />
      {isUnanswered && <FittingGuide title={thread.title} body={thread.body} />}
      {acceptedReply && !isAnswerNearby && <ReplyCard reply={acceptedReply} isAccepted onMenu={handlers.onMenu} />}
      <Row spread wrap>
        <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{repliesLine(replyCount)}</Txt>
        {replies.hasMore && <Button kind='quiet' onPress={jumpToLatest}>{t`Jump to latest`}</Button>}
      </Row>
      {mayBeTargeted && (
        <Txt variant='small' tone='muted'>{t`Never send money to a member. Report any offer of a loan or paid help.`}</Txt>
      )}
      {replies.hasEarlier && (
        <Button kind='secondary' busy={replies.isFetching} onPress={replies.loadEarlier}>{t`Show earlier replies`}</Button>
      )}
    </>
  )

  return (
    <PagedList
      {...scroller.listProps}
      list={replies}
      header={header}
      renderItem={renderReply}
      initialNumToRender={(reached.index ?? 0) + 3}
      empty={replyCount === 0 && !thread.locked && !thread.hidden && <Txt tone='muted'>{encouragement}</Txt>}
      onPull={onPull}
      onViewableItemsChanged={noteSeen}
    />
  )
})
