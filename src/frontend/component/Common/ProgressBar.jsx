import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { useTheme } from '../../theme/useTheme.js'

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.panel },
  fill: { height: '100%', borderRadius: 4 }
}))

/** `percent` runs from 0 to 100, and `tone` is any colour of the theme. Put the figure in words beside it. */
export function ProgressBar ({ percent, label, tone = 'inFill' }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const shown = Math.max(0, Math.min(100, Math.floor(percent)))
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${shown}%`, backgroundColor: colors[tone] }]} />
    </View>
  )
}
