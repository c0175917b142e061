import type { PlaybackSource } from '@/services/AudioPlayer'

type OutputRequest = PlaybackSource & {
  onPosition(positionMs: number): void
  onEnded(): void
}

/** One streamed file and the output that it plays on. */
export interface AudioOutput {
  loadFile(request: OutputRequest): Promise<void>
  play(): void
  seekTo(positionMs: number): void
  /** Releases the file and the output. Also follows a loadFile that rejected. */
  unloadFile(): Promise<void>
}
