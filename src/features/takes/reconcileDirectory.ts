import { hasErrorCode } from '@/services/EngineError'
import type { DirectoryEntry } from '@/services/FileStore'
import type { Take } from '@/types/take'
import { adoptFiles, type SkippedFile } from './adoptFiles'
import { matchesTaggedFile, matchesUntaggedFile } from './storage/fileIdentity'
import { findMismatches } from './storage/findMismatches'
import type { ProbedFile } from './storage/rebuildTake'
import type { Scan, TakeLibrary } from './TakeLibrary'

export type Reconciliation = {
  missingTakeIds: ReadonlySet<string>
  skippedFiles: SkippedFile[]
}

async function probeFiles(library: TakeLibrary, entries: DirectoryEntry[]) {
  const probedFiles: ProbedFile[] = []
  const skippedFiles: SkippedFile[] = []
  for (const entry of entries) {
    try {
      const info = await library.services.audioEngine.probeFile(
        library.directory.getFilePath(entry.name)
      )
      // A file whose size has changed since the scan is still being copied in.
      if (info.fileSizeBytes === entry.sizeBytes)
        probedFiles.push({ entry, info })
    } catch (error) {
      if (!hasErrorCode(error, 'fileNotFound'))
        skippedFiles.push({ fileName: entry.name, error })
    }
  }
  return { probedFiles, skippedFiles }
}

function findRenamedFile(
  take: Take,
  probedFiles: ProbedFile[]
): ProbedFile | undefined {
  const matches = probedFiles.filter(
    ({ entry, info }) =>
      matchesTaggedFile(take, info) || matchesUntaggedFile(take, entry)
  )
  const retaggedFile = matches.find(({ entry }) => entry.name === take.filePath)
  if (retaggedFile) return retaggedFile
  // Renaming a deleted take's file is a way to keep it, so the purge must not follow it.
  return matches.length === 1 && take.status !== 'deleted'
    ? matches[0]
    : undefined
}

function relinkTake(
  library: TakeLibrary,
  takeId: string,
  entry: DirectoryEntry
): Promise<Take> {
  return library.enqueueMutation(() =>
    library.saveTake({
      ...library.getTake(takeId),
      filePath: entry.name,
      fileSizeBytes: entry.sizeBytes,
    })
  )
}

/**
 * Follows the changes made outside the app up to `scan`. Probes run outside the mutation queue,
 * so that a slow one delays no recording.
 */
export async function reconcileDirectory(
  library: TakeLibrary,
  scan: Scan
): Promise<Reconciliation> {
  const { unmatchedTakes, unclaimedFiles } = findMismatches(
    scan.takes,
    scan.files
  )
  const { probedFiles, skippedFiles } = await probeFiles(
    library,
    unclaimedFiles
  )

  const missingTakeIds = new Set<string>()
  let orphanFiles = probedFiles
  for (const take of unmatchedTakes) {
    const renamedFile = findRenamedFile(take, orphanFiles)
    if (renamedFile) {
      orphanFiles = orphanFiles.filter((file) => file !== renamedFile)
      await relinkTake(library, take.id, renamedFile.entry).catch(() =>
        missingTakeIds.add(take.id)
      )
    } else {
      missingTakeIds.add(take.id)
    }
  }

  const unadoptedFiles = await adoptFiles(library, scan, orphanFiles)
  return { missingTakeIds, skippedFiles: [...skippedFiles, ...unadoptedFiles] }
}
