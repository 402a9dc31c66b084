import { Pressable, StyleSheet } from 'react-native'

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })

export const Tappable = ({ style, keepsKeyboard, ...pressable }) => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...pressable} />
)
