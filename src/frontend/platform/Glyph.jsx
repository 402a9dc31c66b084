import Svg, { Path } from 'react-native-svg'

export function Glyph ({ path, size, color }) {
  return (
    <Svg width={size} height={size} viewBox='0 0 24 24' accessibilityElementsHidden importantForAccessibility='no-hide-descendants'>
      <Path d={path} fill={color} />
    </Svg>
  )
}
