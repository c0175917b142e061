import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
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
import { describeTimeline, isIncident } from '@/features/takes/describeTimeline'

/** Keeps the head of a marker at the take's end inside the drawing. */
const MAX_MARKER_POSITION = 0.98

/** Scaled by the highest level, so that a quiet room does not fill the height. */
function createBarHeights(buckets: number[]): number[] {
  const scale = getMeterPosition(convertAmplitudeToDb(Math.max(...buckets)))
  return convertPeaksToBarHeights(buckets).map((height) => height * scale)
}

function useIncidentFrames(): number[] {
  const { t } = useTranslation()
  const source = useRecorder(
    useShallow(
      ({ take }) =>
        take && {
          segments: take.segments,
          events: take.events,
          sampleRateHz: take.sampleRateHz,
        }
    )
  )
  return useMemo(() => {
    const entries = source ? describeTimeline(t, source) : []
    return entries.filter(isIncident).map(({ frame }) => frame)
  }, [t, source])
}

/** The whole take so far, with a red marker at each switch or fault. It shrinks for notices. */
export function LiveTimeline() {
  const [height, setHeight] = useState(0)
  const peaks = useRecorder(({ take }) => take?.peaks)
  const incidentFrames = useIncidentFrames()
  const isRecording = useRecorder(({ phase }) => phase === 'recording')

  const bucketCount = Math.max(WAVEFORM_BAR_COUNT, peaks?.buckets.length ?? 0)
  const buckets = Array.from(
    { length: bucketCount },
    (_, index) => peaks?.buckets[index] ?? 0
  )
  const shownFrameCount = bucketCount * (peaks?.framesPerBucket ?? 1)
  const markerPositions = incidentFrames.map((frame) =>
    Math.min(MAX_MARKER_POSITION, frame / shownFrameCount)
  )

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
  timeline: { flexGrow: 1, minHeight: 40, maxHeight: 112 },
})
