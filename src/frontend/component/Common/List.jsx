import { memo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { ListCell } from '../../platform/ListCell'
import { View } from '../../platform/primitives'
import { sizes, space } from '../../theme/sizes.js'

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: sizes.roomForAdd },
  gap: { height: 6 },
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.sm }
})
const idOf = item => item.id

// Part of the row above it: a list whose edge falls between two rows cannot tell where to stop drawing.
const GAP = <View style={styles.gap} />
const Gap = () => GAP

/** A FlatList with the page's padding that draws only what is near the screen. Use in a Screen with `scroll={false}`. */
export const List = memo(function List ({ contentContainerStyle, ...list }) {
  return (
    <FlatList
      // Leaves a row alone while its item and renderItem stay the same.
      strictMode
      keyExtractor={idOf}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps='handled'
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...list}
    />
  )
})
