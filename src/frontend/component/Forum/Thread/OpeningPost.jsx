import { mdiBankOutline } from '@mdi/js'
import { memo } from 'react'
import { textOfPost } from '../../../../shared/forum/postText.js'
import { Badge, Chip, Column, Row, Txt, goTo } from '../../Common/index.js'
import { CrisisAfterPosting } from '../Composer/CrisisLine.jsx'
import { categoryOf } from '../forumChoices.js'
import { PostLinks } from '../OutsideLink.jsx'
import { ThreadBadges } from '../ThreadBadges.jsx'
import { PostCard } from './PostCard.jsx'

export function ThreadTitle ({ thread }) {
  return (
    <Column>
      <Txt variant='title' tone='primary' role='heading' aria-level={2}>{thread.title}</Txt>
      <Row wrap>
        <Badge>{categoryOf(thread.category)?.label}</Badge>
        <ThreadBadges thread={thread} />
      </Row>
    </Column>
  )
}

export const OpeningPost = memo(function OpeningPost ({ thread, onMenu }) {
  const { body, lenderEntryId, lenderName } = thread
  const text = textOfPost(thread)
  return (
    <>
      <ThreadTitle thread={thread} />
      <PostCard post={thread} onMenu={onMenu}>
        {body ? <Txt selectable>{body}</Txt> : null}
        <PostLinks text={text} />
        {lenderName
          ? <Row><Chip icon={mdiBankOutline} onPress={() => goTo('Lender', { lenderId: lenderEntryId })}>{lenderName}</Chip></Row>
          : null}
      </PostCard>
      {thread.isMine && <CrisisAfterPosting text={text} />}
    </>
  )
})
