import { memo } from 'react'
import { PieChart } from 'react-native-gifted-charts/dist/PieChart'

export const Ring = memo(function Ring ({ slices, size, thickness, ground }) {
  return (
    <PieChart
      donut
      data={slices.map(({ value, color }) => ({ value, color }))}
      radius={size / 2}
      innerRadius={size / 2 - thickness}
      innerCircleColor={ground}
      extraRadius={0}
    />
  )
})
