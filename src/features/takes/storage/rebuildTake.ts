import uuid from 'react-native-uuid'
import type { DirectoryEntry } from '@/services/FileStore'
import type { AudioFileInfo } from '@/types/audioFile'
import {
  inputTypeSchema,
  MAX_NAME_LENGTH,
  takeSchema,
  type InputSegment,
  type Take,
} from '@/types/take'
import { convertFramesToMs } from '@/utils/frameTime'
import { createTake, formatTimestamp } from '../createTake'

export type ProbedFile = {
  entry: DirectoryEntry
  info: AudioFileInfo
  /** The file was that of a killed take, and has just been finalized. */
  isRepaired?: boolean
}

function rebuildSegments(
  takeId: string,
  { tags, format, frameCount }: AudioFileInfo
): InputSegment[] {
  if (!tags) return []
  const inputs = tags.inputs.filter((input) => input.startFrame <= frameCount)
  return inputs.map((input, index) => ({
    id: uuid.v4(),
    recordingId: takeId,
    inputId: `${input.type}:${input.name}`,
    inputName: input.name,
    inputType: inputTypeSchema.catch('builtInOther').parse(input.type),
    startMs: convertFramesToMs(input.startFrame, format.sampleRateHz),
    endMs: convertFramesToMs(
      inputs[index + 1]?.startFrame ?? frameCount,
      format.sampleRateHz
    ),
    startFrame: input.startFrame,
    sourceSampleRateHz: null,
    sourceChannels: null,
    gapMs: 0,
    // The tags hold the requested mode, not what the system granted.
    verdict: tags.measurementMode
      ? { status: 'mayApply', reason: 'notReported' }
      : { status: 'off' },
  }))
}

/** The fields of a take that its audio file determines. */
export function getFileFields(takeId: string, { entry, info }: ProbedFile) {
  return {
    ...info.format,
    filePath: entry.name,
    fileSizeBytes: info.fileSizeBytes,
    untaggedModifiedAtMs:
      info.tags?.takeId === takeId ? null : entry.modifiedAtMs,
    frameCount: info.frameCount,
    durationMs: convertFramesToMs(info.frameCount, info.format.sampleRateHz),
  }
}

/** The take for an audio file that has no JSON. */
export function rebuildTake(
  takeId: string,
  { entry, info, isRepaired }: ProbedFile
): Take {
  const stem =
    entry.name.replace(/\.[^.]*$/, '').trim() || entry.name.trim() || '_'
  const segments = rebuildSegments(takeId, info)
  return createTake({
    ...getFileFields(takeId, { entry, info }),
    id: takeId,
    name: Array.from(stem).slice(0, MAX_NAME_LENGTH).join(''),
    createdAt:
      takeSchema.shape.createdAt.safeParse(info.tags?.startedAt).data ??
      formatTimestamp(entry.modifiedAtMs),
    status: isRepaired ? 'recovered' : 'complete',
    measurementMode: info.tags?.measurementMode ?? false,
    initialInputId: segments[0]?.inputId ?? '',
    segments,
  })
}
