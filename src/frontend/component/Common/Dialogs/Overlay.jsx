import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useState, useSyncExternalStore } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { say } from '../../../../shared/words.js'
import { useIsCoveredByLock } from '../../../hooks/useLock.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { ThemeContext, usePageTheme } from '../../../theme/useTheme.js'
import { AwayCover } from '../AwayCover.jsx'
import { useTapGuard } from '../useTapGuard.js'
import { TimesShown } from './timesShown.js'

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop }
}))

/** True outside the navigator too, as on the sign-in screen. */
function useIsOnOpenScreen () {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(onChange => {
    const stops = ['focus', 'blur'].map(event => navigation?.addListener(event, onChange))
    return () => stops.forEach(stop => stop?.())
  }, [navigation])
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/**
 * Dims the page, holds the focus, and closes on Back, Escape or a tap outside. A modal is drawn above everything,
 * so it hides while the lock covers its screen or, unless `overAnyScreen`, while another screen does.
 */
export function Overlay ({ label, onClose, justifyContent, overAnyScreen, children }) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const closeOnTap = useTapGuard(onClose)
  const isLocked = useIsCoveredByLock()
  const isInPlace = useIsOnOpenScreen() || overAnyScreen === true
  const [timesShown, setTimesShown] = useState(0)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isInPlace && !isLocked}
      aria-label={say(label)}
      onShow={() => setTimesShown(times => times + 1)}
      onRequestClose={onClose}
    >
      {/* It may have been opened from a navy header or card. */}
      <ThemeContext value={usePageTheme()}>
        <KeyboardAvoidingView behavior='padding' style={[styles.backdrop, { justifyContent, paddingTop: top }]}>
          <Pressable accessible={false} tabIndex={-1} onPress={closeOnTap} style={StyleSheet.absoluteFill} />
          <TimesShown value={timesShown}>{children}</TimesShown>
        </KeyboardAvoidingView>
        <AwayCover />
      </ThemeContext>
    </Modal>
  )
}
