import type { InputRequest } from '@/services/AudioEngine'
import type { InputRoute } from '@/types/inputRoute'
import type { World } from '../../common/world'
import type { InputSink, InterruptionReason } from '../../host/InputBackend'
import type { SimulatedMicrophone } from '../models/Microphone'
import type { PhoneModel } from '../models/PhoneModel'
import { renderBlock, type Signal } from '../sound/renderBlock'
import type { Room } from '../sound/Room'
import { BLOCK_DURATION_MS, getFramesPerBlock } from '../sound/SoundSource'

/** One open input of the simulated phone. */
export class SimulatedStream {
  private state: 'running' | 'switching' | 'stopped' = 'running'
  private route: InputRoute
  private nextBlockIndex: number

  constructor(
    public mic: SimulatedMicrophone,
    readonly request: InputRequest,
    private readonly sink: InputSink,
    private readonly model: PhoneModel,
    private readonly room: Room
  ) {
    this.route = model.describeRoute(mic, request)
    this.nextBlockIndex = room.getCurrentBlockIndex()
    sink.reportRoute(this.route)
  }

  /** Pushes every block that is due, so a late timer delays frames but loses none. */
  deliverBlocks(world: World, sourceMic: SimulatedMicrophone): void {
    const endBlockIndex = this.room.getCurrentBlockIndex()
    if (this.state === 'stopped' || this.nextBlockIndex >= endBlockIndex) return
    if (this.state === 'switching') {
      this.sink.reportRoute(this.route)
      this.state = 'running'
    }
    if (world.inputFault === 'noBuffers') this.nextBlockIndex = endBlockIndex

    const source = this.room.getSource(world)
    const signal = this.describeSignal(sourceMic)
    const isSilenced =
      world.inputFault === 'zeros' ||
      world.interruption === 'call' ||
      world.interruption === 'silenced'
    while (this.nextBlockIndex < endBlockIndex) {
      const samples = renderBlock(this.nextBlockIndex++, signal, source, world)
      this.sink.pushInterleaved(isSilenced ? samples.fill(0) : samples, signal)
    }
  }

  switchMic(mic: SimulatedMicrophone): void {
    const isUnchanged =
      mic.id === this.mic.id && mic.sampleRateHz === this.mic.sampleRateHz
    if (isUnchanged || this.state === 'stopped') return

    const route = this.model.describeRoute(mic, this.request)
    const hasSameFormat =
      route.sampleRateHz === this.route.sampleRateHz &&
      route.channels === this.route.channels
    if (this.model.stopsOnFormatChange && !hasSameFormat) {
      this.fail('hardware format changed')
      return
    }
    this.sink.reportRouteUnconfirmed()
    this.state = 'switching'
    this.mic = mic
    this.route = route
    this.skipBlocks(this.model.switchDurationMs)
  }

  interrupt(reason: InterruptionReason): void {
    if (this.model.stopsOnInterruption && reason !== 'silenced') {
      this.state = 'stopped'
    }
    this.sink.reportInterruption(reason)
  }

  fail(cause: string): void {
    this.state = 'stopped'
    this.sink.reportStreamStopped(cause)
  }

  dropFrames(durationMs: number): void {
    const framesPerBlock = getFramesPerBlock(this.route.sampleRateHz)
    this.sink.reportDroppedFrames(this.skipBlocks(durationMs) * framesPerBlock)
  }

  close(): void {
    this.state = 'stopped'
  }

  /** Returns the count of blocks skipped. */
  private skipBlocks(durationMs: number): number {
    const blockCount = Math.round(durationMs / BLOCK_DURATION_MS)
    this.nextBlockIndex += blockCount
    return blockCount
  }

  private describeSignal(sourceMic: SimulatedMicrophone): Signal {
    return {
      micId: sourceMic.id,
      sampleRateHz: this.route.sampleRateHz,
      channels: this.route.channels,
      hasAutomaticGain: this.model.hasAutomaticGain(sourceMic, this.request),
      isDoubledMono: sourceMic.channels === 1,
    }
  }
}
