import { format } from 'date-fns/format'
import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { takeNameSchema, takeSchema } from '@/types/take'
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
import { reconcileDirectory } from './reconcileDirectory'
import { saveRenamedTake } from './saveRenamedTake'
import { addStagedTake, replaceWithStagedAudio } from './stagedAudio'
import { getSidecarName } from './storage/sidecarNames'
import { getRestoredTake, markTakeDeleted, removeTakes } from './takeDeletion'
import { TakeLibrary } from './TakeLibrary'
import type { TakesState } from './TakesState'

export type TakesStore = StoreApi<TakesState>

export function createTakesStore(
  { services, t, toasts }: FeatureDependencies,
  settings: StoreApi<SettingsState>
): TakesStore {
  return createStore<TakesState>()((set, get) => {
    const library = new TakeLibrary(services, (takes) => set({ takes }))
    const { enqueueMutation } = library
    const enqueueRefresh = createSerialQueue()
    let isScanReconciled = false

    async function loadTakes(): Promise<void> {
      try {
        const { unreadableCount } = await enqueueMutation(() =>
          library.scanDirectory()
        )
        isScanReconciled = false
        set({ loadStatus: 'loaded' })
        if (unreadableCount > 0) {
          const message = t('library.unreadableDetails', {
            count: unreadableCount,
          })
          toasts.getState().showToast({ message, icon: 'triangle-alert' })
        }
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
      listTakesWithStaleTags: () =>
        library.takes.filter(
          ({ id, status }) =>
            (status === 'complete' || status === 'recovered') &&
            library.lastScan?.files.has(getSidecarName(id, 'journal')) &&
            !get().missingTakeIds.has(id)
        ),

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
