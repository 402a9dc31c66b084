import { t } from '@lingui/core/macro'
import { memo, useMemo, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { themedStyles } from '../../styles/themedStyles.js'
import { useTheme } from '../../theme/useTheme.js'
import { Column, Row, Txt } from '../Common/index.js'
import { Marks } from './Marks.jsx'
import { Swatch } from './Swatch.jsx'

const SIZE = 184
const THICKNESS = 26
const FADED = '40'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center' },
  marks: { pointerEvents: 'none' },
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: THICKNESS + 6,
    pointerEvents: 'none'
  },
  name: { fontSize: 12, color: colors.muted, textAlign: 'center' },
  amount: { fontSize: 16, fontWeight: '700', color: colors.text },
  key: { paddingVertical: space.xs, paddingHorizontal: space.sm, borderRadius: radius.small },
  chosen: { backgroundColor: colors.panel },
  label: { flexGrow: 1, flexBasis: 72 }
}))

/** Slices past the palette's last colour become one, so that no two share a colour. */
function drawable (slices, palette) {
  const shown = slices.filter(({ value }) => value > 0)
  const rest = shown.length > palette.length ? shown.splice(palette.length - 1) : []
  const count = rest.length
  if (count > 0) shown.push({ label: t`${count} others`, value: sumBy(rest, slice => slice.value) })
  return shown.map((slice, index) => ({ ...slice, color: slice.color ?? palette[index] }))
}

/** The slice under a touch, clockwise from the top. There is none in the hole. */
function sliceAt ({ locationX, locationY }, slices, total) {
  const right = locationX - SIZE / 2
  const up = SIZE / 2 - locationY
  if (Math.hypot(right, up) < SIZE / 2 - THICKNESS * 2) return undefined
  let ahead = (Math.atan2(right, up) / (2 * Math.PI) + 1) % 1 * total
  return slices.findIndex(({ value }) => (ahead -= value) < 0)
}

function describeShare (value, total) {
  const percent = Math.round(value * 100 / total)
  return percent === 0 ? '<1%' : `${percent}%`
}

/** `slices` are `{ label, value, color? }` in centavos. It belongs on a Card, and its key is its text equivalent. */
export const DonutChart = memo(function DonutChart ({ title, slices: given, totalLabel = t`Total` }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const [touched, setTouched] = useState()
  const slices = useMemo(() => drawable(given, colors.series), [given, colors])
  if (slices.length === 0) return null

  const total = sumBy(slices, slice => slice.value)
  const chosen = slices[touched]
  const lit = chosen ? slices.map(slice => (slice === chosen ? slice : { ...slice, color: slice.color + FADED })) : slices
  function choose ({ nativeEvent }) {
    const index = sliceAt(nativeEvent, slices, total)
    setTouched(index === touched ? undefined : index)
  }

  return (
    <Column>
      <View accessible role='img' aria-label={`${title}. ${totalLabel} ${formatMoney(total)}`} style={styles.ring}>
        <View aria-hidden inert style={styles.marks}>
          <Marks kind='ring' slices={lit} size={SIZE} thickness={THICKNESS} ground={colors.card} />
        </View>
        <View style={styles.middle}>
          <Text allowFontScaling={false} numberOfLines={2} style={styles.name}>{chosen?.label ?? totalLabel}</Text>
          <Text allowFontScaling={false} style={styles.amount}>{formatMoney(chosen?.value ?? total)}</Text>
        </View>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={choose} />
      </View>
      <View>
        {slices.map((slice, index) => (
          <Row key={index} wrap style={[styles.key, slice === chosen && styles.chosen]}>
            <Swatch color={slice.color} />
            <Txt variant='small' style={styles.label}>{slice.label}</Txt>
            <Txt variant='small' tone='muted'>{describeShare(slice.value, total)}</Txt>
            <Txt variant='label'>{formatMoney(slice.value)}</Txt>
          </Row>
        ))}
      </View>
    </Column>
  )
})
