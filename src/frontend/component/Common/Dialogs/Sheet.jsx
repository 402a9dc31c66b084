import { t } from '@lingui/core/macro'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Button, IconButton } from '../Button.jsx'
import { Choices } from '../Chip.jsx'
import { FieldFrame } from '../Fields/FieldFrame.jsx'
import { Row } from '../Layout.jsx'
import { Scroller } from '../Scroller.jsx'
import { Txt } from '../Txt.jsx'
import { Overlay } from './Overlay.jsx'

const useStyles = themedStyles(({ colors, radius, sizes, space }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '92%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background
  },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs }
}))

function SheetBox ({ title, onClose, footer, children }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.sheet, { paddingBottom: bottom }]}>
      <Row style={styles.head}>
        <Txt variant='title' tone='primary' role='heading' aria-level={2} grow>{title}</Txt>
        <IconButton icon={icons.close} label={t`Close`} onPress={onClose} />
      </Row>
      <Scroller contentContainerStyle={styles.content}>
        {children}
      </Scroller>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  )
}

/** Rises from the bottom, within a thumb's reach, and shows while it is rendered. */
export function Sheet (props) {
  return <Overlay label={props.title} onClose={props.onClose} justifyContent='flex-end'><SheetBox {...props} /></Overlay>
}

/** `groups` are `{ name, label, options }`, and `values` holds the choice for each name. A choice applies at once. */
export function FilterSheet ({ title = t`Sort and filter`, groups, values, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose} footer={<Button onPress={onClose}>{t`Done`}</Button>}>
      {groups.map(({ name, label, options }) => (
        <FieldFrame key={name} label={label}>
          <Choices
            label={label}
            options={options}
            value={values[name]}
            onChange={value => onChange({ ...values, [name]: value })}
          />
        </FieldFrame>
      ))}
    </Sheet>
  )
}
