import { useEffect, useImperativeHandle, useState } from 'react'
import { countOf } from '../../../../shared/text.js'
import { Badge, Button, Column, Row, Txt } from '../../Common/index.js'
import { PagedList } from '../PagedList.jsx'
import { OpeningPost } from './OpeningPost.jsx'
import { ReplyCard } from './ReplyCard.jsx'
import { useReadMark } from './useReading.js'

const SETTLING_MS = 400

/** Scrolls past a measured part of a list. Rows are laid out a few at a time, so it follows the part for a moment. */
function createScroller () {
  const heights = { opening: 0, everything: 0 }
  let list = null
  let goal = { until: 0 }
  const follow = () => Date.now() < goal.until && list?.scrollToOffset({ offset: heights[goal.part], animated: false })
  return {
    attach (flatList) { list = flatList },
    measure (part, height) {
      heights[part] = height
      follow()
    },
    scrollPast (part) {
      goal = { part, until: Date.now() + SETTLING_MS }
      follow()
    }
  }
}

/** The opening post and the replies under it. `ref.showEnd()` scrolls to the newest reply. */
export function ReplyList ({ ref, thread, reading, onPull, ...handlers }) {
  const { replies, firstNew, jumps, jumpToLatest } = reading
  const { acceptedReply, replyCount } = thread
  const noteSeen = useReadMark(thread)
  const [scroller] = useState(createScroller)

  useImperativeHandle(ref, () => ({ showEnd: () => scroller.scrollPast('everything') }), [scroller])
  useEffect(() => {
    if (jumps > 0 && replies.isLoaded) scroller.scrollPast('opening')
  }, [jumps, replies.isLoaded, scroller])

  const firstNewId = firstNew && replies.items.find(({ number }) => number >= firstNew)?.id
  const drawReply = ({ item }) => (
    <Column>
      {item.id === firstNewId && <Badge tone='in'>New since your last visit</Badge>}
      <ReplyCard reply={item} isAccepted={item.id === acceptedReply?.id} {...handlers} />
    </Column>
  )

  const header = (
    <>
      <Column onLayout={({ nativeEvent }) => scroller.measure('opening', nativeEvent.layout.height)}>
        <OpeningPost thread={thread} onMenu={handlers.onMenu} />
        {acceptedReply && acceptedReply.id !== replies.items[0]?.id && <ReplyCard reply={acceptedReply} isAccepted onMenu={handlers.onMenu} />}
      </Column>
      <Row spread wrap>
        <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{replyCount > 0 ? countOf(replyCount, 'reply', 'replies') : 'No replies yet'}</Txt>
        {replies.hasMore && <Button kind='quiet' onPress={jumpToLatest}>Jump to latest</Button>}
      </Row>
      {replies.hasEarlier && <Button kind='secondary' busy={replies.isFetching} onPress={replies.loadEarlier}>Show earlier replies</Button>}
    </>
  )

  return (
    <PagedList
      ref={scroller.attach}
      list={replies}
      header={header}
      renderItem={drawReply}
      initialNumToRender={3}
      empty={replyCount === 0 && <Txt tone='muted'>{thread.isMine ? 'Replies will show here as they come.' : 'A few kind words can help a lot.'}</Txt>}
      onPull={onPull}
      onViewableItemsChanged={noteSeen}
      onContentSizeChange={(_, height) => scroller.measure('everything', height)}
    />
  )
}
