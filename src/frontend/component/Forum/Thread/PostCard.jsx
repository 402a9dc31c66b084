import { msg, t } from '@lingui/core/macro'
import { mdiEyeOffOutline, mdiHeart, mdiHeartOutline } from '@mdi/js'
import { usePostActions } from '../../../hooks/usePosts.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Badge, Card, Icon, IconButton, Notice, Row, Touch, Txt } from '../../Common/index.js'
import { Byline } from '../Byline.jsx'
import { sayFailure } from '../feedback.js'
import { factsLine, nameOf, reasonLine, timeAgo } from '../forumWords.js'

// The controls' tap areas reach into the card's padding, so that short replies stay short.
const useStyles = themedStyles(({ colors, space }) => ({
  card: { paddingTop: space.md },
  marked: { borderWidth: 2, borderColor: colors.good },
  menu: { marginRight: -space.md, marginVertical: -space.sm },
  actions: { columnGap: space.lg, marginTop: -space.sm, marginBottom: -space.md },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 }
}))

export function PostAction ({ icon, tone = 'muted', children, ...touch }) {
  const styles = useStyles()
  return (
    <Touch style={styles.action} {...touch}>
      <Icon icon={icon} size={20} tone={tone} />
      <Txt variant='label' tone={tone}>{children}</Txt>
    </Touch>
  )
}

function Helped ({ post }) {
  const { toggleHelped } = usePostActions()
  const { helpedMe, helpedCount } = post
  return (
    <PostAction
      role='checkbox'
      aria-checked={helpedMe}
      icon={helpedMe ? mdiHeart : mdiHeartOutline}
      tone={helpedMe ? 'out' : 'muted'}
      onPress={() => toggleHelped(post).catch(sayFailure)}
    >
      {factsLine(t`This helped`, helpedCount)}
    </PostAction>
  )
}

const WHY_HIDDEN = {
  offer: msg`This may read as an offer of a loan or a paid service. Members cannot see it until a moderator has read it.`,
  link: msg`A new member’s links are checked first. Members cannot see this until a moderator has read it.`,
  reports: msg`Members cannot see this until a moderator has read it.`
}

function HiddenNote ({ post: { status, hiddenReason, heldFor } }) {
  return status === 'removed'
    ? <Notice tone='warning' icon={mdiEyeOffOutline} title={t`Removed by a moderator`}>{reasonLine(hiddenReason)}</Notice>
    : <Notice tone='warning' icon={mdiEyeOffOutline} title={t`Under review`}>{WHY_HIDDEN[heldFor ?? 'reports']}</Notice>
}

/** The frame that a thread's opening post and its replies share. */
export function PostCard ({ post, isMarked, actions, onMenu, children }) {
  const styles = useStyles()
  const { author, isMine, hidden, helpedCount } = post
  const name = nameOf(author)
  const detail = factsLine(timeAgo(post.createdAt), post.editedAt && t`edited`, isMine && helpedCount > 0 && t`helped ${helpedCount}`)
  return (
    <Card role='article' style={[styles.card, isMarked && styles.marked]}>
      <Row>
        <Byline author={author} standing={post.authorStanding} detail={detail}>
          {post.isAsker && <Badge tone='in'>{t`Asker`}</Badge>}
          {isMine && <Badge>{t`You`}</Badge>}
        </Byline>
        <IconButton
          icon={icons.more}
          label={t`Options for ${name}’s post`}
          tone='muted'
          onPress={() => onMenu(post)}
          style={styles.menu}
        />
      </Row>
      {hidden && <HiddenNote post={post} />}
      {children}
      {!hidden && Boolean(!isMine || actions) && (
        <Row wrap gap='none' style={styles.actions}>
          {!isMine && <Helped post={post} />}
          {actions}
        </Row>
      )}
    </Card>
  )
}
