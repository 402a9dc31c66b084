import { createContext, useContext } from 'react'
import { lightTheme } from './themes.js'

export const ThemeContext = createContext(lightTheme)
export const useTheme = () => useContext(ThemeContext)

/** The light or dark theme of the page, also inside a part that is always navy. */
export const PageThemeContext = createContext(lightTheme)
export const usePageTheme = () => useContext(PageThemeContext)
