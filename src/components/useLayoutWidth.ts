import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** The width of the view that is given `handleLayout`, or 0 before its first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0)
  const handleLayout = (event: LayoutChangeEvent) =>
    setWidth(event.nativeEvent.layout.width)
  return { width, handleLayout }
}
