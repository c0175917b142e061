import type { TFunction } from 'i18next'
import type { FileTags } from '@/types/audioFile'
import type { Take } from '@/types/take'
import { describeTimeline } from './describeTimeline'
import { getInputLabel } from './getInputLabel'

/** The facts that travel inside the audio file. They include no name, notes or location. */
export function createFileTags(t: TFunction, take: Take): FileTags {
  return {
    takeId: take.id,
    startedAt: take.createdAt,
    measurementMode: take.measurementMode,
    inputs: take.segments.map((segment) => ({
      startFrame: segment.startFrame,
      name: getInputLabel(t, segment),
      type: segment.inputType,
    })),
    markers: describeTimeline(t, take)
      .filter(({ type }) => type !== 'started')
      .map(({ frame, label }) => ({ frame, label })),
  }
}
