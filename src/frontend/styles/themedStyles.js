import { StyleSheet } from 'react-native'
import { useTheme } from '../theme/useTheme.js'

/** Turns `theme => styles` into a hook that builds the sheet once for each theme. */
export function themedStyles (describe) {
  const sheets = new Map()
  return function useStyles () {
    const theme = useTheme()
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)))
    return sheets.get(theme)
  }
}
