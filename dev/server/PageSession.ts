import type { WebSocket } from 'ws'
import { EngineError } from '@/services/EngineError'
import { copyFloatSamples } from '../common/copyFloatSamples'
import { getErrorMessage } from '../common/getErrorMessage'
import {
  pageMessageSchema,
  REQUEST_ID_BYTE_COUNT,
  type PageMessage,
  type PhoneMessage,
} from '../common/protocol'
import type { SimulatedPhone } from '../phone/SimulatedPhone'
import type { BrowserCaptures } from './BrowserCaptures'
import { listenToSocket } from './listenToSocket'

type SystemCall = Extract<PageMessage, { type: 'systemCall' }>
type UntypedCall = (name: string, ...parameters: unknown[]) => Promise<unknown>

/** Connects one page load to the phone, and to the launch of the app that was current then. */
export class PageSession {
  private readonly callSystem: UntypedCall
  private uploadedSamples: Float32Array = new Float32Array()

  constructor(
    readonly socket: WebSocket,
    private readonly phone: SimulatedPhone,
    private readonly captures: BrowserCaptures
  ) {
    const { store, callSystem, addEventListener } = phone.connection
    this.callSystem = callSystem as UntypedCall

    this.sendMessage({ type: 'state', state: store.getState() })
    const unsubscribe = store.subscribe((state) =>
      this.sendMessage({ type: 'state', state })
    )
    const eventSubscription = addEventListener((event) =>
      this.sendMessage({ type: 'event', event })
    )
    captures.attachPage((request) =>
      this.sendMessage({ type: 'openCapture', request })
    )

    socket.on('close', () => {
      unsubscribe()
      eventSubscription.remove()
    })
    listenToSocket(socket, {
      onJson: (json) => this.handleMessage(pageMessageSchema.parse(json)),
      onBinary: (bytes) => (this.uploadedSamples = copyFloatSamples(bytes)),
    })
  }

  private sendMessage(message: PhoneMessage): void {
    this.socket.send(JSON.stringify(message))
  }

  private handleMessage(message: PageMessage): void | Promise<void> {
    switch (message.type) {
      case 'systemCall':
        return this.answerSystemCall(message)
      case 'updateWorld':
        return this.phone.updateWorld(message.changes)
      case 'dropFrames':
        return this.phone.dropFrames(message.durationMs)
      case 'fastForward':
        return this.phone.fastForward(message.durationMs)
      case 'forceClose':
        return this.phone.forceClose()
      case 'playClip':
        return this.phone.playClip(
          { ...message, samples: this.uploadedSamples },
          message.fileName
        )
      case 'setComputerMicrophones':
        return this.phone.setComputerInputs(
          message.microphones.map((mic) => this.captures.createInput(mic))
        )
      case 'captureFailed':
        return this.captures.rejectCapture(message.captureId, message.cause)
    }
  }

  private async answerSystemCall({ requestId, name, parameters }: SystemCall) {
    try {
      const result = await this.callSystem(name, ...parameters)
      if (result instanceof Uint8Array) this.sendBinaryReply(requestId, result)
      else this.sendMessage({ type: 'reply', requestId, result })
    } catch (error) {
      const code = error instanceof EngineError ? error.code : 'ioFailed'
      const cause = getErrorMessage(error)
      this.sendMessage({ type: 'error', requestId, code, cause })
    }
  }

  private sendBinaryReply(requestId: number, bytes: Uint8Array): void {
    const header = Buffer.alloc(REQUEST_ID_BYTE_COUNT)
    header.writeUInt32LE(requestId)
    this.socket.send(Buffer.concat([header, bytes]))
  }
}
