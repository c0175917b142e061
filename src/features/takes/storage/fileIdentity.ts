import type { DirectoryEntry } from '@/services/FileStore'
import type { AudioFileInfo } from '@/types/audioFile'
import type { Take } from '@/types/take'

/**
 * Compares id, format and length, which an unfinished take does not have yet. The bitrate is left
 * out, since a probe may estimate it.
 */
export function matchesTaggedFile(
  take: Take,
  { tags, format, frameCount }: AudioFileInfo
): boolean {
  return (
    tags?.takeId === take.id &&
    (take.status === 'recording' || frameCount === take.frameCount) &&
    format.container === take.container &&
    format.sampleRateHz === take.sampleRateHz &&
    format.bitDepth === take.bitDepth &&
    format.channels === take.channels
  )
}

export function matchesUntaggedFile(
  take: Take,
  entry: DirectoryEntry
): boolean {
  return (
    entry.modifiedAtMs === take.untaggedModifiedAtMs &&
    entry.sizeBytes === take.fileSizeBytes
  )
}
