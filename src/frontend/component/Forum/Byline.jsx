import { StyleSheet } from 'react-native'
import { formatTimeAgo } from '../../../shared/calendar.js'
import { Column, Row, Txt } from '../Common/index.js'
import { Avatar } from './Avatars/Avatar.jsx'

const styles = StyleSheet.create({ name: { maxWidth: '100%' } })

export const timeAgo = time => formatTimeAgo(time, Date.now()).replace('a few seconds ago', 'just now')

/** Who wrote something, over a line of `detail`. `children` are badges beside the name. */
export function Byline ({ author, detail, children }) {
  return (
    <Row grow>
      <Avatar avatarKey={author?.avatarKey} size={36} />
      <Column gap='none' grow>
        <Row wrap gap='xs'>
          <Txt variant='label' tone='primary' style={styles.name}>{author?.pseudonym ?? 'deleted user'}</Txt>
          {children}
        </Row>
        <Txt variant='small' tone='muted'>{detail}</Txt>
      </Column>
    </Row>
  )
}
