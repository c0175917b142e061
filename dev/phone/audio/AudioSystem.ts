import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import type { InputList, InputRequest } from '@/services/AudioEngine'
import { EngineError } from '@/services/EngineError'
import { createEmitter } from '../../common/createEmitter'
import type { PhoneStore } from '../../common/PhoneState'
import { isAppInForeground, type World } from '../../common/world'
import type {
  InputBackend,
  InputSink,
  InputStream,
} from '../../host/InputBackend'
import { listAccessories } from '../models/Microphone'
import type { PhoneModel } from '../models/PhoneModel'
import type { Room } from '../sound/Room'
import { BLOCK_DURATION_MS } from '../sound/SoundSource'
import { ComputerStream, type ComputerInput } from './ComputerStream'
import { InputRouter } from './InputRouter'
import { SimulatedStream } from './SimulatedStream'

type Stream = SimulatedStream | ComputerStream

function throwUnavailable(cause: string): never {
  throw new EngineError('inputUnavailable', cause)
}

/** The simulated phone's audio input, for one launch of the app. */
export class AudioSystem implements InputBackend {
  readonly inputChanges = createEmitter()
  private readonly streams = new Map<Stream, { isTakeActive: boolean }>()
  private readonly router: InputRouter
  private readonly deliveryInterval: ReturnType<typeof setInterval>
  private readonly unsubscribe: () => void
  private computerInputs: ComputerInput[] = []
  private isClosed = false

  constructor(
    private readonly model: PhoneModel,
    private readonly store: PhoneStore,
    private readonly room: Room
  ) {
    this.router = new InputRouter(model, () => this.getWorld())
    this.deliveryInterval = setInterval(
      () => this.deliverBlocks(),
      BLOCK_DURATION_MS
    )
    this.unsubscribe = store.subscribe(({ world }, previous) => {
      if (world !== previous.world) this.applyWorld(world, previous.world)
    })
  }

  listInputs(): InputList {
    this.checkPermission()
    const simulatedPorts = this.router.listMics().map(this.model.describePort)
    // The browser reports a microphone's rate only once it is open.
    const computerPorts = this.computerInputs.map(({ mic }) => ({
      ...this.model.describePort(mic),
      sampleRatesHz: [],
    }))
    const { maxOpenStreams } = this.model
    return { ports: [...simulatedPorts, ...computerPorts], maxOpenStreams }
  }

  isPortConnected(portId: string): boolean {
    return Boolean(
      this.router.findMic(portId) ?? this.findComputerInput(portId)
    )
  }

  async openStream(
    request: InputRequest,
    sink: InputSink
  ): Promise<InputStream> {
    await sleep(this.model.switchDurationMs)
    this.checkCanOpen()
    const computerInput = this.findComputerInput(request.portId)
    const stream = computerInput
      ? await this.openComputerStream(computerInput, request, sink)
      : this.openSimulatedStream(request, sink)
    if (this.isClosed) {
      stream.close()
      throwUnavailable('the app was killed')
    }
    this.reportInterruption(stream)

    const setTakeActive = (isTakeActive: boolean) => {
      this.streams.set(stream, { isTakeActive })
      this.publishOpenInputs()
    }
    setTakeActive(false)
    return { setTakeActive, close: () => this.closeStream(stream) }
  }

  setComputerInputs(inputs: ComputerInput[]): void {
    const hasChanged = !isDeepStrictEqual(
      inputs.map(({ mic }) => mic),
      this.computerInputs.map(({ mic }) => mic)
    )
    this.computerInputs = inputs
    if (hasChanged) this.inputChanges.emit()
  }

  dropFrames(durationMs: number): void {
    for (const stream of this.listSimulatedStreams()) {
      stream.dropFrames(durationMs)
    }
  }

  deliverBlocks(): void {
    const streams = this.listSimulatedStreams()
    const sharedMic = this.model.sharesOneSignal ? streams[0]?.mic : undefined
    for (const stream of streams) {
      stream.deliverBlocks(this.getWorld(), sharedMic ?? stream.mic)
    }
  }

  close(): void {
    this.isClosed = true
    clearInterval(this.deliveryInterval)
    this.unsubscribe()
    for (const stream of this.streams.keys()) this.closeStream(stream)
  }

  private getWorld(): World {
    return this.store.getState().world
  }

  private listSimulatedStreams(): SimulatedStream[] {
    return [...this.streams.keys()].filter(
      (stream) => stream instanceof SimulatedStream
    )
  }

  private findComputerInput(portId: string): ComputerInput | undefined {
    return this.computerInputs.find(
      ({ mic }) => this.model.describePort(mic).portId === portId
    )
  }

  private checkPermission(): void {
    const status = this.getWorld().microphonePermission
    if (status !== 'granted') {
      throw new EngineError('denied', `microphone permission is ${status}`)
    }
  }

  private checkCanOpen(): void {
    this.checkPermission()
    const world = this.getWorld()
    const { maxOpenStreams, stopsOnInterruption, canOpenInBackground } =
      this.model
    if (this.streams.size >= maxOpenStreams) {
      throwUnavailable(`maxOpenStreams is ${maxOpenStreams}`)
    }
    const isRinging =
      world.interruption === 'call' || world.interruption === 'alarm'
    if (stopsOnInterruption && isRinging) {
      throwUnavailable(`interruption "${world.interruption}" holds the input`)
    }
    if (!canOpenInBackground && !isAppInForeground(world)) {
      throwUnavailable('capture cannot start in the background')
    }
  }

  private openSimulatedStream(request: InputRequest, sink: InputSink): Stream {
    const requestedMic =
      this.router.findMic(request.portId) ??
      throwUnavailable(`port "${request.portId}" is not connected`)
    const mic = this.router.chooseMic(requestedMic, request)
    if (mic.id === this.getWorld().failingMic) {
      throwUnavailable(`mic "${mic.id}" failed to open`)
    }
    return new SimulatedStream(mic, request, sink, this.model, this.room)
  }

  private async openComputerStream(
    input: ComputerInput,
    request: InputRequest,
    sink: InputSink
  ): Promise<Stream> {
    const capture = await input.openCapture(request.channels)
    return new ComputerStream(input.mic, request, sink, this.model, capture)
  }

  private reportInterruption(stream: Stream): void {
    const { interruption } = this.getWorld()
    if (interruption === null) return
    const isIdentified =
      this.model.identifiesInterruption || interruption === 'silenced'
    stream.interrupt(isIdentified ? interruption : 'system')
  }

  private closeStream(stream: Stream): void {
    stream.close()
    this.streams.delete(stream)
    this.publishOpenInputs()
  }

  private publishOpenInputs(): void {
    const openInputs = [...this.streams].map(([{ mic }, { isTakeActive }]) => ({
      micId: mic.id,
      isTakeActive,
    }))
    this.store.setState({ openInputs })
  }

  private applyWorld(world: World, previous: World): void {
    for (const stream of this.streams.keys()) {
      if (world.microphonePermission !== 'granted') {
        stream.fail('microphone permission was revoked')
      }
      if (world.interruption !== previous.interruption) {
        this.reportInterruption(stream)
      }
    }
    if (!isDeepStrictEqual(listAccessories(world), listAccessories(previous))) {
      const pluggedMic = this.router.refreshAccessories()
      for (const stream of this.listSimulatedStreams()) {
        stream.switchMic(this.router.chooseNextMic(stream, pluggedMic))
      }
      this.inputChanges.emit()
    }
  }
}
