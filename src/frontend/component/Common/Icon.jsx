import { memo } from 'react'
import { Glyph } from '../../platform/Glyph'
import { useTheme } from '../../theme/useTheme.js'

/** `icon` is a path from @mdi/js or the theme's icons. It is decoration: its control carries the label. */
export const Icon = memo(function Icon ({ icon, size, tone = 'primary', color }) {
  const { colors, sizes } = useTheme()
  return <Glyph path={icon} size={size ?? sizes.icon} color={color ?? colors[tone]} />
})
