import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import type { Meter } from '@/components/meter/createMeter'
import { LevelMeter } from '@/components/meter/LevelMeter'
import {
  getHighestLevel,
  isClipLevel,
} from '@/components/meter/meterBallistics'
import { createThemedStyles, radii, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import type { RowStatus } from '@/features/inputs/createComparisonStore'
import { formatDecibels } from '@/i18n/formatDecibels'

export const ROW_METER_HEIGHT = 10

const AGE_REFRESH_INTERVAL_MS = 500
const PEAK_WIDTH = 86
const RMS_WIDTH = 120
/** The largest scale at which the RMS figure fits on one line of the narrowest phone. */
const MAX_FIGURE_SCALE = 1.75

type MeterProps = { meter: Meter }

/** Reserves a figure's width, so that a changing level never rewraps the text beside it. */
function useReservedWidth(unscaledWidth: number) {
  const { fontScale } = useWindowDimensions()
  return { minWidth: unscaledWidth * Math.min(fontScale, MAX_FIGURE_SCALE) }
}

export function PeakFigure({ meter }: MeterProps) {
  const { t } = useTranslation()
  const peakDb = useStore(meter, ({ figures }) =>
    getHighestLevel(figures, 'peakDb')
  )
  const level = formatDecibels(t, peakDb)
  const reservedWidth = useReservedWidth(PEAK_WIDTH)
  return (
    <Typography
      variant="figure"
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[useStyles().peak, reservedWidth]}
    >
      {peakDb === null ? level : t('inputs.peakFigure', { level })}
    </Typography>
  )
}

function useAgeSeconds(timestampMs: number | null): number {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    if (timestampMs === null) return
    const timer = setInterval(
      () => setNowMs(Date.now()),
      AGE_REFRESH_INTERVAL_MS
    )
    return () => clearInterval(timer)
  }, [timestampMs])
  return Math.max(0, Math.round((nowMs - (timestampMs ?? nowMs)) / 1000))
}

export function RmsFigure({
  meter,
  status,
}: MeterProps & { status?: RowStatus }) {
  const { t } = useTranslation()
  const rmsDb = useStore(meter, ({ figures }) =>
    getHighestLevel(figures, 'rmsDb')
  )
  const heldAtMs = status?.state === 'held' ? status.heldAtMs : null
  const seconds = useAgeSeconds(heldAtMs)
  const reservedWidth = useReservedWidth(RMS_WIDTH)

  function describeReading(): string {
    if (rmsDb === null) return t('inputs.waiting')
    const level = formatDecibels(t, rmsDb)
    return heldAtMs === null
      ? t('inputs.rmsLive', { level })
      : t('inputs.rmsHeld', { level, seconds })
  }

  return (
    <Typography
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[useStyles().rms, reservedWidth]}
    >
      {describeReading()}
    </Typography>
  )
}

type MicRowMeterProps = MeterProps & { micName: string; isHeld: boolean }

export function MicRowMeter({ meter, micName, isHeld }: MicRowMeterProps) {
  const styles = useStyles()
  const hasClipped = useStore(meter, ({ channels }) =>
    isClipLevel(getHighestLevel(channels, 'maxDb'))
  )
  return (
    <View style={styles.meterRow}>
      <LevelMeter
        meter={meter}
        micName={micName}
        height={ROW_METER_HEIGHT}
        isHeld={isHeld}
        style={styles.meter}
      />
      <View style={[styles.clipLamp, hasClipped && styles.litClipLamp]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  peak: { lineHeight: 22, textAlign: 'right' },
  rms: {
    fontSize: 12,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  meterRow: { flexDirection: 'row', gap: spacing.xs },
  meter: { flex: 1 },
  clipLamp: {
    width: ROW_METER_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.line,
  },
  litClipLamp: { backgroundColor: colors.record },
}))
