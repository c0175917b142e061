import type { AudioFormat } from '@/types/audioFormat'
import type { Take } from '@/types/take'
import type { Reconciliation } from './reconcileDirectory'

type NewTakeOptions = {
  format: AudioFormat
  measurementMode: boolean
  initialInputId: string
} & Partial<Pick<Take, 'id' | 'hasMicConflict' | 'notes' | 'segments'>>

/** The name and the file path change together, through renameTake. */
type TakeChanges = Partial<Omit<Take, 'version' | 'id' | 'name' | 'filePath'>>

/** A mutation is published once it is on disk. One that fails rejects and changes nothing. */
export type TakesState = Reconciliation & {
  /** Newest first, deleted takes included. */
  takes: Take[]
  loadStatus: 'loading' | 'loaded' | 'failed'

  /** Reads the takes' JSON files and probes no audio. A failure sets `loadStatus`. */
  loadTakes(): Promise<void>
  /** Follows the outside changes that the last load found, then purges expired takes. */
  reconcileTakes(): Promise<void>
  /** loadTakes, then reconcileTakes. */
  refreshTakes(): Promise<void>

  getDirectoryPath(): string
  getAudioPath(take: Take): string
  getJournalPath(takeId: string): string
  /** Where new audio for a take is written before addStagedTake or replaceWithStagedAudio. */
  getStagingPath(takeId: string): string
  /** The saved takes that had a journal at the last load, so their audio lacks its final tags. */
  listTakesWithStaleTags(): Take[]

  /** Stores a take in "recording", named by the time. The engine creates its audio file. */
  createRecordingTake(options: NewTakeOptions): Promise<Take>
  /** A function receives the take as it is after every earlier mutation. */
  updateTake(
    takeId: string,
    changes: TakeChanges | ((take: Take) => TakeChanges)
  ): Promise<Take>
  renameTake(takeId: string, name: string): Promise<void>
  /** For a saved take. Does nothing unless the setting is on, and never rejects. */
  nameTakeByStreet(takeId: string): Promise<void>
  /** Makes the take's name and file name unique. */
  addStagedTake(take: Take): Promise<void>
  replaceWithStagedAudio(
    takeId: string,
    getChanges: (take: Take) => TakeChanges
  ): Promise<void>

  /** Moves a take to Recently Deleted. Rejects with "fileInUse" for the active take. */
  deleteTake(takeId: string): Promise<void>
  restoreTake(takeId: string): Promise<void>
  /** Permanently removes a take's JSON, journal and own audio. Not for the active take. */
  discardTake(takeId: string): Promise<void>
  discardDeletedTakes(): Promise<void>
  /** Checks the directory again first, and keeps a take whose file has come back. */
  removeMissingTake(takeId: string): Promise<void>
}
