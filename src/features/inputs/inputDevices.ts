import type { TFunction } from 'i18next'
import type { InputPort, PortIdentity } from '@/types/inputRoute'
import type { InputType } from '@/types/take'
import {
  createInputId,
  identifyInput,
  type InputIdentity,
} from './inputIdentity'

export type InputDevice = InputIdentity & {
  supportsStereo: boolean
  dataSourceId: string | null
  port: InputPort
}

const LIST_ORDER: InputType[] = [
  'builtInBottom',
  'builtInFront',
  'builtInBack',
  'builtInOther',
  'usb',
  'wiredHeadset',
  'bluetooth',
]

function findInputByPort(inputs: InputDevice[], port: PortIdentity) {
  // The system may give a disconnected port's id to another device.
  return inputs.find(
    (input) =>
      input.port.portId === port.portId &&
      createInputId(input.port) === createInputId(port)
  )
}

function canPortRecordStereo({ maxChannels, portKind }: InputPort): boolean {
  // A USB device that reports no channel count accepts any. Its route gives the real count.
  return maxChannels === null ? portKind === 'usb' : maxChannels >= 2
}

/** A port of `previousInputs` keeps its id, also when an identical device is unplugged. */
export function createInputDevices(
  t: TFunction,
  ports: InputPort[],
  previousInputs: InputDevice[] = []
): InputDevice[] {
  const usedIds = new Set(
    ports.map((port) => findInputByPort(previousInputs, port)?.id)
  )

  function allocateId(port: InputPort): string {
    let ordinal = 1
    while (usedIds.has(createInputId(port, ordinal))) ordinal++
    const id = createInputId(port, ordinal)
    usedIds.add(id)
    return id
  }

  return ports
    .map((port) => ({
      ...identifyInput(
        t,
        findInputByPort(previousInputs, port)?.id ?? allocateId(port)
      ),
      supportsStereo: canPortRecordStereo(port),
      dataSourceId: port.dataSourceId,
      port,
    }))
    .sort(
      (first, second) =>
        LIST_ORDER.indexOf(first.type) - LIST_ORDER.indexOf(second.type)
    )
}

/** The remembered mic if it is connected, else the first one listed. */
export function findEffectiveInput(
  inputs: InputDevice[],
  selectedInputId: string | null
): InputDevice | undefined {
  return inputs.find(({ id }) => id === selectedInputId) ?? inputs[0]
}

/** Names the mic of a route as the list does. */
export function identifyRoute(
  t: TFunction,
  inputs: InputDevice[],
  route: PortIdentity
): InputIdentity {
  return (
    findInputByPort(inputs, route) ?? identifyInput(t, createInputId(route))
  )
}
