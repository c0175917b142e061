import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Playback, PlaybackEvent } from '@/services/AudioPlayer'
import { EngineError } from '@/services/EngineError'
import type { Take } from '@/types/take'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { describeError } from '../describeError'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { TakesStore } from '../takes/createTakesStore'

/** The playback of the focused screen, which closes it before another take can play. */
export type PlaybackState = {
  status: 'paused' | 'starting' | 'playing'
  positionMs: number
  /** Where playback stops. */
  endMs: number
  /** A failure is shown as a toast. */
  startPlayback(take: Take, startMs: number, endMs: number): Promise<void>
  pausePlayback(): void
  seekTo(positionMs: number): void
  /** Resolves once the file is released. */
  closePlayback(): Promise<void>
}

export type PlaybackStore = StoreApi<PlaybackState>

export function createPlaybackStore(
  { services, t, toasts }: FeatureDependencies,
  takes: TakesStore
): PlaybackStore {
  const enqueueTransition = createSerialQueue()
  let playback: Playback | null = null
  let playbackPath: string | null = null
  let endsBeforeFile = false
  let endTimer: ReturnType<typeof setTimeout> | undefined

  async function releasePlayback(): Promise<void> {
    const closingPlayback = playback
    playback = null
    await closingPlayback?.close()
  }

  return createStore<PlaybackState>()((set, get) => {
    function stopAtEnd(): void {
      get().pausePlayback()
      set({ positionMs: get().endMs })
    }

    /** The player has no stop time and reports only every 250 ms, so a timer ends a range. */
    function updatePosition(positionMs: number): void {
      set({ positionMs })
      clearTimeout(endTimer)
      if (endsBeforeFile && get().status === 'playing') {
        endTimer = setTimeout(stopAtEnd, Math.max(0, get().endMs - positionMs))
      }
    }

    function handleEvent(event: PlaybackEvent): void {
      if (get().status === 'paused') return
      if (event.type === 'position')
        updatePosition(Math.min(event.positionMs, get().endMs))
      else if (event.type === 'ended') stopAtEnd()
      else get().pausePlayback()
    }

    async function openAndPlay(take: Take): Promise<void> {
      if (await services.audioEngine.getActiveTake()) {
        throw new EngineError(
          'invalidState',
          'playback is disabled during a take'
        )
      }
      const path = takes.getState().getAudioPath(take)
      // A rename moves the file, and the player reopens it by path.
      if (path !== playbackPath) await releasePlayback()
      playbackPath = path
      const source = { path, sampleRateHz: take.sampleRateHz }
      playback ??= await services.audioPlayer.openPlayback(source, handleEvent)
      // The user may have paused or left meanwhile.
      if (get().status !== 'starting') return
      playback.seekTo(get().positionMs)
      await playback.play()
      if (get().status !== 'starting') return playback.pause()
      set({ status: 'playing' })
      updatePosition(get().positionMs)
    }

    return {
      status: 'paused',
      positionMs: 0,
      endMs: 0,

      async startPlayback(take, startMs, endMs) {
        endsBeforeFile = endMs < take.durationMs
        set({ status: 'starting', positionMs: startMs, endMs })
        try {
          await enqueueTransition(() => openAndPlay(take))
        } catch (error) {
          set({ status: 'paused' })
          const message = t('library.playback.failed', {
            cause: describeError(t, error),
          })
          toasts.getState().showToast({ message, icon: 'triangle-alert' })
        }
      },

      pausePlayback() {
        clearTimeout(endTimer)
        if (get().status === 'playing') playback?.pause()
        set({ status: 'paused' })
      },

      seekTo(positionMs) {
        if (get().status !== 'paused' && positionMs >= get().endMs)
          return stopAtEnd()
        playback?.seekTo(positionMs)
        updatePosition(positionMs)
      },

      closePlayback() {
        get().pausePlayback()
        set({ positionMs: 0 })
        return enqueueTransition(releasePlayback)
      },
    }
  })
}
