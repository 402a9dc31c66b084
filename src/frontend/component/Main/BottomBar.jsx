import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { say } from '../../../shared/words.js'
import { useForumBadge } from '../../hooks/useForumBadge.js'
import { Text, View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Icon, Touch } from '../Common/index.js'
import { MODULES } from './modules.js'

const DISC = 52
const RISE = 16

const useStyles = themedStyles(({ colors, radius }) => ({
  // The disc rises inside the bar's own box, so that it never covers a screen's content.
  box: { flexDirection: 'row', backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: RISE,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.bar
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', paddingBottom: 6 },
  seat: { width: DISC, height: DISC, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
  disc: {
    justifyContent: 'center',
    paddingBottom: 0,
    borderRadius: DISC / 2,
    borderWidth: 3,
    borderColor: colors.onBar,
    backgroundColor: colors.bar
  },
  label: { fontSize: 12, lineHeight: 16, color: colors.onBar, backgroundColor: colors.bar },
  activeLabel: { fontWeight: '700' },
  badge: {
    position: 'absolute',
    top: RISE + 2,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.badge
  },
  count: { fontSize: 11, lineHeight: 18, fontWeight: '700', textAlign: 'center', color: colors.onBadge }
}))

function spokenLabel (label, unread, queue) {
  if (queue > 0) return unread > 0 ? t`${label}, ${unread} unread, ${queue} to review` : t`${label}, ${queue} to review`
  return unread > 0 ? t`${label}, ${unread} unread` : label
}

const Tab = memo(function Tab ({ name, active, unread = 0, queue = 0, navigation }) {
  const styles = useStyles()
  const { icon } = MODULES[name]
  const label = say(MODULES[name].label)
  const waiting = unread + queue
  return (
    <Touch
      role='tab'
      aria-selected={active}
      label={spokenLabel(label, unread, queue)}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
      style={styles.tab}
    >
      <View style={[styles.seat, active && styles.disc]}><Icon icon={icon} size={active ? 26 : 24} tone='onBar' /></View>
      <Text maxFontSizeMultiplier={1.2} style={[styles.label, active && styles.activeLabel]}>{label}</Text>
      {waiting > 0 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>{waiting > 99 ? '99+' : waiting}</Text>
        </View>
      )}
    </Touch>
  )
})

export function BottomBar ({ state, navigation, insets }) {
  const styles = useStyles()
  const forumCounts = useForumBadge()
  return (
    <View role='tablist' style={[styles.box, { paddingBottom: insets.bottom }]}>
      <View style={styles.bar} />
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          active={index === state.index}
          {...(name === 'Forum' && forumCounts)}
          navigation={navigation}
        />
      ))}
    </View>
  )
}
