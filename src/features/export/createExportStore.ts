import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { hasErrorCode } from '@/services/EngineError'
import type { SharedFile } from '@/services/FileSharing'
import type { AudioFormat, Container } from '@/types/audioFormat'
import type { Take } from '@/types/take'
import { describeError } from '../describeError'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { TakesStore } from '../takes/createTakesStore'
import { markExportShared, removeUnusedExports } from './exportDirectories'
import { writeExportFile } from './writeExportFile'

export type ExportDestination = 'files' | 'share'

export type ExportJob = Pick<
  AudioFormat,
  'sampleRateHz' | 'bitDepth' | 'bitrateKbps'
> & {
  recordingId: string
  targetContainer: Container
  progress: number
  /** "delivering" lasts while the system dialog is open. */
  state: 'queued' | 'running' | 'delivering' | 'done' | 'failed' | 'cancelled'
  destination: ExportDestination
}

export type ExportState = {
  job: ExportJob | null
  /** Converts unless the last export has this format, then opens the system dialog. */
  exportTake(
    take: Take,
    format: AudioFormat,
    destination: ExportDestination
  ): Promise<void>
  cancelExport(): void
  /** Cancels the job and removes its file. */
  closeExport(): Promise<void>
  sweepExports(): Promise<void>
}

type ConvertedExport = {
  exportId: string
  takeId: string
  format: AudioFormat
  file: SharedFile
}

export function isJobActive(job: ExportJob | null): boolean {
  return job !== null && ['queued', 'running', 'delivering'].includes(job.state)
}

export function createExportStore(
  dependencies: FeatureDependencies,
  takes: TakesStore
): StoreApi<ExportState> {
  const { services, t, toasts } = dependencies
  /** Exports being written or delivered, which can outlast their screen. */
  const busyExportIds = new Set<string>()
  let lastExport: ConvertedExport | null = null
  let abortController: AbortController | null = null

  async function deliverFile(
    exportId: string,
    file: SharedFile,
    destination: ExportDestination
  ): Promise<'done' | 'cancelled'> {
    const { fileSharing } = services
    if (destination === 'share') {
      if (fileSharing.resolvesBeforeReceiverReads)
        await markExportShared(services, exportId)
      await fileSharing.shareFile(file)
      return 'done'
    }
    if ((await fileSharing.saveFile(file)) === 'cancelled') return 'cancelled'
    toasts
      .getState()
      .showToast({ message: t('library.export.saved'), icon: 'check' })
    return 'done'
  }

  function reportFailure(error: unknown): 'failed' | 'cancelled' {
    if (hasErrorCode(error, 'cancelled')) return 'cancelled'
    const message = t('library.export.failed', {
      cause: describeError(t, error),
    })
    toasts.getState().showToast({ message, icon: 'triangle-alert' })
    return 'failed'
  }

  return createStore<ExportState>()((set, get) => {
    function startJob(
      take: Take,
      format: AudioFormat,
      destination: ExportDestination
    ) {
      const {
        container: targetContainer,
        sampleRateHz,
        bitDepth,
        bitrateKbps,
      } = format
      set({
        job: {
          recordingId: take.id,
          targetContainer,
          sampleRateHz,
          bitDepth,
          bitrateKbps,
          progress: 0,
          state: 'queued',
          destination,
        },
      })
      const controller = new AbortController()
      abortController = controller
      return {
        signal: controller.signal,
        updateJob(changes: Partial<ExportJob>): void {
          const { job } = get()
          if (job && abortController === controller)
            set({ job: { ...job, ...changes } })
        },
      }
    }

    return {
      job: null,

      async exportTake(take, format, destination) {
        if (isJobActive(get().job)) return
        const { signal, updateJob } = startJob(take, format, destination)
        if (
          lastExport?.takeId !== take.id ||
          !shallow(lastExport.format, format)
        )
          lastExport = null
        const exportId = lastExport?.exportId ?? uuid.v4()
        busyExportIds.add(exportId)
        try {
          if (!lastExport) {
            await get().sweepExports()
            updateJob({ state: 'running' })
            const file = await writeExportFile(dependencies, {
              exportId,
              take,
              sourcePath: takes.getState().getAudioPath(take),
              format: await services.audioEngine.resolveFormat(format),
              signal,
              onProgress: (progress) => updateJob({ progress }),
            })
            lastExport = { exportId, takeId: take.id, format, file }
          }
          updateJob({ state: 'delivering', progress: 1 })
          updateJob({
            state: await deliverFile(exportId, lastExport.file, destination),
          })
        } catch (error) {
          // The system may have cleared the cache, so a retry converts again.
          lastExport = null
          updateJob({ state: reportFailure(error) })
        }
        busyExportIds.delete(exportId)
        await get().sweepExports()
      },

      cancelExport: () => abortController?.abort(),

      closeExport() {
        get().cancelExport()
        lastExport = null
        set({ job: null })
        return get().sweepExports()
      },

      async sweepExports() {
        try {
          await removeUnusedExports(
            services,
            (exportId) =>
              busyExportIds.has(exportId) || exportId === lastExport?.exportId
          )
        } catch {
          // The next sweep retries, and the system clears the cache when it needs the space.
        }
      },
    }
  })
}
