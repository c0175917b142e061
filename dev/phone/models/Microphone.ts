import type { ChannelCount } from '@/types/audioFormat'
import type { PortIdentity } from '@/types/inputRoute'
import type { MicId, World } from '../../common/world'

/** A mic's hardware, before a phone model describes it in its platform's terms. */
export type Microphone<Id extends string = string> = {
  id: Id
  kind: PortIdentity['portKind']
  name: string
  sampleRateHz: number
  channels: ChannelCount
  /** Differs for each connection of an accessory. */
  connectionId: string
}

export type SimulatedMicrophone = Microphone<MicId>

export type Accessory = Omit<SimulatedMicrophone, 'connectionId'>

export function listAccessories(world: World): Accessory[] {
  const accessories: Accessory[] = []
  if (world.hasEarbuds) {
    accessories.push({
      id: 'earbuds',
      kind: 'bluetooth',
      name: 'Earbuds',
      sampleRateHz: 24000,
      channels: 1,
    })
  }
  if (world.hasHeadset) {
    accessories.push({
      id: 'headset',
      kind: 'wiredHeadset',
      name: 'Headset',
      sampleRateHz: 48000,
      channels: 1,
    })
  }
  if (world.hasInterface) {
    accessories.push({
      id: 'interface',
      kind: 'usb',
      name: 'USB interface',
      sampleRateHz: world.interfaceSampleRateHz,
      channels: 2,
    })
  }
  return accessories
}

export function createPortIdentity(
  mic: Microphone,
  portId: string
): PortIdentity {
  return {
    portId,
    portKind: mic.kind,
    portName: mic.name,
    portPosition: mic.kind === 'builtIn' ? mic.id : null,
  }
}
