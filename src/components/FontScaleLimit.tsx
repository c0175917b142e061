import { createContext, type ReactNode } from 'react'
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE } from './theme'

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE)

/** Wraps a part that does not scroll, whose text at full scale would crowd out the content. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  )
}
