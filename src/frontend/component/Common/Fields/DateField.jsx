import { t } from '@lingui/core/macro'
import { say } from '../../../../shared/words.js'
import { DateInput } from '../../../platform/DateInput'
import { View } from '../../../platform/primitives'
import { icons } from '../../../theme/icons.js'
import { useTheme } from '../../../theme/useTheme.js'
import { IconButton } from '../Button.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { usePillStyles } from './pillStyles.js'

/** A day, or with `mode='time'` a time of day. An `optional` one can be cleared. */
export function DateField ({ mode = 'date', label, hint, error, value, onChange, optional }) {
  const styles = usePillStyles()
  const { dark } = useTheme()
  const name = say(label)
  const filled = Boolean(value)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[styles.pill, filled && styles.filled, error && styles.invalid]}>
        <DateInput
          mode={mode}
          label={name}
          value={value}
          onChange={onChange}
          dark={dark || filled}
          boxStyle={styles.box}
          textStyle={[styles.text, filled && styles.filledText]}
        />
        {optional && filled && (
          <IconButton icon={icons.close} label={t`Clear ${name}`} tone='onBar' onPress={() => onChange(undefined)} />
        )}
      </View>
    </FieldFrame>
  )
}
