import { useWindowDimensions } from 'react-native'

const NARROW_WIDTH = 280
const SHORT_HEIGHT = 750

/** The window's size relative to the system text size: large text acts as a smaller phone. */
export function useSizeClass() {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  }
}
