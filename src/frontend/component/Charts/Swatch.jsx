import { StyleSheet } from 'react-native'
import { View } from '../../platform/primitives'

const styles = StyleSheet.create({
  box: { width: 16, flexDirection: 'row', justifyContent: 'center', gap: 3 },
  block: { width: 12, height: 12, borderRadius: 3 },
  stroke: { flex: 1, height: 3, borderRadius: 2 }
})

/** The key to a series. `look` is block, solid or dashed. */
export function Swatch ({ color, look = 'block' }) {
  const mark = [look === 'block' ? styles.block : styles.stroke, { backgroundColor: color }]
  return (
    <View style={styles.box}>
      <View style={mark} />
      {look === 'dashed' && <View style={mark} />}
    </View>
  )
}
