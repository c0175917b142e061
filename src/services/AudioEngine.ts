import type { AudioFileInfo, FileTags } from '@/types/audioFile'
import type { AudioFormat, ChannelCount } from '@/types/audioFormat'
import type { EngineEvent, TakeSnapshot } from '@/types/engineEvent'
import type { InputPort, InputRoute } from '@/types/inputRoute'
import type { PermissionStatus } from '@/types/permission'

/** Mirrors the core's kMinFreeBytes: a take stops, and refuses to start, below this. */
export const MIN_FREE_BYTES = 50_000_000

export type InputList = {
  ports: InputPort[]
  /** How many streams may be open at once: 1 on iOS, 2 on Android. */
  maxOpenStreams: number
}

/** Every field is a preference. The route reports what the system granted. */
export type InputRequest = {
  portId: string
  sampleRateHz: number
  channels: ChannelCount
  unprocessed: boolean
}

export type OpenStream = { streamId: number; route: InputRoute }

/** "inconclusive" means that a stream was silent or delivered too little audio. */
type StreamComparison = 'distinct' | 'identical' | 'inconclusive'

export type TakeRequest = {
  streamId: number
  audioPath: string
  journalPath: string
  format: AudioFormat
  /** The channel that a mono file keeps from a two-channel stream. */
  monoSourceChannel: 'left' | 'right'
  /** `tags.takeId` identifies the take in snapshots and events. */
  tags: FileTags
}

export type ConversionRequest = {
  jobId: string
  sourcePath: string
  /** Must not exist. Removed on failure and on cancellation. */
  destinationPath: string
  format: AudioFormat
  fromFrame: number
  /** Exclusive. */
  toFrame: number
  tags: FileTags
}

/** Reports facts and moves samples; the features make the decisions. Paths are absolute. */
export interface AudioEngine {
  getMicrophonePermission(): Promise<PermissionStatus>
  requestMicrophonePermission(): Promise<PermissionStatus>
  /** Rejects with "denied" unless the permission is granted. */
  listInputs(): Promise<InputList>

  /** Resolves once the route is read back. The stream id survives route changes and reopening. */
  openInput(request: InputRequest): Promise<OpenStream>
  /** Has no effect on a closed stream or on the stream of the active take. */
  closeInput(streamId: number): Promise<void>
  /** Closes every stream except the active take's, such as those of an earlier runtime. */
  closeAllInputs(): Promise<void>
  /** Compares about 300 ms of both streams at small offsets. */
  compareStreams(
    firstStreamId: number,
    secondStreamId: number
  ): Promise<StreamComparison>
  /** Suspends "levels" and "takeProgress" events to save battery. They start enabled. */
  setLiveUpdatesEnabled(isEnabled: boolean): Promise<void>

  /** Lowers an AAC bitrate to the highest listed one that the encoder grants. */
  resolveFormat(format: AudioFormat): Promise<AudioFormat>
  /**
   * Records an open stream, which the take then owns and closes at its end. Rejects with
   * "storageFull" below MIN_FREE_BYTES. A failed start leaves no file and the stream open.
   */
  startTake(request: TakeRequest): Promise<TakeSnapshot>
  pauseTake(): Promise<TakeSnapshot>
  /** Reopens the input after an interruption; the take stays interrupted if that rejects. */
  resumeTake(): Promise<TakeSnapshot>
  /** Drains the ring and finalizes the file. Also releases a take that stopped by itself. */
  stopTake(): Promise<TakeSnapshot>
  /** A take that stopped by itself is returned, as "stopped", until stopTake releases it. */
  getActiveTake(): Promise<TakeSnapshot | null>
  getFreeBytes(directory: string): Promise<number>

  probeFile(path: string): Promise<AudioFileInfo>
  /** Up to 1,024 amplitudes from 0 to 1, evenly spread over the file. */
  readPeaks(path: string): Promise<number[]>
  /** Finalizes a killed take in place. Idempotent. Rejects with "fileInUse" for the active take. */
  recoverAudioFile(path: string): Promise<AudioFileInfo>
  /** Never moves audio, and leaves a file from another program unchanged. */
  writeTags(path: string, tags: FileTags): Promise<void>
  /** Rejects with "cancelled" after cancelConversion. */
  convertFile(request: ConversionRequest): Promise<AudioFileInfo>
  cancelConversion(jobId: string): Promise<void>

  /** Returns the function that removes the listener. */
  addEventListener(listener: (event: EngineEvent) => void): () => void
}
