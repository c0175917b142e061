import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

const lightColors = {
  canvas: '#FFFFFF',
  wash: '#F3F7F6',
  line: '#D9E2E0',
  idle: '#B4C3C0',
  ink: '#13201F',
  muted: '#536462',
  brand: '#0A6B6B',
  brandPressed: '#075454',
  onBrand: '#FFFFFF',
  brandTint: '#DBF0EE',
  brandTintPressed: '#C4E5E2',
  record: '#C8321F',
  recordPressed: '#A82412',
  onRecord: '#FFFFFF',
  recordTint: '#FDE4DF',
  recordTintPressed: '#FBD0C8',
  recordInk: '#A82412',
  cautionTint: '#FFF2DB',
  cautionTintPressed: '#FCE5BA',
  cautionInk: '#855000',
  meterSafe: '#1E9E6A',
  meterHigh: '#E0A100',
  switchThumb: '#FFFFFF',
  shadow: 'rgba(19, 32, 31, 0.06)',
  scrim: 'rgba(14, 21, 20, 0.45)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
  ...lightColors,
  canvas: '#0E1514',
  wash: '#182220',
  line: '#2B3936',
  idle: '#4A5B58',
  ink: '#EAF1F0',
  muted: '#9DAEAB',
  brand: '#5FD0C8',
  brandPressed: '#49B5AE',
  onBrand: '#0E1514',
  brandTint: '#123836',
  brandTintPressed: '#184845',
  recordTint: '#3D1712',
  recordTintPressed: '#511E17',
  recordInk: '#FF8A75',
  cautionTint: '#33260D',
  cautionTintPressed: '#453311',
  cautionInk: '#F2BC5A',
  shadow: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.6)',
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radii = {
  control: 8,
  field: 10,
  card: 12,
  group: 16,
  round: 999,
} as const
export const fonts = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  bold: 'Geist-Bold',
  mono: 'GeistMono-Medium',
} as const

export const MIN_TOUCH_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
export const MAX_FONT_SCALE = 2
export const MAX_FIXED_FONT_SCALE = 1.35
export const DISABLED_OPACITY = 0.45

export const IsDarkThemeContext = createContext(false)

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext)
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors
}

/** Returns a hook that gives the style sheet of the system's current theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors))
  const darkStyles = StyleSheet.create(defineStyles(darkColors))
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles
  }
}
