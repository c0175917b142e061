import { hasErrorCode } from '@/services/EngineError'
import type { TakeSnapshot } from '@/types/engineEvent'
import type { Take } from '@/types/take'
import { convertFramesToMs } from '@/utils/frameTime'
import { createFileTags } from '../takes/createFileTags'
import { appendNoteLines, createNoteLines } from '../takes/noteLines'
import type { ActiveTake } from './activeTake'
import { summarizeJournal } from './journal'
import type { RecorderDependencies } from './RecorderDependencies'

type Outcome = Pick<TakeSnapshot, 'journal' | 'frameCount' | 'fileSizeBytes'> &
  Partial<Pick<TakeSnapshot, 'statistics'>>

/** The commit point of a take. Until this one write, the next launch recovers it. */
export function storeOutcome(
  { t, takes }: RecorderDependencies,
  takeId: string,
  status: 'complete' | 'recovered',
  { journal, frameCount, fileSizeBytes, statistics }: Outcome
): Promise<Take> {
  return takes.getState().updateTake(takeId, (take) => {
    const summary = summarizeJournal(t, take, journal, frameCount)
    const durationMs = convertFramesToMs(frameCount, take.sampleRateHz)
    // Without a journal, the segment stored at Record still names the mic.
    const segments =
      summary.segments.length > 0
        ? summary.segments
        : take.segments.map((segment) => ({ ...segment, endMs: durationMs }))
    const noteLines = createNoteLines(t, { ...take, ...summary })
    return {
      status,
      frameCount,
      fileSizeBytes,
      durationMs,
      segments,
      events: summary.events,
      statistics: statistics ?? summary.statistics,
      initialInputId: segments[0]?.inputId ?? take.initialInputId,
      notes: appendNoteLines(take.notes, noteLines),
    }
  })
}

/** Never rejects: the JSON already holds every fact. */
export async function tagAudioAndRemoveJournal(
  { services, t, takes }: RecorderDependencies,
  take: Take
): Promise<void> {
  const { getAudioPath, getJournalPath } = takes.getState()
  try {
    const tags = createFileTags(t, take)
    await services.audioEngine.writeTags(getAudioPath(take), tags)
    await services.fileStore.removePath(getJournalPath(take.id))
  } catch (error) {
    // The journal remains, so the next launch retries. A refresh finds a renamed file.
    if (hasErrorCode(error, 'fileNotFound'))
      void takes.getState().refreshTakes()
  }
}

/** After a failed write, the engine may not have been able to finalize the file. */
function hasStoppedCleanly({ journal }: TakeSnapshot): boolean {
  return journal.every(
    (entry) => entry.type !== 'stopped' || entry.reason === 'user'
  )
}

async function repairAudio(
  { services, takes }: RecorderDependencies,
  activeTake: ActiveTake
): Promise<Outcome> {
  const { takes: storedTakes, getAudioPath } = takes.getState()
  const take = storedTakes.find(({ id }) => id === activeTake.id)
  if (!take) return activeTake
  const info = await services.audioEngine.recoverAudioFile(getAudioPath(take))
  return { ...activeTake, ...info }
}

/** Saves a take that has stopped. Without the engine's `finalSnapshot`, the file is read. */
export async function saveActiveTake(
  dependencies: RecorderDependencies,
  activeTake: ActiveTake,
  finalSnapshot: TakeSnapshot | null
): Promise<void> {
  const { takes } = dependencies
  // If the JSON was lost during the take, a refresh rebuilds it from the file's tags.
  if (!takes.getState().takes.some(({ id }) => id === activeTake.id)) {
    await takes.getState().refreshTakes()
  }
  const outcome =
    finalSnapshot && hasStoppedCleanly(finalSnapshot)
      ? finalSnapshot
      : await repairAudio(dependencies, activeTake)
  const take = await storeOutcome(
    dependencies,
    activeTake.id,
    'complete',
    outcome
  )
  // Naming moves the audio file, so it follows the tags. Take Detail waits for neither.
  void tagAudioAndRemoveJournal(dependencies, take).then(() =>
    takes.getState().nameTakeByStreet(take.id)
  )
}
