import { memo } from 'react'
import { Drawing } from '../../platform/Drawing'
import { useTheme } from '../../theme/useTheme.js'

/** `icon` is a path from @mdi/js or the theme's icons. It is decoration: its control carries the label. */
export const Icon = memo(function Icon ({ icon, size, tone = 'primary', color }) {
  const { colors, sizes } = useTheme()
  return <Drawing size={size ?? sizes.icon} canvas={24} paths={[{ d: icon, fill: color ?? colors[tone] }]} />
})
