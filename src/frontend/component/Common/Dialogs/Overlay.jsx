import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsCoveredByLock } from '../../../hooks/useLock.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { ThemeContext, usePageTheme } from '../../../theme/useTheme.js'

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop }
}))

/** Dims the page, holds the focus, and closes on Back, Escape or a tap outside. */
export function Overlay ({ label, onClose, justifyContent, children }) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const covered = useIsCoveredByLock()
  return (
    <Modal visible={!covered} transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* It may have been opened from a navy header or card. */}
      <ThemeContext value={usePageTheme()}>
        <KeyboardAvoidingView behavior='padding' style={[styles.backdrop, { justifyContent, paddingTop: top }]}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingView>
      </ThemeContext>
    </Modal>
  )
}
