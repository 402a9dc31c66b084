import Svg, { Path } from 'react-native-svg'

/** A square decoration, `size` wide. `paths` are SVG path props on a square `canvas`. */
export function Drawing ({ size, canvas, paths }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${canvas} ${canvas}`}
      accessibilityElementsHidden
      importantForAccessibility='no-hide-descendants'
    >
      {paths.map((path, index) => <Path key={index} {...path} />)}
    </Svg>
  )
}
