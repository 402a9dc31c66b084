import { mdiEyeOffOutline, mdiHeart, mdiHeartOutline } from '@mdi/js'
import { usePostActions } from '../../../hooks/usePosts.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Badge, Card, Icon, IconButton, Notice, Row, Touch, Txt } from '../../Common/index.js'
import { Byline, timeAgo } from '../Byline.jsx'
import { sayFailure } from '../feedback.js'
import { reasonLine } from '../Member/Notices.jsx'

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
      This helped{helpedCount > 0 && ` · ${helpedCount}`}
    </PostAction>
  )
}

function HiddenNote ({ post: { status, hiddenReason } }) {
  return status === 'removed'
    ? <Notice tone='warning' icon={mdiEyeOffOutline} title='Removed by a moderator'>{reasonLine(hiddenReason)}</Notice>
    : <Notice tone='warning' icon={mdiEyeOffOutline} title='Under review'>Members cannot see this until a moderator has looked at it.</Notice>
}

/** The frame that a thread's opening post and its replies share. */
export function PostCard ({ post, isMarked, actions, onMenu, children }) {
  const styles = useStyles()
  const { author, isMine, hidden, helpedCount } = post
  const detail = [timeAgo(post.createdAt), post.editedAt && 'edited', isMine && helpedCount > 0 && `helped ${helpedCount}`]
  return (
    <Card role='article' style={[styles.card, isMarked && styles.marked]}>
      <Row>
        <Byline author={author} detail={detail.filter(Boolean).join(' · ')}>
          {post.isAsker && <Badge tone='in'>Asker</Badge>}
          {isMine && <Badge>You</Badge>}
        </Byline>
        <IconButton icon={icons.more} label={`Options for ${author.pseudonym}’s post`} tone='muted' onPress={() => onMenu(post)} style={styles.menu} />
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
