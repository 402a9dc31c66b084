import { t } from '@lingui/core/macro'
import { mdiShieldCheck } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { Badge, Column, Row, Txt } from '../Common/index.js'
import { Avatar } from './Avatars/Avatar.jsx'
import { nameOf } from './forumWords.js'

const styles = StyleSheet.create({ name: { maxWidth: '100%' } })

function StandingBadge ({ standing }) {
  if (standing === 'moderator') return <Badge tone='good' icon={mdiShieldCheck}>{t`Moderator`}</Badge>
  return standing === 'new' && <Badge>{t`New member`}</Badge>
}

/** Who wrote something and their `standing`, over a line of `detail`. `children` are more badges beside the name. */
export function Byline ({ author, standing, detail, children }) {
  return (
    <Row grow>
      <Avatar avatarKey={author?.avatarKey} size={36} />
      <Column gap='none' grow>
        <Row wrap gap='xs'>
          <Txt variant='label' tone='primary' style={styles.name}>{nameOf(author)}</Txt>
          <StandingBadge standing={standing} />
          {children}
        </Row>
        <Txt variant='small' tone='muted'>{detail}</Txt>
      </Column>
    </Row>
  )
}
