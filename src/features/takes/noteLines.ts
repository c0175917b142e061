import type { TFunction } from 'i18next'
import { formatTimecode } from '@/i18n/formatDuration'
import { takeNotesSchema } from '@/types/take'
import {
  describeTimeline,
  type TimelineEntry,
  type TimelineSource,
} from './describeTimeline'

const TIMELINE_ONLY_TYPES: TimelineEntry['type'][] = [
  'started',
  'paused',
  'resumed',
  'clip',
]

/** The lines that a take's notes get, such as "00:42 switched from Back mic to Earbuds". */
export function createNoteLines(t: TFunction, take: TimelineSource): string[] {
  return describeTimeline(t, take)
    .filter(({ type }) => !TIMELINE_ONLY_TYPES.includes(type))
    .map(({ positionMs, label }) => `${formatTimecode(positionMs)} ${label}`)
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
