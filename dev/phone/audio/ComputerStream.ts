import type { InputRequest } from '@/services/AudioEngine'
import type { ChannelCount } from '@/types/audioFormat'
import type { CaptureSettings } from '../../common/computerMicrophone'
import type { InputSink, InterruptionReason } from '../../host/InputBackend'
import type { Microphone } from '../models/Microphone'
import type { PhoneModel } from '../models/PhoneModel'

export type CaptureListener = {
  /** Interleaved, in the format of the capture's settings. */
  onSamples(samples: Float32Array): void
  onEnd(): void
}

/** One of the computer's real microphones, open in the browser. */
export interface ComputerCapture {
  settings: CaptureSettings
  setListener(listener: CaptureListener): void
  close(): void
}

export type ComputerInput = {
  mic: Microphone
  openCapture(channels: ChannelCount): Promise<ComputerCapture>
}

/** Passes a real microphone's samples to the core unchanged. */
export class ComputerStream {
  private isDelivering = true

  constructor(
    readonly mic: Microphone,
    request: InputRequest,
    private readonly sink: InputSink,
    model: PhoneModel,
    private readonly capture: ComputerCapture
  ) {
    const { settings } = capture
    sink.reportRoute({
      ...model.describeRoute(mic, request),
      ...settings,
      hardwareSampleRateHz: settings.sampleRateHz,
      hardwareChannels: settings.channels,
    })
    capture.setListener({
      onSamples: (samples) => {
        if (this.isDelivering) sink.pushInterleaved(samples, settings)
      },
      onEnd: () => this.fail('the browser ended the capture'),
    })
  }

  interrupt(reason: InterruptionReason): void {
    this.isDelivering = false
    this.sink.reportInterruption(reason)
  }

  fail(cause: string): void {
    this.isDelivering = false
    this.sink.reportStreamStopped(cause)
  }

  close(): void {
    this.capture.close()
  }
}
