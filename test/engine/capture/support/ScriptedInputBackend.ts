import type { InputRequest } from '@/services/AudioEngine'
import type { InputRoute } from '@/types/inputRoute'
import type { InputBackend, InputSink } from '../../../../dev/host/InputBackend'

export const BOTTOM_ROUTE: InputRoute = {
  portId: 'bottom',
  portKind: 'builtIn',
  portName: 'Phone',
  portPosition: 'bottom',
  sampleRateHz: 48000,
  channels: 1,
  hardwareSampleRateHz: 48000,
  hardwareChannels: 1,
  systemMode: 'measurement',
  supportsUnprocessed: null,
  polarPattern: 'omnidirectional',
  gainControl: false,
  noiseSuppression: null,
  echoCancellation: null,
  otherEffects: null,
}

export const BACK_ROUTE: InputRoute = {
  ...BOTTOM_ROUTE,
  portId: 'back',
  portPosition: 'back',
}

export const USB_ROUTE: InputRoute = {
  ...BOTTOM_ROUTE,
  portId: 'usb',
  portKind: 'usb',
  portName: 'Interface',
  portPosition: null,
}

export const STEREO_ROUTE: InputRoute = { ...USB_ROUTE, channels: 2 }

export const EARBUDS_ROUTE: InputRoute = {
  ...USB_ROUTE,
  portId: 'earbuds',
  portKind: 'bluetooth',
  portName: 'Earbuds',
  sampleRateHz: 24000,
}

const BUFFER_FRAME_COUNT = 1021

export function createInputRequest(route: InputRoute): InputRequest {
  const { portId, sampleRateHz, channels } = route
  return { portId, sampleRateHz, channels, unprocessed: true }
}

export class ScriptedStream {
  isOpen = true
  readonly takeActiveCalls: boolean[] = []

  constructor(
    readonly sink: InputSink,
    private route: InputRoute
  ) {
    sink.reportRoute(route)
  }

  /** Splits `samples` into buffers that line up with no meter window or codec block. */
  pushSamples(samples: Float32Array) {
    const bufferLength = BUFFER_FRAME_COUNT * this.route.channels
    for (let start = 0; start < samples.length; start += bufferLength) {
      const buffer = samples.subarray(start, start + bufferLength)
      this.sink.pushInterleaved(buffer, this.route)
    }
  }

  pushConstant(value: number, durationMs: number) {
    const { sampleRateHz, channels } = this.route
    const sampleCount = (durationMs * sampleRateHz * channels) / 1000
    this.pushSamples(new Float32Array(sampleCount).fill(value))
  }

  changeRoute(route: InputRoute) {
    this.route = route
    this.sink.reportRoute(route)
  }

  setTakeActive(isActive: boolean) {
    this.takeActiveCalls.push(isActive)
  }

  close() {
    this.isOpen = false
  }
}

/** Delivers only what a test pushes. The first of `connectedRoutes` is the default port. */
export class ScriptedInputBackend implements InputBackend {
  readonly requests: InputRequest[] = []
  readonly streams: ScriptedStream[] = []
  /** Granted whichever port is requested. */
  forcedRoute?: InputRoute
  openError?: Error
  /** openStream blocks until this resolves. */
  openDelay?: Promise<unknown>

  constructor(private connectedRoutes: InputRoute[]) {}

  async openStream(request: InputRequest, sink: InputSink) {
    this.requests.push(request)
    await this.openDelay
    if (this.openError) throw this.openError
    const route = this.forcedRoute ?? this.findRoute(request.portId)
    if (!route) throw new Error(`port "${request.portId}" is not connected`)
    const stream = new ScriptedStream(sink, route)
    this.streams.push(stream)
    return stream
  }

  isPortConnected(portId: string) {
    return this.findRoute(portId) !== undefined
  }

  disconnectPort(portId: string) {
    this.connectedRoutes = this.connectedRoutes.filter(
      (route) => route.portId !== portId
    )
  }

  countOpenStreams() {
    return this.streams.filter((stream) => stream.isOpen).length
  }

  private findRoute(portId: string) {
    if (portId === '') return this.connectedRoutes[0]
    return this.connectedRoutes.findLast((route) => route.portId === portId)
  }
}
