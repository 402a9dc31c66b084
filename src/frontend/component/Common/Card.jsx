import { memo } from 'react'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Column, Row } from './Layout.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  value: { marginLeft: 'auto', textAlign: 'right' }
}))

/** With `onPress` the whole card is one button. `flush` drops the padding, for a card of rows. */
export function Card ({ flush, style, ...rest }) {
  const styles = useStyles()
  const Box = rest.onPress ? Touch : View
  return <Box style={[styles.card, flush && styles.flush, style]} {...rest} />
}

/** A heading, an optional `action` on its right, and what it heads. */
export function Section ({ title, action, children }) {
  return (
    <Column>
      <Row spread wrap>
        <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{title}</Txt>
        {action}
      </Row>
      {children}
    </Column>
  )
}

/** A name on the left and its value on the right. */
export const Fact = memo(function Fact ({ label, value, tone, strong }) {
  const styles = useStyles()
  return (
    <Row wrap top>
      <Txt variant={strong ? 'strong' : 'body'} tone={strong ? 'text' : 'muted'}>{label}</Txt>
      <Txt variant='strong' tone={tone} style={styles.value}>{value}</Txt>
    </Row>
  )
})
