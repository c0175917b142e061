import { EngineError } from '@/services/EngineError'
import type { Take } from '@/types/take'
import {
  createUniqueFileName,
  createUniqueTakeName,
} from './naming/uniqueNames'
import type { TakeLibrary } from './TakeLibrary'

/** Runs inside the mutation queue. */
export async function addStagedTake(
  library: TakeLibrary,
  draft: Take
): Promise<void> {
  const { directory, services } = library
  const usedFileNames = library.getUsedFileNames(await directory.listFiles())
  const name = createUniqueTakeName(draft.name, library.takes)
  const take = {
    ...draft,
    name,
    filePath: createUniqueFileName(name, draft.container, usedFileNames),
  }
  await directory.commitTake(take, (destinationPath) =>
    services.fileStore.moveFile(
      directory.getSidecarPath(take.id, 'staged'),
      destinationPath
    )
  )
  library.publishTake(take)
}

/** Runs inside the mutation queue. */
export async function replaceWithStagedAudio(
  library: TakeLibrary,
  original: Take,
  replacement: Take
): Promise<void> {
  const { directory, services } = library
  if (!(await directory.hasOwnAudio(original, await directory.listFiles()))) {
    throw new EngineError(
      'fileNotFound',
      `"${original.filePath}" is not the audio of take ${original.id}`
    )
  }
  await directory.commitTake(replacement, (destinationPath) =>
    services.fileStore.replaceFile(
      directory.getSidecarPath(original.id, 'staged'),
      destinationPath
    )
  )
  library.publishTake(replacement)
}
