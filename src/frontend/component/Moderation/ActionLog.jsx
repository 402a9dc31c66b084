import { mdiForumOutline, mdiHistory, mdiUndo } from '@mdi/js'
import { memo } from 'react'
import { useModerationLog, useModeratorActions } from '../../hooks/useModeration.js'
import { Badge, Card, EmptyState, Row, Txt, goTo, showUndoBar } from '../Common/index.js'
import { timeAgo } from '../Forum/Byline.jsx'
import { sayFailure } from '../Forum/feedback.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { PostAction } from '../Forum/Thread/PostCard.jsx'
import { Quote } from '../Forum/Thread/Quote.jsx'
import { ACTION_WORDS } from './actionWords.js'

const LogEntry = memo(function LogEntry ({ entry: { id, action, reason, moderator, member, threadId, excerpt, createdAt, undoneAt, canUndo } }) {
  const { undo } = useModeratorActions()
  return (
    <Card role='article'>
      <Row wrap spread>
        <Txt variant='strong'>{ACTION_WORDS[action] ?? action}</Txt>
        {undoneAt && <Badge icon={mdiUndo}>Undone</Badge>}
      </Row>
      <Txt variant='small' tone='muted'>By {moderator?.pseudonym ?? 'a moderator'} · {timeAgo(createdAt)}{reason ? `\nReason: ${reason}` : ''}</Txt>
      {(member || Boolean(excerpt)) && <Quote author={member} excerpt={excerpt ?? ''} />}
      {(canUndo || Boolean(threadId)) && (
        <Row wrap spread>
          {threadId && <PostAction icon={mdiForumOutline} onPress={() => goTo('Thread', { threadId })}>Open thread</PostAction>}
          {canUndo && <PostAction icon={mdiUndo} onPress={() => undo(id).then(() => showUndoBar('Undone.'), sayFailure)}>Undo this</PostAction>}
        </Row>
      )}
    </Card>
  )
})

export function ActionLog ({ switcher }) {
  const log = useModerationLog()
  return (
    <PagedList
      list={log}
      header={switcher}
      renderItem={({ item }) => <LogEntry entry={item} />}
      empty={<EmptyState icon={mdiHistory} title='Nothing logged yet.' message='Every moderator’s action is kept here.' />}
    />
  )
}
