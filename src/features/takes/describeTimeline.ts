import type { TFunction } from 'i18next'
import { formatDuration } from '@/i18n/formatDuration'
import type { InputSegment, Take } from '@/types/take'
import type { TakeEvent } from '@/types/takeEvent'
import { convertFramesToMs } from '@/utils/frameTime'
import { getInputLabel } from './getInputLabel'

export type TimelineSource = Pick<Take, 'segments' | 'events' | 'sampleRateHz'>

export type TimelineEntry = {
  /** "reconfigured" is a new segment on the same input, after a change of its format or mode. */
  type: 'started' | 'switched' | 'reconfigured' | TakeEvent['type']
  frame: number
  positionMs: number
  /** A lower-case phrase, such as "switched from Back mic to Earbuds". */
  label: string
  /** The segment that this entry opens. Null for an event. */
  segment: InputSegment | null
}

function describeSegment(
  t: TFunction,
  segment: InputSegment,
  previous: InputSegment | undefined
): Pick<TimelineEntry, 'type' | 'label'> {
  const mic = getInputLabel(t, segment)
  if (!previous)
    return { type: 'started', label: t('library.timeline.started', { mic }) }

  const type =
    previous.inputId === segment.inputId ? 'reconfigured' : 'switched'
  const change = t(`library.timeline.${type}`, {
    previousMic: getInputLabel(t, previous),
    mic,
  })
  return { type, label: change }
}

function describeEvent(t: TFunction, event: TakeEvent): string {
  switch (event.type) {
    case 'interrupted':
      return t(`library.timeline.interrupted.${event.reason}`)
    case 'stopped':
      return t(`library.timeline.stopped.${event.reason}`)
    case 'resumed':
      return t('library.timeline.resumed', {
        duration: formatDuration(event.pauseDurationMs),
      })
    case 'gap':
      return t(`library.timeline.gap.${event.cause}`, {
        seconds: event.durationMs / 1000,
      })
    default:
      return t(`library.timeline.${event.type}`)
  }
}

/** A take's segments and events in time order, worded for its notes, markers and timeline. */
export function describeTimeline(
  t: TFunction,
  { segments, events, sampleRateHz }: TimelineSource
): TimelineEntry[] {
  const segmentEntries = segments.map((segment, index) => ({
    ...describeSegment(t, segment, segments[index - 1]),
    frame: segment.startFrame,
    segment,
  }))
  const eventEntries = events
    .filter((event) => event.type !== 'stopped' || event.reason !== 'user')
    .map((event) => ({
      type: event.type,
      label: describeEvent(t, event),
      frame: event.frame,
      segment: null,
    }))
  // On the same frame, an interruption precedes the change of input that it caused.
  return [
    ...segmentEntries.slice(0, 1),
    ...eventEntries,
    ...segmentEntries.slice(1),
  ]
    .sort((first, second) => first.frame - second.frame)
    .map((entry) => ({
      ...entry,
      positionMs: convertFramesToMs(entry.frame, sampleRateHz),
    }))
}

/** Whether an entry gets a line in the notes and a red marker. Clips can number a hundred. */
export function isIncident({ type }: TimelineEntry): boolean {
  return !['started', 'paused', 'resumed', 'clip'].includes(type)
}
