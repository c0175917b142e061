import Svg, { Polygon } from 'react-native-svg'
import { useColors } from './theme'

/** Drawn here because the icon font has no filled star. */
export function StarIcon({
  isFilled,
  size = 20,
}: {
  isFilled: boolean
  size?: number
}) {
  const colors = useColors()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points="12,2.5 15,8.6 21.7,9.5 16.8,14.3 18,21 12,17.8 6,21 7.2,14.3 2.3,9.5 9,8.6"
        fill={isFilled ? colors.brand : 'none'}
        stroke={isFilled ? colors.brand : colors.muted}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
