import type { WebSocket } from 'ws'
import type { ChannelCount } from '@/types/audioFormat'
import {
  captureSettingsSchema,
  type ComputerMicrophone,
} from '../common/computerMicrophone'
import { copyFloatSamples } from '../common/copyFloatSamples'
import { PendingRequests } from '../common/PendingRequests'
import type { CaptureRequest } from '../common/protocol'
import type {
  CaptureListener,
  ComputerCapture,
  ComputerInput,
} from '../phone/audio/ComputerStream'
import { listenToSocket } from './listenToSocket'

/** Long enough for the page to reload. */
const OPEN_TIMEOUT_MS = 10_000

/** Opens the computer's microphones through whichever page is connected. */
export class BrowserCaptures {
  private readonly captures = new PendingRequests<ComputerCapture>()
  private pendingRequest: CaptureRequest | null = null
  private sendRequest: ((request: CaptureRequest) => void) | null = null

  /** Sends requests to a new page, including one that the previous page left unanswered. */
  attachPage(sendRequest: (request: CaptureRequest) => void): void {
    this.sendRequest = sendRequest
    if (this.pendingRequest) sendRequest(this.pendingRequest)
  }

  createInput(microphone: ComputerMicrophone): ComputerInput {
    const { deviceId, label, maxChannels } = microphone
    return {
      mic: {
        id: deviceId,
        connectionId: deviceId,
        kind: 'usb',
        name: label,
        channels: maxChannels,
        // Unknown until the capture is open, when its settings replace this.
        sampleRateHz: 0,
      },
      openCapture: (channels) => this.openCapture(deviceId, channels),
    }
  }

  acceptSocket(captureId: number, socket: WebSocket): void {
    let listener: CaptureListener | undefined
    socket.on('close', () => listener?.onEnd())
    listenToSocket(socket, {
      onBinary: (bytes) => listener?.onSamples(copyFloatSamples(bytes)),
      onJson: (settings) => {
        if (this.pendingRequest?.captureId !== captureId) return socket.close()
        this.captures.resolve(captureId, {
          settings: captureSettingsSchema.parse(settings),
          setListener: (newListener) => (listener = newListener),
          close: () => socket.close(),
        })
      },
    })
  }

  rejectCapture(captureId: number, cause: string): void {
    this.captures.reject(captureId, new Error(cause))
  }

  /** The core opens one stream at a time, so one request at most is pending. */
  private async openCapture(deviceId: string, channels: ChannelCount) {
    let request: CaptureRequest | undefined
    try {
      return await this.captures.start((captureId) => {
        request = { captureId, deviceId, channels }
        this.pendingRequest = request
        this.sendRequest?.(request)
        const cause = `no capture of ${deviceId} within ${OPEN_TIMEOUT_MS} ms`
        setTimeout(
          () => this.rejectCapture(captureId, cause),
          OPEN_TIMEOUT_MS
        ).unref()
      })
    } finally {
      if (this.pendingRequest === request) this.pendingRequest = null
    }
  }
}
