export type PlaybackSource = { path: string; sampleRateHz: number }

export type PlaybackEvent =
  /** About every 250 ms while playing. */
  | { type: 'position'; positionMs: number }
  | { type: 'ended' }
  /** The system paused playback, for a call or an unplugged output. */
  | { type: 'interrupted' }

export interface Playback {
  play(): Promise<void>
  pause(): void
  seekTo(positionMs: number): void
  /** Releases the file and the audio output. */
  close(): Promise<void>
}

export interface AudioPlayer {
  /** Streams a file, paused at its start. The caller closes one playback before opening another. */
  openPlayback(
    source: PlaybackSource,
    listener: (event: PlaybackEvent) => void
  ): Promise<Playback>
}
