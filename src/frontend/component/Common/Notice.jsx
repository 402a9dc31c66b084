import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Icon } from './Icon.jsx'
import { Column, Row } from './Layout.jsx'
import { Txt } from './Txt.jsx'

const ICON_BY_TONE = { in: icons.info, muted: icons.info, good: icons.done, warning: icons.alert, danger: icons.alert }

const useStyles = themedStyles(({ colors, radius, space }) => ({
  notice: { gap: space.xs, padding: space.md, borderRadius: radius.card },
  actions: { justifyContent: 'flex-end' },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small
  },
  muted: { backgroundColor: colors.mutedSurface },
  in: { backgroundColor: colors.inSurface },
  good: { backgroundColor: colors.goodSurface },
  warning: { backgroundColor: colors.warningSurface },
  danger: { backgroundColor: colors.dangerSurface }
}))

/** A sentence that stands out. `tone` is in (information), muted, good, warning or danger; `actions` are buttons. */
export function Notice ({ tone = 'in', icon, title, actions, children }) {
  const styles = useStyles()
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <Row top>
        <Icon icon={icon ?? ICON_BY_TONE[tone]} size={20} tone={tone} />
        <Column gap='xs' grow>
          {title ? <Txt variant='label' tone={tone}>{title}</Txt> : null}
          {children ? <Txt variant='small'>{children}</Txt> : null}
        </Column>
      </Row>
      {actions && <Row wrap style={styles.actions}>{actions}</Row>}
    </View>
  )
}

/** A state in a word or two, in the same tones as a Notice. */
export function Badge ({ tone = 'muted', icon, children }) {
  const styles = useStyles()
  return (
    <Row gap='xs' style={[styles.badge, styles[tone]]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Txt variant='caption' tone={tone}>{children}</Txt>
    </Row>
  )
}
