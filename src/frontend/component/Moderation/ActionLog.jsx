import { t } from '@lingui/core/macro'
import { mdiForumOutline, mdiHistory, mdiUndo } from '@mdi/js'
import { memo } from 'react'
import { useModerationLog, useModeratorActions } from '../../hooks/useModeration.js'
import { Badge, Card, EmptyState, Row, Txt, goTo } from '../Common/index.js'
import { sayUndone } from '../Forum/feedback.js'
import { factsLine, reasonLine, timeAgo } from '../Forum/forumWords.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { PostAction } from '../Forum/Thread/PostCard.jsx'
import { Quote } from '../Forum/Thread/Quote.jsx'
import { ACTION_WORDS } from './actionWords.js'

const LogEntry = memo(function LogEntry ({
  entry: { id, action, reason, moderator, member, threadId, excerpt, createdAt, undoneAt, canUndo }
}) {
  const { undo } = useModeratorActions()
  const name = moderator?.pseudonym
  return (
    <Card role='article'>
      <Row wrap spread>
        <Txt variant='strong'>{ACTION_WORDS[action] ?? action}</Txt>
        {undoneAt && <Badge icon={mdiUndo}>{t`Undone`}</Badge>}
      </Row>
      <Txt variant='small' tone='muted'>{factsLine(name ? t`By ${name}` : t`By a moderator`, timeAgo(createdAt))}</Txt>
      {reason ? <Txt variant='small' tone='muted'>{reasonLine(reason)}</Txt> : null}
      {(member || Boolean(excerpt)) && <Quote author={member} excerpt={excerpt ?? ''} />}
      {(canUndo || Boolean(threadId)) && (
        <Row wrap spread>
          {threadId && (
            <PostAction icon={mdiForumOutline} onPress={() => goTo('Thread', { threadId })}>{t`Open thread`}</PostAction>
          )}
          {canUndo && <PostAction icon={mdiUndo} onPress={() => sayUndone(undo(id))}>{t`Undo this`}</PostAction>}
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
      empty={
        <EmptyState icon={mdiHistory} title={t`Nothing logged yet.`} message={t`Every moderator’s action is kept here.`} />
      }
    />
  )
}
