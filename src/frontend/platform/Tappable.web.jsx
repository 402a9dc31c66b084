// react-native-web's Pressable redraws for each hover, focus and press, which holds up the tap's result, and it ignores
// the space bar on a checkbox. Here the browser does that work, and index.html dims whatever is being pressed.
import { View } from 'react-native'

const MARK = { tappable: true }
const PRESSING_KEYS = ['Enter', ' ']

/** A real button does this by itself. */
function clickOnKey (event) {
  if (!PRESSING_KEYS.includes(event.key)) return
  event.preventDefault()
  event.currentTarget.click()
}

export function Tappable ({ disabled, onPress, ...view }) {
  if (disabled) return <View aria-disabled {...view} />
  return <View dataSet={MARK} tabIndex={0} onClick={onPress} onKeyDown={view.role === 'button' ? undefined : clickOnKey} {...view} />
}
