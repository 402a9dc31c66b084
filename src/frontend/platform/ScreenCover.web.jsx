// The navigators either leave a covered screen within a keyboard's reach or set display: none, after which
// going back must lay it out and measure its lists again. Hiding it this way keeps that work, and restyles nothing inside.
import { useIsFocused } from '@react-navigation/native'

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, contain: 'strict' }
const COVERED = { ...SHOWN, contentVisibility: 'hidden' }

export const COVERED_BY_STACK = { presentation: 'transparentModal' }

export function ScreenCover ({ children }) {
  return <div style={useIsFocused() ? SHOWN : COVERED}>{children}</div>
}
