import { isDeepStrictEqual } from 'node:util'
import { createEmitter } from '../common/createEmitter'
import type { PhoneStore } from '../common/PhoneState'
import type {
  PhoneConnection,
  SystemCalls,
  SystemEvent,
} from '../common/SystemCalls'
import type { World } from '../common/world'
import { EngineHost, type StorageFaults } from '../host/EngineHost'
import { AudioSystem } from './audio/AudioSystem'
import { androidPhone } from './models/androidPhone'
import { idealPhone } from './models/idealPhone'
import { iosPhone } from './models/iosPhone'
import type { Room } from './sound/Room'
import { createSystemCalls } from './system/createSystemCalls'
import type { Sandbox } from './system/Sandbox'

const PHONE_MODELS = { ideal: idealPhone, ios: iosPhone, android: androidPhone }

function getStorageFaults(world: World): StorageFaults {
  const { freeBytes, writeError, isStorageStalled } = world
  return { freeBytes, writeError, isStalled: isStorageStalled }
}

/** The native side of one launch of the app. */
export class AppProcess {
  readonly audioSystem: AudioSystem
  readonly connection: PhoneConnection
  private readonly host: EngineHost
  private readonly systemCalls: SystemCalls
  private readonly exited: Promise<void>
  private isAlive = true

  constructor(store: PhoneStore, sandbox: Sandbox, room: Room) {
    const { world } = store.getState()
    this.audioSystem = new AudioSystem(
      PHONE_MODELS[world.phoneModel],
      store,
      room
    )
    this.host = new EngineHost(this.audioSystem)
    this.systemCalls = createSystemCalls(
      store,
      sandbox,
      this.host,
      this.audioSystem
    )
    this.connection = this.createConnection(store)

    const unsubscribe = this.followStorageFaults(store)
    this.exited = this.host.exited.then((status) => {
      if (this.isAlive) console.error(`engine-host exited with ${status}`)
      this.isAlive = false
      unsubscribe()
      this.audioSystem.close()
      store.setState({ processId: null, takeNotification: null })
    })
  }

  get processId(): number | null {
    return this.host.processId
  }

  async kill(): Promise<void> {
    this.isAlive = false
    await this.host.kill()
    await this.exited
  }

  private createConnection(store: PhoneStore): PhoneConnection {
    const events = createEmitter<SystemEvent>()
    this.host.core.onEvent((json) => events.emit({ type: 'coreEvent', json }))
    this.audioSystem.inputChanges.addListener(() =>
      events.emit({ type: 'inputsChanged' })
    )
    return {
      store,
      callSystem: this.callSystem.bind(this) as PhoneConnection['callSystem'],
      addEventListener: events.addListener,
    }
  }

  /** Returns the function that unsubscribes. */
  private followStorageFaults(store: PhoneStore): () => void {
    this.host.setStorageFaults(getStorageFaults(store.getState().world))
    return store.subscribe(({ world }, previous) => {
      const faults = getStorageFaults(world)
      if (!isDeepStrictEqual(faults, getStorageFaults(previous.world))) {
        this.host.setStorageFaults(faults)
      }
    })
  }

  /** JavaScript dies with a real app, so a killed app's calls have no effect and never settle. */
  private callSystem(name: keyof SystemCalls, ...parameters: unknown[]) {
    return new Promise((resolve, reject) => {
      if (!this.isAlive) return
      const call = this.systemCalls[name] as (
        ...parameters: unknown[]
      ) => Promise<unknown>
      call(...parameters).then(
        (result) => this.isAlive && resolve(result),
        (error) => this.isAlive && reject(error)
      )
    })
  }
}
