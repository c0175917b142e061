import type { Take } from '@/types/take'
import { createUniqueFileName } from './naming/uniqueNames'
import type { TakeLibrary } from './TakeLibrary'

/** Saves a take whose name has changed, and renames its file. Runs inside the mutation queue. */
export async function saveRenamedTake(
  library: TakeLibrary,
  take: Take
): Promise<void> {
  const { directory, services } = library
  const files = await directory.listFiles()
  const otherFileNames = library
    .getUsedFileNames(files)
    .filter((name) => name !== take.filePath)
  const filePath = createUniqueFileName(
    take.name,
    take.container,
    otherFileNames
  )
  const shouldMoveAudio =
    filePath !== take.filePath &&
    take.status !== 'recording' &&
    (await directory.hasOwnAudio(take, files))
  if (!shouldMoveAudio) {
    await library.saveTake(take)
    return
  }

  const movedTake = { ...take, filePath }
  await directory.commitTake(movedTake, (destinationPath) =>
    services.fileStore.moveFile(
      directory.getFilePath(take.filePath),
      destinationPath
    )
  )
  library.publishTake(movedTake)
}
