import type { InputRequest } from '@/services/AudioEngine'
import type { World } from '../../common/world'
import { listAccessories, type SimulatedMicrophone } from '../models/Microphone'
import type { PhoneModel } from '../models/PhoneModel'

const FIRST_ACCESSORY_CONNECTION_ID = 100

/** Tracks the connected simulated mics and decides which of them a stream gets. */
export class InputRouter {
  private accessories: SimulatedMicrophone[] = []
  private nextConnectionId = FIRST_ACCESSORY_CONNECTION_ID

  constructor(
    private readonly model: PhoneModel,
    private readonly getWorld: () => World
  ) {
    this.refreshAccessories()
  }

  listMics(): SimulatedMicrophone[] {
    return [...this.model.builtInMics, ...this.accessories]
  }

  /** An empty `portId` selects the default built-in mic. */
  findMic(portId: string): SimulatedMicrophone | undefined {
    if (portId === '') return this.model.builtInMics[0]
    return this.listMics().find(
      (mic) => this.model.describePort(mic).portId === portId
    )
  }

  /** Reads the accessories from the world, and returns one that was just plugged in. */
  refreshAccessories(): SimulatedMicrophone | undefined {
    const previousIds = new Map(
      this.accessories.map((mic) => [mic.id, mic.connectionId])
    )
    this.accessories = listAccessories(this.getWorld()).map((accessory) => ({
      ...accessory,
      connectionId:
        previousIds.get(accessory.id) ?? String(this.nextConnectionId++),
    }))
    return this.accessories.find((mic) => !previousIds.has(mic.id))
  }

  /** The mic that the system really uses when `preferredMic` is requested. */
  chooseMic(
    preferredMic: SimulatedMicrophone,
    request: InputRequest
  ): SimulatedMicrophone {
    const wiredMic = this.accessories.find((mic) => mic.kind !== 'bluetooth')
    const isWired = ['usb', 'wiredHeadset'].includes(preferredMic.kind)
    if (this.model.forcesWiredAccessory && wiredMic && !isWired) return wiredMic

    const { ignoredMic, isUnprocessedBottomOnly } = this.getWorld()
    const conflictsWithMode =
      isUnprocessedBottomOnly &&
      request.unprocessed &&
      preferredMic.kind === 'builtIn'
    const isIgnored = conflictsWithMode || preferredMic.id === ignoredMic
    return isIgnored ? this.model.builtInMics[0] : preferredMic
  }

  /** The mic of an open stream after the accessories have changed. */
  chooseNextMic(
    stream: { mic: SimulatedMicrophone; request: InputRequest },
    pluggedMic: SimulatedMicrophone | undefined
  ): SimulatedMicrophone {
    if (pluggedMic && this.model.followsNewAccessory) return pluggedMic
    const currentMic = this.listMics().find(({ id }) => id === stream.mic.id)
    return this.chooseMic(
      currentMic ?? this.model.builtInMics[0],
      stream.request
    )
  }
}
