import { format } from 'date-fns/format'
import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AudioFormat } from '@/types/audioFormat'
import { takeNameSchema, takeSchema, type Take } from '@/types/take'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { SettingsState } from '../settings/createSettingsStore'
import { createTake, formatTimestamp } from './createTake'
import { getDaysLeft } from './getDaysLeft'
import { findCurrentStreet } from './naming/findCurrentStreet'
import {
  createUniqueFileName,
  createUniqueTakeName,
} from './naming/uniqueNames'
import { reconcileDirectory, type Reconciliation } from './reconcileDirectory'
import { saveRenamedTake } from './saveRenamedTake'
import { addStagedTake, replaceWithStagedAudio } from './stagedAudio'
import { getRestoredTake, markTakeDeleted, removeTakes } from './takeDeletion'
import { TakeLibrary } from './TakeLibrary'

export type NewTakeOptions = {
  format: AudioFormat
  measurementMode: boolean
  initialInputId: string
} & Partial<Pick<Take, 'id' | 'hasMicConflict' | 'notes' | 'segments'>>

/** The name and the file path change together, through renameTake. */
export type TakeChanges = Partial<
  Omit<Take, 'version' | 'id' | 'name' | 'filePath'>
>

/** A mutation is published once it is on disk. One that fails rejects and changes nothing. */
export type TakesState = Reconciliation & {
  /** Newest first, deleted takes included. */
  takes: Take[]
  loadStatus: 'loading' | 'loaded' | 'failed'

  /** Reads the takes' JSON files and probes no audio. A failure sets `loadStatus`. */
  loadTakes(): Promise<void>
  /** Follows the outside changes that the first load found, then purges expired takes. */
  reconcileTakes(): Promise<void>
  /** loadTakes, then reconcileTakes. */
  refreshTakes(): Promise<void>

  getDirectoryPath(): string
  getAudioPath(take: Take): string
  getJournalPath(takeId: string): string
  /** Where new audio for a take is written before addStagedTake or replaceWithStagedAudio. */
  getStagingPath(takeId: string): string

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

export type TakesStore = StoreApi<TakesState>

export function createTakesStore(
  { services, t }: FeatureDependencies,
  settings: StoreApi<SettingsState>
): TakesStore {
  return createStore<TakesState>()((set, get) => {
    const library = new TakeLibrary(services, (takes) => set({ takes }))
    const { enqueueMutation } = library
    const enqueueRefresh = createSerialQueue()
    let isScanReconciled = false

    async function loadTakes(): Promise<void> {
      try {
        await enqueueMutation(() => library.scanDirectory())
        isScanReconciled = false
        set({ loadStatus: 'loaded' })
      } catch {
        set({ loadStatus: 'failed' })
      }
    }

    async function reconcileTakes(): Promise<void> {
      if (!library.lastScan || isScanReconciled) return
      isScanReconciled = true
      set(await reconcileDirectory(library, library.lastScan))
      const now = services.clock.getCurrentDate()
      try {
        await removeTakes(
          library,
          (take) => take.status === 'deleted' && getDaysLeft(take, now) === 0
        )
      } catch {
        // The takes stay in Recently Deleted, and the next refresh retries.
      }
    }

    return {
      takes: [],
      loadStatus: 'loading',
      missingTakeIds: new Set(),
      skippedFiles: [],

      loadTakes: () => enqueueRefresh(loadTakes),
      reconcileTakes: () => enqueueRefresh(reconcileTakes),
      refreshTakes: () =>
        enqueueRefresh(() => loadTakes().then(reconcileTakes)),

      getDirectoryPath: () => library.directory.path,
      getAudioPath: (take) => library.directory.getFilePath(take.filePath),
      getJournalPath: (takeId) =>
        library.directory.getSidecarPath(takeId, 'journal'),
      getStagingPath: (takeId) =>
        library.directory.getSidecarPath(takeId, 'staged'),

      createRecordingTake: ({ format: audioFormat, ...fields }) =>
        enqueueMutation(() => {
          const now = services.clock.getCurrentDate()
          const timestamp = format(now, 'yyyy-MM-dd HH.mm')
          const name = createUniqueTakeName(
            t('library.defaultName', { timestamp }),
            library.takes
          )
          const usedFileNames = library.getUsedFileNames(
            library.lastScan?.files ?? new Map()
          )
          return library.saveTake(
            createTake({
              ...audioFormat,
              id: uuid.v4(),
              name,
              createdAt: formatTimestamp(now),
              filePath: createUniqueFileName(
                name,
                audioFormat.container,
                usedFileNames
              ),
              status: 'recording',
              ...fields,
            })
          )
        }),

      updateTake: (takeId, changes) =>
        enqueueMutation(() => {
          const take = library.getTake(takeId)
          const fields = typeof changes === 'function' ? changes(take) : changes
          // A take that the next launch could not parse must never reach the disk.
          return library.saveTake(takeSchema.parse({ ...take, ...fields }))
        }),

      renameTake: (takeId, name) =>
        enqueueMutation(() =>
          saveRenamedTake(library, {
            ...library.getTake(takeId),
            name: takeNameSchema.parse(name),
            hasCustomName: true,
          })
        ),

      async nameTakeByStreet(takeId) {
        if (!settings.getState().settings.nameByStreet) return
        const streetName = await findCurrentStreet(services)
        if (streetName === null) return
        try {
          await enqueueMutation(() => {
            const take = library.getTake(takeId)
            const otherTakes = library.takes.filter((other) => other !== take)
            const name = take.hasCustomName
              ? take.name
              : createUniqueTakeName(streetName, otherTakes)
            return saveRenamedTake(library, { ...take, name, streetName })
          })
        } catch {
          // The take keeps its timestamp name, as after a failed lookup.
        }
      },

      addStagedTake: (take) =>
        enqueueMutation(() => addStagedTake(library, take)),
      replaceWithStagedAudio: (takeId, getChanges) =>
        enqueueMutation(() => {
          const take = library.getTake(takeId)
          return replaceWithStagedAudio(library, take, {
            ...take,
            ...getChanges(take),
          })
        }),

      deleteTake: (takeId) =>
        enqueueMutation(() =>
          markTakeDeleted(library, library.getTake(takeId))
        ),
      async restoreTake(takeId) {
        await get().updateTake(takeId, getRestoredTake)
      },
      discardTake: (takeId) =>
        removeTakes(library, (take) => take.id === takeId),
      discardDeletedTakes: () =>
        removeTakes(library, (take) => take.status === 'deleted'),
      async removeMissingTake(takeId) {
        await get().refreshTakes()
        if (get().missingTakeIds.has(takeId)) await get().discardTake(takeId)
      },
    }
  })
}
