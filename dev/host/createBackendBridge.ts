import type { InputRequest } from '@/services/AudioEngine'
import { hasErrorCode } from '@/services/EngineError'
import { getErrorMessage } from '../common/getErrorMessage'
import type {
  BufferFormat,
  InputBackend,
  InputSink,
  InputStream,
} from './InputBackend'

export type BackendCall =
  | { type: 'openStream'; sinkId: number; request: InputRequest }
  | { type: 'closeStream'; sinkId: number }
  | { type: 'setTakeActive'; sinkId: number; isActive: boolean }
  | { type: 'isPortConnected'; portId: string }

type SendMessage = (header: object, payload?: Uint8Array) => void

function createRemoteSink(sinkId: number, sendMessage: SendMessage): InputSink {
  function callSink(method: string, parameters = {}, payload?: Uint8Array) {
    sendMessage({ type: 'sinkCall', sinkId, method, ...parameters }, payload)
  }

  function pushBuffer(
    { buffer, byteOffset, byteLength }: Float32Array,
    { channels, sampleRateHz }: BufferFormat,
    isPlanar: boolean
  ) {
    const payload = new Uint8Array(buffer, byteOffset, byteLength)
    callSink('pushBuffer', { channels, sampleRateHz, isPlanar }, payload)
  }

  return {
    pushInterleaved: (samples, format) => pushBuffer(samples, format, false),
    pushPlanar: (samples, format) => pushBuffer(samples, format, true),
    reportRoute: (route) => callSink('reportRoute', { route }),
    reportRouteUnconfirmed: () => callSink('reportRouteUnconfirmed'),
    reportInterruption: (reason) => callSink('reportInterruption', { reason }),
    reportStreamStopped: (cause) => callSink('reportStreamStopped', { cause }),
    reportDroppedFrames: (frameCount) =>
      callSink('reportDroppedFrames', { frameCount }),
  }
}

/** Returns the handler that applies the host's backend calls to `backend` and replies to them. */
export function createBackendBridge(
  backend: InputBackend,
  sendMessage: SendMessage
) {
  const streams = new Map<number, InputStream>()

  function sendReply(result: unknown) {
    sendMessage({ type: 'backendReply', result })
  }

  async function openStream(sinkId: number, request: InputRequest) {
    try {
      const sink = createRemoteSink(sinkId, sendMessage)
      streams.set(sinkId, await backend.openStream(request, sink))
      sendReply(null)
    } catch (error) {
      sendReply({
        isDenied: hasErrorCode(error, 'denied'),
        message: getErrorMessage(error),
      })
    }
  }

  return (call: BackendCall): void => {
    switch (call.type) {
      case 'openStream':
        void openStream(call.sinkId, call.request)
        break
      case 'closeStream':
        streams.get(call.sinkId)?.close()
        streams.delete(call.sinkId)
        break
      case 'setTakeActive':
        streams.get(call.sinkId)?.setTakeActive(call.isActive)
        break
      case 'isPortConnected':
        sendReply(backend.isPortConnected(call.portId))
        break
    }
  }
}
