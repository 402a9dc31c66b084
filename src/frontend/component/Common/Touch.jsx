import { useId } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { sizes } from '../../theme/sizes.js'

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 }
})

const DOUBLE_TAP = { ms: 350, distance: 24 }
let lastTap

/** Whether this is the second half of a double tap, landing on something that the first half uncovered. */
function isStrayTap (control, { pageX, pageY, detail } = {}) {
  const first = lastTap
  lastTap = { control, pageX, pageY, time: Date.now() }
  // A browser counts the clicks itself.
  if (!first || first.control === control || detail <= 1) return false
  return lastTap.time - first.time < DOUBLE_TAP.ms && Math.hypot(pageX - first.pageX, pageY - first.pageY) < DOUBLE_TAP.distance
}

/** Anything tappable: big enough for a thumb, and it shows the press. Never nest one in another. */
export function Touch ({ role = 'button', label, disabled, style, onPress, ...pressable }) {
  const control = useId()
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={event => isStrayTap(control, event?.nativeEvent) || onPress(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  )
}
