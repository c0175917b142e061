import type { PlaybackEvent } from '@/services/AudioPlayer'
import type { AudioFileInfo } from '@/types/audioFile'
import { clampNumber } from '@/utils/clampNumber'
import { convertMsToFrames } from '@/utils/frameTime'

const POSITION_INTERVAL_MS = 250
const CHUNK_SECONDS = 1
const READ_AHEAD_SECONDS = 3
const START_DELAY_SECONDS = 0.02

/** Resolves with interleaved samples. */
type DecodeFrames = (
  fromFrame: number,
  frameCount: number
) => Promise<Float32Array>

/** The audio queued between one play and the next pause or seek. */
type Queue = {
  output: GainNode
  nextFrame: number
  /** The context time at which the queued audio ends. */
  endTime: number
  isDecoding: boolean
  interval: ReturnType<typeof setInterval>
}

/** Plays a file through Web Audio a chunk at a time, so that its length does not matter. */
export class StreamedPlayback {
  private context: AudioContext | null = null
  private queue: Queue | null = null
  private startFrame = 0

  constructor(
    private readonly file: AudioFileInfo,
    private readonly decodeFrames: DecodeFrames,
    private readonly listener: (event: PlaybackEvent) => void
  ) {}

  play(): void {
    if (this.queue) return
    const context = this.getContext()
    const queue: Queue = {
      output: new GainNode(context),
      nextFrame: this.startFrame,
      endTime: 0,
      isDecoding: false,
      interval: setInterval(() => {
        this.reportPosition(queue)
        void this.fillQueue(queue)
      }, POSITION_INTERVAL_MS),
    }
    queue.output.connect(context.destination)
    this.queue = queue
    if (this.startFrame < this.file.frameCount) void this.fillQueue(queue)
    else this.endQueue(queue, 'ended')
  }

  pause(): void {
    if (!this.queue) return
    this.startFrame = this.getCurrentFrame(this.queue)
    clearInterval(this.queue.interval)
    this.queue.output.disconnect()
    this.queue = null
  }

  seekTo(positionMs: number): void {
    const wasPlaying = this.queue !== null
    this.pause()
    const frame = convertMsToFrames(positionMs, this.sampleRateHz)
    this.startFrame = clampNumber(frame, 0, this.file.frameCount)
    if (wasPlaying) this.play()
  }

  interrupt(): void {
    if (this.queue) this.endQueue(this.queue, 'interrupted')
  }

  async close(): Promise<void> {
    this.pause()
    const { context } = this
    this.context = null
    await context?.close()
  }

  private get sampleRateHz(): number {
    return this.file.format.sampleRateHz
  }

  /** Created on the first play, because a browser starts audio only after a user gesture. */
  private getContext(): AudioContext {
    this.context ??= new AudioContext({ sampleRate: this.sampleRateHz })
    return this.context
  }

  private getQueuedSeconds(queue: Queue): number {
    return Math.max(0, queue.endTime - this.getContext().currentTime)
  }

  private getCurrentFrame(queue: Queue): number {
    const queuedFrames = this.getQueuedSeconds(queue) * this.sampleRateHz
    return Math.max(this.startFrame, Math.round(queue.nextFrame - queuedFrames))
  }

  private reportPosition(queue: Queue): void {
    const positionMs = (this.getCurrentFrame(queue) * 1000) / this.sampleRateHz
    this.listener({ type: 'position', positionMs })
  }

  private endQueue(queue: Queue, type: 'ended' | 'interrupted'): void {
    if (this.queue !== queue) return
    this.pause()
    this.listener({ type })
  }

  private async fillQueue(queue: Queue): Promise<void> {
    const isFull = this.getQueuedSeconds(queue) >= READ_AHEAD_SECONDS
    const isAtEnd = queue.nextFrame >= this.file.frameCount
    if (queue.isDecoding || isFull || isAtEnd) return
    queue.isDecoding = true
    try {
      const frameCount = CHUNK_SECONDS * this.sampleRateHz
      const samples = await this.decodeFrames(queue.nextFrame, frameCount)
      if (this.queue === queue) this.enqueueChunk(queue, samples)
    } catch {
      // The file is damaged at this frame.
      this.endQueue(queue, 'interrupted')
    }
    queue.isDecoding = false
  }

  private enqueueChunk(queue: Queue, samples: Float32Array): void {
    const context = this.getContext()
    const buffer = this.createAudioBuffer(samples)
    const source = new AudioBufferSourceNode(context, { buffer })
    const earliestTime = context.currentTime + START_DELAY_SECONDS
    const startTime = Math.max(queue.endTime, earliestTime)
    source.connect(queue.output)
    source.start(startTime)
    queue.endTime = startTime + buffer.duration
    queue.nextFrame += buffer.length
    if (queue.nextFrame >= this.file.frameCount) {
      source.onended = () => this.endQueue(queue, 'ended')
    }
  }

  private createAudioBuffer(samples: Float32Array): AudioBuffer {
    const { channels } = this.file.format
    const buffer = new AudioBuffer({
      length: samples.length / channels,
      numberOfChannels: channels,
      sampleRate: this.sampleRateHz,
    })
    for (let channel = 0; channel < channels; channel++) {
      const plane = buffer.getChannelData(channel)
      for (let frameIndex = 0; frameIndex < plane.length; frameIndex++) {
        plane[frameIndex] = samples[frameIndex * channels + channel] ?? 0
      }
    }
    return buffer
  }
}
