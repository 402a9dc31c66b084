import { ScrollView } from 'react-native'
import { say } from '../../../shared/words.js'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Icon } from './Icon.jsx'
import { memoControl } from './memoControl.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    marginVertical: 3,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  line: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.pill, backgroundColor: colors.card },
  segment: { flexGrow: 1, paddingHorizontal: space.md, borderRadius: radius.pill }
}))

/** A small pill that acts when tapped; with `chosen` it is one that can be on or off. */
export const Chip = memoControl(function Chip ({ children, icon, chosen, role, ...touch }) {
  const styles = useStyles()
  const tone = chosen ? 'onPrimary' : 'primary'
  const shownIcon = icon ?? (chosen && icons.check)
  return (
    <Touch role={role ?? (chosen === undefined ? 'button' : 'checkbox')} aria-checked={chosen} style={styles.target} {...touch}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {shownIcon && <Icon icon={shownIcon} size={18} tone={tone} />}
        <Txt variant='label' tone={tone}>{children}</Txt>
      </View>
    </Touch>
  )
})

/** One of `options`, each `{ value, label, icon? }`, as chips that wrap or, with `scroll`, stay on one line. */
export function Choices ({ label, options, value, onChange, scroll }) {
  const styles = useStyles()
  const chips = (
    <View role='radiogroup' aria-label={say(label)} style={[styles.line, !scroll && styles.wrapped]}>
      {options.map(option => (
        <Chip
          key={say(option.label)}
          role='radio'
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        >
          {option.label}
        </Chip>
      ))}
    </View>
  )
  if (!scroll) return chips
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' style={styles.scroller}>
      {chips}
    </ScrollView>
  )
}

/** Two to four views of one screen, side by side in a single pill. */
export function Segments ({ label, options, value, onChange }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={say(label)} style={styles.segments}>
      {options.map(option => {
        const chosen = option.value === value
        return (
          <Touch
            key={say(option.label)}
            role='radio'
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Txt variant='label' tone={chosen ? 'onPrimary' : 'primary'} centered>{option.label}</Txt>
          </Touch>
        )
      })}
    </View>
  )
}
