import type { TFunction } from 'i18next'
import { formatTimecode } from '@/i18n/formatDuration'
import { takeNotesSchema } from '@/types/take'
import { convertFramesToMs } from '@/utils/frameTime'
import {
  describeTimeline,
  isIncident,
  type TimelineSource,
} from './describeTimeline'

/** The lines that a take's notes get, such as "00:42 switched from Back mic to Earbuds". */
export function createNoteLines(
  t: TFunction,
  take: TimelineSource,
  offsetFrames = 0
): string[] {
  return describeTimeline(t, take)
    .filter(isIncident)
    .map(({ frame, label }) => {
      const positionMs = convertFramesToMs(
        frame + offsetFrames,
        take.sampleRateHz
      )
      return `${formatTimecode(positionMs)} ${label}`
    })
}

/** Appends the lines that fit within the length limit. Existing text is never truncated. */
export function appendNoteLines(notes: string, lines: string[]): string {
  let result = notes
  for (const line of lines) {
    const extended = result === '' ? line : `${result}\n${line}`
    if (!takeNotesSchema.safeParse(extended).success) break
    result = extended
  }
  return result
}
