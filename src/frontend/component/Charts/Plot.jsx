import { t } from '@lingui/core/macro'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { formatMoney } from '../../../shared/money.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { useTheme } from '../../theme/useTheme.js'
import { Column, Row, Txt } from '../Common/index.js'
import { AXIS_WIDTH, Axes } from './Axes.jsx'
import { PLOT_HEIGHT, scaleOf, spacedIndexes } from './axis.js'
import { Marks } from './Marks.jsx'
import { Swatch } from './Swatch.jsx'

const MOST_SPOKEN_POINTS = 12
const WIDEST_CURSOR = 44

const useStyles = themedStyles(({ colors, radius, space }) => ({
  plot: { height: PLOT_HEIGHT + 22, marginTop: space.sm, marginLeft: AXIS_WIDTH },
  inside: { flex: 1, pointerEvents: 'none' },
  marks: { position: 'absolute', top: 0, left: 0, right: 0 },
  cursor: {
    position: 'absolute',
    top: 0,
    height: PLOT_HEIGHT,
    borderRadius: 4,
    opacity: 0.12,
    backgroundColor: colors.primary
  },
  touch: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  readout: { padding: space.sm, borderRadius: radius.small, backgroundColor: colors.panel },
  value: { marginLeft: 'auto' }
}))

const describeValue = value => (value == null ? t`no data` : formatMoney(value))

function describeChart (title, captions, series) {
  const indexes = new Set([...spacedIndexes(captions.length, MOST_SPOKEN_POINTS), captions.length - 1])
  const valuesAt = index => series.map(({ name, values }) => `${name} ${describeValue(values[index])}`).join(', ')
  return [title, ...[...indexes].map(index => `${captions[index]}: ${valuesAt(index)}`)].join('. ')
}

/** What line and bar charts share: peso axes, the column last touched with its values in words, and a spoken equivalent. */
export function Plot ({
  kind, title, labels, captions = labels, series: given, initialIndex = labels.length - 1, lookOf, Overlay
}) {
  const styles = useStyles()
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const [touched, setTouched] = useState()
  const series = useMemo(() => given.map((one, index) => ({ ...one, color: one.color ?? colors.series[index] })), [given, colors])
  const scale = useMemo(() => scaleOf(given), [given])
  const spoken = useMemo(() => describeChart(title, captions, series), [title, captions, series])
  if (labels.length === 0) return null

  const chosen = Math.max(0, Math.min(touched ?? initialIndex, labels.length - 1))
  const column = width / labels.length
  const cursorWidth = Math.min(column, WIDEST_CURSOR * series.length)
  const choose = ({ nativeEvent }) => { setTouched(Math.floor(nativeEvent.locationX / column)) }

  return (
    <Column>
      <View
        accessible
        role='img'
        aria-label={spoken}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden inert style={styles.inside}>
            <View style={[styles.cursor, { left: column * (chosen + 0.5) - cursorWidth / 2, width: cursorWidth }]} />
            <Axes scale={scale} labels={labels} width={width} />
            <View style={styles.marks}><Marks kind={kind} series={series} scale={scale} width={width} /></View>
            {Overlay && <Overlay series={series} scale={scale} column={column} chosen={chosen} />}
          </View>
        )}
        <View
          style={styles.touch}
          onStartShouldSetResponder={() => width > 0}
          onResponderGrant={choose}
          onResponderMove={choose}
        />
      </View>
      <Column gap='xs' style={styles.readout}>
        <Txt variant='caption' tone='muted'>{captions[chosen]}</Txt>
        {series.map(one => (
          <Row key={one.name} wrap>
            <Swatch color={one.colors?.[chosen] ?? one.color} look={lookOf?.(one, chosen)} />
            <Txt variant='small'>{one.name}</Txt>
            <Txt variant='label' style={styles.value}>{describeValue(one.values[chosen])}</Txt>
          </Row>
        ))}
      </Column>
    </Column>
  )
}
