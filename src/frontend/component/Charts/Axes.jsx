import { memo } from 'react'
import { Text, View } from 'react-native'
import { themedStyles } from '../../styles/themedStyles.js'
import { PLOT_HEIGHT, formatTick, spacedIndexes } from './axis.js'

export const AXIS_WIDTH = 46
const LETTER_WIDTH = 6.2

// Axis words keep their size: the readout below says the same in text that grows.
const useStyles = themedStyles(({ colors }) => ({
  word: { position: 'absolute', fontSize: 11, lineHeight: 14, color: colors.muted },
  tick: { left: -AXIS_WIDTH - 8, width: AXIS_WIDTH + 2, textAlign: 'right' },
  label: { top: PLOT_HEIGHT + 6, textAlign: 'center' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.6, backgroundColor: colors.line },
  zero: { opacity: 1, backgroundColor: colors.muted }
}))

export const Axes = memo(function Axes ({ scale, labels, width }) {
  const styles = useStyles()
  const column = width / labels.length
  const labelWidth = Math.max(...labels.map(label => label.length)) * LETTER_WIDTH + 2
  const shown = spacedIndexes(labels.length, width / labelWidth)
  const room = Math.max(column, labelWidth) + 12
  const leftOf = index => column * (index + 0.5) - room / 2
  return (
    <>
      {scale.ticks.map(tick => (
        <View key={tick} style={[styles.rule, tick === 0 && styles.zero, { top: scale.yOf(tick) }]} />
      ))}
      {scale.ticks.map(tick => (
        <Text key={tick} allowFontScaling={false} style={[styles.word, styles.tick, { top: scale.yOf(tick) - 7 }]}>
          {formatTick(tick)}
        </Text>
      ))}
      {shown.filter(index => leftOf(index) + room <= width + 18).map(index => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.word, styles.label, { left: leftOf(index), width: room }]}
        >
          {labels[index]}
        </Text>
      ))}
    </>
  )
})
