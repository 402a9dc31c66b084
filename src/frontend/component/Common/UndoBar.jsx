import { t } from '@lingui/core/macro'
import { AccessibilityInfo } from 'react-native'
import { say } from '../../../shared/words.js'
import { createObservable } from '../../helpers/observable.js'
import { useObservable } from '../../hooks/useObservable.js'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Touch } from './Touch.jsx'
import { Txt } from './Txt.jsx'

const SHOWN_MS = { plain: 4000, withUndo: 8000 }

const shown = createObservable({ notice: null })
let timer

export function hideUndoBar () {
  clearTimeout(timer)
  shown.update({ notice: null })
}

/** Says what just happened, on whichever screen is open next, with Undo when `undo` is given. */
export function showUndoBar (message, undo) {
  clearTimeout(timer)
  timer = setTimeout(hideUndoBar, undo ? SHOWN_MS.withUndo : SHOWN_MS.plain)
  shown.update({ notice: { message, undo } })
  AccessibilityInfo.announceForAccessibility(say(message))
}

const useStyles = themedStyles(({ colors, radius, sizes, space }) => ({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.primary
  },
  raised: { bottom: sizes.roomForAdd },
  message: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  undo: { paddingHorizontal: space.lg },
  link: { textDecorationLine: 'underline' }
}))

export function UndoBar ({ raised }) {
  const styles = useStyles()
  const { notice } = useObservable(shown)
  if (!notice) return null

  function undo () {
    // A second tap can land before the bar has gone.
    if (shown.get().notice !== notice) return
    hideUndoBar()
    notice.undo()
  }

  return (
    <View role='status' style={[styles.bar, raised && styles.raised]}>
      <Txt variant='small' tone='onPrimary' grow style={styles.message}>{notice.message}</Txt>
      {notice.undo && (
        <Touch onPress={undo} style={styles.undo}>
          <Txt variant='strong' tone='onPrimary' style={styles.link}>{t`Undo`}</Txt>
        </Touch>
      )}
    </View>
  )
}
