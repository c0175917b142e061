import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { getAdjustableProps } from '@/components/getAdjustableProps'
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/components/theme'
import { getStepFrameCount, type RangeEdge } from '@/features/trim/trimRange'
import { formatPreciseDuration } from '@/i18n/formatPreciseDuration'
import { convertFramesToMs } from '@/utils/frameTime'
import type { RangeControlProps } from './RangeControlProps'

/** The margin on each side of the waveform that keeps both touch targets inside their parent. */
export const HANDLE_INSET = MIN_TOUCH_SIZE / 2
const SCREEN_READER_STEP = 0.02

type TrimHandleProps = RangeControlProps & {
  edge: RangeEdge
  waveformWidth: number
}

export function TrimHandle({
  take,
  range,
  edge,
  waveformWidth,
  onMoveEdge,
}: TrimHandleProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const frame = range[edge]
  const pointsPerFrame = waveformWidth / take.frameCount
  const dragOrigin = useRef({ frame: 0, absoluteX: 0 })

  const dragGesture = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin: ({ absoluteX }) => {
      dragOrigin.current = { frame, absoluteX }
    },
    onUpdate: ({ absoluteX }) => {
      const origin = dragOrigin.current
      onMoveEdge(
        edge,
        origin.frame + (absoluteX - origin.absoluteX) / pointsPerFrame
      )
    },
  })
  const adjustableProps = getAdjustableProps({
    name: t(`library.trim.${edge}.handle`),
    valueText: formatPreciseDuration(
      t,
      convertFramesToMs(frame, take.sampleRateHz)
    ),
    position: frame / take.frameCount,
    onAdjust: (direction) =>
      onMoveEdge(
        edge,
        frame +
          direction *
            Math.max(
              getStepFrameCount(take),
              take.frameCount * SCREEN_READER_STEP
            )
      ),
  })

  // Around a short selection the touch targets move apart, so that neither covers the other.
  const overlap = Math.max(
    0,
    MIN_TOUCH_SIZE - (range.toFrame - range.fromFrame) * pointsPerFrame
  )
  const targetOffset = (edge === 'fromFrame' ? -overlap : overlap) / 2
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        {...adjustableProps}
        style={[styles.target, { left: frame * pointsPerFrame + targetOffset }]}
      >
        <View style={[styles.grip, { left: -targetOffset }]}>
          <View style={styles.groove} />
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  groove: {
    width: 2,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.onBrand,
  },
}))
