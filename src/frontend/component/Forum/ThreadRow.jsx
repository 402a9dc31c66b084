import { t } from '@lingui/core/macro'
import { mdiBookmark, mdiCommentOutline } from '@mdi/js'
import { memo } from 'react'
import { say } from '../../../shared/words.js'
import { Badge, Card, Column, Icon, Row, Txt, goTo } from '../Common/index.js'
import { Byline } from './Byline.jsx'
import { categoryOf } from './forumChoices.js'
import { factsLine, repliesLine, timeAgo } from './forumWords.js'
import { StatusBadge, ThreadBadges } from './ThreadBadges.jsx'

/** A thread in a list. A search result shows the words that matched, and opens at them. */
const ThreadRow = memo(function ThreadRow ({ thread }) {
  const { id, author, title, match, replyCount, unreadCount } = thread
  const excerpt = match?.excerpt ?? thread.excerpt
  const detail = factsLine(say(categoryOf(thread.category)?.label), timeAgo(thread.lastActivityAt))
  return (
    <Card onPress={() => goTo('Thread', { threadId: id, ...(match?.number && { reply: match.number }) })}>
      <Row>
        <Byline author={author} standing={thread.authorStanding} detail={detail} />
        {thread.saved && <Icon icon={mdiBookmark} size={20} tone='muted' />}
      </Row>
      <Column gap='xs'>
        <Txt variant='heading'>{title}</Txt>
        {excerpt
          ? <Txt variant='small' tone='muted' numberOfLines={2}>{match?.replyId ? t`In a reply: ${excerpt}` : excerpt}</Txt>
          : null}
      </Column>
      <Row wrap>
        <Row gap='xs'>
          <Icon icon={mdiCommentOutline} size={16} tone='muted' />
          <Txt variant='label' tone='muted'>{repliesLine(replyCount)}</Txt>
        </Row>
        {unreadCount > 0 && <Badge tone='in'>{t`${unreadCount} new`}</Badge>}
        <StatusBadge status={thread.status} />
        <ThreadBadges thread={thread} lenderName={thread.lenderName} />
      </Row>
    </Card>
  )
})

export const renderThread = ({ item }) => <ThreadRow thread={item} />
