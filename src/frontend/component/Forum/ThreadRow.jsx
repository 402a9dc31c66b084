import { mdiBookmark, mdiCommentOutline } from '@mdi/js'
import { memo } from 'react'
import { countOf } from '../../../shared/text.js'
import { Badge, Card, Column, Icon, Row, Txt, goTo } from '../Common/index.js'
import { Byline, timeAgo } from './Byline.jsx'
import { categoryOf } from './forumChoices.js'
import { StatusBadge, ThreadBadges } from './ThreadBadges.jsx'

/** A thread in a list. A search result shows the words that matched, and opens at them. */
const ThreadRow = memo(function ThreadRow ({ thread }) {
  const { id, author, title, match, replyCount, unreadCount } = thread
  const excerpt = match?.excerpt ?? thread.excerpt
  return (
    <Card onPress={() => goTo('Thread', { threadId: id, ...(match?.number && { reply: match.number }) })}>
      <Row>
        <Byline author={author} detail={`${categoryOf(thread.category)?.label} · ${timeAgo(thread.lastActivityAt)}`} />
        {thread.saved && <Icon icon={mdiBookmark} size={20} tone='muted' />}
      </Row>
      <Column gap='xs'>
        <Txt variant='heading'>{title}</Txt>
        {excerpt ? <Txt variant='small' tone='muted' numberOfLines={2}>{match?.replyId ? `In a reply: ${excerpt}` : excerpt}</Txt> : null}
      </Column>
      <Row wrap>
        <Row gap='xs'>
          <Icon icon={mdiCommentOutline} size={16} tone='muted' />
          <Txt variant='label' tone='muted'>{replyCount > 0 ? countOf(replyCount, 'reply', 'replies') : 'No replies yet'}</Txt>
        </Row>
        {unreadCount > 0 && <Badge tone='in'>{unreadCount} new</Badge>}
        <StatusBadge status={thread.status} />
        <ThreadBadges thread={thread} lenderName={thread.lenderName} />
      </Row>
    </Card>
  )
})

export const renderThread = ({ item }) => <ThreadRow thread={item} />
