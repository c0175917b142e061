import { useContext } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { MaxFontScaleContext } from './FontScaleLimit'
import { fonts, useColors, type ColorName } from './theme'

type TypographyProps = TextProps & {
  variant?: keyof typeof variants
  color?: ColorName
  isCentered?: boolean
}

export function Typography({
  variant = 'body',
  color = 'ink',
  isCentered = false,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors()
  const maxFontScale = useContext(MaxFontScaleContext)
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        variants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const variants = StyleSheet.create({
  pageTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionLabel: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  figureSmall: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 14 },
  figure: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  figureLarge: { fontFamily: fonts.mono, fontSize: 19, lineHeight: 24 },
  timer: { fontFamily: fonts.mono, fontSize: 52, lineHeight: 62 },
})

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
})
