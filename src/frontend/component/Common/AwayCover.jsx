import { StyleSheet } from 'react-native'
import { useIsAway } from '../../hooks/useLock.js'
import { View } from '../../platform/primitives'
import { usePageTheme } from '../../theme/useTheme.js'

/** Blanks what lies under it while an app that has a PIN is out of sight. A dialog has its own window, and so needs its own. */
export function AwayCover () {
  const { colors } = usePageTheme()
  return useIsAway() && <View testID='away-cover' style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
}
