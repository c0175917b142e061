import { EngineError } from '@/services/EngineError'
import type { Take } from '@/types/take'
import { splitIntoBatches } from '@/utils/splitIntoBatches'
import { formatTimestamp } from './createTake'
import type { TakeLibrary } from './TakeLibrary'

/** Removals are queued in batches, so that Record and Stop never wait for all of them. */
const REMOVAL_BATCH_SIZE = 20

/** Records how the purge will recognize a file that has no readable take id. */
async function stampUntaggedFile(
  library: TakeLibrary,
  take: Take
): Promise<Take> {
  const isUnfinished = take.status === 'recording'
  if (take.untaggedModifiedAtMs === null && !isUnfinished) return take
  const entry = (await library.directory.listFiles()).get(take.filePath)
  if (!entry || (entry.sizeBytes !== take.fileSizeBytes && !isUnfinished))
    return take
  return {
    ...take,
    fileSizeBytes: entry.sizeBytes,
    untaggedModifiedAtMs: entry.modifiedAtMs,
  }
}

/** Runs inside the mutation queue. */
export async function markTakeDeleted(
  library: TakeLibrary,
  take: Take
): Promise<void> {
  if (take.status === 'deleted') return
  const { audioEngine, clock } = library.services
  if ((await audioEngine.getActiveTake())?.takeId === take.id) {
    throw new EngineError('fileInUse', `take ${take.id} is active`)
  }
  await library.saveTake({
    ...(await stampUntaggedFile(library, take)),
    status: 'deleted',
    statusBeforeDeletion: take.status === 'recording' ? null : take.status,
    deletedAt: formatTimestamp(clock.getCurrentDate()),
  })
}

export function getRestoredTake(take: Take): Take {
  if (take.status !== 'deleted') return take
  const restoredTake = { ...take, statusBeforeDeletion: null, deletedAt: null }
  return take.statusBeforeDeletion
    ? { ...restoredTake, status: take.statusBeforeDeletion }
    : { ...restoredTake, status: 'recording', untaggedModifiedAtMs: null }
}

/** Removes takes from disk. `shouldRemove` is checked again in the queue, after any Restore. */
export async function removeTakes(
  library: TakeLibrary,
  shouldRemove: (take: Take) => boolean
): Promise<void> {
  const takeIds = library.takes.filter(shouldRemove).map((take) => take.id)
  if (takeIds.length === 0) return
  const files = await library.directory.listFiles()

  async function removeBatch(batchIds: Set<string>): Promise<void> {
    const takes = library.takes.filter(
      (take) => batchIds.has(take.id) && shouldRemove(take)
    )
    const removedIds = new Set<string>()
    try {
      for (const take of takes) {
        await library.directory.removeTake(take, files)
        removedIds.add(take.id)
      }
    } finally {
      library.unpublishTakes(removedIds)
    }
  }

  for (const batchIds of splitIntoBatches(takeIds, REMOVAL_BATCH_SIZE)) {
    await library.enqueueMutation(() => removeBatch(new Set(batchIds)))
  }
}
