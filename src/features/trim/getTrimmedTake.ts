import type { TFunction } from 'i18next'
import uuid from 'react-native-uuid'
import type { InputSegment, Take } from '@/types/take'
import type { TakeEvent } from '@/types/takeEvent'
import { convertFramesToMs } from '@/utils/frameTime'
import { formatTimestamp } from '../takes/createTake'
import { createNoteLines } from '../takes/noteLines'
import type { FrameRange } from './trimRange'

function trimSegments(
  take: Take,
  { fromFrame, toFrame }: FrameRange
): InputSegment[] {
  return take.segments.flatMap((segment, index) => {
    const segmentEndFrame =
      take.segments[index + 1]?.startFrame ?? take.frameCount
    if (segmentEndFrame <= fromFrame || segment.startFrame >= toFrame) return []
    const startFrame = Math.max(0, segment.startFrame - fromFrame)
    const endFrame = Math.min(segmentEndFrame, toFrame) - fromFrame
    return {
      ...segment,
      id: uuid.v4(),
      recordingId: take.id,
      startFrame,
      startMs: convertFramesToMs(startFrame, take.sampleRateHz),
      endMs: convertFramesToMs(endFrame, take.sampleRateHz),
      gapMs: startFrame === 0 ? 0 : segment.gapMs,
    }
  })
}

function trimEvents(
  take: Take,
  { fromFrame, toFrame }: FrameRange
): TakeEvent[] {
  const keepsEnd = toFrame === take.frameCount
  return take.events
    .filter(({ frame }) => frame >= fromFrame && (frame < toFrame || keepsEnd))
    .map((event) => ({ ...event, frame: event.frame - fromFrame }))
}

/** Retimes or removes the lines that the app wrote. The user's own lines are unchanged. */
function trimNotes(
  t: TFunction,
  original: Take,
  trimmed: Take,
  fromFrame: number
): string {
  const originalLines = createNoteLines(t, original)
  const keptLines = createNoteLines(t, trimmed, fromFrame)
  const retimedLines = createNoteLines(t, trimmed)
  return original.notes
    .split('\n')
    .filter((line) => keptLines.includes(line) || !originalLines.includes(line))
    .map((line) => retimedLines[keptLines.indexOf(line)] ?? line)
    .join('\n')
}

/** The take that describes `range` of `take`'s audio, apart from its file size. */
export function getTrimmedTake(
  t: TFunction,
  take: Take,
  range: FrameRange
): Take {
  const frameCount = range.toFrame - range.fromFrame
  const segments = trimSegments(take, range)
  const trimmed: Take = {
    ...take,
    createdAt: formatTimestamp(
      Date.parse(take.createdAt) +
        convertFramesToMs(range.fromFrame, take.sampleRateHz)
    ),
    frameCount,
    durationMs: convertFramesToMs(frameCount, take.sampleRateHz),
    untaggedModifiedAtMs: null,
    initialInputId: segments[0]?.inputId ?? take.initialInputId,
    segments,
    events: trimEvents(take, range),
    // They were measured over the whole take and do not hold for a part of it.
    statistics: null,
  }
  return { ...trimmed, notes: trimNotes(t, take, trimmed, range.fromFrame) }
}
