import uuid from 'react-native-uuid'
import { takeSchema, type Take } from '@/types/take'
import type { SkippedFile } from './probeUnclaimedFiles'
import { rebuildTake, type ProbedFile } from './storage/rebuildTake'
import { getSidecarName } from './storage/sidecarNames'
import type { Scan, TakeLibrary } from './TakeLibrary'

/** A take that has a journal is unfinished, so the recorder completes it with its mic log. */
function rebuildOwnTake(scan: Scan, takeId: string, file: ProbedFile): Take {
  const take = rebuildTake(takeId, file)
  const hasJournal = scan.files.has(getSidecarName(takeId, 'journal'))
  return hasJournal ? { ...take, status: 'recording' } : take
}

/** Gives each file a take, and returns the files for which that failed. */
export async function adoptFiles(
  library: TakeLibrary,
  scan: Scan,
  files: ProbedFile[]
): Promise<SkippedFile[]> {
  if (files.length === 0) return []
  const activeTake = await library.services.audioEngine.getActiveTake()
  const usedIds = new Set(library.takes.map((take) => take.id))
  const skippedFiles: SkippedFile[] = []
  const adoptedTakes: Take[] = []
  for (const file of files) {
    const taggedId = takeSchema.shape.id.safeParse(file.info.tags?.takeId).data
    if (activeTake && activeTake.takeId === taggedId) continue
    const isIdFree =
      taggedId &&
      !usedIds.has(taggedId) &&
      !scan.files.has(getSidecarName(taggedId, 'json'))
    try {
      const take = isIdFree
        ? rebuildOwnTake(scan, taggedId, file)
        : rebuildTake(uuid.v4(), file)
      await library.enqueueMutation(() => library.directory.writeTake(take))
      usedIds.add(take.id)
      adoptedTakes.push(take)
    } catch (error) {
      skippedFiles.push({ fileName: file.entry.name, error })
    }
  }
  library.publishNewTakes(adoptedTakes)
  return skippedFiles
}
