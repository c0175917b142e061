import type { Take } from '@/types/take'
import { adoptFiles } from './adoptFiles'
import { probeUnclaimedFiles, type SkippedFile } from './probeUnclaimedFiles'
import { matchesTaggedFile, matchesUntaggedFile } from './storage/fileIdentity'
import { findMismatches } from './storage/findMismatches'
import { getFileFields, type ProbedFile } from './storage/rebuildTake'
import type { Scan, TakeLibrary } from './TakeLibrary'

export type Reconciliation = {
  missingTakeIds: ReadonlySet<string>
  skippedFiles: SkippedFile[]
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
  take: Take,
  file: ProbedFile
): Promise<Take> {
  const changes = matchesTaggedFile(take, file.info)
    ? { filePath: file.entry.name, fileSizeBytes: file.entry.sizeBytes }
    : getFileFields(take.id, file)
  return library.enqueueMutation(() =>
    library.saveTake({ ...library.getTake(take.id), ...changes })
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
  const { probedFiles, skippedFiles } = await probeUnclaimedFiles(
    library,
    unclaimedFiles
  )

  const missingTakeIds = new Set<string>()
  let orphanFiles = probedFiles
  for (const take of unmatchedTakes) {
    const changedFile = findChangedFile(take, orphanFiles)
    if (changedFile) {
      orphanFiles = orphanFiles.filter((file) => file !== changedFile)
      await relinkTake(library, take, changedFile).catch(() =>
        missingTakeIds.add(take.id)
      )
    } else if (take.status !== 'recording') {
      // A take that is starting has no file yet.
      missingTakeIds.add(take.id)
    }
  }

  const unadoptedFiles = await adoptFiles(library, scan, orphanFiles)
  return { missingTakeIds, skippedFiles: [...skippedFiles, ...unadoptedFiles] }
}
