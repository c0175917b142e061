import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { EngineError } from '@/services/EngineError'
import { audioFormatSchema } from '@/types/audioFormat'
import type { Take } from '@/types/take'
import type { FeatureDependencies } from '../FeatureDependencies'
import { runConversion } from '../formats/runConversion'
import type { PlaybackStore } from '../playback/createPlaybackStore'
import { createFileTags } from '../takes/createFileTags'
import type { TakesStore } from '../takes/createTakesStore'
import { matchesTaggedFile } from '../takes/storage/fileIdentity'
import { getTrimmedTake } from './getTrimmedTake'
import type { FrameRange } from './trimRange'

/** A trim that fails or is cancelled rejects, and leaves the original take as it was. */
export type TrimState = {
  /** From 0 to 1 while a trim runs, otherwise null. */
  progress: number | null
  /** Resolves with the id of the new take. */
  saveTrimAsNew(take: Take, range: FrameRange): Promise<string>
  replaceWithTrim(take: Take, range: FrameRange): Promise<void>
  cancelTrim(): void
}

export function createTrimStore(
  { services, t }: FeatureDependencies,
  takes: TakesStore,
  playback: PlaybackStore
): StoreApi<TrimState> {
  const { audioEngine, fileStore } = services
  let abortController = new AbortController()

  return createStore<TrimState>()((set, get) => {
    /** Writes and verifies the audio of `trimmed`, and returns the facts that only the file has. */
    async function stageAudio(source: Take, trimmed: Take, range: FrameRange) {
      const stagingPath = takes.getState().getStagingPath(trimmed.id)
      const format = await audioEngine.resolveFormat(
        audioFormatSchema.parse(source)
      )
      await runConversion(audioEngine, {
        ...range,
        sourcePath: takes.getState().getAudioPath(source),
        destinationPath: stagingPath,
        format,
        tags: createFileTags(t, trimmed),
        durationMs: trimmed.durationMs,
        signal: abortController.signal,
        onProgress: (progress) => set({ progress }),
      })
      const info = await audioEngine.probeFile(stagingPath)
      if (!matchesTaggedFile(trimmed, info)) {
        throw new EngineError(
          'codecFailed',
          `"${stagingPath}" differs from the expected id, format or length`
        )
      }
      return {
        fileSizeBytes: info.fileSizeBytes,
        bitrateKbps: format.bitrateKbps,
      }
    }

    async function runTrim(
      stagedTakeId: string,
      stageAndCommit: () => Promise<void>
    ): Promise<void> {
      if (get().progress !== null)
        throw new EngineError('invalidState', 'a trim is already running')
      abortController = new AbortController()
      set({ progress: 0 })
      try {
        await playback.getState().closePlayback()
        await stageAndCommit()
      } catch (error) {
        await fileStore.removePath(
          takes.getState().getStagingPath(stagedTakeId)
        )
        throw error
      } finally {
        set({ progress: null })
      }
    }

    return {
      progress: null,

      async saveTrimAsNew(take, range) {
        const copy: Take = {
          ...take,
          id: uuid.v4(),
          parentId: take.id,
          name: t('library.trim.copyName', { name: take.name }),
          status: 'complete',
          favourite: false,
        }
        const trimmed = getTrimmedTake(t, copy, range)
        await runTrim(copy.id, async () => {
          const fileFacts = await stageAudio(take, trimmed, range)
          await takes.getState().addStagedTake({ ...trimmed, ...fileFacts })
        })
        return copy.id
      },

      replaceWithTrim: (take, range) =>
        runTrim(take.id, async () => {
          const fileFacts = await stageAudio(
            take,
            getTrimmedTake(t, take, range),
            range
          )
          await takes
            .getState()
            .replaceWithStagedAudio(take.id, (latestTake) => ({
              ...getTrimmedTake(t, latestTake, range),
              ...fileFacts,
            }))
        }),

      cancelTrim: () => abortController.abort(),
    }
  })
}
