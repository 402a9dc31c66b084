import { t } from '@lingui/core/macro'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Row, Txt } from '../../Common/index.js'

const useStyles = themedStyles(({ colors, space }) => ({
  pair: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  side: { flex: 1 }
}))

function Sides ({ before, after }) {
  const styles = useStyles()
  return (
    <Row top>
      {[before, after].map(({ text, note }, index) => (
        <View key={index} style={styles.side}>
          <Txt variant='strong' tone={note ? 'danger' : 'text'}>{text}</Txt>
          {note ? <Txt variant='small' tone='danger'>{note}</Txt> : null}
        </View>
      ))}
    </Row>
  )
}

/** One measure, as things are and with the offer. Each side is `{ text, note? }`. */
export function Pair ({ label, before, after }) {
  const [now, offered] = [before, after].map(({ text, note }) => [text, note].filter(Boolean).join(', '))
  return (
    <View
      accessible
      role='group'
      aria-label={t`${label}. Now: ${now}. With the offer: ${offered}.`}
      style={useStyles().pair}
    >
      <Txt variant='small' tone='muted'>{label}</Txt>
      <Sides before={before} after={after} />
    </View>
  )
}

export const Heads = () => <Sides before={{ text: t`Now` }} after={{ text: t`With the offer` }} />
