import uuid from 'react-native-uuid'
import { takeSchema, type Take } from '@/types/take'
import { rebuildTake, type ProbedFile } from './storage/rebuildTake'
import { getSidecarName } from './storage/sidecarNames'
import type { Scan, TakeLibrary } from './TakeLibrary'

/** A file in the recordings directory that gets no row. */
export type SkippedFile = { fileName: string; error: unknown }

/** A journal without its JSON means that the take was killed, so its file is finalized first. */
async function rebuildOwnTake(
  library: TakeLibrary,
  scan: Scan,
  takeId: string,
  file: ProbedFile
): Promise<Take> {
  if (!scan.files.has(getSidecarName(takeId, 'journal')))
    return rebuildTake(takeId, file)
  const info = await library.services.audioEngine.recoverAudioFile(
    library.directory.getFilePath(file.entry.name)
  )
  return { ...rebuildTake(takeId, { ...file, info }), status: 'recovered' }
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
        ? await rebuildOwnTake(library, scan, taggedId, file)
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
