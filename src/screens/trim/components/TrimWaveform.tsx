import { View } from 'react-native'
import { createThemedStyles, radii, spacing } from '@/components/theme'
import { useLayoutWidth } from '@/components/useLayoutWidth'
import { Playhead } from '@/components/waveform/Playhead'
import { Waveform } from '@/components/waveform/Waveform'
import type { PlaybackState } from '@/features/playback/createPlaybackStore'
import { usePlayheadPosition } from '@/features/playback/usePlayheadPosition'
import { useTakeWaveform } from '@/features/playback/useTakeWaveform'
import type { RangeControlProps } from './RangeControlProps'
import { HANDLE_INSET, TrimHandle } from './TrimHandle'

const WAVEFORM_HEIGHT = 176

type TrimWaveformProps = RangeControlProps & { playback: PlaybackState }

export function TrimWaveform({ playback, ...rangeProps }: TrimWaveformProps) {
  const { take, range } = rangeProps
  const styles = useStyles()
  const { width, handleLayout } = useLayoutWidth()
  const { barHeights, markerPositions } = useTakeWaveform(take)
  const playheadPosition = usePlayheadPosition(playback, take.durationMs)

  const left = (range.fromFrame / take.frameCount) * width
  const selectionBounds = {
    left,
    width: (range.toFrame / take.frameCount) * width - left,
  }
  const waveformProps = { barHeights, markerPositions, height: WAVEFORM_HEIGHT }
  return (
    <View style={styles.container}>
      <View onLayout={handleLayout} style={styles.waveform}>
        <Waveform {...waveformProps} />
        <View style={[styles.selection, selectionBounds]}>
          <View style={{ left: -left, width }}>
            <Waveform {...waveformProps} color="brand" />
          </View>
        </View>
        <View style={[styles.selection, styles.outline, selectionBounds]} />
        {playback.status !== 'paused' && (
          <Playhead position={playheadPosition} waveformWidth={width} />
        )}
      </View>
      <TrimHandle {...rangeProps} edge="fromFrame" waveformWidth={width} />
      <TrimHandle {...rangeProps} edge="toFrame" waveformWidth={width} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: -spacing.xs },
  waveform: { marginHorizontal: HANDLE_INSET },
  selection: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  outline: {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.control,
  },
}))
