import { t } from '@lingui/core/macro'
import { ActivityIndicator } from 'react-native'
import { themedStyles } from '../../styles/themedStyles.js'
import { useTheme } from '../../theme/useTheme.js'
import { Icon } from './Icon.jsx'
import { memoControl } from './memoControl.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const TONE_BY_KIND = { primary: 'onPrimary', secondary: 'primary', quiet: 'primary', danger: 'danger' }

const useStyles = themedStyles(({ colors, radius, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1.5, borderColor: colors.primary },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  quiet: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  round: { alignItems: 'center', borderRadius: radius.pill }
}))

/** `kind` is primary (one a screen), secondary, quiet or danger. `label` replaces the words for a screen reader. */
export const Button = memoControl(function Button ({
  children, kind = 'primary', icon, busy, disabled, grow, style, ...touch
}) {
  const styles = useStyles()
  const { colors } = useTheme()
  const tone = TONE_BY_KIND[kind]
  return (
    <Touch disabled={disabled || busy} style={[styles.button, styles[kind], grow && styles.grow, style]} {...touch}>
      {busy
        ? <ActivityIndicator aria-label={t`Working`} color={colors[tone]} />
        : icon && (
          <Icon icon={icon} size={20} tone={tone} />
        )}
      <Txt variant='strong' tone={tone} centered>{children}</Txt>
    </Touch>
  )
})

export const IconButton = memoControl(function IconButton ({ icon, label, tone = 'primary', filled, style, ...touch }) {
  const styles = useStyles()
  return (
    <Touch label={label} style={[styles.round, filled && styles.primary, style]} {...touch}>
      <Icon icon={icon} tone={filled ? 'onPrimary' : tone} />
    </Touch>
  )
})
