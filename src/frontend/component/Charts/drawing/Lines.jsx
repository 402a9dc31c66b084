import { memo } from 'react'
import { View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts/dist/LineChart'
import { PLOT_HEIGHT } from '../axis.js'
import { runsOf } from '../runs.js'
import { BARE_PLOT } from './barePlot.js'

const DASHES = [6, 5]
// The library clips a line that runs along its top edge.
const HEADROOM = 8

export const Lines = memo(function Lines ({ series, scale, width }) {
  const column = width / series[0].values.length
  // The library scales from zero, so values are measured from the bottom of the axis.
  const dataSet = series.flatMap(line => {
    const data = line.values.map(value => ({ value: (value ?? scale.least) - scale.least }))
    return runsOf(line).map(({ start, end, dashed }) => ({
      data,
      color: line.color,
      startIndex: start,
      endIndex: end,
      strokeDashArray: dashed ? DASHES : undefined
    }))
  })
  if (dataSet.length === 0) return null

  // It also keeps the paths of its first data, so new data needs a new instance.
  const key = JSON.stringify([width, series])
  return (
    <View style={{ marginTop: -HEADROOM }}>
      <LineChart
        {...BARE_PLOT}
        key={key}
        dataSet={dataSet}
        width={width}
        height={PLOT_HEIGHT + HEADROOM}
        maxValue={(scale.most - scale.least) * (1 + HEADROOM / PLOT_HEIGHT)}
        spacing={column}
        initialSpacing={column / 2}
        thickness={2.5}
        hideDataPoints
      />
    </View>
  )
})
