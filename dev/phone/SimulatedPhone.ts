import { setTimeout as sleep } from 'node:timers/promises'
import type { TakeSnapshot } from '@/types/engineEvent'
import { createPhoneStore, type PhoneState } from '../common/PhoneState'
import type { PhoneConnection } from '../common/SystemCalls'
import type { World } from '../common/world'
import { AppProcess } from './AppProcess'
import type { ComputerInput } from './audio/ComputerStream'
import { Room } from './sound/Room'
import type { SoundClip } from './sound/SoundSource'
import type { Sandbox } from './system/Sandbox'
import { updateWorld } from './system/updateWorld'

/** Well below the capacity of the core's ring. */
const FAST_FORWARD_STEP_MS = 1000
const WRITER_POLL_INTERVAL_MS = 2

/** A phone and the world around it. Both outlive each launch of the app. */
export class SimulatedPhone {
  readonly store = createPhoneStore()
  private readonly room = new Room()
  private computerInputs: ComputerInput[] = []
  private app: AppProcess

  /** Launches the app. */
  constructor(
    readonly sandbox: Sandbox,
    initialWorld: Partial<World> = {}
  ) {
    updateWorld(this.store, initialWorld)
    this.app = new AppProcess(this.store, sandbox, this.room)
    this.store.setState({ processId: this.app.processId })
  }

  /** The connection of the latest launch. */
  get connection(): PhoneConnection {
    return this.app.connection
  }

  getState(): PhoneState {
    return this.store.getState()
  }

  /** Applies at once. A change of `phoneModel` also relaunches the app. */
  async updateWorld(changes: Partial<World>): Promise<void> {
    const { phoneModel } = this.getState().world
    updateWorld(this.store, changes)
    if (this.getState().world.phoneModel !== phoneModel) await this.forceClose()
  }

  /** Makes `clip` the sound. It starts now and loops. */
  playClip(clip: SoundClip, fileName = 'clip'): void {
    this.room.loadClip(clip)
    this.store.setState({ soundFileName: fileName })
    updateWorld(this.store, { sound: 'file' })
  }

  /** Each simulated stream loses the next `durationMs` of audio and reports the loss. */
  dropFrames(durationMs: number): void {
    this.app.audioSystem.dropFrames(durationMs)
  }

  /** Delivers `durationMs` of extra audio as fast as the core writes it. The date stays. */
  async fastForward(durationMs: number): Promise<void> {
    for (let doneMs = 0; doneMs < durationMs; doneMs += FAST_FORWARD_STEP_MS) {
      const stepMs = Math.min(FAST_FORWARD_STEP_MS, durationMs - doneMs)
      const recordedMs = await this.getRecordedMs()
      this.room.advanceTime(stepMs)
      this.app.audioSystem.deliverBlocks()
      if (recordedMs !== null) await this.waitForWriter(recordedMs + stepMs)
    }
  }

  setComputerInputs(inputs: ComputerInput[]): void {
    this.computerInputs = inputs
    this.app.audioSystem.setComputerInputs(inputs)
  }

  /** Sends SIGKILL to the app's process. */
  killApp(): Promise<void> {
    return this.app.kill()
  }

  /** Has no effect while the app is running. */
  launchApp(): void {
    if (this.getState().processId !== null) return
    this.app = new AppProcess(this.store, this.sandbox, this.room)
    this.app.audioSystem.setComputerInputs(this.computerInputs)
    this.store.setState({ processId: this.app.processId })
  }

  async forceClose(): Promise<void> {
    await this.killApp()
    this.launchApp()
  }

  /** Null unless a take is recording. */
  private async getRecordedMs(): Promise<number | null> {
    const { callSystem } = this.connection
    const reply = await callSystem('executeCommand', 'getActiveTake', {})
    const take: TakeSnapshot | null = JSON.parse(reply).result
    if (take?.state !== 'recording') return null
    return (take.frameCount * 1000) / take.format.sampleRateHz
  }

  /** Times out after one step, since a dead input or a real microphone cannot run ahead. */
  private async waitForWriter(expectedMs: number): Promise<void> {
    const deadlineMs = performance.now() + FAST_FORWARD_STEP_MS
    while (performance.now() < deadlineMs) {
      const recordedMs = await this.getRecordedMs()
      if (recordedMs === null || recordedMs >= expectedMs) return
      await sleep(WRITER_POLL_INTERVAL_MS)
    }
  }
}
