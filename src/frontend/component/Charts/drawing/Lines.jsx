import { memo } from 'react'
import { LineChart } from 'react-native-gifted-charts/dist/LineChart'
import { PLOT_HEIGHT } from '../axis.js'
import { runsOf } from '../runs.js'
import { BARE_PLOT } from './barePlot.js'

const DASHES = [6, 5]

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
    <LineChart
      {...BARE_PLOT}
      key={key}
      dataSet={dataSet}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={scale.most - scale.least}
      spacing={column}
      initialSpacing={column / 2}
      thickness={2.5}
      hideDataPoints
    />
  )
})
