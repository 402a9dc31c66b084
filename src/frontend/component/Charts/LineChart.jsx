import { memo } from 'react'
import { View } from 'react-native'
import { Plot } from './Plot.jsx'

const MOST_DOTTED_POINTS = 8

const lookOf = ({ dashedFrom }, index) => (dashedFrom === 0 || index > dashedFrom ? 'dashed' : 'solid')

/** A dot on the chosen point, on each of a short series, and on any that stands alone between gaps. */
function Dots ({ series, scale, column, chosen }) {
  return series.flatMap(({ name, values, color }) => values.map((value, index) => {
    const standsAlone = values[index - 1] == null && values[index + 1] == null
    if (value == null || !(index === chosen || standsAlone || values.length <= MOST_DOTTED_POINTS)) return null
    const radius = index === chosen ? 5.5 : 3.5
    const place = { position: 'absolute', left: column * (index + 0.5) - radius, top: scale.yOf(value) - radius }
    return (
      <View
        key={`${name}-${index}`}
        style={[place, { width: radius * 2, height: radius * 2, borderRadius: radius, backgroundColor: color }]}
      />
    )
  }))
}

/**
 * `series` are `{ name, values, color?, dashedFrom? }`, with centavos or null (a gap) for each of `labels`.
 * `title` names it for a screen reader, and `captions` are longer labels for the touched point.
 */
export const LineChart = memo(function LineChart (props) {
  return <Plot kind='lines' lookOf={lookOf} Overlay={Dots} {...props} />
})
