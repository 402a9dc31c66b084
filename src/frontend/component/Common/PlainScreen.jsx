import { KeyboardAvoidingView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Header } from './Header.jsx'
import { Scroller } from './Scroller.jsx'

const useStyles = themedStyles(({ colors, sizes, space }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // The last row can be scrolled clear of the undo bar.
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingBottom: sizes.touch + space.xl },
  roomAtEnd: { paddingBottom: sizes.roomForAdd },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line
  }
}))

/**
 * A page outside the navigator, such as sign-in: a navy header, a body that scrolls unless `scroll` is false,
 * and a `footer` that stays above the keyboard and the home bar.
 */
export function PlainScreen ({
  title = 'Ahon', left, actions, scroll = true, scrollRef, footer, status, overlay, aboveTabs, roomAtEnd, children
}) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    // Android draws edge to edge, so it no longer resizes the page for the keyboard by itself.
    <KeyboardAvoidingView behavior='padding' style={styles.page}>
      <Header title={title} left={left} right={actions} />
      <View style={styles.body}>
        {scroll
          ? (
            <Scroller ref={scrollRef} contentContainerStyle={[styles.content, roomAtEnd && styles.roomAtEnd]}>
              {children}
            </Scroller>
            )
          : children}
        {overlay}
      </View>
      {/* Below the body, where coming and going moves nothing under a thumb. */}
      {status}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!aboveTabs && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  )
}
