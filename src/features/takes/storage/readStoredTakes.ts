import uuid from 'react-native-uuid'
import type { FileStore } from '@/services/FileStore'
import type { Take } from '@/types/take'
import { parseTakeJson } from './parseTakeJson'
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

/**
 * Adds to `knownTakes` every other take in `files`, with one read. Settles interrupted commits and
 * renames each unreadable JSON, so that nothing overwrites it.
 */
export async function readStoredTakes(
  fileStore: FileStore,
  directory: TakeDirectory,
  files: FilesByName,
  knownTakes: Take[]
): Promise<Take[]> {
  const takesById = new Map(knownTakes.map((take) => [take.id, take]))
  const unknownIds: string[] = []
  const pendingIds: string[] = []
  for (const fileName of files.keys()) {
    const sidecar = parseSidecarName(fileName)
    if (sidecar?.extension === 'pending') pendingIds.push(sidecar.takeId)
    if (sidecar?.extension === 'json' && !takesById.has(sidecar.takeId))
      unknownIds.push(sidecar.takeId)
  }
  if (unknownIds.length + pendingIds.length === 0) return knownTakes

  const texts = await fileStore.readTextFiles([
    ...unknownIds.map((takeId) => directory.getSidecarPath(takeId, 'json')),
    ...pendingIds.map((takeId) => directory.getSidecarPath(takeId, 'pending')),
  ])
  const parsedTakes = texts.map((text) => parseTakeJson(text ?? ''))

  const unreadablePaths: string[] = []
  unknownIds.forEach((takeId, index) => {
    const take = parsedTakes[index]
    if (take?.id === takeId) takesById.set(takeId, take)
    else unreadablePaths.push(directory.getSidecarPath(takeId, 'json'))
  })
  // A repair that fails must not hide the other takes. The next scan retries it.
  await Promise.allSettled(
    unreadablePaths.map((path) =>
      fileStore.moveFile(path, `${path}.${uuid.v4()}.unreadable`)
    )
  )
  await Promise.allSettled(
    pendingIds.map((takeId, index) => {
      const pending = parsedTakes[unknownIds.length + index]
      if (!pending || !hasAudioMoved(pending, takesById.get(takeId), files)) {
        return fileStore.removePath(directory.getSidecarPath(takeId, 'pending'))
      }
      takesById.set(takeId, pending)
      return directory.applyPendingJson(takeId)
    })
  )
  return [...takesById.values()]
}
