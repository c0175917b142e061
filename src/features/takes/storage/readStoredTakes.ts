import type { Take } from '@/types/take'
import { getSidecarName, parseSidecarName } from './sidecarNames'
import type { FilesByName, TakeDirectory } from './TakeDirectory'

/** Whether TakeDirectory.commitTake reached its commit point. */
function hasAudioMoved(
  pending: Take,
  current: Take | undefined,
  files: FilesByName
): boolean {
  const isRename =
    current !== undefined && current.filePath !== pending.filePath
  const sourceName = isRename
    ? current.filePath
    : getSidecarName(pending.id, 'staged')
  return (
    !files.has(sourceName) &&
    files.get(pending.filePath)?.sizeBytes === pending.fileSizeBytes
  )
}

function listSidecarIds(files: FilesByName) {
  const jsonIds: string[] = []
  const pendingIds: string[] = []
  for (const fileName of files.keys()) {
    const sidecar = parseSidecarName(fileName)
    if (sidecar?.extension === 'json') jsonIds.push(sidecar.takeId)
    if (sidecar?.extension === 'pending') pendingIds.push(sidecar.takeId)
  }
  return { jsonIds, pendingIds }
}

/**
 * Adds to `knownTakes` every other take in `files`, with one read, and settles interrupted commits.
 * Each unreadable JSON is renamed, so that nothing overwrites it, and removed from `files`.
 */
export async function readStoredTakes(
  directory: TakeDirectory,
  files: FilesByName,
  knownTakes: Take[]
): Promise<{ takes: Take[]; unreadableCount: number }> {
  const takesById = new Map(knownTakes.map((take) => [take.id, take]))
  const { jsonIds, pendingIds } = listSidecarIds(files)
  const unknownIds = jsonIds.filter((takeId) => !takesById.has(takeId))
  if (unknownIds.length + pendingIds.length === 0) {
    return { takes: knownTakes, unreadableCount: 0 }
  }

  const parsedTakes = await directory.readTakes([
    ...unknownIds.map((takeId) => getSidecarName(takeId, 'json')),
    ...pendingIds.map((takeId) => getSidecarName(takeId, 'pending')),
  ])
  const repairs: Promise<unknown>[] = []
  unknownIds.forEach((takeId, index) => {
    const take = parsedTakes[index]
    if (take?.id === takeId) {
      takesById.set(takeId, take)
    } else {
      repairs.push(
        directory
          .renameUnreadableJson(takeId)
          .then(() => files.delete(getSidecarName(takeId, 'json')))
      )
    }
  })
  pendingIds.forEach((takeId, index) => {
    const pending = parsedTakes[unknownIds.length + index]
    if (pending && hasAudioMoved(pending, takesById.get(takeId), files)) {
      takesById.set(takeId, pending)
      repairs.push(directory.applyPendingJson(takeId))
    } else {
      repairs.push(directory.removeSidecar(takeId, 'pending'))
    }
  })
  // A repair that fails must not hide the other takes. The next scan retries it.
  await Promise.allSettled(repairs)
  return {
    takes: [...takesById.values()],
    unreadableCount: unknownIds.filter((takeId) => !takesById.has(takeId))
      .length,
  }
}
