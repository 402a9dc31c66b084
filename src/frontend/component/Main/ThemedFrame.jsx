import { StatusBar } from 'expo-status-bar'
import { useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useThemeChoice } from '../../hooks/useThemeChoice.js'
import { View } from '../../platform/primitives'
import { darkTheme, lightTheme } from '../../theme/themes.js'
import { PageThemeContext, ThemeContext } from '../../theme/useTheme.js'

function paperThemeOf ({ dark, colors }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme
  return { ...base, colors: { ...base.colors, primary: colors.primary, onPrimary: colors.onPrimary, onSurface: colors.text } }
}

/** Gives the app its theme and, in a wide window, one centred column. */
export function ThemedFrame ({ children }) {
  const [choice] = useThemeChoice()
  const phoneScheme = useColorScheme()
  const theme = (choice === 'system' ? phoneScheme : choice) === 'dark' ? darkTheme : lightTheme
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme])
  return (
    <PageThemeContext value={theme}>
      <ThemeContext value={theme}>
        <PaperThemeProvider theme={paperTheme}>
          <StatusBar style='light' />
          <View role='main' style={{ flex: 1, alignItems: 'center', backgroundColor: theme.colors.panel }}>
            <View style={{ flex: 1, width: '100%', maxWidth: theme.sizes.column, overflow: 'hidden', backgroundColor: theme.colors.background }}>
              {children}
            </View>
          </View>
        </PaperThemeProvider>
      </ThemeContext>
    </PageThemeContext>
  )
}
