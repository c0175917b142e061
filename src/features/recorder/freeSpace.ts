import type { AudioFormat } from '@/types/audioFormat'
import { estimateBytesPerSecond } from '../formats/estimateBytesPerSecond'

export const LOW_SPACE_BYTES = 200_000_000

/** Before this, the file's reserved header would inflate the measured rate. */
const MIN_MEASURED_SECONDS = 30

type WrittenAudio = { frameCount: number; fileSizeBytes: number }

/** Uses the format's nominal data rate, or the take's measured rate once that is higher. */
export function estimateSecondsLeft(
  freeBytes: number,
  format: AudioFormat,
  written: WrittenAudio | null
): number {
  const writtenSeconds = (written?.frameCount ?? 0) / format.sampleRateHz
  const measuredRate =
    written && writtenSeconds >= MIN_MEASURED_SECONDS
      ? written.fileSizeBytes / writtenSeconds
      : 0
  return freeBytes / Math.max(estimateBytesPerSecond(format), measuredRate)
}
