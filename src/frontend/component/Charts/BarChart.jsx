import { memo } from 'react'
import { Plot } from './Plot.jsx'

/** Takes what a LineChart takes. Several series stand side by side, and a series' `colors` gives each bar its own. */
export const BarChart = memo(function BarChart (props) {
  return <Plot kind='bars' {...props} />
})
