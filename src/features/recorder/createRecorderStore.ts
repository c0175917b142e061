import { createStore } from 'zustand/vanilla'
import type { TakeSnapshot } from '@/types/engineEvent'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { describeError } from '../describeError'
import {
  applyJournal,
  applyProgress,
  applySnapshot,
  type ActiveTake,
} from './activeTake'
import { beginTake, reattachTake } from './beginTake'
import { saveActiveTake, tagAudioAndRemoveJournal } from './finishTake'
import { mergeFilePeaks } from './livePeaks'
import type { RecorderDependencies } from './RecorderDependencies'
import { getCaptureState, isCapturePhase, type TakePhase } from './takePhase'
import type { RecorderState } from './RecorderState'
import { recoverTake } from './recoverTake'

export function createRecorderStore(dependencies: RecorderDependencies) {
  const { services, t, toasts, takes, inputs } = dependencies
  const { audioEngine, notifier } = services
  const enqueueCommand = createSerialQueue()

  return createStore<RecorderState>()((set, get) => {
    function showFailure(summary: string, error: unknown): void {
      toasts.getState().showToast({
        message: `${summary} ${describeError(t, error)}`,
        icon: 'triangle-alert',
        isSilent: get().phase === 'recording',
      })
    }

    function enterIdle(lastSavedTakeId = get().lastSavedTakeId): void {
      set({
        phase: 'idle',
        take: null,
        saveErrorMessage: null,
        lastSavedTakeId,
      })
      inputs.releaseInput()
    }

    /** The phase follows the take's events. A take that stopped by itself is saved. */
    function publishTake(take: ActiveTake): void {
      const state = getCaptureState(take.events)
      if (get().phase === 'saving' || get().phase === 'saveFailed')
        set({ take })
      else if (state === 'stopped') void saveTake(take)
      else set({ take, phase: state })
    }

    function publishSnapshot(snapshot: TakeSnapshot | null): void {
      const { take } = get()
      if (take && take.id === snapshot?.takeId) {
        publishTake(applySnapshot(t, take, snapshot))
      }
    }

    function saveTake(take: ActiveTake): Promise<void> {
      set({ take, phase: 'saving', saveErrorMessage: null })
      return enqueueCommand(async () => {
        try {
          // This rejects on a retry, when the engine has already released the take.
          const snapshot = await audioEngine.stopTake().catch(() => null)
          publishSnapshot(snapshot)
          await saveActiveTake(dependencies, get().take ?? take, snapshot)
          enterIdle(take.id)
        } catch (error) {
          set({
            phase: 'saveFailed',
            saveErrorMessage: describeError(t, error),
          })
        }
      })
    }

    function runCaptureCommand(
      command: 'pauseTake' | 'resumeTake',
      phases: TakePhase[]
    ) {
      return enqueueCommand(async () => {
        if (!phases.includes(get().phase)) return
        try {
          publishSnapshot(await audioEngine[command]())
        } catch (error) {
          showFailure(t(`recorder.failures.${command}`), error)
        }
      })
    }

    async function requestPermissions(): Promise<void> {
      await inputs.list.getState().requestPermission()
      if (inputs.list.getState().permission !== 'granted') return
      // A take records without notifications.
      await notifier.requestPermission().catch(() => {})
    }

    return {
      phase: 'idle',
      take: null,
      saveErrorMessage: null,
      lastSavedTakeId: null,
      recoveredTakeIds: [],
      isRecovering: true,
      freeBytes: null,

      restoreRecorder: (storesLoaded) =>
        enqueueCommand(async () => {
          const [snapshot] = await Promise.all([
            audioEngine.getActiveTake(),
            audioEngine.closeAllInputs(),
            storesLoaded,
          ]).catch((error) => {
            // Otherwise the Record screen would wait for its input without showing an error.
            inputs.releaseInput()
            throw error
          })
          if (!snapshot) return inputs.releaseInput()
          publishTake(reattachTake(dependencies, snapshot))
          await get().refreshTake()
          void get().refreshPeaks()
        }),

      async recoverTakes() {
        for (const take of takes.getState().listTakesWithStaleTags()) {
          await tagAudioAndRemoveJournal(dependencies, take)
        }
        // Inside the queue, a take that is starting is either absent or already the active one.
        const killedTakes = await enqueueCommand(async () =>
          takes
            .getState()
            .takes.filter(
              ({ id, status }) =>
                status === 'recording' && id !== get().take?.id
            )
        )
        for (const take of killedTakes) {
          try {
            if (await recoverTake(dependencies, take)) {
              set({ recoveredTakeIds: [...get().recoveredTakeIds, take.id] })
            }
          } catch (error) {
            showFailure(
              t('recorder.failures.recoverTake', { name: take.name }),
              error
            )
          }
        }
        set({ isRecovering: false })
      },

      requestPermissions: () => enqueueCommand(requestPermissions),

      async startTake() {
        if (get().phase !== 'idle') return
        set({ phase: 'starting' })
        await enqueueCommand(async () => {
          if (get().phase !== 'starting') return
          try {
            if (inputs.list.getState().permission !== 'granted') {
              await requestPermissions()
            }
            publishTake(await beginTake(dependencies))
          } catch (error) {
            enterIdle()
            showFailure(t('recorder.failures.startTake'), error)
          }
        })
        // Events that overtook the engine's reply were dropped.
        await get().refreshTake()
      },

      pauseTake: () => runCaptureCommand('pauseTake', ['recording']),
      resumeTake: () =>
        runCaptureCommand('resumeTake', ['paused', 'interrupted']),

      async stopTake() {
        const { phase, take } = get()
        if (take && (isCapturePhase(phase) || phase === 'saveFailed')) {
          await saveTake(take)
        }
      },

      postponeSave() {
        if (get().phase === 'saveFailed') enterIdle()
      },

      async refreshTake() {
        if (get().take) publishSnapshot(await audioEngine.getActiveTake())
      },

      async refreshPeaks() {
        const library = takes.getState()
        const stored = library.takes.find(({ id }) => id === get().take?.id)
        if (!stored) return
        // The file may have been renamed in the file browser, which must not disturb the take.
        const filePeaks = await audioEngine
          .readPeaks(library.getAudioPath(stored))
          .catch(() => [])
        const { take } = get()
        if (take?.id !== stored.id) return
        const peaks = mergeFilePeaks(take.peaks, filePeaks, take.frameCount)
        set({ take: { ...take, peaks } })
      },

      async refreshFreeSpace() {
        try {
          const directory = takes.getState().getDirectoryPath()
          set({ freeBytes: await audioEngine.getFreeBytes(directory) })
        } catch {
          set({ freeBytes: null })
        }
      },

      handleEngineEvent(event) {
        const { take } = get()
        if (!take || !('takeId' in event) || event.takeId !== take.id) return
        if (event.type === 'takeProgress') {
          set({ take: applyProgress(take, event, event.peak) })
        } else if (event.index === take.journal.length) {
          publishTake(applyJournal(t, take, [...take.journal, event.entry]))
        } else if (event.index > take.journal.length) {
          void get().refreshTake()
        }
      },
    }
  })
}

export type RecorderStore = ReturnType<typeof createRecorderStore>
