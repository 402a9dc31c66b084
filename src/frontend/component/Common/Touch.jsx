import { Pressable, StyleSheet } from 'react-native'
import { sizes } from '../../theme/sizes.js'

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 }
})

/** Anything tappable: big enough for a thumb, and it shows the press. Never nest one in another. */
export function Touch ({ role = 'button', label, disabled, style, ...pressable }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  )
}
