import { Pressable, StyleSheet } from 'react-native'
import { Switch } from 'react-native-paper'
import { say } from '../../../../shared/words.js'
import { sizes, space } from '../../../theme/sizes.js'
import { useTheme } from '../../../theme/useTheme.js'
import { Row } from '../Layout.jsx'
import { Txt } from '../Txt.jsx'
import { FieldFrame } from './FieldFrame.jsx'

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' }
})

export function SwitchField ({ label, hint, error, value = false, onChange, disabled }) {
  const { colors } = useTheme()
  return (
    <FieldFrame error={error}>
      <Row gap='md' style={styles.row}>
        {/* The words widen the switch's target; a screen reader meets only the switch. */}
        <Pressable accessible={false} tabIndex={-1} onPress={() => disabled || onChange(!value)} style={styles.words}>
          <Txt variant='strong' tone={disabled ? 'muted' : 'primary'}>{label}</Txt>
          {hint ? <Txt variant='small' tone='muted'>{hint}</Txt> : null}
        </Pressable>
        {/* A phone's Switch does not read aria-label. */}
        <Switch
          accessibilityLabel={say(label)}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.inFill}
        />
      </Row>
    </FieldFrame>
  )
}
