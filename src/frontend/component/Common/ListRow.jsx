import { useState } from 'react'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Card } from './Card.jsx'
import { Icon } from './Icon.jsx'
import { Row } from './Layout.jsx'
import { memoControl } from './memoControl.jsx'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, radius, sizes, space }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm
  },
  dense: { gap: space.sm, minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.xs },
  // The value drops under the title when large text leaves no room beside it.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  trailing: { paddingRight: space.sm },
  detail: {
    gap: space.sm,
    margin: space.sm,
    marginTop: 0,
    padding: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.panel
  }
}))

/**
 * A row of a flush Card. `value` stands on the right, `endIcon` after it, and `trailing` is a control
 * of its own outside the row's tap. `children` go under the subtitle. A `dense` row is for a long list.
 */
export const ListRow = memoControl(function ListRow ({
  icon, title, subtitle, value, valueTone, endIcon, trailing, dense, children, ...touch
}) {
  const styles = useStyles()
  const Box = touch.onPress ? Touch : View
  return (
    <Row gap='none'>
      <Box style={[styles.row, dense && styles.dense]} {...touch}>
        {icon && <Icon icon={icon} />}
        <Row grow wrap>
          <View style={styles.words}>
            <Txt variant='strong'>{title}</Txt>
            {subtitle ? <Txt variant='small' tone='muted'>{subtitle}</Txt> : null}
            {children}
          </View>
          {value ? <Txt variant='strong' tone={valueTone}>{value}</Txt> : null}
        </Row>
        {endIcon && <Icon icon={endIcon} size={20} tone='muted' />}
      </Box>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  )
})

/** The panel that a row unfolds into. */
export function RowDetail ({ children }) {
  return <View style={useStyles().detail}>{children}</View>
}

/** A ListRow in a card of its own that unfolds in place into `children`. `summary` stays in view under the row. */
export function UnfoldingRow ({ summary, children, ...row }) {
  const [open, setOpen] = useState(false)
  return (
    <Card flush>
      <ListRow {...row} aria-expanded={open} endIcon={open ? icons.fold : icons.unfold} onPress={() => setOpen(!open)} />
      {summary}
      {open && <RowDetail>{children}</RowDetail>}
    </Card>
  )
}
