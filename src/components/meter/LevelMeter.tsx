import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'
import { formatDecibels } from '@/i18n/formatDecibels'
import { getQuietValueProps } from '../getQuietValueProps'
import type { Meter } from './createMeter'
import { MeterBar } from './MeterBar'
import { getHighestLevel, isClipLevel } from './meterBallistics'
import { METER_FLOOR_DB } from './meterScale'

const CHANNEL_GAP = 2

type LevelMeterProps = {
  meter: Meter
  micName: string
  height: number
  isHeld?: boolean
  /** The only channel that is recorded. The other one is drawn in grey. */
  recordedChannelIndex?: number
  style?: StyleProp<ViewStyle>
}

/** One bar for each channel. It renders only when the meter's figures change. */
export function LevelMeter({
  meter,
  micName,
  height,
  isHeld = false,
  recordedChannelIndex,
  style,
}: LevelMeterProps) {
  const { t } = useTranslation()
  const figures = useStore(meter, (state) => state.figures)
  const peakDb = getHighestLevel(figures, 'peakDb')
  const isStereo = figures.length === 2

  function describeLevel(): string {
    if (peakDb === null) return t('inputs.meter.noReading')
    return [
      t('inputs.meter.reading', {
        peak: formatDecibels(t, peakDb),
        rms: formatDecibels(t, getHighestLevel(figures, 'rmsDb')),
      }),
      isHeld && t('inputs.meter.notLive'),
      isClipLevel(getHighestLevel(figures, 'maxDb')) &&
        t('inputs.meter.clipped'),
    ]
      .filter(Boolean)
      .join(', ')
  }

  function isUnrecorded(channelIndex: number): boolean {
    return isStereo && (recordedChannelIndex ?? channelIndex) !== channelIndex
  }

  return (
    <View
      role="meter"
      aria-label={t('inputs.meter.name', { name: micName })}
      {...getQuietValueProps(t, describeLevel(), {
        min: METER_FLOOR_DB,
        max: 0,
        now: peakDb ?? METER_FLOOR_DB,
      })}
      style={[styles.meter, style]}
    >
      {(isStereo ? [0, 1] : [0]).map((channelIndex) => (
        <MeterBar
          key={channelIndex}
          meter={meter}
          channelIndex={channelIndex}
          height={isStereo ? (height - CHANNEL_GAP) / 2 : height}
          isInactive={isHeld || isUnrecorded(channelIndex)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: CHANNEL_GAP },
})
