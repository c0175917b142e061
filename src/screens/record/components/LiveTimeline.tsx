import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  convertAmplitudeToDb,
  getMeterPosition,
} from '@/components/meter/meterScale'
import { Waveform } from '@/components/waveform/Waveform'
import {
  convertPeaksToBarHeights,
  WAVEFORM_BAR_COUNT,
} from '@/components/waveform/waveformBars'
import { useRecorder } from '@/features/recorder/useRecorder'

/** Scaled by the highest level, so that a quiet room does not fill the height. */
function createBarHeights(buckets: number[]): number[] {
  const scale = getMeterPosition(convertAmplitudeToDb(Math.max(...buckets)))
  return convertPeaksToBarHeights(buckets).map((height) => height * scale)
}

/** The whole take so far, with a red marker at each change of input. It takes the spare height. */
export function LiveTimeline() {
  const [height, setHeight] = useState(0)
  const peaks = useRecorder(({ take }) => take?.peaks)
  const segments = useRecorder(({ take }) => take?.segments)
  const isRecording = useRecorder(({ phase }) => phase === 'recording')

  const bucketCount = Math.max(WAVEFORM_BAR_COUNT, peaks?.buckets.length ?? 0)
  const buckets = Array.from(
    { length: bucketCount },
    (_, index) => peaks?.buckets[index] ?? 0
  )
  const shownFrameCount = bucketCount * (peaks?.framesPerBucket ?? 1)
  const markerPositions = segments
    ?.slice(1)
    .map(({ startFrame }) => Math.min(1, startFrame / shownFrameCount))

  return (
    <View
      testID="live-timeline"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.timeline}
    >
      <View style={StyleSheet.absoluteFill}>
        <Waveform
          barHeights={createBarHeights(buckets)}
          height={height}
          markerPositions={markerPositions}
          color={isRecording ? 'muted' : 'idle'}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: { flexGrow: 1, minHeight: 40, maxHeight: 120 },
})
