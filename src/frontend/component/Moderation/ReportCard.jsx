import { mdiAccountLockOutline, mdiFlagOutline, mdiForumOutline } from '@mdi/js'
import { memo } from 'react'
import { dayOf, formatDay } from '../../../shared/calendar.js'
import { countOf } from '../../../shared/text.js'
import { Badge, Button, Card, Column, Row, Txt, goTo } from '../Common/index.js'
import { Byline, timeAgo } from '../Forum/Byline.jsx'
import { PostAction } from '../Forum/Thread/PostCard.jsx'
import { Quote } from '../Forum/Thread/Quote.jsx'
import { StatusBadge } from '../Forum/ThreadBadges.jsx'

function describeRecord (record) {
  if (!record) return 'This account was erased'
  return `Joined ${formatDay(dayOf(record.joinedAt))}\n${countOf(record.postCount, 'post')} · ${record.removedCount} removed`
}

function ReportedWords ({ card: { targetType, threadTitle, context, title, body, reportedTexts } }) {
  return (
    <>
      {targetType === 'reply' && <Quote heading={threadTitle ? `Reply in “${threadTitle}”` : 'Reply in a deleted thread'} excerpt={context ?? ''} lines={2} />}
      {title ? <Txt variant='heading'>{title}</Txt> : null}
      {body ? <Txt selectable>{body}</Txt> : null}
      {reportedTexts.map((text, index) => (
        <Column key={index} gap='none'>
          <Txt variant='label' tone='warning'>As it was when reported</Txt>
          <Txt selectable>{[text.title, text.body].filter(Boolean).join('\n')}</Txt>
        </Column>
      ))}
    </>
  )
}

/** Everything needed to judge one reported post. */
export const ReportCard = memo(function ReportCard ({ card, isResting, onResolve, onSuspend }) {
  const { threadId, number, author, authorRecord, reasons } = card
  const openThread = () => goTo('Thread', { threadId, ...(number && { reply: number }) })
  return (
    <Card role='article'>
      <Row wrap>
        <Txt variant='label' tone='muted'>{countOf(card.reportCount, 'report')} · {timeAgo(card.firstReportedAt)}</Txt>
        {card.deleted ? <Badge>Deleted by its author</Badge> : <StatusBadge status={card.status} />}
      </Row>
      <Row wrap gap='xs'>
        {reasons.map(({ reason, count }) => <Badge key={reason} tone='danger' icon={mdiFlagOutline}>{reason}{count > 1 && ` × ${count}`}</Badge>)}
      </Row>
      <Row>
        <Byline author={author} detail={describeRecord(authorRecord)}>{authorRecord?.suspended && <Badge tone='warning'>Suspended</Badge>}</Byline>
      </Row>
      <ReportedWords card={card} />
      <Row wrap spread>
        {card.threadTitle !== null && <PostAction icon={mdiForumOutline} onPress={openThread}>Open thread</PostAction>}
        {authorRecord && !authorRecord.suspended && <PostAction icon={mdiAccountLockOutline} onPress={() => onSuspend(card)}>Suspend</PostAction>}
      </Row>
      <Row wrap>
        <Button grow kind='secondary' disabled={isResting} onPress={() => onResolve(card, 'dismissed')}>Restore</Button>
        <Button grow kind='danger' disabled={isResting} onPress={() => onResolve(card, 'upheld')}>Uphold</Button>
      </Row>
    </Card>
  )
})
