import { memo } from 'react'
import { say } from '../../../shared/words.js'
import { Text } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { largestScale } from '../../theme/sizes.js'

const TONES = ['text', 'muted', 'primary', 'onPrimary', 'onBar', 'out', 'in', 'good', 'warning', 'danger']

const useStyles = themedStyles(({ colors, type }) => ({
  ...type,
  ...Object.fromEntries(TONES.map(tone => [tone, { color: colors[tone] }])),
  base: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flex: 1 }
}))

/**
 * `variant` is a key of the theme's type, `tone` one of its text colours. `grow` takes the rest of a Row. Its child
 * may be a Message.
 */
export const Txt = memo(function Txt ({ variant = 'body', tone = 'text', centered, grow, style, children, ...text }) {
  const styles = useStyles()
  return (
    <Text
      maxFontSizeMultiplier={largestScale[variant]}
      style={[styles.base, styles[variant], styles[tone], centered && styles.centered, grow && styles.grow, style]}
      {...text}
    >
      {say(children)}
    </Text>
  )
})
