// react-native-web's Pressable redraws for each hover, focus and press, which holds up the tap's result, and it ignores
// the space bar on a checkbox. Here the browser does that work, and index.html dims whatever is being pressed.
import { View } from './primitives'

const PRESSING_KEYS = ['Enter', ' ']

/** A real button does this by itself. */
function clickOnKey (event) {
  if (!PRESSING_KEYS.includes(event.key)) return
  event.preventDefault()
  event.currentTarget.click()
}

/**
 * Before its click, a finger's tap acts out a mouse, which moves the focus. Cancelling the pointer's landing skips
 * all that.
 */
function leaveFocus (event) {
  if (event.pointerType === 'touch') event.preventDefault()
}

export function Tappable ({ disabled, keepsKeyboard, onPress, ...view }) {
  const isButton = view.role === 'button'
  if (disabled) return <View aria-disabled disabled={isButton} {...view} />
  return (
    <View
      data-tappable
      tabIndex={0}
      onPointerDown={keepsKeyboard ? leaveFocus : undefined}
      onClick={onPress}
      onKeyDown={isButton ? undefined : clickOnKey}
      {...view}
    />
  )
}
