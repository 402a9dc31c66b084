import { memo } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'
import { DRAWINGS, NOBODY } from './drawings.js'

/** Decorative: the pseudonym always stands beside it. */
export const Avatar = memo(function Avatar ({ avatarKey, size = 40 }) {
  const { ground, paths } = DRAWINGS[avatarKey] ?? NOBODY
  return (
    <Svg width={size} height={size} viewBox='0 0 64 64' strokeLinecap='round' strokeLinejoin='round' aria-hidden>
      <Circle cx={32} cy={32} r={32} fill={ground} />
      {paths.map((path, index) => <Path key={index} {...path} />)}
    </Svg>
  )
})
