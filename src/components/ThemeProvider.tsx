import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { IsDarkThemeContext } from './theme'

/** Subscribes to the system theme once, so that every component changes in the same render. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark'
  return <IsDarkThemeContext value={isDark}>{children}</IsDarkThemeContext>
}
