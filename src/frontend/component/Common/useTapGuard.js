import { useId } from 'react'

const DOUBLE_TAP = { ms: 350, distance: 24 }
let lastTap

function isStrayTap (control, { pageX, pageY, detail } = {}) {
  const first = lastTap
  lastTap = { control, pageX, pageY, time: Date.now() }
  // A browser counts the clicks itself.
  if (!first || first.control === control || detail <= 1) return false
  return lastTap.time - first.time < DOUBLE_TAP.ms && Math.hypot(pageX - first.pageX, pageY - first.pageY) < DOUBLE_TAP.distance
}

/** `onPress`, except for the second half of a double tap that lands on something the first half uncovered. */
export function useTapGuard (onPress) {
  const control = useId()
  return event => isStrayTap(control, event?.nativeEvent) || onPress(event)
}
