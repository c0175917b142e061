import { hasErrorCode } from '@/services/EngineError'
import type { Take } from '@/types/take'
import { storeOutcome, tagAudioAndRemoveJournal } from './finishTake'
import { parseJournal } from './journal'
import type { RecorderDependencies } from './RecorderDependencies'

/** Finalizes a killed take, and returns whether it had audio. Rejects if that cannot be read. */
export async function recoverTake(
  dependencies: RecorderDependencies,
  take: Take
): Promise<boolean> {
  const { audioEngine, fileStore } = dependencies.services
  const library = dependencies.takes.getState()
  const [journalText] = await fileStore.readTextFiles([
    library.getJournalPath(take.id),
  ])
  const journal = parseJournal(journalText ?? '')
  const audio = await audioEngine
    .recoverAudioFile(library.getAudioPath(take))
    .catch((error) => {
      if (hasErrorCode(error, 'fileNotFound')) return null
      throw error
    })
  if (!audio && journal.length === 0) {
    // The app was killed before the engine created the audio file.
    await library.discardTake(take.id)
    return false
  }

  const recovered = await storeOutcome(dependencies, take.id, 'recovered', {
    journal,
    frameCount: audio?.frameCount ?? journal.at(-1)?.frame ?? 0,
    fileSizeBytes: audio?.fileSizeBytes ?? 0,
  })
  if (audio) await tagAudioAndRemoveJournal(dependencies, recovered)
  // The refresh marks the row as missing its file.
  else await library.refreshTakes()
  return audio !== null
}
