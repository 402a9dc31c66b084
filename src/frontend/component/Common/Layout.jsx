import { StyleSheet } from 'react-native'
import { View } from '../../platform/primitives'
import { space } from '../../theme/sizes.js'

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])))
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  centered: { alignItems: 'center' },
  grow: { flex: 1 }
})

/** `gap` is a step of the theme's space, or 'none'. Use `wrap` wherever large text might not fit. */
export function Row ({ gap = 'sm', wrap, spread, top, grow, style, ...view }) {
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        grow && styles.grow,
        style
      ]}
      {...view}
    />
  )
}

export function Column ({ gap = 'sm', centered, grow, style, ...view }) {
  return <View style={[gaps[gap], centered && styles.centered, grow && styles.grow, style]} {...view} />
}
