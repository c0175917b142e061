import type { AudioEngine } from '@/services/AudioEngine'
import { hasErrorCode } from '@/services/EngineError'
import type { AudioFileInfo } from '@/types/audioFile'
import type { Take } from '@/types/take'
import { storeOutcome, tagAudioAndRemoveJournal } from './finishTake'
import { parseJournal } from './journal'
import type { RecorderDependencies } from './RecorderDependencies'

/** An unfinished M4A file has no readable tags until it is repaired, which alters no other M4A. */
async function readTakeId(audioEngine: AudioEngine, path: string) {
  try {
    const info = await audioEngine.probeFile(path).catch((error) => {
      if (path.endsWith('.m4a')) return audioEngine.recoverAudioFile(path)
      throw error
    })
    return info.tags?.takeId
  } catch {
    return undefined
  }
}

/** The file without a row that bears the take's id. Undefined unless there is exactly one. */
async function findRenamedAudio(
  { services, takes }: RecorderDependencies,
  takeId: string
): Promise<string | undefined> {
  const library = takes.getState()
  const directory = library.getDirectoryPath()
  const claimedNames = new Set(library.takes.map(({ filePath }) => filePath))
  const matchingNames: string[] = []
  for (const { name } of await services.fileStore.listDirectory(directory)) {
    if (name.startsWith('.') || claimedNames.has(name)) continue
    const id = await readTakeId(services.audioEngine, `${directory}/${name}`)
    if (id === takeId) matchingNames.push(name)
  }
  return matchingNames.length === 1 ? matchingNames[0] : undefined
}

/** Null when the take has no audio file. */
async function recoverAudio(
  dependencies: RecorderDependencies,
  take: Take
): Promise<(AudioFileInfo & Pick<Take, 'filePath'>) | null> {
  async function recoverAudioAt(filePath: string) {
    const path = dependencies.takes
      .getState()
      .getAudioPath({ ...take, filePath })
    return {
      ...(await dependencies.services.audioEngine.recoverAudioFile(path)),
      filePath,
    }
  }

  try {
    return await recoverAudioAt(take.filePath)
  } catch (error) {
    if (!hasErrorCode(error, 'fileNotFound')) throw error
    const renamedPath = await findRenamedAudio(dependencies, take.id)
    return renamedPath === undefined ? null : recoverAudioAt(renamedPath)
  }
}

/** Finalizes a killed take, and returns whether it had audio. Rejects if that cannot be read. */
export async function recoverTake(
  dependencies: RecorderDependencies,
  take: Take
): Promise<boolean> {
  const library = dependencies.takes.getState()
  const [journalText] = await dependencies.services.fileStore.readTextFiles([
    library.getJournalPath(take.id),
  ])
  const journal = parseJournal(journalText ?? '')
  const audio = await recoverAudio(dependencies, take)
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
  if (audio) {
    await tagAudioAndRemoveJournal(dependencies, {
      ...recovered,
      filePath: audio.filePath,
    })
  }
  // The library relinks a renamed file, and marks the row of a missing one.
  if (audio?.filePath !== take.filePath) await library.refreshTakes()
  return audio !== null
}
