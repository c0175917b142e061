import type { InputRequest } from '@/services/AudioEngine'
import { EngineError } from '@/services/EngineError'
import type { InputPort, InputRoute } from '@/types/inputRoute'

function createBuiltInPort(portPosition: string): InputPort {
  return {
    portId: portPosition,
    portKind: 'builtIn',
    portName: 'Phone',
    portPosition,
    dataSourceId: portPosition,
    maxChannels: portPosition === 'bottom' ? 1 : 2,
    sampleRatesHz: [48000],
  }
}

export const SCRIPTED_PORTS: InputPort[] = [
  ...['bottom', 'front', 'back'].map(createBuiltInPort),
  {
    portId: 'earbuds',
    portKind: 'bluetooth',
    portName: 'Earbuds',
    portPosition: null,
    dataSourceId: null,
    maxChannels: 1,
    sampleRatesHz: [24000],
  },
]

/** Each port runs at its one rate, whatever was requested. */
export function createScriptedRoute(
  request: InputRequest,
  grantsUnprocessed: boolean
): InputRoute {
  const port = SCRIPTED_PORTS.find(({ portId }) => portId === request.portId)
  if (!port)
    throw new EngineError(
      'inputUnavailable',
      `no port has id "${request.portId}"`
    )
  const channels = port.maxChannels === 1 ? 1 : request.channels
  return {
    portId: port.portId,
    portKind: port.portKind,
    portName: port.portName,
    portPosition: port.portPosition,
    sampleRateHz: port.sampleRatesHz[0],
    channels,
    hardwareSampleRateHz: port.sampleRatesHz[0],
    hardwareChannels: channels,
    systemMode:
      request.unprocessed && grantsUnprocessed ? 'measurement' : 'default',
    supportsUnprocessed: null,
    polarPattern: channels === 2 ? 'stereo' : 'omnidirectional',
    gainControl: false,
    noiseSuppression: false,
    echoCancellation: false,
    otherEffects: false,
  }
}
