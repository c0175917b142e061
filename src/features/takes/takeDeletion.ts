import { EngineError } from '@/services/EngineError'
import type { Take } from '@/types/take'
import { splitIntoBatches } from '@/utils/splitIntoBatches'
import { formatTimestamp } from './createTake'
import type { TakeLibrary } from './TakeLibrary'

/** Removals are queued in batches, so that Record and Stop never wait for all of them. */
const REMOVAL_BATCH_SIZE = 20

/** Runs inside the mutation queue. */
export async function markTakeDeleted(
  library: TakeLibrary,
  take: Take
): Promise<void> {
  if (take.status === 'deleted') return
  const { audioEngine, clock } = library.services
  const deletedTake: Take = {
    ...take,
    status: 'deleted',
    deletedAt: formatTimestamp(clock.getCurrentDate()),
  }
  if (take.status !== 'recording') {
    await library.saveTake({
      ...deletedTake,
      statusBeforeDeletion: take.status,
    })
    return
  }

  if ((await audioEngine.getActiveTake())?.takeId === take.id) {
    throw new EngineError('fileInUse', `take ${take.id} is active`)
  }
  // Recovery could not read this file, so the purge identifies it without a probe.
  const entry = (await library.directory.listFiles()).get(take.filePath)
  await library.saveTake({
    ...deletedTake,
    fileSizeBytes: entry?.sizeBytes ?? 0,
    untaggedModifiedAtMs: entry?.modifiedAtMs ?? null,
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
