import { formatTimeAgo } from '../../../shared/calendar.js'
import { Column, Row, Txt } from '../Common/index.js'
import { Avatar } from './Avatars/Avatar.jsx'

export const timeAgo = time => formatTimeAgo(time, Date.now()).replace('a few seconds ago', 'just now')

/** Who wrote something, over a line of `detail`. `children` are badges beside the name. */
export function Byline ({ author, detail, size = 36, children }) {
  return (
    <Row grow>
      <Avatar avatarKey={author?.avatarKey} size={size} />
      <Column gap='none' grow>
        <Row wrap gap='xs'>
          <Txt variant='label' tone='primary'>{author?.pseudonym ?? 'deleted user'}</Txt>
          {children}
        </Row>
        <Txt variant='small' tone='muted'>{detail}</Txt>
      </Column>
    </Row>
  )
}
