import { FlatList, StyleSheet } from 'react-native'
import { space } from '../../theme/sizes.js'

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingBottom: 72 } })
const idOf = item => item.id

/** A FlatList with the page's padding that draws only what is near the screen. Use in a Screen with `scroll={false}`. */
export function List ({ contentContainerStyle, ...list }) {
  return (
    <FlatList
      // Leaves a row alone while its item and renderItem stay the same.
      strictMode
      keyExtractor={idOf}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...list}
    />
  )
}
