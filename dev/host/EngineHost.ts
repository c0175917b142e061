import { spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { EngineError } from '@/services/EngineError'
import type { Spec as CoreModule } from '../../modules/audio-engine/src/NativeAudioCore'
import { ENGINE_DIRECTORY } from '../../scripts/engineDirectory'
import { createEmitter } from '../common/createEmitter'
import { PendingRequests } from '../common/PendingRequests'
import { createBackendBridge, type BackendCall } from './createBackendBridge'
import type { InputBackend } from './InputBackend'
import { createMessageParser, encodeMessage } from './messageFraming'

export type StorageFaults = {
  /** Replaces the real free space, and decreases as files grow. */
  freeBytes?: number | null
  /** "storageFull" fails the writes that grow a file; "ioFailed" fails every write and sync. */
  writeError?: 'storageFull' | 'ioFailed' | null
  /** Blocks every write and sync until it is cleared. */
  isStalled?: boolean
}

export type FrameRange = { fromFrame: number; frameCount: number }

type HostMessage =
  | BackendCall
  | { type: 'event' }
  | { type: 'reply' | 'decodeFailed'; requestId: number }

function spawnHostProcess() {
  const executablePath = join(ENGINE_DIRECTORY, 'engine-host')
  if (!existsSync(executablePath)) {
    throw new Error(`${executablePath} is missing: run npm run build:engine`)
  }
  return spawn(executablePath, { stdio: ['pipe', 'pipe', 'inherit'] })
}

/** One engine-host process: the shipped C++ core, capturing from `backend`. */
export class EngineHost {
  private readonly child = spawnHostProcess()
  private readonly requests = new PendingRequests<Buffer>()
  private readonly events = createEmitter<string>()
  private readonly handleBackendCall: (call: BackendCall) => void

  readonly processId = this.child.pid ?? null

  /** Resolves with the signal or exit code once the process has exited. */
  readonly exited: Promise<string>

  /** Stands in for the core's TurboModule in createNativeClient. */
  readonly core: CoreModule = {
    executeCommand: async (command, parameters) =>
      String(await this.sendRequest('executeCommand', { command, parameters })),
    onEvent: this.events.addListener,
  }

  constructor(backend: InputBackend) {
    this.handleBackendCall = createBackendBridge(backend, (header, payload) =>
      this.sendMessage(header, payload)
    )
    this.child.stdout.on(
      'data',
      createMessageParser<HostMessage>((message, payload) =>
        this.handleMessage(message, payload)
      )
    )
    // A write fails only when the process has exited, which the "exit" listener reports.
    this.child.stdin.on('error', () => {})
    this.exited = new Promise((resolveExit) => {
      this.child.on('exit', (exitCode, signal) => {
        const status = signal ?? `code ${exitCode}`
        this.requests.close(new Error(`engine-host exited with ${status}`))
        resolveExit(status)
      })
    })
  }

  /** Replaces all earlier faults. Applies before any later buffer or command. */
  setStorageFaults({ freeBytes, writeError, isStalled }: StorageFaults): void {
    this.sendMessage({
      type: 'setStorageFaults',
      freeBytes: freeBytes ?? null,
      isFull: writeError === 'storageFull',
      isFailing: writeError === 'ioFailed',
      isStalled: isStalled ?? false,
    })
  }

  /** How many bytes of the file a power loss would keep. */
  async getSyncedSize(path: string): Promise<number> {
    return Number(String(await this.sendRequest('getSyncedSize', { path })))
  }

  /** Resolves once the core's sinks have received every buffer and report sent so far. */
  async flushMessages(): Promise<void> {
    await this.sendRequest('flushMessages', {})
  }

  /** Opens the file that decodeFrames reads, in place of any earlier one. */
  async openDecoder(path: string): Promise<void> {
    await this.sendRequest('decoderCall', { method: 'open', path })
  }

  async closeDecoder(): Promise<void> {
    await this.sendRequest('decoderCall', { method: 'close' })
  }

  /** Resolves with interleaved float32 samples, fewer than requested at the end of the file. */
  decodeFrames(range: FrameRange): Promise<Buffer> {
    return this.sendRequest('decoderCall', { ...range, method: 'decodeFrames' })
  }

  /** Sends SIGKILL and waits for the exit. Pending and later requests reject. */
  async kill(): Promise<void> {
    this.child.kill('SIGKILL')
    this.child.stdout.destroy()
    await this.exited
  }

  private sendMessage(header: object, payload?: Uint8Array): void {
    this.child.stdin.write(encodeMessage(header, payload))
  }

  private sendRequest(type: string, parameters: object): Promise<Buffer> {
    return this.requests.start((requestId) =>
      this.sendMessage({ ...parameters, type, requestId })
    )
  }

  private handleMessage(message: HostMessage, payload: Buffer): void {
    switch (message.type) {
      case 'event':
        return this.events.emit(String(payload))
      case 'reply':
        return this.requests.resolve(message.requestId, payload)
      case 'decodeFailed':
        return this.requests.reject(
          message.requestId,
          new EngineError('invalidFile', String(payload))
        )
      default:
        return this.handleBackendCall(message)
    }
  }
}
