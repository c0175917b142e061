import { hasErrorCode } from '@/services/EngineError'
import type { DirectoryEntry } from '@/services/FileStore'
import type { Take } from '@/types/take'
import { adoptFiles, type SkippedFile } from './adoptFiles'
import { matchesTaggedFile, matchesUntaggedFile } from './storage/fileIdentity'
import { findMismatches } from './storage/findMismatches'
import { getFileFields, type ProbedFile } from './storage/rebuildTake'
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

/** The file of a take, after another program has renamed or modified it. */
function findChangedFile(
  take: Take,
  files: ProbedFile[]
): ProbedFile | undefined {
  const matches = files.filter(
    ({ entry, info }) =>
      matchesTaggedFile(take, info) || matchesUntaggedFile(take, entry)
  )
  const sameNameFile = files.find(({ entry }) => entry.name === take.filePath)
  if (sameNameFile && matches.includes(sameNameFile)) return sameNameFile
  // Renaming a deleted take's file is a way to keep it, so the purge must not follow it.
  if (take.status === 'deleted') return undefined
  if (matches.length === 1) return matches[0]
  // Without segments, a take holds no facts that new audio would falsify.
  return take.segments.length === 0 && sameNameFile?.info.tags === null
    ? sameNameFile
    : undefined
}

function relinkTake(
  library: TakeLibrary,
  takeId: string,
  file: ProbedFile
): Promise<Take> {
  return library.enqueueMutation(() => {
    const take = library.getTake(takeId)
    const changes = matchesTaggedFile(take, file.info)
      ? { filePath: file.entry.name, fileSizeBytes: file.entry.sizeBytes }
      : getFileFields(takeId, file)
    return library.saveTake({ ...take, ...changes })
  })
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
    const changedFile = findChangedFile(take, orphanFiles)
    if (changedFile) {
      orphanFiles = orphanFiles.filter((file) => file !== changedFile)
      await relinkTake(library, take.id, changedFile).catch(() =>
        missingTakeIds.add(take.id)
      )
    } else {
      missingTakeIds.add(take.id)
    }
  }

  const unadoptedFiles = await adoptFiles(library, scan, orphanFiles)
  return { missingTakeIds, skippedFiles: [...skippedFiles, ...unadoptedFiles] }
}
