import { memo } from 'react'
import { View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts/dist/BarChart'
import { PLOT_HEIGHT } from '../axis.js'
import { BARE_PLOT } from './barePlot.js'

const WIDEST_BAR = 32
const GAP = 2

export const Bars = memo(function Bars ({ series, scale, width }) {
  const column = width / series[0].values.length
  const barWidth = Math.min(WIDEST_BAR, column * 0.7 / series.length)
  const betweenGroups = column - series.length * (barWidth + GAP) + GAP
  const data = series[0].values.flatMap((_, index) => series.map((bars, position) => ({
    value: bars.values[index] ?? 0,
    frontColor: bars.colors?.[index] ?? bars.color,
    spacing: position === series.length - 1 ? betweenGroups : GAP
  })))

  // The library applies its own initialSpacing twice in a browser, so a margin stands in for it.
  return (
    <View style={{ marginLeft: betweenGroups / 2 }}>
      <BarChart
        {...BARE_PLOT}
        data={data}
        width={width - betweenGroups / 2}
        height={scale.yOf(0)}
        maxValue={scale.most}
        stepValue={scale.step}
        noOfSections={Math.round(scale.most / scale.step)}
        noOfSectionsBelowXAxis={Math.round(Math.abs(scale.least) / scale.step)}
        negativeStepValue={scale.step}
        negativeStepHeight={PLOT_HEIGHT / (scale.ticks.length - 1)}
        barWidth={barWidth}
        initialSpacing={0}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        disablePress
      />
    </View>
  )
})
