import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors, type ColorName } from '../theme'
import { useLayoutWidth } from '../useLayoutWidth'

const BAR_WIDTH_RATIO = 0.55
const MARKER_HEAD_SIZE = 4
const VERTICAL_PADDING = 8

type WaveformProps = {
  /** One bar for each value from 0 to 1, spread evenly over the width. */
  barHeights: readonly number[]
  height: number
  /** Red markers, from 0 (left edge) to 1 (right edge). */
  markerPositions?: readonly number[]
  color?: ColorName
}

function createBarsPath(
  barHeights: readonly number[],
  width: number,
  height: number
): string {
  const maxLength = height - 2 * VERTICAL_PADDING
  return barHeights
    .map((barHeight, index) => {
      const x = ((index + 0.5) * width) / barHeights.length
      // Android draws no caps on a line of zero length.
      const length = Math.max(0.1, Math.min(1, barHeight) * maxLength)
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`
    })
    .join('')
}

function createMarkersPath(
  positions: readonly number[],
  width: number,
  height: number
): string {
  const size = MARKER_HEAD_SIZE
  return positions
    .map(
      (position) =>
        `M${(position * width).toFixed(1)} ${height}V${size + 1}l${-size} ${-size}h${2 * size}l${-size} ${size}`
    )
    .join('')
}

/** Round-ended bars mirrored about the midline, drawn as one path. */
export const Waveform = memo(function Waveform({
  barHeights,
  height,
  markerPositions = [],
  color = 'idle',
}: WaveformProps) {
  const colors = useColors()
  const { width, handleLayout } = useLayoutWidth()
  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height}>
        {barHeights.length > 0 && (
          <Path
            d={createBarsPath(barHeights, width, height)}
            stroke={colors[color]}
            strokeWidth={(BAR_WIDTH_RATIO * width) / barHeights.length}
            strokeLinecap="round"
          />
        )}
        {markerPositions.length > 0 && (
          <Path
            d={createMarkersPath(markerPositions, width, height)}
            fill={colors.record}
            stroke={colors.record}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  )
})
