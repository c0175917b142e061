import type {
  AudioPlayer,
  PlaybackEvent,
  PlaybackSource,
} from '@/services/AudioPlayer'

/** Plays nothing. It exposes the open playback, and a test emits that playback's events. */
export class ScriptedAudioPlayer implements AudioPlayer {
  current: {
    path: string
    isPlaying: boolean
    positionMs: number
    emitEvent(event: PlaybackEvent): void
  } | null = null

  async openPlayback(
    { path }: PlaybackSource,
    emitEvent: (event: PlaybackEvent) => void
  ) {
    if (this.current)
      throw new Error(`the playback of "${this.current.path}" is still open`)
    const state = { path, isPlaying: false, positionMs: 0, emitEvent }
    this.current = state
    return {
      play: async () => {
        state.isPlaying = true
      },
      pause: () => {
        state.isPlaying = false
      },
      seekTo: (positionMs: number) => {
        state.positionMs = positionMs
      },
      close: async () => {
        this.current = null
      },
    }
  }
}
