import { memo, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { createThemedStyles } from '../theme'
import type { Meter } from './createMeter'
import { SILENT_READING } from './meterBallistics'
import { getMeterPosition, METER_DANGER_DB, METER_HIGH_DB } from './meterScale'

const HOLD_WIDTH = 2

type MeterBarProps = {
  meter: Meter
  channelIndex: number
  height: number
  /** Drawn in grey, for a reading that is not live or a channel that is not recorded. */
  isInactive: boolean
}

/**
 * The coloured zones are fixed, and two covers slide off them: a translucent one from the RMS and
 * an opaque one from the peak. Only transforms change, so a level costs no render and no layout.
 */
export const MeterBar = memo(function MeterBar({
  meter,
  channelIndex,
  height,
  isInactive,
}: MeterBarProps) {
  const styles = useStyles()
  const width = useSharedValue(0)
  const positions = useSharedValue({ rms: 0, peak: 0, hold: 0 })

  useEffect(() => {
    function updatePositions() {
      const reading = meter.getState().channels[channelIndex] ?? SILENT_READING
      positions.set({
        rms: getMeterPosition(reading.rmsDb),
        peak: getMeterPosition(reading.peakDb),
        hold: getMeterPosition(reading.holdDb),
      })
    }
    updatePositions()
    return meter.subscribe(updatePositions)
  }, [meter, channelIndex, positions])

  const rmsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions.get().rms * width.get() }],
  }))
  const peakStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions.get().peak * width.get() }],
  }))
  const holdStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions.get().hold * width.get() }],
  }))

  return (
    <View
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      style={[styles.track, { height }]}
    >
      {isInactive ? (
        <View style={styles.inactiveZone} />
      ) : (
        <>
          <View style={styles.safeZone} />
          <View style={styles.highZone} />
          <View style={styles.dangerZone} />
        </>
      )}
      <Animated.View style={[styles.cover, styles.translucent, rmsStyle]} />
      <Animated.View testID="meter-peak" style={[styles.cover, peakStyle]} />
      {!isInactive && <Animated.View style={[styles.hold, holdStyle]} />}
    </View>
  )
})

const HIGH_POSITION = getMeterPosition(METER_HIGH_DB)
const DANGER_POSITION = getMeterPosition(METER_DANGER_DB)

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', overflow: 'hidden', borderRadius: 4 },
  inactiveZone: { flexGrow: 1, opacity: 0.75, backgroundColor: colors.muted },
  safeZone: { flexGrow: HIGH_POSITION, backgroundColor: colors.meterSafe },
  highZone: {
    flexGrow: DANGER_POSITION - HIGH_POSITION,
    backgroundColor: colors.meterHigh,
  },
  dangerZone: { flexGrow: 1 - DANGER_POSITION, backgroundColor: colors.record },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.line },
  translucent: { opacity: 0.6 },
  hold: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HOLD_WIDTH,
    width: HOLD_WIDTH,
    backgroundColor: colors.ink,
  },
}))
