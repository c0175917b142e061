import { createStore } from 'zustand/vanilla'
import { EngineError } from '@/services/EngineError'
import { createEmitter } from '../common/createEmitter'
import { PendingRequests } from '../common/PendingRequests'
import { createPhoneStore } from '../common/PhoneState'
import {
  PAGE_SOCKET_PATH,
  REPLACED_CLOSE_CODE,
  REQUEST_ID_BYTE_COUNT,
  type CaptureRequest,
  type PageMessage,
  type PhoneMessage,
} from '../common/protocol'
import type { PhoneConnection, SystemEvent } from '../common/SystemCalls'

export type SocketStatus = 'open' | 'replaced' | 'closed'

/** The page's connection to the simulated phone. */
export class PhoneSocket {
  readonly store = createPhoneStore()
  readonly statusStore = createStore<SocketStatus>(() => 'open')
  readonly captureRequests = createEmitter<CaptureRequest>()
  private readonly events = createEmitter<SystemEvent>()
  private readonly requests = new PendingRequests<unknown>()
  private readonly socket = new WebSocket(
    `ws://${location.host}${PAGE_SOCKET_PATH}`
  )

  /** Resolves once `store` holds the phone's state. */
  readonly connected = new Promise((resolve) => this.store.subscribe(resolve))

  readonly connection: PhoneConnection = {
    store: this.store,
    callSystem: this.callSystem.bind(this) as PhoneConnection['callSystem'],
    addEventListener: this.events.addListener,
  }

  constructor() {
    this.socket.binaryType = 'arraybuffer'
    this.socket.onmessage = ({ data }) => {
      if (data instanceof ArrayBuffer) this.handleBinaryReply(data)
      else this.handleMessage(JSON.parse(data))
    }
    this.socket.onclose = ({ code }) =>
      this.statusStore.setState(
        code === REPLACED_CLOSE_CODE ? 'replaced' : 'closed'
      )
  }

  /** `samples` is sent first, as a binary message. Has no effect once the socket has closed. */
  sendMessage(message: PageMessage, samples?: Float32Array<ArrayBuffer>): void {
    if (this.socket.readyState !== WebSocket.OPEN) return
    if (samples) this.socket.send(samples)
    this.socket.send(JSON.stringify(message))
  }

  private callSystem(name: string, ...parameters: unknown[]) {
    return this.requests.start((requestId) =>
      this.sendMessage({ type: 'systemCall', requestId, name, parameters })
    )
  }

  private handleBinaryReply(data: ArrayBuffer): void {
    const requestId = new DataView(data).getUint32(0, true)
    const bytes = new Uint8Array(data.slice(REQUEST_ID_BYTE_COUNT))
    this.requests.resolve(requestId, bytes)
  }

  private handleMessage(message: PhoneMessage): void {
    switch (message.type) {
      case 'state':
        return this.store.setState(message.state)
      case 'event':
        return this.events.emit(message.event)
      case 'openCapture':
        return this.captureRequests.emit(message.request)
      case 'reply':
        return this.requests.resolve(message.requestId, message.result)
      case 'error':
        return this.requests.reject(
          message.requestId,
          new EngineError(message.code, message.cause)
        )
    }
  }
}
