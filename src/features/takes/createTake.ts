import { format } from 'date-fns/format'
import type { AudioFormat } from '@/types/audioFormat'
import { TAKE_FORMAT_VERSION, type Take } from '@/types/take'

type RequiredFields = AudioFormat &
  Pick<Take, 'id' | 'name' | 'createdAt' | 'filePath' | 'status'>

/** ISO 8601 local time with its UTC offset. */
export function formatTimestamp(date: Date | number): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx")
}

export function createTake(fields: RequiredFields & Partial<Take>): Take {
  return {
    version: TAKE_FORMAT_VERSION,
    durationMs: 0,
    frameCount: 0,
    fileSizeBytes: 0,
    untaggedModifiedAtMs: null,
    measurementMode: false,
    hasMicConflict: false,
    initialInputId: '',
    favourite: false,
    notes: '',
    streetName: null,
    statusBeforeDeletion: null,
    deletedAt: null,
    parentId: null,
    hasCustomName: false,
    segments: [],
    events: [],
    statistics: null,
    ...fields,
  }
}
