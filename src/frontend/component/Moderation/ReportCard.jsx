import { msg, plural, t } from '@lingui/core/macro'
import { mdiAccountLockOutline, mdiFlagOutline, mdiForumOutline, mdiRestore } from '@mdi/js'
import { memo } from 'react'
import { dayOf, formatDay } from '../../../shared/calendar.js'
import { Badge, Button, Card, Column, Row, Txt, goTo } from '../Common/index.js'
import { Byline } from '../Forum/Byline.jsx'
import { factsLine, sayReason, timeAgo } from '../Forum/forumWords.js'
import { PostAction } from '../Forum/Thread/PostCard.jsx'
import { Quote } from '../Forum/Thread/Quote.jsx'
import { StatusBadge } from '../Forum/ThreadBadges.jsx'

const FLAG_WORDS = { offer: msg`May be a loan offer or a paid fix`, link: msg`New member’s outside link` }

function describeRecord (record) {
  if (!record) return t`This account was erased`
  const { postCount, removedCount } = record
  const day = formatDay(dayOf(record.joinedAt))
  const posts = factsLine(plural(postCount, { 1: '# post', other: '# posts' }), t`${removedCount} removed`)
  return [t`Joined ${day}`, posts].join('\n')
}

function ReportedWords ({ card: { targetType, threadTitle, context, title, body, reportedTexts } }) {
  return (
    <>
      {targetType === 'reply' && (
        <Quote
          heading={threadTitle ? t`Reply in “${threadTitle}”` : t`Reply in a deleted thread`}
          excerpt={context ?? ''}
          lines={2}
        />
      )}
      {title ? <Txt variant='heading'>{title}</Txt> : null}
      {body ? <Txt selectable>{body}</Txt> : null}
      {reportedTexts.map((text, index) => (
        <Column key={index} gap='none'>
          <Txt variant='label' tone='warning'>{t`As it was when reported`}</Txt>
          <Txt selectable>{[text.title, text.body].filter(Boolean).join('\n')}</Txt>
        </Column>
      ))}
    </>
  )
}

/** Everything needed to judge one post in the queue. */
export const ReportCard = memo(function ReportCard ({ card, isResting, onResolve, onSuspend, onRestoreAll }) {
  const { threadId, number, author, authorRecord, reasons, reportCount, flaggedFor, alsoHiddenCount } = card
  const reports = reportCount > 0 && plural(reportCount, { 1: '# report', other: '# reports' })
  const openThread = () => goTo('Thread', { threadId, ...(number && { reply: number }) })
  return (
    <Card role='article'>
      <Row wrap>
        <Txt variant='label' tone='muted'>{factsLine(reports, timeAgo(card.firstReportedAt))}</Txt>
        {card.deleted ? <Badge>{t`Deleted by its author`}</Badge> : <StatusBadge status={card.status} />}
      </Row>
      <Row wrap gap='xs'>
        {flaggedFor && <Badge tone='warning' icon={mdiFlagOutline}>{FLAG_WORDS[flaggedFor]}</Badge>}
        {reasons.map(({ reason, count }) => (
          <Badge key={reason} tone='danger' icon={mdiFlagOutline}>{sayReason(reason)}{count > 1 && ` × ${count}`}</Badge>
        ))}
      </Row>
      <Row>
        <Byline author={author} standing={card.authorStanding} detail={describeRecord(authorRecord)}>
          {authorRecord?.suspended && <Badge tone='warning'>{t`Suspended`}</Badge>}
        </Byline>
      </Row>
      <ReportedWords card={card} />
      <Row wrap spread>
        {card.threadTitle !== null && <PostAction icon={mdiForumOutline} onPress={openThread}>{t`Open thread`}</PostAction>}
        {authorRecord && !authorRecord.suspended && (
          <PostAction icon={mdiAccountLockOutline} onPress={() => onSuspend(card)}>{t`Suspend`}</PostAction>
        )}
      </Row>
      {alsoHiddenCount > 0 && (
        <PostAction icon={mdiRestore} tone='primary' onPress={() => onRestoreAll(card)}>
          {plural(alsoHiddenCount, {
            1: 'Restore this and # more post that the same reporters hid',
            other: 'Restore this and # more posts that the same reporters hid'
          })}
        </PostAction>
      )}
      <Row wrap>
        <Button grow kind='secondary' disabled={isResting} onPress={() => onResolve(card, 'dismissed')}>{t`Keep`}</Button>
        <Button grow kind='danger' disabled={isResting} onPress={() => onResolve(card, 'upheld')}>{t`Remove`}</Button>
      </Row>
    </Card>
  )
})
