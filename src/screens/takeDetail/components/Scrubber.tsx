import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getAdjustableProps } from '@/components/getAdjustableProps'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useLayoutWidth } from '@/components/useLayoutWidth'
import { Playhead } from '@/components/waveform/Playhead'
import { Waveform } from '@/components/waveform/Waveform'
import type { PlaybackState } from '@/features/playback/createPlaybackStore'
import { usePlayheadPosition } from '@/features/playback/usePlayheadPosition'
import { formatDuration } from '@/i18n/formatDuration'
import type { Take } from '@/types/take'
import { clampNumber } from '@/utils/clampNumber'

const WAVEFORM_HEIGHT = 100
const SCREEN_READER_STEP = 0.05

type ScrubberProps = {
  take: Take
  barHeights: number[]
  markerPositions: number[]
  playback: PlaybackState
}

export function Scrubber({
  take,
  barHeights,
  markerPositions,
  playback,
}: ScrubberProps) {
  const { t } = useTranslation()
  const { width, handleLayout } = useLayoutWidth()
  // The player seeks once, on release.
  const [draggedMs, setDraggedMs] = useState<number | null>(null)
  const positionMs = draggedMs ?? playback.positionMs
  const position = positionMs / Math.max(1, take.durationMs)
  const playheadPosition = usePlayheadPosition(
    draggedMs === null
      ? playback
      : { ...playback, status: 'paused', positionMs },
    take.durationMs
  )

  const convertToMs = (fraction: number) =>
    Math.round(clampNumber(fraction, 0, 1) * take.durationMs)
  const dragGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-8, 8],
    failOffsetY: [-8, 8],
    onUpdate: ({ x }) => setDraggedMs(convertToMs(x / width)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) playback.seekTo(convertToMs(x / width))
      setDraggedMs(null)
    },
  })
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x }) => playback.seekTo(convertToMs(x / width)),
  })
  const gesture = useCompetingGestures(dragGesture, tapGesture)

  // Opposite translations move the clip edge without a layout pass on each frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadPosition.get() - 1) * width }],
  }))
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - playheadPosition.get()) * width }],
  }))

  const waveformProps = { barHeights, markerPositions, height: WAVEFORM_HEIGHT }
  const adjustableProps = getAdjustableProps({
    name: t('library.playback.position'),
    valueText: t('library.playback.positionValue', {
      position: formatDuration(positionMs),
      duration: formatDuration(take.durationMs),
    }),
    position,
    onAdjust: (direction) =>
      playback.seekTo(convertToMs(position + direction * SCREEN_READER_STEP)),
  })
  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View {...adjustableProps} onLayout={handleLayout}>
          <Waveform {...waveformProps} />
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}
          >
            <Animated.View style={playedStyle}>
              <Waveform {...waveformProps} color="brand" />
            </Animated.View>
          </Animated.View>
          <Playhead position={playheadPosition} waveformWidth={width} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Typography variant="figure" color="muted">
          {formatDuration(positionMs)}
        </Typography>
        <Typography variant="figure" color="muted">
          {formatDuration(take.durationMs)}
        </Typography>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
})
