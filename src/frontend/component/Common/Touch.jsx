import { StyleSheet } from 'react-native'
import { say } from '../../../shared/words.js'
import { Tappable } from '../../platform/Tappable'
import { sizes } from '../../theme/sizes.js'
import { useTapGuard } from './useTapGuard.js'

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  disabled: { opacity: 0.45 }
})

/**
 * Anything tappable: big enough for a thumb, and it shows the press. Never nest one in another.
 * In a browser a tap puts the keyboard away, unless the control `keepsKeyboard`.
 */
export function Touch ({ role = 'button', label, disabled, style, onPress, ...rest }) {
  return (
    <Tappable
      role={role}
      aria-label={say(label)}
      disabled={disabled}
      onPress={useTapGuard(onPress)}
      style={[styles.target, style, disabled && styles.disabled]}
      {...rest}
    />
  )
}
