import { StyleSheet } from 'react-native'
import { View } from './primitives'

const styles = StyleSheet.create({ shown: { flex: 1 }, concealed: { display: 'none' } })

export const Concealed = ({ when, children }) => <View style={when ? styles.concealed : styles.shown}>{children}</View>
