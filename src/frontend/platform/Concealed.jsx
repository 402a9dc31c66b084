import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ shown: { flex: 1 }, concealed: { flex: 1, opacity: 0, pointerEvents: 'none' } })

/**
 * Keeps its children from eyes, fingers and screen readers `when` asked. They keep their place, because
 * `display: 'none'` would destroy their native views on iOS, and what is scrolled or typed with them.
 */
export function Concealed ({ when, children }) {
  return <View collapsable={false} aria-hidden={when} style={when ? styles.concealed : styles.shown}>{children}</View>
}
