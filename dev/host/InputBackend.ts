import type { InputRequest } from '@/services/AudioEngine'
import type { InputRoute } from '@/types/inputRoute'

// These types mirror modules/audio-engine/cpp/capture/InputBackend.h, which documents them.

export type InterruptionReason = 'call' | 'alarm' | 'silenced' | 'system'

export type BufferFormat = { channels: number; sampleRateHz: number }

export interface InputSink {
  pushInterleaved(samples: Float32Array, format: BufferFormat): void
  /** `samples` holds each channel's frames in turn. */
  pushPlanar(samples: Float32Array, format: BufferFormat): void
  reportRoute(route: InputRoute): void
  reportRouteUnconfirmed(): void
  reportInterruption(reason: InterruptionReason): void
  reportStreamStopped(cause: string): void
  reportDroppedFrames(frameCount: number): void
}

export interface InputStream {
  setTakeActive(isActive: boolean): void
  close(): void
}

export interface InputBackend {
  /**
   * Calls sink.reportRoute before returning. The core receives an EngineError with the code
   * "denied" as that, and any other error as "inputUnavailable".
   */
  openStream(
    request: InputRequest,
    sink: InputSink
  ): InputStream | Promise<InputStream>
  isPortConnected(portId: string): boolean
}
