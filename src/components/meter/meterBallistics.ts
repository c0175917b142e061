import type { ChannelLevel } from '@/types/engineEvent'
import { convertAmplitudeToDb } from './meterScale'

/** The audio that one "levels" event covers. */
export const LEVEL_INTERVAL_MS = 50
const CLIP_THRESHOLD_DB = -0.1

const PEAK_FALL_DB_PER_INTERVAL = (20 / 1700) * LEVEL_INTERVAL_MS
const HOLD_DURATION_MS = 2000

export type ChannelReading = {
  peakDb: number
  rmsDb: number
  holdDb: number
  holdAgeMs: number
  /** The highest peak since the meter was reset. */
  maxDb: number
}

export const SILENT_READING: ChannelReading = {
  peakDb: -Infinity,
  rmsDb: -Infinity,
  holdDb: -Infinity,
  holdAgeMs: 0,
  maxDb: -Infinity,
}

/** The peak rises at once and falls 20 dB in 1.7 s. Time is audio time, not arrival time. */
export function advanceReading(
  previous: ChannelReading,
  level: ChannelLevel
): ChannelReading {
  const samplePeakDb = convertAmplitudeToDb(level.peak)
  const peakDb = Math.max(
    samplePeakDb,
    previous.peakDb - PEAK_FALL_DB_PER_INTERVAL
  )
  const holdAgeMs = previous.holdAgeMs + LEVEL_INTERVAL_MS
  const isHeld = previous.holdDb > peakDb && holdAgeMs <= HOLD_DURATION_MS
  return {
    peakDb,
    rmsDb: convertAmplitudeToDb(level.rms),
    holdDb: isHeld ? previous.holdDb : peakDb,
    holdAgeMs: isHeld ? holdAgeMs : 0,
    maxDb: Math.max(previous.maxDb, samplePeakDb),
  }
}

/** The highest value of `field` over the channels. Null when nothing was measured. */
export function getHighestLevel(
  channels: ChannelReading[],
  field: 'peakDb' | 'rmsDb' | 'maxDb'
): number | null {
  if (channels.length === 0) return null
  return Math.max(...channels.map((channel) => channel[field]))
}

export function isClipLevel(levelDb: number | null): boolean {
  return levelDb !== null && levelDb >= CLIP_THRESHOLD_DB
}
