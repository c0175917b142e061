import { appendFileSync, existsSync, writeFileSync } from 'node:fs'
import type {
  AudioEngine,
  ConversionRequest,
  InputRequest,
  TakeRequest,
} from '@/services/AudioEngine'
import { EngineError } from '@/services/EngineError'
import type { FileTags } from '@/types/audioFile'
import type { AudioFormat } from '@/types/audioFormat'
import type {
  ChannelLevel,
  EngineEvent,
  TakeSnapshot,
} from '@/types/engineEvent'
import type { PermissionStatus } from '@/types/permission'
import { createEmitter } from '../../../dev/common/createEmitter'
import { createScriptedRoute, SCRIPTED_PORTS } from './scriptedInputs'
import { encodeToneWav, probeToneWav, TONE_AMPLITUDE } from './scriptedWav'

/**
 * An AudioEngine without the core or a clock. Levels, frames and route changes occur only when a
 * test asks for them, and every file is a WAV of a 1 kHz tone.
 */
export class ScriptedAudioEngine implements AudioEngine {
  permission: PermissionStatus = 'granted'
  grantsUnprocessed = true
  freeBytes = 10e9
  readonly openStreams = new Map<number, InputRequest>()
  private readonly events = createEmitter<EngineEvent>()
  private nextStreamId = 1
  private take: { request: TakeRequest; snapshot: TakeSnapshot } | null = null

  emitLevels(streamId: number, channels: ChannelLevel[]): void {
    const { portId } = this.openStreams.get(streamId)
    this.events.emit({ type: 'levels', streamId, portId, channels })
  }

  emitRouteChange(streamId: number, portId: string): void {
    this.openStreams.set(streamId, {
      ...this.openStreams.get(streamId),
      portId,
    })
    const route = this.getRoute(streamId)
    this.events.emit({ type: 'routeChanged', streamId, route })
    if (this.take?.request.streamId === streamId)
      this.appendJournalEntry({ type: 'segment', route, gapMs: 0 })
  }

  /** Extends the active take and its file. */
  recordFrames(frameCount: number): void {
    const { request, snapshot } = this.getTake()
    snapshot.frameCount += frameCount
    const bytes = encodeToneWav({ ...snapshot, tags: request.tags })
    writeFileSync(request.audioPath, bytes)
    snapshot.fileSizeBytes = bytes.length
    if (frameCount > 0)
      this.events.emit({
        ...snapshot,
        type: 'takeProgress',
        peak: TONE_AMPLITUDE,
      })
  }

  getMicrophonePermission = async () => this.permission

  async requestMicrophonePermission() {
    if (this.permission === 'undetermined') this.permission = 'granted'
    return this.permission
  }

  async listInputs() {
    if (this.permission !== 'granted')
      throw new EngineError(
        'denied',
        `microphone permission is ${this.permission}`
      )
    return { ports: SCRIPTED_PORTS, maxOpenStreams: SCRIPTED_PORTS.length }
  }

  async openInput(request: InputRequest) {
    const route = createScriptedRoute(request, this.grantsUnprocessed)
    const streamId = this.nextStreamId++
    this.openStreams.set(streamId, request)
    return { streamId, route }
  }

  async closeInput(streamId: number) {
    if (streamId !== this.take?.request.streamId)
      this.openStreams.delete(streamId)
  }

  async closeAllInputs() {
    for (const streamId of [...this.openStreams.keys()])
      await this.closeInput(streamId)
  }

  compareStreams = async () => 'distinct' as const
  setLiveUpdatesEnabled = async () => {}

  async resolveFormat(format: AudioFormat): Promise<AudioFormat> {
    return {
      ...format,
      container: 'wav',
      bitDepth: format.bitDepth ?? 16,
      bitrateKbps: null,
    }
  }

  async startTake(request: TakeRequest) {
    const { streamId, audioPath, tags } = request
    const format = await this.resolveFormat(request.format)
    if (this.take)
      throw new EngineError('invalidState', 'a take is already active')
    if (this.freeBytes < 50e6)
      throw new EngineError('storageFull', `${this.freeBytes} bytes are free`)
    if (existsSync(audioPath))
      throw new EngineError('fileExists', `"${audioPath}" already exists`)
    const statistics = {
      highestPeak: TONE_AMPLITUDE,
      clipCount: 0,
      hasIdenticalChannels: format.channels === 2,
      deadChannel: null,
      has16BitSamplesIn24: false,
    }
    this.take = {
      request,
      snapshot: {
        takeId: tags.takeId,
        state: 'recording',
        frameCount: 0,
        fileSizeBytes: 0,
        statistics,
        streamId,
        format,
        journal: [],
      },
    }
    this.recordFrames(0)
    return this.changeState('recording', {
      type: 'segment',
      route: this.getRoute(streamId),
      gapMs: 0,
    })
  }

  pauseTake = async () => this.changeState('paused', { type: 'paused' })
  resumeTake = async () =>
    this.changeState('recording', { type: 'resumed', pauseDurationMs: 0 })

  async stopTake() {
    const snapshot = this.changeState('stopped', {
      type: 'stopped',
      reason: 'user',
    })
    this.take = null
    this.openStreams.delete(snapshot.streamId)
    return snapshot
  }

  getActiveTake = async () => structuredClone(this.take?.snapshot ?? null)
  getFreeBytes = async () => this.freeBytes
  probeFile = async (path: string) => probeToneWav(path)
  recoverAudioFile = async (path: string) => probeToneWav(path)
  readPeaks = async () => [TONE_AMPLITUDE]
  cancelConversion = async () => {}

  async writeTags(path: string, tags: FileTags) {
    writeFileSync(path, encodeToneWav({ ...probeToneWav(path), tags }))
  }

  async convertFile({
    destinationPath,
    format,
    fromFrame,
    toFrame,
    tags,
  }: ConversionRequest) {
    const bytes = encodeToneWav({
      format: await this.resolveFormat(format),
      frameCount: toFrame - fromFrame,
      tags,
    })
    writeFileSync(destinationPath, bytes, { flag: 'wx' })
    return probeToneWav(destinationPath)
  }

  addEventListener(listener: (event: EngineEvent) => void) {
    return this.events.addListener(listener).remove
  }

  private getTake() {
    if (!this.take) throw new EngineError('invalidState', 'no take is active')
    return this.take
  }

  private getRoute(streamId: number) {
    return createScriptedRoute(
      this.openStreams.get(streamId),
      this.grantsUnprocessed
    )
  }

  private changeState(state: TakeSnapshot['state'], entryFields): TakeSnapshot {
    const { snapshot } = this.getTake()
    snapshot.state = state
    this.appendJournalEntry(entryFields)
    return structuredClone(snapshot)
  }

  private appendJournalEntry(entryFields): void {
    const { request, snapshot } = this.getTake()
    const entry = { ...entryFields, frame: snapshot.frameCount }
    const index = snapshot.journal.push(entry) - 1
    appendFileSync(request.journalPath, `${JSON.stringify(entry)}\n`)
    this.events.emit({
      type: 'journalEntry',
      takeId: snapshot.takeId,
      index,
      entry,
    })
  }
}
