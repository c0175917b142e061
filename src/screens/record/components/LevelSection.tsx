import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { Meter } from '@/components/meter/createMeter'
import { LevelMeter } from '@/components/meter/LevelMeter'
import {
  getHighestLevel,
  isClipLevel,
} from '@/components/meter/meterBallistics'
import { convertAmplitudeToDb } from '@/components/meter/meterScale'
import { MeterScaleLabels } from '@/components/meter/MeterScaleLabels'
import { Section } from '@/components/Section'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useCurrentMicName, useTakeInput } from '@/features/inputs/useInputs'
import { useCurrentFormat, useRecorder } from '@/features/recorder/useRecorder'
import { useSettings } from '@/features/settings/useSettings'
import { formatDecibels } from '@/i18n/formatDecibels'
import { ClipLamp } from './ClipLamp'

/** Padding to the length of "−20.0" keeps the columns still as the figures change. */
const FIGURE_LENGTH = 5

type LevelFiguresProps = { meter: Meter; recordedChannelIndex?: number }

/** The figures describe what is recorded. During a take, the maximum is that of the file. */
function LevelFigures({ meter, recordedChannelIndex }: LevelFiguresProps) {
  const { t } = useTranslation()
  const figures = useStore(meter, (state) => state.figures)
  const takePeak = useRecorder(({ take }) => take?.statistics.highestPeak)
  const channels = figures.filter(
    (_, index) =>
      figures.length === 1 || index === (recordedChannelIndex ?? index)
  )
  const maxDb =
    takePeak === undefined
      ? getHighestLevel(channels, 'maxDb')
      : convertAmplitudeToDb(takePeak)
  const levels = [
    ['peak', getHighestLevel(channels, 'peakDb')],
    ['rms', getHighestLevel(channels, 'rmsDb')],
    ['max', maxDb],
  ] as const

  return (
    <View style={styles.row}>
      {levels.map(([name, levelDb]) => (
        <View key={name} aria-hidden style={styles.figure}>
          <Typography variant="caption" color="muted">
            {t(`recorder.${name}`)}
          </Typography>
          <Typography variant="figureLarge" style={styles.level}>
            {formatDecibels(t, levelDb).padEnd(FIGURE_LENGTH, '\u00a0')}
          </Typography>
        </View>
      ))}
      <ClipLamp
        isLit={isClipLevel(maxDb)}
        onReset={meter.getState().clearReading}
      />
    </View>
  )
}

export function LevelSection() {
  const { meter } = useTakeInput()
  const micName = useCurrentMicName()
  const { channels } = useCurrentFormat()
  const { monoSourceChannel } = useSettings().settings
  const monoChannelIndex = monoSourceChannel === 'left' ? 0 : 1
  const recordedChannelIndex = channels === 1 ? monoChannelIndex : undefined
  return (
    <Section>
      <LevelFigures meter={meter} recordedChannelIndex={recordedChannelIndex} />
      <LevelMeter
        meter={meter}
        micName={micName}
        height={32}
        recordedChannelIndex={recordedChannelIndex}
      />
      <MeterScaleLabels />
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  figure: { flexGrow: 1 },
  level: { fontSize: 17 },
})
